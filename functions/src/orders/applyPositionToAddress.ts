import type {Position} from '@domain/geo/position';
import type {Order} from '@domain/model/order';
import {getAddressKey} from '@domain/orders/address/getAddressKey';
import {MAX_ORDERS_PER_REQUEST} from '@domain/orders/limits';
import {
  applyPosition,
  isAwaitingLocation,
  UNLOCATED_STATUSES,
} from '@domain/orders/orderChanges';
import {chunk} from 'es-toolkit';
import type {MemberContext} from '../callable/handler';
import {readDocuments} from '../database/database';
import {
  buildSavedAddress,
  replaceSavedAddress,
} from '../geocoding/savedAddresses';
import {changeOrders} from './changeOrders';
import {queryUndeletedOrders} from './readOrders';

/** Saves `position` for later orders to `address`, and gives it to those that are waiting for one. */
export async function applyPositionToAddress(
  address: string,
  position: Position,
  context: MemberContext,
): Promise<void> {
  const {companyId} = context.member;
  const [unlocatedOrders] = await Promise.all([
    readDocuments(
      queryUndeletedOrders(companyId).where('status', 'in', UNLOCATED_STATUSES),
    ),
    replaceSavedAddress(buildSavedAddress(companyId, address, position)),
  ]);
  const addressKey = getAddressKey(address);
  const isWaiting = (order: Order): boolean =>
    isAwaitingLocation(order) &&
    !order.deleted &&
    getAddressKey(order.address) === addressKey;

  const waitingOrderIds = unlocatedOrders
    .filter(isWaiting)
    .map(order => order.id);
  for (const orderIds of chunk(waitingOrderIds, MAX_ORDERS_PER_REQUEST)) {
    await changeOrders(orderIds, context, order =>
      isWaiting(order) ? applyPosition(order, position) : order,
    );
  }
}
