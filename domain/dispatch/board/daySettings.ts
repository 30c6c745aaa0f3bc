import {meanBy, pick} from 'es-toolkit';
import type {Position} from '../../geo/position';
import type {Company} from '../../model/company';
import type {DispatchDay} from '../../model/dispatchDay';
import type {Member} from '../../model/member';
import {toEpochMs} from '../../time/kst';
import type {EpochMs} from '../../time/units';

/** A driver works unless switched off. A manager or admin delivers only when switched on. */
export function isWorking(member: Member, day: DispatchDay): boolean {
  return (
    member.active &&
    (day.isWorkingByMemberId[member.id] ?? member.role === 'driver')
  );
}

export function getDepartureAt(day: DispatchDay, now: EpochMs): EpochMs {
  return Math.max(toEpochMs(day.serviceDate, day.departureTime), now);
}

/** Returns the driver's own start position, else the depot, else the centroid of `orders`. */
export function getStartPosition(
  driver: Member,
  company: Company,
  orders: readonly Position[],
): Position {
  const position = driver.startPosition ?? company.depot;
  if (position) {
    return pick(position, ['lat', 'lng']);
  }
  return {
    lat: meanBy(orders, order => order.lat),
    lng: meanBy(orders, order => order.lng),
  };
}
