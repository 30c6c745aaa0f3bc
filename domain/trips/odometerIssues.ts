import type {OperationPayload} from '../api/callables';
import {subtractKm, sumKm} from '../geo/tenths';
import type {Trip} from '../model/trip';
import {generatePrecedingTripId} from './manualTripIds';
import {getOverlapKm, getUnrecordedKm} from './odometerGaps';

// GPS and an odometer differ by a few percent; a larger excess is driving that nobody recorded.
const MIN_EXCESS_KM = 5;
const MIN_EXCESS_RATIO = 0.2;

/** A `gap` or `overlap` lies before a trip; an `excess` is the part of a trip beyond its GPS distance. */
export interface OdometerIssue {
  type: 'gap' | 'overlap' | 'excess';
  distanceKm: number;
}

function getLargeExcessKm(trip: Trip): number {
  const {gpsDistanceKm, hasSignalGap, purpose} = trip;
  if (gpsDistanceKm === null || hasSignalGap || purpose === 'personal') {
    return 0;
  }
  const excessKm = subtractKm(trip.distanceKm, gpsDistanceKm);
  const thresholdKm = Math.max(MIN_EXCESS_KM, gpsDistanceKm * MIN_EXCESS_RATIO);
  return excessKm >= thresholdKm ? excessKm : 0;
}

export function listOdometerIssues(trip: Trip): OdometerIssue[] {
  const issues: OdometerIssue[] = [
    {type: 'excess', distanceKm: getLargeExcessKm(trip)},
    {type: 'gap', distanceKm: getUnrecordedKm(trip)},
    {type: 'overlap', distanceKm: getOverlapKm(trip)},
  ];
  return issues.filter(issue => issue.distanceKm > 0);
}

interface PersonalTripPlan {
  personalTrip: OperationPayload<'addTrip'>;
  /** The personal trip takes over the manual start reading, so the existing trip must drop it. */
  clearsManualStart: boolean;
}

/**
 * Plans a personal trip just before `trip` that accounts for a gap or an excess. It is defined by its
 * end reading and not by a distance, so that it shrinks if the missing trip syncs after all.
 */
export function planPersonalTrip(
  trip: Trip,
  issue: OdometerIssue,
): PersonalTripPlan {
  const isExcess = issue.type === 'excess';
  const manualOdometerStartKm = isExcess ? trip.manualOdometerStartKm : null;
  return {
    clearsManualStart: manualOdometerStartKm !== null,
    personalTrip: {
      tripId: generatePrecedingTripId(trip.id),
      driverId: trip.driverId,
      vehicleId: trip.vehicleId,
      startedAt: trip.startedAt,
      endedAt: trip.startedAt,
      purpose: 'personal',
      manualDistanceKm: null,
      manualOdometerStartKm,
      manualOdometerEndKm: isExcess
        ? sumKm([trip.odometerStartKm, issue.distanceKm])
        : trip.odometerStartKm,
      originLabel: '',
      destLabel: '',
      note: null,
    },
  };
}
