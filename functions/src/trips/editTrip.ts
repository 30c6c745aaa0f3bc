import {ApiError} from '@domain/api/errors';
import type {TripChanges} from '@domain/api/trips';
import {isLoggedTrip, type Trip} from '@domain/model/trip';
import {applyTripChanges, listChangedFields} from '@domain/trips/tripChanges';
import {
  assertValidReadings,
  assertValidTimes,
} from '@domain/trips/tripValidation';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {saveCellLabels} from './location/cellLabels';
import {savePurposeRule} from './location/purposeRules';
import {saveRevision} from './saveRevision';
import {saveTrip} from './saveTrip';
import {readAccessibleTrip} from './tripAccess';

/** Checks only what was changed, so that an overlap from a late sync does not block a change of purpose. */
function assertValidChanges(trip: Trip, changes: TripChanges): void {
  if ('startedAt' in changes || 'endedAt' in changes) {
    assertValidTimes(trip, Date.now());
  }
  if ('manualOdometerStartKm' in changes || 'manualOdometerEndKm' in changes) {
    assertValidReadings(trip);
  }
}

export const editTrip: Handler<'editTrip'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    const {tripId, changes, queuedAt} = request;
    const storedTrip = await readAccessibleTrip(tripId, member, transaction);
    if (!isLoggedTrip(storedTrip)) {
      throw new ApiError('notFound', `trips/${tripId} is deleted or recording`);
    }
    const changedFields = listChangedFields(storedTrip, changes);
    if (changedFields.length === 0) {
      return;
    }

    const editedTrip = applyTripChanges(storedTrip, changes);
    const trip = await saveTrip(transaction, editedTrip, storedTrip);
    // The start reading is known only now. A failed check rolls the transaction back.
    assertValidChanges(trip, changes);
    saveRevision(transaction, {
      action: 'edit',
      trip: storedTrip,
      editor: member,
      changedFields,
    });
    if (changedFields.includes('purpose')) {
      savePurposeRule(transaction, trip, Math.min(queuedAt, Date.now()));
    }
    if (member.id === trip.driverId) {
      saveCellLabels(transaction, trip, changedFields);
    }
  });
