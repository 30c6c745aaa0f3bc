import {insertOrders} from '../operators/insertOrders';
import {removeStrings} from '../operators/removeStrings';
import {draftLocalMove} from './draftLocalMove';
import type {Search} from './search';

const LOCAL_MOVES_PER_ITERATION = 12;

/** Tries one ruin and recreate, and several local moves, which are far cheaper. */
export function runIteration(search: Search, temperature: number): void {
  insertOrders(search, removeStrings(search));
  resolveDrafts(search, drawMaxCost(search, temperature));

  for (let move = 0; move < LOCAL_MOVES_PER_ITERATION; move++) {
    const maxCost = drawMaxCost(search, temperature);
    if (draftLocalMove(search, maxCost)) {
      resolveDrafts(search, maxCost);
    }
  }
}

/** The Metropolis criterion as a threshold, which lets an operator reject a move before drafting it. */
function drawMaxCost({random}: Search, temperature: number): number {
  return -temperature * Math.log(1 - random.nextFloat());
}

function resolveDrafts({solution, objective}: Search, maxCost: number): void {
  // The first test assumes that the drafts have no crossing, so it never rejects an acceptable change.
  if (objective.getDraftCost(solution) < maxCost) {
    solution.countDraftCrossings();
    if (objective.getDraftCost(solution) < maxCost) {
      solution.commitDrafts();
      return;
    }
  }
  solution.discardDrafts();
}
