import {getCompletedStops} from '../dispatch/board/scheduleRoute';
import {computeSchedule} from '../dispatch/schedule';
import type {Position} from '../geo/position';
import {isPending} from './progress';
import type {RouteWithStops} from './routeWithStops';

/** Returns the path from the start position through the stops with a result, as the driver completed them. */
export function getCompletedPath(route: RouteWithStops): Position[] {
  return computeSchedule(route, getCompletedStops(route)).path;
}

/** Returns the path from the last completed stop through every pickup and pending stop. */
export function getRemainingPath(route: RouteWithStops): Position[] {
  return computeSchedule(
    {...route, currentPosition: getCompletedPath(route).at(-1)},
    route.stops.filter(isPending),
  ).path;
}
