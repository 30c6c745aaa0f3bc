import {useCallableQuery} from '@/shared/query/useCallableQuery';
import type {Order} from '@domain/model/order';
import {MAX_LOOKUPS_PER_REQUEST} from '@domain/orders/limits';
import {useState} from 'react';

interface Geocoding {
  completedCount: number;
  totalCount: number;
  error: unknown;
  retry(): void;
}

/**
 * Geocodes `pendingOrders` one batch at a time. A finished batch leaves the live query that supplies
 * them, which starts the next one, so an interrupted import resumes wherever the list is opened.
 */
export function useGeocoding(pendingOrders: readonly Order[]): Geocoding {
  const orderIds = pendingOrders
    .slice(0, MAX_LOOKUPS_PER_REQUEST)
    .map(order => order.id);
  const {error, retry} = useCallableQuery('geocodeOrders', {orderIds});
  const [totalCount, setTotalCount] = useState(pendingOrders.length);
  if (pendingOrders.length > totalCount) {
    setTotalCount(pendingOrders.length);
  }
  return {
    completedCount: totalCount - pendingOrders.length,
    totalCount,
    error,
    retry,
  };
}
