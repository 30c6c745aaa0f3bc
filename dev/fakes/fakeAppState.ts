import type {AppStateAdapter} from '@/shared/platform/phoneAdapters';
import {createStore} from 'zustand/vanilla';

export interface FakeAppState extends AppStateAdapter {
  setIsActive(isActive: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const store = createStore<boolean>(() => true);
  return {
    isActive: store.getState,
    subscribe: store.subscribe,
    setIsActive: isActive => store.setState(isActive),
  };
}
