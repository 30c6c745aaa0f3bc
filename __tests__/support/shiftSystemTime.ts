import {registerCleanup} from './cleanup';

/** Moves this process's clock for the rest of the test. The emulators keep the real time. */
export function shiftSystemTime(offsetMs) {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  registerCleanup(() => {
    Date.now = getRealTime;
  });
}
