import {computePositionAge} from './positionAge';

it.each([
  [300_000, false],
  [300_001, true],
])('after %i ms isStale is %s', (ageMs, expected) => {
  expect(computePositionAge(0, ageMs).isStale).toBe(expected);
});

it('gives no negative age to a position newer than serverNow', () => {
  expect(computePositionAge(500, 0).ageMinutes).toBe(0);
});
