import type {Position} from '@domain/geo/position';
import {normalizeText} from '@domain/text/normalizeText';
import {isWithinBounds, KOREA_BOUNDS} from './bounds';

export type ParsedCoordinates =
  | {status: 'valid'; position: Position}
  | {status: 'swapped'; correctedPosition: Position}
  | {
      status:
        'empty' | 'unreadable' | 'linkWithoutCoordinates' | 'outsideKorea';
    };

/** About 0.1 m. */
const DECIMAL_PLACES = 6;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_DEGREE = 3600;

const LINK = /:\/\/|\.[a-z]+\/|^geo:/i;
/** Each captures a latitude and a longitude. Google's place comes before the centre of its view. */
const LINK_COORDINATES = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /^(?=.*[?&]d?lat=(-?\d+\.\d+))(?=.*[?&]d?lng=(-?\d+\.\d+))/,
  /(-?\d+\.\d+)(?:,|%2C)(?:\+|%20| )?(-?\d+\.\d+)/i,
];
/** Degrees with optional minutes and seconds. NFKC turns a double prime into two primes. */
const ANGLE =
  /(-?\d+(?:\.\d+)?)(?: ?[°도] ?(\d+(?:\.\d+)?) ?['′’분](?: ?(\d+(?:\.\d+)?) ?["'′”초])?)?/g;
const LONGITUDE_LABEL_FIRST =
  /(경도|동경|lng|lon|(?<![a-z])E(?![a-z])).*(위도|북위|lat|(?<![a-z])N(?![a-z]))/i;
/** A road address such as 도곡로37길 127 also has two numbers, but neither has a fraction or a unit. */
const FRACTION_OR_DEGREE_SIGN = /\d(\.\d| ?[°도])/;
const SOUTH_OR_WEST = /남위|서경|(?<![a-z])[SW](?![a-z])/i;

function readLinkPosition(link: string): Position | null {
  const match = LINK_COORDINATES.map(pattern => pattern.exec(link)).find(
    Boolean,
  );
  return match ? {lat: Number(match[1]), lng: Number(match[2])} : null;
}

function readTextPosition(text: string): Position | null {
  const angles = [...text.matchAll(ANGLE)].map(
    ([, degrees, minutes = '0', seconds = '0']) =>
      Number(degrees) +
      Number(minutes) / MINUTES_PER_DEGREE +
      Number(seconds) / SECONDS_PER_DEGREE,
  );
  if (angles.length !== 2 || !FRACTION_OR_DEGREE_SIGN.test(text)) {
    return null;
  }
  const [lat, lng] = LONGITUDE_LABEL_FIRST.test(text)
    ? angles.reverse()
    : angles;
  return {lat, lng};
}

function classifyPosition(position: Position): ParsedCoordinates {
  if (isWithinBounds(position, KOREA_BOUNDS)) {
    return {status: 'valid', position};
  }
  const correctedPosition = {lat: position.lng, lng: position.lat};
  return isWithinBounds(correctedPosition, KOREA_BOUNDS)
    ? {status: 'swapped', correctedPosition}
    : {status: 'outsideKorea'};
}

/** Reads a position in Korea from decimal degrees, degrees with minutes and seconds, or a map app's link. */
export function parseCoordinates(input: string): ParsedCoordinates {
  const text = normalizeText(input);
  if (text === '') {
    return {status: 'empty'};
  }
  if (LINK.test(text)) {
    const position = readLinkPosition(text);
    return position
      ? classifyPosition(position)
      : {status: 'linkWithoutCoordinates'};
  }
  const position = readTextPosition(text);
  if (!position) {
    return {status: 'unreadable'};
  }
  return SOUTH_OR_WEST.test(text)
    ? {status: 'outsideKorea'}
    : classifyPosition(position);
}

export function formatCoordinates({lat, lng}: Position): string {
  return `${lat.toFixed(DECIMAL_PLACES)}, ${lng.toFixed(DECIMAL_PLACES)}`;
}
