import {range} from 'es-toolkit';
import type {Problem} from '../problem/problem';
import {CrossingCounter} from './crossingCounter';
import {IndexSet} from './indexSet';
import {SearchRoute} from './searchRoute';

/**
 * The current routes. An operator leaves them unchanged and writes a draft of each route that it
 * changes; the search then commits or discards the drafts together. They are not the board's draft.
 */
export class Solution {
  readonly routes: SearchRoute[];
  /** By route index. Only the entries in `draftedRoutes` are meaningful. */
  readonly drafts: SearchRoute[];
  readonly draftedRoutes: IndexSet;
  /** By node: its route, and its index within that route. Drafts affect neither. */
  readonly routeIndexes: Int32Array;
  readonly nodeIndexes: Int32Array;
  readonly crossingCounter: CrossingCounter;

  /** Starts with empty routes. */
  constructor(private readonly problem: Problem) {
    const createRoutes = (): SearchRoute[] =>
      range(problem.routeCount).map(index => new SearchRoute(problem, index));
    this.routes = createRoutes();
    this.drafts = createRoutes();
    this.draftedRoutes = new IndexSet(problem.routeCount);
    this.routeIndexes = new Int32Array(problem.endNode);
    this.nodeIndexes = new Int32Array(problem.endNode);
    this.crossingCounter = new CrossingCounter(problem.points);
    this.routes.forEach(route => this.indexNodes(route));
  }

  getRouteOf(node: number): SearchRoute {
    return this.routes[this.routeIndexes[node]];
  }

  /** Returns a draft with the first `stopCount` stops of `route`. The caller appends the rest and closes it. */
  startDraft(route: SearchRoute, stopCount: number): SearchRoute {
    this.draftedRoutes.add(route.routeIndex);
    const draft = this.drafts[route.routeIndex];
    draft.stopCount = 0;
    draft.crossingCount = 0;
    return draft.append(route.nodes, 1, stopCount);
  }

  /** Must precede `commitDrafts`. It is a separate step because most drafts are rejected without it. */
  countDraftCrossings(): void {
    if (!this.problem.tracksCrossings) {
      return;
    }
    for (let entry = 0; entry < this.draftedRoutes.size; entry++) {
      const draft = this.drafts[this.draftedRoutes.values[entry]];
      draft.crossingCount = this.crossingCounter.countCrossings(
        draft,
        this.routes[draft.routeIndex],
      );
    }
  }

  commitDrafts(): void {
    for (let entry = 0; entry < this.draftedRoutes.size; entry++) {
      const routeIndex = this.draftedRoutes.values[entry];
      const draft = this.drafts[routeIndex];
      this.drafts[routeIndex] = this.routes[routeIndex];
      this.routes[routeIndex] = draft;
      this.indexNodes(draft);
    }
    this.draftedRoutes.clear();
  }

  discardDrafts(): void {
    this.draftedRoutes.clear();
  }

  isBalanced(): boolean {
    return this.routes.every(
      route => route.getImbalance(route.stopCount) === 0,
    );
  }

  setSequences(sequences: readonly Int32Array[]): void {
    sequences.forEach((sequence, routeIndex) =>
      this.startDraft(this.routes[routeIndex], 0)
        .append(sequence, 0, sequence.length - 1)
        .close(),
    );
    this.countDraftCrossings();
    this.commitDrafts();
  }

  private indexNodes({nodes, stopCount, routeIndex}: SearchRoute): void {
    const {routeIndexes, nodeIndexes} = this;
    for (let index = 0; index <= stopCount; index++) {
      const node = nodes[index];
      routeIndexes[node] = routeIndex;
      nodeIndexes[node] = index;
    }
  }
}
