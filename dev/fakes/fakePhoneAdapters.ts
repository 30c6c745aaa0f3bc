import type {PhoneAdapters} from '@/shared/platform/phoneAdapters';
import {createFakeStorage} from './fakeStorage';

export function createFakePhoneAdapters(): PhoneAdapters {
  const keychain = createFakeStorage();
  return {
    secureStorage: {
      readSecret: keychain.getItem,
      writeSecret: keychain.setItem,
    },
  };
}
