import {toKstDate} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';
import {sumBy} from 'es-toolkit';
import type {CellObject, Row} from 'write-excel-file/node';
import type {RowRange} from './printSetup';

type CellStyle = Omit<CellObject, 'value' | 'type'>;

// `_ ` pads a number by one space on the right.
export const KM_FORMAT = '#,##0.0_ ';
export const KRW_FORMAT = '#,##0_ ';
export const PERCENT_FORMAT = '0.0%';
export const ROW_HEIGHT = 22;
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;

// The locale code makes the weekday Korean in any edition of Excel.
const DATE_FORMAT = '[$-412]yyyy\\-mm\\-dd\\ \\(ddd\\)';
const BORDERED_STYLE = {
  borderStyle: 'thin',
  borderColor: '#000000',
  alignVertical: 'center',
} as const;

/** A string is stored as text, so a spreadsheet never evaluates it. */
export function createTextCell(
  text: string | null | undefined,
  style: CellStyle = {},
): CellObject {
  return {
    ...BORDERED_STYLE,
    align: 'center',
    wrap: true,
    value: text || undefined,
    ...style,
  };
}

export function createRemarksCell(text: string | null): CellObject {
  return createTextCell(text, {align: 'left', indent: 1});
}

export function createHeaderCell(
  text: string,
  style: CellStyle = {},
): CellObject {
  return createTextCell(text, {
    backgroundColor: '#F2F2F2',
    height: ROW_HEIGHT,
    ...style,
  });
}

export function createNumberCell(
  value: number | null,
  format: string,
  style: CellStyle = {},
): CellObject {
  return {
    ...BORDERED_STYLE,
    type: Number,
    value: value ?? undefined,
    format,
    ...style,
  };
}

export function createDateCell(instant: EpochMs): CellObject {
  return {
    ...BORDERED_STYLE,
    align: 'center',
    value: new Date(toKstDate(instant)),
    format: DATE_FORMAT,
  };
}

export function createTitleCell(
  text: string,
  style: CellStyle = {},
): CellObject {
  return {
    value: text,
    fontSize: 18,
    fontWeight: 'bold',
    align: 'center',
    alignVertical: 'center',
    height: 32,
    ...style,
  };
}

/** Stores `total` beside the formula, so that it shows without recalculation and follows later edits. */
export function createSumCell(
  total: number,
  format: string,
  column: string,
  {firstRowNumber, lastRowNumber}: RowRange,
): CellObject {
  const formula =
    lastRowNumber >= firstRowNumber
      ? `SUM(${column}${firstRowNumber}:${column}${lastRowNumber})`
      : undefined;
  return createNumberCell(total, format, {formula, fontWeight: 'bold'});
}

/** Follows each cell with the empty cells that its `columnSpan` covers. `null` is a cell that a row above covers, or a blank. */
export function createRow(...cells: (CellObject | null)[]): Row {
  return cells.flatMap(cell => [
    cell,
    ...Array<null>((cell?.columnSpan ?? 1) - 1).fill(null),
  ]);
}

/** Returns the range that `rows` take when they follow `precedingRows`. */
export function getRowRange(
  precedingRows: readonly Row[],
  rows: readonly Row[],
): RowRange {
  return {
    firstRowNumber: precedingRows.length + 1,
    lastRowNumber: precedingRows.length + rows.length,
  };
}

function countWrappedLines({value}: CellObject, columnWidth: number): number {
  if (typeof value !== 'string') {
    return 1;
  }
  return sumBy(value.split('\n'), line => {
    // A Hangul character is two characters wide.
    const lineWidth = line.replace(/[^ -~]/g, '..').length;
    return Math.max(1, Math.ceil(lineWidth / (columnWidth - 1)));
  });
}

/** Gives a table row a height that fits its longest text. A spreadsheet's automatic height has no padding. */
export function createTableRow(
  columnWidths: readonly number[],
  cells: CellObject[],
): Row {
  const lineCount = Math.max(
    ...cells.map((cell, index) => countWrappedLines(cell, columnWidths[index])),
  );
  const [firstCell, ...otherCells] = cells;
  return [
    {
      ...firstCell,
      height: Math.min(
        ROW_HEIGHT + (lineCount - 1) * LINE_HEIGHT,
        MAX_ROW_HEIGHT,
      ),
    },
    ...otherCells,
  ];
}
