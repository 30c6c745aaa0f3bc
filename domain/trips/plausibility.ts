import type {OperationPayload} from '../api/callables';
import type {TripChanges} from '../api/trips';
import {subtractKm, sumKm} from '../geo/tenths';
import type {Trip} from '../model/trip';
import type {Vehicle} from '../model/vehicle';
import {clamp} from 'es-toolkit';
import {
  computeReadings,
  getBaseDistanceKm,
  getPreviousReadingKm,
} from './odometerChain';
import {applyTripChanges} from './tripChanges';

const MAX_READING_DEVIATION_KM = 200;
// Seoul to Busan is about 400 km.
const MAX_PLAUSIBLE_DISTANCE_KM = 500;

/** A value that is probably mistyped, which the user is asked to confirm. */
export type ImplausibleValue =
  | {type: 'reading'; enteredKm: number; expectedKm: number}
  | {type: 'distance'; enteredKm: number};

function checkReading(
  enteredKm: number,
  expectedKm: number,
): ImplausibleValue | null {
  return Math.abs(enteredKm - expectedKm) > MAX_READING_DEVIATION_KM
    ? {type: 'reading', enteredKm, expectedKm}
    : null;
}

function checkDistance(enteredKm: number): ImplausibleValue | null {
  return enteredKm > MAX_PLAUSIBLE_DISTANCE_KM
    ? {type: 'distance', enteredKm}
    : null;
}

/** Compares each entered reading with its automatic value, so that correcting a mistyped one asks nothing. */
export function findImplausibleChange(
  trip: Trip,
  changes: TripChanges,
): ImplausibleValue | null {
  const previousReadingKm = getPreviousReadingKm(trip);
  const baseDistanceKm = getBaseDistanceKm(trip);
  const {odometerStartKm, odometerEndKm, distanceKm} = computeReadings(
    applyTripChanges(trip, changes),
    previousReadingKm,
  );
  const implausibleStart = checkReading(odometerStartKm, previousReadingKm);
  if (implausibleStart && changes.manualOdometerStartKm !== undefined) {
    return implausibleStart;
  }
  if (changes.manualOdometerEndKm === undefined) {
    return null;
  }
  return baseDistanceKm === null
    ? checkDistance(distanceKm)
    : checkReading(odometerEndKm, sumKm([odometerStartKm, baseDistanceKm]));
}

/** A forgotten trip can start anywhere between the vehicle's initial and current readings. */
export function findImplausibleEntry(
  payload: OperationPayload<'addTrip'>,
  vehicle: Vehicle,
): ImplausibleValue | null {
  const {manualOdometerStartKm: startKm, manualOdometerEndKm: endKm} = payload;
  if (startKm === null || endKm === null) {
    return checkDistance(payload.manualDistanceKm ?? 0);
  }
  const expectedKm = clamp(
    startKm,
    vehicle.initialOdometerKm,
    vehicle.odometerKm,
  );
  return (
    checkReading(startKm, expectedKm) ??
    checkDistance(subtractKm(endKm, startKm))
  );
}
