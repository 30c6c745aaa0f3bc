import {sortBy} from 'es-toolkit';
import type {Visit} from '../schedule';
import {getIterationCount, type Budget} from './budget';
import {buildProblem} from './problem/problem';
import type {PlanRequest} from './request';
import {annealSolution} from './search/annealSolution';
import {constructSolution} from './search/constructSolution';
import {removeCrossings} from './search/removeCrossings';
import {createSearch} from './search/search';

const DEFAULT_SEED = 1;
const LATITUDE_BANDS_PER_DEGREE = 40;

/** Gives nearby orders nearby node numbers, so that their matrix entries share CPU cache lines. */
function sortByProximity<TOrder extends Visit>(
  orders: readonly TOrder[],
): TOrder[] {
  return sortBy(orders, [
    order => Math.floor(order.lat * LATITUDE_BANDS_PER_DEGREE),
    'lng',
  ]);
}

/** The optimiser's steps: even clusters, annealing with time windows and biases, then 2-opt. */
export function solveRequest<TOrder extends Visit>(
  request: PlanRequest<TOrder>,
  getBudget: Budget,
): TOrder[][] {
  const {drivers, seed = DEFAULT_SEED} = request;
  const orders = sortByProximity(request.orders);
  if (orders.length === 0) {
    return drivers.map(() => []);
  }
  const search = createSearch(buildProblem({...request, orders}), seed);
  constructSolution(search);
  annealSolution(search, getIterationCount(getBudget, search.problem));
  removeCrossings(search);
  return search.solution.routes.map(route =>
    Array.from(route.copyOrders(), node => orders[node]),
  );
}
