import {useTracking} from '@/tracking/TrackingContext';
import {MS_PER_SECOND, type EpochMs} from '@domain/time/units';
import {useEffect, useState} from 'react';

/** Returns the time since `startedAt` on the recorder's clock, and re-renders every second. */
export function useElapsedMs(startedAt: EpochMs): number {
  const {clock} = useTracking();
  const [now, setNow] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock]);
  return now - startedAt;
}
