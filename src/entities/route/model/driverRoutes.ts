import {watchActiveMember} from '@/shared/auth/watchActiveMember';
import {LOADING_STATE} from '@/shared/query/liveQuery';
import type {QueryResult} from '@/shared/query/queryResult';
import type {Services} from '@/shared/services/createServices';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {noop} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {applyRouteOperations} from './applyRouteOperations';
import {watchDriverRoutes} from './watchDriverRoutes';

const LOADING_RESULT: QueryResult<RouteWithStops[]> = {
  ...LOADING_STATE,
  retry: noop,
};

/** The signed-in member's own routes, with their queued operations applied. It runs without React, since sharing depends on it. */
export interface DriverRoutes {
  store: StoreApi<QueryResult<RouteWithStops[]>>;
  dispose(): void;
}

export function createDriverRoutes({
  session,
  queries,
  outbox,
}: Services): DriverRoutes {
  const store = createStore(() => LOADING_RESULT);
  let storedResult = LOADING_RESULT;

  function updateStore(result: QueryResult<RouteWithStops[]>): void {
    storedResult = result;
    const {pendingOperations} = outbox.store.getState();
    store.setState({
      ...result,
      data: result.data?.map(route =>
        applyRouteOperations(route, pendingOperations),
      ),
    });
  }

  const stopWatchingOutbox = outbox.store.subscribe((state, previousState) => {
    if (state.pendingOperations !== previousState.pendingOperations) {
      updateStore(storedResult);
    }
  });
  const stopWatchingMember = watchActiveMember(session.store, member => {
    const stopWatchingRoutes = watchDriverRoutes(queries, member, updateStore);
    return () => {
      stopWatchingRoutes();
      updateStore(LOADING_RESULT);
    };
  });

  return {
    store,
    dispose() {
      stopWatchingOutbox();
      stopWatchingMember();
    },
  };
}
