// Reads one sheet of an uploaded file, whose format is judged by its content.
import { fileTypeFromBuffer } from 'file-type';
import { readCsvSheet } from './csv.js';
import { readWorkbookSheet } from './workbook.js';

// file-type reports a workbook as 'zip' when its entries are in an unusual order.
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'xltx', 'zip'];

/**
 * Returns `{ rows, sheetName, sheetNames }`; a CSV file has no sheet names. See `appendRow` for a row.
 * `scoreHeaderRow(cells)` is higher the more of a row's cells name a field, and 0 when none does.
 */
export async function readSheet(bytes, { sheetName, scoreHeaderRow }) {
  const fileType = await fileTypeFromBuffer(bytes);
  if (WORKBOOK_EXTENSIONS.includes(fileType?.ext)) return readWorkbookSheet(bytes, sheetName);

  const rows = bytes.length > 0 ? readCsvSheet(bytes, scoreHeaderRow) : [];
  return { rows, sheetName: null, sheetNames: [] };
}
