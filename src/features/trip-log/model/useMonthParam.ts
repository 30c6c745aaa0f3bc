import {useToday} from '@/shared/lib/useNow';
import {monthField} from '@domain/api/fields';
import {toEpochMs, toKstMonth, type KstMonth} from '@domain/time/kst';

export function useCurrentMonth(): KstMonth {
  return toKstMonth(toEpochMs(useToday()));
}

/** Returns the month of a URL parameter, or the current month if it is absent or invalid. */
export function useMonthParam(param: string | undefined): KstMonth {
  const currentMonth = useCurrentMonth();
  return monthField.isValidSync(param) ? param : currentMonth;
}
