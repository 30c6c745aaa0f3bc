import {maxBy} from 'es-toolkit';
import {MAX_LEADING_ROW_COUNT} from '../limits';
import {isPhoneNumber, isStreetAddress} from './cellContent';
import {isSenderTitle, mapColumnTitles} from './columnTitles';
import type {TableRow} from './types';

/** One known title alone can be a recipient's name or a line of export details. */
const MIN_KNOWN_TITLE_COUNT = 2;

interface Header {
  /** The index within the table's `rows`. */
  index: number;
  isRecognized: boolean;
}

function isDataRow(cells: readonly string[]): boolean {
  return cells.some(cell => isStreetAddress(cell) || isPhoneNumber(cell));
}

function countKnownTitles(cells: readonly string[]): number {
  return Object.keys(mapColumnTitles(cells)).length;
}

export function isKnownHeader(cells: readonly string[]): boolean {
  return !isDataRow(cells) && countKnownTitles(cells) >= MIN_KNOWN_TITLE_COUNT;
}

/** Returns the leading row with the most known titles, else the row of titles above the first data row. */
export function findHeader(rows: readonly TableRow[]): Header | null {
  const leadingRows = rows
    .slice(0, MAX_LEADING_ROW_COUNT)
    .map(row => row.cells);
  const knownHeader = maxBy(
    leadingRows.filter(isKnownHeader),
    countKnownTitles,
  );
  if (knownHeader) {
    return {index: leadingRows.indexOf(knownHeader), isRecognized: true};
  }
  const firstDataIndex = leadingRows.findIndex(isDataRow);
  const index = firstDataIndex === -1 ? 0 : firstDataIndex - 1;
  const titles = leadingRows[index] ?? [];
  if (rows.length < 2 || titles.filter(Boolean).length < 2) {
    return null;
  }
  return {
    index,
    isRecognized: countKnownTitles(titles) > 0 || titles.some(isSenderTitle),
  };
}
