import {subtractKm, sumKm} from '../geo/tenths';
import type {Trip} from '../model/trip';
import type {EpochMs} from '../time/units';
import {
  computeReadings,
  getPreviousReadingKm,
  sortChronologically,
} from './odometerChain';

/** Driving that a list does not contain: other drivers' trips, or those of later months. */
interface UnlistedDistance {
  afterAt: EpochMs;
  distanceKm: number;
}

function listUnlistedDistances(
  storedChain: readonly Trip[],
  odometerKm: number,
): UnlistedDistance[] {
  return storedChain.map((trip, index) => {
    const nextTrip = storedChain.at(index + 1);
    const nextReadingKm = nextTrip
      ? getPreviousReadingKm(nextTrip)
      : odometerKm;
    return {
      afterAt: trip.startedAt,
      distanceKm: subtractKm(nextReadingKm, trip.odometerEndKm),
    };
  });
}

/**
 * Returns `trips` with the provisional readings that a phone shows until it syncs.
 * `storedTrips` is the part of one vehicle's chain that the phone has, `trips` is that part after the
 * unsynced changes, and `odometerKm` is the vehicle's stored reading.
 */
export function estimateReadings(
  trips: readonly Trip[],
  storedTrips: readonly Trip[],
  odometerKm: number,
): Trip[] {
  const storedChain = sortChronologically(storedTrips);
  const unlistedDistances = listUnlistedDistances(storedChain, odometerKm);
  let readingKm =
    storedChain.length > 0 ? getPreviousReadingKm(storedChain[0]) : odometerKm;
  let index = 0;

  return sortChronologically(trips).map(trip => {
    while (
      index < unlistedDistances.length &&
      unlistedDistances[index].afterAt < trip.startedAt
    ) {
      readingKm = sumKm([readingKm, unlistedDistances[index].distanceKm]);
      index++;
    }
    const readings = computeReadings(trip, readingKm);
    readingKm = readings.odometerEndKm;
    return {...trip, ...readings};
  });
}
