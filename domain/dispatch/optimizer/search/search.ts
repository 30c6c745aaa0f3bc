import type {Problem} from '../problem/problem';
import {Solution} from '../solution/solution';
import {Objective} from './objective';
import {Random} from './random';

/** The state that every step and operator works on. */
export interface Search {
  problem: Problem;
  solution: Solution;
  objective: Objective;
  random: Random;
}

export function createSearch(problem: Problem, seed: number): Search {
  return {
    problem,
    solution: new Solution(problem),
    objective: new Objective(problem),
    random: new Random(seed),
  };
}
