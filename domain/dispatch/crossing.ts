import type {Position} from '../geo/position';

/** A position in the gnomonic projection, in which a great-circle leg is a straight line. */
export interface PlanePoint {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** An area on the unit sphere, about 40 mm², below which three points count as collinear. */
const COLLINEARITY_TOLERANCE = 1e-18;

/** Projects onto the plane that touches the earth at `center`. */
export function projectToPlane(
  position: Position,
  center: Position,
): PlanePoint {
  const lat = position.lat * RADIANS_PER_DEGREE;
  const centerLat = center.lat * RADIANS_PER_DEGREE;
  const lngOffset = (position.lng - center.lng) * RADIANS_PER_DEGREE;
  const equatorial = Math.cos(lat) * Math.cos(lngOffset);
  const polar = Math.sin(lat);
  const depth = Math.sin(centerLat) * polar + Math.cos(centerLat) * equatorial;
  return {
    x: (Math.cos(lat) * Math.sin(lngOffset)) / depth,
    y: (Math.cos(centerLat) * polar - Math.sin(centerLat) * equatorial) / depth,
  };
}

/** Returns twice the area of the triangle, negated if `point` is right of the line. */
function computeSignedArea(
  from: PlanePoint,
  to: PlanePoint,
  point: PlanePoint,
): number {
  return (
    (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x)
  );
}

/** Legs that only touch, share an endpoint or overlap along one line do not cross. */
export function areLegsCrossing(
  firstFrom: PlanePoint,
  firstTo: PlanePoint,
  secondFrom: PlanePoint,
  secondTo: PlanePoint,
): boolean {
  return (
    separatesPoints(firstFrom, firstTo, secondFrom, secondTo) &&
    separatesPoints(secondFrom, secondTo, firstFrom, firstTo)
  );
}

function separatesPoints(
  from: PlanePoint,
  to: PlanePoint,
  first: PlanePoint,
  second: PlanePoint,
): boolean {
  const firstArea = computeSignedArea(from, to, first);
  const secondArea = computeSignedArea(from, to, second);
  return (
    firstArea * secondArea < 0 &&
    Math.abs(firstArea) > COLLINEARITY_TOLERANCE &&
    Math.abs(secondArea) > COLLINEARITY_TOLERANCE
  );
}
