import {createApiClient, type ApiClient} from '@/shared/api/apiClient';
import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {createCurrentUser, type CurrentUser} from '@/shared/auth/currentUser';
import {
  createSessionService,
  type SessionService,
} from '@/shared/auth/sessionService';
import {
  createConnectionService,
  type ConnectionService,
} from '@/shared/connection/connectionService';
import {createI18n} from '@/shared/i18n/createI18n';
import {
  createOutboxService,
  type OutboxService,
} from '@/shared/outbox/outboxService';
import {
  createEncryptingCodecLoader,
  loadPlainCodec,
} from '@/shared/outbox/recordCodec';
import {createUserStorage, type UserStorage} from '@/shared/outbox/userStorage';
import type {PlatformAdapters} from '@/shared/platform/adapters';
import type {PhoneAdapters} from '@/shared/platform/phoneAdapters';
import {
  createPreferencesService,
  type PreferencesService,
} from '@/shared/preferences/preferencesService';
import {
  createQueryRegistry,
  type QueryRegistry,
} from '@/shared/query/queryRegistry';
import {
  createToastService,
  type ToastService,
} from '@/shared/toast/toastService';
import {memoize} from 'es-toolkit';
import type {i18n} from 'i18next';

/** What an entry point passes in. */
export interface AppEnvironment {
  firebase: FirebaseClient;
  /** The origin of the web build, which invite links point to. */
  webUrl: string;
  platform: PlatformAdapters;
  phone: PhoneAdapters | null;
}

/** The app's state and clients. They run without React, and no module holds one as a singleton. */
export interface Services extends AppEnvironment {
  callApi: ApiClient;
  currentUser: CurrentUser;
  queries: QueryRegistry;
  session: SessionService;
  connection: ConnectionService;
  outbox: OutboxService;
  getUserStorage(uid: string): UserStorage;
  preferences: PreferencesService;
  toasts: ToastService;
  i18n: i18n;
  dispose(): void;
}

export function createServices(environment: AppEnvironment): Services {
  const {firebase, platform, phone} = environment;
  const callApi = createApiClient(firebase.functions);
  // A browser's storage can outlive its sign-in, so only a phone remembers the user.
  const currentUser = createCurrentUser(
    firebase.auth,
    phone && platform.storage,
  );
  const queries = createQueryRegistry(
    firebase.firestore,
    currentUser,
    platform.storage,
  );
  const session = createSessionService(firebase.auth, currentUser, queries);
  const connection = createConnectionService(
    firebase.firestore,
    currentUser,
    platform.connectivity,
  );
  const preferences = createPreferencesService(platform.storage);
  const loadCodec = phone
    ? createEncryptingCodecLoader(phone.secureStorage)
    : loadPlainCodec;
  const getUserStorage = memoize((uid: string) =>
    createUserStorage(platform.storage, loadCodec, uid),
  );
  const outbox = createOutboxService({
    currentUser,
    callApi,
    connection,
    device: platform.device,
    getUserStorage,
  });

  return {
    ...environment,
    callApi,
    currentUser,
    queries,
    session,
    connection,
    outbox,
    getUserStorage,
    preferences,
    toasts: createToastService(),
    i18n: createI18n(preferences, session, platform.device),
    dispose() {
      outbox.dispose();
      connection.dispose();
      session.dispose();
      currentUser.dispose();
    },
  };
}
