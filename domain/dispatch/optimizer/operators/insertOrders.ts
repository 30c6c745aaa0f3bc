import type {Search} from '../search/search';
import type {SearchRoute} from '../solution/searchRoute';

const CANDIDATE_NEIGHBOR_COUNT = 3;

interface Insertion {
  cost: number;
  routeIndex: number;
  /** The index that the order follows. */
  index: number;
}

/**
 * The recreate step: inserts each order where it is cheapest, among the drafted routes and the
 * routes of its nearest neighbours. At least one route must be drafted.
 */
export function insertOrders(search: Search, orders: readonly number[]): void {
  const {solution} = search;
  for (const order of orders) {
    const {routeIndex, index} = findCheapestInsertion(search, order);
    if (!solution.draftedRoutes.has(routeIndex)) {
      const route = solution.routes[routeIndex];
      solution.startDraft(route, route.stopCount).close();
    }
    solution.drafts[routeIndex].insertAfter(index, order);
  }
}

function findCheapestInsertion(search: Search, order: number): Insertion {
  const {drafts, draftedRoutes, routes, routeIndexes} = search.solution;
  const best = {cost: Infinity, routeIndex: 0, index: 0};
  for (let entry = 0; entry < draftedRoutes.size; entry++) {
    scanRoute(search, drafts[draftedRoutes.values[entry]], order, best);
  }

  const neighbors = search.problem.neighbors[order];
  let scannedIndex = -1;
  for (
    let rank = 0;
    rank < CANDIDATE_NEIGHBOR_COUNT && rank < neighbors.length;
    rank++
  ) {
    const routeIndex = routeIndexes[neighbors[rank]];
    if (!draftedRoutes.has(routeIndex) && routeIndex !== scannedIndex) {
      scanRoute(search, routes[routeIndex], order, best);
      scannedIndex = routeIndex;
    }
  }
  return best;
}

/** Overwrites `best` if `route` has a cheaper insertion. */
function scanRoute(
  {problem: {legs}, solution, objective}: Search,
  route: SearchRoute,
  order: number,
  best: Insertion,
): void {
  const {nodes, legCosts, stopCount, timetable} = route;
  const stopCost = objective.getAddedStopCost(route);
  // Counting crossings is too slow to do for every order, and lateness outranks them.
  const avoidsCrossings =
    objective.crossingWeights.hasPersistentViolation(order) &&
    route.latenessMinutes === 0;
  let maxCost = best.cost - stopCost;
  for (let index = 0; index <= stopCount; index++) {
    let cost =
      legs.getCostVia(nodes[index], order, nodes[index + 1]) - legCosts[index];
    if (cost >= maxCost) {
      continue;
    }
    if (timetable !== null) {
      cost +=
        objective.latenessWeights.getWeight(order) *
        timetable.estimateAddedLateness(order, index);
    }
    if (cost < maxCost && avoidsCrossings) {
      cost +=
        objective.crossingWeights.getWeight(order) *
        solution.crossingCounter.countInsertionCrossings(route, index, order);
    }
    if (cost < maxCost) {
      maxCost = cost;
      best.cost = cost + stopCost;
      best.routeIndex = route.routeIndex;
      best.index = index;
    }
  }
}
