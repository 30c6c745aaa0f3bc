import type {
  QueryDescriptor,
  QueryFilter,
} from '@/shared/query/queryDescriptor';
import {hasRole, type Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import {getMonthRange, type KstMonth} from '@domain/time/kst';

/** Selects the trips that `member` may read, including deleted and recording ones. */
export function describeMonthTripsQuery(
  member: Member,
  month: KstMonth,
): QueryDescriptor<'trips'> {
  const {startAt, endAt} = getMonthRange(month);
  const driverFilters: QueryFilter<'trips'>[] = hasRole(member, 'manager')
    ? []
    : [['driverId', '==', member.id]];
  return {
    collection: 'trips',
    filters: [
      ['companyId', '==', member.companyId],
      ...driverFilters,
      ['startedAt', '>=', startAt],
      ['startedAt', '<', endAt],
    ],
  };
}

export function describeRecordingTripsQuery(
  member: Member,
): QueryDescriptor<'trips'> {
  return {
    collection: 'trips',
    filters: [
      ['companyId', '==', member.companyId],
      ['driverId', '==', member.id],
      ['status', '==', 'recording'],
      ['deleted', '==', false],
    ],
  };
}

export function describeRevisionsQuery(
  trip: Trip,
): QueryDescriptor<'tripRevisions'> {
  return {
    collection: 'tripRevisions',
    filters: [
      ['companyId', '==', trip.companyId],
      ['driverId', '==', trip.driverId],
      ['tripId', '==', trip.id],
    ],
  };
}
