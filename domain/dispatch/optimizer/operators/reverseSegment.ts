import type {SearchRoute} from '../solution/searchRoute';
import type {Solution} from '../solution/solution';
import type {LocalMove} from './localMove';

/** Ruin and recreate finds the shorter reversals, which are so frequent that they would take most of the time. */
const MIN_REVERSAL_LENGTH = 4;

export function draftReversal(
  solution: Solution,
  route: SearchRoute,
  first: number,
  last: number,
): void {
  solution
    .startDraft(route, first - 1)
    .appendReversed(route.nodes, first, last)
    .append(route.nodes, last + 1, route.stopCount)
    .close();
}

/** 2-opt: reverses the stops between two nodes of one route, together with either of the two. */
export const reverseSegment: LocalMove = (search, node, neighbor, maxCost) => {
  const {
    problem: {legs},
    solution,
    random,
  } = search;
  const route = solution.getRouteOf(node);
  const {nodes, legCosts} = route;
  const nodeIndex = solution.nodeIndexes[node];
  const neighborIndex = solution.nodeIndexes[neighbor];
  const shift = random.nextInt(0, 1);
  const first = Math.min(nodeIndex, neighborIndex) + shift;
  const last = Math.max(nodeIndex, neighborIndex) + shift - 1;
  if (first === 0 || last - first + 1 < MIN_REVERSAL_LENGTH) {
    return false;
  }

  const cost =
    legs.getCost(nodes[first - 1], nodes[last]) +
    legs.getCost(nodes[first], nodes[last + 1]) -
    legCosts[first - 1] -
    legCosts[last];
  if (cost >= maxCost) {
    return false;
  }
  draftReversal(solution, route, first, last);
  return true;
};
