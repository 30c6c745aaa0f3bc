import type {
  PermissionName,
  PermissionResult,
  PermissionsAdapter,
  PermissionStates,
  SettingsPage,
} from '@/shared/platform/phoneAdapters';
import {createStore, type StoreApi} from 'zustand/vanilla';

const GRANTS: Record<PermissionName, Partial<PermissionStates>> = {
  location: {location: 'whileInUse'},
  preciseLocation: {isLocationPrecise: true},
  backgroundLocation: {location: 'always'},
  notifications: {areNotificationsEnabled: true},
};

export interface FakePermissions extends PermissionsAdapter {
  /** The phone's settings. Everything is allowed at first. */
  store: StoreApi<PermissionStates>;
  openedSettingsPages: SettingsPage[];
  /** Sets the answer to later prompts, which is `granted` at first. */
  setPromptResult(result: PermissionResult): void;
}

export function createFakePermissions(): FakePermissions {
  const store = createStore<PermissionStates>(() => ({
    location: 'always',
    isLocationPrecise: true,
    isLocationEnabled: true,
    areNotificationsEnabled: true,
    isBatteryOptimized: false,
  }));
  const openedSettingsPages: SettingsPage[] = [];
  let promptResult: PermissionResult = 'granted';

  return {
    store,
    openedSettingsPages,
    readStates: async () => store.getState(),
    async requestPermission(name) {
      if (promptResult === 'granted') {
        store.setState(GRANTS[name]);
      }
      return promptResult;
    },
    async openSettings(page) {
      openedSettingsPages.push(page);
    },
    setPromptResult(result) {
      promptResult = result;
    },
  };
}
