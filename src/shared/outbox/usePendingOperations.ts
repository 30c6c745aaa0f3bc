import {useServices} from '@/shared/services/ServicesContext';
import {useStore} from 'zustand';
import type {PendingOperation} from './outboxOperation';

/** Returns the operations to apply to query results. Applying one that the result already has must change nothing. */
export function usePendingOperations(): readonly PendingOperation[] {
  return useStore(useServices().outbox.store, state => state.pendingOperations);
}
