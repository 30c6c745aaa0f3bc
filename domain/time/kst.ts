import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {MS_PER_HOUR, type EpochMs} from './units';

dayjs.extend(utc);

/** `YYYY-MM-DD` in Korea Standard Time. */
export type KstDate = string;
/** `YYYY-MM` in Korea Standard Time. */
export type KstMonth = string;
/** `HH:mm` in Korea Standard Time. */
export type KstTime = string;

// Korea has no daylight saving time, and the dayjs timezone plugin is unreliable on Hermes.
const KST_OFFSET_MS = 9 * MS_PER_HOUR;
const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

/** Returns a value for formatting only: its fields read as the Korean wall clock at `instant`. */
export function toKstWallClock(instant: EpochMs): Dayjs {
  return dayjs.utc(instant + KST_OFFSET_MS);
}

export function toKstDate(instant: EpochMs): KstDate {
  return toKstWallClock(instant).format(DATE_FORMAT);
}

export function toKstMonth(instant: EpochMs): KstMonth {
  return toKstWallClock(instant).format(MONTH_FORMAT);
}

export function toKstTime(instant: EpochMs): KstTime {
  return toKstWallClock(instant).format('HH:mm');
}

/** `YYYY` */
export function getYear(month: KstMonth): string {
  return month.slice(0, 4);
}

export function toEpochMs(date: KstDate, time: KstTime = '00:00'): EpochMs {
  return dayjs.utc(`${date}T${time}`).valueOf() - KST_OFFSET_MS;
}

export function addDays(date: KstDate, dayCount: number): KstDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(month: KstMonth, monthCount: number): KstMonth {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format(MONTH_FORMAT);
}

/** `startAt` is inclusive and `endAt` is exclusive. */
export interface TimeRange {
  startAt: EpochMs;
  endAt: EpochMs;
}

export function getMonthRange(
  firstMonth: KstMonth,
  lastMonth: KstMonth = firstMonth,
): TimeRange {
  return {
    startAt: toEpochMs(`${firstMonth}-01`),
    endAt: toEpochMs(`${addMonths(lastMonth, 1)}-01`),
  };
}

export function isValidDate(text: string): boolean {
  return (
    dayjs.utc(text).isValid() && dayjs.utc(text).format(DATE_FORMAT) === text
  );
}
