import type {CurrentUser} from '@/shared/auth/currentUser';
import type {
  ConnectivityAdapter,
  Unsubscribe,
} from '@/shared/platform/adapters';
import {listenToQuery} from '@/shared/query/listenToQuery';
import {debounce} from 'es-toolkit';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import {createStore, type StoreApi} from 'zustand/vanilla';

// A token refresh restarts Firestore's stream, which is not an outage.
const UNREACHABLE_DELAY_MS = 2000;

export interface ConnectionState {
  isNetworkConnected: boolean;
  /** False on a network without internet access. It is measured only while signed in. */
  isServerReachable: boolean;
}

export interface ConnectionService {
  store: StoreApi<ConnectionState>;
  dispose(): void;
}

export function isOnline(state: ConnectionState): boolean {
  return state.isNetworkConnected && state.isServerReachable;
}

/** Firestore would otherwise wait out its backoff, which grows to a minute. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function createConnectionService(
  firestore: Firestore,
  currentUser: CurrentUser,
  connectivity: ConnectivityAdapter,
): ConnectionService {
  const store = createStore<ConnectionState>(() => ({
    isNetworkConnected: true,
    isServerReachable: true,
  }));
  const markUnreachable = debounce(
    () => store.setState({isServerReachable: false}),
    UNREACHABLE_DELAY_MS,
  );
  let stopProbe: Unsubscribe | null | undefined;

  function markReachable(): void {
    markUnreachable.cancel();
    store.setState({isServerReachable: true});
  }

  const stopWatchingNetwork = connectivity.subscribe(isNetworkConnected => {
    if (isNetworkConnected && !store.getState().isNetworkConnected) {
      reconnectFirestore(firestore).catch(console.warn);
    }
    store.setState({isNetworkConnected});
  });

  const stopWatchingUser = currentUser.store.subscribe(user => {
    stopProbe?.();
    markReachable();
    // The session listens to the same document, so this probe costs no read.
    stopProbe =
      user &&
      listenToQuery(
        firestore,
        {collection: 'members', id: user.uid},
        {
          onDocuments: (_documents, isFromCache) =>
            isFromCache ? markUnreachable() : markReachable(),
          onError: markReachable,
        },
      );
  });

  return {
    store,
    dispose() {
      stopWatchingNetwork();
      stopWatchingUser();
      stopProbe?.();
      markUnreachable.cancel();
    },
  };
}
