import {
  IMPORT_TOO_LARGE_MESSAGE,
  IMPORT_WORKBOOK_MESSAGE,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_RESULT_COUNT,
} from '@homefelt/domain';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  ImportTooLargeException,
  UnreadableFileException,
} from '../../import.exceptions.js';

export interface Row {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
} satisfies Options;

/** A comma counts less, because it also occurs inside amounts, dates and names. */
const DELIMITER_WEIGHTS = { ',': 1, '\t': 2, ';': 2, '|': 2 };
const DELIMITER_SAMPLE_ROW_COUNT = 50;

/** Leaves room for titles, totals and empty rows. */
const MAX_ROW_COUNT = 2 * MAX_IMPORT_RESULT_COUNT;

/** Only a note is longer. The limit bounds the cost of each pattern match on a cell. */
const MAX_CELL_LENGTH = 100;

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const OTHER_FORMAT_PATTERN =
  /^\s*(%PDF|<(!doctype|\?xml|html)|\{|\[\s*[{[])|\0[^]*\0[^]*\0/i;
const FORMAT_SAMPLE_LENGTH = 256;

function assertDelimitedText(text: string): void {
  if (Buffer.byteLength(text) > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportTooLargeException(IMPORT_TOO_LARGE_MESSAGE);
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new UnreadableFileException(IMPORT_WORKBOOK_MESSAGE);
  }
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, FORMAT_SAMPLE_LENGTH))) {
    throw new UnreadableFileException(
      'That is not a CSV file. Save your sheet as CSV UTF-8, or copy its cells and paste them here.',
    );
  }
}

function detectDelimiter(text: string): string {
  const candidates = Object.entries(DELIMITER_WEIGHTS).map(
    ([delimiter, weight]) => {
      const records = parse(text, {
        ...CSV_OPTIONS,
        delimiter,
        skip_records_with_error: true,
        to: DELIMITER_SAMPLE_ROW_COUNT,
      });
      const splitRowCount = records.filter(cells => cells.length > 1).length;
      return { delimiter, score: weight * splitRowCount };
    },
  );
  return candidates.sort((first, second) => second.score - first.score)[0]
    .delimiter;
}

function parseRecords(text: string): string[][] {
  try {
    return parse(text, {
      ...CSV_OPTIONS,
      delimiter: detectDelimiter(text),
      to: MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new UnreadableFileException(
        `Row ${Number(error.records) + 1} has a quotation mark that is never closed. Remove it and try again.`,
      );
    }
    throw error;
  }
}

/** Returns the rows that have content, with trimmed cells. */
export function readRows(text: string): Row[] {
  assertDelimitedText(text);
  const records = parseRecords(text.trimEnd());
  if (records.length > MAX_ROW_COUNT) {
    throw new ImportTooLargeException();
  }
  return records
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim().slice(0, MAX_CELL_LENGTH)),
    }))
    .filter(row => row.cells.some(Boolean));
}

/** Returns '' for a column that the row lacks, including `columnIndex` -1. */
export function getCell(row: Row, columnIndex: number): string {
  return row.cells[columnIndex] ?? '';
}
