import type {CurrentUser} from '@/shared/auth/currentUser';
import type {KeyValueStorage} from '@/shared/platform/adapters';
import type {
  CollectionName,
  DocumentsByCollection,
} from '@domain/model/collections';
import type {Firestore} from 'firebase/firestore';
import {createLiveQuery, type LiveQuery} from './liveQuery';
import {createQueryCache} from './queryCache';
import type {QueryDescriptor} from './queryDescriptor';

export interface QueryRegistry {
  /** Returns the same LiveQuery for equal descriptors of the signed-in user. */
  getQuery<TName extends CollectionName>(
    descriptor: QueryDescriptor<TName>,
  ): LiveQuery<DocumentsByCollection[TName]>;
  /** Forgets every query and deletes the persisted results. */
  clear(): Promise<void>;
}

export function createQueryRegistry(
  firestore: Firestore,
  currentUser: CurrentUser,
  storage: KeyValueStorage,
): QueryRegistry {
  const cache = createQueryCache(storage);
  const queriesByKey = new Map<string, LiveQuery<unknown>>();

  return {
    getQuery<TName extends CollectionName>(descriptor: QueryDescriptor<TName>) {
      const key = `${currentUser.store.getState()?.uid}/${JSON.stringify(descriptor)}`;
      const liveQuery =
        queriesByKey.get(key) ??
        createLiveQuery(firestore, descriptor, cache, key);
      queriesByKey.set(key, liveQuery);
      // The key contains the collection name, so the stored query has this document type.
      return liveQuery as LiveQuery<DocumentsByCollection[TName]>;
    },

    clear() {
      queriesByKey.clear();
      return cache.clear();
    },
  };
}
