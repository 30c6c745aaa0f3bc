import {toKstDate, toKstTime, type KstDate} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';
import type {TFunction} from 'i18next';

/** Marks a time after midnight, which would otherwise read as the morning of `serviceDate`. */
export function formatEta(
  t: TFunction,
  eta: EpochMs,
  serviceDate: KstDate,
): string {
  const time = toKstTime(eta);
  return toKstDate(eta) > serviceDate
    ? t('dispatch.nextDayTime', {time})
    : time;
}
