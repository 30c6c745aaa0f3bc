import {range} from 'es-toolkit';
import {insertOrders} from '../operators/insertOrders';
import {STRICT_WEIGHTS} from './phases';
import type {Search} from './search';

/** Fills the empty routes by cheapest insertion. The result is balanced. */
export function constructSolution(search: Search): void {
  const {problem, solution, objective} = search;
  objective.imbalanceWeight = STRICT_WEIGHTS.imbalance * problem.spacingKm;
  objective.latenessWeights.baseWeight =
    STRICT_WEIGHTS.lateness * problem.spacingKm;
  solution.routes.forEach(route => solution.startDraft(route, 0).close());
  insertOrders(search, range(problem.orderCount));
  solution.countDraftCrossings();
  solution.commitDrafts();
}
