import {dateField, timeField} from '@domain/api/fields';
import {
  addDays,
  toEpochMs,
  toKstDate,
  toKstTime,
  type KstDate,
  type KstTime,
} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';
import {isInFuture} from '@domain/trips/tripValidation';
import {object} from 'yup';

export interface TripTimes {
  date: KstDate;
  startTime: KstTime;
  endTime: KstTime;
}

export const tripTimesSchema = object({
  date: dateField.test({
    name: 'tripInFuture',
    message: '${path} (${value}) and startTime must not be in the future',
    test: (date, {parent}) =>
      !isInFuture(toEpochMs(date, parent.startTime), Date.now()),
  }),
  startTime: timeField,
  endTime: timeField,
});

export function endsNextDay(times: Omit<TripTimes, 'date'>): boolean {
  return times.endTime !== '' && times.endTime < times.startTime;
}

export function toTripTimes(startedAt: EpochMs, endedAt: EpochMs): TripTimes {
  return {
    date: toKstDate(startedAt),
    startTime: toKstTime(startedAt),
    endTime: toKstTime(endedAt),
  };
}

export function toInstants(times: TripTimes): {
  startedAt: EpochMs;
  endedAt: EpochMs;
} {
  const endDate = endsNextDay(times) ? addDays(times.date, 1) : times.date;
  return {
    startedAt: toEpochMs(times.date, times.startTime),
    endedAt: toEpochMs(endDate, times.endTime),
  };
}
