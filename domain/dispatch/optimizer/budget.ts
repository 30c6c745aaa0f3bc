import type {Problem} from './problem/problem';

/** A budget counts iterations, not time, so that a result does not depend on the machine or its load. */
export type Budget = (orderCount: number) => number;

const MIN_ITERATIONS_PER_ORDER = 100;
const PLAN_ITERATIONS_PER_ORDER_PAIR = 2;
const PLAN_ITERATIONS_AT_100_ORDERS = 27_200;
const MAX_PLAN_ITERATION_COUNT = 80_000;
const MAX_SEQUENCE_ITERATION_COUNT = 4000;

/** Small inputs converge early. For larger ones the limit is how long a manager waits. */
export const getPlanBudget: Budget = orderCount =>
  Math.min(
    orderCount *
      Math.max(
        MIN_ITERATIONS_PER_ORDER,
        PLAN_ITERATIONS_PER_ORDER_PAIR * orderCount,
      ),
    PLAN_ITERATIONS_AT_100_ORDERS * Math.sqrt(orderCount / 100),
    MAX_PLAN_ITERATION_COUNT,
  );

export const getSequenceBudget: Budget = orderCount =>
  Math.min(orderCount * MIN_ITERATIONS_PER_ORDER, MAX_SEQUENCE_ITERATION_COUNT);

/** Measured: `base` up to `BASE_STOP_COUNT` stops a route, plus `perStop` for each further stop. */
const RELATIVE_ITERATION_TIMES = {
  distanceOnly: {base: 1, perStop: 0.007},
  withCrossings: {base: 1.2, perStop: 0.045},
};
const BASE_STOP_COUNT = 20;

/** Reduces the budget where an iteration is slower, so that the time depends on the order count alone. */
export function getIterationCount(
  getBudget: Budget,
  {orderCount, stopCountRanges, tracksCrossings}: Problem,
): number {
  const maxStopCount = Math.max(...stopCountRanges.map(range => range.max));
  const excessStopCount = Math.max(0, maxStopCount - BASE_STOP_COUNT);
  const {base, perStop} =
    RELATIVE_ITERATION_TIMES[
      tracksCrossings ? 'withCrossings' : 'distanceOnly'
    ];
  const timeFactor = base + perStop * excessStopCount;
  return Math.ceil(getBudget(orderCount) / timeFactor);
}
