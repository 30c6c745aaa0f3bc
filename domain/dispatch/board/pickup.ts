import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import {computeDistanceKm} from '../../geo/position';
import type {RouteStop} from '../../model/route';
import type {EpochMs} from '../../time/units';
import {SERVICE_MS, TRAVEL_MS_PER_KM} from '../schedule';
import {schedulePendingStops} from './scheduleRoute';

/**
 * Returns the leading stops of `route` whose parcels the driver has collected: none before the
 * route starts, and afterwards all that precede the next pickup.
 */
export function getLoadedStops({
  startedAt,
  stops,
}: RouteWithStops): RouteStop[] {
  if (startedAt === null) {
    return [];
  }
  const pickupIndex = stops.findIndex(
    (stop, index) => stop.requiresPickup && stops.slice(index).every(isPending),
  );
  return pickupIndex === -1 ? stops : stops.slice(0, pickupIndex);
}

/** Returns the time at which the driver can next leave the start position with new parcels. */
export function computeNextDepartureAt(
  route: RouteWithStops,
  now: EpochMs,
): EpochMs {
  if (route.startedAt === null) {
    return Math.max(route.departureAt, now);
  }
  const {path, endAt} = schedulePendingStops(
    {...route, stops: getLoadedStops(route)},
    now,
  );
  const returnKm = computeDistanceKm(
    path[path.length - 1],
    route.startPosition,
  );
  return Math.round(endAt + returnKm * TRAVEL_MS_PER_KM + SERVICE_MS);
}
