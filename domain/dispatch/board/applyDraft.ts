import {difference, differenceBy, intersectionBy, uniqBy} from 'es-toolkit';
import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {RouteStop} from '../../model/route';
import type {EpochMs} from '../../time/units';
import {
  buildEmptyRoute,
  findDriverRoute,
  listOrderIds,
  type BoardState,
} from './boardState';
import {getDepartureAt} from './daySettings';
import {getLoadedStops} from './pickup';
import {removeStops} from './routeStops';
import {scheduleRoute} from './scheduleRoute';

function getOrderId(stop: RouteStop): string {
  return stop.orderId;
}

/** On a started route, the first stop whose parcel is not loaded requires a pickup. */
function convertDraftStops(
  draftRoute: RouteWithStops,
  publishedRoute: RouteWithStops,
): RouteStop[] {
  const hasStarted = publishedRoute.startedAt !== null;
  const loadedStops = getLoadedStops(publishedRoute);
  const unloadedStops = differenceBy(draftRoute.stops, loadedStops, getOrderId);

  // The driver is following the published sequence, which the draft assumed that it could change.
  const hasStartedSinceDraft = hasStarted && draftRoute.startedAt === null;
  const stops = hasStartedSinceDraft
    ? [
        ...intersectionBy(loadedStops, draftRoute.stops, getOrderId),
        ...unloadedStops,
      ]
    : draftRoute.stops;

  return stops.map(stop => ({
    ...stop,
    id: stop.orderId,
    requiresPickup: hasStarted && stop === unloadedStops[0],
  }));
}

/**
 * Returns the routes as Publish would leave them. A stop that was completed after the draft was
 * made stays on its published route.
 */
export function applyDraft(
  {day, publishedRoutes, draftRoutes}: BoardState,
  now: EpochMs,
): RouteWithStops[] {
  const completedOrderIds = publishedRoutes
    .flatMap(route => route.stops.filter(stop => !isPending(stop)))
    .map(getOrderId);
  const draftedOrderIds = difference(
    [...listOrderIds(draftRoutes), ...day.unassignedOrderIds],
    completedOrderIds,
  );
  const emptyRoutes = draftRoutes.map(({driverId, startPosition}) =>
    buildEmptyRoute(day, driverId, startPosition, now),
  );

  function applyToRoute(route: RouteWithStops): RouteWithStops {
    const remainingRoute = removeStops(route, draftedOrderIds);
    const draftRoute = findDriverRoute(draftRoutes, route.driverId);
    if (!draftRoute) {
      return remainingRoute;
    }
    const draftStops = convertDraftStops(
      removeStops(draftRoute, completedOrderIds),
      route,
    );
    return scheduleRoute(
      {
        ...route,
        startPosition: draftRoute.startPosition,
        departureAt:
          route.startedAt === null
            ? getDepartureAt(day, now)
            : route.departureAt,
        stops: [...remainingRoute.stops, ...draftStops],
      },
      now,
    );
  }

  return uniqBy(
    [...publishedRoutes, ...emptyRoutes],
    route => route.driverId,
  ).map(applyToRoute);
}
