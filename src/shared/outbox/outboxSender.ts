import type {ApiClient} from '@/shared/api/apiClient';
import type {ConnectionState} from '@/shared/connection/connectionService';
import {ApiError} from '@domain/api/errors';
import {pick} from 'es-toolkit';
import pLimit from 'p-limit';
import type {StoreApi} from 'zustand/vanilla';
import type {OutboxOperation} from './outboxOperation';
import type {OutboxQueue} from './outboxQueue';
import {
  computeRetryDelayMs,
  isRefusal,
  selectNextOperation,
  type RetryState,
} from './retryPolicy';

export interface OutboxSender {
  /** Sends one operation at a time until none is due. It never rejects. */
  sendDueOperations(): Promise<void>;
  dispose(): void;
}

function hasReconnected(
  state: ConnectionState,
  previous: ConnectionState,
): boolean {
  return (
    (state.isNetworkConnected && !previous.isNetworkConnected) ||
    (state.isServerReachable && !previous.isServerReachable)
  );
}

export function createOutboxSender(
  queue: OutboxQueue,
  callApi: ApiClient,
  connectionStore: StoreApi<ConnectionState>,
): OutboxSender {
  const runExclusive = pLimit(1);
  const retriesById = new Map<string, RetryState>();
  let isDisposed = false;

  function scheduleRetry(
    {operationId}: OutboxOperation,
    isRefused: boolean,
  ): void {
    const failureCount = (retriesById.get(operationId)?.failureCount ?? 0) + 1;
    const retry = {failureCount, isRefused, isDue: false};
    retriesById.set(operationId, retry);
    setTimeout(() => {
      retry.isDue = true;
      void sendDueOperations();
    }, computeRetryDelayMs(retry));
  }

  async function sendOperation(operation: OutboxOperation): Promise<void> {
    const {name, payload, operationId} = operation;
    const operationFields = pick(operation, [
      'operationId',
      'ownerUid',
      'queuedAt',
      'recordingStartedAt',
    ]);
    try {
      await callApi(name, {...payload, ...operationFields});
      await queue.markAcknowledged(operation);
      retriesById.delete(operationId);
    } catch (error) {
      const isRefused = error instanceof ApiError && isRefusal(error.errorCode);
      scheduleRetry(operation, isRefused);
      if (isRefused) {
        await queue.markRefused(operation, {
          errorCode: error.errorCode,
          params: error.params,
        });
      }
    }
  }

  function findDueOperation(): OutboxOperation | null {
    const {isNetworkConnected, isServerReachable} = connectionStore.getState();
    return isNetworkConnected && !isDisposed
      ? selectNextOperation(
          queue.store.getState().queuedOperations,
          retriesById,
          isServerReachable,
        )
      : null;
  }

  function sendDueOperations(): Promise<void> {
    return runExclusive(async () => {
      await queue.load();
      for (
        let operation = findDueOperation();
        operation;
        operation = findDueOperation()
      ) {
        await sendOperation(operation);
      }
      queue.markDelayed();
    }).catch(console.warn);
  }

  const stopWatchingConnection = connectionStore.subscribe(
    (state, previous) => {
      if (hasReconnected(state, previous)) {
        retriesById.clear();
        void sendDueOperations();
      }
    },
  );

  return {
    sendDueOperations,
    dispose() {
      isDisposed = true;
      stopWatchingConnection();
    },
  };
}
