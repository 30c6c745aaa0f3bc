import type {TableRow} from './types';

/** Row numbers are inclusive. The text is in the first row. */
export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

/** Returns `rows` with their `displayedCells`. A range ends early at an empty row. */
export function applyMergedRanges(
  rows: readonly TableRow[],
  mergedRanges: readonly MergedRange[],
): TableRow[] {
  const cellsByRowNumber = new Map(
    rows.map(row => [row.rowNumber, [...row.cells]]),
  );
  for (const {columnIndex, firstRowNumber, lastRowNumber} of mergedRanges) {
    const text = cellsByRowNumber.get(firstRowNumber)?.[columnIndex];
    for (
      let rowNumber = firstRowNumber + 1;
      text && rowNumber <= lastRowNumber;
      rowNumber++
    ) {
      const cells = cellsByRowNumber.get(rowNumber);
      if (cells?.[columnIndex] !== '') {
        break;
      }
      cells[columnIndex] = text;
    }
  }
  return rows.map(row => ({
    ...row,
    displayedCells: cellsByRowNumber.get(row.rowNumber),
  }));
}
