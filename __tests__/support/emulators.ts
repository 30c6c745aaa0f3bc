import {connectAdminSdk} from '@dev/emulators/connectAdminSdk';
import {readTestPorts} from '@dev/emulators/readPorts';

export const TEST_PORTS = readTestPorts();

connectAdminSdk(TEST_PORTS);
