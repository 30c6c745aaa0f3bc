import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {KstDate} from '../../time/kst';
import type {EpochMs} from '../../time/units';
import {scheduleRoute} from './scheduleRoute';

/** Returns the id of a driver's draft route or of an order's draft stop. Each has at most one per date. */
export function getDraftId(ownerId: string, serviceDate: KstDate): string {
  return `${ownerId}_${serviceDate}_draft`;
}

export function buildDraftRoute(
  route: RouteWithStops,
  now: EpochMs,
): RouteWithStops {
  const {driverId, serviceDate} = route;
  return scheduleRoute(
    {
      ...route,
      id: getDraftId(driverId, serviceDate),
      status: 'draft',
      isDraft: true,
      publishedAt: null,
      finishedAt: null,
      stops: route.stops
        .filter(isPending)
        .map(stop => ({...stop, id: getDraftId(stop.orderId, serviceDate)})),
    },
    now,
  );
}
