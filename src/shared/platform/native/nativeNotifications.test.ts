import '@tests/support/native/android';
import {
  listDisplayedNotifications,
  notifeeModule,
} from '@tests/support/native/notifeeModule';
import notifee, {EventType} from '@notifee/react-native';
import {createNativeNotifications} from './nativeNotifications';

const STOP_EVENT = {
  type: EventType.ACTION_PRESS,
  detail: {pressAction: {id: 'stopTrip'}},
};

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const statusBar = {handleDismissal: jest.fn()};
const notifications = createNativeNotifications(statusBar);

async function listActionsAfter(event, registration = onBackgroundEvent) {
  const actionIds = [];
  notifications.subscribeToActions(async actionId => {
    await new Promise(setImmediate);
    actionIds.push(actionId);
  });
  await registration.mock.lastCall[0](event);
  return actionIds;
}

it('keeps a background event pending until its action is handled', async () => {
  expect(await listActionsAfter(STOP_EVENT)).toEqual(['stopTrip']);
});

it('reports an action in the foreground', async () => {
  expect(await listActionsAfter(STOP_EVENT, onForegroundEvent)).toEqual([
    'stopTrip',
  ]);
});

it('reports the action that launched the app', async () => {
  notifeeModule.getInitialNotification.mockResolvedValueOnce({
    pressAction: {id: 'startTrip'},
  });

  expect(await new Promise(notifications.subscribeToActions)).toBe('startTrip');
});

it('reports no action for a press on the notification itself', async () => {
  expect(
    await listActionsAfter({
      type: EventType.PRESS,
      detail: {pressAction: {id: 'default'}},
    }),
  ).toEqual([]);
});

it('passes a dismissal to the status bar', async () => {
  await listActionsAfter({
    type: EventType.DISMISSED,
    detail: {notification: {id: 'service'}},
  });

  expect(statusBar.handleDismissal).toHaveBeenCalledWith('service');
});

it('shows a message that opens the app', async () => {
  await notifications.showMessage({
    id: 'route',
    title: 'New route',
    body: '9 stops',
    channelName: 'Alerts',
  });

  expect(listDisplayedNotifications()).toMatchObject([
    {
      id: 'route',
      title: 'New route',
      body: '9 stops',
      android: {
        channelId: 'messages',
        pressAction: {launchActivity: 'default'},
      },
    },
  ]);
});
