import type {KeyValueStorage} from '@/shared/platform/adapters';
import {onAuthStateChanged, type Auth} from 'firebase/auth';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {SessionUser} from './session';

const STORAGE_KEY = 'lastUser';

export interface CurrentUser {
  /** `undefined` until it is known, and `null` while signed out. It changes only with the uid. */
  store: StoreApi<SessionUser | null | undefined>;
  dispose(): void;
}

/**
 * At launch, Firebase Auth reports its user only after a request that takes 60 s to fail on a
 * network that does not respond. With `storage`, the last user is assumed until then.
 */
export function createCurrentUser(
  auth: Auth,
  storage: KeyValueStorage | null,
): CurrentUser {
  const store = createStore<SessionUser | null | undefined>(() => undefined);

  async function restoreLastUser(): Promise<void> {
    const storedUser = await storage?.getItem(STORAGE_KEY);
    if (storedUser && store.getState() === undefined) {
      store.setState(JSON.parse(storedUser), true);
    }
  }

  async function applyUser(user: SessionUser | null): Promise<void> {
    if (!user) {
      store.setState(null, true);
      await storage?.removeItem(STORAGE_KEY);
    } else if (user.uid !== store.getState()?.uid) {
      store.setState(user, true);
      await storage?.setItem(STORAGE_KEY, JSON.stringify(user));
    }
  }

  restoreLastUser().catch(console.warn);

  return {
    store,
    dispose: onAuthStateChanged(auth, user =>
      applyUser(user && {uid: user.uid, email: user.email ?? ''}).catch(
        console.warn,
      ),
    ),
  };
}
