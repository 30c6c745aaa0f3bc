import type {Unsubscribe} from '@/shared/platform/adapters';
import type {
  PermissionStates,
  PhoneAdapters,
  StatusNotification,
} from '@/shared/platform/phoneAdapters';
import type {Services} from '@/shared/services/createServices';
import {isEqual} from 'es-toolkit';
import pLimit from 'p-limit';
import type {TrackingServices} from '../createTracking';
import {buildStatusNotification} from './buildStatusNotification';

interface DisplayedStatus {
  notification: StatusNotification | null;
  /** A notification that was posted before the permission was granted has to be posted again. */
  areNotificationsEnabled: boolean;
  /** Opening the app restores a notification that was cleared, or that iOS removed on a tap. */
  isAppActive: boolean;
}

/** Runs the location watcher and the foreground service while recording or sharing, and keeps the status bar current. */
export function runBackgroundTracking(
  {session, outbox, i18n}: Services,
  {appState, notifications}: PhoneAdapters,
  {recordingStore, permissions, location, sharing}: TrackingServices,
): Unsubscribe {
  // An update that overtook the removal would start the service again.
  const runExclusive = pLimit(1);
  let displayedStatus: DisplayedStatus | null = null;
  let isTracking = false;
  let finalSyncCount = 0;
  let isDisposed = false;

  function buildNotification(
    states: PermissionStates,
  ): StatusNotification | null {
    // Android 14 ends the process if a location service starts in the background or without the permission.
    const canRunService =
      states.location !== 'denied' &&
      (appState.isActive() ||
        displayedStatus?.notification?.isForegroundService === true);
    const isForegroundService =
      (isTracking || finalSyncCount > 0) && canRunService;
    const showsControl =
      states.areNotificationsEnabled &&
      session.store.getState().status === 'active';
    return isForegroundService || showsControl
      ? buildStatusNotification(i18n.t, {
          recording: recordingStore.getState().recording,
          isSharing: sharing.store.getState().isSharing,
          permissions: states,
          isForegroundService,
        })
      : null;
  }

  async function displayStatus(): Promise<void> {
    const {states} = permissions.store.getState();
    if (
      !states ||
      !recordingStore.getState().isRestored ||
      session.store.getState().status === 'loading'
    ) {
      return;
    }
    const status = {
      notification: buildNotification(states),
      areNotificationsEnabled: states.areNotificationsEnabled,
      isAppActive: appState.isActive(),
    };
    if (!isEqual(status, displayedStatus)) {
      await notifications.setStatus(status.notification);
      displayedStatus = status;
    }
  }

  /** Without the service, Android suspends JavaScript before the last requests are sent. */
  async function runFinalSync(): Promise<void> {
    finalSyncCount++;
    await Promise.allSettled([outbox.flush(), sharing.flush()]);
    finalSyncCount--;
    update();
  }

  function update(): void {
    if (isDisposed) {
      return;
    }
    const wasTracking = isTracking;
    isTracking =
      recordingStore.getState().recording !== null ||
      sharing.store.getState().isSharing;
    location.setIsEnabled(isTracking);
    if (wasTracking && !isTracking) {
      void runFinalSync();
    }
    runExclusive(displayStatus).catch(console.warn);
  }

  const subscriptions = [
    recordingStore,
    sharing.store,
    permissions.store,
    session.store,
    appState,
  ].map(source => source.subscribe(update));
  i18n.on('languageChanged', update);

  return () => {
    isDisposed = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    i18n.off('languageChanged', update);
  };
}
