import {useMembership} from '@/shared/auth/useSession';
import {usePendingOperations} from '@/shared/outbox/usePendingOperations';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {Trip} from '@domain/model/trip';
import {addMonths, getMonthRange, type KstMonth} from '@domain/time/kst';
import {sortChronologically} from '@domain/trips/odometerChain';
import {uniqBy} from 'es-toolkit';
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

function useStoredTrips(month: KstMonth): QueryResult<Trip[]> {
  const {member} = useMembership();
  return useLiveQuery(describeMonthTripsQuery(member, month));
}

/** Returns the month's finished trips that the user may read, including deleted ones, newest first. */
export function useMonthTrips(month: KstMonth): QueryResult<LocalTrip[]> {
  // A trip whose new start time has not synced may still be stored in an adjacent month.
  const readsAdjacentMonths = usePendingOperations().some(
    operation =>
      operation.name === 'editTrip' &&
      operation.payload.changes.startedAt !== undefined,
  );
  const query = useStoredTrips(month);
  const previousTrips = useStoredTrips(
    readsAdjacentMonths ? addMonths(month, -1) : month,
  ).data;
  const nextTrips = useStoredTrips(
    readsAdjacentMonths ? addMonths(month, 1) : month,
  ).data;
  const storedTrips = useMemo(
    () =>
      uniqBy(
        [query.data, previousTrips, nextTrips].flatMap(trips => trips ?? []),
        trip => trip.id,
      ),
    [query.data, previousTrips, nextTrips],
  );
  const localTrips = useLocalTrips(storedTrips);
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
