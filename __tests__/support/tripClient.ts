import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {
  buildAddTripPayload,
  buildFinishTripPayload,
} from '@dev/fixtures/tripPayloads';
import {generateId} from '@domain/model/generateId';
import {isLoggedTrip} from '@domain/model/trip';
import {getMonthRange, toEpochMs, toKstMonth} from '@domain/time/kst';
import {MS_PER_HOUR, MS_PER_MINUTE} from '@domain/time/units';
import {sortBy} from 'es-toolkit';
import {readStoredDocument, readStoredDocuments} from './database';
import {createTestClient} from './testClient';

/** Returns the instant `hourCount` hours into a fixed day in the past. */
export function getPastInstant(hourCount) {
  return toEpochMs('2025-03-03') + hourCount * MS_PER_HOUR;
}

/** Returns the instant `minuteCount` minutes into the current month, which the log shows first. */
export function getMonthInstant(minuteCount) {
  const {startAt} = getMonthRange(toKstMonth(Date.now()));
  return startAt + minuteCount * MS_PER_MINUTE;
}

/** Sends trip operations as `member`, on `vehicle` by default. Those that create a trip return its id. */
export async function createTripClient(member, vehicle) {
  const {callApi} = await createTestClient(member);

  async function sendOperation(name, payload) {
    await callApi(name, {...buildOperationFields(member), ...payload});
    return payload.tripId;
  }

  return {
    callApi,
    startTrip: overrides =>
      sendOperation('startTrip', {
        tripId: generateId(),
        vehicleId: vehicle.id,
        startedAt: Date.now(),
        ...overrides,
      }),
    finishTrip: overrides =>
      sendOperation(
        'finishTrip',
        buildFinishTripPayload({vehicleId: vehicle.id, ...overrides}),
      ),
    addTrip: overrides =>
      sendOperation(
        'addTrip',
        buildAddTripPayload({
          vehicleId: vehicle.id,
          driverId: member.id,
          ...overrides,
        }),
      ),
    uploadTrackChunk: (tripId, points) =>
      sendOperation('uploadTrackChunk', {tripId, points}),
    editTrip: (tripId, changes) => sendOperation('editTrip', {tripId, changes}),
    deleteTrip: tripId => sendOperation('deleteTrip', {tripId}),
    discardTrip: tripId => sendOperation('discardTrip', {tripId}),
    getTripTrack: tripId => callApi('getTripTrack', {tripId}),
  };
}

export async function readLoggedTrips(vehicle) {
  const trips = await readStoredDocuments('trips', vehicle.companyId);
  return sortBy(
    trips.filter(trip => trip.vehicleId === vehicle.id && isLoggedTrip(trip)),
    ['startedAt', 'id'],
  );
}

/** Returns `[odometerStartKm, odometerEndKm]` of each logged trip of `vehicle`, oldest first. */
export async function readReadings(vehicle) {
  const trips = await readLoggedTrips(vehicle);
  return trips.map(trip => [trip.odometerStartKm, trip.odometerEndKm]);
}

export async function readOdometerKm(vehicle) {
  return (await readStoredDocument('vehicles', vehicle.id)).odometerKm;
}
