import {exchangeSegments} from '../operators/exchangeSegments';
import {exchangeTails} from '../operators/exchangeTails';
import type {LocalMove} from '../operators/localMove';
import {relocateSegment} from '../operators/relocateSegment';
import {reverseSegment} from '../operators/reverseSegment';
import {transferSegment} from '../operators/transferSegment';
import {resolveDrafts} from './resolveDrafts';
import type {Search} from './search';

// In units of `spacingKm`.
const RADIUS_MARGIN = 1;
const LAST_NODE_RADIUS = 3.5;
const MAX_REPAIR_ALLOWANCE = 5;

const REPAIR_PROBABILITY = 0.05;
const WORK_PER_DRAFT = 8;

/**
 * Commits the first move that joins `node` to one of its neighbours and adds less than `maxCost`.
 * Returns the work done, at least 1, in units of one examined neighbour.
 */
export function tryLocalMoves(
  search: Search,
  node: number,
  maxCost: number,
): number {
  const {legs, neighbors} = search.problem;
  const maxEstimate = maxCost + drawRepairAllowance(search, node);
  const radiusKm = getRadiusKm(search, node) + maxEstimate;
  const candidates = neighbors[node];
  let work = 1;
  for (let rank = 0; rank < candidates.length; rank++) {
    const neighbor = candidates[rank];
    if (legs.getDistanceKm(node, neighbor) > radiusKm) {
      break;
    }
    const isDrafted = draftMove(search, node, neighbor, maxEstimate);
    work += isDrafted ? WORK_PER_DRAFT : 1;
    if (isDrafted && resolveDrafts(search, maxCost)) {
      break;
    }
  }
  return work;
}

const draftMove: LocalMove = (search, node, neighbor, maxCost) => {
  const {routeIndexes} = search.solution;
  if (routeIndexes[node] === routeIndexes[neighbor]) {
    return (
      reverseSegment(search, node, neighbor, maxCost) ||
      relocateSegment(search, node, neighbor, maxCost)
    );
  }
  return (
    exchangeTails(search, node, neighbor, maxCost) ||
    transferSegment(search, node, neighbor, maxCost) ||
    exchangeSegments(search, node, neighbor, maxCost)
  );
};

/** Estimates leave out penalties, so without an allowance no detour that removes one would be drafted. */
function drawRepairAllowance(
  {problem, solution, objective, random}: Search,
  node: number,
): number {
  if (!random.nextBoolean(REPAIR_PROBABILITY)) {
    return 0;
  }
  const penalty = objective.getPenalty(solution.getRouteOf(node));
  return (
    random.nextFloat() *
    Math.min(penalty, MAX_REPAIR_ALLOWANCE * problem.spacingKm)
  );
}

/** A move rarely pays if its new leg is much longer than the leg that now leaves `node`. */
function getRadiusKm({problem, solution}: Search, node: number): number {
  const {legCosts, stopCount} = solution.getRouteOf(node);
  const index = solution.nodeIndexes[node];
  if (index < stopCount) {
    return legCosts[index] + RADIUS_MARGIN * problem.spacingKm;
  }
  // No other operator finds an empty route, so its start must reach orders at any distance.
  return stopCount === 0 ? Infinity : LAST_NODE_RADIUS * problem.spacingKm;
}
