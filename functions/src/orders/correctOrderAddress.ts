import {ApiError} from '@domain/api/errors';
import {applyPosition, isAwaitingLocation} from '@domain/orders/orderChanges';
import type {Handler} from '../callable/handler';
import {getCollection} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {locateAddresses} from '../geocoding/locateAddresses';
import {applyPositionToAddress} from './applyPositionToAddress';
import {changeOrders} from './changeOrders';

export const correctOrderAddress: Handler<'correctOrderAddress'> = async (
  {orderId, address},
  context,
) => {
  const {companyId} = context.member;
  const [storedOrder, [result]] = await Promise.all([
    readCompanyDocument(getCollection('orders').doc(orderId), companyId),
    locateAddresses(companyId, [address], context.geocoder),
  ]);
  if (result.status !== 'exact') {
    throw new ApiError(
      result.status === 'unavailable'
        ? 'geocoderUnavailable'
        : 'addressNotFound',
      `the lookup of address must be exact, but it is ${result.status}`,
    );
  }
  await changeOrders([orderId], context, order =>
    applyPosition({...order, address}, result.position),
  );
  // An address that already had a position is another place, not a misspelling of this one.
  if (isAwaitingLocation(storedOrder)) {
    await applyPositionToAddress(storedOrder.address, result.position, context);
  }
};
