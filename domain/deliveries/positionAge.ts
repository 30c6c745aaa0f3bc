import {MS_PER_HOUR, MS_PER_MINUTE, type EpochMs} from '../time/units';

const STALE_AGE_MS = 5 * MS_PER_MINUTE;

/** A position that its phone could not delete is hidden after this time, and removed by a TTL policy. */
export const LIVE_POSITION_TTL_MS = 12 * MS_PER_HOUR;

export interface PositionAge {
  ageMinutes: number;
  isStale: boolean;
  isExpired: boolean;
}

/** Both times are the server's, so no device's clock affects the result. */
export function computePositionAge(
  updatedAt: EpochMs,
  serverNow: EpochMs,
): PositionAge {
  const ageMs = Math.max(0, serverNow - updatedAt);
  return {
    ageMinutes: Math.floor(ageMs / MS_PER_MINUTE),
    isStale: ageMs > STALE_AGE_MS,
    isExpired: ageMs > LIVE_POSITION_TTL_MS,
  };
}
