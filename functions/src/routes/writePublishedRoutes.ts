import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {reconcileRoute} from '@domain/dispatch/board/reconcileRoute';
import type {Transaction} from 'firebase-admin/firestore';
import {writeRouteDocuments} from './writeRouteDocuments';

/**
 * The one way to change published routes. `storedRoutes` are the routes as `transaction` read them,
 * and the order of a changed route's `stops` is its sequence. A stop that moves keeps its document,
 * so both of its routes belong in one call. Orders are not written.
 */
export function writePublishedRoutes(
  transaction: Transaction,
  storedRoutes: readonly RouteWithStops[],
  changedRoutes: readonly RouteWithStops[],
): RouteWithStops[] {
  const now = Date.now();
  const findStoredRoute = ({id}: RouteWithStops): RouteWithStops | undefined =>
    storedRoutes.find(storedRoute => storedRoute.id === id);
  const routes = changedRoutes.map(route =>
    reconcileRoute(findStoredRoute(route), route, now),
  );
  const replacedRoutes = routes.flatMap(route => findStoredRoute(route) ?? []);
  writeRouteDocuments(transaction, replacedRoutes, routes);
  return routes;
}
