import {offsetPosition} from '@domain/geo/position';
import {range} from 'es-toolkit';
import {computeBadgeMinZoom} from './computeBadgeMinZoom';

function buildPositions(count, spacingM) {
  return range(count).map(index =>
    offsetPosition({lat: 37.5, lng: 127}, index * spacingM, 0),
  );
}

describe('computeBadgeMinZoom', () => {
  it('numbers one short route at a regional zoom', () => {
    expect(computeBadgeMinZoom(buildPositions(9, 100))).toBe(7);
  });

  it('numbers many stops 460 m apart from zoom 12', () => {
    expect(computeBadgeMinZoom(buildPositions(200, 460))).toBeCloseTo(12, 1);
  });

  it('numbers the densest stops from zoom 15', () => {
    expect(computeBadgeMinZoom(buildPositions(200, 2))).toBe(15);
  });
});
