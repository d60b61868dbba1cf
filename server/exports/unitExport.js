// Streams a filtered list of units as CSV or XLSX, one page at a time.
import { Readable } from 'node:stream';
import { STAGE_NAMES, UNIT_IMPORT_FIELDS } from '@cellhaul/domain';
import { stringify } from 'csv-stringify/sync';
import { writeXlsxStream } from 'hucre/xlsx';
import { createPageSchema, nameSortKeySchema } from '../database/pagination.js';
import { sendStream } from '../files/response.js';
import { listUnits } from '../units/listQueries.js';
import { escapeFormula } from './formulas.js';

const PAGE_SIZE = 500;
const XLSX_COLUMN_WIDTH = 22;
const XLSX_FORMATS_BY_TYPE = { text: '@', date: 'yyyy-mm-dd' };

const pageSchema = createPageSchema(nameSortKeySchema);

// The importable fields come first, under the headers that an import recognises.
const COLUMNS = [
  ...Object.entries(UNIT_IMPORT_FIELDS).map(([fieldName, { displayName, type }]) => ({
    header: displayName,
    type,
    getValue: (unit) => unit[fieldName],
  })),
  { header: 'Stage', type: 'text', getValue: (unit) => STAGE_NAMES[unit.stage] },
  { header: 'In stage since (UTC)', type: 'date', getValue: (unit) => unit.stageEnteredAt.slice(0, 10) },
  { header: 'Engineer', type: 'text', getValue: (unit) => unit.assignedEngineerName },
];

/** 5.015 could be read as five thousand and fifteen; 5.0150 cannot. */
function formatCsvNumber(number) {
  return String(number).replace(/^\d{1,3}\.\d{3}$/, '$&0');
}

function toXlsxValue(value, type) {
  if (type === 'date') return new Date(value);
  if (typeof value !== 'string') return value;
  // XLSX writes a character as _xHHHH_. The writer does so for control characters, but not for these.
  const toEscape = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  return value.replace(/_(?=x[\da-fA-F]{4})|[\ufffe\uffff]/g, toEscape);
}

/** Each page is its own statement, so a slow download holds no database connection. */
async function* generateUnitPages({ firstPage, loadPage }) {
  let page = firstPage;
  yield page.items;
  while (page.nextCursor) {
    page = await loadPage(page.nextCursor);
    yield page.items;
  }
}

async function* generateCsvChunks(unitPages) {
  const options = {
    record_delimiter: 'windows',
    // In some locales a spreadsheet splits at a semicolon, which could start a formula in the middle of a value.
    quoted_match: /[\r\n;\t]/,
    cast: { string: escapeFormula, number: formatCsvNumber },
  };
  // Excel reads a file without a byte order mark in the computer's legacy encoding.
  yield stringify([COLUMNS.map(({ header }) => header)], { ...options, bom: true });
  for await (const units of unitPages) {
    const rows = units.map((unit) => COLUMNS.map(({ getValue }) => getValue(unit)));
    yield stringify(rows, options);
  }
}

async function* generateXlsxRows(unitPages) {
  for await (const units of unitPages) {
    yield* units.map((unit) => COLUMNS.map(({ type, getValue }) => toXlsxValue(getValue(unit), type)));
  }
}

function generateXlsxChunks(unitPages) {
  const columns = COLUMNS.map(({ header, type }) => ({
    header,
    width: XLSX_COLUMN_WIDTH,
    numFmt: XLSX_FORMATS_BY_TYPE[type],
  }));
  return writeXlsxStream(generateXlsxRows(unitPages), { name: 'Units', columns, freezePane: { rows: 1 } });
}

/** Reads the first page before the response starts, so that a database fault is an error response. */
export async function startUnitExport(database, { format, ...filters }) {
  const loadPage = (cursor) => listUnits(database, { ...filters, ...pageSchema.parse({ cursor }), limit: PAGE_SIZE });
  return { format, firstPage: await loadPage(), loadPage };
}

export function sendUnitExport(response, { format, ...pages }) {
  response.attachment(`units-${new Date().toISOString().slice(0, 10)}.${format}`);
  const generateChunks = format === 'csv' ? generateCsvChunks : generateXlsxChunks;
  return sendStream(response, Readable.from(generateChunks(generateUnitPages(pages))));
}
