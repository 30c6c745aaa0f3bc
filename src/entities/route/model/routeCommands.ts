import {createFormatters} from '@/shared/i18n/formatters';
import type {Services} from '@/shared/services/createServices';
import type {StopReport} from '@domain/deliveries/stopResult';
import type {Route, RouteStop} from '@domain/model/route';

export function getStopOrderingKey(stop: RouteStop): string {
  return `order/${stop.orderId}`;
}

export function reportStopResult(
  {outbox}: Services,
  stop: RouteStop,
  {status, failReason}: StopReport,
): Promise<void> {
  const {orderId, serviceDate, lat, lng} = stop;
  return outbox.enqueue({
    name: 'setStopResult',
    payload: {
      orderId,
      serviceDate,
      status,
      failReason,
      stopPosition: {lat, lng},
    },
    orderingKey: getStopOrderingKey(stop),
    label: stop.label,
  });
}

/**
 * A result that is still queued is dropped, so that a mistaken tap cannot override a manager's change.
 * The undo is sent all the same, because the server may have the result without the phone knowing.
 */
export async function undoStopResult(
  services: Services,
  stop: RouteStop,
): Promise<void> {
  const {queuedOperations} = services.outbox.store.getState();
  const queuedResults = queuedOperations.filter(
    operation => operation.orderingKey === getStopOrderingKey(stop),
  );
  await reportStopResult(services, stop, {status: 'pending', failReason: null});
  // Without its result, a queued finishDay would return the stop to the dispatcher.
  if (!queuedOperations.some(({name}) => name === 'finishDay')) {
    await Promise.all(queuedResults.map(services.outbox.discard));
  }
}

export function enqueueRouteOperation(
  {outbox, i18n}: Services,
  name: 'startRoute' | 'finishDay',
  {id, serviceDate}: Route,
): Promise<void> {
  return outbox.enqueue({
    name,
    payload: {serviceDate},
    orderingKey: `route/${id}`,
    label: createFormatters(i18n.t, i18n.language).formatDate(serviceDate),
  });
}
