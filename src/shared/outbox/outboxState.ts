import {sortBy} from 'es-toolkit';
import {
  isTrackUpload,
  type OutboxOperation,
  type PendingOperation,
} from './outboxOperation';

export interface OutboxState {
  /** Everything that the server has not acknowledged, oldest first. */
  queuedOperations: readonly OutboxOperation[];
  /**
   * What entities apply to query results, oldest first. It omits refused operations and track uploads.
   * An acknowledged operation stays until the listeners have its result.
   */
  pendingOperations: readonly PendingOperation[];
  /** A queued operation could not be sent at once. */
  isDelayed: boolean;
}

export const EMPTY_OUTBOX_STATE: OutboxState = {
  queuedOperations: [],
  pendingOperations: [],
  isDelayed: false,
};

export function listPendingOperations(
  queuedOperations: readonly OutboxOperation[],
  acknowledgedOperations: readonly OutboxOperation[],
): PendingOperation[] {
  const unrefusedOperations = queuedOperations.filter(
    operation => !operation.refusal && !isTrackUpload(operation),
  );
  return sortBy(
    [
      ...acknowledgedOperations.map(operation => ({
        ...operation,
        isAcknowledged: true,
      })),
      ...unrefusedOperations.map(operation => ({
        ...operation,
        isAcknowledged: false,
      })),
    ],
    ['sequence'],
  );
}
