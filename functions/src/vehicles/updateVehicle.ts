import {ApiError} from '@domain/api/errors';
import type {Handler} from '../callable/handler';
import {
  getCollection,
  runTransaction,
  updateDocument,
} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {recomputeVehicleOdometer} from '../trips/odometerChain';
import {findVehicleByPlate} from './vehicleQueries';

export const updateVehicle: Handler<'updateVehicle'> = (
  {vehicleId, ...fields},
  {member: {companyId}},
) =>
  runTransaction(async transaction => {
    const reference = getCollection('vehicles').doc(vehicleId);
    const vehicle = await readCompanyDocument(
      reference,
      companyId,
      transaction,
    );
    const plateOwner = await findVehicleByPlate(
      companyId,
      fields.plate,
      transaction,
    );
    if (plateOwner && plateOwner.id !== vehicleId) {
      throw new ApiError(
        plateOwner.deleted ? 'plateOfDeletedVehicle' : 'plateTaken',
        `plate (${fields.plate}) belongs to vehicles/${plateOwner.id}`,
      );
    }
    if (fields.initialOdometerKm !== vehicle.initialOdometerKm) {
      await recomputeVehicleOdometer(transaction, {...vehicle, ...fields});
    }
    updateDocument(transaction, reference, fields);
  });
