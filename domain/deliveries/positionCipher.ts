import {positionField} from '../api/fields';
import {decryptText, encryptText} from '../crypto/cipher';
import type {Position} from '../geo/position';

export function encryptPosition(
  {lat, lng}: Position,
  key: Uint8Array,
  driverId: string,
): string {
  return encryptText(JSON.stringify({lat, lng}), key, driverId);
}

/** Throws unless `coordCipher` holds a valid position of `driverId`. Security rules cannot check that. */
export function decryptPosition(
  coordCipher: string,
  key: Uint8Array,
  driverId: string,
): Position {
  return positionField.validateSync(
    JSON.parse(decryptText(coordCipher, key, driverId)),
    {stripUnknown: true},
  );
}
