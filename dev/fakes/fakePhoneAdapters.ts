import type {KeyValueStorage} from '@/shared/platform/adapters';
import type {PhoneAdapters} from '@/shared/platform/phoneAdapters';
import {createFakeAppState, type FakeAppState} from './fakeAppState';
import {createFakeClock, type FakeClock} from './fakeClock';
import {createFakeLocation, type FakeLocation} from './fakeLocation';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import {createFakePermissions, type FakePermissions} from './fakePermissions';
import {createFakeStorage} from './fakeStorage';

export interface FakePhoneAdapters extends PhoneAdapters {
  appState: FakeAppState;
  clock: FakeClock;
  location: FakeLocation;
  notifications: FakeNotifications;
  permissions: FakePermissions;
}

export function createFakePhoneAdapters(
  keychain: KeyValueStorage = createFakeStorage(),
): FakePhoneAdapters {
  const clock = createFakeClock();
  const permissions = createFakePermissions();
  return {
    appState: createFakeAppState(),
    clock,
    location: createFakeLocation(clock, permissions),
    notifications: createFakeNotifications(),
    permissions,
    secureStorage: {
      readSecret: keychain.getItem,
      writeSecret: keychain.setItem,
    },
  };
}
