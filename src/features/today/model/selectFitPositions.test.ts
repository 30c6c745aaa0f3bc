import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {range} from 'es-toolkit';
import {selectFitPositions} from './selectFitPositions';

it('selects the next 8 pending stops', () => {
  const stops = range(1, 41).map(seq => ({
    seq,
    status: seq <= 2 ? 'delivered' : 'pending',
  }));

  expect(selectFitPositions(stops, null).map(stop => stop.seq)).toEqual([
    3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});

it('includes ownPosition', () => {
  expect(selectFitPositions([{status: 'pending'}], SEOUL_CITY_HALL)).toContain(
    SEOUL_CITY_HALL,
  );
});

it('returns undefined if no stop is pending', () => {
  expect(
    selectFitPositions([{status: 'delivered'}], SEOUL_CITY_HALL),
  ).toBeUndefined();
});
