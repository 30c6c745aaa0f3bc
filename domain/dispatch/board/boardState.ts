import {pick} from 'es-toolkit';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {Position} from '../../geo/position';
import type {DispatchDay} from '../../model/dispatchDay';
import type {Order} from '../../model/order';
import {getPublishedRouteId} from '../../model/route';
import type {EpochMs} from '../../time/units';
import {getDepartureAt} from './daySettings';
import {isLocated, type LocatedOrder} from './routeStops';

/** The stored routes of one date, of all drivers or of the ones that a change affects. */
export interface BoardState {
  day: DispatchDay;
  publishedRoutes: RouteWithStops[];
  /** A draft route holds the pending stops that its driver will have after Publish. */
  draftRoutes: RouteWithStops[];
}

export function hasDraft({
  day,
  draftRoutes,
}: Pick<BoardState, 'day' | 'draftRoutes'>): boolean {
  return draftRoutes.length > 0 || day.unassignedOrderIds.length > 0;
}

export function findDriverRoute(
  routes: readonly RouteWithStops[],
  driverId: string,
): RouteWithStops | undefined {
  return routes.find(route => route.driverId === driverId);
}

export function listOrderIds(routes: readonly RouteWithStops[]): string[] {
  return routes.flatMap(route => route.stops.map(stop => stop.orderId));
}

export function isDispatchable(
  order: Order,
  {serviceDate}: DispatchDay,
): order is LocatedOrder {
  return (
    !order.deleted &&
    order.serviceDate === serviceDate &&
    (order.status === 'ready' || order.status === 'assigned') &&
    isLocated(order)
  );
}

export function selectUnassignedOrders(
  day: DispatchDay,
  orders: readonly Order[],
  routes: readonly RouteWithStops[],
): LocatedOrder[] {
  const routedOrderIds = new Set(listOrderIds(routes));
  return orders
    .filter(order => isDispatchable(order, day))
    .filter(order => !routedOrderIds.has(order.id));
}

export function buildEmptyRoute(
  day: DispatchDay,
  driverId: string,
  startPosition: Position,
  now: EpochMs,
): RouteWithStops {
  return {
    ...pick(day, ['companyId', 'serviceDate']),
    id: getPublishedRouteId(driverId, day.serviceDate),
    driverId,
    status: 'published',
    isDraft: false,
    startPosition,
    departureAt: getDepartureAt(day, now),
    stopCount: 0,
    totalKm: 0,
    polyline: '',
    publishedAt: null,
    startedAt: null,
    finishedAt: null,
    stops: [],
  };
}
