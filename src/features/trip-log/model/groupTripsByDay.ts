import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {sumKm} from '@domain/geo/tenths';
import {toKstDate, type KstDate} from '@domain/time/kst';
import {groupBy} from 'es-toolkit';

/** One section of a SectionList, which names `key` and `data`. */
export interface DaySection {
  key: KstDate;
  data: LocalTrip[];
  distanceKm: number;
}

/** Keeps the order of `trips`. */
export function groupTripsByDay(trips: readonly LocalTrip[]): DaySection[] {
  const tripsByDate = groupBy(trips, trip => toKstDate(trip.startedAt));
  return Object.entries(tripsByDate).map(([date, dayTrips]) => ({
    key: date,
    data: dayTrips,
    distanceKm: sumKm(dayTrips.map(trip => trip.distanceKm)),
  }));
}
