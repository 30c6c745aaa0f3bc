import '@tests/support/native/android';
import {
  IDLE_STATUS,
  listDisplayedNotifications,
  notifeeModule,
  RECORDING_STATUS,
} from '@tests/support/native/notifeeModule';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {createAndroidStatusBar} from './androidStatusBar';

const registerForegroundService = jest.spyOn(
  notifee,
  'registerForegroundService',
);
let statusBar;

beforeEach(() => {
  statusBar = createAndroidStatusBar();
});

const runServiceTask = () => registerForegroundService.mock.lastCall[0]();

it('shows a recording as an ongoing location service with a chronometer', async () => {
  await statusBar.setStatus(RECORDING_STATUS);

  expect(listDisplayedNotifications()).toMatchObject([
    {
      title: '3.2 km · Recording',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        ongoing: true,
        onlyAlertOnce: true,
        autoCancel: false,
        smallIcon: 'ic_notification',
        showChronometer: true,
        timestamp: 1_800_000_000_000,
      },
    },
  ]);
});

it('uses a silent channel', async () => {
  await statusBar.setStatus(IDLE_STATUS);

  expect(notifeeModule.createChannel.mock.lastCall).toMatchObject([
    {name: 'Trip status', importance: AndroidImportance.LOW},
  ]);
});

it('opens the app for Start but not for Stop', async () => {
  await statusBar.setStatus(IDLE_STATUS);
  await statusBar.setStatus(RECORDING_STATUS);

  const pressActions = listDisplayedNotifications().map(
    ({android}) => android.actions[0].pressAction,
  );

  expect(pressActions).toEqual([
    {id: 'startTrip', launchActivity: 'default'},
    {id: 'stopTrip'},
  ]);
});

it('removes the idle notification when the service starts', async () => {
  await statusBar.setStatus(IDLE_STATUS);
  await statusBar.setStatus(RECORDING_STATUS);

  expect(notifeeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([
    listDisplayedNotifications()[0].id,
  ]);
});

it('keeps the service task pending across updates', async () => {
  const onTaskEnd = jest.fn();
  await statusBar.setStatus(RECORDING_STATUS);
  runServiceTask().then(onTaskEnd);

  await statusBar.setStatus({...RECORDING_STATUS, title: 'Updated'});

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('stops the service and ends its task when the status needs none', async () => {
  await statusBar.setStatus(RECORDING_STATUS);
  const serviceTask = runServiceTask();

  await statusBar.setStatus(IDLE_STATUS);

  await expect(serviceTask).resolves.toBeUndefined();
  expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('ends a service task that starts after the service was stopped', async () => {
  await statusBar.setStatus(RECORDING_STATUS);
  await statusBar.setStatus(null);

  await expect(runServiceTask()).resolves.toBeUndefined();
});

it.each([
  ['service', RECORDING_STATUS, 2],
  ['idle', IDLE_STATUS, 1],
])(
  'after a dismissal, shows only the service notification again (%s)',
  async (_name, status, expectedDisplayCount) => {
    await statusBar.setStatus(status);

    await statusBar.handleDismissal(listDisplayedNotifications()[0].id);

    expect(listDisplayedNotifications()).toHaveLength(expectedDisplayCount);
  },
);
