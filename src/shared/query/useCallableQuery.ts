import {useIsOnline} from '@/shared/connection/useIsOnline';
import {useServices} from '@/shared/services/ServicesContext';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@domain/api/callables';
import {useEffect, useMemo, useReducer, useState} from 'react';
import {LOADING_STATE, type QueryState} from './liveQuery';
import type {QueryResult} from './queryResult';

/**
 * Calls a read-only callable when `request` or `dataVersion` changes, on `retry` and when the connection changes.
 * The previous response for the same `request` stays visible meanwhile, and after a failure.
 */
export function useCallableQuery<TName extends CallableName>(
  name: TName,
  request: CallableRequest<TName>,
  dataVersion = '',
): QueryResult<CallableResponse<TName>> {
  const {callApi} = useServices();
  const isOnline = useIsOnline();
  const requestJson = JSON.stringify(request);
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [state, setState] = useState<
    QueryState<CallableResponse<TName>> & {requestJson?: string}
  >(LOADING_STATE);

  useEffect(() => {
    let isCurrent = true;
    callApi(name, JSON.parse(requestJson)).then(
      data =>
        isCurrent &&
        setState({requestJson, data, error: null, isFromCache: false}),
      error =>
        isCurrent &&
        setState(previous => ({
          requestJson,
          data:
            previous.requestJson === requestJson ? previous.data : undefined,
          error,
          isFromCache: true,
        })),
    );
    return () => {
      isCurrent = false;
    };
  }, [callApi, name, requestJson, dataVersion, retryCount, isOnline]);

  const currentState =
    state.requestJson === requestJson ? state : LOADING_STATE;
  return useMemo(() => ({...currentState, retry}), [currentState]);
}
