import {useToday} from '@/shared/lib/useNow';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {QueryResult} from '@/shared/query/queryResult';
import {isValidDate, type KstDate} from '@domain/time/kst';
import {useBoardData, type BoardData} from './useBoardData';

interface DispatchScreenModel {
  serviceDate: KstDate;
  boardQuery: QueryResult<BoardData>;
  selectDate(date: KstDate): void;
}

export function useDispatchScreen(): DispatchScreenModel {
  const [params, setParams] = useScreenParams('Dispatch');
  const today = useToday();
  const serviceDate =
    params?.date && isValidDate(params.date) ? params.date : today;
  return {
    serviceDate,
    boardQuery: useBoardData(serviceDate),
    // Without the parameter, a board that stays open overnight shows the new day.
    selectDate: date => setParams({date: date === today ? undefined : date}),
  };
}
