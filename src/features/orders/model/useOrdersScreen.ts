import {useMembers} from '@/entities/member/model/useMembers';
import {useOverdueOrders} from '@/entities/order/model/orderQueries';
import {useOrders} from '@/entities/order/model/useOrders';
import {useToday} from '@/shared/lib/useNow';
import {useDateParam} from '@/shared/navigation/useDateParam';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {QueryResult} from '@/shared/query/queryResult';
import {
  ORDER_STATUSES,
  type Order,
  type OrderStatus,
} from '@domain/model/order';
import type {KstDate} from '@domain/time/kst';
import {countBy, uniqBy} from 'es-toolkit';
import {useDeferredValue, useMemo, useState} from 'react';
import {buildOrderList, searchOrders, type ListedOrder} from './filterOrders';

export interface OrdersScreenModel {
  serviceDate: KstDate;
  setServiceDate(serviceDate: KstDate): void;
  statusFilter: OrderStatus | undefined;
  setStatusFilter(status: OrderStatus | undefined): void;
  searchText: string;
  setSearchText(text: string): void;
  isFiltered: boolean;
  clearFilters(): void;
  /** The orders that match the search and the status filter. */
  ordersQuery: QueryResult<readonly ListedOrder[]>;
  /** Counts the orders that match the search. */
  statusCounts: Partial<Record<OrderStatus, number>>;
  /** Today's list includes these. On another date there are none. */
  overdueOrders: Order[];
  /** The order whose location sheet is open. */
  unlocatedOrder: Order | undefined;
  closeLocationSheet(): void;
  openOrder(order: ListedOrder): void;
  openCreateForm(): void;
  openImport(): void;
}

function useOrderList(serviceDate: KstDate): QueryResult<ListedOrder[]> {
  const today = useToday();
  const query = useOrders(serviceDate);
  const overdueOrders = useOverdueOrders(today);
  const members = useMembers().data;
  const data = useMemo(() => {
    if (!query.data) {
      return undefined;
    }
    // A moved order is briefly in both results.
    const orders = uniqBy(
      [...query.data, ...(serviceDate === today ? overdueOrders : [])],
      order => order.id,
    );
    return buildOrderList(orders, members ?? []);
  }, [query.data, overdueOrders, members, serviceDate, today]);
  return {...query, data};
}

export function useOrdersScreen(): OrdersScreenModel {
  const openScreen = useOpenScreen();
  const today = useToday();
  const [params, setParams] = useScreenParams('Orders');
  const [serviceDate, setServiceDate] = useDateParam('Orders');
  const statusFilter = ORDER_STATUSES.find(status => status === params?.status);
  const [searchText, setSearchText] = useState('');
  const [sheetOrderId, setSheetOrderId] = useState<string | null>(null);

  const listQuery = useOrderList(serviceDate);
  const deferredSearchText = useDeferredValue(searchText);
  const foundOrders = useMemo(
    () => listQuery.data && searchOrders(listQuery.data, deferredSearchText),
    [listQuery.data, deferredSearchText],
  );
  const listedOrders = foundOrders?.filter(
    order => !statusFilter || order.status === statusFilter,
  );
  const allOrders = listQuery.data ?? [];
  const newOrderParams = serviceDate > today ? {date: serviceDate} : undefined;

  return {
    serviceDate,
    setServiceDate,
    statusFilter,
    setStatusFilter: status => setParams({status}),
    searchText,
    setSearchText,
    isFiltered:
      allOrders.length > 0 && (statusFilter !== undefined || searchText !== ''),
    clearFilters() {
      setParams({status: undefined});
      setSearchText('');
    },
    ordersQuery: {...listQuery, data: listedOrders},
    statusCounts: countBy(foundOrders ?? [], order => order.status),
    overdueOrders: allOrders.filter(order => order.serviceDate < serviceDate),
    unlocatedOrder: allOrders.find(
      ({id, status}) => id === sheetOrderId && status === 'needs_location',
    ),
    // A correction's response can arrive after the next order's sheet has opened.
    closeLocationSheet: () =>
      setSheetOrderId(openId => (openId === sheetOrderId ? null : openId)),
    openOrder: ({id, status}) =>
      status === 'needs_location'
        ? setSheetOrderId(id)
        : openScreen('OrderDetail', {orderId: id}),
    openCreateForm: () => openScreen('OrderCreate', newOrderParams),
    openImport: () => openScreen('OrderImport', newOrderParams),
  };
}
