import type {Vehicle} from '@domain/model/vehicle';
import type {EpochMs} from '@domain/time/units';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../database/database';

/** Finds a deleted vehicle too, because it keeps its plate. */
export async function findVehicleByPlate(
  companyId: string,
  plate: string,
  transaction: Transaction,
): Promise<Vehicle | undefined> {
  const vehicles = await readDocuments(
    getCollection('vehicles')
      .where('companyId', '==', companyId)
      .where('plate', '==', plate),
    transaction,
  );
  return vehicles.at(0);
}

/** Returns whether an undeleted trip of `vehicle` started at or after `startAt`. */
export async function hasTripsSince(
  vehicle: Vehicle,
  startAt: EpochMs,
  transaction: Transaction,
): Promise<boolean> {
  const trips = await readDocuments(
    getCollection('trips')
      .where('vehicleId', '==', vehicle.id)
      .where('deleted', '==', false)
      .where('startedAt', '>=', new Date(startAt))
      .limit(1),
    transaction,
  );
  return trips.length > 0;
}
