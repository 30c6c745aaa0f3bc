import '@tests/support/native/nativeModules';
import {listDisplayedNotifications} from '@tests/support/native/notifeeModule';

import {startPhoneApp} from '@/app/startPhoneApp';
import {createEmulatorClient} from '@dev/emulators/createEmulatorClient';
import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {buildDriveFixes} from '@dev/fixtures/gpsFixes';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {EventType} from '@notifee/react-native';
import {render} from '@testing-library/react-native';
import {readStoredDocuments} from '@tests/support/database';
import {TEST_PORTS} from '@tests/support/emulators';
import {createTestCompany} from '@tests/support/testCompany';
import {TEST_WEB_URL} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';
import {deleteApp} from 'firebase/app';
import {signInWithEmailAndPassword, signOut} from 'firebase/auth';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  NativeModules,
} from 'react-native';

// Only Metro compiles a style sheet.
jest.mock('../../global.css', () => ({}));

let firebase, PhoneApp;

beforeAll(() => {
  AppState.currentState = 'active';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  startPhoneApp(persistence => {
    firebase = createEmulatorClient(TEST_PORTS, persistence);
    return firebase;
  }, TEST_WEB_URL);
  const [, getComponent] = registerComponent.mock.lastCall;
  PhoneApp = getComponent();
});

afterEach(() => signOut(firebase.auth));
afterAll(() => deleteApp(firebase.app));

function pressNotificationAction(id) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.ACTION_PRESS,
    detail: {pressAction: {id}},
  });
}

function emitFix({lat, lng, accuracyM, speedMps, timestampMs}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: accuracyM,
      speed: speedMps,
    },
    timestamp: timestampMs,
  });
}

it("shows the sign-in screen in the device's language", async () => {
  const view = await render(<PhoneApp />);

  expect(await view.findByRole('button', {name: '로그인'})).toBeOnTheScreen();
});

it('logs a trip from native events while no screen is mounted', async () => {
  const {company, driver} = await createTestCompany();
  await signInWithEmailAndPassword(firebase.auth, driver.email, TEST_PASSWORD);
  await waitUntil(() => expect(listDisplayedNotifications()).not.toEqual([]));

  pressNotificationAction('startTrip');
  await waitUntil(() =>
    expect(NativeModules.RNCGeolocation.startObserving).toHaveBeenCalled(),
  );
  buildDriveFixes(SEOUL_CITY_HALL, Date.now(), {distanceM: 500}).forEach(
    emitFix,
  );
  pressNotificationAction('stopTrip');

  await waitUntil(async () =>
    expect(await readStoredDocuments('trips', company.id)).toMatchObject([
      {status: 'finished', distanceKm: 0.5},
    ]),
  );
});
