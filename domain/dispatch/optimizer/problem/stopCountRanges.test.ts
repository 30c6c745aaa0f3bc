import {computeStopCountRanges} from './stopCountRanges';

describe('computeStopCountRanges', () => {
  it('fixes the counts when the orders divide evenly', () => {
    expect(computeStopCountRanges([0, 0], 6)).toEqual([
      {min: 3, max: 3},
      {min: 3, max: 3},
    ]);
  });

  it('lets any driver take the remainder', () => {
    expect(computeStopCountRanges([0, 0], 7)).toEqual([
      {min: 3, max: 4},
      {min: 3, max: 4},
    ]);
  });

  it('subtracts the assigned stops', () => {
    expect(computeStopCountRanges([5, 2], 5)).toEqual([
      {min: 1, max: 1},
      {min: 4, max: 4},
    ]);
  });

  it('gives no order to a driver whom the others cannot reach', () => {
    expect(computeStopCountRanges([9, 2, 2], 3)).toEqual([
      {min: 0, max: 0},
      {min: 1, max: 2},
      {min: 1, max: 2},
    ]);
  });
});
