import {createAppRuntime} from '@/app/createAppRuntime';
import {createEmulatorClient} from '@dev/emulators/createEmulatorClient';
import {createFakePhoneAdapters} from '@dev/fakes/fakePhoneAdapters';
import {createFakePlatformAdapters} from '@dev/fakes/fakePlatformAdapters';
import {startNetworkProxy} from '@dev/fakes/networkProxy';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {mapValues, noop, once} from 'es-toolkit';
import {deleteApp} from 'firebase/app';
import {
  getReactNativePersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {registerCleanup} from './cleanup';
import {TEST_PORTS} from './emulators';
import {recoverCorruptStreams} from './listenStreamRecovery';

export const TEST_WEB_URL = 'https://gilog.example.com';

/** Returns a phone with fake adapters, or a browser if `isPhone` is false. Its storage outlives an app process. */
export async function createTestDevice({isPhone = true, language = 'en'} = {}) {
  const platform = createFakePlatformAdapters(language);
  const network = await startNetworkProxy(TEST_PORTS);
  registerCleanup(network.close);

  return {
    platform,
    phone: isPhone ? createFakePhoneAdapters() : null,
    /** `network.setIsBlocked(true)` alone is Wi-Fi without internet access. */
    network,
    setAirplaneMode(isEnabled) {
      network.setIsBlocked(isEnabled);
      platform.connectivity.setIsConnected(!isEnabled);
    },
  };
}

/** Promise callbacks outlive `dispose`. A dead process must not reach storage, so its calls never settle. */
function bindToProcess(storage, signal) {
  return mapValues(
    storage,
    method =>
      (...args) =>
        signal.aborted ? new Promise(noop) : method(...args),
  );
}

/** Starts an app process without screens on `device`, and signs in if `user` is given. `kill` is process death. */
export async function startRuntime(device, user) {
  const {phone, network} = device;
  const processLifetime = new AbortController();
  const platform = {
    ...device.platform,
    storage: bindToProcess(device.platform.storage, processLifetime.signal),
  };
  const firebase = createEmulatorClient(
    network.ports,
    getReactNativePersistence(platform.storage),
    platform.device.getDeviceId(),
  );
  const stopRecovery = recoverCorruptStreams(firebase.firestore);
  const runtime = createAppRuntime({
    firebase,
    webUrl: TEST_WEB_URL,
    platform,
    phone,
  });
  const kill = once(async () => {
    processLifetime.abort();
    stopRecovery();
    runtime.dispose();
    await deleteApp(firebase.app);
  });
  registerCleanup(kill);

  if (user) {
    await signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);
  }
  return {...runtime, kill};
}
