import {Platform} from 'react-native';
import type {PhoneAdapters} from '../phoneAdapters';
import {androidPermissions} from './androidPermissions';
import {createAndroidStatusBar} from './androidStatusBar';
import {iosPermissions} from './iosPermissions';
import {createIosStatusBar} from './iosStatusBar';
import {nativeAppState} from './nativeAppState';
import {nativeClock} from './nativeClock';
import {createNativeLocation} from './nativeLocation';
import {createNativeNotifications} from './nativeNotifications';
import {nativeSecureStorage} from './nativeSecureStorage';

export function createPhoneAdapters(): PhoneAdapters {
  const isAndroid = Platform.OS === 'android';
  return {
    appState: nativeAppState,
    clock: nativeClock,
    location: createNativeLocation(),
    notifications: createNativeNotifications(
      isAndroid ? createAndroidStatusBar() : createIosStatusBar(),
    ),
    permissions: isAndroid ? androidPermissions : iosPermissions,
    secureStorage: nativeSecureStorage,
  };
}
