import {
  buildPlanRequest,
  buildVisit,
  PLAN_ORIGIN,
} from '@dev/fixtures/routePlanning';
import {buildProblem} from '../problem/problem';
import {Solution} from '../solution/solution';
import {BestSolution} from './bestSolution';

/** Orders 0 and 1 are 1 km and 2 km east of the depot; orders 2 and 3 are 3 km and 4 km east. */
function findBestSequences(firstSequences, secondSequences) {
  const problem = buildProblem(
    buildPlanRequest({
      drivers: [{startPosition: PLAN_ORIGIN}, {startPosition: PLAN_ORIGIN}],
      orders: [1000, 2000, 3000, 4000].map(eastM =>
        buildVisit(`${eastM}`, {eastM}),
      ),
    }),
  );
  const solution = new Solution(problem);
  solution.setSequences(firstSequences);
  const best = new BestSolution(problem, solution);
  solution.setSequences(secondSequences);
  best.update();
  return best.sequences.map(sequence => [...sequence]);
}

describe('BestSolution', () => {
  it('keeps the better version of each independent route', () => {
    expect(
      findBestSequences(
        [
          [0, 1],
          [3, 2],
        ],
        [
          [1, 0],
          [2, 3],
        ],
      ),
    ).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  it('replaces routes that exchanged orders together', () => {
    expect(
      findBestSequences(
        [
          [0, 3],
          [1, 2],
        ],
        [
          [0, 1],
          [2, 3],
        ],
      ),
    ).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  it('ignores shorter routes that are not balanced', () => {
    expect(
      findBestSequences(
        [
          [0, 1],
          [2, 3],
        ],
        [[0, 1, 2, 3], []],
      ),
    ).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });
});
