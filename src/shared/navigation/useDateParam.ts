import {useToday} from '@/shared/lib/useNow';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {isValidDate, type KstDate} from '@domain/time/kst';

/** Today is left out, so that a screen that stays open overnight moves on to the new day. */
export function toDateParams(date: KstDate, today: KstDate): {date?: KstDate} {
  return {date: date === today ? undefined : date};
}

/** Returns the screen's `date` parameter and its setter. Without a valid one, the screen follows today. */
export function useDateParam(
  screenName: 'Dispatch' | 'Orders' | 'OrderCreate' | 'OrderImport',
): [KstDate, (date: KstDate) => void] {
  const today = useToday();
  const [params, setParams] = useScreenParams(screenName);
  return [
    params?.date && isValidDate(params.date) ? params.date : today,
    date => setParams(toDateParams(date, today)),
  ];
}
