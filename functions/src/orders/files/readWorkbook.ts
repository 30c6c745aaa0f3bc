import {ApiError} from '@domain/api/errors';
import {cleanCell, hasContent} from '@domain/orders/import/tableRows';
import type {Sheet} from '@domain/orders/import/types';
import {MS_PER_MINUTE} from '@domain/time/units';
import {strFromU8, unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {assertWorkbookLimits} from './assertWorkbookLimits';

/** A cell that has only a time falls on the workbook's epoch, which is in 1899 or 1904. */
const LATEST_EPOCH_YEAR = 1904;

const WORKBOOK_PATH = 'xl/workbook.xml';
const SHEET_TAG = /<(?:\w+:)?sheet\s[^<]*/g;
const HIDDEN_STATE = / state="(hidden|veryHidden)"/;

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

/** Returns whether each sheet is visible, which the library does not report. */
function readSheetVisibility(bytes: Uint8Array): boolean[] {
  const files = unzipSync(bytes, {filter: ({name}) => name === WORKBOOK_PATH});
  const tags = strFromU8(files[WORKBOOK_PATH]).match(SHEET_TAG) ?? [];
  return tags.map(tag => !HIDDEN_STATE.test(tag));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertWorkbookLimits(bytes);
    const sheets = await readExcelFile(bytes);
    const visibility = readSheetVisibility(bytes);
    const visibleSheets = sheets.filter((_sheet, index) => visibility[index]);
    return visibleSheets.map(({sheet, data}) => ({
      name: sheet,
      format: 'cells',
      rows: data
        .map((cells, index) => ({
          rowNumber: index + 1,
          cells: cells.map(formatCell),
        }))
        .filter(row => hasContent(row.cells)),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('fileCorrupt', `the workbook cannot be read: ${error}`);
  }
}
