import {insertOrders} from '../operators/insertOrders';
import {removeStrings} from '../operators/removeStrings';
import {resolveDrafts} from './resolveDrafts';
import type {Search} from './search';
import {tryLocalMoves} from './tryLocalMoves';

/** Counting work, not nodes, keeps the time of an iteration independent of how the orders lie. */
const LOCAL_WORK_PER_ITERATION = 160;

/** Tries one ruin and recreate, then many local moves, which are far cheaper. */
export function runIteration(search: Search, temperature: number): void {
  insertOrders(search, removeStrings(search));
  resolveDrafts(search, drawMaxCost(search, temperature));

  let work = 0;
  while (work < LOCAL_WORK_PER_ITERATION) {
    const node = search.random.nextInt(0, search.problem.endNode - 1);
    work += tryLocalMoves(search, node, drawMaxCost(search, temperature));
  }
}

/** The Metropolis criterion as a threshold, which lets an operator reject a move before drafting it. */
function drawMaxCost({random}: Search, temperature: number): number {
  return -temperature * Math.log(1 - random.nextFloat());
}
