import {groupBy, sortBy} from 'es-toolkit';
import type {Route, RouteStop} from '../model/route';

export interface RouteWithStops extends Route {
  /** Ascending by `seq`. */
  stops: RouteStop[];
}

export function attachStops(
  routes: readonly Route[],
  stops: readonly RouteStop[],
): RouteWithStops[] {
  const stopsByRouteId = groupBy(sortBy(stops, ['seq']), stop => stop.routeId);
  return routes.map(route => ({
    ...route,
    stops: stopsByRouteId[route.id] ?? [],
  }));
}
