import {createApiClient} from '@/shared/api/apiClient';
import {createEmulatorClient} from '@dev/emulators/createEmulatorClient';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {generateId} from '@domain/model/generateId';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {registerCleanup} from './cleanup';
import {TEST_PORTS} from './emulators';

/** Returns the app's own Firebase and callable clients, signed in as `user` or signed out. */
export async function createTestClient(user) {
  const firebase = createEmulatorClient(
    TEST_PORTS,
    inMemoryPersistence,
    generateId(),
  );
  registerCleanup(() => deleteApp(firebase.app));
  if (user) {
    await signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);
  }
  return {...firebase, callApi: createApiClient(firebase.functions)};
}

/** Returns the fields that the outbox adds to an operation of `member`. */
export function buildOperationFields(member, overrides = {}) {
  return {
    operationId: generateId(),
    ownerUid: member.id,
    queuedAt: Date.now(),
    ...overrides,
  };
}
