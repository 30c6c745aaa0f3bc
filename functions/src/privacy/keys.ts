import {KEY_LENGTH_BYTES} from '@domain/crypto/cipher';
import {defineSecret} from 'firebase-functions/params';
import {hkdfSync} from 'node:crypto';

const MIN_SECRET_LENGTH = 32;

export const coordinateSecret = defineSecret('COORDINATE_SECRET');

/** `track` and `gridCell` keys are per company; a `live` key is per driver. */
type KeyPurpose = 'track' | 'gridCell' | 'live';

export function deriveKey(purpose: KeyPurpose, ownerId: string): Uint8Array {
  const secret = coordinateSecret.value();
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new Error(
      `${coordinateSecret.name} must have at least ${MIN_SECRET_LENGTH} characters`,
    );
  }
  return new Uint8Array(
    hkdfSync(
      'sha256',
      secret,
      '',
      `gilog/${purpose}/${ownerId}`,
      KEY_LENGTH_BYTES,
    ),
  );
}
