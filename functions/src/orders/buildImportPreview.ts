import {markDuplicates} from '@domain/orders/import/findDuplicates';
import {
  parseSheets,
  type ParseOptions,
} from '@domain/orders/import/parseSheets';
import type {ImportPreview, Sheet} from '@domain/orders/import/types';
import type {KstDate} from '@domain/time/kst';
import {readDocuments} from '../database/database';
import {queryUndeletedOrders, readImportedOrders} from './readOrders';

export async function buildImportPreview(
  companyId: string,
  sheets: readonly Sheet[],
  {serviceDate, ...options}: ParseOptions & {serviceDate: KstDate},
): Promise<ImportPreview> {
  const parsedSheet = parseSheets(sheets, options);
  const [importedOrders, ordersOfDate] = await Promise.all([
    readImportedOrders(companyId, parsedSheet.orders),
    readDocuments(
      queryUndeletedOrders(companyId).where('serviceDate', '==', serviceDate),
    ),
  ]);
  return {
    ...parsedSheet,
    orders: markDuplicates(parsedSheet.orders, {importedOrders, ordersOfDate}),
  };
}
