import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {StopResult} from '@domain/deliveries/stopResult';
import {
  buildPendingStop,
  removeStops,
  updateStop,
  type LocatedOrder,
} from '@domain/dispatch/board/routeStops';
import {dropWhile, takeWhile} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocument} from '../database/database';
import {readPublishedRoute} from '../routes/readPublishedRoute';
import {writePublishedRoutes} from '../routes/writePublishedRoutes';

/** Another route that a stop was taken back from. */
interface RouteChange {
  storedRoute: RouteWithStops;
  writtenRoute: RouteWithStops;
}

function restoreStop(
  route: RouteWithStops,
  order: LocatedOrder,
): RouteWithStops {
  return {
    ...route,
    stops: [
      ...takeWhile(route.stops, stop => !isPending(stop)),
      {...buildPendingStop(order, route), eta: route.departureAt},
      ...dropWhile(route.stops, stop => !isPending(stop)),
    ],
  };
}

/** Stores `result` for the order's stop on `route`. A stop that has left the route is put back first. */
export async function writeStopResult(
  transaction: Transaction,
  route: RouteWithStops,
  order: LocatedOrder,
  result: StopResult,
): Promise<RouteChange | undefined> {
  if (route.stops.some(stop => stop.orderId === order.id)) {
    const changedRoute = updateStop(route, order.id, result);
    writePublishedRoutes(transaction, [route], [changedRoute]);
    return undefined;
  }

  const changedRoute = updateStop(restoreStop(route, order), order.id, result);
  const movedStop = await readDocument(
    getCollection('routeStops').doc(order.id),
    transaction,
  );
  if (!movedStop) {
    writePublishedRoutes(transaction, [route], [changedRoute]);
    return undefined;
  }

  const storedRoute = await readPublishedRoute(transaction, movedStop.routeId);
  const [, writtenRoute] = writePublishedRoutes(
    transaction,
    [route, storedRoute],
    [changedRoute, removeStops(storedRoute, [order.id])],
  );
  return {storedRoute, writtenRoute};
}
