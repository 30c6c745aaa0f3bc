import {odometerField} from '@domain/api/fields';
import {tripDetailsSchema} from '@domain/api/trips';
import type {TripPurpose} from '@domain/model/trip';
import {tripTimesSchema, type TripTimes} from './tripTimes';

/** What the add form and the edit form have in common, as typed. */
export interface TripFormInput extends TripTimes {
  vehicleId: string;
  purpose: TripPurpose;
  originLabel: string;
  destLabel: string;
  note: string;
  odometerStartKm: string;
  odometerEndKm: string;
}

export const tripFormSchema = tripDetailsSchema.concat(tripTimesSchema);

export interface EnteredReadings {
  odometerStartKm: number;
  odometerEndKm: number;
}

/** Returns an end reading that must be at least `getMinimumKm` of the form's two readings. */
export function createEndReadingField(
  getMinimumKm: (readings: EnteredReadings) => number,
): typeof odometerField {
  return odometerField.test({
    name: 'odometerEndBelowStart',
    message:
      '${path} (${value}) must be >= odometerStartKm (${odometerStartKm})',
    test(odometerEndKm, {parent, createError}) {
      const odometerStartKm = getMinimumKm(parent);
      return odometerEndKm < odometerStartKm
        ? createError({params: {odometerStartKm}})
        : true;
    },
  });
}
