import {parseSheets} from '@domain/orders/import/parseSheets';
import {splitText} from '@domain/orders/import/splitText';
import Papa from 'papaparse';

export const ADDRESS = '서울 마포구 월드컵로 212';
export const OTHER_ADDRESS = '서울 용산구 녹사평대로 150';
export const PHONE = '010-0000-7001';
export const FLORIST = {label: '푸른꽃집', address: ADDRESS};

/** Parses `lines` as pasted text. */
export function parseLines(lines, options) {
  return parseSheets([{...splitText(lines.join('\n')), name: ''}], options);
}

/** Parses `rows` as cells that are copied from a spreadsheet. */
export function parseCells(rows, options) {
  return parseLines([Papa.unparse(rows, {delimiter: '\t'})], options);
}
