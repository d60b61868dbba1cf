// Turns the data rows of a table into valid records, row errors and questions.
import { IMPORT_KINDS } from '@cellhaul/domain';
import { parseColumn } from './cells.js';
import { isFilled } from './rows.js';
import { createRatingParser, findUnitColumnIndex } from './unitColumns.js';

const SAMPLE_ROW_COUNT = 5;
const MAX_EXCERPT_LENGTH = 60;
// Past this many errors a rejected row gets only its first, which bounds the size of the response.
const MAX_DETAILED_ERROR_COUNT = 5000;

function getExcerpt(value) {
  const text = String(value);
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed()}…` : text;
}

function getCell(row, column) {
  return row.cells[column.index] ?? '';
}

/** Returns `{ fieldName, index, getResult(row) }` for each mapped column. `getResult` needs a filled cell. */
function parseColumns({ table, columnMapping, options }) {
  return Object.entries(columnMapping).map(([fieldName, header]) => {
    const index = table.columnIndexesByHeader.get(header);
    const cells = table.dataRows.map((row) => getCell(row, { index })).filter(isFilled);
    const unitIndex = findUnitColumnIndex({ table, columnMapping, fieldName });
    if (unitIndex !== undefined) {
      const parseRating = createRatingParser({ fieldName, header, cells, options });
      return {
        fieldName,
        index,
        getResult: (row) => parseRating(row.cells[index], getCell(row, { index: unitIndex })),
      };
    }
    const resultsByCell = parseColumn({ fieldName, header, cells, options });
    return { fieldName, index, getResult: (row) => resultsByCell.get(row.cells[index]) };
  });
}

/** Returns one question for each option that an ambiguous cell needs, with the first such cell as its example. */
function listQuestions(columns, dataRows) {
  const questionsByOption = new Map();
  for (const column of columns) {
    const exampleRow = dataRows.find((row) => isFilled(getCell(row, column)) && column.getResult(row).question);
    const question = exampleRow && column.getResult(exampleRow).question;
    if (!question || questionsByOption.has(question.option)) continue;

    const { rowNumber } = exampleRow;
    const cell = getCell(exampleRow, column);
    questionsByOption.set(question.option, { ...question, field: column.fieldName, rowNumber, text: getExcerpt(cell) });
  }
  return [...questionsByOption.values()];
}

function createRowError({ rowNumber }, field, value, message) {
  return { rowNumber, field, message: value === undefined ? message : `"${getExcerpt(value)}": ${message}` };
}

/** Returns `{ values, errors }`. A default value fills a blank cell, never one that can't be read. */
function readRowValues(row, columns, defaultValues) {
  const values = { ...defaultValues };
  const errors = [];
  for (const column of columns) {
    const cell = getCell(row, column);
    if (!isFilled(cell)) continue;

    const { value, message } = column.getResult(row);
    values[column.fieldName] = value;
    if (message) errors.push(createRowError(row, column.fieldName, cell, message));
  }
  return { values, errors };
}

/** Returns `{ fields, errors }`, with `fields` only for a valid row. `missingFields` get no error of their own. */
function parseRow(row, { columns, columnCount, defaultValues, rowSchema, missingFields }) {
  if (row.cells.length > columnCount) {
    const message = 'This row has more cells than the header. Put quotes around a value that contains the separator.';
    return { errors: [{ rowNumber: row.rowNumber, field: null, message }] };
  }

  const { values, errors } = readRowValues(row, columns, defaultValues);
  const result = rowSchema.safeParse(values);
  for (const { path, message } of result.error?.issues ?? []) {
    const [field] = path;
    const isReported = missingFields.includes(field) || errors.some((error) => error.field === field);
    if (!isReported) errors.push(createRowError(row, field, values[field], message));
  }
  return { fields: errors.length === 0 ? result.data : undefined, errors };
}

function createSampleRow(row, { columns, columnCount, defaultValues }) {
  const shortenText = (value) => (typeof value === 'string' ? getExcerpt(value) : value);
  const valueEntries = Object.entries(readRowValues(row, columns, defaultValues).values);
  return {
    rowNumber: row.rowNumber,
    cells: Array.from({ length: columnCount }, (_, index) => getExcerpt(getCell(row, { index }))),
    values: Object.fromEntries(valueEntries.map(([fieldName, value]) => [fieldName, shortenText(value)])),
  };
}

/**
 * Returns `{ records, errors, missingFields, questions, sampleRows }`, where a record is `{ rowNumber, fields }`.
 * A required field with neither a column nor a default value rejects every row, with one error at the header.
 */
export function parseRecords({ kind, sheetName, table, columnMapping, options }) {
  const { fields, rowSchema } = IMPORT_KINDS[kind];
  const { defaultValues } = options;
  const columns = parseColumns({ table, columnMapping, options });
  const missingFields = Object.keys(fields).filter(
    (field) => fields[field].isRequired && !(field in columnMapping) && !(field in defaultValues),
  );

  const records = [];
  const source = sheetName ? `The sheet "${sheetName}"` : 'The file';
  const errors = missingFields.map((field) => ({
    rowNumber: table.firstRowNumber,
    field,
    message: `${source} has no column for ${fields[field].displayName}`,
  }));
  const columnCount = table.columnIndexesByHeader.size;
  const rowContext = { columns, columnCount, defaultValues, rowSchema, missingFields };
  for (const row of table.dataRows) {
    const result = parseRow(row, rowContext);
    if (result.fields) records.push({ rowNumber: row.rowNumber, fields: result.fields });
    errors.push(...(errors.length < MAX_DETAILED_ERROR_COUNT ? result.errors : result.errors.slice(0, 1)));
  }

  const sampleRows = table.dataRows.slice(0, SAMPLE_ROW_COUNT).map((row) => createSampleRow(row, rowContext));
  return { records, errors, missingFields, questions: listQuestions(columns, table.dataRows), sampleRows };
}
