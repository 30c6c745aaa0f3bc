import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {requiresSharing} from '@domain/deliveries/sharingStatus';
import type {LivePosition} from '@domain/model/livePosition';
import type {GpsFix} from '@domain/model/track';
import {MS_PER_SECOND, type EpochMs} from '@domain/time/units';
import {isMoving} from '@domain/tracking/fixRules';

const MAX_MOVING_FIX_AGE_MS = 30 * MS_PER_SECOND;

/** A parked phone may report no new fix and is still where it was. One that lost its signal while moving is not. */
export function buildLivePosition(
  fix: GpsFix,
  routes: readonly RouteWithStops[],
  now: EpochMs,
): LivePosition | null {
  if (isMoving(fix) && now - fix.timestampMs > MAX_MOVING_FIX_AGE_MS) {
    return null;
  }
  const route = routes.find(candidate => requiresSharing(candidate, now));
  return {
    lat: fix.lat,
    lng: fix.lng,
    routeId: route?.id ?? null,
    currentSeq: route?.stops.find(isPending)?.seq ?? null,
  };
}
