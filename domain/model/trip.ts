import type {EpochMs} from '../time/units';

export const TRIP_PURPOSES = ['business', 'commute', 'personal'] as const;
export type TripPurpose = (typeof TRIP_PURPOSES)[number];
type TripStatus = 'recording' | 'finished' | 'edited';

/** A recording is discarded if its unrounded distance is below this. */
export const MIN_TRIP_DISTANCE_KM = 0.1;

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
  /** `odometerStartKm` minus the vehicle's previous reading: a gap if positive, an overlap if negative. */
  odometerGapKm: number;
  /** `null` while recording and for a trip that was entered by hand. */
  gpsDistanceKm: number | null;
  /** The distance of a trip that was entered by hand without readings. */
  manualDistanceKm: number | null;
  /** A reading that a user entered. It never changes automatically. */
  manualOdometerStartKm: number | null;
  manualOdometerEndKm: number | null;
  hasSignalGap: boolean;
  purpose: TripPurpose;
  originLabel: string;
  destLabel: string;
  /** A user entered the label, so it is kept when the trip becomes personal. */
  hasManualOriginLabel: boolean;
  hasManualDestLabel: boolean;
  /** Keyed hashes of the endpoints' grid cells. */
  originCell: string | null;
  destCell: string | null;
  /** The trip ended where it started, so it neither makes nor matches a purpose rule. */
  isRoundTrip: boolean;
  note: string | null;
  deleted: boolean;
}

/** Returns whether the trip counts in the log, the odometer, exports and settlement. */
export function isLoggedTrip(trip: Pick<Trip, 'status' | 'deleted'>): boolean {
  return trip.status !== 'recording' && !trip.deleted;
}

export function mayKeepTrack(trip: Trip): boolean {
  return trip.purpose !== 'personal' && !trip.deleted;
}
