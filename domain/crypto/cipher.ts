import {gcm} from '@noble/ciphers/aes.js';
import {concatBytes, managedNonce, randomBytes} from '@noble/ciphers/utils.js';
import {base64, utf8} from '@scure/base';

export const KEY_LENGTH_BYTES = 32;
const FORMAT_VERSION = 1;

const createCipher = managedNonce(gcm);

export function generateKey(): Uint8Array {
  return randomBytes(KEY_LENGTH_BYTES);
}

/**
 * Encrypts with AES-256-GCM and returns base64 of: version byte, nonce, ciphertext, tag.
 * `ownerId` is authenticated, so the result does not decrypt as another owner's data.
 */
export function encryptText(
  plaintext: string,
  key: Uint8Array,
  ownerId: string,
): string {
  const payload = createCipher(key, utf8.decode(ownerId)).encrypt(
    utf8.decode(plaintext),
  );
  return base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), payload));
}

/** Throws if `key` or `ownerId` differs from the one used to encrypt, or the data was altered. */
export function decryptText(
  ciphertext: string,
  key: Uint8Array,
  ownerId: string,
): string {
  const bytes = base64.decode(ciphertext);
  if (bytes[0] !== FORMAT_VERSION) {
    throw new Error(
      `ciphertext version (${bytes[0]}) must be ${FORMAT_VERSION}`,
    );
  }
  return utf8.encode(
    createCipher(key, utf8.decode(ownerId)).decrypt(bytes.subarray(1)),
  );
}
