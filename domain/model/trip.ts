import type {EpochMs} from '../time/units';

export const TRIP_PURPOSES = ['business', 'commute', 'personal'] as const;
export type TripPurpose = (typeof TRIP_PURPOSES)[number];
export type TripStatus = 'recording' | 'finished' | 'edited';

export interface Trip {
  id: string;
  companyId: string;
  driverId: string;
  /** A copy, because the tax log outlives the driver's account. */
  driverName: string;
  vehicleId: string;
  status: TripStatus;
  startedAt: EpochMs;
  /** `null` while recording. */
  endedAt: EpochMs | null;
  odometerStartKm: number;
  odometerEndKm: number;
  /** `odometerEndKm` minus `odometerStartKm`. */
  distanceKm: number;
  /** `null` while recording and for a trip that was entered by hand. */
  gpsDistanceKm: number | null;
  /** A reading that a user entered. It never changes automatically. */
  manualOdometerStartKm: number | null;
  manualOdometerEndKm: number | null;
  hasSignalGap: boolean;
  purpose: TripPurpose;
  originLabel: string;
  destLabel: string;
  /** Keyed hashes of the endpoints' grid cells. */
  originCell: string | null;
  destCell: string | null;
  note: string | null;
  deleted: boolean;
}

/** Returns whether the trip counts in the log, the odometer, exports and settlement. */
export function isLoggedTrip(trip: Pick<Trip, 'status' | 'deleted'>): boolean {
  return trip.status !== 'recording' && !trip.deleted;
}
