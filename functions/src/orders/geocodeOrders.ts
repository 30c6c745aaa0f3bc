import {applyGeocodeResult} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {getCollection} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {locateAddresses} from '../geocoding/locateAddresses';
import {changeOrders} from './changeOrders';

export const geocodeOrders: Handler<'geocodeOrders'> = async (
  {orderIds},
  context,
) => {
  const {companyId} = context.member;
  const orders = await Promise.all(
    orderIds.map(id =>
      readCompanyDocument(getCollection('orders').doc(id), companyId),
    ),
  );
  const addresses = orders.map(order => order.address);
  const results = await locateAddresses(companyId, addresses, context.geocoder);

  // An edit or a pin during the lookup has changed the status, and it wins.
  await changeOrders(orderIds, context, order =>
    order.status === 'new' && !order.deleted
      ? applyGeocodeResult(
          order,
          results[orderIds.indexOf(order.id)],
          Date.now(),
        )
      : order,
  );
};
