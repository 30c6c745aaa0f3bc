import {sortBy} from 'es-toolkit';
import {subtractKm, sumKm} from '../geo/tenths';
import type {Trip} from '../model/trip';

export const READING_FIELDS = [
  'odometerStartKm',
  'odometerEndKm',
  'distanceKm',
  'odometerGapKm',
] as const;
export type Readings = Pick<Trip, (typeof READING_FIELDS)[number]>;

/** Orders by `startedAt` and then by id, as Firestore does. */
export function sortChronologically<
  TTrip extends Pick<Trip, 'id' | 'startedAt'>,
>(trips: readonly TTrip[]): TTrip[] {
  return sortBy(trips, ['startedAt', 'id']);
}

/** Returns the vehicle's reading before `trip`: the previous trip's end, or the initial odometer. */
export function getPreviousReadingKm(trip: Readings): number {
  return subtractKm(trip.odometerStartKm, trip.odometerGapKm);
}

/** Returns the distance that an automatic end reading adds, or `null` for a trip entered by its readings. */
export function getBaseDistanceKm(trip: Trip): number | null {
  return trip.gpsDistanceKm ?? trip.manualDistanceKm;
}

/** A manual reading is kept. Otherwise a trip starts at `previousReadingKm`, capped at its manual end. */
export function computeReadings(
  trip: Trip,
  previousReadingKm: number,
): Readings {
  const odometerStartKm =
    trip.manualOdometerStartKm ??
    Math.min(previousReadingKm, trip.manualOdometerEndKm ?? Infinity);
  const odometerEndKm =
    trip.manualOdometerEndKm ??
    sumKm([odometerStartKm, getBaseDistanceKm(trip) ?? 0]);
  return {
    odometerStartKm,
    odometerEndKm,
    distanceKm: subtractKm(odometerEndKm, odometerStartKm),
    odometerGapKm: subtractKm(odometerStartKm, previousReadingKm),
  };
}

/**
 * Returns consecutive logged trips of one vehicle in order, with their readings recomputed.
 * `precedingTrip` is the trip before them, if the vehicle has one.
 */
export function recomputeOdometerChain(
  trips: readonly Trip[],
  initialOdometerKm: number,
  precedingTrip?: Pick<Trip, 'odometerEndKm'>,
): Trip[] {
  const chain: Trip[] = [];
  for (const trip of sortChronologically(trips)) {
    const previousTrip = chain.at(-1) ?? precedingTrip;
    // A first trip from before the vehicle was registered starts below the initial reading, but overlaps no trip.
    const previousReadingKm =
      previousTrip?.odometerEndKm ??
      Math.min(initialOdometerKm, trip.manualOdometerStartKm ?? Infinity);
    chain.push({...trip, ...computeReadings(trip, previousReadingKm)});
  }
  return chain;
}
