import type {ApiClient} from '@/shared/api/apiClient';
import type {CurrentUser} from '@/shared/auth/currentUser';
import type {ConnectionService} from '@/shared/connection/connectionService';
import type {DeviceAdapter} from '@/shared/platform/adapters';
import type {OperationFields} from '@domain/api/definition';
import {ApiError} from '@domain/api/errors';
import {generateId} from '@domain/model/generateId';
import {delay} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {OutboxOperation, OutboxRequest} from './outboxOperation';
import {createOutboxQueue, type OutboxQueue} from './outboxQueue';
import {createOutboxSender, type OutboxSender} from './outboxSender';
import {EMPTY_OUTBOX_STATE, type OutboxState} from './outboxState';
import type {UserRecords, UserStorage} from './userStorage';
import {waitForListeners} from './waitForListeners';

const FLUSH_TIMEOUT_MS = 10_000;

interface OutboxDependencies {
  currentUser: CurrentUser;
  callApi: ApiClient;
  connection: ConnectionService;
  device: DeviceAdapter;
  getUserStorage(uid: string): UserStorage;
}

/** The signed-in user's persistent queue of requests. It sends them by itself, now or later. */
export interface OutboxService {
  store: StoreApi<OutboxState>;
  /** Resolves once the request is stored, and rejects if it could not be. */
  enqueue(request: OutboxRequest): Promise<void>;
  /**
   * Stores `requests` and the user's `records` in one write, so that process death leaves both or neither.
   * It rejects if `ownerUid` is no longer signed in.
   */
  enqueueWithRecords(
    ownerUid: string,
    requests: OutboxRequest[],
    records: UserRecords,
  ): Promise<void>;
  discard(operation: OutboxOperation): Promise<void>;
  /** Resolves when nothing more can be sent now, or after FLUSH_TIMEOUT_MS. */
  flush(): Promise<void>;
  dispose(): void;
}

interface UserOutbox {
  ownerUid: string;
  queue: OutboxQueue;
  sender: OutboxSender;
  close(): void;
}

export function createOutboxService({
  currentUser,
  callApi,
  connection,
  device,
  getUserStorage,
}: OutboxDependencies): OutboxService {
  const store = createStore<OutboxState>(() => EMPTY_OUTBOX_STATE);
  let userOutbox: UserOutbox | null = null;

  function openUserOutbox(ownerUid: string): UserOutbox {
    const createOperationFields = (): OperationFields => ({
      operationId: `${device.getDeviceId()}-${generateId()}`,
      ownerUid,
      queuedAt: Date.now(),
    });
    const queue = createOutboxQueue(
      getUserStorage(ownerUid),
      createOperationFields,
      () => waitForListeners(connection.store),
    );
    const sender = createOutboxSender(queue, callApi, connection.store);
    const stopPublishing = queue.store.subscribe(state =>
      store.setState(state),
    );
    void sender.sendDueOperations();
    return {
      ownerUid,
      queue,
      sender,
      close() {
        sender.dispose();
        stopPublishing();
        store.setState(EMPTY_OUTBOX_STATE);
      },
    };
  }

  async function updateQueue(
    ownerUid: string | undefined,
    update: (queue: OutboxQueue) => Promise<void>,
  ): Promise<void> {
    if (!userOutbox || userOutbox.ownerUid !== ownerUid) {
      throw new ApiError(
        'unauthenticated',
        `ownerUid (${ownerUid}) must be the signed-in user`,
      );
    }
    const {queue, sender} = userOutbox;
    await update(queue);
    void sender.sendDueOperations();
  }

  const stopWatchingUser = currentUser.store.subscribe(user => {
    userOutbox?.close();
    userOutbox = user ? openUserOutbox(user.uid) : null;
  });

  return {
    store,
    enqueue: request =>
      updateQueue(currentUser.store.getState()?.uid, queue =>
        queue.add([request], {}),
      ),
    enqueueWithRecords: (ownerUid, requests, records) =>
      updateQueue(ownerUid, queue => queue.add(requests, records)),
    discard: operation =>
      updateQueue(operation.ownerUid, queue => queue.remove(operation)),
    flush: () =>
      Promise.race([
        userOutbox?.sender.sendDueOperations(),
        delay(FLUSH_TIMEOUT_MS),
      ]),
    dispose() {
      stopWatchingUser();
      userOutbox?.close();
      userOutbox = null;
    },
  };
}
