import {pick} from 'es-toolkit';
import type {TripChanges} from '../api/trips';
import type {Trip} from '../model/trip';
import {
  EDITABLE_TRIP_FIELDS,
  type EditableTripField,
} from '../model/tripRevision';

export function listChangedFields(
  trip: Trip,
  changes: TripChanges,
): EditableTripField[] {
  return EDITABLE_TRIP_FIELDS.filter(
    field => changes[field] !== undefined && changes[field] !== trip[field],
  );
}

function removeAutomaticLabels(trip: Trip): Trip {
  return {
    ...trip,
    originLabel: trip.hasManualOriginLabel ? trip.originLabel : '',
    destLabel: trip.hasManualDestLabel ? trip.destLabel : '',
  };
}

/** Returns `trip` after a user's edit. `computeReadings` then updates its readings. */
export function applyTripChanges(trip: Trip, changes: TripChanges): Trip {
  const changedFields = listChangedFields(trip, changes);
  const editedTrip: Trip = {
    ...trip,
    ...pick(changes, changedFields),
    status: 'edited',
    hasManualOriginLabel:
      trip.hasManualOriginLabel || changedFields.includes('originLabel'),
    hasManualDestLabel:
      trip.hasManualDestLabel || changedFields.includes('destLabel'),
  };
  return editedTrip.purpose === 'personal'
    ? removeAutomaticLabels(editedTrip)
    : editedTrip;
}
