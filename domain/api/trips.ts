import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Position} from '../geo/position';
import {MIN_TRIP_DISTANCE_KM, TRIP_PURPOSES} from '../model/trip';
import {
  declareResponse,
  operationSchema,
  type CallableDefinitions,
} from './definition';
import {
  createNullableTextField,
  createTextField,
  idField,
  instantField,
  odometerField,
  positionField,
} from './fields';

export const MAX_TRACK_CHUNK_POINT_COUNT = 1000;
const MAX_LABEL_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;
const MAX_TRIP_DISTANCE_KM = 99_999;

export const tripDistanceField = odometerField
  .min(MIN_TRIP_DISTANCE_KM)
  .max(MAX_TRIP_DISTANCE_KM);

const labelField = createTextField(MAX_LABEL_LENGTH)
  .notRequired()
  .nonNullable()
  .defined();

/** The fields that a form submits as they are. */
export const tripDetailsSchema = object({
  vehicleId: idField,
  purpose: string().required().oneOf(TRIP_PURPOSES),
  originLabel: labelField,
  destLabel: labelField,
  note: createNullableTextField(MAX_NOTE_LENGTH),
});

const editableFieldsSchema = tripDetailsSchema.shape({
  startedAt: instantField,
  endedAt: instantField,
  /** `null` makes a reading automatic. */
  manualOdometerStartKm: odometerField.nullable(),
  manualOdometerEndKm: odometerField.nullable(),
});

const tripChangesSchema = editableFieldsSchema.partial();
export type TripChanges = InferType<typeof tripChangesSchema>;

const tripOperationSchema = operationSchema.shape({tripId: idField});

const startTripSchema = tripOperationSchema.shape({
  vehicleId: idField,
  startedAt: instantField,
});

const trackPointField = positionField.shape({
  timestampMs: instantField,
  accuracyM: number().required().min(0),
  speedMps: number().nullable().defined(),
});

const TRIP_VALUE_ERROR_CODES = [
  'odometerEndBelowStart',
  'tripEndBeforeStart',
  'tripInFuture',
] as const;

const TRIP_OPERATION = {
  service: 'api',
  access: 'driver',
  isOperation: true,
  response: declareResponse(),
  errorCodes: [],
} as const;

export const tripCallables = {
  /** Only marks the trip as recording, for the driver's other phones. */
  startTrip: {...TRIP_OPERATION, requestSchema: startTripSchema},

  uploadTrackChunk: {
    ...TRIP_OPERATION,
    requestSchema: tripOperationSchema.shape({
      points: array(trackPointField)
        .required()
        .min(1)
        .max(MAX_TRACK_CHUNK_POINT_COUNT),
    }),
  },

  /** Self-contained: it needs neither `startTrip` nor the track. */
  finishTrip: {
    ...TRIP_OPERATION,
    requestSchema: startTripSchema.shape({
      endedAt: instantField,
      /** Unrounded. */
      distanceKm: number().required().min(0).max(MAX_TRIP_DISTANCE_KM),
      /** `null` if it was recorded without consent or while sharing was paused. */
      origin: positionField.nullable(),
      destination: positionField.nullable(),
      hasSignalGap: boolean().required(),
    }),
  },

  /** Clears a trip that is still recording: a short one, or one that another phone left. */
  discardTrip: {...TRIP_OPERATION, requestSchema: tripOperationSchema},

  addTrip: {
    ...TRIP_OPERATION,
    requestSchema: tripOperationSchema.concat(editableFieldsSchema).shape({
      driverId: idField,
      manualDistanceKm: tripDistanceField
        .nullable()
        .when('manualOdometerEndKm', {
          is: null,
          then: field => field.required(),
        }),
    }),
    errorCodes: TRIP_VALUE_ERROR_CODES,
  },

  editTrip: {
    ...TRIP_OPERATION,
    requestSchema: tripOperationSchema.shape({changes: tripChangesSchema}),
    errorCodes: TRIP_VALUE_ERROR_CODES,
  },

  deleteTrip: {...TRIP_OPERATION, requestSchema: tripOperationSchema},

  getTripTrack: {
    service: 'api',
    access: 'driver',
    requestSchema: object({tripId: idField}),
    response: declareResponse<{path: Position[]}>(),
    errorCodes: [],
  },
} as const satisfies CallableDefinitions;
