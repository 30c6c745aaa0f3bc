import {ApiError} from '@domain/api/errors';
import type {Handler} from '../callable/handler';
import {
  getCollection,
  readDocuments,
  runTransaction,
} from '../database/database';

export const createVehicle: Handler<'createVehicle'> = (fields, {member}) =>
  runTransaction(async transaction => {
    const {companyId} = member;
    const vehicles = getCollection('vehicles');
    const [existingVehicle] = await readDocuments(
      vehicles
        .where('companyId', '==', companyId)
        .where('plate', '==', fields.plate),
      transaction,
    );
    if (existingVehicle) {
      throw new ApiError(
        'plateTaken',
        `plate (${fields.plate}) already exists in company ${companyId}`,
      );
    }
    const reference = vehicles.doc();
    transaction.create(reference, {
      ...fields,
      id: reference.id,
      companyId,
      odometerKm: fields.initialOdometerKm,
      deleted: false,
    });
    return {vehicleId: reference.id};
  });
