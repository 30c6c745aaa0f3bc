import notifee from '@notifee/react-native';
import {isEqual} from 'es-toolkit';
import type {StatusNotification} from '../phoneAdapters';
import type {NativeStatusBar} from './nativeNotifications';

const NOTIFICATION_ID = 'status';

function differsOnlyInProgress(
  previous: StatusNotification,
  status: StatusNotification,
): boolean {
  return (
    !isEqual(previous, status) &&
    isEqual({...previous, progress: status.progress}, status)
  );
}

async function displayStatus({
  title,
  body,
  action,
}: StatusNotification): Promise<void> {
  // Both actions open the app: iOS gives a background action too little time to sync a trip.
  await notifee.setNotificationCategories([
    {id: action.id, actions: [{...action, foreground: true}]},
  ]);
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    ios: {
      categoryId: action.id,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        alert: false,
        sound: false,
        badge: false,
      },
    },
  });
}

export function createIosStatusBar(): NativeStatusBar {
  let currentStatus: StatusNotification | null = null;

  return {
    async setStatus(status) {
      if (!status) {
        await notifee.cancelNotification(NOTIFICATION_ID);
      } else if (
        !currentStatus ||
        !differsOnlyInProgress(currentStatus, status)
      ) {
        await displayStatus(status);
      }
      currentStatus = status;
    },
  };
}
