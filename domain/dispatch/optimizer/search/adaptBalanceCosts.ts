import {clamp} from 'es-toolkit';
import {MAX_IMBALANCE_WEIGHT} from './phases';
import type {Search} from './search';

/** In units of `spacingKm`, per stop of difference from the target. */
const PRICE_STEP = 0.15;
// With these factors, about one update in 15 finds the solution balanced.
const WEIGHT_INCREASE_FACTOR = 1.05;
const WEIGHT_DECREASE_FACTOR = 0.5;

/**
 * Steers the stop counts into their ranges by the augmented Lagrangian method. Rising prices move
 * a surplus from route to route until it reaches a route that lacks stops, which no single move can do.
 */
export function adaptBalanceCosts(
  {problem, solution, objective}: Search,
  minImbalanceWeight: number,
): void {
  const {stopPrices} = objective;
  for (const route of solution.routes) {
    const targetCount =
      stopPrices[route.routeIndex] > 0
        ? route.maxStopCount
        : route.minStopCount;
    stopPrices[route.routeIndex] +=
      PRICE_STEP * problem.spacingKm * (route.stopCount - targetCount);
  }

  const factor = solution.isBalanced()
    ? WEIGHT_DECREASE_FACTOR
    : WEIGHT_INCREASE_FACTOR;
  objective.imbalanceWeight = clamp(
    objective.imbalanceWeight * factor,
    minImbalanceWeight,
    MAX_IMBALANCE_WEIGHT * problem.spacingKm,
  );
}
