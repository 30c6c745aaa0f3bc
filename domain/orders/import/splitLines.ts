import {trim} from 'es-toolkit';
import {MAX_TABLE_ROW_COUNT} from '../limits';
import {isPhoneNumber, isTimeWindow} from './cellContent';
import {isKnownHeader} from './findHeader';
import {createRowLimitError} from './importLimits';
import {cleanCell, hasContent} from './tableRows';
import type {ColumnMapping, Table, TableRow} from './types';

export const LINE_MAPPING: ColumnMapping = {
  label: 0,
  address: 1,
  phoneNumber: 2,
  timeWindow: 3,
};

/** A label that has a comma of its own is in quotes. */
const LABEL_AND_REST = /^("[^"]*" ?(?=,)|[^,]*),?(.*)$/;
/** `1.`, `1)`, `①` or a bullet, but not the start of `3.1운동기념관`. */
const LIST_MARKER = /^(\d{1,4}[.)](?!\d)|[①-⑳]|[-•·*] )/;
const TRAILING_PHONE_NUMBER = /(?<![, ])[ /]+(0\d{1,3}-?\d{3,4}-?\d{4})(?=,|$)/;

/** A tab counts as a comma, because a few lines of a typed list may come from a spreadsheet. */
function cleanLine(line: string): string {
  return cleanCell(line.trim().replace(/,?\t+/g, ', '))
    .replace(LIST_MARKER, '')
    .trim();
}

function unquote(text: string): string {
  return trim(text, [' ', ',']).replace(/^"([^"]*)"$/, '$1');
}

/** Splits at the first comma. A phone number after the address, or a time between later commas, is not part of it. */
function splitLine(line: string): string[] {
  const [, label = '', rest = ''] = LABEL_AND_REST.exec(line) ?? [];
  const segments = rest.replace(TRAILING_PHONE_NUMBER, ',$1').split(',');
  const phoneNumber = segments.find(segment => isPhoneNumber(unquote(segment)));
  const timeWindow = segments.find(segment => isTimeWindow(unquote(segment)));
  const address = segments
    .filter(segment => segment !== phoneNumber && segment !== timeWindow)
    .join(',');
  return [label, address, phoneNumber ?? '', timeWindow ?? ''].map(unquote);
}

/** Reads "label, address" lines as a table whose columns are `LINE_MAPPING`. */
export function splitLines(lines: readonly string[]): Table {
  const rows: TableRow[] = [];
  for (const [index, line] of lines.entries()) {
    if (hasContent([line])) {
      rows.push({rowNumber: index + 1, cells: splitLine(cleanLine(line))});
    }
    if (rows.length > MAX_TABLE_ROW_COUNT) {
      throw createRowLimitError();
    }
  }
  const hasHeader = rows.length > 0 && isKnownHeader(rows[0].cells);
  return {format: 'lines', rows: hasHeader ? rows.slice(1) : rows};
}
