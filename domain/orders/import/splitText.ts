import Papa from 'papaparse';
import {ApiError} from '../../api/errors';
import {MAX_LEADING_ROW_COUNT, MAX_TABLE_ROW_COUNT} from '../limits';
import {isKnownHeader} from './findHeader';
import {assertLineLengths, createRowLimitError} from './importLimits';
import {splitLines} from './splitLines';
import {cleanCell, hasContent} from './tableRows';
import type {Table, TableRow} from './types';

// Papa Parse's own guess would pick the comma, because Korean addresses contain commas.
const DELIMITERS = ['\t', ';', '|', ','];

function splitCells(line: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(line, {delimiter}).data;
  return cells.map(cleanCell);
}

function findHeaderDelimiter(lines: readonly string[]): string | undefined {
  return DELIMITERS.find(delimiter =>
    lines.some(line => isKnownHeader(splitCells(line, delimiter))),
  );
}

/** Commas delimit cells only in a CSV file whose rows are equally wide. */
function findDataDelimiter(
  lines: readonly string[],
  isCsvFile: boolean,
): string | undefined {
  return DELIMITERS.find(delimiter => {
    const widths = lines
      .map(line => splitCells(line.trim(), delimiter).length)
      .filter(width => width > 1);
    const splitsMostLines = widths.length > lines.length / 2;
    return (
      splitsMostLines &&
      (delimiter !== ',' || (isCsvFile && new Set(widths).size === 1))
    );
  });
}

/** Excel copies `"행복" 마트` without escaping it, and people type a space before a quoted cell. */
function normalizeQuotes(text: string, delimiter: string): string {
  return delimiter === '\t'
    ? text.replace(
        /(?<=^|\t)"[^"\t\n]+"[^"\t\n]+(?=\t|$)/gm,
        cell => `"${cell.replaceAll('"', '""')}"`,
      )
    : text.replace(/([,;|]) +(?="[^"\n]+" *([,;|]|$))/gm, '$1');
}

function splitDelimitedText(text: string, delimiter: string): Table {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(normalizeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({data, errors}) {
      rowNumber++;
      if (errors.length > 0) {
        // The open quote takes in the rows after it, so none of them can be trusted.
        throw new ApiError(
          'unbalancedQuote',
          `row ${rowNumber}: ${errors[0].message}`,
          {rowNumber},
        );
      }
      if (hasContent(data)) {
        rows.push({rowNumber, cells: data.map(cleanCell)});
      }
      if (rows.length > MAX_TABLE_ROW_COUNT) {
        throw createRowLimitError();
      }
    },
  });
  return {format: delimiter === ',' ? 'csv' : 'cells', rows};
}

/** Reads pasted text or a text file: delimited cells, or else "label, address" lines. */
export function splitText(rawText: string, {isCsvFile = false} = {}): Table {
  const text = rawText.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const lines = text.split('\n');
  assertLineLengths(lines);
  const leadingLines = lines
    .filter(line => line.trim() !== '')
    .slice(0, MAX_LEADING_ROW_COUNT);
  const delimiter =
    findHeaderDelimiter(leadingLines) ??
    findDataDelimiter(leadingLines, isCsvFile);
  return delimiter ? splitDelimitedText(text, delimiter) : splitLines(lines);
}
