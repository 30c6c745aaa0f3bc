import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import {iosPermissions} from './iosPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-device-info', () => ({
  isLocationEnabled: async () => true,
}));

beforeEach(() => jest.clearAllMocks());

function setStatuses(whenInUse, always) {
  check.mockImplementation(async permission =>
    permission === 'ios.permission.LOCATION_ALWAYS' ? always : whenInUse,
  );
}

it.each([
  ['granted', 'granted', 'always'],
  ['granted', 'blocked', 'whileInUse'],
  ['denied', 'denied', 'denied'],
])(
  'reads when-in-use %s and always %s as %s',
  async (whenInUse, always, location) => {
    setStatuses(whenInUse, always);

    expect(await iosPermissions.readStates()).toMatchObject({location});
  },
);

it('reads reduced accuracy as not precise', async () => {
  setStatuses('granted', 'granted');
  checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await iosPermissions.readStates()).toMatchObject({
    isLocationPrecise: false,
  });
});

it('does not check the accuracy without the location permission', async () => {
  setStatuses('blocked', 'blocked');

  await iosPermissions.readStates();

  expect(checkLocationAccuracy).not.toHaveBeenCalled();
});

it('reports a prompt that the user has just declined as denied', async () => {
  setStatuses('denied', 'denied');
  request.mockResolvedValueOnce('blocked');

  expect(await iosPermissions.requestPermission('location')).toBe('denied');
});

it('reports a prompt that was declined earlier as blocked', async () => {
  setStatuses('granted', 'blocked');

  expect(await iosPermissions.requestPermission('backgroundLocation')).toBe(
    'blocked',
  );
});

it('requests full accuracy with the purpose key of Info.plist', async () => {
  await iosPermissions.requestPermission('preciseLocation');

  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'TripRecording',
  });
});
