import {rescheduleOrder} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {changeOrders} from './changeOrders';

export const rescheduleOrders: Handler<'rescheduleOrders'> = async (
  {orderIds, serviceDate},
  context,
) => {
  await changeOrders(orderIds, context, order =>
    rescheduleOrder(order, serviceDate, Date.now()),
  );
};
