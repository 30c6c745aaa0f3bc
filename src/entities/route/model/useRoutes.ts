import {useMembership} from '@/shared/auth/useSession';
import type {QueryFilter} from '@/shared/query/queryDescriptor';
import {
  combineQueryResults,
  type QueryResult,
} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import {
  attachStops,
  type RouteWithStops,
} from '@domain/deliveries/routeWithStops';
import type {KstDate} from '@domain/time/kst';
import {useMemo} from 'react';

/** Returns the company's draft or published routes of one date. Only a manager may read them. */
export function useRoutes(
  serviceDate: KstDate,
  {isDraft}: {isDraft: boolean},
): QueryResult<RouteWithStops[]> {
  const {company} = useMembership();
  const filters = [
    ['companyId', '==', company.id],
    ['serviceDate', '==', serviceDate],
    ['isDraft', '==', isDraft],
  ] satisfies QueryFilter<'routes'>[];
  const routes = useLiveQuery({collection: 'routes', filters});
  const stops = useLiveQuery({collection: 'routeStops', filters});

  const data = useMemo(
    () => routes.data && stops.data && attachStops(routes.data, stops.data),
    [routes.data, stops.data],
  );
  return useMemo(
    () => ({...combineQueryResults({routes, stops}), data}),
    [routes, stops, data],
  );
}
