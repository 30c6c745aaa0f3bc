import type {CallableRequest} from '@domain/api/callables';
import type {Order} from '@domain/model/order';
import {createImportedTest} from '@domain/orders/import/findDuplicates';
import {applyPosition, buildNewOrder} from '@domain/orders/orderChanges';
import {differenceBy, partition, uniqBy} from 'es-toolkit';
import type {Handler} from '../callable/handler';
import {getCollection, runTransaction} from '../database/database';
import {readDocumentsByIds} from '../database/readDocumentsByIds';
import {
  getSavedAddressId,
  readSavedPositions,
} from '../geocoding/savedAddresses';
import {readImportedOrders} from './readOrders';

/** With padded row numbers, an import's ids sort in the order of its rows. */
const ROW_NUMBER_DIGITS = 7;

async function buildOrders(
  {importId, serviceDate, orders}: CallableRequest<'importOrders'>,
  companyId: string,
): Promise<Order[]> {
  const rows = uniqBy(orders, order => order.rowNumber);
  const savedAddressIds = rows.map(({address}) =>
    getSavedAddressId(companyId, address),
  );
  const savedPositions = await readSavedPositions(savedAddressIds);
  const now = Date.now();
  return rows.map(({rowNumber, ...fields}, index) => {
    const id = `${importId}-${String(rowNumber).padStart(ROW_NUMBER_DIGITS, '0')}`;
    const order = buildNewOrder({...fields, id, companyId, serviceDate}, now);
    const position = savedPositions.get(savedAddressIds[index]);
    return position ? applyPosition(order, position) : order;
  });
}

export const importOrders: Handler<'importOrders'> = async (
  request,
  {member},
) => {
  const orders = await buildOrders(request, member.companyId);

  return runTransaction(async transaction => {
    const [storedOrders, importedOrders] = await Promise.all([
      readDocumentsByIds(
        'orders',
        member.companyId,
        orders.map(order => order.id),
        transaction,
      ),
      readImportedOrders(member.companyId, orders, transaction),
    ]);
    // One order number can have two addresses, which may arrive in two requests of this import.
    const isInOtherImport = createImportedTest(
      importedOrders.filter(({id}) => !id.startsWith(`${request.importId}-`)),
    );
    const unsavedOrders = differenceBy(orders, storedOrders, order => order.id);
    const [skippedOrders, newOrders] = partition(
      unsavedOrders,
      isInOtherImport,
    );
    const collection = getCollection('orders');
    for (const order of newOrders) {
      transaction.create(collection.doc(order.id), order);
    }
    return {importedCount: orders.length - skippedOrders.length};
  });
};
