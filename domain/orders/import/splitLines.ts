import {MAX_TABLE_ROW_COUNT} from '../limits';
import {isPhoneNumber, isTimeWindow} from './cellContent';
import {createRowLimitError} from './importLimits';
import {cleanCell, hasContent} from './tableRows';
import type {ColumnMapping, Table} from './types';

export const LINE_MAPPING: ColumnMapping = {
  label: 0,
  address: 1,
  phoneNumber: 2,
  timeWindow: 3,
};

/** A label that has a comma of its own is in quotes. */
const LABEL_AND_REST = /^("[^"]*" ?(?=,)|[^,]*),?(.*)$/;

function unquote(text: string): string {
  return text.replace(/^[ ,]+|[ ,]+$/g, '').replace(/^"([^"]*)"$/, '$1');
}

/** Splits at the first comma. A phone number or a time between later commas is not part of the address. */
function splitLine(line: string): string[] {
  const [, label = '', rest = ''] = LABEL_AND_REST.exec(line) ?? [];
  const segments = rest.split(',');
  const phoneNumber = segments.find(segment => isPhoneNumber(unquote(segment)));
  const timeWindow = segments.find(segment => isTimeWindow(unquote(segment)));
  const address = segments
    .filter(segment => segment !== phoneNumber && segment !== timeWindow)
    .join(',');
  return [label, address, phoneNumber ?? '', timeWindow ?? ''].map(unquote);
}

/** Reads "label, address" lines as a table whose columns are `LINE_MAPPING`. */
export function splitLines(text: string): Table {
  const lines = text
    .split('\n')
    .map((line, index) => ({rowNumber: index + 1, cells: [line]}))
    .filter(hasContent);
  if (lines.length > MAX_TABLE_ROW_COUNT) {
    throw createRowLimitError();
  }
  const rows = lines.map(({rowNumber, cells: [line]}) => ({
    rowNumber,
    // A few lines of a typed list may come from a spreadsheet.
    cells: splitLine(cleanCell(line.trim().replace(/,?\t+/g, ', '))),
  }));
  return {format: 'lines', rows};
}
