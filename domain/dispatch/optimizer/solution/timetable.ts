import {MS_PER_MINUTE} from '../../../time/units';
import {SERVICE_MS} from '../../schedule';
import type {LegMatrix} from '../problem/legMatrix';
import type {TimeLimits} from '../problem/timeLimits';

const SERVICE_MINUTES = SERVICE_MS / MS_PER_MINUTE;

/** The times of `computeSchedule` for one route, in a form that rates an insertion in constant time. */
export class Timetable {
  // Each array is indexed like `nodes`.
  private readonly departures: Float64Array;
  private readonly cumulativeLateness: Float64Array;
  /** The latest arrival at which this stop and all later stops are on time. */
  private readonly latestArrivals: Float64Array;
  /** Most drafts are rejected before an insertion needs `latestArrivals`. */
  private hasLatestArrivals = false;
  private stopCount = 0;

  constructor(
    private readonly nodes: Int32Array,
    private readonly legs: LegMatrix,
    private readonly limits: TimeLimits,
    routeIndex: number,
  ) {
    this.departures = new Float64Array(nodes.length);
    this.cumulativeLateness = new Float64Array(nodes.length);
    this.latestArrivals = new Float64Array(nodes.length);
    this.departures[0] = limits.departures[routeIndex];
  }

  /** Recomputes the times after a change at or after `firstIndex`, and returns the route's minutes of lateness. */
  update(firstIndex: number, stopCount: number): number {
    const {nodes, legs, departures, cumulativeLateness} = this;
    const {windowStarts, windowEnds} = this.limits;
    let time = departures[firstIndex - 1];
    let lateness = cumulativeLateness[firstIndex - 1];
    for (let index = firstIndex; index <= stopCount; index++) {
      const order = nodes[index];
      time += legs.getTravelMinutes(nodes[index - 1], order);
      if (time < windowStarts[order]) {
        time = windowStarts[order];
      }
      if (time > windowEnds[order]) {
        lateness += time - windowEnds[order];
      }
      time += SERVICE_MINUTES;
      departures[index] = time;
      cumulativeLateness[index] = lateness;
    }
    this.stopCount = stopCount;
    this.hasLatestArrivals = false;
    return lateness;
  }

  /** Estimates the minutes of lateness that `order` adds after `index`: its own, and those of the most affected later stop. */
  estimateAddedLateness(order: number, index: number): number {
    const {nodes, legs, limits} = this;
    const departure = this.departures[index];
    const serviceStart = Math.max(
      departure + legs.getTravelMinutes(order, nodes[index]),
      limits.windowStarts[order],
    );
    const ownLateness = Math.max(0, serviceStart - limits.windowEnds[order]);
    if (index === this.stopCount) {
      return ownLateness;
    }
    if (!this.hasLatestArrivals) {
      this.updateLatestArrivals();
    }
    const next = nodes[index + 1];
    const nextArrival =
      serviceStart + SERVICE_MINUTES + legs.getTravelMinutes(order, next);
    const harmlessArrival = Math.max(
      this.latestArrivals[index + 1],
      this.departures[index + 1] - SERVICE_MINUTES,
    );
    return ownLateness + Math.max(0, nextArrival - harmlessArrival);
  }

  private updateLatestArrivals(): void {
    const {nodes, legs, latestArrivals} = this;
    const {windowEnds} = this.limits;
    let time = Infinity;
    for (let index = this.stopCount; index >= 1; index--) {
      const order = nodes[index];
      time -= legs.getTravelMinutes(order, nodes[index + 1]) + SERVICE_MINUTES;
      if (time > windowEnds[order]) {
        time = windowEnds[order];
      }
      latestArrivals[index] = time;
    }
    this.hasLatestArrivals = true;
  }
}
