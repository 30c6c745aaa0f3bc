import {clamp} from 'es-toolkit';
import type {Problem} from './problem/problem';

/** A budget counts iterations, not time, so that a result does not depend on the machine or its load. */
export type Budget = (orderCount: number) => number;

/** Small inputs converge in fewer iterations per order. */
export const PLAN_BUDGET: Budget = orderCount =>
  Math.min(orderCount * clamp(3 * orderCount, 80, 300), 100_000);

export const SEQUENCE_BUDGET: Budget = orderCount =>
  Math.min(orderCount * 100, 4000);

/** Gives every phase a few iterations on the smallest inputs. */
const MIN_ITERATION_COUNT = 150;

/** Measured: `base` up to `BASE_STOP_COUNT` stops a route, plus `perStop` for each further stop. */
const RELATIVE_ITERATION_TIMES = {
  distanceOnly: {base: 1, perStop: 0.007},
  withCrossings: {base: 1.9, perStop: 0.06},
};
const BASE_STOP_COUNT = 20;

/** Reduces the budget where an iteration is slower, so that the time depends on the order count alone. */
export function getIterationCount(
  budget: Budget,
  {orderCount, stopCountRanges, tracksCrossings}: Problem,
): number {
  const maxStopCount = Math.max(...stopCountRanges.map(range => range.max));
  const excessStopCount = Math.max(0, maxStopCount - BASE_STOP_COUNT);
  const {base, perStop} =
    RELATIVE_ITERATION_TIMES[
      tracksCrossings ? 'withCrossings' : 'distanceOnly'
    ];
  const timeFactor = base + perStop * excessStopCount;
  return Math.max(
    MIN_ITERATION_COUNT,
    Math.round(budget(orderCount) / timeFactor),
  );
}
