import type {ErrorCode} from '@domain/api/errors';
import {MS_PER_MINUTE, MS_PER_SECOND} from '@domain/time/units';
import {partition} from 'es-toolkit';
import {isTrackUpload, type OutboxOperation} from './outboxOperation';

const FIRST_RETRY_DELAY_MS = MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = MS_PER_MINUTE;
const MAX_REFUSED_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;
/** After this many failures with a reachable server, the fault is the operation's and not the network's. */
const MAX_BLOCKING_FAILURE_COUNT = 3;

export interface RetryState {
  failureCount: number;
  isRefused: boolean;
  /** The backoff delay has passed. */
  isDue: boolean;
}

/** `unauthenticated` is what a failed token refresh gives. */
export function isRefusal(errorCode: ErrorCode): boolean {
  return errorCode !== 'unavailable' && errorCode !== 'unauthenticated';
}

export function computeRetryDelayMs({
  failureCount,
  isRefused,
}: RetryState): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    isRefused ? MAX_REFUSED_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS,
  );
}

function isNetworkFailure(
  retry: RetryState,
  isServerReachable: boolean,
): boolean {
  return (
    !retry.isRefused &&
    (!isServerReachable || retry.failureCount < MAX_BLOCKING_FAILURE_COUNT)
  );
}

/**
 * Returns the operation to send now. The queue keeps its order across network failures, with track
 * uploads last. An operation that fails for a reason of its own blocks only its `orderingKey`.
 */
export function selectNextOperation(
  operations: readonly OutboxOperation[],
  retriesById: ReadonlyMap<string, RetryState>,
  isServerReachable: boolean,
): OutboxOperation | null {
  const [trackUploads, userActions] = partition(operations, isTrackUpload);
  const blockedKeys = new Set<string>();
  for (const operation of [...userActions, ...trackUploads]) {
    if (blockedKeys.has(operation.orderingKey)) {
      continue;
    }
    const retry = retriesById.get(operation.operationId);
    if (!retry || retry.isDue) {
      return operation;
    }
    if (isNetworkFailure(retry, isServerReachable)) {
      return null;
    }
    blockedKeys.add(operation.orderingKey);
  }
  return null;
}
