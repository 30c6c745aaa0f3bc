import {useUnlocatedOrders} from '@/entities/order/model/orderQueries';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {QueryResult} from '@/shared/query/queryResult';
import {useDerivedQuery} from '@/shared/query/useLiveQuery';
import type {Order} from '@domain/model/order';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';

interface OrderLocationsScreenModel {
  ordersQuery: QueryResult<Order[]>;
  currentOrder: Order | undefined;
  skipOrder(order: Order): void;
}

function selectOrdersNeedingLocation(orders: Order[]): Order[] {
  return sortBy(
    orders.filter(order => order.status === 'needs_location'),
    ['serviceDate', 'createdAt', 'id'],
  );
}

/** A located order leaves the live query, which advances to the next. A skipped order moves to the end. */
export function useOrderLocationsScreen(): OrderLocationsScreenModel {
  const [params] = useScreenParams('OrderLocations');
  const ordersQuery = useDerivedQuery(
    useUnlocatedOrders(),
    selectOrdersNeedingLocation,
  );
  const [currentId, setCurrentId] = useState(params?.orderId);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  const queue = sortBy(ordersQuery.data ?? [], [
    order => skippedIds.lastIndexOf(order.id),
  ]);
  const currentOrder =
    queue.find(order => order.id === currentId) ?? queue.at(0);
  // An order that joins the queue must not replace the one whose pin is being placed.
  if (currentOrder && currentOrder.id !== currentId) {
    setCurrentId(currentOrder.id);
  }

  return {
    ordersQuery,
    currentOrder,
    skipOrder(order) {
      setSkippedIds([...skippedIds, order.id]);
      setCurrentId(undefined);
    },
  };
}
