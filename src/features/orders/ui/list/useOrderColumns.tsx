import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import {shortenAddress} from '@/entities/order/model/shortenAddress';
import {OrderStatusTag} from '@/entities/order/ui/OrderStatusTag';
import type {TableColumn} from '@/shared/ui/Table';
import {Text} from '@/shared/ui/Text';
import {toKstTime, type KstDate} from '@domain/time/kst';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ListedOrder} from '../../model/filterOrders';
import {OverdueTag} from './OverdueTag';

export function useOrderColumns(
  serviceDate: KstDate,
): TableColumn<ListedOrder>[] {
  const {t} = useTranslation();
  return [
    {
      title: t('orders.fields.label'),
      flex: 1.7,
      renderCell: order => (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text numberOfLines={1} className="shrink font-bold">
            {order.label}
          </Text>
          {order.serviceDate < serviceDate && (
            <OverdueTag serviceDate={order.serviceDate} />
          )}
        </View>
      ),
    },
    {
      title: t('orders.fields.address'),
      flex: 2,
      renderCell: order => shortenAddress(order.address),
    },
    {
      title: t('orders.fields.phoneNumber'),
      flex: 1.2,
      renderCell: order => order.phoneNumber,
    },
    {
      title: t('orders.fields.timeWindow'),
      renderCell: order => formatTimeWindow(t, order),
    },
    {
      title: t('orders.fields.driver'),
      flex: 0.6,
      renderCell: order => order.driverName,
    },
    {
      title: t('orders.fields.status'),
      flex: 1.2,
      renderCell: ({status, deliveredAt, failReason}) => (
        <>
          <OrderStatusTag status={status} />
          <Text
            numberOfLines={1}
            className="shrink text-sm text-foregroundMuted">
            {deliveredAt === null ? failReason : toKstTime(deliveredAt)}
          </Text>
        </>
      ),
    },
  ];
}
