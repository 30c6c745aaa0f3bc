import type {Order} from '@domain/model/order';
import {chunk, compact, uniq} from 'es-toolkit';
import type {Query, Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../database/database';

const MAX_IN_FILTER_VALUES = 30;
const MAX_RANGE_READS_PER_ID = 4;

export function queryUndeletedOrders(companyId: string): Query<Order> {
  return getCollection('orders')
    .where('companyId', '==', companyId)
    .where('deleted', '==', false);
}

/** Returns the stored orders of any date that share an order number with `orders`, and possibly others. */
export async function readImportedOrders(
  companyId: string,
  orders: readonly Pick<Order, 'externalOrderId'>[],
  transaction?: Transaction,
): Promise<Order[]> {
  const ids = uniq(compact(orders.map(order => order.externalOrderId))).sort();
  if (ids.length === 0) {
    return [];
  }
  const query = queryUndeletedOrders(companyId);

  // Most marketplaces number their orders by date, so one range query replaces a query per 30 numbers.
  const limit = ids.length * MAX_RANGE_READS_PER_ID;
  const ordersInRange = await readDocuments(
    query
      .where('externalOrderId', '>=', ids[0])
      .where('externalOrderId', '<=', ids.at(-1))
      .limit(limit),
    transaction,
  );
  if (ordersInRange.length < limit) {
    return ordersInRange;
  }
  const results = await Promise.all(
    chunk(ids, MAX_IN_FILTER_VALUES).map(values =>
      readDocuments(query.where('externalOrderId', 'in', values), transaction),
    ),
  );
  return results.flat();
}
