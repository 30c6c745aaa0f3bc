import type {PendingOperation} from '@/shared/outbox/outboxOperation';
import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {buildStopResult} from '@domain/deliveries/stopResult';
import type {RouteStop} from '@domain/model/route';

type RouteOperation = Extract<
  PendingOperation,
  {name: 'startRoute' | 'setStopResult' | 'finishDay'}
>;

function isRouteOperation(
  operation: PendingOperation,
): operation is RouteOperation {
  return ['startRoute', 'setStopResult', 'finishDay'].includes(operation.name);
}

function applyToStops(
  stops: RouteStop[],
  operation: RouteOperation,
): RouteStop[] {
  switch (operation.name) {
    case 'startRoute':
      return stops;
    case 'setStopResult':
      return stops.map(stop =>
        stop.orderId === operation.payload.orderId
          ? {...stop, ...buildStopResult(operation.payload, operation.queuedAt)}
          : stop,
      );
    case 'finishDay':
      return stops.filter(stop => !isPending(stop));
  }
}

function applyToRoute(
  route: RouteWithStops,
  operation: RouteOperation,
): RouteWithStops {
  const stops = applyToStops(route.stops, operation);
  const isDone = !stops.some(isPending);
  return {
    ...route,
    stops,
    status: isDone ? 'done' : 'published',
    startedAt: route.startedAt ?? operation.queuedAt,
    finishedAt: isDone ? operation.queuedAt : null,
  };
}

/** Returns `route` as it will be once the server has applied `operations`. */
export function applyRouteOperations(
  route: RouteWithStops,
  operations: readonly PendingOperation[],
): RouteWithStops {
  return operations
    .filter(isRouteOperation)
    .filter(({payload}) => payload.serviceDate === route.serviceDate)
    .reduce(applyToRoute, route);
}
