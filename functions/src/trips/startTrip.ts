import type {Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import {createRecordingTrip} from '@domain/trips/createTrip';
import {computeReadings} from '@domain/trips/odometerChain';
import type {Query} from 'firebase-admin/firestore';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {getCollection, readDocuments} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {readOwnTrip} from './tripAccess';

function queryRecordingTrips(driver: Member): Query<Trip> {
  return getCollection('trips')
    .where('companyId', '==', driver.companyId)
    .where('driverId', '==', driver.id)
    .where('status', '==', 'recording')
    .where('deleted', '==', false);
}

/**
 * Only a driver's newest trip stays marked as recording. A second start is never refused, because a
 * refusal would block that trip's queue; an unmarked trip is still stored by its `finishTrip`.
 */
export const startTrip: Handler<'startTrip'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    const [storedTrip, vehicle, recordingTrips] = await Promise.all([
      readOwnTrip(request.tripId, member, transaction),
      readCompanyDocument(
        getCollection('vehicles').doc(request.vehicleId),
        member.companyId,
        transaction,
      ),
      readDocuments(queryRecordingTrips(member), transaction),
    ]);
    const hasNewerRecording = recordingTrips.some(
      ({startedAt}) => startedAt > request.startedAt,
    );
    if (storedTrip || hasNewerRecording) {
      return;
    }

    const trips = getCollection('trips');
    const trip = createRecordingTrip(request, member);
    recordingTrips.forEach(({id}) => transaction.delete(trips.doc(id)));
    transaction.create(trips.doc(trip.id), {
      ...trip,
      ...computeReadings(trip, vehicle.odometerKm),
    });
  });
