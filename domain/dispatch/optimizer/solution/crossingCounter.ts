import {areLegsCrossing, type PlanePoint} from '../../crossing';
import type {SearchRoute} from './searchRoute';

const NO_NODE = -1;

/** Counts the self-crossings of a draft by testing only the legs that the draft changed. */
export class CrossingCounter {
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

  /** Counts the crossings of `route` that involve a leg that `other` lacks. */
  private countExclusive(route: SearchRoute, other: SearchRoute): number {
    const {successors} = this;
    for (let index = 0; index < other.stopCount; index++) {
      successors[other.nodes[index]] = other.nodes[index + 1];
    }
    let count = 0;
    for (let index = 0; index < route.stopCount; index++) {
      if (!this.isLegShared(route, index)) {
        count += this.countLegCrossings(route, index);
      }
    }
    for (let index = 0; index < other.stopCount; index++) {
      successors[other.nodes[index]] = NO_NODE;
    }
    return count;
  }

  private isLegShared({nodes}: SearchRoute, index: number): boolean {
    const from = nodes[index];
    const to = nodes[index + 1];
    return this.successors[from] === to || this.successors[to] === from;
  }

  /** A crossing of two legs that are both exclusive counts for the earlier leg only. */
  private countLegCrossings(route: SearchRoute, legIndex: number): number {
    const {points} = this;
    const {nodes, stopCount} = route;
    const from = points[nodes[legIndex]];
    const to = points[nodes[legIndex + 1]];
    let count = 0;
    for (let index = 0; index < stopCount; index++) {
      if (
        areLegsCrossing(
          from,
          to,
          points[nodes[index]],
          points[nodes[index + 1]],
        ) &&
        (index > legIndex || this.isLegShared(route, index))
      ) {
        count++;
      }
    }
    return count;
  }
}
