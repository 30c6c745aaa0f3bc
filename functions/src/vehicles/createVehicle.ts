import type {CallableRequest} from '@domain/api/callables';
import {ApiError} from '@domain/api/errors';
import {generateId} from '@domain/model/generateId';
import type {Vehicle} from '@domain/model/vehicle';
import {pick} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import type {Handler} from '../callable/handler';
import {getCollection, runTransaction} from '../database/database';
import {findVehicleByPlate, hasTripsSince} from './vehicleQueries';

/** A restored vehicle with trips keeps its readings, because new ones would rewrite the log of past years. */
async function selectReadings(
  {initialOdometerKm}: CallableRequest<'createVehicle'>,
  deletedVehicle: Vehicle | undefined,
  transaction: Transaction,
): Promise<Pick<Vehicle, 'initialOdometerKm' | 'odometerKm'>> {
  return deletedVehicle && (await hasTripsSince(deletedVehicle, 0, transaction))
    ? pick(deletedVehicle, ['initialOdometerKm', 'odometerKm'])
    : {initialOdometerKm, odometerKm: initialOdometerKm};
}

export const createVehicle: Handler<'createVehicle'> = (fields, {member}) =>
  runTransaction(async transaction => {
    const {companyId} = member;
    const existingVehicle = await findVehicleByPlate(
      companyId,
      fields.plate,
      transaction,
    );
    if (existingVehicle && !existingVehicle.deleted) {
      throw new ApiError(
        'plateTaken',
        `plate (${fields.plate}) already exists in company ${companyId}`,
      );
    }
    const vehicleId = existingVehicle?.id ?? generateId();
    transaction.set(getCollection('vehicles').doc(vehicleId), {
      ...fields,
      ...(await selectReadings(fields, existingVehicle, transaction)),
      id: vehicleId,
      companyId,
      lastTripStartedAt: null,
      deleted: false,
    });
    return {vehicleId, isRestored: existingVehicle !== undefined};
  });
