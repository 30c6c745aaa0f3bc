import {clamp} from 'es-toolkit';
import type {SearchRoute} from '../solution/searchRoute';

// Exponential rates per phase.
const INCREASE_RATE = 9;
const MAX_DECREASE_RATE = 20;
/** From this progress through a phase no weight falls, so that all routes become valid at once. */
const DECREASE_END_PROGRESS = 0.75;
const PERSISTENT_MULTIPLIER = 4;
const MAX_MULTIPLIER = 100;

/** The part of a phase that one round covers, as fractions of the phase. */
export interface RoundProgress {
  start: number;
  length: number;
}

/**
 * The weights of one constraint. They grow for the orders of a route that keeps violating it, so the
 * search resolves a hard conflict while it can still restructure routes. A weight per route would
 * not do: drivers with one start position could evade it by exchanging their routes.
 */
export class PenaltyWeights {
  baseWeight = 0;
  private readonly multipliers: Float64Array;

  constructor(orderCount: number) {
    this.multipliers = new Float64Array(orderCount).fill(1);
  }

  getWeight(order: number): number {
    return this.baseWeight * this.multipliers[order];
  }

  hasPersistentViolation(order: number): boolean {
    return this.multipliers[order] > PERSISTENT_MULTIPLIER;
  }

  /** Returns `violation` times the mean weight of the route's orders. */
  getPenalty({nodes, stopCount}: SearchRoute, violation: number): number {
    if (violation === 0) {
      return 0;
    }
    let totalWeight = 0;
    for (let index = 1; index <= stopCount; index++) {
      totalWeight += this.getWeight(nodes[index]);
    }
    return (violation * totalWeight) / stopCount;
  }

  adapt(
    {nodes, stopCount}: SearchRoute,
    violation: number,
    progress: RoundProgress,
  ): void {
    const {multipliers} = this;
    const decreaseRate =
      MAX_DECREASE_RATE *
      Math.max(0, 1 - progress.start / DECREASE_END_PROGRESS);
    const factor = Math.exp(
      (violation > 0 ? INCREASE_RATE : -decreaseRate) * progress.length,
    );
    for (let index = 1; index <= stopCount; index++) {
      const order = nodes[index];
      multipliers[order] = clamp(
        multipliers[order] * factor,
        1,
        MAX_MULTIPLIER,
      );
    }
  }

  reset(): void {
    this.multipliers.fill(1);
  }
}
