import {encode} from '@googlemaps/polyline-codec';
import {pick, sortBy} from 'es-toolkit';
import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import {computePathLengthKm} from '../../geo/position';
import {roundKm} from '../../geo/tenths';
import type {RouteStop} from '../../model/route';
import type {EpochMs} from '../../time/units';
import {computeSchedule, type Schedule} from '../schedule';

/** Returns the stops with a result, in the order of their completion. */
export function getCompletedStops(route: RouteWithStops): RouteStop[] {
  return sortBy(
    route.stops.filter(stop => !isPending(stop)),
    ['completedAt'],
  );
}

/** Schedules the pending stops from the last completed one, or from the start position. */
export function schedulePendingStops(
  route: RouteWithStops,
  now: EpochMs,
): Schedule {
  const currentPosition = getCompletedStops(route).at(-1);
  const departureAt = currentPosition ? now : Math.max(route.departureAt, now);
  return computeSchedule(
    {...route, currentPosition, departureAt},
    route.stops.filter(isPending),
  );
}

/** Derives the fields that depend on the sequence of `route.stops`. A completed stop keeps its `eta`. */
export function scheduleRoute(
  route: RouteWithStops,
  now: EpochMs,
): RouteWithStops {
  const {path} = computeSchedule(route, route.stops);
  const {arrivals} = schedulePendingStops(route, now);
  const etasByStop = new Map(
    route.stops
      .filter(isPending)
      .map((stop, index) => [stop, arrivals[index].eta]),
  );
  return {
    ...route,
    stopCount: route.stops.length,
    totalKm: roundKm(computePathLengthKm(path)),
    polyline: encode(path),
    stops: route.stops.map((stop, index) => ({
      ...stop,
      ...pick(route, ['driverId', 'serviceDate', 'isDraft']),
      routeId: route.id,
      seq: index + 1,
      eta: etasByStop.get(stop) ?? stop.eta,
    })),
  };
}
