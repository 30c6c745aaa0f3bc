import {clamp} from 'es-toolkit';
import {STRICT_WEIGHTS} from './phases';
import type {Search} from './search';

// With these factors, about one round in 25 finds the solution balanced.
const WEIGHT_INCREASE_FACTOR = 1.03;
const WEIGHT_DECREASE_FACTOR = 0.5;

/**
 * Steers the stop counts into their ranges by the augmented Lagrangian method. Rising prices move
 * a surplus from route to route until it reaches a route that lacks stops, which no single move can do.
 */
export function adaptBalanceCosts(
  {problem, solution, objective}: Search,
  minImbalanceWeight: number,
  priceStep: number,
): void {
  const {stopPrices} = objective;
  for (const route of solution.routes) {
    const targetCount =
      stopPrices[route.routeIndex] > 0
        ? route.maxStopCount
        : route.minStopCount;
    stopPrices[route.routeIndex] += priceStep * (route.stopCount - targetCount);
  }

  const factor = solution.isBalanced()
    ? WEIGHT_DECREASE_FACTOR
    : WEIGHT_INCREASE_FACTOR;
  objective.imbalanceWeight = clamp(
    objective.imbalanceWeight * factor,
    minImbalanceWeight,
    STRICT_WEIGHTS.imbalance * problem.spacingKm,
  );
}
