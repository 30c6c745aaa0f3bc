import {isLoggedTrip} from '@domain/model/trip';
import {toKstMonth} from '@domain/time/kst';
import {summarizeTrips} from '@domain/trips/summarizeTrips';
import type {Handler} from '../callable/handler';
import {readReportTrips, TOTAL_FIELDS} from './readReportTrips';

export const previewTripLog: Handler<'previewTripLog'> = async (
  selection,
  {member},
) => {
  const trips = await readReportTrips(member, selection, [
    ...TOTAL_FIELDS,
    'startedAt',
  ]);
  const loggedTrips = trips.filter(isLoggedTrip);
  const firstIssueTrip = loggedTrips.find(trip => trip.odometerGapKm !== 0);
  return {
    ...summarizeTrips(loggedTrips),
    firstIssueMonth: firstIssueTrip
      ? toKstMonth(firstIssueTrip.startedAt)
      : null,
    tripCount: loggedTrips.length,
    recordingTripCount: trips.filter(
      trip => trip.status === 'recording' && !trip.deleted,
    ).length,
  };
};
