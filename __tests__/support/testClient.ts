import {createUserClient} from '@dev/emulators/createUserClient';
import {deleteApp} from 'firebase/app';
import {registerCleanup} from './cleanup';
import {TEST_PORTS} from './emulators';

/** Returns `{callApi, firestore, auth}`, signed in as `user` or signed out. */
export async function createTestClient(user) {
  const client = await createUserClient(TEST_PORTS, user);
  registerCleanup(() => deleteApp(client.app));
  return client;
}
