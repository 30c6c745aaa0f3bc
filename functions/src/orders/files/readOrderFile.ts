import {ApiError} from '@domain/api/errors';
import {assertImportSize} from '@domain/orders/import/importLimits';
import {splitText} from '@domain/orders/import/splitText';
import type {Sheet} from '@domain/orders/import/types';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import {readWorkbook} from './readWorkbook';

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
/** Both an .xls workbook and an encrypted .xlsx workbook are OLE compound files. */
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');
/** Many shops export an HTML or XML table under the name .xls. */
const MARKUP_START = /^\s*<(\?xml|!doctype|html|meta|table|style|head)/i;

/** What Korean Excel saves; `iconv` reads EUC-KR as CP949. A short file also resembles Cyrillic or Latin text. */
const ENCODING_NAME = /^(UTF-8|UTF-16[BL]E|EUC-KR)$/;
const SAMPLE_LENGTH = 32 * 1024;
const NON_TEXT_CHARACTERS = /[^\P{Control}\t\r\n]|\uFFFD/gu;
const MAX_NON_TEXT_SHARE = 0.05;

function hasSignature(bytes: Buffer, signature: Buffer): boolean {
  return bytes.subarray(0, signature.length).equals(signature);
}

function isBinary(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return (
    (sample.match(NON_TEXT_CHARACTERS)?.length ?? 0) >
    sample.length * MAX_NON_TEXT_SHARE
  );
}

function decodeText(bytes: Buffer): string {
  const match = chardet
    .analyse(bytes.subarray(0, SAMPLE_LENGTH))
    .find(({name}) => ENCODING_NAME.test(name));
  return iconv.decode(bytes, match?.name ?? 'EUC-KR');
}

/** Reads an .xlsx workbook, or a text file as one sheet. */
export async function readOrderFile(
  fileName: string,
  bytes: Buffer,
): Promise<Sheet[]> {
  assertImportSize(bytes.length);
  if (bytes.length === 0) {
    return [];
  }
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return readWorkbook(bytes);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw bytes.includes(ENCRYPTED_STREAM_NAME)
      ? new ApiError('filePasswordProtected', 'the workbook is encrypted')
      : new ApiError('legacyWorkbook', 'the file is an Excel 97-2003 workbook');
  }
  const text = decodeText(bytes);
  if (MARKUP_START.test(text)) {
    throw new ApiError('legacyWorkbook', 'the file is an HTML or XML document');
  }
  if (/\.xlsx$/i.test(fileName) || isBinary(text)) {
    throw new ApiError(
      'fileCorrupt',
      'the file is neither a ZIP archive nor a text file',
    );
  }
  return [
    {...splitText(text, {isCsvFile: /\.csv$/i.test(fileName)}), name: fileName},
  ];
}
