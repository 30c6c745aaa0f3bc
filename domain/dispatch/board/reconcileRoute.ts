import {isEqual} from 'es-toolkit';
import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {EpochMs} from '../../time/units';
import {getCompletedStops, scheduleRoute} from './scheduleRoute';

function hasNewPendingStop(
  storedRoute: RouteWithStops | undefined,
  route: RouteWithStops,
): boolean {
  const storedOrderIds = new Set(
    storedRoute?.stops.filter(isPending).map(stop => stop.orderId),
  );
  return route.stops.some(
    stop => isPending(stop) && !storedOrderIds.has(stop.orderId),
  );
}

function deriveStatus(
  storedRoute: RouteWithStops | undefined,
  route: RouteWithStops,
  now: EpochMs,
): RouteWithStops {
  const completedStops = getCompletedStops(route);
  const startedAt =
    route.startedAt ?? completedStops.at(0)?.completedAt ?? null;
  const isFinishedByDriver =
    route.status === 'done' && !hasNewPendingStop(storedRoute, route);
  if (route.stops.some(isPending) && !isFinishedByDriver) {
    return {...route, startedAt, status: 'published', finishedAt: null};
  }
  const finishedAt =
    route.finishedAt ?? completedStops.at(-1)?.completedAt ?? now;
  return {...route, startedAt, status: 'done', finishedAt};
}

/** Screens follow progress with `updateEtas`, so a stop result need not write the route's other stops. */
function keepStoredEtas(
  {stops: storedStops, departureAt}: RouteWithStops,
  route: RouteWithStops,
): RouteWithStops {
  const hasSameSequence = isEqual(
    storedStops.map(stop => stop.orderId),
    route.stops.map(stop => stop.orderId),
  );
  if (!hasSameSequence || route.departureAt !== departureAt) {
    return route;
  }
  return {
    ...route,
    stops: route.stops.map((stop, index) => ({
      ...stop,
      eta: storedStops[index].eta,
    })),
  };
}

/** Returns the published route `changedRoute` with each derived field consistent with its stops. */
export function reconcileRoute(
  storedRoute: RouteWithStops | undefined,
  changedRoute: RouteWithStops,
  now: EpochMs,
): RouteWithStops {
  const route = scheduleRoute(
    deriveStatus(storedRoute, changedRoute, now),
    now,
  );
  return storedRoute ? keepStoredEtas(storedRoute, route) : route;
}
