import {computeDistanceM, type Position} from '@domain/geo/position';
import {median} from 'es-toolkit';

/** At 37° north, with MapLibre's 512 px tiles. */
const METERS_PER_PIXEL_AT_ZOOM_0 = 62_500;
const MIN_BADGE_SPACING_PX = 30;
/** Up to this many stops cannot crowd a map. */
const UNCROWDED_STOP_COUNT = 15;
const MIN_BADGE_ZOOM = 7;
const MAX_BADGE_ZOOM = 15;
const MAX_SAMPLE_COUNT = 50;

function computeNearestDistanceM(
  position: Position,
  positions: Position[],
): number {
  return Math.min(
    ...positions
      .filter(other => other !== position)
      .map(other => computeDistanceM(position, other)),
  );
}

/** Returns the zoom from which most of the distinct `positions` have room for a numbered badge. */
export function computeBadgeMinZoom(positions: Position[]): number {
  if (positions.length <= UNCROWDED_STOP_COUNT) {
    return MIN_BADGE_ZOOM;
  }
  const sampleStep = Math.ceil(positions.length / MAX_SAMPLE_COUNT);
  const spacingM = median(
    positions
      .filter((_position, index) => index % sampleStep === 0)
      .map(position => computeNearestDistanceM(position, positions)),
  );
  const zoom = Math.log2(
    (METERS_PER_PIXEL_AT_ZOOM_0 * MIN_BADGE_SPACING_PX) / spacingM,
  );
  return Math.min(zoom, MAX_BADGE_ZOOM);
}
