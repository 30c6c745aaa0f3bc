import {computeDistanceM} from '../geo/position';
import type {GpsFix} from '../model/track';
import {MS_PER_MINUTE} from '../time/units';
import {isMoving} from './fixRules';

/** Up to this duration, as in most tunnels, the straight line is close to the road. */
const MAX_MOVING_GAP_MS = 2 * MS_PER_MINUTE;
/** A phone that lies still indoors can report nothing for minutes. */
const MAX_STATIONARY_GAP_MS = 10 * MS_PER_MINUTE;
const MIN_GAP_DISTANCE_M = 200;

/** Returns whether `fix`, of any accuracy, shows that the vehicle drove on long after the last accurate fix. */
export function hasMovedWithoutSignal(
  lastAccurateFix: GpsFix,
  fix: GpsFix,
): boolean {
  return (
    fix.timestampMs - lastAccurateFix.timestampMs > MAX_MOVING_GAP_MS &&
    computeDistanceM(lastAccurateFix, fix) > MIN_GAP_DISTANCE_M + fix.accuracyM
  );
}

/** Returns whether a period without any fix can hide a drive. */
export function isLongOutage(
  lastAccurateFix: GpsFix | null,
  durationMs: number,
): boolean {
  const wasMoving = lastAccurateFix !== null && isMoving(lastAccurateFix);
  return durationMs > (wasMoving ? MAX_MOVING_GAP_MS : MAX_STATIONARY_GAP_MS);
}
