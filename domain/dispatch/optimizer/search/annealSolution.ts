import {sumBy} from 'es-toolkit';
import {adaptBalanceCosts} from './adaptBalanceCosts';
import {interpolateRamp, PHASES, type Phase, type Ramp} from './phases';
import {runIteration} from './runIteration';
import type {Search} from './search';

/** The temperature, the weights and the prices are constant within a round. */
const ITERATIONS_PER_ROUND = 30;

/** Improves a balanced solution by simulated annealing. The result is balanced. */
export function annealSolution(search: Search, iterationCount: number): void {
  for (const phase of PHASES) {
    const roundCount = Math.ceil(
      (iterationCount * phase.iterationShare) / ITERATIONS_PER_ROUND,
    );
    runPhase(search, phase, roundCount);
  }
}

/** Ends at the best balanced solution of the phase. */
function runPhase(search: Search, phase: Phase, roundCount: number): void {
  const {problem, solution, objective} = search;
  objective.imbalanceWeight =
    interpolateRamp(phase.minImbalanceWeight, 0) * problem.spacingKm;
  let bestSequences = solution.getSequences();
  let bestCost = computeFinalCost(search, phase);
  for (let round = 0; round < roundCount; round++) {
    runRound(search, phase, round / roundCount);
    const cost = solution.isBalanced()
      ? computeFinalCost(search, phase)
      : Infinity;
    if (cost < bestCost) {
      bestSequences = solution.getSequences();
      bestCost = cost;
    }
  }
  solution.setSequences(bestSequences);
}

function runRound(search: Search, phase: Phase, progress: number): void {
  const {problem, objective} = search;
  const getValue = (ramp: Ramp): number =>
    interpolateRamp(ramp, progress) * problem.spacingKm;
  objective.latenessWeight = getValue(phase.latenessWeight);
  objective.crossingWeight = getValue(phase.crossingWeight);
  adaptBalanceCosts(search, getValue(phase.minImbalanceWeight));
  const temperature = getValue(phase.temperature);
  for (let iteration = 0; iteration < ITERATIONS_PER_ROUND; iteration++) {
    runIteration(search, temperature);
  }
}

/** Uses the weights at the end of `phase`, so that the costs of its rounds are comparable. */
function computeFinalCost({problem, solution}: Search, phase: Phase): number {
  const [, latenessWeight] = phase.latenessWeight;
  const [, crossingWeight] = phase.crossingWeight;
  return sumBy(solution.routes, route => {
    const penalty =
      latenessWeight * route.latenessMinutes +
      crossingWeight * route.crossingCount;
    return route.travelCost + penalty * problem.spacingKm;
  });
}
