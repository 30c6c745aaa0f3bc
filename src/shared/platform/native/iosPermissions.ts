import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionResult,
  PermissionsAdapter,
} from '../phoneAdapters';

const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'TripRecording';

/** iOS shows each prompt once and then reports `blocked`, so only the status before it tells whether one will show. */
async function showPrompt(
  currentStatus: PermissionStatus,
  requestStatus: () => Promise<PermissionStatus>,
): Promise<PermissionResult> {
  if (currentStatus === 'blocked' || currentStatus === 'unavailable') {
    return 'blocked';
  }
  return (await requestStatus()) === 'granted' ? 'granted' : 'denied';
}

const PROMPTS: Record<PermissionName, () => Promise<PermissionResult>> = {
  location: async () =>
    showPrompt(await check(LOCATION_WHEN_IN_USE), () =>
      request(LOCATION_WHEN_IN_USE),
    ),
  preciseLocation: async () =>
    (await requestLocationAccuracy({purposeKey: ACCURACY_PURPOSE_KEY})) ===
    'full'
      ? 'granted'
      : 'denied',
  backgroundLocation: async () =>
    showPrompt(await check(LOCATION_ALWAYS), () => request(LOCATION_ALWAYS)),
  notifications: async () =>
    showPrompt(
      (await checkNotifications()).status,
      async () => (await requestNotifications(['alert', 'sound'])).status,
    ),
};

export const iosPermissions: PermissionsAdapter = {
  async readStates() {
    const isGranted = (await check(LOCATION_WHEN_IN_USE)) === 'granted';
    const grantedLevel =
      (await check(LOCATION_ALWAYS)) === 'granted' ? 'always' : 'whileInUse';
    return {
      location: isGranted ? grantedLevel : 'denied',
      // checkLocationAccuracy rejects without the location permission.
      isLocationPrecise:
        isGranted && (await checkLocationAccuracy()) === 'full',
      isLocationEnabled: await isLocationEnabled(),
      areNotificationsEnabled:
        (await checkNotifications()).status === 'granted',
      isBatteryOptimized: false,
    };
  },

  requestPermission: name => PROMPTS[name](),

  // An app may link only to its own pages.
  openSettings: page =>
    openSettings(page === 'notifications' ? 'notifications' : 'application'),
};
