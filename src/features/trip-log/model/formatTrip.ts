import {formatKmValue} from '@/shared/i18n/formatters';
import type {Trip} from '@domain/model/trip';
import {toKstTime} from '@domain/time/kst';
import type {Readings} from '@domain/trips/odometerChain';
import type {TFunction} from 'i18next';

/** `09:00–10:12`, or one time if both are equal. */
export function formatTimeRange({startedAt, endedAt}: Trip): string {
  const startTime = toKstTime(startedAt);
  const endTime = toKstTime(endedAt ?? startedAt);
  return startTime === endTime ? startTime : `${startTime}–${endTime}`;
}

export function formatEndpoints(t: TFunction, trip: Trip): string {
  const labels = [trip.originLabel, trip.destLabel];
  if (labels.every(label => label === '')) {
    return trip.purpose === 'personal'
      ? t('tripLog.personalTrip')
      : t('tripLog.unlabeledTrip');
  }
  return labels
    .map(label => label || t('tripLog.unlabeledEndpoint'))
    .join(' → ');
}

/** `10,000.0 → 10,003.2` */
export function formatReadings({
  odometerStartKm,
  odometerEndKm,
}: Readings): string {
  return `${formatKmValue(odometerStartKm)} → ${formatKmValue(odometerEndKm)}`;
}
