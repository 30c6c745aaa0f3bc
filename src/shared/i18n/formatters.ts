import {
  toEpochMs,
  toKstDate,
  toKstTime,
  toKstWallClock,
  type KstDate,
  type KstMonth,
} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';
import 'dayjs/locale/ko';
import type {TFunction} from 'i18next';

// Korean and English write numbers alike.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});
const TENTHS_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** `10,003.2` */
export function formatKmValue(distanceKm: number): string {
  return TENTHS_FORMAT.format(distanceKm);
}

/** `10,003.2 km` */
export function formatKm(distanceKm: number): string {
  return `${formatKmValue(distanceKm)} km`;
}

/** The formats that depend on the language. */
export interface Formatters {
  /** `107,150원`, `₩107,150` */
  formatKrw(amountKrw: number): string;
  /** `1월 8일 (금)`, `Fri, Jan 8` */
  formatDate(date: KstDate): string;
  /** `2027년 1월 8일 (금)`, `Fri, Jan 8, 2027` */
  formatFullDate(date: KstDate): string;
  /** `2027년 1월`, `January 2027` */
  formatMonth(month: KstMonth): string;
  /** `1월`, `Jan` */
  formatMonthName(month: KstMonth): string;
  /** `1월 8일 (금) 09:26`, `Fri, Jan 8 09:26` */
  formatDateTime(instant: EpochMs): string;
}

export function createFormatters(t: TFunction, language: string): Formatters {
  const formatWith = (date: KstDate, pattern: string): string =>
    toKstWallClock(toEpochMs(date)).locale(language).format(pattern);
  const formatDate = (date: KstDate): string =>
    formatWith(date, t('common.formats.date'));
  return {
    formatKrw: amountKrw =>
      t('common.formats.krw', {amount: formatInteger(amountKrw)}),
    formatDate,
    formatFullDate: date => formatWith(date, t('common.formats.fullDate')),
    formatMonth: month => formatWith(`${month}-01`, t('common.formats.month')),
    formatMonthName: month => formatWith(`${month}-01`, 'MMM'),
    formatDateTime: instant =>
      `${formatDate(toKstDate(instant))} ${toKstTime(instant)}`,
  };
}
