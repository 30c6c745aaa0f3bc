import {
  buildPlanRequest,
  buildVisit,
  PLAN_ORIGIN,
} from '@dev/fixtures/routePlanning';
import {range, sumBy} from 'es-toolkit';
import {computePathLengthKm} from '../../../geo/position';
import {MS_PER_MINUTE} from '../../../time/units';
import {hasSelfCrossing} from '@tests/support/hasSelfCrossing';
import {computeSchedule} from '../../schedule';
import {buildProblem} from '../problem/problem';
import {constructSolution} from './constructSolution';
import {Random} from './random';
import {runIteration} from './runIteration';
import {createSearch} from './search';

const ORDER_COUNT = 20;
const TEMPERATURE_KM = 5;

/** Returns the routes after each of 100 iterations that accept most moves, each beside its schedule. */
function recordIterations() {
  const random = new Random(1);
  const orders = range(ORDER_COUNT).map(index =>
    buildVisit(`o${index}`, {
      northM: random.nextInt(0, 5000),
      eastM: random.nextInt(0, 5000),
      ...(index % 2 === 0 ? {windowStart: '09:30', windowEnd: '10:00'} : {}),
    }),
  );
  const driver = {startPosition: PLAN_ORIGIN};
  const request = buildPlanRequest({orders, drivers: [driver, driver, driver]});
  const search = createSearch(buildProblem(request), 1);
  constructSolution(search);
  search.objective.resetWeights();
  search.objective.latenessWeights.baseWeight = 0;

  return range(100).map(() => {
    runIteration(search, TEMPERATURE_KM);
    return search.solution.routes.map(route => {
      const nodes = [...route.copyOrders()];
      const schedule = computeSchedule(
        {...request, ...driver},
        nodes.map(node => orders[node]),
      );
      return {...route, nodes, schedule};
    });
  });
}

describe('runIteration', () => {
  const solutions = recordIterations();

  it('keeps each order on exactly one route', () => {
    for (const routes of solutions) {
      const nodes = routes.flatMap(route => route.nodes);
      expect(nodes.sort((first, second) => first - second)).toEqual(
        range(ORDER_COUNT),
      );
    }
  });

  it('keeps travelCost equal to the path length', () => {
    for (const {travelCost, schedule} of solutions.flat()) {
      expect(travelCost).toBeCloseTo(computePathLengthKm(schedule.path), 4);
    }
  });

  it('keeps latenessMinutes equal to that of computeSchedule', () => {
    for (const {latenessMinutes, schedule} of solutions.flat()) {
      const latenessMs = sumBy(
        schedule.arrivals,
        arrival => arrival.latenessMs,
      );
      expect(latenessMinutes).toBeCloseTo(latenessMs / MS_PER_MINUTE, 3);
    }
  });

  it('keeps crossingCount at 0 exactly if the path has no self-crossing', () => {
    for (const {crossingCount, schedule} of solutions.flat()) {
      expect(crossingCount !== 0).toBe(hasSelfCrossing(schedule.path));
    }
  });
});
