import type {Handler} from '../callable/handler';
import {changeOrders} from './changeOrders';

export const deleteOrders: Handler<'deleteOrders'> = async (
  {orderIds},
  context,
) => {
  await changeOrders(orderIds, context, order => ({
    ...order,
    deleted: true,
    driverId: null,
  }));
};
