import {computeDistanceKm, type Position} from '@domain/geo/position';
import type {GeocodeResult} from '@domain/model/order';
import {
  identifiesBuilding,
  type AddressParts,
} from '@domain/orders/address/addressParts';
import {
  isMetropolitanCity,
  type Province,
} from '@domain/orders/address/provinces';

/** Matches that are further apart are different places with one address, not parts of one site. */
const MAX_SITE_SPAN_KM = 1;

export interface Place {
  position: Position;
  /** Nominatim's address details. */
  address: Record<string, unknown>;
}

function toComparable(name: unknown): string {
  return String(name).toLowerCase().replaceAll(' ', '');
}

/** A reply may omit a 도, but it always names a metropolitan city, in full or in short. */
function isInProvince(province: Province, names: readonly string[]): boolean {
  const pattern = new RegExp(
    `^(${province.pattern}|${province.romanizedName})$`,
    'i',
  );
  return (
    !isMetropolitanCity(province) || names.some(name => pattern.test(name))
  );
}

function isSameBuilding(parts: AddressParts, {address}: Place): boolean {
  const {province, city, district, town, street, number} = parts;
  // The key of an area varies: a 구 is a `borough` in one reply and a `city_district` in the next.
  const names = Object.values(address).map(toComparable);
  return (
    identifiesBuilding(parts) &&
    toComparable(address.house_number) === number &&
    (province === null || isInProvince(province, names)) &&
    [city, district, town, street].every(
      part => part === null || names.includes(toComparable(part)),
    )
  );
}

/** Nominatim ranks a similar address as a match, so only equal fields count as exact. */
export function matchPlaces(
  parts: AddressParts,
  places: readonly Place[],
): GeocodeResult {
  if (places.length === 0) {
    return {status: 'notFound'};
  }
  const matches = places.filter(place => isSameBuilding(parts, place));
  const {position} = matches[0] ?? places[0];
  const isExact =
    matches.length > 0 &&
    matches.every(
      match => computeDistanceKm(match.position, position) <= MAX_SITE_SPAN_KM,
    );
  return {status: isExact ? 'exact' : 'approximate', position};
}
