// Reads a rating whose unit is in a separate column, as in "Capacity, Capacity unit".
import { parseColumn } from './cells.js';
import { isUnitHeader } from './columnMapping.js';
import { findRatingUnit, isUnitSymbol, RATING_FIELD_NAMES } from './ratingUnits.js';
import { isFilled } from './rows.js';

const SAMPLE_ROW_COUNT = 100;

/** Returns the units in the first rows of the column at `index`, or none unless at least half of its cells are units. */
function listColumnUnits({ dataRows }, index) {
  const cells = dataRows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.cells[index] ?? '');
  const units = cells.filter(isUnitSymbol).map(findRatingUnit);
  return units.length >= cells.filter(isFilled).length / 2 ? units : [];
}

/** Returns the index of the column that holds the units of `fieldName`, or undefined. */
export function findUnitColumnIndex({ table, columnMapping, fieldName }) {
  if (!RATING_FIELD_NAMES.includes(fieldName)) return undefined;

  const ratingHeader = columnMapping[fieldName];
  const unmappedColumns = [...table.columnIndexesByHeader]
    .filter(([header]) => !Object.values(columnMapping).includes(header))
    .map(([header, index]) => ({ header, index, units: listColumnUnits(table, index) }));
  const namedColumn = unmappedColumns.find(({ header }) => isUnitHeader(header, ratingHeader));
  if (namedColumn || findRatingUnit(ratingHeader)) return namedColumn?.index;

  const nextIndex = table.columnIndexesByHeader.get(ratingHeader) + 1;
  const unitColumn =
    unmappedColumns.find(({ index, units }) => index === nextIndex && units.length > 0) ??
    unmappedColumns.find(({ units }) => units.some((unit) => unit.fieldName === fieldName));
  return unitColumn?.index;
}

/** Returns `parseRating(cell, unitCell)`. `column` and each result are those of `parseColumn`. */
export function createRatingParser(column) {
  const resultsByHeader = new Map();
  return (cell, unitCell) => {
    if (isFilled(unitCell) && !isUnitSymbol(unitCell)) return { message: "The unit of this value can't be read" };

    const header = isFilled(unitCell) ? unitCell : column.header;
    const unit = findRatingUnit(header) ?? findRatingUnit(cell);
    if (!unit) return { message: 'The unit of this value is blank' };
    if (unit.fieldName !== column.fieldName) return { message: `This column can't take a value in ${unit.symbol}` };

    if (!resultsByHeader.has(header)) resultsByHeader.set(header, parseColumn({ ...column, header }));
    return resultsByHeader.get(header).get(cell);
  };
}
