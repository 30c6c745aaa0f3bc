import {ApiError} from '@domain/api/errors';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {
  getStopDetails,
  isLocated,
  removeStops,
  updateStop,
} from '@domain/dispatch/board/routeStops';
import type {Order} from '@domain/model/order';
import {getPublishedRouteId} from '@domain/model/route';
import {compact, isEqual, uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import type {MemberContext} from '../callable/handler';
import {getCollection, runTransaction} from '../database/database';
import {requireDocumentsByIds} from '../database/readDocumentsByIds';
import {notifyDrivers} from '../routes/notifyDrivers';
import {findRoute} from '../routes/readPublishedRoute';
import {writePublishedRoutes} from '../routes/writePublishedRoutes';

function assertChangeable({id, deleted, status, label}: Order): void {
  if (deleted) {
    throw new ApiError('notFound', `orders/${id} is deleted`);
  }
  if (status === 'delivered') {
    throw new ApiError('orderDelivered', `orders/${id} is delivered`, {label});
  }
}

async function readRoutesOf(
  orders: readonly Order[],
  transaction: Transaction,
): Promise<RouteWithStops[]> {
  const routeIds = orders.map(
    ({driverId, serviceDate}) =>
      driverId && getPublishedRouteId(driverId, serviceDate),
  );
  return compact(
    await Promise.all(
      uniq(compact(routeIds)).map(id => findRoute(id, transaction)),
    ),
  );
}

/** A failed stop keeps the details that its driver saw. */
function applyOrderToRoute(
  route: RouteWithStops,
  order: Order,
): RouteWithStops {
  if (order.driverId === null) {
    return removeStops(route, [order.id]);
  }
  return order.status === 'assigned' && isLocated(order)
    ? updateStop(route, order.id, getStopDetails(order))
    : route;
}

/**
 * Applies `changeOrder` to each order and to its published stop in one transaction, then notifies
 * the drivers. Drafts are not changed, because Publish compares them with their orders.
 */
export async function changeOrders(
  orderIds: readonly string[],
  {member, pushSender}: MemberContext,
  changeOrder: (order: Order) => Order,
): Promise<Order[]> {
  const result = await runTransaction(async transaction => {
    const storedOrders = await requireDocumentsByIds(
      'orders',
      member.companyId,
      orderIds,
      transaction,
    );
    const orders = storedOrders.map(changeOrder);
    const isChanged = (_order: Order, index: number): boolean =>
      !isEqual(orders[index], storedOrders[index]);
    const replacedOrders = storedOrders.filter(isChanged);
    const changedOrders = orders.filter(isChanged);
    replacedOrders.forEach(assertChangeable);

    const storedRoutes = await readRoutesOf(replacedOrders, transaction);
    for (const order of changedOrders) {
      transaction.set(getCollection('orders').doc(order.id), order);
    }
    const changedRoutes = storedRoutes.map(route =>
      changedOrders.reduce(applyOrderToRoute, route),
    );
    const writtenRoutes = writePublishedRoutes(
      transaction,
      storedRoutes,
      changedRoutes,
    );
    return {orders, storedRoutes, writtenRoutes};
  });
  await notifyDrivers(pushSender, result.storedRoutes, result.writtenRoutes);
  return result.orders;
}
