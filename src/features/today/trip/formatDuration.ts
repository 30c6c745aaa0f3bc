import {MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND} from '@domain/time/units';

function padToTwoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

/** `24:18`, `1:04:09` */
export function formatDuration(durationMs: number): string {
  const elapsedMs = Math.max(0, durationMs);
  const hours = Math.floor(elapsedMs / MS_PER_HOUR);
  const minutes = padToTwoDigits((elapsedMs % MS_PER_HOUR) / MS_PER_MINUTE);
  const seconds = padToTwoDigits((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
