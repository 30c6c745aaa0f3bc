// Budgets count iterations, not time, so that a result does not depend on the machine or its load.

/** Small inputs converge early, so the budget grows with the number of order pairs at first. */
const PLAN_ITERATIONS_PER_ORDER_PAIR = 5;
const PLAN_ITERATIONS_PER_ORDER = 300;
const MAX_PLAN_ITERATION_COUNT = 200_000;
const SEQUENCE_ITERATIONS_PER_ORDER_PAIR = 3;
const MAX_SEQUENCE_ITERATION_COUNT = 6000;
/** Up to this many stops a route, the time of an iteration is nearly constant. */
const TYPICAL_STOP_COUNT = 25;
/** The share of an iteration's time that grows with the stop count of a route. */
const ROUTE_SCAN_SHARE = 0.5;

function scaleToStopCount(iterationCount: number, stopCount: number): number {
  const excessRatio = Math.max(0, stopCount / TYPICAL_STOP_COUNT - 1);
  return Math.ceil(iterationCount / (1 + ROUTE_SCAN_SHARE * excessRatio));
}

export function getPlanIterationCount(
  orderCount: number,
  driverCount: number,
): number {
  const iterationCount = Math.min(
    PLAN_ITERATIONS_PER_ORDER_PAIR * orderCount ** 2,
    PLAN_ITERATIONS_PER_ORDER * orderCount,
    MAX_PLAN_ITERATION_COUNT,
  );
  return scaleToStopCount(iterationCount, orderCount / driverCount);
}

export function getSequenceIterationCount(orderCount: number): number {
  const iterationCount = Math.min(
    SEQUENCE_ITERATIONS_PER_ORDER_PAIR * orderCount ** 2,
    MAX_SEQUENCE_ITERATION_COUNT,
  );
  return scaleToStopCount(iterationCount, orderCount);
}
