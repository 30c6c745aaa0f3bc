import {computeDistanceM} from '../geo/position';
import type {GpsFix} from '../model/track';
import {MS_PER_MINUTE, MS_PER_SECOND} from '../time/units';
import {isMoving} from './fixRules';

/** Up to this duration, as in most tunnels, the straight line is close to the road. */
const MAX_MOVING_GAP_MS = 2 * MS_PER_MINUTE;
/** A phone that lies still indoors can report nothing for minutes. */
const MAX_STATIONARY_GAP_MS = 10 * MS_PER_MINUTE;
/** Within this duration, two distant fixes more likely show a wrong position than a drive. */
const MAX_UNMEASURED_MS = 30 * MS_PER_SECOND;
const MIN_GAP_DISTANCE_M = 200;

function hasMoved(from: GpsFix, to: GpsFix): boolean {
  return (
    computeDistanceM(from, to) >
    MIN_GAP_DISTANCE_M + Math.max(from.accuracyM, to.accuracyM)
  );
}

/** Returns whether `fix`, of any accuracy, shows that the vehicle drove on long after the last accurate fix. */
export function hasMovedWithoutSignal(
  lastAccurateFix: GpsFix,
  fix: GpsFix,
): boolean {
  return (
    fix.timestampMs - lastAccurateFix.timestampMs > MAX_MOVING_GAP_MS &&
    hasMoved(lastAccurateFix, fix)
  );
}

/** Before the first and after the last accurate fix, no straight line replaces a drive, so a short one counts too. */
export function hasUnmeasuredDrive(
  from: GpsFix | null,
  to: GpsFix | null,
): boolean {
  return (
    from !== null &&
    to !== null &&
    to.timestampMs - from.timestampMs > MAX_UNMEASURED_MS &&
    hasMoved(from, to)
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
