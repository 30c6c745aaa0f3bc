import type {Unsubscribe} from '@/shared/platform/adapters';

interface ReadableStore<TState> {
  getState(): TState;
  subscribe(listener: (state: TState) => void): Unsubscribe;
}

/** Resolves with the first state of `store`, the current one included, that satisfies `predicate`. */
export async function waitForState<TState>(
  store: ReadableStore<TState>,
  predicate: (state: TState) => boolean,
): Promise<TState> {
  let unsubscribe: Unsubscribe | undefined;
  const matchingState = await new Promise<TState>(resolve => {
    function checkState(state: TState): void {
      if (predicate(state)) {
        resolve(state);
      }
    }
    unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
  unsubscribe?.();
  return matchingState;
}
