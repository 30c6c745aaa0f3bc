import {memoizeUntilRejected} from '@/shared/lib/memoizeUntilRejected';
import type {OperationFields} from '@domain/api/definition';
import type {ApiErrorDetails} from '@domain/api/errors';
import {keyBy, sortBy, without} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  isTrackUpload,
  type OutboxOperation,
  type OutboxRequest,
} from './outboxOperation';
import {
  EMPTY_OUTBOX_STATE,
  listPendingOperations,
  type OutboxState,
} from './outboxState';
import type {UserRecords, UserStorage} from './userStorage';

const RECORD_PREFIX = 'outbox/';

/** One user's stored operations. Its state changes only after storage has. */
export interface OutboxQueue {
  store: StoreApi<OutboxState>;
  load(): Promise<void>;
  add(requests: OutboxRequest[], otherRecords: UserRecords): Promise<void>;
  remove(operation: OutboxOperation): Promise<void>;
  markAcknowledged(operation: OutboxOperation): Promise<void>;
  markRefused(
    operation: OutboxOperation,
    refusal: ApiErrorDetails,
  ): Promise<void>;
  markDelayed(): void;
}

function getRecordName({operationId}: OutboxOperation): string {
  return RECORD_PREFIX + operationId;
}

export function createOutboxQueue(
  userStorage: UserStorage,
  createOperationFields: () => OperationFields,
  waitForListeners: () => Promise<void>,
): OutboxQueue {
  const store = createStore<OutboxState>(() => EMPTY_OUTBOX_STATE);
  const operationsById = new Map<string, OutboxOperation>();
  let acknowledgedOperations: OutboxOperation[] = [];
  let lastSequence = 0;

  function publishChange(changedOperations: OutboxOperation[]): void {
    const queuedOperations = [...operationsById.values()];
    store.setState(state => ({
      queuedOperations,
      // A track upload changes no screen, so it must not recompute them.
      pendingOperations: changedOperations.every(isTrackUpload)
        ? state.pendingOperations
        : listPendingOperations(queuedOperations, acknowledgedOperations),
      isDelayed: state.isDelayed && queuedOperations.length > 0,
    }));
  }

  function setOperations(operations: OutboxOperation[]): void {
    operations.forEach(operation =>
      operationsById.set(operation.operationId, operation),
    );
    publishChange(operations);
  }

  const load = memoizeUntilRejected(async () => {
    const operations = sortBy(
      await userStorage.readRecords<OutboxOperation>(RECORD_PREFIX),
      ['sequence'],
    );
    lastSequence = operations.at(-1)?.sequence ?? 0;
    setOperations(operations);
  });

  async function deleteOperation(operation: OutboxOperation): Promise<void> {
    await userStorage.removeRecords([getRecordName(operation)]);
    operationsById.delete(operation.operationId);
  }

  async function retainAcknowledged(operation: OutboxOperation): Promise<void> {
    acknowledgedOperations.push(operation);
    await waitForListeners();
    acknowledgedOperations = without(acknowledgedOperations, operation);
    publishChange([operation]);
  }

  return {
    store,
    load,

    async add(requests, otherRecords) {
      await load();
      const operations = requests.map(request => ({
        ...request,
        ...createOperationFields(),
        sequence: ++lastSequence,
        refusal: null,
      }));
      await userStorage.writeRecords({
        ...otherRecords,
        ...keyBy(operations, getRecordName),
      });
      setOperations(operations);
    },

    async remove(operation) {
      await deleteOperation(operation);
      publishChange([operation]);
    },

    async markAcknowledged(operation) {
      await deleteOperation(operation);
      if (!isTrackUpload(operation)) {
        void retainAcknowledged(operation);
      }
      publishChange([operation]);
    },

    async markRefused(operation, refusal) {
      // The user can discard an operation while its retry is in flight.
      if (operationsById.has(operation.operationId)) {
        const refusedOperation = {...operation, refusal};
        await userStorage.writeRecords({
          [getRecordName(operation)]: refusedOperation,
        });
        setOperations([refusedOperation]);
      }
    },

    markDelayed: () => store.setState({isDelayed: operationsById.size > 0}),
  };
}
