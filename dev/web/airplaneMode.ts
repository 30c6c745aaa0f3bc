import type {ConnectivityAdapter} from '@/shared/platform/adapters';
import {webConnectivity} from '@/shared/platform/web/webConnectivity';
import {disableNetwork, type Firestore} from 'firebase/firestore';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createFakeConnectivity} from '../fakes/fakeConnectivity';

export interface AirplaneMode {
  store: StoreApi<boolean>;
  connectivity: ConnectivityAdapter;
}

/** Callables use fetch; Firestore's transactions use XMLHttpRequest, even while its network is disabled. */
function blockRequestsWhile(isBlocked: () => boolean): void {
  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, init) =>
    isBlocked()
      ? Promise.reject(new TypeError('airplane mode is enabled'))
      : fetchOnline(input, init);
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit): void {
      if (!isBlocked()) {
        return super.send(body);
      }
      // A request without a network ends in the DONE state with status 0.
      Object.defineProperty(this, 'readyState', {value: this.DONE});
      setTimeout(() => this.dispatchEvent(new Event('readystatechange')));
    }
  };
}

/** Cuts the tab off from the emulators. The app itself enables Firestore again when it reconnects. */
export function createAirplaneMode(firestore: Firestore): AirplaneMode {
  const store = createStore<boolean>(() => false);
  const connectivity = createFakeConnectivity();
  const reportConnectivity = (): void =>
    connectivity.setIsConnected(navigator.onLine && !store.getState());

  blockRequestsWhile(store.getState);
  webConnectivity.subscribe(reportConnectivity);
  store.subscribe(isEnabled => {
    if (isEnabled) {
      void disableNetwork(firestore);
    }
    reportConnectivity();
  });
  return {store, connectivity};
}
