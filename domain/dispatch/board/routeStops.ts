import {pick} from 'es-toolkit';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {Position} from '../../geo/position';
import type {DeliveryDetails, Order} from '../../model/order';
import type {Route, RouteStop} from '../../model/route';

export type LocatedOrder = Order & Position;
type StopDetails = DeliveryDetails & Position;

export function isLocated(order: Order): order is LocatedOrder {
  return order.lat !== null && order.lng !== null;
}

/** Returns the fields that a stop copies from its order. */
export function getStopDetails(source: StopDetails): StopDetails {
  return pick(source, [
    'label',
    'address',
    'phoneNumber',
    'instructions',
    'windowStart',
    'windowEnd',
    'lat',
    'lng',
  ]);
}

/** `seq` and `eta` are 0 until the route is scheduled. */
export function buildPendingStop(order: LocatedOrder, route: Route): RouteStop {
  return {
    ...getStopDetails(order),
    ...pick(route, ['companyId', 'driverId', 'serviceDate']),
    id: order.id,
    orderId: order.id,
    routeId: route.id,
    isDraft: false,
    seq: 0,
    eta: 0,
    requiresPickup: false,
    status: 'pending',
    failReason: null,
    completedAt: null,
  };
}

export function updateStop(
  route: RouteWithStops,
  orderId: string,
  changes: Partial<RouteStop>,
): RouteWithStops {
  return {
    ...route,
    stops: route.stops.map(stop =>
      stop.orderId === orderId ? {...stop, ...changes} : stop,
    ),
  };
}

/** The pickup of a removed stop passes to the stop that follows it. */
export function removeStops(
  route: RouteWithStops,
  orderIds: Iterable<string>,
): RouteWithStops {
  const removedOrderIds = new Set(orderIds);
  const stops: RouteStop[] = [];
  let requiresPickup = false;
  for (const stop of route.stops) {
    requiresPickup ||= stop.requiresPickup;
    if (!removedOrderIds.has(stop.orderId)) {
      stops.push({...stop, requiresPickup});
      requiresPickup = false;
    }
  }
  return {...route, stops};
}
