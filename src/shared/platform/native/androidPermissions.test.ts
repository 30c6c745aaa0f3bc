import notifee from '@notifee/react-native';
import {Linking} from 'react-native';
import {
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {androidPermissions} from './androidPermissions';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-device-info', () => ({
  isLocationEnabled: async () => true,
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

it.each([
  [
    'granted',
    'granted',
    'granted',
    {location: 'always', isLocationPrecise: true},
  ],
  ['granted', 'granted', 'unavailable', {location: 'always'}],
  ['granted', 'granted', 'denied', {location: 'whileInUse'}],
  [
    'denied',
    'granted',
    'denied',
    {location: 'whileInUse', isLocationPrecise: false},
  ],
  ['denied', 'denied', 'unavailable', {location: 'denied'}],
])(
  'reads fine %s, coarse %s and background %s as %j',
  async (fine, coarse, background, expectedStates) => {
    checkMultiple.mockResolvedValueOnce({
      [FINE]: fine,
      [COARSE]: coarse,
      [BACKGROUND]: background,
    });

    expect(await androidPermissions.readStates()).toMatchObject(expectedStates);
  },
);

it('requests fine and coarse location together', async () => {
  await androidPermissions.requestPermission('location');

  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
});

it('requests background location alone', async () => {
  await androidPermissions.requestPermission('backgroundLocation');

  expect(request).toHaveBeenCalledWith(BACKGROUND);
});

it('reports a prompt that the system no longer shows as blocked', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await androidPermissions.requestPermission('backgroundLocation')).toBe(
    'blocked',
  );
});

it("opens the phone's location switch", async () => {
  await androidPermissions.openSettings('location');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

it('opens the battery optimisation settings', async () => {
  await androidPermissions.openSettings('battery');

  expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
});
