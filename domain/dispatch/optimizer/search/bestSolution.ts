import type {Problem} from '../problem/problem';
import type {SearchRoute} from '../solution/searchRoute';
import type {Solution} from '../solution/solution';
import {STRICT_WEIGHTS} from './phases';

/**
 * The best balanced routes found. A group of routes that serves the same orders here and in the
 * current solution is compared on its own, so a gain in one region is kept while another is worse.
 */
export class BestSolution {
  readonly sequences: Int32Array[] = [];
  private readonly costs: number[] = [];

  /** `solution` must be balanced. */
  constructor(
    private readonly problem: Problem,
    private readonly solution: Solution,
  ) {
    solution.routes.forEach(route => this.saveRoute(route));
  }

  update(): void {
    const groupedRoutes = new Set<SearchRoute>();
    for (const route of this.solution.routes) {
      if (groupedRoutes.has(route)) {
        continue;
      }
      const group = this.findGroup(route);
      group.forEach(member => groupedRoutes.add(member));
      if (this.isImprovement(group)) {
        group.forEach(member => this.saveRoute(member));
      }
    }
  }

  /** Follows the saved orders of each member to the routes that serve them now. */
  private findGroup(first: SearchRoute): SearchRoute[] {
    const {routes, routeIndexes} = this.solution;
    const group = [first];
    const isMember = routes.map(route => route === first);
    for (const member of group) {
      for (const order of this.sequences[member.routeIndex]) {
        const routeIndex = routeIndexes[order];
        if (!isMember[routeIndex]) {
          isMember[routeIndex] = true;
          group.push(routes[routeIndex]);
        }
      }
    }
    return group;
  }

  private isImprovement(group: readonly SearchRoute[]): boolean {
    let addedCost = 0;
    let addedStopCount = 0;
    for (const route of group) {
      if (route.getImbalance(route.stopCount) > 0) {
        return false;
      }
      addedCost += this.getCost(route) - this.costs[route.routeIndex];
      addedStopCount +=
        route.stopCount - this.sequences[route.routeIndex].length;
    }
    // The group has all of its saved orders, so an equal count means that it has no others.
    return addedStopCount === 0 && addedCost < 0;
  }

  private saveRoute(route: SearchRoute): void {
    this.sequences[route.routeIndex] = route.copyOrders();
    this.costs[route.routeIndex] = this.getCost(route);
  }

  private getCost(route: SearchRoute): number {
    const penalty =
      STRICT_WEIGHTS.lateness * route.latenessMinutes +
      STRICT_WEIGHTS.crossing * route.crossingCount;
    return route.travelCost + penalty * this.problem.spacingKm;
  }
}
