import type {Problem} from '../problem/problem';
import {Timetable} from './timetable';

/** One driver's sequence during the search. Index ranges are inclusive, and empty if `first > last`. */
export class SearchRoute {
  /** The start node at index 0, the stops at 1 to `stopCount`, then the end node. */
  readonly nodes: Int32Array;
  /** The cost of the leg that leaves each index. */
  readonly legCosts: Float32Array;
  readonly timetable: Timetable | null;
  readonly minStopCount: number;
  readonly maxStopCount: number;
  stopCount = 0;
  travelCost = 0;
  latenessMinutes = 0;
  /** Stays 0 unless `problem.tracksCrossings`. */
  crossingCount = 0;

  constructor(
    private readonly problem: Problem,
    readonly routeIndex: number,
  ) {
    const {orderCount, legs, timeLimits, stopCountRanges} = problem;
    this.nodes = new Int32Array(orderCount + 2);
    this.nodes[0] = orderCount + routeIndex;
    this.legCosts = new Float32Array(orderCount + 2);
    this.timetable =
      timeLimits && new Timetable(this.nodes, legs, timeLimits, routeIndex);
    this.minStopCount = stopCountRanges[routeIndex].min;
    this.maxStopCount = stopCountRanges[routeIndex].max;
    this.close();
  }

  /** Returns by how many stops `stopCount` is outside this route's range. */
  getImbalance(stopCount: number): number {
    // Has no branch, because the counts that the local moves try are unpredictable.
    const {minStopCount: min, maxStopCount: max} = this;
    return (
      (Math.abs(stopCount - min) + Math.abs(stopCount - max) - (max - min)) / 2
    );
  }

  copyOrders(): Int32Array {
    return this.nodes.slice(1, this.stopCount + 1);
  }

  append(source: Int32Array, first: number, last: number): this {
    const {nodes} = this;
    let {stopCount} = this;
    for (let index = first; index <= last; index++) {
      nodes[++stopCount] = source[index];
    }
    this.stopCount = stopCount;
    return this;
  }

  appendReversed(source: Int32Array, first: number, last: number): this {
    for (let index = last; index >= first; index--) {
      this.nodes[++this.stopCount] = source[index];
    }
    return this;
  }

  /** Appends from index `entry` to index `exit`, backwards if `exit < entry`. */
  appendDirected(source: Int32Array, entry: number, exit: number): this {
    return entry <= exit
      ? this.append(source, entry, exit)
      : this.appendReversed(source, exit, entry);
  }

  /** Ends a series of appends, and computes the costs and the times. */
  close(): void {
    const {nodes, legCosts, stopCount} = this;
    const {legs, endNode} = this.problem;
    nodes[stopCount + 1] = endNode;
    let travelCost = 0;
    for (let index = 0; index <= stopCount; index++) {
      const legCost = legs.getCost(nodes[index], nodes[index + 1]);
      legCosts[index] = legCost;
      travelCost += legCost;
    }
    this.travelCost = travelCost;
    this.updateLateness(1);
  }

  insertAfter(index: number, order: number): void {
    const {nodes, legCosts} = this;
    const {legs} = this.problem;
    for (let source = this.stopCount + 1; source > index; source--) {
      nodes[source + 1] = nodes[source];
      legCosts[source + 1] = legCosts[source];
    }
    nodes[index + 1] = order;
    this.stopCount++;
    this.travelCost -= legCosts[index];
    legCosts[index] = legs.getCost(nodes[index], order);
    legCosts[index + 1] = legs.getCost(order, nodes[index + 2]);
    this.travelCost += legCosts[index] + legCosts[index + 1];
    this.updateLateness(index + 1);
  }

  private updateLateness(firstIndex: number): void {
    if (this.timetable !== null) {
      this.latenessMinutes = this.timetable.update(firstIndex, this.stopCount);
    }
  }
}
