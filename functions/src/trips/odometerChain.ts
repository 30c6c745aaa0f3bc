import {isLoggedTrip, type Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import type {EpochMs} from '@domain/time/units';
import {
  READING_FIELDS,
  recomputeOdometerChain,
} from '@domain/trips/odometerChain';
import {keyBy, pick} from 'es-toolkit';
import type {Query, Transaction} from 'firebase-admin/firestore';
import {
  getCollection,
  readDocuments,
  updateDocument,
} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';

type ChainEnd = Pick<Trip, 'startedAt' | 'odometerEndKm'>;

/** The part of a vehicle's odometer chain that a change can affect. */
export interface ChainTail {
  vehicle: Vehicle;
  precedingTrip?: ChainEnd;
  trips: Trip[];
}

function queryLoggedTrips(vehicleId: string): Query<Trip> {
  return getCollection('trips')
    .where('vehicleId', '==', vehicleId)
    .where('deleted', '==', false)
    .where('status', 'in', ['finished', 'edited']);
}

/** Reads the trips that start at or after `startAt` and only one before, so the cost is independent of earlier trips. */
export async function readChainTail(
  transaction: Transaction,
  {companyId, vehicleId}: Pick<Trip, 'companyId' | 'vehicleId'>,
  startAt: EpochMs,
): Promise<ChainTail> {
  const vehicle = await readCompanyDocument(
    getCollection('vehicles').doc(vehicleId),
    companyId,
    transaction,
  );
  const {lastTripStartedAt, odometerKm} = vehicle;
  // Most trips are the vehicle's newest, and need no query.
  if (lastTripStartedAt !== null && lastTripStartedAt < startAt) {
    const lastTrip = {startedAt: lastTripStartedAt, odometerEndKm: odometerKm};
    return {vehicle, precedingTrip: lastTrip, trips: []};
  }

  const loggedTrips = queryLoggedTrips(vehicleId).orderBy('startedAt', 'desc');
  const [[precedingTrip], trips] = await Promise.all([
    readDocuments(
      loggedTrips.where('startedAt', '<', new Date(startAt)).limit(1),
      transaction,
    ),
    readDocuments(
      loggedTrips.where('startedAt', '>=', new Date(startAt)),
      transaction,
    ),
  ]);
  return {vehicle, precedingTrip, trips};
}

/** Writes the readings of `chain` that differ from those of `storedTrips`. */
function writeChangedReadings(
  transaction: Transaction,
  storedTrips: readonly Trip[],
  chain: readonly Trip[],
): void {
  const tripsById = keyBy(chain, trip => trip.id);
  for (const storedTrip of storedTrips) {
    const trip = tripsById[storedTrip.id];
    if (READING_FIELDS.some(field => trip[field] !== storedTrip[field])) {
      updateDocument(
        transaction,
        getCollection('trips').doc(trip.id),
        pick(trip, READING_FIELDS),
      );
    }
  }
}

/** Every change of a chain writes its vehicle, which makes concurrent changes of one chain run in turn. */
function writeVehicleOdometer(
  transaction: Transaction,
  vehicle: Vehicle,
  lastTrip: ChainEnd | undefined,
): void {
  updateDocument(transaction, getCollection('vehicles').doc(vehicle.id), {
    odometerKm: lastTrip?.odometerEndKm ?? vehicle.initialOdometerKm,
    lastTripStartedAt: lastTrip?.startedAt ?? null,
  });
}

/**
 * Inserts `trip` into `tail`, or removes it if it is deleted or on another vehicle, and writes the other
 * trips and the vehicle. Returns `trip` with its new readings, for the caller to write.
 */
export function rewriteChainTail(
  transaction: Transaction,
  {vehicle, precedingTrip, trips}: ChainTail,
  trip: Trip,
): Trip {
  const otherTrips = trips.filter(({id}) => id !== trip.id);
  const isInChain = isLoggedTrip(trip) && trip.vehicleId === vehicle.id;
  const chain = recomputeOdometerChain(
    isInChain ? [...otherTrips, trip] : otherTrips,
    vehicle.initialOdometerKm,
    precedingTrip,
  );
  writeChangedReadings(transaction, otherTrips, chain);
  writeVehicleOdometer(transaction, vehicle, chain.at(-1) ?? precedingTrip);
  return chain.find(({id}) => id === trip.id) ?? trip;
}

/**
 * Recomputes all trips and `odometerKm` from `vehicle.initialOdometerKm`, which the caller stores.
 * It reads and then writes, so it runs after the transaction's other reads and before its other writes.
 */
export async function recomputeVehicleOdometer(
  transaction: Transaction,
  vehicle: Vehicle,
): Promise<void> {
  const trips = await readDocuments(queryLoggedTrips(vehicle.id), transaction);
  const chain = recomputeOdometerChain(trips, vehicle.initialOdometerKm);
  writeChangedReadings(transaction, trips, chain);
  writeVehicleOdometer(transaction, vehicle, chain.at(-1));
}
