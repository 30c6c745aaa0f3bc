import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {removeStops} from '@domain/dispatch/board/routeStops';
import type {Member} from '@domain/model/member';
import {uniq} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../database/database';
import {unassignOrder} from './orderAssignment';
import {readPublishedRoute} from './readPublishedRoute';
import {writePublishedRoutes} from './writePublishedRoutes';

/** Returns the published routes of `driver`, of any date, that have a pending stop. */
export async function readRoutesWithPendingStops(
  transaction: Transaction,
  driver: Member,
): Promise<RouteWithStops[]> {
  const pendingStops = await readDocuments(
    getCollection('routeStops')
      .where('companyId', '==', driver.companyId)
      .where('driverId', '==', driver.id)
      .where('isDraft', '==', false)
      .where('status', '==', 'pending'),
    transaction,
  );
  const routeIds = uniq(pendingStops.map(stop => stop.routeId));
  return Promise.all(
    routeIds.map(routeId => readPublishedRoute(transaction, routeId)),
  );
}

/** Removes the pending stops from `routes` and returns their orders to `ready`. */
export function unassignPendingStops(
  transaction: Transaction,
  routes: readonly RouteWithStops[],
  driver: Member,
): void {
  const orderIds = routes
    .flatMap(route => route.stops.filter(isPending))
    .map(stop => stop.orderId);
  writePublishedRoutes(
    transaction,
    routes,
    routes.map(route => removeStops(route, orderIds)),
  );
  for (const orderId of orderIds) {
    unassignOrder(transaction, orderId, driver.name);
  }
}
