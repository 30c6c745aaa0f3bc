import type {ConnectivityAdapter} from '@/shared/platform/adapters';
import {createStore} from 'zustand/vanilla';

export interface FakeConnectivity extends ConnectivityAdapter {
  setIsConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore<boolean>(() => true);
  return {
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
    setIsConnected: isConnected => store.setState(isConnected),
  };
}
