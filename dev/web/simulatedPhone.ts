import type {PlatformAdapters} from '@/shared/platform/adapters';
import {createWebAdapters} from '@/shared/platform/web/createWebAdapters';
import type {Position} from '@domain/geo/position';
import {generateId} from '@domain/model/generateId';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Firestore} from 'firebase/firestore';
import {
  createFakePhoneAdapters,
  type FakePhoneAdapters,
} from '../fakes/fakePhoneAdapters';
import {createAirplaneMode, type AirplaneMode} from './airplaneMode';

const SNAPSHOT_KEY = 'simulatedPhone';

/** What a real phone would keep when the app restarts. */
interface PhoneSnapshot {
  deviceId: string;
  isAirplaneMode: boolean;
  clockOffsetMs: number;
  position: Position;
}

export interface SimulatedPhone {
  platform: PlatformAdapters;
  phone: FakePhoneAdapters;
  airplaneMode: AirplaneMode;
}

/** Returns the tab's phone. Each tab has storage of its own, and a reload is process death. */
export function createSimulatedPhone(firestore: Firestore): SimulatedPhone {
  const snapshot: PhoneSnapshot | null = JSON.parse(
    sessionStorage.getItem(SNAPSHOT_KEY) ?? 'null',
  );
  const deviceId = snapshot?.deviceId ?? generateId();
  const airplaneMode = createAirplaneMode(firestore);
  const phone = createFakePhoneAdapters(
    createAsyncStorage(`keychain-${deviceId}`),
  );
  if (snapshot) {
    airplaneMode.store.setState(snapshot.isAirplaneMode);
    phone.clock.advance(snapshot.clockOffsetMs);
    void phone.location.moveTo(snapshot.position);
  }

  window.addEventListener('pagehide', () => {
    const currentSnapshot: PhoneSnapshot = {
      deviceId,
      isAirplaneMode: airplaneMode.store.getState(),
      clockOffsetMs: phone.clock.getTime() - Date.now(),
      position: phone.location.getPosition(),
    };
    sessionStorage.setItem(SNAPSHOT_KEY, JSON.stringify(currentSnapshot));
  });

  return {
    platform: {
      ...createWebAdapters(),
      storage: createAsyncStorage(`phone-${deviceId}`),
      connectivity: airplaneMode.connectivity,
    },
    phone,
    airplaneMode,
  };
}
