import type {SearchRoute} from '../solution/searchRoute';
import type {Solution} from '../solution/solution';

/** The cost that the search minimises, in km. Every constraint is a penalty whose weight changes during the search. */
export class Objective {
  latenessWeight = 0;
  crossingWeight = 0;
  imbalanceWeight = 0;
  /** By route: the cost of each of its stops. These are the Lagrange multipliers of the stop counts. */
  readonly stopPrices: Float64Array;

  constructor(routeCount: number) {
    this.stopPrices = new Float64Array(routeCount);
  }

  /** Returns the part of a route's cost that depends on its sequence. */
  getSequenceCost(route: SearchRoute): number {
    return (
      route.travelCost +
      this.latenessWeight * route.latenessMinutes +
      this.crossingWeight * route.crossingCount
    );
  }

  /** Returns the cost of changing the stop count of `route` by `addedCount`, which may be negative. */
  getResizeCost(route: SearchRoute, addedCount: number): number {
    const before = route.getImbalance(route.stopCount);
    const after = route.getImbalance(route.stopCount + addedCount);
    // With a linear penalty, one route takes all stops as soon as its price is low enough.
    const addedPenalty = (after * (after + 1) - before * (before + 1)) * 0.5;
    return (
      this.stopPrices[route.routeIndex] * addedCount +
      this.imbalanceWeight * addedPenalty
    );
  }

  /** Like `getResizeCost` for one stop, but all routes that lack stops rank equally, since the recreate step refills them all. */
  getAddedStopCost(route: SearchRoute): number {
    return route.stopCount < route.minStopCount
      ? this.stopPrices[route.routeIndex] - this.imbalanceWeight
      : this.getResizeCost(route, 1);
  }

  /** Returns the change in cost that committing the drafts would cause. */
  getDraftCost({routes, drafts, draftedRoutes}: Solution): number {
    let cost = 0;
    for (let entry = 0; entry < draftedRoutes.size; entry++) {
      const route = routes[draftedRoutes.values[entry]];
      const draft = drafts[route.routeIndex];
      cost +=
        this.getSequenceCost(draft) -
        this.getSequenceCost(route) +
        this.getResizeCost(route, draft.stopCount - route.stopCount);
    }
    return cost;
  }
}
