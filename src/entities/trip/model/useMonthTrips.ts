import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import {getMonthRange, type KstMonth} from '@domain/time/kst';
import {sortChronologically} from '@domain/trips/odometerChain';
import {useMemo} from 'react';
import type {LocalTrip} from './applyPendingOperations';
import {describeMonthTripsQuery} from './tripQueries';
import {useLocalTrips} from './useLocalTrips';

function selectMonthTrips(trips: LocalTrip[], month: KstMonth): LocalTrip[] {
  const {startAt, endAt} = getMonthRange(month);
  const monthTrips = trips.filter(
    ({status, startedAt}) =>
      status !== 'recording' && startedAt >= startAt && startedAt < endAt,
  );
  return sortChronologically(monthTrips).reverse();
}

/** Returns the month's finished trips that the user may read, including deleted ones, newest first. */
export function useMonthTrips(month: KstMonth): QueryResult<LocalTrip[]> {
  const {member} = useMembership();
  const query = useLiveQuery(describeMonthTripsQuery(member, month));
  const localTrips = useLocalTrips(query.data);
  const trips = useMemo(
    () => selectMonthTrips(localTrips, month),
    [localTrips, month],
  );
  // Offline, a month that was never loaded still shows its unsynced trips.
  const hasData =
    query.data !== undefined || (query.error !== null && trips.length > 0);
  return useMemo(
    () => ({...query, data: hasData ? trips : undefined}),
    [query, hasData, trips],
  );
}
