import {ApiError} from '@domain/api/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';

/** A default vehicle must be `null` or an undeleted vehicle of the company. */
export async function assertAssignableVehicle(
  vehicleId: string | null,
  companyId: string,
  transaction: Transaction,
): Promise<void> {
  if (vehicleId === null) {
    return;
  }
  const reference = getCollection('vehicles').doc(vehicleId);
  const vehicle = await readCompanyDocument(reference, companyId, transaction);
  if (vehicle.deleted) {
    throw new ApiError('notFound', `${reference.path} is deleted`);
  }
}
