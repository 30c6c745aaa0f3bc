import type {Trip} from '../model/trip';

// A gap or overlap belongs to the trip after it. It therefore counts in that trip's month, the months
// add up to the year, and a list that lacks other drivers' trips shows no false gap.

type TripWithGap = Pick<Trip, 'odometerGapKm'>;

/** Returns the distance between the vehicle's previous reading and the start of `trip`. */
export function getUnrecordedKm(trip: TripWithGap): number {
  return Math.max(0, trip.odometerGapKm);
}

/** Returns how far `trip` starts below the vehicle's previous reading. */
export function getOverlapKm(trip: TripWithGap): number {
  return Math.max(0, -trip.odometerGapKm);
}
