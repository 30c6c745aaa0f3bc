import {useServices} from '@/shared/services/ServicesContext';
import type {
  CollectionName,
  DocumentsByCollection,
} from '@domain/model/collections';
import {useMemo, useSyncExternalStore} from 'react';
import type {QueryDescriptor} from './queryDescriptor';
import type {QueryResult} from './queryResult';

/** Listens to a query while the component is mounted. Offline it returns the last persisted result. */
export function useLiveQuery<TName extends CollectionName>(
  descriptor: QueryDescriptor<TName>,
): QueryResult<DocumentsByCollection[TName][]> {
  const liveQuery = useServices().queries.getQuery(descriptor);
  const state = useSyncExternalStore(liveQuery.subscribe, liveQuery.getState);
  return useMemo(
    () => ({...state, retry: liveQuery.retry}),
    [state, liveQuery],
  );
}

/** Derives a value from a result's data. `selectData` runs again when its identity changes. */
export function useDerivedQuery<TData, TDerived>(
  result: QueryResult<TData>,
  selectData: (data: TData) => TDerived,
): QueryResult<TDerived> {
  const data = useMemo(
    () => (result.data === undefined ? undefined : selectData(result.data)),
    [result.data, selectData],
  );
  return useMemo(() => ({...result, data}), [result, data]);
}
