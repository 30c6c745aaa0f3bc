import type {Unsubscribe} from '@/shared/platform/adapters';
import type {LiveQuery} from '@/shared/query/liveQuery';
import type {QueryFilter} from '@/shared/query/queryDescriptor';
import type {QueryRegistry} from '@/shared/query/queryRegistry';
import {
  combineQueryResults,
  type QueryResult,
} from '@/shared/query/queryResult';
import {isPastRoute} from '@domain/deliveries/currentRoutes';
import {
  attachStops,
  type RouteWithStops,
} from '@domain/deliveries/routeWithStops';
import type {Member} from '@domain/model/member';
import type {Route, RouteStop} from '@domain/model/route';
import {toKstDate} from '@domain/time/kst';

const MAX_ROUTE_COUNT = 14;

function getResult<TDocument>(
  query: LiveQuery<TDocument>,
): QueryResult<TDocument[]> {
  return {...query.getState(), retry: query.retry};
}

/**
 * Reports the current and future published routes of `driver`. No query names today's date, so the
 * results that were persisted on an earlier day are found after a cold start without a connection.
 */
export function watchDriverRoutes(
  queries: QueryRegistry,
  driver: Pick<Member, 'id' | 'companyId'>,
  onResult: (result: QueryResult<RouteWithStops[]>) => void,
): Unsubscribe {
  const filters = [
    ['companyId', '==', driver.companyId],
    ['driverId', '==', driver.id],
    ['isDraft', '==', false],
  ] satisfies QueryFilter<'routes'>[];
  const routesQuery = queries.getQuery({
    collection: 'routes',
    filters,
    orderBy: ['serviceDate', 'desc'],
    limit: MAX_ROUTE_COUNT,
  });
  let routes: Route[] = [];
  let stopSubscriptions: Unsubscribe[] = [];
  let lastData: RouteWithStops[] | undefined;

  function getStopsQuery(route: Route): LiveQuery<RouteStop> {
    return queries.getQuery({
      collection: 'routeStops',
      filters: [...filters, ['routeId', '==', route.id]],
    });
  }

  function reportResult(): void {
    const stopResults = routes.map(route => getResult(getStopsQuery(route)));
    const result = combineQueryResults<Record<number, unknown>>([
      getResult(routesQuery),
      ...stopResults,
    ]);
    // The other routes stay on screen while the stops of a new route load.
    if (result.data) {
      lastData = attachStops(
        routes,
        stopResults.flatMap(({data}) => data ?? []),
      );
    }
    onResult({...result, data: lastData});
  }

  const unsubscribeRoutes = routesQuery.subscribe(({data = []}) => {
    const today = toKstDate(Date.now());
    routes = data.filter(route => !isPastRoute(route, today));
    // Subscribing before unsubscribing keeps the listeners of the routes that remain.
    const previousSubscriptions = stopSubscriptions;
    stopSubscriptions = routes.map(route =>
      getStopsQuery(route).subscribe(() => reportResult()),
    );
    previousSubscriptions.forEach(unsubscribe => unsubscribe());
    reportResult();
  });

  return () => {
    unsubscribeRoutes();
    stopSubscriptions.forEach(unsubscribe => unsubscribe());
  };
}
