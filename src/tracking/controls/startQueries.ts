import {describeRecordingTripsQuery} from '@/entities/trip/model/tripQueries';
import {describeVehiclesQuery} from '@/entities/vehicle/model/vehiclesQuery';
import {getActiveMember} from '@/shared/auth/watchActiveMember';
import {isOnline} from '@/shared/connection/connectionService';
import {waitForState} from '@/shared/lib/waitForState';
import type {Services} from '@/shared/services/createServices';
import type {Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {delay} from 'es-toolkit';
import {findTripOfOtherPhone} from './startConditions';

/** On a slow network, Start goes ahead as it does offline. */
const SERVER_CHECK_TIMEOUT_MS = 3000;

export async function readActiveMember({
  session,
}: Services): Promise<Member | null> {
  const state = await waitForState(
    session.store,
    ({status}) => status !== 'loading',
  );
  return getActiveMember(state);
}

export async function readVehicles(
  {queries}: Services,
  member: Member,
): Promise<Vehicle[]> {
  const {data} = await waitForState(
    queries.getQuery(describeVehiclesQuery(member.companyId)),
    state => state.data !== undefined || state.error !== null,
  );
  return data ?? [];
}

export async function readTripOfOtherPhone(
  {connection, queries, outbox}: Services,
  member: Member,
): Promise<Trip | null> {
  if (!isOnline(connection.store.getState())) {
    return null;
  }
  const recordingTrips = await Promise.race([
    waitForState(
      queries.getQuery(describeRecordingTripsQuery(member)),
      state => !state.isFromCache || state.error !== null,
    ),
    delay(SERVER_CHECK_TIMEOUT_MS),
  ]);
  return recordingTrips
    ? findTripOfOtherPhone(recordingTrips, outbox.store.getState())
    : null;
}
