import {useMembership} from '@/shared/auth/useSession';
import type {QueryFilter} from '@/shared/query/queryDescriptor';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import {ApiError} from '@domain/api/errors';
import {idField} from '@domain/api/fields';
import type {Order} from '@domain/model/order';
import {UNLOCATED_STATUSES} from '@domain/orders/orderChanges';
import {addDays, type KstDate} from '@domain/time/kst';
import {useMemo} from 'react';

/** A failed order that nobody reschedules within this time counts as closed. */
const FAILED_ORDER_REMINDER_DAYS = 7;
const NO_ORDERS: Order[] = [];

function useFilteredOrders(
  ...filters: QueryFilter<'orders'>[]
): QueryResult<Order[]> {
  const {company} = useMembership();
  return useLiveQuery({
    collection: 'orders',
    filters: [
      ['companyId', '==', company.id],
      ['deleted', '==', false],
      ...filters,
    ],
  });
}

/** Returns the orders of every date that are being geocoded or need a location. */
export function useUnlocatedOrders(): QueryResult<Order[]> {
  return useFilteredOrders(['status', 'in', UNLOCATED_STATUSES]);
}

/** Returns the undelivered orders of the days before `today`. */
export function useOverdueOrders(today: KstDate): Order[] {
  const {data: openOrders = NO_ORDERS} = useFilteredOrders(
    ['status', 'in', [...UNLOCATED_STATUSES, 'ready', 'assigned']],
    ['serviceDate', '<', today],
  );
  const {data: failedOrders = NO_ORDERS} = useFilteredOrders(
    ['status', '==', 'failed'],
    ['serviceDate', '>=', addDays(today, -FAILED_ORDER_REMINDER_DAYS)],
    ['serviceDate', '<', today],
  );
  return useMemo(
    () => [...openOrders, ...failedOrders],
    [openOrders, failedOrders],
  );
}

/** The data is `null` if the company has no such order. `orderId` may come from a URL. */
export function useOrder(orderId: string): QueryResult<Order | null> {
  const query = useLiveQuery({
    collection: 'orders',
    id: idField.isValidSync(orderId) ? orderId : 'invalid-id',
  });
  // The rules deny a read of a missing document.
  if (
    query.error instanceof ApiError &&
    query.error.errorCode === 'permissionDenied'
  ) {
    return {...query, data: null};
  }
  return {
    ...query,
    data: query.data && (query.data.find(order => !order.deleted) ?? null),
  };
}
