import {useIsOnline} from '@/shared/connection/useIsOnline';
import {useServices} from '@/shared/services/ServicesContext';
import {MAX_LOOKUPS_PER_REQUEST} from '@domain/orders/limits';
import {sortBy} from 'es-toolkit';
import {useEffect, useMemo, useReducer, useState} from 'react';
import {useUnlocatedOrders} from './orderQueries';

export interface Geocoding {
  completedCount: number;
  /** The greatest length of the queue since it was last empty. */
  totalCount: number;
  /** Why the current batch failed, or `null`. */
  error: unknown;
  retry(): void;
}

function usePendingOrderIds(): string[] {
  const {data: orders = []} = useUnlocatedOrders();
  return sortBy(orders, ['serviceDate', 'createdAt', 'id'])
    .filter(order => order.status === 'new')
    .map(order => order.id);
}

/** Geocodes the `new` orders one batch at a time. A finished batch leaves the live query, which starts the next. */
export function useGeocodingQueue(): Geocoding {
  const {callApi} = useServices();
  const isOnline = useIsOnline();
  const orderIds = usePendingOrderIds();
  const batchKey = orderIds.slice(0, MAX_LOOKUPS_PER_REQUEST).join(',');
  const [error, setError] = useState<unknown>(null);
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (batchKey === '' || !isOnline) {
      return;
    }
    let isCurrent = true;
    callApi('geocodeOrders', {orderIds: batchKey.split(',')}).catch(
      batchError => isCurrent && setError(batchError),
    );
    return () => {
      isCurrent = false;
      setError(null);
    };
  }, [callApi, batchKey, isOnline, retryCount]);

  const pendingCount = orderIds.length;
  const [totalCount, setTotalCount] = useState(pendingCount);
  if (pendingCount > totalCount || (pendingCount === 0 && totalCount > 0)) {
    setTotalCount(pendingCount);
  }
  const completedCount = totalCount - pendingCount;
  return useMemo(
    () => ({completedCount, totalCount, error, retry}),
    [completedCount, totalCount, error],
  );
}
