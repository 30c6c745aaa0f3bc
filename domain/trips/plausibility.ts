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

/** A trip that is new to a vehicle can start anywhere between its initial and current readings. */
function clampStartReading(startKm: number, vehicle: Vehicle): number {
  return clamp(startKm, vehicle.initialOdometerKm, vehicle.odometerKm);
}

function checkReadingPair(
  startKm: number,
  endKm: number,
  vehicle: Vehicle,
): ImplausibleValue | null {
  return (
    checkReading(startKm, clampStartReading(startKm, vehicle)) ??
    checkDistance(subtractKm(endKm, startKm))
  );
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

/** Checks the manual readings of a trip that moves to `vehicle`, which keeps them as they are. */
export function findImplausibleMove(
  trip: Trip,
  vehicle: Vehicle,
): ImplausibleValue | null {
  const {manualOdometerStartKm: startKm, manualOdometerEndKm: endKm} = trip;
  if (startKm !== null) {
    return checkReadingPair(startKm, endKm ?? startKm, vehicle);
  }
  if (endKm === null) {
    return null;
  }
  const distanceKm = getBaseDistanceKm(trip) ?? 0;
  const expectedStartKm = clampStartReading(
    subtractKm(endKm, distanceKm),
    vehicle,
  );
  return checkReading(endKm, sumKm([expectedStartKm, distanceKm]));
}

export function findImplausibleEntry(
  payload: OperationPayload<'addTrip'>,
  vehicle: Vehicle,
): ImplausibleValue | null {
  const {manualOdometerStartKm: startKm, manualOdometerEndKm: endKm} = payload;
  return startKm === null || endKm === null
    ? checkDistance(payload.manualDistanceKm ?? 0)
    : checkReadingPair(startKm, endKm, vehicle);
}
