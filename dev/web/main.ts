import {createAppRuntime} from '@/app/createAppRuntime';
import {createWebAdapters} from '@/shared/platform/web/createWebAdapters';
import {browserSessionPersistence} from 'firebase/auth';
import {mountApp} from '../../web/mountApp';
import {createEmulatorClient} from '../emulators/createEmulatorClient';
import {getPorts} from '../emulators/ports';
import {mountDevPanel} from './DevPanel';
import {createSimulatedPhone} from './simulatedPhone';

const PHONE_MODE_KEY = 'phone';

/** Opening `/?phone` makes the tab a simulated phone until it is closed. */
function isSimulatedPhone(): boolean {
  if (new URLSearchParams(location.search).has(PHONE_MODE_KEY)) {
    sessionStorage.setItem(PHONE_MODE_KEY, 'true');
  }
  return sessionStorage.getItem(PHONE_MODE_KEY) !== null;
}

// Each tab has its own sign-in, so a manager and a driver can be open side by side.
const firebase = createEmulatorClient(
  getPorts(Number(location.port)),
  browserSessionPersistence,
);
const simulatedPhone = isSimulatedPhone()
  ? createSimulatedPhone(firebase.firestore)
  : null;

mountApp(
  createAppRuntime({
    firebase,
    webUrl: location.origin,
    platform: simulatedPhone?.platform ?? createWebAdapters(),
    phone: simulatedPhone?.phone ?? null,
  }),
);
if (simulatedPhone) {
  mountDevPanel(simulatedPhone);
}
