import {PLAN_ORIGIN} from '@dev/fixtures/routePlanning';
import {offsetPosition} from '../geo/position';
import {hasSelfCrossing} from '@tests/support/hasSelfCrossing';

function buildSquare(sideM) {
  return {
    southWest: PLAN_ORIGIN,
    southEast: offsetPosition(PLAN_ORIGIN, 0, sideM),
    northEast: offsetPosition(PLAN_ORIGIN, sideM, sideM),
    northWest: offsetPosition(PLAN_ORIGIN, sideM, 0),
  };
}

describe('hasSelfCrossing', () => {
  const {southWest, southEast, northEast, northWest} = buildSquare(1000);

  it.each([1, 1000, 300_000])(
    'detects both diagonals of a square of %d m',
    sideM => {
      const square = buildSquare(sideM);

      expect(
        hasSelfCrossing([
          square.southWest,
          square.northEast,
          square.northWest,
          square.southEast,
        ]),
      ).toBe(true);
    },
  );

  it('accepts a path that returns to its start', () => {
    expect(
      hasSelfCrossing([southWest, southEast, northEast, northWest, southWest]),
    ).toBe(false);
  });

  it('accepts consecutive stops at one position', () => {
    expect(hasSelfCrossing([southWest, northEast, northEast, southEast])).toBe(
      false,
    );
  });

  it('accepts legs that overlap along one line', () => {
    const path = [0, 2000, 1000, 3000].map(northM =>
      offsetPosition(southEast, northM, 0),
    );

    expect(hasSelfCrossing([southWest, ...path])).toBe(false);
  });

  it('accepts an empty path', () => {
    expect(hasSelfCrossing([])).toBe(false);
  });
});
