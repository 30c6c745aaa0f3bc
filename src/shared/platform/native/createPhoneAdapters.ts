import type {PhoneAdapters} from '../phoneAdapters';
import {nativeSecureStorage} from './nativeSecureStorage';

export function createPhoneAdapters(): PhoneAdapters {
  return {secureStorage: nativeSecureStorage};
}
