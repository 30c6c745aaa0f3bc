import type {DeliveryDetails} from '../../model/order';

export const IMPORT_FIELDS = [
  'label',
  'address',
  'addressDetail',
  'phoneNumber',
  'instructions',
  'serviceDate',
  'timeWindow',
  'externalOrderId',
  'windowStart',
  'windowEnd',
  'alternatePhoneNumber',
  'province',
  'district',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The column index of each field that the table has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function isMappingComplete({label, address}: ColumnMapping): boolean {
  return label !== undefined && address !== undefined;
}

export interface TableRow {
  /** Counts from 1 and includes empty rows, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
  /** `cells` with the text of each merged cell that starts in a row above. */
  displayedCells?: string[];
}

export interface Table {
  /** `lines` are "label, address" lines. `csv` is comma-separated, so an unquoted address can span cells. */
  format: 'lines' | 'csv' | 'cells';
  /** Omits empty rows. */
  rows: TableRow[];
}

export interface Sheet extends Table {
  name: string;
}

export interface ParsedOrder extends DeliveryDetails {
  rowNumber: number;
  externalOrderId: string | null;
  /** The delivery date as the row has it, or empty. */
  dateText: string;
}

export type RowErrorCode =
  | 'missingLabel'
  | 'missingAddress'
  | 'labelIsAddress'
  | 'invalidPhoneNumber'
  | 'invalidTimeWindow'
  | 'ambiguousTime'
  | 'reversedTimeWindow'
  | 'textTooLong'
  | 'extraCells'
  | 'unrecognizedHeader';

export interface RowError {
  rowNumber: number;
  errorCode: RowErrorCode;
  /** The start of the row's text. */
  excerpt: string;
}

export interface ColumnSummary {
  index: number;
  /** Empty if the table has no header. */
  title: string;
  sample: string;
}

export interface ParsedTable {
  /** The columns that the user can map. "label, address" lines have none. */
  columns: ColumnSummary[];
  mapping: ColumnMapping;
  /** `inferred` comes from the cells' content. With `incomplete`, no row is parsed. */
  mappingStatus: 'known' | 'inferred' | 'incomplete';
  orders: ParsedOrder[];
  errors: RowError[];
  /** The item rows that became part of an earlier row's order. */
  mergedRowCount: number;
}

export type Duplicate =
  | {type: 'alreadyImported' | 'existingOrder'}
  | {type: 'repeatedRow'; rowNumber: number};

export interface PreviewOrder extends ParsedOrder {
  duplicate: Duplicate | null;
}

export interface ImportPreview extends ParsedTable {
  orders: PreviewOrder[];
  sheetNames: string[];
  sheetIndex: number;
}
