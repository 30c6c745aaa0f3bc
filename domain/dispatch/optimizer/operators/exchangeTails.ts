import type {LocalMove} from './localMove';

/** 2-opt*: exchanges the stops after `node` for those from `neighbor` to the end of another route. */
export const exchangeTails: LocalMove = (search, node, neighbor, maxCost) => {
  const {
    problem: {legs},
    solution,
    objective,
  } = search;
  const route = solution.getRouteOf(node);
  const other = solution.getRouteOf(neighbor);
  const first = solution.nodeIndexes[node] + 1;
  const otherFirst = solution.nodeIndexes[neighbor];
  const addedCount = other.stopCount - otherFirst - (route.stopCount - first);

  const cost =
    legs.getCost(node, neighbor) +
    legs.getCost(other.nodes[otherFirst - 1], route.nodes[first]) -
    route.legCosts[first - 1] -
    other.legCosts[otherFirst - 1] +
    objective.getResizeCost(route, addedCount) +
    // `-addedCount` can be -0, which V8 cannot hold as an integer.
    objective.getResizeCost(other, 0 - addedCount);
  if (cost >= maxCost) {
    return false;
  }
  solution
    .startDraft(route, first - 1)
    .append(other.nodes, otherFirst, other.stopCount)
    .close();
  solution
    .startDraft(other, otherFirst - 1)
    .append(route.nodes, first, route.stopCount)
    .close();
  return true;
};
