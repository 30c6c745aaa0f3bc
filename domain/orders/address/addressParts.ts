import {isMetropolitanCity, type Province} from './provinces';

/** The parts of an address that identify a building. A part that the text lacks is `null`. */
export interface AddressParts {
  isRomanized: boolean;
  province: Province | null;
  /** 시 or 군. */
  city: string | null;
  /** 구. */
  district: string | null;
  /** 읍 or 면. Only a lot address has one, because a road name is unique without it. */
  town: string | null;
  /** A road name, or the 동 or 리 of a lot address. */
  street: string | null;
  /** The building or lot number, such as `33-11` or `산12-3`. */
  number: string | null;
}

/** The result has no recipient, phone number, unit or building name, so it may leave the server. */
export function formatAddressParts(parts: AddressParts): string {
  const {province, city, district, town, street, number} = parts;
  const orderedParts = parts.isRomanized
    ? [number, street, district, city, province?.romanizedName]
    : [province?.name, city, district, town, street, number];
  return orderedParts.filter(Boolean).join(' ');
}

/** Street names repeat across the country, and within a 도. */
export function identifiesBuilding(parts: AddressParts): boolean {
  const {province, city, district, number} = parts;
  const hasArea =
    city !== null ||
    district !== null ||
    (province !== null && isMetropolitanCity(province));
  return hasArea && number !== null;
}
