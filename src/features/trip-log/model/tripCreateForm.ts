import type {OperationPayload} from '@domain/api/callables';
import {idField, odometerField} from '@domain/api/fields';
import {tripDistanceField} from '@domain/api/trips';
import {pick} from 'es-toolkit';
import {mixed, number, string, type InferType, type NumberSchema} from 'yup';
import {
  createEndReadingField,
  tripFormSchema,
  type TripFormInput,
} from './tripForm';
import {toInstants} from './tripTimes';

export const ENTRY_MODES = ['distance', 'readings'] as const;
type EntryMode = (typeof ENTRY_MODES)[number];

export interface TripCreateInput extends TripFormInput {
  driverId: string;
  entryMode: EntryMode;
  distanceKm: string;
}

/** Applies `field` in `entryMode`. In the other mode the input is hidden, so its text is dropped. */
function restrictToMode(
  entryMode: EntryMode,
  field: NumberSchema,
): NumberSchema {
  return number().when('entryMode', {
    is: entryMode,
    then: () => field,
    otherwise: () => mixed().strip(),
  });
}

export const tripCreateSchema = tripFormSchema.shape({
  driverId: idField,
  entryMode: string().required().oneOf(ENTRY_MODES),
  distanceKm: restrictToMode('distance', tripDistanceField),
  odometerStartKm: restrictToMode('readings', odometerField),
  odometerEndKm: restrictToMode(
    'readings',
    createEndReadingField(readings => readings.odometerStartKm),
  ),
});

export type TripCreateValues = InferType<typeof tripCreateSchema>;

export function toAddTripPayload(
  tripId: string,
  values: TripCreateValues,
): OperationPayload<'addTrip'> {
  return {
    ...pick(values, [
      'driverId',
      'vehicleId',
      'purpose',
      'originLabel',
      'destLabel',
      'note',
    ]),
    ...toInstants(values),
    tripId,
    manualDistanceKm: values.distanceKm ?? null,
    manualOdometerStartKm: values.odometerStartKm ?? null,
    manualOdometerEndKm: values.odometerEndKm ?? null,
  };
}
