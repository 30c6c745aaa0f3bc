import type {Unsubscribe} from '@/shared/platform/adapters';
import {ApiError} from '@domain/api/errors';
import type {
  CollectionName,
  DocumentsByCollection,
} from '@domain/model/collections';
import type {Firestore} from 'firebase/firestore';
import {createStore} from 'zustand/vanilla';
import {listenToQuery, type QueryObserver} from './listenToQuery';
import type {QueryCache} from './queryCache';
import type {QueryDescriptor} from './queryDescriptor';

export interface QueryState<TData> {
  /** `undefined` until the first result from the server or the persisted cache. */
  data: TData | undefined;
  error: ApiError | null;
  /** The server has not confirmed that `data` is current. */
  isFromCache: boolean;
}

export interface LiveQuery<TDocument> {
  getState(): QueryState<TDocument[]>;
  /** Reports the current state at once, then each change. Firestore is listened to while there is a subscriber. */
  subscribe(listener: (state: QueryState<TDocument[]>) => void): Unsubscribe;
  retry(): void;
}

export const LOADING_STATE: QueryState<never> = {
  data: undefined,
  error: null,
  isFromCache: true,
};

export function createLiveQuery<TName extends CollectionName>(
  firestore: Firestore,
  descriptor: QueryDescriptor<TName>,
  cache: QueryCache,
  cacheKey: string,
): LiveQuery<DocumentsByCollection[TName]> {
  type Document = DocumentsByCollection[TName];
  const store = createStore<QueryState<Document[]>>(() => LOADING_STATE);
  let subscriberCount = 0;
  let stopListening: Unsubscribe | null = null;

  function startListening(): Unsubscribe {
    let isActive = true;
    let hasServerResult = false;
    let wasDenied = false;

    cache.readResult<Document>(cacheKey).then(data => {
      if (data && isActive && !hasServerResult) {
        store.setState({data, error: null});
      }
    }, console.warn);

    const observer: QueryObserver<Document> = {
      onDocuments(documents, isFromCache) {
        hasServerResult ||= !isFromCache;
        const {data} = store.getState();
        if (hasServerResult) {
          store.setState({data: documents, error: null, isFromCache});
          if (documents !== data) {
            cache.writeResult(cacheKey, documents).catch(console.warn);
          }
        } else if (documents.length === 0 && data === undefined) {
          // Firestore reports an empty result from its memory cache only once it has failed to connect.
          store.setState({
            error: new ApiError(
              'unavailable',
              `${descriptor.collection}: Firestore is unreachable`,
            ),
          });
        }
      },
      onError(error) {
        // A listener that starts during a token refresh can be denied for the old token's claims.
        if (error.errorCode === 'permissionDenied' && !wasDenied) {
          wasDenied = true;
          unsubscribe = listenToQuery(firestore, descriptor, observer);
          return;
        }
        hasServerResult = true;
        store.setState({...LOADING_STATE, error});
      },
    };
    let unsubscribe = listenToQuery(firestore, descriptor, observer);

    return () => {
      isActive = false;
      unsubscribe();
      store.setState(LOADING_STATE, true);
    };
  }

  return {
    getState: store.getState,

    subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      subscriberCount++;
      stopListening ??= startListening();
      listener(store.getState());
      return () => {
        unsubscribe();
        subscriberCount--;
        if (subscriberCount === 0) {
          stopListening?.();
          stopListening = null;
        }
      };
    },

    retry() {
      if (stopListening) {
        stopListening();
        stopListening = startListening();
      }
    },
  };
}
