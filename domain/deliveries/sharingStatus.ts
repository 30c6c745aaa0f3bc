import type {Member} from '../model/member';
import type {Route} from '../model/route';
import {toKstDate} from '../time/kst';
import {MS_PER_HOUR, type EpochMs} from '../time/units';
import {isOpen} from './currentRoutes';

const MAX_ROUTE_SHARING_MS = 16 * MS_PER_HOUR;

/** `sharing`, or the reason that the location is not shared. */
export type SharingStatus = 'sharing' | 'noConsent' | 'paused' | 'offDuty';

/** A route that was published in advance is shared only from its departure time or the driver's first action. */
function computeSharingDurationMs(route: Route, now: EpochMs): number {
  const {publishedAt, serviceDate, departureAt, startedAt} = route;
  if (publishedAt !== null && toKstDate(publishedAt) >= serviceDate) {
    // `now` is the phone's time, which may be behind the server's.
    return Math.max(0, now - publishedAt);
  }
  return now - Math.min(departureAt, startedAt ?? Infinity);
}

export function requiresSharing(route: Route, now: EpochMs): boolean {
  const durationMs = computeSharingDurationMs(route, now);
  return isOpen(route) && durationMs >= 0 && durationMs < MAX_ROUTE_SHARING_MS;
}

/** `isOnDuty` means that a trip is recording or a route requires sharing. */
export function getSharingStatus(
  member: Pick<Member, 'locationConsent' | 'sharingPaused'>,
  isOnDuty: boolean,
): SharingStatus {
  if (!member.locationConsent?.isGranted) {
    return 'noConsent';
  }
  if (member.sharingPaused) {
    return 'paused';
  }
  return isOnDuty ? 'sharing' : 'offDuty';
}
