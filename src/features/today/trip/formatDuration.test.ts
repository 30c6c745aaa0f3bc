import {formatDuration} from './formatDuration';

it.each([
  [999, '00:00'],
  [1_458_000, '24:18'],
  [3_849_000, '1:04:09'],
  [90_000_000, '25:00:00'],
  [-5000, '00:00'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
