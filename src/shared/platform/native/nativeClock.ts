import BackgroundTimer from 'react-native-background-timer';
import type {ClockAdapter} from '../phoneAdapters';

export const nativeClock: ClockAdapter = {
  getTime: () => Date.now(),

  // runBackgroundTimer would schedule itself again if it were stopped from within a tick.
  startInterval(onTick, intervalMs) {
    // On Android, start takes the wake lock without which the interval pauses in deep sleep.
    BackgroundTimer.start();
    const intervalId = BackgroundTimer.setInterval(onTick, intervalMs);
    return () => {
      BackgroundTimer.clearInterval(intervalId);
      BackgroundTimer.stop();
    };
  },
};
