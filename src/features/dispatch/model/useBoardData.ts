import {useMembers} from '@/entities/member/model/useMembers';
import {useOrders} from '@/entities/order/model/useOrders';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {
  combineQueryResults,
  type QueryResult,
} from '@/shared/query/queryResult';
import {useDerivedQuery, useLiveQuery} from '@/shared/query/useLiveQuery';
import type {BoardState} from '@domain/dispatch/board/boardState';
import {buildDispatchDay, type DispatchDay} from '@domain/model/dispatchDay';
import type {Member} from '@domain/model/member';
import type {Order} from '@domain/model/order';
import type {Vehicle} from '@domain/model/vehicle';
import type {KstDate} from '@domain/time/kst';
import {useCallback} from 'react';

export interface BoardData extends BoardState {
  orders: Order[];
  members: Member[];
  vehicles: Vehicle[];
}

function useDispatchDay(serviceDate: KstDate): QueryResult<DispatchDay> {
  const companyId = useMembership().company.id;
  const query = useLiveQuery({
    collection: 'dispatchDays',
    filters: [
      ['companyId', '==', companyId],
      ['serviceDate', '==', serviceDate],
    ],
  });
  const selectDay = useCallback(
    (days: DispatchDay[]) =>
      days.at(0) ?? buildDispatchDay(companyId, serviceDate),
    [companyId, serviceDate],
  );
  return useDerivedQuery(query, selectDay);
}

export function useBoardData(serviceDate: KstDate): QueryResult<BoardData> {
  return combineQueryResults({
    day: useDispatchDay(serviceDate),
    publishedRoutes: useRoutes(serviceDate, {isDraft: false}),
    draftRoutes: useRoutes(serviceDate, {isDraft: true}),
    orders: useOrders(serviceDate),
    members: useMembers(),
    vehicles: useVehicles(),
  });
}
