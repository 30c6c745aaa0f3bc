import {createApiClient, type ApiClient} from '@/shared/api/apiClient';
import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {generateId} from '@domain/model/generateId';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {TEST_PASSWORD} from '../fixtures/testLogins';
import {createEmulatorClient, type ClientPorts} from './createEmulatorClient';

export interface UserClient extends FirebaseClient {
  callApi: ApiClient;
}

/** Returns the app's own Firebase and callable clients, signed in as `user` or signed out. */
export async function createUserClient(
  ports: ClientPorts,
  user?: {email: string},
): Promise<UserClient> {
  const firebase = createEmulatorClient(
    ports,
    inMemoryPersistence,
    generateId(),
  );
  if (user) {
    await signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);
  }
  return {...firebase, callApi: createApiClient(firebase.functions)};
}
