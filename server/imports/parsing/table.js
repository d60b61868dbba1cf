// Finds the table in a sheet: its headers and its data rows, without titles, repeated headers and totals.
import { ApiError, MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH } from '@cellhaul/domain';
import { findRatingFieldName, isRatingHeader } from './columnMapping.js';
import { findRatingUnit, isUnitSymbol, listTitleUnits } from './ratingUnits.js';
import { HEADER_SEARCH_ROW_COUNT, isFilled } from './rows.js';

// The title of a repeated header is within this many rows above it.
const MAX_TITLE_ROW_COUNT = 5;
const TOTALS_LABEL = /^((grand |sub-?)?totals?|summe|gesamt|合计|总计):?$/i;

/** A header is shown to the user and sent back in `columnMapping`, so it is one short line. */
export function toHeader(cell) {
  const line = String(cell).replace(/[\s\p{Cc}]+/gu, ' ');
  return line.slice(0, MAX_NAME_LENGTH).toWellFormed().trim();
}

function getCellKey(cell) {
  return String(cell).toLowerCase();
}

function isRepetitionOf({ cells }, originalCells) {
  return (
    cells.length === originalCells.length &&
    cells.every((cell, index) => getCellKey(cell) === getCellKey(originalCells[index]))
  );
}

function hasDigit(cell) {
  return /\d/.test(cell);
}

function isUnitOnly(cell) {
  // "VA" and "W" alone are also a state and a region.
  return isUnitSymbol(cell) && /^[kmg]|h$/i.test(findRatingUnit(cell).symbol);
}

function omitUnits(cells) {
  return cells.filter((cell) => !isUnitOnly(cell));
}

/** Whether the row has a unit, and nothing else, in the rating columns of `headerCells`. */
function hasRatingUnits({ cells }, headerCells) {
  const ratingCells = cells.filter(
    (cell, index) => isFilled(cell) && isRatingHeader(toHeader(headerCells[index] ?? '')),
  );
  return ratingCells.length > 0 && ratingCells.every(isUnitSymbol);
}

/** Whether the row states the units of the columns, as in "-, -, MWh, MW, ISO 8601". */
function isUnitsRow({ cells }, { kind, headerCells }) {
  const unitCount = cells.filter(isUnitOnly).length;
  // A site needs no digit, and "KW" and "MW" are also country codes.
  if (kind === 'sites') return unitCount > 0 && isSeparatorRow({ cells: omitUnits(cells) });
  return hasRatingUnits({ cells }, headerCells) || unitCount > cells.filter(hasDigit).length;
}

/** Returns the unit of each column, from a row of units beside the header or else from a title. */
function findUnitCells({ kind, headerRow, rowsAbove, rowBelow }) {
  if (rowBelow && isUnitsRow(rowBelow, { kind, headerCells: headerRow.cells })) return rowBelow.cells;
  const rowAbove = rowsAbove.at(-1);
  if (rowAbove && hasRatingUnits(rowAbove, headerRow.cells)) return rowAbove.cells;

  const titleUnits = rowsAbove.flatMap(({ cells }) => listTitleUnits(cells.map(toHeader).join(' ')));
  const fieldNames = headerRow.cells.map((cell) => findRatingFieldName(toHeader(cell)));
  // As in a header, the unit of a single rating decides its meaning: "Capacity in MW" is power.
  const isSingleRating = titleUnits.length === 1 && fieldNames.filter(Boolean).length === 1;
  const findUnit = (fieldName) =>
    fieldName && titleUnits.find((unit) => isSingleRating || unit.fieldName === fieldName);
  return fieldNames.map((fieldName) => findUnit(fieldName)?.symbol ?? '');
}

/** Whether the row has no letter or digit, like a line of dashes under the header. */
function isSeparatorRow({ cells }) {
  return !cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
}

// "Total" is a valid serial, so with default values such a row would register a unit.
function isTotalsRow({ cells }) {
  const labelIndex = cells.findIndex(isFilled);
  return TOTALS_LABEL.test(cells[labelIndex]) && cells.slice(labelIndex + 1).every((cell) => /^(-?\d|$)/.test(cell));
}

/**
 * Returns `{ row, isHeader }` for the table's first row: the first of the rows with the best score, other than titles.
 * When no row names a field, a first row that is mostly numbers is data.
 */
function findFirstRow(rows, scoreHeaderRow) {
  /** A row that names fields only by their units, each below a label, is the row of units of those labels. */
  function scoreRow({ cells }, rowIndex) {
    const isBelowLabel = (index) => /\p{L}/u.test(rows[rowIndex - 1]?.cells[index] ?? '');
    const hasLabelledUnits = cells.every((cell, index) => !isUnitOnly(cell) || isBelowLabel(index));
    return hasLabelledUnits && scoreHeaderRow(omitUnits(cells)) === 0 ? 0 : scoreHeaderRow(cells);
  }

  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, rowIndex) => ({ row, score: scoreRow(row, rowIndex), width: row.cells.filter(isFilled).length }));
  const isTitle = ({ score, width }, index) =>
    score < 2 && candidates.slice(index).some((laterCandidate) => laterCandidate.width > 2 * width);

  const [{ row, score, width }] = candidates
    .filter((candidate, index) => !isTitle(candidate, index))
    .sort((first, second) => second.score - first.score);
  return { row, isHeader: score > 0 || row.cells.filter(hasDigit).length <= width / 2 };
}

/** Returns a Map from each column's distinct header to its index. */
function indexColumns({ headerCells, unitCells, columnCount }) {
  const columnIndexesByHeader = new Map();
  for (let index = 0; index < columnCount; index += 1) {
    const unit = findRatingUnit(unitCells[index] ?? '');
    let header = toHeader(headerCells[index] ?? '') || `Column ${index + 1}`;
    if (unit && !findRatingUnit(header)) header += ` (${unit.symbol})`;
    while (columnIndexesByHeader.has(header)) header += ` (column ${index + 1})`;
    columnIndexesByHeader.set(header, index);
  }
  return columnIndexesByHeader;
}

/** The rows of a second table would be skipped, or read with the wrong columns and units. */
function assertSingleTable(rows, { kind, headerRow, unitCells, scoreHeaderRow }) {
  // Only the header of the identifying field scores above 1 by itself.
  const identifierKeys = new Set(headerRow.cells.filter((cell) => scoreHeaderRow([cell]) > 1).map(getCellKey));

  function isOtherHeader(row) {
    const isHeader = row.cells.some((cell) => identifierKeys.has(getCellKey(cell))) && scoreHeaderRow(row.cells) >= 2;
    return isHeader && !isRepetitionOf(row, headerRow.cells);
  }

  const headerIndexes = rows.flatMap((row, index) => (isRepetitionOf(row, headerRow.cells) ? [index] : []));
  const getUnitKey = (cell) => findRatingUnit(cell ?? '')?.symbol.toLowerCase();

  function hasOtherUnits(rowIndex, headerIndex) {
    const rowsAbove = rows.slice(headerIndexes[headerIndex - 1], rowIndex).slice(-MAX_TITLE_ROW_COUNT);
    const cells = findUnitCells({ kind, headerRow, rowsAbove, rowBelow: rows[rowIndex + 1] });
    return cells.some((cell, index) => getUnitKey(cell) && getUnitKey(cell) !== getUnitKey(unitCells[index]));
  }

  const otherRow = rows.find(isOtherHeader) ?? rows[headerIndexes.find(hasOtherUnits)];
  if (!otherRow) return;
  const cause = `Row ${otherRow.rowNumber} has other headers or units than row ${headerRow.rowNumber}`;
  throw new ApiError('UNREADABLE_SPREADSHEET', { message: `${cause}. Import each table from its own sheet or file.` });
}

/** Returns `{ firstRowNumber, columnIndexesByHeader, dataRows }`. */
export function findTable(sheetRows, { kind, scoreHeaderRow }) {
  const rows = sheetRows.filter((row) => !isSeparatorRow(row));
  if (rows.length === 0) return { firstRowNumber: 1, columnIndexesByHeader: new Map(), dataRows: [] };

  const { row: firstRow, isHeader } = findFirstRow(rows, scoreHeaderRow);
  const firstIndex = rows.indexOf(firstRow);
  const headerRow = isHeader ? firstRow : { cells: [] };
  const bodyRows = rows.slice(isHeader ? firstIndex + 1 : firstIndex);
  const unitCells = findUnitCells({ kind, headerRow, rowsAbove: rows.slice(0, firstIndex), rowBelow: bodyRows[0] });
  assertSingleTable(rows, { kind, headerRow, unitCells, scoreHeaderRow });

  const dataRows = bodyRows.filter(
    (row) => !isRepetitionOf(row, headerRow.cells) && !isRepetitionOf(row, unitCells) && !isTotalsRow(row),
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw new ApiError('TOO_MANY_ROWS');

  // In a CSV file, a cell beyond the header's last field is a stray delimiter, not a column.
  const widestCount = dataRows.reduce((count, { cells }) => Math.max(count, cells.length), headerRow.cells.length);
  const columnCount = Math.min(widestCount, headerRow.fieldCount ?? Infinity);
  const columnIndexesByHeader = indexColumns({ headerCells: headerRow.cells, unitCells, columnCount });
  return { firstRowNumber: firstRow.rowNumber, columnIndexesByHeader, dataRows };
}
