import {sumBy} from 'es-toolkit';

/** The inclusive bounds on the number of new stops of one driver. */
export interface StopCountRange {
  min: number;
  max: number;
}

/** Returns the ranges that make the drivers' totals as even as `orderCount` new orders allow. */
export function computeStopCountRanges(
  assignedStopCounts: readonly number[],
  orderCount: number,
): StopCountRange[] {
  const countOrdersToReach = (total: number): number =>
    sumBy(assignedStopCounts, count => Math.max(0, total - count));

  let minTotal = Math.min(...assignedStopCounts);
  while (countOrdersToReach(minTotal + 1) <= orderCount) {
    minTotal++;
  }
  const hasRemainder = countOrdersToReach(minTotal) < orderCount;
  const maxTotal = hasRemainder ? minTotal + 1 : minTotal;
  return assignedStopCounts.map(count => ({
    min: Math.max(0, minTotal - count),
    max: Math.max(0, maxTotal - count),
  }));
}
