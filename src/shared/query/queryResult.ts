import {mapValues} from 'es-toolkit';
import type {QueryState} from './liveQuery';

export interface QueryResult<TData> extends QueryState<TData> {
  retry(): void;
}

/** Combines named results into one, which has data once all of them have. */
export function combineQueryResults<TData extends object>(results: {
  [TKey in keyof TData]: QueryResult<TData[TKey]>;
}): QueryResult<TData> {
  const resultList = Object.values<QueryResult<unknown>>(results);
  const hasData = resultList.every(result => result.data !== undefined);
  return {
    data: hasData
      ? (mapValues(results, result => result.data) as TData)
      : undefined,
    error: resultList.find(result => result.error)?.error ?? null,
    isFromCache: resultList.some(result => result.isFromCache),
    retry: () =>
      resultList
        .filter(result => result.error)
        .forEach(result => result.retry()),
  };
}
