import type {Unsubscribe} from '@/shared/platform/adapters';
import type {QueryRegistry} from '@/shared/query/queryRegistry';
import {signOut, type Auth} from 'firebase/auth';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CurrentUser} from './currentUser';
import type {Session} from './session';
import {watchMembership} from './watchMembership';

export interface SessionService {
  store: StoreApi<Session>;
  /** Loads the membership again after the `unreachable` status. */
  retry(): void;
  /** Registers work that needs the user's credentials and must run before sign-out. It must be bounded in time. */
  addSignOutTask(task: () => Promise<void>): Unsubscribe;
  signOut(): Promise<void>;
  dispose(): void;
}

export function createSessionService(
  auth: Auth,
  currentUser: CurrentUser,
  queries: QueryRegistry,
): SessionService {
  const store = createStore<Session>(() => ({status: 'loading'}));
  const signOutTasks = new Set<() => Promise<void>>();
  let stopWatchingMembership: Unsubscribe | null = null;

  function loadSession(): void {
    const user = currentUser.store.getState();
    stopWatchingMembership?.();
    stopWatchingMembership = null;
    if (!user) {
      store.setState({status: 'signedOut'}, true);
      queries.clear().catch(console.warn);
      return;
    }
    // The sign-in screen stays until the membership is known, so that navigation keeps the requested URL.
    if (store.getState().status !== 'signedOut') {
      store.setState({status: 'loading'}, true);
    }
    stopWatchingMembership = watchMembership(auth, user, queries, session =>
      store.setState(session, true),
    );
  }

  const stopWatchingUser = currentUser.store.subscribe(loadSession);

  return {
    store,
    retry: loadSession,

    addSignOutTask(task) {
      signOutTasks.add(task);
      return () => signOutTasks.delete(task);
    },

    async signOut() {
      await Promise.all([...signOutTasks].map(task => task()));
      await signOut(auth);
    },

    dispose() {
      stopWatchingUser();
      stopWatchingMembership?.();
    },
  };
}
