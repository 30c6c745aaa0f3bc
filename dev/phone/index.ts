// Hermes has no crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import {startPhoneApp} from '@/app/startPhoneApp';
import {createEmulatorClient} from '../emulators/createEmulatorClient';
import {DEV_PORT_BASE, getLoopbackUrl, getPorts} from '../emulators/ports';

const ports = getPorts(DEV_PORT_BASE);

startPhoneApp(
  persistence => createEmulatorClient(ports, persistence),
  getLoopbackUrl(ports.web),
);
