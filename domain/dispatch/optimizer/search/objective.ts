import type {Problem} from '../problem/problem';
import type {SearchRoute} from '../solution/searchRoute';
import type {Solution} from '../solution/solution';
import {PenaltyWeights} from './penaltyWeights';

/** The cost that the search minimises, in km. Every constraint is a penalty whose weight changes during the search. */
export class Objective {
  readonly latenessWeights: PenaltyWeights;
  readonly crossingWeights: PenaltyWeights;
  imbalanceWeight = 0;
  /** By route: the cost of each of its stops. These are the Lagrange multipliers of the stop counts. */
  readonly stopPrices: Float64Array;

  constructor({orderCount, routeCount}: Problem) {
    this.latenessWeights = new PenaltyWeights(orderCount);
    this.crossingWeights = new PenaltyWeights(orderCount);
    this.stopPrices = new Float64Array(routeCount);
  }

  /** Forgets how the weights have adapted. The prices stay, since they describe the problem. */
  resetWeights(): void {
    this.imbalanceWeight = 0;
    this.latenessWeights.reset();
    this.crossingWeights.reset();
  }

  /** Returns the cost of the lateness and the crossings of `route`. */
  getPenalty(route: SearchRoute): number {
    return (
      this.latenessWeights.getPenalty(route, route.latenessMinutes) +
      this.crossingWeights.getPenalty(route, route.crossingCount)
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
        draft.travelCost -
        route.travelCost +
        this.getPenalty(draft) -
        this.getPenalty(route) +
        this.getResizeCost(route, draft.stopCount - route.stopCount);
    }
    return cost;
  }
}
