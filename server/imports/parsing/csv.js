// Reads the rows of a CSV file.
import { ApiError } from '@cellhaul/domain';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { unescapeFormula } from '../../exports/formulas.js';
import { appendRow, HEADER_SEARCH_ROW_COUNT } from './rows.js';

const ENCODINGS = ['utf-8', 'cp1252', 'utf-16', 'utf-16-le', 'utf-16-be'];
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
// Some programs write ="000731" so that a spreadsheet keeps the leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) {
    const message = 'Save the spreadsheet as XLSX or CSV UTF-8, with no password';
    throw new ApiError('UNSUPPORTED_FILE_TYPE', { message });
  }
  return iconv.decode(bytes, encoding);
}

/** Returns the delimiter that yields the most known headers. Counting characters fails on titles and decimal commas. */
function selectDelimiter(text, scoreHeaderRow) {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { ...PARSER_OPTIONS, delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    const records = parse(text.slice(0, SAMPLE_LENGTH), options);
    return { delimiter, score: Math.max(0, ...records.map(scoreHeaderRow)), cellCount: records.flat().length };
  });
  candidates.sort((first, second) => second.score - first.score || second.cellCount - first.cellCount);
  return candidates[0].delimiter;
}

/** A row's number is the one that a spreadsheet shows: a line break inside quotes does not start a row. */
export function readCsvSheet(bytes, scoreHeaderRow) {
  const text = decodeText(bytes);
  const rows = [];

  function appendRecord(record, { records, empty_lines: emptyLineCount }) {
    const cells = record.map((cell) => unescapeFormula(cell.trim().replace(TEXT_FORMULA, '$1')));
    appendRow(rows, { rowNumber: records + emptyLineCount, cells, fieldCount: record.length });
  }

  try {
    parse(text, { ...PARSER_OPTIONS, delimiter: selectDelimiter(text, scoreHeaderRow), on_record: appendRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = `Row ${error.records + error.empty_lines + 1} has a quotation mark that is unclosed or misplaced`;
    throw new ApiError('UNREADABLE_SPREADSHEET', { message });
  }
  return rows;
}
