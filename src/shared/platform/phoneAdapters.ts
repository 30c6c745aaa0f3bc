import type {GpsFix} from '@domain/model/track';
import type {EpochMs} from '@domain/time/units';
import type {Unsubscribe} from './adapters';

export interface SecureStorageAdapter {
  /** Resolves to `null` only if no secret is stored, and rejects if the store cannot be read. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
}

export interface AppStateAdapter {
  isActive(): boolean;
  /** Reports each move to the foreground or the background. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface ClockAdapter {
  getTime(): EpochMs;
  /** Ticks also while the phone is locked. At most one interval can run. */
  startInterval(onTick: () => void, intervalMs: number): Unsubscribe;
}

export interface LocationObserver {
  /** Resolves once the fix has been processed. */
  onFix(fix: GpsFix): Promise<void>;
  /** The signal is lost, location is switched off, or the permission is revoked. */
  onError(): void;
}

export interface LocationAdapter {
  /** Reports about one fix a second. At most one watch can run. */
  watchPosition(observer: LocationObserver): Unsubscribe;
}

export interface PermissionStates {
  location: 'always' | 'whileInUse' | 'denied';
  isLocationPrecise: boolean;
  /** The phone's own location switch. */
  isLocationEnabled: boolean;
  areNotificationsEnabled: boolean;
  /** Android may stop the foreground service to save power. Always false on iOS. */
  isBatteryOptimized: boolean;
}

export type PermissionName =
  'location' | 'preciseLocation' | 'backgroundLocation' | 'notifications';

/** `blocked` means that the system no longer shows its prompt. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export type SettingsPage = 'app' | 'location' | 'notifications' | 'battery';

export interface PermissionsAdapter {
  readStates(): Promise<PermissionStates>;
  requestPermission(name: PermissionName): Promise<PermissionResult>;
  openSettings(page: SettingsPage): Promise<void>;
}

export const NOTIFICATION_ACTION_IDS = ['startTrip', 'stopTrip'] as const;
export type NotificationActionId = (typeof NOTIFICATION_ACTION_IDS)[number];

interface NotificationText {
  title: string;
  body: string;
  /** Android lists the notification under this name in its settings. */
  channelName: string;
}

export interface MessageNotification extends NotificationText {
  /** A message replaces an earlier one with the same id. */
  id: string;
}

/** The trip control in the status bar. */
export interface StatusNotification extends NotificationText {
  action: {id: NotificationActionId; title: string};
  /** Only Android shows it: iOS has no notification that updates in place. */
  progress: {startedAt: EpochMs; distanceText: string} | null;
  /** On Android it keeps the process and its location updates running. It needs the location permission. */
  isForegroundService: boolean;
}

export interface NotificationsAdapter {
  /** Replaces the status notification, or removes it. Calls must not overlap. */
  setStatus(status: StatusNotification | null): Promise<void>;
  showMessage(message: MessageNotification): Promise<void>;
  cancelMessage(id: string): Promise<void>;
  /** An action can start the process, which then runs until the listener resolves. */
  subscribeToActions(
    listener: (actionId: NotificationActionId) => Promise<void>,
  ): Unsubscribe;
}

/** The adapters for recording trips and sharing the location. The web build has none. */
export interface PhoneAdapters {
  appState: AppStateAdapter;
  clock: ClockAdapter;
  location: LocationAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  secureStorage: SecureStorageAdapter;
}
