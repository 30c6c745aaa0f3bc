import {NativeModules} from 'react-native';

const METHOD_NAMES = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'cancelNotification',
  'createChannel',
  'displayNotification',
  'getInitialNotification',
  'removeListeners',
  'setNotificationCategories',
  'stopForegroundService',
];

/** Replaces only Notifee's native half, so its JavaScript still validates each option. Import it before Notifee. */
export const notifeeModule = Object.fromEntries(
  METHOD_NAMES.map(name => [name, jest.fn(async () => null)]),
);

NativeModules.NotifeeApiModule = {...notifeeModule, ANDROID_API_LEVEL: 35};

beforeEach(() => jest.clearAllMocks());

export const IDLE_STATUS = {
  title: 'Ready to drive',
  body: 'Start the trip when you set off',
  channelName: 'Trip status',
  action: {id: 'startTrip', title: 'Start trip'},
  progress: null,
  isForegroundService: false,
};

export const RECORDING_STATUS = {
  ...IDLE_STATUS,
  title: 'Recording',
  action: {id: 'stopTrip', title: 'Stop trip'},
  progress: {startedAt: 1_800_000_000_000, distanceText: '3.2 km'},
  isForegroundService: true,
};

export function listDisplayedNotifications() {
  return notifeeModule.displayNotification.mock.calls.map(
    ([notification]) => notification,
  );
}
