import type {Order} from '@domain/model/order';
import {chunk, compact, uniq} from 'es-toolkit';
import type {Query, Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../database/database';

const MAX_IN_FILTER_VALUES = 30;

export function queryUndeletedOrders(companyId: string): Query<Order> {
  return getCollection('orders')
    .where('companyId', '==', companyId)
    .where('deleted', '==', false);
}

/** Returns the stored orders of any date that share an order number with `orders`. */
export async function readImportedOrders(
  companyId: string,
  orders: readonly Pick<Order, 'externalOrderId'>[],
  transaction?: Transaction,
): Promise<Order[]> {
  const externalOrderIds = uniq(
    compact(orders.map(order => order.externalOrderId)),
  );
  const results = await Promise.all(
    chunk(externalOrderIds, MAX_IN_FILTER_VALUES).map(ids =>
      readDocuments(
        queryUndeletedOrders(companyId).where('externalOrderId', 'in', ids),
        transaction,
      ),
    ),
  );
  return results.flat();
}

/** Reads in one request. The result has `undefined` for an id that does not exist. */
export async function readOrdersById(
  orderIds: readonly string[],
  transaction: Transaction,
): Promise<(Order | undefined)[]> {
  const orders = getCollection('orders');
  const snapshots = await transaction.getAll(
    ...orderIds.map(id => orders.doc(id)),
  );
  return snapshots.map(snapshot => snapshot.data());
}
