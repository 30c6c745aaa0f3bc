import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import type {StatusNotification} from '../phoneAdapters';
import {
  COMMON_ANDROID_OPTIONS,
  type NativeStatusBar,
} from './nativeNotifications';

const CHANNEL_ID = 'status';
// Android removes the service's notification some time after the service stops, so the ids differ.
const SERVICE_NOTIFICATION_ID = 'service';
const PLAIN_NOTIFICATION_ID = 'status';

function buildNotification({
  title,
  body,
  action,
  progress,
  isForegroundService,
}: StatusNotification): Notification {
  // Start opens the app, because a location service can start only from the foreground.
  const pressAction =
    action.id === 'startTrip'
      ? {id: action.id, launchActivity: 'default'}
      : {id: action.id};
  return {
    id: isForegroundService ? SERVICE_NOTIFICATION_ID : PLAIN_NOTIFICATION_ID,
    title: progress ? `${progress.distanceText} · ${title}` : title,
    body,
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId: CHANNEL_ID,
      actions: [{title: action.title, pressAction}],
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      ...(progress && {showChronometer: true, timestamp: progress.startedAt}),
      ...(isForegroundService && {
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      }),
    },
  };
}

export function createAndroidStatusBar(): NativeStatusBar {
  const runExclusive = pLimit(1);
  let currentStatus: StatusNotification | null = null;
  let resolveServiceTask: (() => void) | null = null;

  // In the background, JavaScript timers run only while this task is pending.
  notifee.registerForegroundService(async () => {
    if (currentStatus?.isForegroundService) {
      await new Promise<void>(resolve => {
        resolveServiceTask = resolve;
      });
    }
  });

  async function displayStatus(
    status: StatusNotification | null,
  ): Promise<void> {
    const stopsService =
      currentStatus?.isForegroundService && !status?.isForegroundService;
    currentStatus = status;
    if (!status || status.isForegroundService) {
      await notifee.cancelNotification(PLAIN_NOTIFICATION_ID);
    }
    if (status) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: status.channelName,
        importance: AndroidImportance.LOW,
        badge: false,
      });
      await notifee.displayNotification(buildNotification(status));
    }
    // This comes last, since the process can be suspended once the service has stopped.
    if (stopsService) {
      await notifee.stopForegroundService();
      resolveServiceTask?.();
    }
  }

  return {
    setStatus: status => runExclusive(() => displayStatus(status)),

    // Android 14 lets the user dismiss an ongoing notification, but tracking must stay visible.
    handleDismissal: notificationId =>
      runExclusive(async () => {
        if (notificationId === SERVICE_NOTIFICATION_ID) {
          await displayStatus(currentStatus);
        }
      }),
  };
}
