import type {Member} from '@domain/model/member';
import type {Order} from '@domain/model/order';
import {normalizeText} from '@domain/text/normalizeText';
import {keyBy, sortBy} from 'es-toolkit';

export interface ListedOrder extends Order {
  driverName: string | null;
}

/** Overdue orders and those that need a location come first, because they wait for the dispatcher. */
export function buildOrderList(
  orders: readonly Order[],
  members: readonly Member[],
): ListedOrder[] {
  const membersById: Partial<Record<string, Member>> = keyBy(
    members,
    member => member.id,
  );
  return sortBy(orders, [
    'serviceDate',
    order => (order.status === 'needs_location' ? 0 : 1),
    'createdAt',
    'id',
  ]).map(order => ({
    ...order,
    driverName: membersById[order.driverId ?? '']?.name ?? null,
  }));
}

function toSearchable(text: string): string {
  return normalizeText(text).toLowerCase().replace(/[ -]/g, '');
}

/** Each word of `searchText` must occur in the order. Spaces and hyphens within a value are ignored. */
export function searchOrders(
  orders: readonly ListedOrder[],
  searchText: string,
): readonly ListedOrder[] {
  const words = normalizeText(searchText)
    .split(' ')
    .map(toSearchable)
    .filter(Boolean);
  if (words.length === 0) {
    return orders;
  }
  return orders.filter(
    ({label, address, phoneNumber, externalOrderId, driverName}) => {
      const text = toSearchable(
        [label, address, phoneNumber, externalOrderId, driverName].join('|'),
      );
      return words.every(word => text.includes(word));
    },
  );
}
