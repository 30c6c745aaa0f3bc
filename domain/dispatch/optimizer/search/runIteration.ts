import {insertOrders} from '../operators/insertOrders';
import {removeStrings} from '../operators/removeStrings';
import {resolveDrafts} from './resolveDrafts';
import type {Search} from './search';
import {tryLocalMoves} from './tryLocalMoves';

const NODE_PAIRS_PER_ITERATION = 120;

/** Tries one ruin and recreate, then the local moves of many node pairs, which are far cheaper. */
export function runIteration(search: Search, temperature: number): void {
  insertOrders(search, removeStrings(search));
  resolveDrafts(search, drawMaxCost(search, temperature));

  let pairCount = 0;
  while (pairCount < NODE_PAIRS_PER_ITERATION) {
    const node = search.random.nextInt(0, search.problem.endNode - 1);
    pairCount += tryLocalMoves(search, node, drawMaxCost(search, temperature));
  }
}

/** The Metropolis criterion as a threshold, which lets an operator reject a move before drafting it. */
function drawMaxCost({random}: Search, temperature: number): number {
  return -temperature * Math.log(1 - random.nextFloat());
}
