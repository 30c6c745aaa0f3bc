import {normalizeText} from '../../text/normalizeText';
import {identifiesBuilding} from './addressParts';
import {parseAddress} from './parseAddress';

/** Several provinces or cities have an area of each of these names. */
const SHARED_AREA_NAME =
  /^([중동서남북]구|강서구|고성군|(jung|dong|seo|nam|buk|gangseo)-gu|goseong-gun)$/i;
const UNIT_OR_FLOOR = /\d+ ?[호층](?![가-힣])/g;

/**
 * Returns one key for all spellings of a building's address, whatever their unit, floor and
 * building name. An incomplete address is its own key.
 */
export function getAddressKey(address: string): string {
  const parts = parseAddress(address);
  if (!identifiesBuilding(parts)) {
    const text = normalizeText(address).toLowerCase();
    return text.replace(UNIT_OR_FLOOR, '').replace(/[ ,]/g, '') || text;
  }
  const {province, city, district, town, street, number} = parts;
  const [localArea, parentArea] = [district, city, province?.name].filter(
    Boolean,
  );
  const qualifier = localArea && SHARED_AREA_NAME.test(localArea) && parentArea;
  return [qualifier, localArea, town, street, number]
    .filter(Boolean)
    .join(' ')
    .toLowerCase();
}
