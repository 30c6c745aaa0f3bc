import {memoizeUntilRejected} from '@/shared/lib/memoizeUntilRejected';
import type {SecureStorageAdapter} from '@/shared/platform/phoneAdapters';
import {decryptText, encryptText, generateKey} from '@domain/crypto/cipher';
import {base64} from '@scure/base';
import {identity} from 'es-toolkit';

const DEVICE_KEY_NAME = 'kr.gilog.app.deviceKey';

export interface RecordCodec {
  encode(json: string, ownerUid: string): string;
  decode(storedValue: string, ownerUid: string): string;
}

/** A read error propagates: a new key would make every stored record unreadable. */
async function loadDeviceKey(
  secureStorage: SecureStorageAdapter,
): Promise<Uint8Array> {
  const storedKey = await secureStorage.readSecret(DEVICE_KEY_NAME);
  if (storedKey !== null) {
    return base64.decode(storedKey);
  }
  const key = generateKey();
  await secureStorage.writeSecret(DEVICE_KEY_NAME, base64.encode(key));
  return key;
}

export function createEncryptingCodecLoader(
  secureStorage: SecureStorageAdapter,
): () => Promise<RecordCodec> {
  return memoizeUntilRejected<RecordCodec>(async () => {
    const key = await loadDeviceKey(secureStorage);
    return {
      encode: (json, ownerUid) => encryptText(json, key, ownerUid),
      decode: (storedValue, ownerUid) =>
        decryptText(storedValue, key, ownerUid),
    };
  });
}

/** For the web build, which has no keychain and records no position. */
export async function loadPlainCodec(): Promise<RecordCodec> {
  return {encode: identity, decode: identity};
}
