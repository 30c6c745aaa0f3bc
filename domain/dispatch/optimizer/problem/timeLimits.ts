import {toEpochMs, type KstTime} from '../../../time/kst';
import {MS_PER_MINUTE, type EpochMs} from '../../../time/units';
import type {PlanRequest} from '../request';
import type {LegMatrix} from './legMatrix';

/** Times in minutes after the request's `departureAt`. */
export interface TimeLimits {
  /** By route. */
  departures: Float64Array;
  /** By order. */
  windowStarts: Float64Array;
  windowEnds: Float64Array;
}

/**
 * Returns `null` if no sequence can make a stop late. A `windowEnd` that no driver can meet even by
 * driving straight there is ignored, so that a stop that is late anyway makes no other stop late.
 */
export function buildTimeLimits(
  {serviceDate, departureAt, drivers, orders}: PlanRequest,
  legs: LegMatrix,
): TimeLimits | null {
  const toMinutes = (instant: EpochMs): number =>
    (instant - departureAt) / MS_PER_MINUTE;
  const parseMinutes = (time: KstTime): number =>
    toMinutes(toEpochMs(serviceDate, time));

  const departures = Float64Array.from(drivers, ({availableAt = departureAt}) =>
    Math.max(0, toMinutes(availableAt)),
  );
  const windowStarts = Float64Array.from(orders, ({windowStart}) =>
    windowStart === null ? 0 : parseMinutes(windowStart),
  );
  const windowEnds = Float64Array.from(orders, ({windowEnd}, order) => {
    const end = windowEnd === null ? Infinity : parseMinutes(windowEnd);
    const isReachable = departures.some(
      (departure, routeIndex) =>
        departure + legs.getTravelMinutes(order, orders.length + routeIndex) <=
        end,
    );
    return isReachable ? end : Infinity;
  });
  return windowEnds.some(Number.isFinite)
    ? {departures, windowStarts, windowEnds}
    : null;
}
