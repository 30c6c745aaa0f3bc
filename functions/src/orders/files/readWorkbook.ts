import {ApiError} from '@domain/api/errors';
import {applyMergedRanges} from '@domain/orders/import/mergedCells';
import {cleanCell, hasContent} from '@domain/orders/import/tableRows';
import type {Sheet, TableRow} from '@domain/orders/import/types';
import {MS_PER_MINUTE} from '@domain/time/units';
import readExcelFile from 'read-excel-file/universal';
import {assertWorkbookLimits} from './assertWorkbookLimits';
import {readSheetLayouts} from './readSheetLayouts';

/** A cell that has only a time falls on the workbook's epoch, which is in 1899 or 1904. */
const LATEST_EPOCH_YEAR = 1904;

/** The library returns the cell's wall clock as UTC, up to 1 ms early. */
function formatDateCell(cell: Date): string {
  const rounded = new Date(
    Math.round(cell.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
  // `toJSON` is null for a long number in a cell that is formatted as a date.
  const [date, time] = (rounded.toJSON() ?? '')
    .slice(0, 'YYYY-MM-DDTHH:mm'.length)
    .split('T');
  if (rounded.getUTCFullYear() <= LATEST_EPOCH_YEAR) {
    return time;
  }
  return !time || time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(cell: unknown): string {
  if (cell === null) {
    return '';
  }
  return cell instanceof Date ? formatDateCell(cell) : cleanCell(String(cell));
}

function toTableRows(data: readonly unknown[][]): TableRow[] {
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(formatCell),
    }))
    .filter(row => hasContent(row.cells));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertWorkbookLimits(bytes);
    const sheets = await readExcelFile(bytes);
    const layouts = readSheetLayouts(bytes);
    return sheets
      .map(({sheet, data}, index): Sheet => ({
        name: sheet,
        format: 'cells',
        rows: applyMergedRanges(toTableRows(data), layouts[index].mergedRanges),
      }))
      .filter((_sheet, index) => layouts[index].isVisible);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('fileCorrupt', `the workbook cannot be read: ${error}`);
  }
}
