import {ApiError} from '@domain/api/errors';
import {hasRole, type Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocument} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';

/** A driver has access to their own trips, and a manager to those of the company. */
export function assertTripAccess(member: Member, driverId: string): void {
  if (driverId !== member.id && !hasRole(member, 'manager')) {
    throw new ApiError(
      'permissionDenied',
      `driverId (${driverId}) must be the caller's uid (${member.id})`,
    );
  }
}

export async function readAccessibleTrip(
  tripId: string,
  member: Member,
  transaction?: Transaction,
): Promise<Trip> {
  const trip = await readCompanyDocument(
    getCollection('trips').doc(tripId),
    member.companyId,
    transaction,
  );
  assertTripAccess(member, trip.driverId);
  return trip;
}

/** Reads a trip that `member` records, which may not be stored yet. Not even a manager records another's trip. */
export async function readOwnTrip(
  tripId: string,
  member: Member,
  transaction: Transaction,
): Promise<Trip | undefined> {
  const trip = await readDocument(
    getCollection('trips').doc(tripId),
    transaction,
  );
  if (
    trip &&
    (trip.driverId !== member.id || trip.companyId !== member.companyId)
  ) {
    throw new ApiError(
      'permissionDenied',
      `trips/${tripId} does not belong to the caller (${member.id})`,
    );
  }
  return trip;
}
