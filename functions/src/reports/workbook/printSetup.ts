import type {Feature, FileContent} from 'write-excel-file/node';
import {
  insertElementMarkupAccordingToOrderOfSiblings,
  sanitizeTextContent,
} from 'write-excel-file/utility';

const SHEET_FILE = 'xl/worksheets/sheet{id}.xml';
const A4_PAPER_SIZE = 9;

const PAGE_ELEMENTS = [
  '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
  '<printOptions horizontalCentered="1"/>',
  '<pageMargins left="0.5" right="0.5" top="0.7" bottom="0.7" header="0.3" footer="0.3"/>',
  `<pageSetup paperSize="${A4_PAPER_SIZE}" orientation="portrait" fitToWidth="1" fitToHeight="0"/>`,
  '<headerFooter><oddFooter>&amp;L&amp;A&amp;R&amp;P / &amp;N</oddFooter></headerFooter>',
];

/** Row numbers start at 1, and both ends are inclusive. */
export interface RowRange {
  firstRowNumber: number;
  lastRowNumber: number;
}

interface PrintedSheet {
  name: string;
  repeatedRows: RowRange;
}

function insertPageElements(sheetXml: string): string {
  return PAGE_ELEMENTS.reduce(
    (xml, element) =>
      insertElementMarkupAccordingToOrderOfSiblings(
        xml,
        SHEET_FILE,
        'worksheet',
        element,
      ),
    sheetXml,
  );
}

function formatPrintTitles(
  {name, repeatedRows}: PrintedSheet,
  sheetIndex: number,
): string {
  const reference = `'${name}'!$${repeatedRows.firstRowNumber}:$${repeatedRows.lastRowNumber}`;
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${sheetIndex}">${sanitizeTextContent(reference)}</definedName>`;
}

/** Prints each sheet on A4, one page wide, with its table header, its name and a page number on every page. */
export function createPrintSetup(
  sheets: readonly PrintedSheet[],
): Feature<FileContent | string> {
  return {
    files: {
      transform: {
        [SHEET_FILE]: {transform: insertPageElements},
        'xl/workbook.xml': {
          transformElementContent: (tagName, content) =>
            tagName === 'definedNames'
              ? sheets.map(formatPrintTitles).join('')
              : content,
        },
      },
    },
  };
}
