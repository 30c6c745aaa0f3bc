import type {Handler} from '../callable/handler';
import {changeOrders} from './changeOrders';

export const resetGeocoding: Handler<'resetGeocoding'> = async (
  {orderIds},
  context,
) => {
  await changeOrders(orderIds, context, order =>
    order.status === 'needs_location' && !order.deleted
      ? {...order, status: 'new', geocodeFailure: null}
      : order,
  );
};
