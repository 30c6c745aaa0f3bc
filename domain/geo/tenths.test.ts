import {roundKm, subtractKm, sumKm} from './tenths';

it('sumKm has no floating-point error', () => {
  expect(sumKm([0.1, 0.2])).toBe(0.3);
});

it('subtractKm has no floating-point error', () => {
  expect(subtractKm(10003.2, 10000)).toBe(3.2);
});

it('roundKm rounds to 0.1 km', () => {
  expect(roundKm(3.151)).toBe(3.2);
});
