import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {DispatchDay} from '../../model/dispatchDay';
import type {EpochMs} from '../../time/units';
import {sequenceRoute} from '../optimizer/sequenceRoute';
import {computeNextDepartureAt, getLoadedStops} from './pickup';
import {buildPendingStop, type LocatedOrder} from './routeStops';

/** Sequences the stops that are not loaded together with `newOrders`. Loaded stops keep their sequence and come first. */
export function resequenceRoute(
  route: RouteWithStops,
  newOrders: readonly LocatedOrder[],
  {serviceDate, pairBiases}: DispatchDay,
  now: EpochMs,
): RouteWithStops {
  const loadedStops = getLoadedStops(route);
  const sequencedStops = sequenceRoute({
    serviceDate,
    pairBiases,
    startPosition: route.startPosition,
    departureAt: computeNextDepartureAt(route, now),
    orders: [
      ...route.stops.slice(loadedStops.length),
      ...newOrders.map(order => buildPendingStop(order, route)),
    ],
  });
  return {...route, stops: [...loadedStops, ...sequencedStops]};
}
