import {minBy, orderBy} from 'es-toolkit';
import type {Route} from '../model/route';
import {toKstDate, type KstDate} from '../time/kst';
import type {RouteWithStops} from './routeWithStops';

export function isOpen(route: Pick<Route, 'status'>): boolean {
  return route.status === 'published';
}

/** A route of an earlier date stays current while it is open, and for the day on which it was finished. */
export function isPastRoute(route: Route, today: KstDate): boolean {
  const wasFinishedToday =
    route.finishedAt !== null && toKstDate(route.finishedAt) >= today;
  return route.serviceDate < today && !isOpen(route) && !wasFinishedToday;
}

/** Returns the routes of one driver's day: open ones first, then the newest first. */
export function selectCurrentRoutes(
  routes: readonly RouteWithStops[],
  today: KstDate,
): RouteWithStops[] {
  const currentRoutes = routes.filter(
    route =>
      route.stops.length > 0 &&
      route.serviceDate <= today &&
      !isPastRoute(route, today),
  );
  return orderBy(currentRoutes, [isOpen, 'serviceDate'], ['desc', 'desc']);
}

export function findUpcomingRoute(
  routes: readonly RouteWithStops[],
  today: KstDate,
): RouteWithStops | undefined {
  return minBy(
    routes.filter(route => route.serviceDate > today && isOpen(route)),
    route => route.departureAt,
  );
}
