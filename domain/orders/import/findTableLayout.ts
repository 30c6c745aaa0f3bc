import {isEqual, range} from 'es-toolkit';
import {isStreetAddress} from './cellContent';
import {mapColumnTitles} from './columnTitles';
import {findHeader} from './findHeader';
import {inferColumnMapping} from './inferColumnMapping';
import {LINE_MAPPING} from './splitLines';
import {createExcerpt} from './tableRows';
import type {ColumnMapping, ColumnSummary, Table, TableRow} from './types';

const MAX_LISTED_COLUMN_COUNT = 200;
/** `합계`, `총 12건`, `Total: 12`, without spaces. */
const TOTAL_TITLE =
  /^[[(<]?((총|전체)?합계|[총소누]?계|총합?|총?(주문)?건수|총주문|이상|(grand|sub)?totals?(orders)?|sum)[\])>]?[:(]?[\d,]*(건|명|곳|개|orders?|rows?)?\)?$/i;

interface TableLayout {
  header: TableRow | null;
  dataRows: TableRow[];
  mapping: ColumnMapping;
  /** No title is known, so `mapping` comes from the content, and `header` may be an order. */
  isInferred: boolean;
}

function isTotalRow({cells}: TableRow): boolean {
  const firstCell = cells.find(Boolean) ?? '';
  return (
    TOTAL_TITLE.test(firstCell.replaceAll(' ', '')) &&
    !cells.some(isStreetAddress)
  );
}

export function findTableLayout({format, rows}: Table): TableLayout {
  const contentRows = rows.filter(row => !isTotalRow(row));
  if (format === 'lines') {
    return {
      header: null,
      dataRows: contentRows,
      mapping: LINE_MAPPING,
      isInferred: false,
    };
  }
  const found = findHeader(contentRows);
  if (!found?.isRecognized) {
    const header = found ? contentRows[found.index] : null;
    const dataRows = contentRows.filter(row => row !== header);
    return {
      header,
      dataRows,
      mapping: inferColumnMapping(dataRows),
      isInferred: true,
    };
  }
  const headerRow = contentRows[found.index];
  return {
    header: {...headerRow, cells: found.titles},
    // Joined exports and printed pages repeat the header.
    dataRows: contentRows
      .slice(found.index + 1)
      .filter(row => !isEqual(row.cells, headerRow.cells)),
    mapping: mapColumnTitles(found.titles, contentRows[found.index - 1]?.cells),
    isInferred: false,
  };
}

/** Lists the columns that have a title or a value. */
export function summarizeColumns({
  header,
  dataRows,
}: TableLayout): ColumnSummary[] {
  const columnCount = Math.max(
    header?.cells.length ?? 0,
    ...dataRows.map(row => row.cells.length),
  );
  return range(Math.min(columnCount, MAX_LISTED_COLUMN_COUNT))
    .map(index => ({
      index,
      title: createExcerpt([header?.cells[index]]),
      sample: createExcerpt([
        dataRows.find(row => row.cells[index])?.cells[index],
      ]),
    }))
    .filter(({title, sample}) => title || sample);
}
