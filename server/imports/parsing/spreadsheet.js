// Parses an uploaded spreadsheet into records. It reads nothing from the database.
import { ApiError } from '@cellhaul/domain';
import { assertRequestedMapping, mapColumns } from './columnMapping.js';
import { parseRecords } from './records.js';
import { readSheet } from './sheet.js';
import { findTable, toHeader } from './table.js';

/** Counts the fields that `headers` name. The identifying field breaks a tie with a line such as "Model: GB-5000". */
function scoreHeaders(mappingInput) {
  const columnMapping = mapColumns(mappingInput);
  return Object.keys(columnMapping).length + (columnMapping.serial || columnMapping.name ? 0.5 : 0);
}

/**
 * Returns `{ records, errors, preview }`; `preview` holds the response fields that describe the file.
 * `kind` is a key of IMPORT_KINDS, and `options` are the request's parsed text fields.
 */
export async function parseSpreadsheet({ kind, bytes, options }) {
  const requestedMapping = Object.fromEntries(
    Object.entries(options.columnMapping).map(([fieldName, header]) => [fieldName, header && toHeader(header)]),
  );
  const scoreHeaderRow = (cells) => scoreHeaders({ kind, headers: cells.map(toHeader), requestedMapping });

  const { rows, sheetName, sheetNames } = await readSheet(bytes, { sheetName: options.sheetName, scoreHeaderRow });
  // An empty sheet among others is not an error, because the preview must still offer those.
  if (rows.length === 0 && sheetNames.length <= 1) {
    throw new ApiError('UNREADABLE_SPREADSHEET', { message: 'The file is empty' });
  }

  const table = findTable(rows, { kind, scoreHeaderRow });
  const headers = [...table.columnIndexesByHeader.keys()];
  assertRequestedMapping({ kind, headers, requestedMapping });
  const columnMapping = mapColumns({ kind, headers, requestedMapping });

  const { records, errors, ...recordPreview } = parseRecords({ kind, sheetName, table, columnMapping, options });
  const preview = { sheetName, sheetNames, headers, columnMapping, rowCount: table.dataRows.length, ...recordPreview };
  return { records, errors, preview };
}
