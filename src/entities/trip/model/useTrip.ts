import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {KstMonth} from '@domain/time/kst';
import {unionBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {LocalTrip} from './applyPendingOperations';
import {describeMonthTripsQuery} from './tripQueries';
import {useLocalTrips} from './useLocalTrips';

/**
 * Returns a finished trip, or `null` if the user can read no such trip. The query of `month` has it
 * offline and once it has synced; the query of its document finds it in any other month.
 */
export function useTrip(
  tripId: string,
  month: KstMonth,
): QueryResult<LocalTrip | null> {
  const {member} = useMembership();
  const monthQuery = useLiveQuery(describeMonthTripsQuery(member, month));
  const documentQuery = useLiveQuery({collection: 'trips', id: tripId});
  const storedTrips = useMemo(
    () =>
      unionBy(monthQuery.data ?? [], documentQuery.data ?? [], ({id}) => id),
    [monthQuery.data, documentQuery.data],
  );
  const trip = useLocalTrips(storedTrips).find(
    ({id, status}) => id === tripId && status !== 'recording',
  );
  // Rules deny the read of a missing document.
  const isSettled =
    documentQuery.error?.errorCode === 'permissionDenied' ||
    !documentQuery.isFromCache;
  return {...documentQuery, data: trip ?? (isSettled ? null : undefined)};
}
