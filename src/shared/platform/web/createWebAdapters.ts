import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PlatformAdapters} from '../adapters';
import {webConnectivity} from './webConnectivity';
import {webFilePicker} from './webFilePicker';
import {webSharing} from './webSharing';

export function createWebAdapters(): PlatformAdapters {
  return {
    storage: createAsyncStorage('gilog'),
    connectivity: webConnectivity,
    device: {
      getDeviceId: () => 'web',
      getLanguage: () => (navigator.language.startsWith('ko') ? 'ko' : 'en'),
    },
    sharing: webSharing,
    filePicker: webFilePicker,
  };
}
