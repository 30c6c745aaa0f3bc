import {ApiError} from '@domain/api/errors';
import {toColumnNumber} from '@domain/orders/import/columnLetters';
import {createRowLimitError} from '@domain/orders/import/importLimits';
import {
  BYTES_PER_MB,
  MAX_TABLE_ROW_COUNT,
  MAX_UNPACKED_SIZE_MB,
} from '@domain/orders/limits';
import {unzipSync} from 'fflate';

const WORKSHEET_PATH = /worksheets\/[^/]+\.xml$/;
/** The column letters and row number of a cell that has content. */
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;
/** The reader allocates each cell of a sheet's bounding box, so one stray cell can exhaust the memory. */
const BYTES_PER_CELL = 8;

function assertUnpackedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_UNPACKED_SIZE_MB * BYTES_PER_MB) {
    throw new ApiError(
      'workbookTooLarge',
      `the unpacked size (${sizeBytes} bytes) must be at most ${MAX_UNPACKED_SIZE_MB} MB`,
      {maxSizeMb: MAX_UNPACKED_SIZE_MB},
    );
  }
}

/** Returns the number of cells in the sheet's bounding box. */
function measureWorksheet(xml: string): number {
  const rowNumbers = new Set<number>();
  const columnLetters = new Set<string>();
  for (const [, letters, rowNumber] of xml.matchAll(FILLED_CELL)) {
    columnLetters.add(letters);
    rowNumbers.add(Number(rowNumber));
    if (rowNumbers.size > MAX_TABLE_ROW_COUNT) {
      throw createRowLimitError();
    }
  }
  return (
    Math.max(0, ...rowNumbers) *
    Math.max(0, ...[...columnLetters].map(toColumnNumber))
  );
}

/** Refuses an oversized workbook before the slow parse of its XML. */
export function assertWorkbookLimits(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  const worksheets = unzipSync(bytes, {
    filter({name, originalSize}) {
      unpackedBytes += originalSize;
      assertUnpackedSize(unpackedBytes);
      return WORKSHEET_PATH.test(name);
    },
  });
  let cellCount = 0;
  for (const worksheet of Object.values(worksheets)) {
    cellCount += measureWorksheet(Buffer.from(worksheet).toString('latin1'));
  }
  assertUnpackedSize(cellCount * BYTES_PER_CELL);
}
