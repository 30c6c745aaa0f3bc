import {computeDistanceKm, type Position} from '../geo/position';
import type {DeliveryDetails} from '../model/order';
import {toEpochMs, type KstDate} from '../time/kst';
import {MS_PER_HOUR, MS_PER_MINUTE, type EpochMs} from '../time/units';

const SPEED_KMH = 25;
export const TRAVEL_MS_PER_KM = MS_PER_HOUR / SPEED_KMH;
/** The time that a delivery or a pickup takes. */
export const SERVICE_MS = 5 * MS_PER_MINUTE;

export interface Visit
  extends Position, Pick<DeliveryDetails, 'windowStart' | 'windowEnd'> {}

interface ScheduleVisit extends Visit {
  /** The driver loads at `startPosition` before this stop. */
  requiresPickup?: boolean;
}

export interface ScheduleStart {
  /** The date that the time windows refer to. */
  serviceDate: KstDate;
  startPosition: Position;
  /** The position of a driver who is under way. The default is `startPosition`. */
  currentPosition?: Position;
  /** The time at which the driver leaves `currentPosition`. */
  departureAt: EpochMs;
}

interface Arrival {
  /** The start of service, after any wait for `windowStart`. */
  eta: EpochMs;
  /** The time by which `eta` exceeds `windowEnd`, or 0. */
  latenessMs: number;
}

export interface Schedule {
  /** One entry per stop, in sequence. */
  arrivals: Arrival[];
  /** `currentPosition`, followed by every pickup and stop. */
  path: Position[];
  /** The end of service at the last stop. */
  endAt: EpochMs;
}

export function computeLatenessMs(
  {windowEnd}: Pick<Visit, 'windowEnd'>,
  serviceDate: KstDate,
  eta: EpochMs,
): number {
  return windowEnd === null
    ? 0
    : Math.max(0, eta - toEpochMs(serviceDate, windowEnd));
}

export function computeSchedule(
  start: ScheduleStart,
  stops: readonly ScheduleVisit[],
): Schedule {
  const {serviceDate, startPosition, currentPosition = startPosition} = start;
  const path = [currentPosition];
  let time = start.departureAt;

  function driveTo({lat, lng}: Position): void {
    const legKm = computeDistanceKm(path[path.length - 1], {lat, lng});
    time += legKm * TRAVEL_MS_PER_KM;
    path.push({lat, lng});
  }

  const arrivals = stops.map(stop => {
    if (stop.requiresPickup) {
      driveTo(startPosition);
      time += SERVICE_MS;
    }
    driveTo(stop);
    if (stop.windowStart !== null) {
      time = Math.max(time, toEpochMs(serviceDate, stop.windowStart));
    }
    const eta = Math.round(time);
    time += SERVICE_MS;
    return {eta, latenessMs: computeLatenessMs(stop, serviceDate, eta)};
  });

  return {arrivals, path, endAt: Math.round(time)};
}
