import type {LocalMove} from './localMove';

const WHOLE_TAIL_PROBABILITY = 0.3;

/**
 * Cross-exchange: exchanges a segment after `node` for one of about the same length in another
 * route that has `neighbor` at one end. Either segment may be reversed.
 */
export const exchangeSegments: LocalMove = (
  search,
  node,
  neighbor,
  maxCost,
) => {
  const {
    problem: {legs},
    solution,
    objective,
    random,
  } = search;
  const route = solution.getRouteOf(node);
  const other = solution.getRouteOf(neighbor);
  const {nodes, stopCount} = route;
  const first = solution.nodeIndexes[node] + 1;
  if (first > stopCount) {
    return false;
  }
  const last = random.nextBoolean(WHOLE_TAIL_PROBABILITY)
    ? stopCount
    : random.nextInt(first, random.nextInt(first, stopCount));
  const entry = solution.nodeIndexes[neighbor];
  const span = last - first + random.nextInt(-1, 1);
  const unclampedExit = random.nextBoolean(0.5) ? entry + span : entry - span;
  const exit = Math.max(1, Math.min(unclampedExit, other.stopCount));
  const otherFirst = Math.min(entry, exit);
  const otherLast = Math.max(entry, exit);

  const before = other.nodes[otherFirst - 1];
  const after = other.nodes[otherLast + 1];
  const forwardCost =
    legs.getCost(before, nodes[first]) + legs.getCost(nodes[last], after);
  const reversedCost =
    legs.getCost(before, nodes[last]) + legs.getCost(nodes[first], after);
  const isReversed = reversedCost < forwardCost;
  const addedCount = otherLast - otherFirst - (last - first);
  const cost =
    legs.getCost(node, neighbor) +
    legs.getCost(other.nodes[exit], nodes[last + 1]) +
    (isReversed ? reversedCost : forwardCost) -
    route.legCosts[first - 1] -
    route.legCosts[last] -
    other.legCosts[otherFirst - 1] -
    other.legCosts[otherLast] +
    objective.getResizeCost(route, addedCount) +
    // `-addedCount` can be -0, which V8 cannot hold as an integer.
    objective.getResizeCost(other, 0 - addedCount);
  if (cost >= maxCost) {
    return false;
  }
  solution
    .startDraft(route, first - 1)
    .appendDirected(other.nodes, entry, exit)
    .append(nodes, last + 1, stopCount)
    .close();
  solution
    .startDraft(other, otherFirst - 1)
    .appendDirected(nodes, isReversed ? last : first, isReversed ? first : last)
    .append(other.nodes, otherLast + 1, other.stopCount)
    .close();
  return true;
};
