import {ApiError} from '../api/errors';
import type {Trip} from '../model/trip';
import {MS_PER_MINUTE, type EpochMs} from '../time/units';
import {getBaseDistanceKm, getPreviousReadingKm} from './odometerChain';

const MAX_CLOCK_SKEW_MS = 10 * MS_PER_MINUTE;

export function isInFuture(instant: EpochMs, now: EpochMs): boolean {
  return instant > now + MAX_CLOCK_SKEW_MS;
}

export function assertValidTimes(
  {startedAt, endedAt}: Trip,
  now: EpochMs,
): void {
  if (endedAt !== null && endedAt < startedAt) {
    throw new ApiError(
      'tripEndBeforeStart',
      `endedAt (${endedAt}) must be >= startedAt (${startedAt})`,
    );
  }
  if (isInFuture(startedAt, now)) {
    throw new ApiError(
      'tripInFuture',
      `startedAt (${startedAt}) must be <= the current time (${now})`,
    );
  }
}

/** Returns the lowest end reading that a user may enter: the start reading before it is capped. */
export function getMinEndReadingKm(trip: Trip): number {
  return trip.manualOdometerStartKm ?? getPreviousReadingKm(trip);
}

/** Checks the readings that a user has just entered. `trip` has its readings recomputed. */
export function assertValidReadings(trip: Trip): void {
  if (trip.manualOdometerEndKm === null && getBaseDistanceKm(trip) === null) {
    throw new ApiError(
      'invalidRequest',
      'manualOdometerEndKm must not be null for a trip without a distance',
    );
  }
  const odometerStartKm = getMinEndReadingKm(trip);
  if (trip.odometerEndKm < odometerStartKm) {
    throw new ApiError(
      'odometerEndBelowStart',
      `odometerEndKm (${trip.odometerEndKm}) must be >= odometerStartKm (${odometerStartKm})`,
      {odometerStartKm},
    );
  }
}
