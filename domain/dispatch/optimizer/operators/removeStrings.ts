import type {Search} from '../search/search';

const MAX_STRING_COUNT = 2;
const MAX_STRING_LENGTH = 7;
const SPLIT_PROBABILITY = 0.5;
const MAX_KEPT_LENGTH = 15;
/** Lets an order reach a route that serves none of its neighbours. */
const DISTANT_ROUTE_PROBABILITY = 0.05;

/**
 * The ruin step of SISR (Christiaens and Vanden Berghe, 2020): removes a string of consecutive stops
 * from each of a few routes near a random order. Returns the removed orders in random sequence.
 */
export function removeStrings(search: Search): number[] {
  const {problem, solution, random} = search;
  const {draftedRoutes, routeIndexes} = solution;
  const stringCount = random.nextInt(1, MAX_STRING_COUNT);
  const center = random.nextInt(0, problem.orderCount - 1);
  const neighbors = problem.neighbors[center];

  const removedOrders: number[] = [];
  removeString(search, center, removedOrders);
  for (
    let rank = 0;
    rank < neighbors.length && draftedRoutes.size < stringCount;
    rank++
  ) {
    if (!draftedRoutes.has(routeIndexes[neighbors[rank]])) {
      removeString(search, neighbors[rank], removedOrders);
    }
  }
  if (random.nextBoolean(DISTANT_ROUTE_PROBABILITY)) {
    const node = random.nextInt(0, problem.endNode - 1);
    if (!draftedRoutes.has(routeIndexes[node])) {
      removeString(search, node, removedOrders);
    }
  }
  random.shuffle(removedOrders);
  return removedOrders;
}

/** Removes a string around `node`. A split string keeps some stops in its middle. */
function removeString(
  {solution, random}: Search,
  node: number,
  removedOrders: number[],
): void {
  const route = solution.getRouteOf(node);
  const {nodes, stopCount} = route;
  if (stopCount === 0) {
    solution.startDraft(route, 0).close();
    return;
  }
  const removedCount = random.nextInt(
    1,
    Math.min(stopCount, MAX_STRING_LENGTH),
  );
  const keptCount = random.nextBoolean(SPLIT_PROBABILITY)
    ? random.nextInt(0, Math.min(stopCount - removedCount, MAX_KEPT_LENGTH))
    : 0;
  const span = removedCount + keptCount - 1;
  const index = Math.max(1, solution.nodeIndexes[node]);
  const first = random.nextInt(
    Math.max(1, index - span),
    Math.min(index, stopCount - span),
  );
  const last = first + span;
  const keptFirst = first + random.nextInt(1, removedCount);
  const keptLast = keptFirst + keptCount - 1;

  for (let removed = first; removed <= last; removed++) {
    if (removed < keptFirst || removed > keptLast) {
      removedOrders.push(nodes[removed]);
    }
  }
  solution
    .startDraft(route, first - 1)
    .append(nodes, keptFirst, keptLast)
    .append(nodes, last + 1, stopCount)
    .close();
}
