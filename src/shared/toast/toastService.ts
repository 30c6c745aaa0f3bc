import {createStore, type StoreApi} from 'zustand/vanilla';

interface Toast {
  message: string;
  type: 'success' | 'info' | 'error';
}

export interface ToastService {
  store: StoreApi<{toast: Toast | null}>;
  /** Replaces the current toast. `type` defaults to `success`. */
  showToast(message: string, type?: Toast['type']): void;
  dismissToast(): void;
}

export function createToastService(): ToastService {
  const store = createStore<{toast: Toast | null}>(() => ({toast: null}));
  return {
    store,
    showToast: (message, type = 'success') =>
      store.setState({toast: {message, type}}),
    dismissToast: () => store.setState({toast: null}),
  };
}
