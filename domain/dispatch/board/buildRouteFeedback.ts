import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import {computePathLengthKm} from '../../geo/position';
import {roundKm} from '../../geo/tenths';
import type {RouteStop} from '../../model/route';
import type {RouteFeedback} from '../../model/routeFeedback';
import {buildFeedbackSequences} from '../learning/feedbackSequences';
import {computeSchedule} from '../schedule';
import {getCompletedStops} from './scheduleRoute';

export function hasFeedback(route: RouteWithStops): boolean {
  return route.status === 'done' && !route.stops.every(isPending);
}

export function buildRouteFeedback(route: RouteWithStops): RouteFeedback {
  const computeKm = (stops: RouteStop[]): number =>
    roundKm(computePathLengthKm(computeSchedule(route, stops).path));
  return {
    ...buildFeedbackSequences(route.stops),
    id: route.id,
    companyId: route.companyId,
    routeId: route.id,
    serviceDate: route.serviceDate,
    kmPlanned: computeKm(route.stops),
    kmActual: computeKm(getCompletedStops(route)),
  };
}
