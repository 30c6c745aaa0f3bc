import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {Trip} from '@domain/model/trip';
import {describeRecordingTripsQuery} from './tripQueries';
import {useLocalTrips} from './useLocalTrips';

/** Returns the trip that the server has as recording for the user, unless this phone has queued its end. */
export function useRecordingTrip(): QueryResult<Trip | null> {
  const {member} = useMembership();
  const query = useLiveQuery(describeRecordingTripsQuery(member));
  const trip = useLocalTrips(query.data).find(
    ({status, deleted}) => status === 'recording' && !deleted,
  );
  return {...query, data: query.data && (trip ?? null)};
}
