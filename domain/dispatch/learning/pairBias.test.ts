import {PLAN_DATE} from '@dev/fixtures/routePlanning';
import {range} from 'es-toolkit';
import {addDays} from '../../time/kst';
import {computePairBiases} from './pairBias';

/** Returns the biases after one route per entry of `agesInDays`. By default the driver swaps b and c. */
function learnBiases(agesInDays, fields = {}) {
  const feedbacks = agesInDays.map(ageDays => ({
    serviceDate: addDays(PLAN_DATE, -ageDays),
    locationKeys: ['a', 'b', 'c', 'd'],
    plannedSeq: [0, 1, 2, 3],
    actualSeq: [0, 2, 1, 3],
    ...fields,
  }));
  return computePairBiases(feedbacks, PLAN_DATE);
}

describe('computePairBiases', () => {
  it('favours the driven order of a pair that was swapped on three days', () => {
    expect(learnBiases([1, 2, 3])).toEqual([
      {firstKey: 'c', secondKey: 'b', biasKm: expect.closeTo(0.45)},
    ]);
  });

  it('ignores a swap on one day', () => {
    expect(learnBiases([0])).toEqual([]);
  });

  it('counts several routes of one day once', () => {
    expect(learnBiases([1, 1, 1])).toEqual([]);
  });

  it('ignores routes that were driven as planned', () => {
    expect(learnBiases([1, 2, 3], {actualSeq: [0, 1, 2, 3]})).toEqual([]);
  });

  it('ignores a stop that was never completed', () => {
    expect(learnBiases([1, 2, 3], {actualSeq: [0, 2, 3]})).toEqual([]);
  });

  it('ignores a swap within one location', () => {
    expect(
      learnBiases([1, 2, 3], {locationKeys: ['a', 'b', 'b', 'd']}),
    ).toEqual([]);
  });

  it('biases the planned and the driven leg of a postponed stop', () => {
    expect(learnBiases([1, 2, 3], {actualSeq: [1, 2, 3, 0]})).toMatchObject([
      {firstKey: 'd', secondKey: 'a'},
      {firstKey: 'b', secondKey: 'a'},
    ]);
  });

  it('caps biasKm at 0.5', () => {
    expect(learnBiases(range(1, 30))[0].biasKm).toBe(0.5);
  });

  it('fades biasKm with age', () => {
    expect(learnBiases([20, 21, 22])[0].biasKm).toBeCloseTo(0.125);
  });

  it('ignores feedback older than 42 days', () => {
    expect(learnBiases(range(43, 70))).toEqual([]);
  });
});
