import {applyPosition} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {applyPositionToAddress} from './applyPositionToAddress';
import {changeOrders} from './changeOrders';

export const setOrderPosition: Handler<'setOrderPosition'> = async (
  {orderId, position},
  context,
) => {
  const [{address}] = await changeOrders([orderId], context, order =>
    applyPosition(order, position),
  );
  await applyPositionToAddress(address, position, context);
};
