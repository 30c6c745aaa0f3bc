import {ApiError} from '@domain/api/errors';
import {toEpochMs, toKstWallClock} from '@domain/time/kst';
import type {Handler} from '../callable/handler';
import {
  getCollection,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {hasTripsSince} from './vehicleQueries';

export const deleteVehicle: Handler<'deleteVehicle'> = (
  {vehicleId},
  {member: {companyId}},
) =>
  runTransaction(async transaction => {
    const reference = getCollection('vehicles').doc(vehicleId);
    const vehicle = await readCompanyDocument(
      reference,
      companyId,
      transaction,
    );
    const year = toKstWallClock(Date.now()).year();
    if (await hasTripsSince(vehicle, toEpochMs(`${year}-01-01`), transaction)) {
      throw new ApiError(
        'vehicleHasOpenTrips',
        `${reference.path} has trips in the open period (${year})`,
        {year},
      );
    }
    const members = getCollection('members');
    const invites = getCollection('invites');
    const [assignedMembers, assignedInvites] = await Promise.all([
      readDocuments(
        members.where('defaultVehicleId', '==', vehicleId),
        transaction,
      ),
      readDocuments(
        invites.where('defaultVehicleId', '==', vehicleId),
        transaction,
      ),
    ]);

    updateDocument(transaction, reference, {deleted: true});
    for (const {id} of assignedMembers) {
      updateDocument(transaction, members.doc(id), {defaultVehicleId: null});
    }
    for (const {id} of assignedInvites) {
      updateDocument(transaction, invites.doc(id), {defaultVehicleId: null});
    }
  });
