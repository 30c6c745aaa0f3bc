import {initializeApp} from 'firebase-admin/app';
import {getMetadataEnvironment} from './metadataEnvironment';
import {EMULATOR_PROJECT_ID, LOOPBACK_HOST, type Ports} from './ports';

/** Points this process's Admin SDK at the emulators. */
export function connectAdminSdk(ports: Ports): void {
  Object.assign(process.env, getMetadataEnvironment(ports), {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  initializeApp({projectId: EMULATOR_PROJECT_ID});
}
