// Collects the rows of a sheet within the import's limits.
import { ApiError, MAX_IMPORT_ROW_COUNT } from '@cellhaul/domain';

/** The header is one of this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const MAX_COLUMN_COUNT = 1000;
// Excel's last row. It bounds the time spent on empty rows, which the row limit does not count.
const MAX_ROW_NUMBER = 1_048_576;
// Titles, headers and totals are not data rows, so the exact limit is applied once the table is known.
const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT;

export function isFilled(cell) {
  return cell !== '';
}

/**
 * Appends `{ rowNumber, cells, fieldCount? }` to `rows` without its trailing empty cells, and skips an empty row.
 * A cell is trimmed text, or a number from a workbook. Only a CSV row has `fieldCount`, which includes empty fields.
 */
export function appendRow(rows, { rowNumber, cells, fieldCount }) {
  if (rows.length >= MAX_SHEET_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) throw new ApiError('TOO_MANY_ROWS');

  const columnCount = cells.findLastIndex(isFilled) + 1;
  if (columnCount > MAX_COLUMN_COUNT) {
    const message = `Row ${rowNumber} has more than ${MAX_COLUMN_COUNT.toLocaleString('en')} columns`;
    throw new ApiError('UNREADABLE_SPREADSHEET', { message });
  }
  if (columnCount > 0) rows.push({ rowNumber, cells: cells.slice(0, columnCount), fieldCount });
}
