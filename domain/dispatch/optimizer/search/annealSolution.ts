import {adaptBalanceCosts} from './adaptBalanceCosts';
import {BestSolution} from './bestSolution';
import type {RoundProgress} from './penaltyWeights';
import {buildPhases, type Phase, type Ramp} from './phases';
import {runIteration} from './runIteration';
import type {Search} from './search';

/** The temperature, the weights and the prices are constant within a round. */
const ROUND_ITERATIONS_PER_ORDER = 0.05;
/** A short phase has shorter rounds, so that its prices are updated often enough. */
const TARGET_ROUND_COUNT = 400;

/** Improves a balanced solution by simulated annealing. The result is balanced. */
export function annealSolution(search: Search, iterationCount: number): void {
  const {problem, solution} = search;
  const best = new BestSolution(problem, solution);
  for (const phase of buildPhases(problem.orderCount, iterationCount)) {
    runPhase(search, phase, best);
    solution.setSequences(best.sequences);
  }
}

function runPhase(search: Search, phase: Phase, best: BestSolution): void {
  const roundLength = Math.ceil(
    Math.min(
      search.problem.orderCount * ROUND_ITERATIONS_PER_ORDER,
      phase.iterationCount / TARGET_ROUND_COUNT,
    ),
  );
  const roundCount = Math.ceil(phase.iterationCount / roundLength);
  search.objective.resetWeights();
  for (let round = 0; round < roundCount; round++) {
    const progress = {start: round / roundCount, length: 1 / roundCount};
    const temperature = prepareRound(search, phase, progress);
    for (let iteration = 0; iteration < roundLength; iteration++) {
      runIteration(search, temperature);
    }
    best.update();
  }
}

/** Updates the objective for a round of `phase`, and returns the temperature. */
function prepareRound(
  search: Search,
  phase: Phase,
  progress: RoundProgress,
): number {
  const {problem, solution, objective} = search;
  const {latenessWeights, crossingWeights} = objective;
  const interpolate = ([start, end]: Ramp): number =>
    start * (end / start) ** progress.start * problem.spacingKm;

  latenessWeights.baseWeight = interpolate(phase.latenessWeight);
  crossingWeights.baseWeight = interpolate(phase.crossingWeight);
  for (const route of solution.routes) {
    latenessWeights.adapt(route, route.latenessMinutes, progress);
    crossingWeights.adapt(route, route.crossingCount, progress);
  }
  adaptBalanceCosts(
    search,
    interpolate(phase.minImbalanceWeight),
    interpolate(phase.priceStep),
  );
  return interpolate(phase.temperature);
}
