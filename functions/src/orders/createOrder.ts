import {applyGeocodeResult, buildNewOrder} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {
  getCollection,
  readDocument,
  runTransaction,
} from '../database/database';
import {locateAddresses} from '../geocoding/locateAddresses';
import {updateOrder} from './updateOrder';

export const createOrder: Handler<'createOrder'> = async (request, context) => {
  const {orderId, ...fields} = request;
  const {companyId} = context.member;
  const [result] = await locateAddresses(
    companyId,
    [fields.address],
    context.geocoder,
  );
  const now = Date.now();
  const newOrder = buildNewOrder(
    {...fields, id: orderId, companyId, externalOrderId: null},
    now,
  );
  const order = applyGeocodeResult(newOrder, result, now);

  const isCreated = await runTransaction(async transaction => {
    const reference = getCollection('orders').doc(orderId);
    if (await readDocument(reference, transaction)) {
      return false;
    }
    transaction.create(reference, order);
    return true;
  });
  // After a lost response, the user may have changed the form before saving again.
  return isCreated ? {status: order.status} : updateOrder(request, context);
};
