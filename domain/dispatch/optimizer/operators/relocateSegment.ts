import type {LocalMove} from './localMove';

/** Unlike a reversal, moving a long segment can keep the order that time windows need. */
const LONG_SEGMENT_PROBABILITY = 0.5;
const MAX_SHORT_SEGMENT_LENGTH = 3;

/** Or-opt: moves a segment that has `neighbor` at one end behind `node`, within one route. */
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
  const maxSpan = random.nextBoolean(LONG_SEGMENT_PROBABILITY)
    ? stopCount
    : MAX_SHORT_SEGMENT_LENGTH - 1;
  const exit = Math.max(
    1,
    Math.min(entry + random.nextInt(-maxSpan, maxSpan), stopCount),
  );
  const first = Math.min(entry, exit);
  const last = Math.max(entry, exit);
  if (target >= first - 1 && target <= last) {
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
