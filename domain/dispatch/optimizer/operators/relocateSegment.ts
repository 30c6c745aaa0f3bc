import type {LocalMove} from './localMove';

const MAX_SEGMENT_LENGTH = 3;

/** Or-opt: moves a short segment that has `neighbor` at one end behind `node`, within one route. */
export const relocateSegment: LocalMove = (search, node, neighbor, maxCost) => {
  const {
    problem: {legs},
    solution,
    random,
  } = search;
  const route = solution.getRouteOf(node);
  const {nodes, legCosts, stopCount} = route;
  const target = solution.nodeIndexes[node];
  const entry = solution.nodeIndexes[neighbor];
  const exit =
    entry + random.nextInt(1 - MAX_SEGMENT_LENGTH, MAX_SEGMENT_LENGTH - 1);
  const first = Math.min(entry, exit);
  const last = Math.max(entry, exit);
  const touchesTarget = target >= first - 1 && target <= last;
  if (first < 1 || last > stopCount || touchesTarget) {
    return false;
  }

  const cost =
    legs.getCost(node, neighbor) +
    legs.getCost(nodes[exit], nodes[target + 1]) +
    legs.getCost(nodes[first - 1], nodes[last + 1]) -
    legCosts[target] -
    legCosts[first - 1] -
    legCosts[last];
  if (cost >= maxCost) {
    return false;
  }
  if (target < first) {
    solution
      .startDraft(route, target)
      .appendDirected(nodes, entry, exit)
      .append(nodes, target + 1, first - 1)
      .append(nodes, last + 1, stopCount)
      .close();
  } else {
    solution
      .startDraft(route, first - 1)
      .append(nodes, last + 1, target)
      .appendDirected(nodes, entry, exit)
      .append(nodes, target + 1, stopCount)
      .close();
  }
  return true;
};
