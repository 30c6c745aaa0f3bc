import {sortBy} from 'es-toolkit';
import {ApiError} from '../../api/errors';
import {parseTable} from './parseTable';
import type {ColumnMapping, ParsedTable, Sheet} from './types';

const MAPPING_STATUS_ORDER = ['known', 'inferred', 'incomplete'];

export interface ParseOptions {
  /** It defaults to the first sheet that holds orders. */
  sheetIndex?: number;
  mapping?: ColumnMapping;
}

interface ParsedSheet extends ParsedTable {
  sheetNames: string[];
  sheetIndex: number;
}

function isEmpty({mappingStatus, orders, errors}: ParsedTable): boolean {
  return mappingStatus !== 'incomplete' && orders.length + errors.length === 0;
}

/** Parses one of the sheets that have content. */
export function parseSheets(
  allSheets: readonly Sheet[],
  options: ParseOptions = {},
): ParsedSheet {
  const sheets = allSheets.filter(sheet => sheet.rows.length > 0);
  const candidates = [...sheets.keys()]
    .filter(sheetIndex => sheetIndex === (options.sheetIndex ?? sheetIndex))
    .map(sheetIndex => ({
      ...parseTable(sheets[sheetIndex], options.mapping),
      sheetIndex,
    }));
  // A sheet of notes has no orders, no known titles and one column, so it ranks last.
  const [parsedSheet] = sortBy(candidates, [
    ({orders}) => (orders.length > 0 ? 0 : 1),
    ({mappingStatus}) => MAPPING_STATUS_ORDER.indexOf(mappingStatus),
    ({columns}) => (columns.length > 1 ? 0 : 1),
  ]);
  if (!parsedSheet || isEmpty(parsedSheet)) {
    throw new ApiError('importEmpty', 'the input has no data rows');
  }
  return {...parsedSheet, sheetNames: sheets.map(sheet => sheet.name)};
}
