import {
  buildVisit,
  PLAN_DATE,
  PLAN_ORIGIN,
  toPlanInstant,
} from '@dev/fixtures/routePlanning';
import {without} from 'es-toolkit';
import * as fc from 'fast-check';
import {computeDistanceKm, computePathLengthKm} from '../../geo/position';
import {sequenceRoute} from './sequenceRoute';

const START = {
  serviceDate: PLAN_DATE,
  startPosition: PLAN_ORIGIN,
  departureAt: toPlanInstant('09:00'),
};

function findShortestKmExhaustively(position, orders) {
  const lengthsKm = orders.map(
    order =>
      computeDistanceKm(position, order) +
      findShortestKmExhaustively(order, without(orders, order)),
  );
  return orders.length === 0 ? 0 : Math.min(...lengthsKm);
}

describe('sequenceRoute', () => {
  it('finds the shortest sequence of up to 7 orders', async () => {
    const offsetM = fc.integer({min: -5000, max: 5000});
    const addresses = fc.array(fc.record({northM: offsetM, eastM: offsetM}), {
      maxLength: 7,
    });
    const property = fc.property(addresses, offsets => {
      const orders = offsets.map((offset, index) =>
        buildVisit(`o${index}`, offset),
      );

      const sequence = sequenceRoute({...START, orders});

      expect(computePathLengthKm([PLAN_ORIGIN, ...sequence])).toBeCloseTo(
        findShortestKmExhaustively(PLAN_ORIGIN, orders),
        3,
      );
    });

    await fc.assert(property, {seed: 1, numRuns: 50});
  });

  it.each([
    ['09:00', ['near', 'far']],
    ['11:45', ['far', 'near']],
  ])('meets a window from a departure at %s', (time, expectedIds) => {
    const orders = [
      buildVisit('far', {eastM: 5000, windowEnd: '12:00'}),
      buildVisit('near', {eastM: 1000}),
    ];

    const sequence = sequenceRoute({
      ...START,
      departureAt: toPlanInstant(time),
      orders,
    });

    expect(sequence.map(order => order.id)).toEqual(expectedIds);
  });
});
