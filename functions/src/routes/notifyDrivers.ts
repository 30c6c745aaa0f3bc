import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {getStopDetails} from '@domain/dispatch/board/routeStops';
import type {PushMessage} from '@domain/model/notification';
import {isEqual, pick} from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type {PushSender} from '../push/pushSender';

function listPendingWork(route: RouteWithStops | undefined): object[] {
  return (route?.stops ?? [])
    .filter(isPending)
    .map(stop => ({...getStopDetails(stop), orderId: stop.orderId}));
}

/** Notifies each driver whose pending stops differ from `storedRoutes`. Call it after the commit. */
export async function notifyDrivers(
  pushSender: PushSender,
  storedRoutes: readonly RouteWithStops[],
  writtenRoutes: readonly RouteWithStops[],
): Promise<void> {
  const messages = writtenRoutes.flatMap((route): PushMessage[] => {
    const storedRoute = storedRoutes.find(({id}) => id === route.id);
    const pendingWork = listPendingWork(route);
    if (isEqual(pendingWork, listPendingWork(storedRoute))) {
      return [];
    }
    return [
      {
        ...pick(route, ['companyId', 'driverId', 'serviceDate']),
        type: storedRoute?.stopCount ? 'routeChanged' : 'routePublished',
        stopCount: pendingWork.length,
      },
    ];
  });
  if (messages.length === 0) {
    return;
  }
  try {
    await pushSender.sendMessages(messages);
  } catch (error) {
    // The routes are committed and reach the drivers through their listeners, so the request succeeded.
    logger.error('PushSender.sendMessages failed', error);
  }
}
