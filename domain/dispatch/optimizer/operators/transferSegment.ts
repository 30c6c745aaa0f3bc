import type {LocalMove} from './localMove';

const MAX_TRANSFER_LENGTH = 3;

/** Moves a short segment that has `neighbor` at one end from another route behind `node`. */
export const transferSegment: LocalMove = (search, node, neighbor, maxCost) => {
  const {
    problem: {legs},
    solution,
    objective,
    random,
  } = search;
  const route = solution.getRouteOf(node);
  const other = solution.getRouteOf(neighbor);
  const target = solution.nodeIndexes[node];
  const entry = solution.nodeIndexes[neighbor];
  const exit =
    entry + random.nextInt(1 - MAX_TRANSFER_LENGTH, MAX_TRANSFER_LENGTH - 1);
  if (exit < 1 || exit > other.stopCount) {
    return false;
  }
  const first = Math.min(entry, exit);
  const last = Math.max(entry, exit);
  const length = last - first + 1;

  const cost =
    legs.getCost(node, neighbor) +
    legs.getCost(other.nodes[exit], route.nodes[target + 1]) +
    legs.getCost(other.nodes[first - 1], other.nodes[last + 1]) -
    route.legCosts[target] -
    other.legCosts[first - 1] -
    other.legCosts[last] +
    objective.getResizeCost(route, length) +
    objective.getResizeCost(other, -length);
  if (cost >= maxCost) {
    return false;
  }
  solution
    .startDraft(route, target)
    .appendDirected(other.nodes, entry, exit)
    .append(route.nodes, target + 1, route.stopCount)
    .close();
  solution
    .startDraft(other, first - 1)
    .append(other.nodes, last + 1, other.stopCount)
    .close();
  return true;
};
