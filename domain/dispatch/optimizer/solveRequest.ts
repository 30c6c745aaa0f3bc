import type {Visit} from '../schedule';
import {getIterationCount, type Budget} from './budget';
import {buildProblem} from './problem/problem';
import type {PlanRequest} from './request';
import {annealSolution} from './search/annealSolution';
import {constructSolution} from './search/constructSolution';
import {removeCrossings} from './search/removeCrossings';
import {createSearch} from './search/search';

const DEFAULT_SEED = 1;

export function solveRequest<TOrder extends Visit>(
  request: PlanRequest<TOrder>,
  budget: Budget,
): TOrder[][] {
  const {drivers, orders, seed = DEFAULT_SEED} = request;
  if (orders.length === 0) {
    return drivers.map(() => []);
  }
  const search = createSearch(buildProblem(request), seed);
  constructSolution(search);
  annealSolution(search, getIterationCount(budget, search.problem));
  removeCrossings(search);
  return search.solution.routes.map(route =>
    Array.from(route.copyOrders(), node => orders[node]),
  );
}
