import {getCompletedStops} from '../dispatch/board/scheduleRoute';
import {computeSchedule, type ScheduleStart} from '../dispatch/schedule';
import type {EpochMs} from '../time/units';
import {isPending} from './progress';
import type {RouteWithStops} from './routeWithStops';

/** Returns where and when the driver left for the next stop. */
function getLastDeparture(route: RouteWithStops): ScheduleStart {
  const lastStop = getCompletedStops(route).at(-1);
  return {
    serviceDate: route.serviceDate,
    startPosition: route.startPosition,
    currentPosition: lastStop,
    departureAt: lastStop?.completedAt ?? route.startedAt ?? route.departureAt,
  };
}

/** Replaces the stored `eta` of each pending stop with one that follows actual progress and is not before `now`. */
export function updateEtas(
  route: RouteWithStops,
  now: EpochMs,
): RouteWithStops {
  const pendingStops = route.stops.filter(isPending);
  if (pendingStops.length === 0) {
    return route;
  }
  const start = getLastDeparture(route);
  const [firstArrival] = computeSchedule(start, [
    {...pendingStops[0], windowStart: null},
  ]).arrivals;
  const delayMs = Math.max(0, now - firstArrival.eta);
  const {arrivals} = computeSchedule(
    {...start, departureAt: start.departureAt + delayMs},
    pendingStops,
  );
  return {
    ...route,
    stops: route.stops.map(stop =>
      isPending(stop)
        ? {...stop, eta: arrivals[pendingStops.indexOf(stop)].eta}
        : stop,
    ),
  };
}
