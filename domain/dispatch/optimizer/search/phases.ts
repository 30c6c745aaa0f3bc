import {range} from 'es-toolkit';

/** A value that changes geometrically during a phase, in units of `spacingKm`. */
export type Ramp = readonly [start: number, end: number];

interface PhaseSettings {
  temperature: Ramp;
  /** Per minute of lateness. */
  latenessWeight: Ramp;
  crossingWeight: Ramp;
  minImbalanceWeight: Ramp;
  /** The change of a stop price in one round, per stop of difference from the target count. */
  priceStep: Ramp;
}

/** One annealing run, which starts from the best solution of the phases before it. */
export interface Phase extends PhaseSettings {
  iterationCount: number;
}

/** Far enough apart to rank solutions by the priorities of `planRoutes`. In units of `spacingKm`. */
export const STRICT_WEIGHTS = {imbalance: 1e12, lateness: 1e5, crossing: 1e3};

/** Low penalties let the search pass through invalid solutions on its way to better valid ones. */
const EXPLORATION: PhaseSettings = {
  temperature: [0.8, 0.1],
  latenessWeight: [0.3, 2],
  crossingWeight: [0.3, 4],
  minImbalanceWeight: [0.1, 1],
  priceStep: [0.15, 0.05],
};

/** Cool enough to keep the overall shape of the routes. */
const REFINEMENT: PhaseSettings = {
  ...EXPLORATION,
  temperature: [0.25, 0.04],
};

const DESCENT: PhaseSettings = {
  ...EXPLORATION,
  temperature: [0.05, 0.004],
  latenessWeight: [STRICT_WEIGHTS.lateness, STRICT_WEIGHTS.lateness],
  crossingWeight: [STRICT_WEIGHTS.crossing, STRICT_WEIGHTS.crossing],
  minImbalanceWeight: [STRICT_WEIGHTS.imbalance, STRICT_WEIGHTS.imbalance],
};

const ITERATION_SHARES = {exploration: 0.8, refinement: 0.16, descent: 0.04};

// With few orders, the result depends on the shape that the routes happen to settle into, and the
// best of several short explorations beats one long one.
const MAX_EXPLORED_ORDER_COUNT = 900;
const MIN_ITERATIONS_PER_EXPLORATION = 300;

export function buildPhases(
  orderCount: number,
  iterationCount: number,
): Phase[] {
  const affordableCount = Math.min(
    MAX_EXPLORED_ORDER_COUNT / orderCount,
    iterationCount / MIN_ITERATIONS_PER_EXPLORATION,
  );
  const explorationCount = Math.max(1, Math.floor(affordableCount));
  const buildPhase = (settings: PhaseSettings, share: number): Phase => ({
    ...settings,
    iterationCount: Math.ceil(iterationCount * share),
  });
  return [
    ...range(explorationCount).map(() =>
      buildPhase(EXPLORATION, ITERATION_SHARES.exploration / explorationCount),
    ),
    buildPhase(REFINEMENT, ITERATION_SHARES.refinement),
    buildPhase(DESCENT, ITERATION_SHARES.descent),
  ];
}
