import type {KeyValueStorage} from '@/shared/platform/adapters';
import {LANGUAGES} from '@domain/model/member';
import {object, string, type InferType} from 'yup';
import {createStore, type StoreApi} from 'zustand/vanilla';

const STORAGE_KEY = 'preferences/v1';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const NAVIGATION_APPS = ['kakao', 'naver', 'tmap', 'system'] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

const preferencesSchema = object({
  theme: string().oneOf(THEME_PREFERENCES).default('system'),
  /** `null` follows the member's language, else the device's. */
  language: string().oneOf(LANGUAGES).nullable().default(null),
  /** `null` until the driver has chosen one. */
  navigationApp: string().oneOf(NAVIGATION_APPS).nullable().default(null),
});

/** Choices that belong to this device, whoever is signed in. */
export type Preferences = InferType<typeof preferencesSchema>;

export interface PreferencesService {
  store: StoreApi<Preferences>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesService(
  storage: KeyValueStorage,
): PreferencesService {
  const store = createStore<Preferences>(() => preferencesSchema.getDefault());
  const initialLoad = storage
    .getItem(STORAGE_KEY)
    .then(json =>
      store.setState(preferencesSchema.validateSync(JSON.parse(json ?? '{}'))),
    )
    .catch(console.warn);

  return {
    store,
    async updatePreferences(changes) {
      await initialLoad;
      store.setState(changes);
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
