import type {TFunction} from 'i18next';

const MINUTES_PER_HOUR = 60;

export function formatLastSeen(t: TFunction, ageMinutes: number): string {
  if (ageMinutes === 0) {
    return t('liveMap.lastSeen.now');
  }
  return ageMinutes < MINUTES_PER_HOUR
    ? t('liveMap.lastSeen.minutes', {minutes: ageMinutes})
    : t('liveMap.lastSeen.hours', {
        hours: Math.floor(ageMinutes / MINUTES_PER_HOUR),
      });
}
