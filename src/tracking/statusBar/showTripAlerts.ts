import type {Unsubscribe} from '@/shared/platform/adapters';
import type {
  NotificationsAdapter,
  PermissionStates,
} from '@/shared/platform/phoneAdapters';
import type {i18n as I18n} from 'i18next';
import type {TrackingServices} from '../createTracking';
import {
  findLocationIssue,
  type LocationIssue,
} from '../permissions/permissionIssues';
import type {RecordingState} from '../recording/recordingState';

const NOTIFICATION_ID = 'tripAlert';

type TripAlert = LocationIssue | 'storageFailure' | 'idle';

/** Returns the most urgent reason why the running trip needs the driver's attention. */
export function findTripAlert(
  {recording, hasStorageFailure}: RecordingState,
  permissions: PermissionStates | null,
): TripAlert | null {
  if (hasStorageFailure) {
    return 'storageFailure';
  }
  if (!recording || !permissions) {
    return null;
  }
  return findLocationIssue(permissions) ?? (recording.isIdle ? 'idle' : null);
}

/** Notifies once when an alert begins, and removes the notification when it ends. */
export function showTripAlerts(
  i18n: I18n,
  notifications: NotificationsAdapter,
  {recordingStore, permissions}: TrackingServices,
): Unsubscribe {
  // It is unknown at first, because an earlier process may have left its notification.
  let currentAlert: TripAlert | null | undefined;

  function displayAlert(alert: TripAlert | null): Promise<void> {
    return alert
      ? notifications.showMessage({
          id: NOTIFICATION_ID,
          title: i18n.t(`tracking.issues.${alert}.title`),
          body: i18n.t(`tracking.issues.${alert}.notice`),
          channelName: i18n.t('tracking.channels.messages'),
        })
      : notifications.cancelMessage(NOTIFICATION_ID);
  }

  function update(): void {
    const alert = findTripAlert(
      recordingStore.getState(),
      permissions.store.getState().states,
    );
    if (alert !== currentAlert) {
      currentAlert = alert;
      displayAlert(alert).catch(console.warn);
    }
  }

  const subscriptions = [
    recordingStore.subscribe(update),
    permissions.store.subscribe(update),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
