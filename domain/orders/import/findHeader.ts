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
  titles: string[];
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

/** Reads two rows with merged cells as one: `배송시간` above `시작` and `종료`, or `주소` above an empty cell. */
function joinTitleRows(
  upperCells: readonly string[],
  lowerCells: readonly string[],
): string[] {
  let groupTitle = '';
  return lowerCells.map((cell, index) => {
    const upperCell = upperCells[index] ?? '';
    groupTitle = upperCell || groupTitle;
    if (cell === '') {
      return upperCell;
    }
    const joinedTitle = `${groupTitle} ${cell}`.trim();
    return countKnownTitles([joinedTitle]) > 0 ? joinedTitle : cell;
  });
}

/** Each row is a candidate on its own, and then together with the row above it. */
function listHeaderCandidates(rows: readonly string[][]): Header[] {
  return rows.flatMap((cells, index) => {
    const candidates = [{index, titles: cells, isRecognized: true}];
    if (index > 0 && !isDataRow(cells)) {
      candidates.push({
        index,
        titles: joinTitleRows(rows[index - 1], cells),
        isRecognized: true,
      });
    }
    return candidates;
  });
}

/** Returns the leading row with the most known titles, else the row of titles above the first data row. */
export function findHeader(rows: readonly TableRow[]): Header | null {
  const leadingRows = rows
    .slice(0, MAX_LEADING_ROW_COUNT)
    .map(row => row.cells);
  const knownHeader = maxBy(
    listHeaderCandidates(leadingRows).filter(({titles}) =>
      isKnownHeader(titles),
    ),
    ({titles}) => countKnownTitles(titles),
  );
  if (knownHeader) {
    return knownHeader;
  }
  const firstDataIndex = leadingRows.findIndex(isDataRow);
  const index = firstDataIndex === -1 ? 0 : firstDataIndex - 1;
  const titles = leadingRows[index] ?? [];
  if (rows.length < 2 || titles.filter(Boolean).length < 2) {
    return null;
  }
  return {
    index,
    titles,
    isRecognized: countKnownTitles(titles) > 0 || titles.some(isSenderTitle),
  };
}
