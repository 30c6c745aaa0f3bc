import {getStopOrderingKey} from '@/entities/route/model/routeCommands';
import {useServices} from '@/shared/services/ServicesContext';
import type {RouteStop} from '@domain/model/route';
import {useStore} from 'zustand';

/** Returns whether a result of `stop` is queued and could not be sent at once. */
export function useIsAwaitingSync(stop: RouteStop): boolean {
  return useStore(
    useServices().outbox.store,
    ({isDelayed, queuedOperations}) =>
      isDelayed &&
      queuedOperations.some(
        operation => operation.orderingKey === getStopOrderingKey(stop),
      ),
  );
}
