import {isUndefined, omitBy, range} from 'es-toolkit';
import {
  isPhoneNumber,
  isStreetAddress,
  isTimeWindow,
  isUnitOrFloor,
} from './cellContent';
import type {ColumnMapping, TableRow} from './types';

const SAMPLE_ROW_COUNT = 20;

/** A column has the first type that fits at least half of its filled cells. */
const CONTENT_TYPES = [
  ['address', isStreetAddress],
  ['phoneNumber', isPhoneNumber],
  ['time', isTimeWindow],
  ['text', (cell: string) => /\p{Letter}/u.test(cell)],
] as const;
type ContentType = (typeof CONTENT_TYPES)[number][0];

function isMostly(
  cells: readonly string[],
  predicate: (cell: string) => boolean,
): boolean {
  return cells.length > 0 && cells.filter(predicate).length >= cells.length / 2;
}

/** Several candidates are ambiguous, so the user chooses. */
function getOnlyIndex(indexes: readonly number[]): number | undefined {
  return indexes.length === 1 ? indexes[0] : undefined;
}

/** Maps the columns of a table without known titles by their content. */
export function inferColumnMapping(
  dataRows: readonly TableRow[],
): ColumnMapping {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const indexes = range(
    Math.max(0, ...sampleRows.map(row => row.cells.length)),
  );
  const columns = indexes.map(index =>
    sampleRows.map(row => row.cells[index]).filter(Boolean),
  );
  const types = columns.map(
    cells =>
      CONTENT_TYPES.find(([, predicate]) => isMostly(cells, predicate))?.[0],
  );
  const findIndexes = (type: ContentType): number[] =>
    indexes.filter(index => types[index] === type);

  const address = getOnlyIndex(findIndexes('address'));
  if (address === undefined) {
    return {};
  }
  const addressDetail = findIndexes('text').find(
    index => index === address + 1 && isMostly(columns[index], isUnitOrFloor),
  );
  const textIndexes = findIndexes('text').filter(
    index => index !== addressDetail,
  );
  const label =
    getOnlyIndex(textIndexes) ??
    getOnlyIndex(textIndexes.filter(index => index < address));
  const timeIndexes = findIndexes('time');
  const mapping = {
    label,
    address,
    addressDetail,
    phoneNumber: getOnlyIndex(findIndexes('phoneNumber')),
    instructions: getOnlyIndex(textIndexes.filter(index => index !== label)),
    timeWindow: getOnlyIndex(timeIndexes),
    ...(timeIndexes.length === 2 && {
      windowStart: timeIndexes[0],
      windowEnd: timeIndexes[1],
    }),
  };
  // A callable's response would turn `undefined` into `null`.
  return omitBy(mapping, isUndefined);
}
