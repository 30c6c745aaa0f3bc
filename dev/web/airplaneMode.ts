import type {ConnectivityAdapter} from '@/shared/platform/adapters';
import {webConnectivity} from '@/shared/platform/web/webConnectivity';
import {disableNetwork, type Firestore} from 'firebase/firestore';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createFakeConnectivity} from '../fakes/fakeConnectivity';

export interface AirplaneMode {
  store: StoreApi<boolean>;
  connectivity: ConnectivityAdapter;
}

/** Cuts the tab off from the emulators. The app itself enables Firestore again when it reconnects. */
export function createAirplaneMode(firestore: Firestore): AirplaneMode {
  const store = createStore<boolean>(() => false);
  const connectivity = createFakeConnectivity();
  const reportConnectivity = (): void =>
    connectivity.setIsConnected(navigator.onLine && !store.getState());

  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, init) =>
    store.getState()
      ? Promise.reject(new TypeError('airplane mode is on'))
      : fetchOnline(input, init);

  webConnectivity.subscribe(reportConnectivity);
  store.subscribe(isEnabled => {
    if (isEnabled) {
      void disableNetwork(firestore);
    }
    reportConnectivity();
  });
  return {store, connectivity};
}
