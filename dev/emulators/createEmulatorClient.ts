import {
  createFirebaseClient,
  type FirebaseClient,
} from '@/shared/api/firebaseClient';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {
  EMULATOR_PROJECT_ID,
  getLoopbackUrl,
  LOOPBACK_HOST,
  type Ports,
} from './ports';

export type ClientPorts = Pick<Ports, 'auth' | 'firestore' | 'functions'>;

export function createEmulatorClient(
  ports: ClientPorts,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const firebase = createFirebaseClient(
    {projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator'},
    persistence,
    appName,
  );
  connectAuthEmulator(firebase.auth, getLoopbackUrl(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, ports.functions);
  return firebase;
}
