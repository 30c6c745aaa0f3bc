import type {Position} from '../../geo/position';

/** Four decimals are about 10 m, so the orders of one building share a key. */
const KEY_DECIMAL_COUNT = 4;

/** Returns the key that identifies a delivery location across days. */
export function getLocationKey({lat, lng}: Position): string {
  return `${lat.toFixed(KEY_DECIMAL_COUNT)},${lng.toFixed(KEY_DECIMAL_COUNT)}`;
}
