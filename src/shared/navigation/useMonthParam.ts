import {useToday} from '@/shared/lib/useNow';
import {monthField} from '@domain/api/fields';
import {toEpochMs, toKstMonth, type KstMonth} from '@domain/time/kst';

/** Returns the month in a URL parameter, or the current month if it is absent or invalid. */
export function useMonthParam(param: string | undefined): {
  month: KstMonth;
  currentMonth: KstMonth;
} {
  const currentMonth = toKstMonth(toEpochMs(useToday()));
  return {
    month: monthField.isValidSync(param) ? param : currentMonth,
    currentMonth,
  };
}
