import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorageAdapter} from '../phoneAdapters';

export const nativeSecureStorage: SecureStorageAdapter = {
  async readSecret(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },

  async writeSecret(name, value) {
    // Recording continues while the phone is locked, so reading must need no authentication.
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain did not store ${name}`);
    }
  },
};
