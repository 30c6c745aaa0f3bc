import {isOpen, selectCurrentRoutes} from '@domain/deliveries/currentRoutes';
import {computeProgress, type Progress} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {Member} from '@domain/model/member';
import type {KstDate} from '@domain/time/kst';
import {groupBy, partition} from 'es-toolkit';

/** A member on the live map, with the route that they are working on. */
export interface DriverEntry {
  member: Member;
  route: RouteWithStops | undefined;
}

export type AbsenceReason =
  'finished' | 'noConsent' | 'paused' | 'notStarted' | 'noPosition';

/** Lists active drivers, and any other member with a route or a position. Those with a route come first. */
export function buildDriverEntries(
  members: readonly Member[],
  routes: readonly RouteWithStops[],
  sharingMemberIds: readonly string[],
  today: KstDate,
): DriverEntry[] {
  const routesByDriverId = groupBy(routes, route => route.driverId);
  const entries = members.map(member => ({
    member,
    route: selectCurrentRoutes(routesByDriverId[member.id] ?? [], today).at(0),
  }));
  const [routedEntries, otherEntries] = partition(
    entries,
    ({route}) => route !== undefined,
  );
  return [
    ...routedEntries,
    ...otherEntries.filter(
      ({member}) =>
        member.active &&
        (member.role === 'driver' || sharingMemberIds.includes(member.id)),
    ),
  ];
}

export function computeFleetProgress(
  entries: readonly DriverEntry[],
): Progress {
  return computeProgress(entries.flatMap(({route}) => route?.stops ?? []));
}

/** A phone without a connection cannot delete its last position, so the member's own choice is checked too. */
export function mayShowPosition(member: Member): boolean {
  return (
    member.active &&
    member.locationConsent?.isGranted === true &&
    !member.sharingPaused
  );
}

/** Returns why a driver has no marker. */
export function getAbsenceReason({member, route}: DriverEntry): AbsenceReason {
  if (route && !isOpen(route)) {
    return 'finished';
  }
  if (!member.locationConsent?.isGranted) {
    return 'noConsent';
  }
  if (member.sharingPaused) {
    return 'paused';
  }
  return route?.startedAt ? 'noPosition' : 'notStarted';
}
