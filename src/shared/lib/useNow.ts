import {toKstDate, type KstDate} from '@domain/time/kst';
import {MS_PER_SECOND, type EpochMs} from '@domain/time/units';
import {useEffect, useState} from 'react';

const DATE_CHECK_INTERVAL_MS = 10 * MS_PER_SECOND;

function usePolledValue<TValue>(
  readValue: () => TValue,
  intervalMs: number,
): TValue {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), intervalMs);
    return () => clearInterval(timer);
  }, [readValue, intervalMs]);
  return value;
}

function getToday(): KstDate {
  return toKstDate(Date.now());
}

/** Returns the device's time and re-renders every `intervalMs`. */
export function useNow(intervalMs: number): EpochMs {
  return usePolledValue(Date.now, intervalMs);
}

/** Returns the Korean date and re-renders when it changes. */
export function useToday(): KstDate {
  return usePolledValue(getToday, DATE_CHECK_INTERVAL_MS);
}
