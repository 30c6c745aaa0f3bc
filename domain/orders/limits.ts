export const BYTES_PER_MB = 1024 * 1024;
export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_UNPACKED_SIZE_MB = 50;
export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_LINE_LENGTH = 10_000;
/** The header and the title rows above it. */
export const MAX_LEADING_ROW_COUNT = 30;
export const MAX_TABLE_ROW_COUNT = MAX_LEADING_ROW_COUNT + MAX_IMPORT_ROW_COUNT;

/** One request is one Firestore transaction, which is limited to 10 MiB including index entries. */
export const MAX_ORDERS_PER_REQUEST = 500;
/** A slow geocoder must answer this many lookups within the function's timeout. */
export const MAX_LOOKUPS_PER_REQUEST = 20;

export const MAX_TEXT_LENGTHS = {
  label: 100,
  address: 300,
  phoneNumber: 50,
  instructions: 1000,
  externalOrderId: 100,
};
