import type {Visit} from '../schedule';
import {buildProblem} from './problem/problem';
import type {PlanRequest} from './request';
import {annealSolution} from './search/annealSolution';
import {constructSolution} from './search/constructSolution';
import {removeCrossings} from './search/removeCrossings';
import {createSearch} from './search/search';

const DEFAULT_SEED = 1;

export function solveRequest<TOrder extends Visit>(
  request: PlanRequest<TOrder>,
  iterationCount: number,
): TOrder[][] {
  const {drivers, orders, seed = DEFAULT_SEED} = request;
  if (orders.length === 0) {
    return drivers.map(() => []);
  }
  const search = createSearch(buildProblem(request), seed);
  constructSolution(search);
  annealSolution(search, iterationCount);
  removeCrossings(search);
  return search.solution
    .getSequences()
    .map(sequence => Array.from(sequence, node => orders[node]));
}
