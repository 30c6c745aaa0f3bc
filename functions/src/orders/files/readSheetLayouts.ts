import {toColumnNumber} from '@domain/orders/import/columnLetters';
import type {MergedRange} from '@domain/orders/import/mergedCells';
import {strFromU8, unzipSync} from 'fflate';
import path from 'node:path';

const SHEET_TAG = /<(?:\w+:)?sheet\s[^<]*/g;
const HIDDEN_STATE = / state="(hidden|veryHidden)"/;
const MERGED_RANGE = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

interface SheetLayout {
  isVisible: boolean;
  mergedRanges: MergedRange[];
}

/** `filePath` is absolute, or relative to the workbook's `xl` directory. */
function readXml(bytes: Uint8Array, filePath: string): string {
  const entryName = path.posix.resolve('/xl', filePath).slice(1);
  const files = unzipSync(bytes, {filter: ({name}) => name === entryName});
  return entryName in files ? strFromU8(files[entryName]) : '';
}

function findSheetPath(sheetTag: string, relationshipsXml: string): string {
  const id = sheetTag.match(/:id="([^"]+)"/)?.[1];
  const relationshipTag = relationshipsXml
    .split('<')
    .find(tag => tag.includes(` Id="${id}"`));
  return relationshipTag?.match(/ Target="([^"]+)"/)?.[1] ?? '';
}

function parseMergedRanges(sheetXml: string): MergedRange[] {
  return Array.from(
    sheetXml.matchAll(MERGED_RANGE),
    ([, letters, firstRowNumber, lastRowNumber]) => ({
      columnIndex: toColumnNumber(letters) - 1,
      firstRowNumber: Number(firstRowNumber),
      lastRowNumber: Number(lastRowNumber),
    }),
  );
}

/** Returns what the spreadsheet library does not report, in the sequence of the sheets. */
export function readSheetLayouts(bytes: Uint8Array): SheetLayout[] {
  const relationshipsXml = readXml(bytes, '_rels/workbook.xml.rels');
  const sheetTags = readXml(bytes, 'workbook.xml').match(SHEET_TAG) ?? [];
  return sheetTags.map(tag => ({
    isVisible: !HIDDEN_STATE.test(tag),
    mergedRanges: parseMergedRanges(
      readXml(bytes, findSheetPath(tag, relationshipsXml)),
    ),
  }));
}
