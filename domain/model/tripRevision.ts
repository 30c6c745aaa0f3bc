import type {EpochMs} from '../time/units';
import type {Trip} from './trip';

/** The fields that decide the tax log and fuel pay. A revision keeps their previous values. */
export const AUDITED_TRIP_FIELDS = [
  'purpose',
  'odometerStartKm',
  'odometerEndKm',
  'vehicleId',
  'startedAt',
  'endedAt',
] as const;

export const EDITABLE_TRIP_FIELDS = [
  'purpose',
  'manualOdometerStartKm',
  'manualOdometerEndKm',
  'vehicleId',
  'startedAt',
  'endedAt',
  'originLabel',
  'destLabel',
  'note',
] as const;
export type EditableTripField = (typeof EDITABLE_TRIP_FIELDS)[number];

/** One addition by hand, edit or deletion of a trip. */
export interface TripRevision {
  id: string;
  companyId: string;
  tripId: string;
  /** The trip's driver. */
  driverId: string;
  action: 'add' | 'edit' | 'delete';
  editorId: string;
  editorName: string;
  /** The server's time, which a device cannot backdate. */
  editedAt: EpochMs;
  /** Empty unless `action` is `edit`. */
  changedFields: EditableTripField[];
  /** `null` if `action` is `add`. */
  previous: Pick<Trip, (typeof AUDITED_TRIP_FIELDS)[number]> | null;
}
