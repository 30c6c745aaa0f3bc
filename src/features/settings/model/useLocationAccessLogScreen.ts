import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {LocationAccessLog} from '@domain/model/locationAccessLog';
import {getMonthRange, toKstMonth, type KstMonth} from '@domain/time/kst';
import {useState} from 'react';

interface LocationAccessLogScreenModel {
  logsQuery: QueryResult<LocationAccessLog[]>;
  month: KstMonth;
  currentMonth: KstMonth;
  setMonth(month: KstMonth): void;
}

export function useLocationAccessLogScreen(): LocationAccessLogScreenModel {
  const {member} = useMembership();
  const currentMonth = toKstMonth(Date.now());
  const [month, setMonth] = useState(currentMonth);
  const {startAt, endAt} = getMonthRange(month);
  const logsQuery = useLiveQuery({
    collection: 'locationAccessLogs',
    filters: [
      ['companyId', '==', member.companyId],
      ['driverId', '==', member.id],
      ['accessedAt', '>=', startAt],
      ['accessedAt', '<', endAt],
    ],
    orderBy: ['accessedAt', 'desc'],
  });
  return {logsQuery, month, currentMonth, setMonth};
}
