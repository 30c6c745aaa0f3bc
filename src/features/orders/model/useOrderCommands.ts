import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/ServicesContext';
import type {Position} from '@domain/geo/position';
import type {Order} from '@domain/model/order';
import {MAX_ORDERS_PER_REQUEST} from '@domain/orders/limits';
import type {KstDate} from '@domain/time/kst';
import {chunk} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

interface OrderCommands {
  deleteOrders(orders: readonly Order[]): Promise<void>;
  rescheduleOrders(
    orders: readonly Order[],
    serviceDate: KstDate,
  ): Promise<void>;
  setOrderPosition(order: Order, position: Position): Promise<void>;
  retryGeocoding(orders: readonly Order[]): Promise<void>;
}

async function sendInBatches(
  orders: readonly Order[],
  sendBatch: (orderIds: string[]) => Promise<unknown>,
): Promise<void> {
  for (const batch of chunk(orders, MAX_ORDERS_PER_REQUEST)) {
    await sendBatch(batch.map(order => order.id));
  }
}

export function useOrderCommands(): OrderCommands {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {callApi, toasts} = useServices();
  return {
    async deleteOrders(orders) {
      await sendInBatches(orders, orderIds =>
        callApi('deleteOrders', {orderIds}),
      );
      toasts.showToast(t('orders.deletion.done', {count: orders.length}));
    },
    async rescheduleOrders(orders, serviceDate) {
      await sendInBatches(orders, orderIds =>
        callApi('rescheduleOrders', {orderIds, serviceDate}),
      );
      toasts.showToast(
        t('orders.rescheduling.done', {date: formatDate(serviceDate)}),
      );
    },
    async setOrderPosition({id: orderId}, position) {
      await callApi('setOrderPosition', {orderId, position});
      toasts.showToast(t('orders.location.saved'));
    },
    retryGeocoding: orders =>
      sendInBatches(orders, orderIds => callApi('resetGeocoding', {orderIds})),
  };
}
