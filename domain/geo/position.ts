/** WGS 84 coordinates in degrees. */
export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_KM = 1000;

/** Returns the haversine distance. */
export function computeDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function computeDistanceM(from: Position, to: Position): number {
  return computeDistanceKm(from, to) * METERS_PER_KM;
}

export function computePathLengthKm(path: readonly Position[]): number {
  let lengthKm = 0;
  for (let index = 1; index < path.length; index++) {
    lengthKm += computeDistanceKm(path[index - 1], path[index]);
  }
  return lengthKm;
}

/** Returns `origin` moved north and east. The flat-earth error is negligible within a city. */
export function offsetPosition(
  origin: Position,
  northM: number,
  eastM: number,
): Position {
  const metersPerDegree = EARTH_RADIUS_KM * METERS_PER_KM * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + northM / metersPerDegree,
    lng:
      origin.lng +
      eastM / (metersPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}
