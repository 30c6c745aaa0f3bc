import type {Position} from '@domain/geo/position';

/** Edges in degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Includes Baengnyeongdo, Marado and Dokdo. */
export const KOREA_BOUNDS: Bounds = {
  west: 124.5,
  south: 33,
  east: 132,
  north: 38.7,
};

export function computeBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) {
    return null;
  }
  return positions.reduce<Bounds>(
    (bounds, {lat, lng}) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    {west: Infinity, south: Infinity, east: -Infinity, north: -Infinity},
  );
}

export function isWithinBounds({lat, lng}: Position, bounds: Bounds): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}
