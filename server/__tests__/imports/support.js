// Builds, parses and uploads spreadsheets for the import tests.
import { readFileSync } from 'node:fs';
import { writeXlsx } from 'hucre/xlsx';
import { parseSpreadsheet } from '../../imports/parsing/spreadsheet.js';
import { UNIT_FIELDS } from '../support/fixtures.js';

export function readSample(fileName) {
  return readFileSync(new URL(`samples/${fileName}`, import.meta.url));
}

export function createWorkbook(rows) {
  return writeXlsx({ sheets: [{ name: 'Units', rows }] });
}

/** `content` is text or bytes. */
export function parseFile(kind, content, options) {
  const allOptions = { columnMapping: {}, defaultValues: {}, ...options };
  return parseSpreadsheet({ kind, bytes: Buffer.from(content), options: allOptions });
}

/** Parses a list of units, with a default value for every required field but the serial. */
export function parseUnits(content, options) {
  return parseFile('units', content, { defaultValues: UNIT_FIELDS, ...options });
}

export function getFieldValues({ records }, fieldName) {
  return records.map(({ fields }) => fields[fieldName]);
}

export function uploadSpreadsheet(client, kind, content, { columnMapping, defaultValues, ...fields } = {}) {
  return client.upload(`/imports/${kind}`, {
    ...fields,
    columnMapping: JSON.stringify(columnMapping),
    defaultValues: JSON.stringify(defaultValues),
    file: { name: 'upload', bytes: Buffer.from(content) },
  });
}
