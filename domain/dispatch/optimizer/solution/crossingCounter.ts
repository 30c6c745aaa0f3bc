import {areLegsCrossing, type PlanePoint} from '../../crossing';
import type {SearchRoute} from './searchRoute';

const NO_NODE = -1;

/** Counts self-crossings by testing only the legs that change. */
export class CrossingCounter {
  /** The legs of the route that `countExclusive` compares with. Empty between calls. */
  private readonly successors: Int32Array;

  constructor(private readonly points: readonly PlanePoint[]) {
    this.successors = new Int32Array(points.length).fill(NO_NODE);
  }

  countCrossings(draft: SearchRoute, original: SearchRoute): number {
    const removedCount =
      original.crossingCount > 0 ? this.countExclusive(original, draft) : 0;
    const addedCount = this.countExclusive(draft, original);
    return original.crossingCount - removedCount + addedCount;
  }

  /** Returns the change in the crossing count if `order` is inserted after `index`. */
  countInsertionCrossings(
    route: SearchRoute,
    index: number,
    order: number,
  ): number {
    const previous = route.nodes[index];
    const next = route.nodes[index + 1];
    const arrivingCount = this.countCrossedLegs(
      route,
      previous,
      order,
      0,
      route.stopCount,
    );
    if (index === route.stopCount) {
      return arrivingCount;
    }
    return (
      arrivingCount +
      this.countCrossedLegs(route, order, next, 0, route.stopCount) -
      this.countCrossedLegs(route, previous, next, 0, route.stopCount)
    );
  }

  /** Counts the crossings of `route` that involve a leg that `other` lacks. */
  private countExclusive(route: SearchRoute, other: SearchRoute): number {
    const {successors} = this;
    for (let index = 0; index < other.stopCount; index++) {
      successors[other.nodes[index]] = other.nodes[index + 1];
    }
    let count = 0;
    for (let index = 0; index < route.stopCount; index++) {
      if (this.isLegExclusive(route, index)) {
        count += this.countOwnCrossings(route, index);
      }
    }
    for (let index = 0; index < other.stopCount; index++) {
      successors[other.nodes[index]] = NO_NODE;
    }
    return count;
  }

  private isLegExclusive({nodes}: SearchRoute, index: number): boolean {
    const from = nodes[index];
    const to = nodes[index + 1];
    return this.successors[from] !== to && this.successors[to] !== from;
  }

  /** A crossing of two exclusive legs counts for the earlier leg only. */
  private countOwnCrossings(route: SearchRoute, legIndex: number): number {
    const from = route.nodes[legIndex];
    const to = route.nodes[legIndex + 1];
    let count = this.countCrossedLegs(route, from, to, 0, route.stopCount);
    for (let index = 0; index < legIndex && count > 0; index++) {
      if (this.isLegExclusive(route, index)) {
        count -= this.countCrossedLegs(route, from, to, index, index + 1);
      }
    }
    return count;
  }

  /** Counts the legs between the indexes `first` and `last` that cross the leg between two nodes. */
  private countCrossedLegs(
    {nodes}: SearchRoute,
    fromNode: number,
    toNode: number,
    first: number,
    last: number,
  ): number {
    const {points} = this;
    const from = points[fromNode];
    const to = points[toNode];
    const width = to.x - from.x;
    const height = to.y - from.y;
    let count = 0;
    let previousSide = 0;
    for (let index = first; index <= last; index++) {
      // Only a leg that changes sides needs the full test.
      const point = points[nodes[index]];
      const side = width * (point.y - from.y) - height * (point.x - from.x);
      if (
        side * previousSide < 0 &&
        areLegsCrossing(from, to, points[nodes[index - 1]], point)
      ) {
        count++;
      }
      previousSide = side;
    }
    return count;
  }
}
