import {createFakePhoneAdapters} from '@dev/fakes/fakePhoneAdapters';
import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {buildStationaryFix} from '@dev/fixtures/gpsFixes';
import {asyncNoop, noop} from 'es-toolkit';
import {createPermissionService} from '../permissions/permissionService';
import {createLocationWatcher} from './locationWatcher';

let phone, watchPosition, observer, watcher;

beforeEach(async () => {
  watchPosition = jest.fn(() => noop);
  phone = {...createFakePhoneAdapters(), location: {watchPosition}};
  const permissions = createPermissionService(phone);
  await permissions.refresh();
  watcher = createLocationWatcher(phone, permissions, asyncNoop);
  watcher.setIsEnabled(true);
  [observer] = watchPosition.mock.lastCall;
});

afterEach(() => watcher.dispose());

const emitFix = () => observer.onFix(buildStationaryFix(SEOUL_CITY_HALL, 0));

it('keeps one watch however often it is enabled', () => {
  watcher.setIsEnabled(true);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('keeps the watch for 60 s after an error before the first fix', () => {
  observer.onError();
  phone.clock.advance(60_000);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('watches again 90 s after an error before the first fix', () => {
  observer.onError();
  phone.clock.advance(90_000);

  expect(watchPosition).toHaveBeenCalledTimes(2);
});

it('keeps the watch after a later error', async () => {
  await emitFix();
  observer.onError();
  phone.clock.advance(90_000);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('forgets the latest fix when it is disabled', async () => {
  await emitFix();

  watcher.setIsEnabled(false);

  expect(watcher.store.getState().latestFix).toBeNull();
});
