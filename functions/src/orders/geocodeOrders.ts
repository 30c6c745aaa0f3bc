import {applyGeocodeResult} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {requireDocumentsByIds} from '../database/readDocumentsByIds';
import {locateAddresses} from '../geocoding/locateAddresses';
import {changeOrders} from './changeOrders';

export const geocodeOrders: Handler<'geocodeOrders'> = async (
  {orderIds},
  context,
) => {
  const {companyId} = context.member;
  const orders = await requireDocumentsByIds('orders', companyId, orderIds);
  const addresses = orders.map(order => order.address);
  const results = await locateAddresses(companyId, addresses, context.geocoder);
  const resultsByOrderId = Object.fromEntries(
    orders.map((order, index) => [order.id, results[index]]),
  );

  // An edit or a pin during the lookup has changed the status, and it wins.
  await changeOrders(orderIds, context, order =>
    order.status === 'new' && !order.deleted
      ? applyGeocodeResult(order, resultsByOrderId[order.id], Date.now())
      : order,
  );
};
