import notifee from '@notifee/react-native';
import {Linking} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionsAdapter,
  SettingsPage,
} from '../phoneAdapters';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;

/** Android 12 ignores a request for fine location that does not also ask for coarse location. */
async function requestFineLocation(): Promise<PermissionStatus> {
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return statuses[ACCESS_FINE_LOCATION];
}

const PROMPTS: Record<PermissionName, () => Promise<PermissionStatus>> = {
  location: requestFineLocation,
  preciseLocation: requestFineLocation,
  backgroundLocation: () => request(ACCESS_BACKGROUND_LOCATION),
  notifications: async () => (await requestNotifications()).status,
};

const SETTINGS_PAGES: Record<SettingsPage, () => Promise<void>> = {
  app: () => openSettings('application'),
  location: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  notifications: () => openSettings('notifications'),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export const androidPermissions: PermissionsAdapter = {
  async readStates() {
    const statuses = await checkMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
      ACCESS_BACKGROUND_LOCATION,
    ]);
    // Before Android 10 the background permission is unavailable, because none is needed.
    const grantedLevel = ['granted', 'unavailable'].includes(
      statuses[ACCESS_BACKGROUND_LOCATION],
    )
      ? 'always'
      : 'whileInUse';
    return {
      location:
        statuses[ACCESS_COARSE_LOCATION] === 'granted'
          ? grantedLevel
          : 'denied',
      isLocationPrecise: statuses[ACCESS_FINE_LOCATION] === 'granted',
      isLocationEnabled: await isLocationEnabled(),
      areNotificationsEnabled:
        (await checkNotifications()).status === 'granted',
      isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    };
  },

  async requestPermission(name) {
    const status = await PROMPTS[name]();
    return status === 'granted' || status === 'denied' ? status : 'blocked';
  },

  openSettings: page => SETTINGS_PAGES[page](),
};
