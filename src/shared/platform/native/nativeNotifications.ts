import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import {
  NOTIFICATION_ACTION_IDS,
  type MessageNotification,
  type NotificationsAdapter,
} from '../phoneAdapters';

export const COMMON_ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default', launchActivity: 'default'},
};

/** The part that differs between Android and iOS. */
export interface NativeStatusBar extends Pick<
  NotificationsAdapter,
  'setStatus'
> {
  handleDismissal?(notificationId: string | undefined): Promise<void>;
}

async function showMessage({
  id,
  title,
  body,
  channelName,
}: MessageNotification): Promise<void> {
  const channelId = 'messages';
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    android: {...COMMON_ANDROID_OPTIONS, channelId},
    ios: {sound: 'default'},
  });
}

export function createNativeNotifications(
  statusBar: NativeStatusBar,
): NotificationsAdapter {
  return {
    setStatus: statusBar.setStatus,
    showMessage,
    cancelMessage: id => notifee.cancelNotification(id),

    subscribeToActions(listener) {
      async function reportAction(
        pressActionId: string | undefined,
      ): Promise<void> {
        const actionId = NOTIFICATION_ACTION_IDS.find(
          id => id === pressActionId,
        );
        if (actionId) {
          await listener(actionId);
        }
      }

      async function handleEvent({type, detail}: Event): Promise<void> {
        if (type === EventType.ACTION_PRESS) {
          await reportAction(detail.pressAction?.id);
        } else if (type === EventType.DISMISSED) {
          await statusBar.handleDismissal?.(detail.notification?.id);
        }
      }

      // One press can arrive both as an event and as the initial notification.
      notifee
        .getInitialNotification()
        .then(initialNotification =>
          reportAction(initialNotification?.pressAction?.id),
        )
        .catch(console.warn);
      notifee.onBackgroundEvent(handleEvent);
      return notifee.onForegroundEvent(event =>
        handleEvent(event).catch(console.warn),
      );
    },
  };
}
