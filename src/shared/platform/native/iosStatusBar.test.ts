import {
  IDLE_STATUS,
  listDisplayedNotifications,
  notifeeModule,
  RECORDING_STATUS,
} from '@tests/support/native/notifeeModule';
import {createIosStatusBar} from './iosStatusBar';

let statusBar;

beforeEach(async () => {
  statusBar = createIosStatusBar();
  await statusBar.setStatus(RECORDING_STATUS);
});

it('offers the action through a category that opens the app', () => {
  const [{ios}] = listDisplayedNotifications();

  expect(
    notifeeModule.setNotificationCategories.mock.lastCall[0],
  ).toMatchObject([
    {
      id: ios.categoryId,
      actions: [{id: 'stopTrip', title: 'Stop trip', foreground: true}],
    },
  ]);
});

it('does not post again when only the distance changes', async () => {
  await statusBar.setStatus({
    ...RECORDING_STATUS,
    progress: {...RECORDING_STATUS.progress, distanceText: '3.3 km'},
  });

  expect(listDisplayedNotifications()).toHaveLength(1);
});

it('replaces the notification when the trip stops', async () => {
  await statusBar.setStatus(IDLE_STATUS);

  expect(listDisplayedNotifications()).toMatchObject([
    {id: 'status', title: 'Recording'},
    {id: 'status', title: 'Ready to drive'},
  ]);
});

it('posts an unchanged status again, since a tap may have removed it', async () => {
  await statusBar.setStatus(RECORDING_STATUS);

  expect(listDisplayedNotifications()).toHaveLength(2);
});

it('removes the notification', async () => {
  await statusBar.setStatus(null);

  expect(notifeeModule.cancelNotification).toHaveBeenCalledWith('status');
});
