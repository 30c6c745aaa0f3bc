import {formatKmValue} from '@/shared/i18n/formatters';
import {odometerField} from '@domain/api/fields';
import type {TripChanges} from '@domain/api/trips';
import type {Trip} from '@domain/model/trip';
import {MS_PER_MINUTE, type EpochMs} from '@domain/time/units';
import {computeReadings} from '@domain/trips/odometerChain';
import {listChangedFields} from '@domain/trips/tripChanges';
import {getMinEndReadingKm} from '@domain/trips/tripValidation';
import {isEqual, pick} from 'es-toolkit';
import type {InferType, Schema} from 'yup';
import {
  createEndReadingField,
  tripFormSchema,
  type EnteredReadings,
  type TripFormInput,
} from './tripForm';
import {toInstants, toTripTimes, type TripTimes} from './tripTimes';

export type TripEditValues = InferType<typeof tripFormSchema> & EnteredReadings;

export function toTripEditInput(trip: Trip): TripFormInput {
  return {
    ...pick(trip, ['vehicleId', 'purpose', 'originLabel', 'destLabel']),
    ...toTripTimes(trip.startedAt, trip.endedAt ?? trip.startedAt),
    note: trip.note ?? '',
    odometerStartKm: formatKmValue(trip.odometerStartKm),
    odometerEndKm: formatKmValue(trip.odometerEndKm),
  };
}

/** Returns the end reading that `trip` gets if the user changes only its start reading. */
export function computeEndReadingKm(
  trip: Trip,
  odometerStartKm: number,
): number {
  const editedTrip = {...trip, manualOdometerStartKm: odometerStartKm};
  return computeReadings(editedTrip, odometerStartKm).odometerEndKm;
}

/** Only a reading that the user changed becomes manual. */
function toReadingChanges(
  trip: Trip,
  {odometerStartKm, odometerEndKm}: EnteredReadings,
): TripChanges {
  const isStartChanged = odometerStartKm !== trip.odometerStartKm;
  const isEndChanged =
    odometerEndKm !== computeEndReadingKm(trip, odometerStartKm);
  return {
    manualOdometerStartKm: isStartChanged ? odometerStartKm : undefined,
    manualOdometerEndKm: isEndChanged ? odometerEndKm : undefined,
  };
}

/** The form has no seconds, so a time in the same minute keeps the stored instant. */
function keepStoredSeconds(enteredAt: EpochMs, storedAt: EpochMs): EpochMs {
  const storedMinuteAt = storedAt - (storedAt % MS_PER_MINUTE);
  return enteredAt === storedMinuteAt ? storedAt : enteredAt;
}

function toTimeChanges(trip: Trip, times: TripTimes): TripChanges {
  const storedEndAt = trip.endedAt ?? trip.startedAt;
  // The form cannot express a trip of over 24 hours, so untouched times are not converted back.
  if (isEqual(times, toTripTimes(trip.startedAt, storedEndAt))) {
    return {};
  }
  const entered = toInstants(times);
  const startedAt = keepStoredSeconds(entered.startedAt, trip.startedAt);
  const endedAt = keepStoredSeconds(entered.endedAt, storedEndAt);
  return {startedAt, endedAt: Math.max(startedAt, endedAt)};
}

/** Returns only the changed fields, so that a queued edit does not undo someone else's. */
export function toTripChanges(trip: Trip, values: TripEditValues): TripChanges {
  const changes: TripChanges = {
    ...values,
    ...toTimeChanges(trip, pick(values, ['date', 'startTime', 'endTime'])),
    ...toReadingChanges(trip, values),
  };
  return pick(changes, listChangedFields(trip, changes));
}

export function createTripEditSchema(trip: Trip): Schema<TripEditValues> {
  return tripFormSchema.shape({
    odometerStartKm: odometerField,
    odometerEndKm: createEndReadingField(readings => {
      const changes = toReadingChanges(trip, readings);
      return changes.manualOdometerEndKm === undefined
        ? readings.odometerStartKm
        : (changes.manualOdometerStartKm ?? getMinEndReadingKm(trip));
    }),
  });
}
