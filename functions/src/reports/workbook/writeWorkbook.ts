import type {ExportedFile} from '@domain/api/reports';
import writeExcelFile, {type Row} from 'write-excel-file/node';
import {toFileName, toSheetNames} from './names';
import {createPrintSetup, type RowRange} from './printSetup';

const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface ReportSheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: Row[];
  /** The table header, which is printed on every page. */
  repeatedRows: RowRange;
}

export async function writeWorkbook(
  fileNameParts: readonly (string | null)[],
  reportSheets: readonly ReportSheet[],
): Promise<ExportedFile> {
  const names = toSheetNames(reportSheets.map(sheet => sheet.name));
  const sheets = reportSheets.map((sheet, index) => ({
    ...sheet,
    name: names[index],
  }));
  const buffer = await writeExcelFile(
    sheets.map(({name, rows, columnWidths}) => ({
      sheet: name,
      data: rows,
      columns: columnWidths.map(width => ({width})),
      showGridLines: false,
    })),
    {fontFamily: '돋움', fontSize: 11, features: [createPrintSetup(sheets)]},
  ).toBuffer();
  return {
    fileName: toFileName(fileNameParts),
    mimeType: XLSX_MIME_TYPE,
    base64: buffer.toString('base64'),
  };
}
