import type {Problem} from './problem/problem';

/** A budget counts iterations, not time, so that a result does not depend on the machine or its load. */
export type Budget = (orderCount: number) => number;

/** Quadratic for small inputs, which converge early, then linear, then constant. */
export const PLAN_BUDGET: Budget = orderCount =>
  Math.min(3 * orderCount ** 2, 300 * orderCount, 100_000);

export const SEQUENCE_BUDGET: Budget = orderCount =>
  Math.min(2 * orderCount ** 2, 3000);

/** Gives every phase a few iterations on the smallest inputs. */
const MIN_ITERATION_COUNT = 150;
/** The relative time of an iteration that tracks crossings. */
const CROSSING_TIME_FACTOR = 1.9;
/** An iteration takes its base time again for each this many stops of a route. */
const STOP_COUNT_PER_BASE_TIME = 100;
const BASE_STOP_COUNT = 25;

/** Reduces the budget where an iteration is slower, so that the time depends on the order count alone. */
export function getIterationCount(
  budget: Budget,
  {orderCount, stopCountRanges, tracksCrossings}: Problem,
): number {
  const maxStopCount = Math.max(...stopCountRanges.map(range => range.max));
  const excessStopCount = Math.max(0, maxStopCount - BASE_STOP_COUNT);
  const timeFactor =
    (1 + excessStopCount / STOP_COUNT_PER_BASE_TIME) *
    (tracksCrossings ? CROSSING_TIME_FACTOR : 1);
  return Math.max(
    MIN_ITERATION_COUNT,
    Math.round(budget(orderCount) / timeFactor),
  );
}
