import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useCallableQuery} from '@/shared/query/useCallableQuery';
import {useRetryOnFocus} from '@/shared/query/useRetryOnFocus';
import type {CallableRequest, CallableResponse} from '@domain/api/callables';
import {useUnsyncedTripCount} from './useUnsyncedTripCount';

/** Loads figures that the server computes from trips, again after a trip syncs, a rate changes or the user returns. */
export function useTripReport<
  TName extends 'previewTripLog' | 'getFuelSettlement',
>(
  name: TName,
  request: CallableRequest<TName>,
): QueryResult<CallableResponse<TName>> {
  const {company} = useMembership();
  const query = useCallableQuery(
    name,
    request,
    JSON.stringify([useUnsyncedTripCount(), company.fuelRates]),
  );
  useRetryOnFocus(query.retry);
  return query;
}
