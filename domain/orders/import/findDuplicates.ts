import type {Order} from '../../model/order';
import {getAddressKey} from '../address/getAddressKey';
import type {Duplicate, ParsedOrder, PreviewOrder} from './types';

type OrderIdentity = Pick<Order, 'label' | 'address' | 'externalOrderId'>;

/** A hand-made sheet numbers its orders from 1 each day, so the recipient or the building must match too. */
function listImportKeys({
  externalOrderId,
  label,
  address,
}: OrderIdentity): string[] {
  return externalOrderId === null
    ? []
    : [
        `${externalOrderId}\nlabel ${label}`,
        `${externalOrderId}\naddress ${getAddressKey(address)}`,
      ];
}

/** Returns a test of whether an order is one of `importedOrders`. */
export function createImportedTest(
  importedOrders: readonly OrderIdentity[],
): (order: OrderIdentity) => boolean {
  const importKeys = new Set(importedOrders.flatMap(listImportKeys));
  return order => listImportKeys(order).some(key => importKeys.has(key));
}

function getRecipientKey({label, address}: OrderIdentity): string {
  return `${label}\n${address}`.toLowerCase().replace(/[ ,]/g, '');
}

function getRowKey(order: ParsedOrder): string {
  return `${getRecipientKey(order)}\n${order.dateText}`;
}

/** Two order numbers are two orders, even for one recipient. */
function mayBeSameOrder(left: OrderIdentity, right: OrderIdentity): boolean {
  return left.externalOrderId === null || right.externalOrderId === null;
}

interface StoredOrders {
  /** The orders of any date that share an order number with the import. */
  importedOrders: readonly OrderIdentity[];
  ordersOfDate: readonly OrderIdentity[];
}

export function markDuplicates(
  orders: readonly ParsedOrder[],
  {importedOrders, ordersOfDate}: StoredOrders,
): PreviewOrder[] {
  const isImported = createImportedTest(importedOrders);
  const storedOrders = new Map(
    ordersOfDate.map(order => [getRecipientKey(order), order]),
  );
  const firstRows = new Map(
    [...orders].reverse().map(order => [getRowKey(order), order]),
  );

  function findDuplicate(order: ParsedOrder): Duplicate | null {
    if (isImported(order)) {
      return {type: 'alreadyImported'};
    }
    const storedOrder = storedOrders.get(getRecipientKey(order));
    if (storedOrder && mayBeSameOrder(order, storedOrder)) {
      return {type: 'existingOrder'};
    }
    const firstRow = firstRows.get(getRowKey(order)) ?? order;
    return firstRow !== order && mayBeSameOrder(order, firstRow)
      ? {type: 'repeatedRow', rowNumber: firstRow.rowNumber}
      : null;
  }

  return orders.map(order => ({...order, duplicate: findDuplicate(order)}));
}
