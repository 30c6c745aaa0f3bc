import {MAX_IMPORT_ROW_COUNT} from '../limits';
import {findTableLayout, summarizeColumns} from './findTableLayout';
import {createRowLimitError} from './importLimits';
import {mergeItemRows} from './mergeItemRows';
import {parseOrderRow} from './parseOrderRow';
import {
  readRowValues,
  rejoinAddressCells,
  type RowValues,
} from './readRowValues';
import {createExcerpt} from './tableRows';
import {
  isMappingComplete,
  type ColumnMapping,
  type ParsedOrder,
  type ParsedTable,
  type RowError,
  type RowErrorCode,
  type Table,
  type TableRow,
} from './types';

type ParsedRows = Pick<ParsedTable, 'orders' | 'errors' | 'mergedRowCount'>;

function createRowError(
  rowNumber: number,
  errorCode: RowErrorCode,
  cells: readonly string[],
): RowError {
  return {rowNumber, errorCode, excerpt: createExcerpt(cells)};
}

/** Merged cells leave an order's further items without a recipient, and a template has rows with only a number. */
function isWithoutOwnOrder(
  {externalOrderId, ...values}: RowValues,
  previousItem?: ParsedOrder,
): boolean {
  return (
    Object.values(values).every(value => value === '') &&
    (externalOrderId === '' ||
      externalOrderId === previousItem?.externalOrderId)
  );
}

/** A row with more than `maxCellCount` cells has unquoted commas. */
function parseRows(
  rows: readonly TableRow[],
  mapping: ColumnMapping,
  maxCellCount: number,
): ParsedRows {
  const items: ParsedOrder[] = [];
  const errors: RowError[] = [];
  for (const row of rows) {
    const cells = rejoinAddressCells(row.cells, maxCellCount, mapping);
    if (!cells) {
      errors.push(createRowError(row.rowNumber, 'extraCells', row.cells));
      continue;
    }
    if (isWithoutOwnOrder(readRowValues(cells, mapping), items.at(-1))) {
      continue;
    }
    const values = readRowValues(row.displayedCells ?? cells, mapping);
    const result = parseOrderRow(row.rowNumber, values);
    if (typeof result === 'string') {
      errors.push(createRowError(row.rowNumber, result, Object.values(values)));
    } else {
      items.push(result);
    }
  }
  const orders = mergeItemRows(items);
  return {orders, errors, mergedRowCount: items.length - orders.length};
}

/** The one parser of pasted text and files. `userMapping` replaces the recognised columns. */
export function parseTable(
  table: Table,
  userMapping?: ColumnMapping,
): ParsedTable {
  const layout = findTableLayout(table);
  const {header, dataRows, isInferred} = layout;
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createRowLimitError();
  }
  const mapping = userMapping ?? layout.mapping;
  const columns = table.format === 'lines' ? [] : summarizeColumns(layout);
  if (!isMappingComplete(mapping)) {
    return {
      columns,
      mapping,
      mappingStatus: 'incomplete',
      orders: [],
      errors: [],
      mergedRowCount: 0,
    };
  }

  const maxCellCount =
    table.format === 'csv' && header ? header.cells.length : Infinity;
  const parsedRows = parseRows(dataRows, mapping, maxCellCount);
  const headerErrors =
    header && isInferred
      ? [createRowError(header.rowNumber, 'unrecognizedHeader', header.cells)]
      : [];
  return {
    ...parsedRows,
    columns,
    mapping,
    mappingStatus: isInferred && !userMapping ? 'inferred' : 'known',
    errors: [...headerErrors, ...parsedRows.errors],
  };
}
