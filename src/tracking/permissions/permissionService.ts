import type {
  PermissionName,
  PermissionStates,
  PhoneAdapters,
  SettingsPage,
} from '@/shared/platform/phoneAdapters';
import {isEqual} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PermissionIssue} from './permissionIssues';

const REMEDIES: Record<
  PermissionIssue,
  {permission?: PermissionName; settingsPage: SettingsPage}
> = {
  locationDisabled: {settingsPage: 'location'},
  locationDenied: {permission: 'location', settingsPage: 'app'},
  locationApproximate: {permission: 'preciseLocation', settingsPage: 'app'},
  backgroundDenied: {permission: 'backgroundLocation', settingsPage: 'app'},
  notificationsDenied: {
    permission: 'notifications',
    settingsPage: 'notifications',
  },
  batteryOptimized: {settingsPage: 'battery'},
};

interface PermissionState {
  states: PermissionStates | null;
}

export interface PermissionService {
  store: StoreApi<PermissionState>;
  refresh(): Promise<PermissionStates>;
  /** Shows the system's prompt, or opens the settings page if the system has none to show. */
  resolveIssue(issue: PermissionIssue): Promise<void>;
  /** Shows the system's prompt if it has one. It never opens the settings. */
  requestNotifications(): Promise<void>;
  dispose(): void;
}

export function createPermissionService({
  permissions,
  appState,
}: PhoneAdapters): PermissionService {
  const store = createStore<PermissionState>(() => ({states: null}));

  async function refresh(): Promise<PermissionStates> {
    const states = await permissions.readStates();
    if (!isEqual(states, store.getState().states)) {
      store.setState({states});
    }
    return states;
  }

  refresh().catch(console.warn);

  return {
    store,
    refresh,

    async resolveIssue(issue) {
      const {permission, settingsPage} = REMEDIES[issue];
      if (
        !permission ||
        (await permissions.requestPermission(permission)) === 'blocked'
      ) {
        await permissions.openSettings(settingsPage);
      }
      await refresh();
    },

    async requestNotifications() {
      if (!store.getState().states?.areNotificationsEnabled) {
        await permissions.requestPermission('notifications');
        await refresh();
      }
    },
    // The system reports no change, but the user has to leave the app to make one.
    dispose: appState.subscribe(() => refresh().catch(console.warn)),
  };
}
