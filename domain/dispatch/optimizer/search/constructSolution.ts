import {range} from 'es-toolkit';
import {insertOrders} from '../operators/insertOrders';
import {STRICT_WEIGHTS} from './phases';
import type {Search} from './search';

/** Fills the empty routes by cheapest insertion. The result is balanced. */
export function constructSolution(search: Search): void {
  const {problem, solution, objective, random} = search;
  objective.imbalanceWeight = STRICT_WEIGHTS.imbalance * problem.spacingKm;
  objective.latenessWeights.baseWeight =
    STRICT_WEIGHTS.lateness * problem.spacingKm;
  solution.routes.forEach(route => solution.startDraft(route, 0).close());
  const orders = range(problem.orderCount);
  random.shuffle(orders);
  insertOrders(search, orders);
  solution.countDraftCrossings();
  solution.commitDrafts();
}
