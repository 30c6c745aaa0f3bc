import {computeLatenessMs} from '../dispatch/schedule';
import type {RouteStop, StopStatus} from '../model/route';
import type {RouteWithStops} from './routeWithStops';

export interface Progress {
  deliveredCount: number;
  failedCount: number;
  pendingCount: number;
  totalCount: number;
}

export function isPending(stop: Pick<RouteStop, 'status'>): boolean {
  return stop.status === 'pending';
}

/** Whether the ETA of a pending stop is after its time window. */
export function isLate(stop: RouteStop): boolean {
  return (
    isPending(stop) && computeLatenessMs(stop, stop.serviceDate, stop.eta) > 0
  );
}

export function countPendingStops(routes: readonly RouteWithStops[]): number {
  return routes.flatMap(route => route.stops).filter(isPending).length;
}

export function computeProgress(stops: readonly RouteStop[]): Progress {
  const countStops = (status: StopStatus): number =>
    stops.filter(stop => stop.status === status).length;
  return {
    deliveredCount: countStops('delivered'),
    failedCount: countStops('failed'),
    pendingCount: countStops('pending'),
    totalCount: stops.length,
  };
}
