import type {ClockAdapter} from '@/shared/platform/phoneAdapters';

/** Runs in real time, and can jump. */
export interface FakeClock extends ClockAdapter {
  /** Adds `durationMs` to the time, and ticks once. */
  advance(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  let tick: (() => void) | null = null;

  return {
    getTime: () => Date.now() + offsetMs,

    startInterval(onTick, intervalMs) {
      const timer = setInterval(onTick, intervalMs);
      tick = onTick;
      return () => {
        clearInterval(timer);
        tick = null;
      };
    },

    advance(durationMs) {
      offsetMs += durationMs;
      tick?.();
    },
  };
}
