import {LANGUAGES} from '@domain/model/member';
import {getUniqueIdSync} from 'react-native-device-info';
import {findBestLanguageTag} from 'react-native-localize';
import type {DeviceAdapter} from '../adapters';

export const nativeDevice: DeviceAdapter = {
  getDeviceId: getUniqueIdSync,
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
