import {hasRole, type Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import {getMonthRange, type KstMonth} from '@domain/time/kst';
import {getCollection, selectFields} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {streamDocuments} from '../database/streamDocuments';

// Most of a report's time goes to transferring and decoding fields, so each reads only those it uses.
export const TOTAL_FIELDS = [
  'driverId',
  'driverName',
  'status',
  'deleted',
  'purpose',
  'distanceKm',
  'odometerGapKm',
] as const;
export const ROW_FIELDS = [
  ...TOTAL_FIELDS,
  'vehicleId',
  'startedAt',
  'odometerStartKm',
  'odometerEndKm',
  'originLabel',
  'destLabel',
  'note',
] as const;

export type ReportTrip = Pick<Trip, (typeof ROW_FIELDS)[number]>;

interface TripSelection {
  firstMonth: KstMonth;
  lastMonth?: KstMonth;
  vehicleId?: string | null;
}

/** Returns the selected trips that `member` may read, oldest first, including deleted and recording ones. */
export async function readReportTrips<TField extends keyof Trip>(
  member: Member,
  {firstMonth, lastMonth, vehicleId}: TripSelection,
  fields: readonly TField[],
): Promise<Pick<Trip, TField>[]> {
  const {startAt, endAt} = getMonthRange(firstMonth, lastMonth);
  let query = getCollection('trips')
    .where('companyId', '==', member.companyId)
    .where('startedAt', '>=', new Date(startAt))
    .where('startedAt', '<', new Date(endAt))
    .orderBy('startedAt');
  if (!hasRole(member, 'manager')) {
    query = query.where('driverId', '==', member.id);
  }
  if (vehicleId) {
    await readCompanyDocument(
      getCollection('vehicles').doc(vehicleId),
      member.companyId,
    );
    query = query.where('vehicleId', '==', vehicleId);
  }
  return streamDocuments(selectFields(query, fields));
}
