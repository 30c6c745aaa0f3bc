import {object} from 'yup';
import type {FuelSettlement} from '../reports/fuelSettlement';
import {addMonths, type KstMonth} from '../time/kst';
import type {TripSummary} from '../trips/summarizeTrips';
import {declareResponse, type CallableDefinitions} from './definition';
import {idField, monthField} from './fields';

export const MAX_EXPORT_MONTH_COUNT = 12;

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

export interface TripLogPreview extends TripSummary {
  tripCount: number;
  /** Trips that have started but not finished or synced. They are not exported. */
  recordingTripCount: number;
  /** The first month with an odometer gap or overlap. */
  firstIssueMonth: KstMonth | null;
}

const tripLogRequestSchema = object({
  firstMonth: monthField,
  lastMonth: monthField.test({
    name: 'monthRange',
    message: `lastMonth (\${value}) must be within ${MAX_EXPORT_MONTH_COUNT} months from firstMonth`,
    test: (lastMonth, {parent}) =>
      lastMonth >= parent.firstMonth &&
      lastMonth < addMonths(parent.firstMonth, MAX_EXPORT_MONTH_COUNT),
  }),
  /** `null` selects every vehicle. */
  vehicleId: idField.nullable(),
});

const settlementRequestSchema = object({month: monthField});

/** Each covers the whole company for a manager, and a driver's own trips for a driver. */
export const reportCallables = {
  previewTripLog: {
    service: 'api',
    access: 'driver',
    requestSchema: tripLogRequestSchema,
    response: declareResponse<TripLogPreview>(),
    errorCodes: [],
  },
  exportTripLog: {
    service: 'files',
    access: 'driver',
    requestSchema: tripLogRequestSchema,
    response: declareResponse<ExportedFile>(),
    errorCodes: ['noVehicleToExport'],
  },
  getFuelSettlement: {
    service: 'api',
    access: 'driver',
    requestSchema: settlementRequestSchema,
    response: declareResponse<FuelSettlement>(),
    errorCodes: [],
  },
  exportFuelSettlement: {
    service: 'files',
    access: 'driver',
    requestSchema: settlementRequestSchema,
    response: declareResponse<ExportedFile>(),
    errorCodes: [],
  },
} as const satisfies CallableDefinitions;
