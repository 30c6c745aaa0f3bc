/** A value that changes geometrically during a phase, in units of `spacingKm`. */
export type Ramp = readonly [start: number, end: number];

export interface Phase {
  iterationShare: number;
  temperature: Ramp;
  /** Per minute of lateness. */
  latenessWeight: Ramp;
  crossingWeight: Ramp;
  minImbalanceWeight: Ramp;
}

/** No saving in distance or lateness outweighs an imbalance at this weight. */
export const MAX_IMBALANCE_WEIGHT = 1e9;

/** Low penalties let the search pass through invalid solutions on its way to better valid ones. */
const EXPLORATION: Phase = {
  iterationShare: 0.88,
  temperature: [1, 0.05],
  latenessWeight: [0.05, 2],
  crossingWeight: [0.1, 4],
  minImbalanceWeight: [0.1, 0.5],
};

const REPAIR: Phase = {
  iterationShare: 0.09,
  temperature: [0.1, 0.03],
  latenessWeight: [2, 200],
  crossingWeight: [4, 100],
  minImbalanceWeight: [0.5, 2],
};

/** The weights are far enough apart to rank solutions by the priorities of `planRoutes`. */
const DESCENT: Phase = {
  iterationShare: 0.03,
  temperature: [0.02, 0.002],
  latenessWeight: [1e4, 1e4],
  crossingWeight: [100, 100],
  minImbalanceWeight: [MAX_IMBALANCE_WEIGHT, MAX_IMBALANCE_WEIGHT],
};

export const PHASES: readonly Phase[] = [EXPLORATION, REPAIR, DESCENT];

/** `progress` is in [0, 1]. */
export function interpolateRamp([start, end]: Ramp, progress: number): number {
  return start * (end / start) ** progress;
}
