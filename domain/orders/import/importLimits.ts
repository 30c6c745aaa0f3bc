import {ApiError} from '../../api/errors';
import {
  BYTES_PER_MB,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_SIZE_MB,
  MAX_LINE_LENGTH,
} from '../limits';

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_MB * BYTES_PER_MB) {
    throw new ApiError(
      'importTooLarge',
      `sizeBytes (${sizeBytes}) must be at most ${MAX_IMPORT_SIZE_MB} MB`,
      {maxSizeMb: MAX_IMPORT_SIZE_MB},
    );
  }
}

export function createRowLimitError(): ApiError {
  return new ApiError(
    'tooManyRows',
    `a sheet must have at most ${MAX_IMPORT_ROW_COUNT} data rows`,
    {maxRowCount: MAX_IMPORT_ROW_COUNT},
  );
}

export function assertLineLengths(lines: readonly string[]): void {
  const rowNumber = lines.findIndex(line => line.length > MAX_LINE_LENGTH) + 1;
  if (rowNumber > 0) {
    throw new ApiError(
      'lineTooLong',
      `line ${rowNumber} must have at most ${MAX_LINE_LENGTH} characters`,
      {rowNumber, maxLength: MAX_LINE_LENGTH},
    );
  }
}
