import {exchangeSegments} from '../operators/exchangeSegments';
import {exchangeTails} from '../operators/exchangeTails';
import {relocateSegment} from '../operators/relocateSegment';
import {reverseSegment} from '../operators/reverseSegment';
import {transferSegment} from '../operators/transferSegment';
import type {Search} from './search';

const RADIUS_MARGIN = 0.5;

/**
 * Looks for a move that joins a random node to one of its neighbours and whose estimated cost is
 * below `maxCost`. Returns whether it drafted one.
 */
export function draftLocalMove(search: Search, maxCost: number): boolean {
  const {problem, solution, random} = search;
  const node = random.nextInt(0, problem.endNode - 1);
  const neighbors = problem.neighbors[node];
  const radius =
    solution.getRouteOf(node).legCosts[solution.nodeIndexes[node]] +
    maxCost +
    RADIUS_MARGIN * problem.spacingKm;
  for (let rank = 0; rank < neighbors.length; rank++) {
    const neighbor = neighbors[rank];
    if (problem.legs.getDistanceKm(node, neighbor) > radius) {
      break;
    }
    const isDrafted =
      solution.routeIndexes[node] === solution.routeIndexes[neighbor]
        ? reverseSegment(search, node, neighbor, maxCost) ||
          relocateSegment(search, node, neighbor, maxCost)
        : exchangeTails(search, node, neighbor, maxCost) ||
          transferSegment(search, node, neighbor, maxCost) ||
          exchangeSegments(search, node, neighbor, maxCost);
    if (isDrafted) {
      return true;
    }
  }
  return false;
}
