import {sumKm, toTenths} from '../geo/tenths';
import type {Trip, TripPurpose} from '../model/trip';
import {getOverlapKm, getUnrecordedKm} from './odometerGaps';

export interface TripSummary {
  businessKm: number;
  commuteKm: number;
  personalKm: number;
  /** The sum of the gaps before the trips. */
  unrecordedKm: number;
  /** The three purposes and `unrecordedKm`. */
  totalKm: number;
  /** (business + commute) / total, rounded to one decimal. `null` if `totalKm` is 0. */
  businessUsePercent: number | null;
  gapCount: number;
  overlapCount: number;
}

function computePercent(partKm: number, totalKm: number): number | null {
  return totalKm === 0
    ? null
    : Math.round((toTenths(partKm) * 1000) / toTenths(totalKm)) / 10;
}

/** Sums logged trips (see `isLoggedTrip`) of any vehicles and drivers. */
export function summarizeTrips(
  trips: readonly Pick<Trip, 'purpose' | 'distanceKm' | 'odometerGapKm'>[],
): TripSummary {
  const sumPurposeKm = (purpose: TripPurpose): number =>
    sumKm(
      trips
        .filter(trip => trip.purpose === purpose)
        .map(trip => trip.distanceKm),
    );
  const businessKm = sumPurposeKm('business');
  const commuteKm = sumPurposeKm('commute');
  const personalKm = sumPurposeKm('personal');
  const unrecordedKm = sumKm(trips.map(getUnrecordedKm));
  const totalKm = sumKm([businessKm, commuteKm, personalKm, unrecordedKm]);
  return {
    businessKm,
    commuteKm,
    personalKm,
    unrecordedKm,
    totalKm,
    businessUsePercent: computePercent(sumKm([businessKm, commuteKm]), totalKm),
    gapCount: trips.filter(trip => getUnrecordedKm(trip) > 0).length,
    overlapCount: trips.filter(trip => getOverlapKm(trip) > 0).length,
  };
}
