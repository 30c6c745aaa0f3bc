import {editOrder} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {locateAddresses} from '../geocoding/locateAddresses';
import {changeOrders} from './changeOrders';

export const updateOrder: Handler<'updateOrder'> = async (
  {orderId, ...fields},
  context,
) => {
  const [result] = await locateAddresses(
    context.member.companyId,
    [fields.address],
    context.geocoder,
  );
  const [{status}] = await changeOrders([orderId], context, order =>
    editOrder(order, fields, result, Date.now()),
  );
  return {status};
};
