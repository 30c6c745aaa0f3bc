import {dropRightWhile, range} from 'es-toolkit';
import {IMPORT_FIELDS, type ColumnMapping, type ImportField} from './types';

/** The text of each field. It is empty if the field has no column or no value. */
export type RowValues = Record<ImportField, string>;

/** A dash, or what a failed formula or a database export leaves in an empty cell. */
const PLACEHOLDER = /^([-–—.]+|#?N\/A|#(REF|VALUE)!|#NAME\?|null)$/i;
/** Their values never contain a comma. */
const COMMA_FREE_FIELDS = [
  'phoneNumber',
  'alternatePhoneNumber',
  'serviceDate',
  'timeWindow',
  'windowStart',
  'windowEnd',
  'externalOrderId',
] as const;

export function readRowValues(
  cells: readonly string[],
  mapping: ColumnMapping,
): RowValues {
  const entries = IMPORT_FIELDS.map(field => {
    const cell = cells[mapping[field] ?? -1] ?? '';
    return [field, PLACEHOLDER.test(cell) ? '' : cell];
  });
  return Object.fromEntries(entries);
}

/**
 * Rejoins an unquoted address whose commas made a row wider than its header. Returns `null` if
 * another column could own those commas.
 */
export function rejoinAddressCells(
  cells: readonly string[],
  columnCount: number,
  mapping: ColumnMapping,
): readonly string[] | null {
  const extraCellCount =
    dropRightWhile(cells, cell => cell === '').length - columnCount;
  if (extraCellCount <= 0) {
    return cells;
  }
  const {address = 0} = mapping;
  const commaFreeIndexes = COMMA_FREE_FIELDS.map(field => mapping[field]);
  if (
    !range(address + 1, columnCount).every(index =>
      commaFreeIndexes.includes(index),
    )
  ) {
    return null;
  }
  const addressEnd = address + 1 + extraCellCount;
  return [
    ...cells.slice(0, address),
    cells.slice(address, addressEnd).join(', '),
    ...cells.slice(addressEnd),
  ];
}
