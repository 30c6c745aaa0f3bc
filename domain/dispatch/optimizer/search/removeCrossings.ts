import {areLegsCrossing, type PlanePoint} from '../../crossing';
import {draftReversal} from '../operators/reverseSegment';
import type {Search} from './search';

/**
 * The final 2-opt pass: reverses the stops between two crossing legs unless that adds lateness.
 * Each reversal shortens the route, so the pass terminates. It changes nothing else, and so keeps
 * a learned sequence that has no crossing.
 */
export function removeCrossings(search: Search): void {
  for (
    let routeIndex = 0;
    routeIndex < search.problem.routeCount;
    routeIndex++
  ) {
    let hasChanged = true;
    while (hasChanged) {
      hasChanged = scanRoute(search, routeIndex);
    }
  }
}

/** Returns whether the route changed. */
function scanRoute(search: Search, routeIndex: number): boolean {
  const {problem, solution} = search;
  const {stopCount} = solution.routes[routeIndex];
  const getPoint = (index: number): PlanePoint =>
    problem.points[solution.routes[routeIndex].nodes[index]];

  let hasChanged = false;
  for (let first = 1; first < stopCount; first++) {
    for (let last = first + 1; last < stopCount; last++) {
      const isCrossing = areLegsCrossing(
        getPoint(first - 1),
        getPoint(first),
        getPoint(last),
        getPoint(last + 1),
      );
      if (isCrossing && tryReversal(search, routeIndex, first, last)) {
        hasChanged = true;
      }
    }
  }
  return hasChanged;
}

/** Reverses the stops from `first` to `last` unless that adds lateness. Returns whether it did. */
function tryReversal(
  {solution}: Search,
  routeIndex: number,
  first: number,
  last: number,
): boolean {
  const route = solution.routes[routeIndex];
  draftReversal(solution, route, first, last);
  if (solution.drafts[routeIndex].latenessMinutes > route.latenessMinutes) {
    solution.discardDrafts();
    return false;
  }
  solution.countDraftCrossings();
  solution.commitDrafts();
  return true;
}
