import {createManualTrip} from '@domain/trips/createTrip';
import {
  assertValidReadings,
  assertValidTimes,
} from '@domain/trips/tripValidation';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {getCollection, readDocument} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {saveRevision} from './saveRevision';
import {saveTrip} from './saveTrip';
import {assertTripAccess} from './tripAccess';

export const addTrip: Handler<'addTrip'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    assertTripAccess(member, request.driverId);
    const [storedTrip, driver] = await Promise.all([
      readDocument(getCollection('trips').doc(request.tripId), transaction),
      readCompanyDocument(
        getCollection('members').doc(request.driverId),
        member.companyId,
        transaction,
      ),
    ]);
    if (storedTrip) {
      return;
    }
    const trip = await saveTrip(transaction, createManualTrip(request, driver));
    // The start reading is known only now. A failed check rolls the transaction back.
    assertValidReadings(trip);
    assertValidTimes(trip, Date.now());
    saveRevision(transaction, {action: 'add', trip, editor: member});
  });
