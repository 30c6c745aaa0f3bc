import type {Unsubscribe} from '@/shared/platform/adapters';
import type {PhoneAdapters} from '@/shared/platform/phoneAdapters';
import type {GpsFix} from '@domain/model/track';
import type {EpochMs} from '@domain/time/units';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {findLocationIssue} from '../permissions/permissionIssues';
import type {PermissionService} from '../permissions/permissionService';

const TICK_INTERVAL_MS = 5000;
/** Without a network, the first fix needs at least 30 s of uninterrupted reception. */
const FIRST_FIX_TIMEOUT_MS = 90_000;

interface LocationState {
  /** Unfiltered. It is `null` while no watch runs. */
  latestFix: GpsFix | null;
}

/** The app's one location watch and background timer. */
export interface LocationWatcher {
  store: StoreApi<LocationState>;
  /** While enabled it ticks every 5 s, and watches whenever the permissions allow. */
  setIsEnabled(isEnabled: boolean): void;
  subscribeToTicks(listener: () => void): Unsubscribe;
  dispose(): void;
}

export function createLocationWatcher(
  {location, clock}: PhoneAdapters,
  permissions: PermissionService,
  onFix: (fix: GpsFix) => Promise<void>,
): LocationWatcher {
  const store = createStore<LocationState>(() => ({latestFix: null}));
  const tickListeners = new Set<() => void>();
  let stopTicking: Unsubscribe | null = null;
  let clearWatch: Unsubscribe | null = null;
  let hasFixSinceTick = false;
  let firstErrorAt: EpochMs | null = null;

  function startWatch(): void {
    clearWatch ??= location.watchPosition({
      onFix(fix) {
        hasFixSinceTick = true;
        store.setState({latestFix: fix});
        return onFix(fix);
      },
      onError() {
        firstErrorAt ??= clock.getTime();
        permissions.refresh().catch(console.warn);
      },
    });
  }

  function stopWatch(): void {
    if (clearWatch) {
      clearWatch();
      clearWatch = null;
      firstErrorAt = null;
      store.setState({latestFix: null});
    }
  }

  function updateWatch(): void {
    const {states} = permissions.store.getState();
    if (stopTicking && states && !findLocationIssue(states)) {
      startWatch();
    } else {
      stopWatch();
    }
  }

  /** The provider reports one error both for a watch that it did not register and for a missing signal. */
  function hasWatchFailed(): boolean {
    return (
      store.getState().latestFix === null &&
      firstErrorAt !== null &&
      clock.getTime() - firstErrorAt >= FIRST_FIX_TIMEOUT_MS
    );
  }

  function handleTick(): void {
    if (hasWatchFailed()) {
      stopWatch();
      updateWatch();
    }
    // The quick settings switch location on and off without a change of app state.
    if (!hasFixSinceTick) {
      permissions.refresh().catch(console.warn);
    }
    hasFixSinceTick = false;
    tickListeners.forEach(listener => listener());
  }

  function setIsEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      stopTicking ??= clock.startInterval(handleTick, TICK_INTERVAL_MS);
    } else {
      stopTicking?.();
      stopTicking = null;
    }
    updateWatch();
  }

  const stopWatchingPermissions = permissions.store.subscribe(updateWatch);

  return {
    store,
    setIsEnabled,
    subscribeToTicks(listener) {
      tickListeners.add(listener);
      return () => tickListeners.delete(listener);
    },
    dispose() {
      stopWatchingPermissions();
      setIsEnabled(false);
    },
  };
}
