import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PlatformAdapters} from '../adapters';
import {createNativeConnectivity} from './nativeConnectivity';
import {nativeDevice} from './nativeDevice';
import {nativeFilePicker} from './nativeFilePicker';
import {nativeSharing} from './nativeSharing';

export function createNativeAdapters(): PlatformAdapters {
  return {
    storage: createAsyncStorage('gilog'),
    connectivity: createNativeConnectivity(),
    device: nativeDevice,
    sharing: nativeSharing,
    filePicker: nativeFilePicker,
  };
}
