import {buildPlanRequest, buildVisit} from '@dev/fixtures/routePlanning';
import {buildProblem} from '../problem/problem';
import {removeCrossings} from './removeCrossings';
import {createSearch} from './search';

/** Returns the order ids after the pass, for one route that visits `orders` in sequence. */
function uncrossRoute(orders) {
  const search = createSearch(buildProblem(buildPlanRequest({orders})), 1);
  search.solution.setSequences([Int32Array.from(orders.keys())]);
  removeCrossings(search);
  return Array.from(
    search.solution.routes[0].copyOrders(),
    node => orders[node].id,
  );
}

describe('removeCrossings', () => {
  const northEast = buildVisit('northEast', {northM: 1000, eastM: 1000});
  const north = buildVisit('north', {northM: 1000});
  const east = buildVisit('east', {eastM: 1000});

  it('reverses the stops between two crossing legs', () => {
    expect(uncrossRoute([northEast, north, east])).toEqual([
      'north',
      'northEast',
      'east',
    ]);
  });

  it('keeps a crossing whose removal makes a stop late', () => {
    expect(
      uncrossRoute([{...northEast, windowEnd: '09:05'}, north, east]),
    ).toEqual(['northEast', 'north', 'east']);
  });

  it('keeps a detour that has no crossing', () => {
    expect(uncrossRoute([northEast, north])).toEqual(['northEast', 'north']);
  });
});
