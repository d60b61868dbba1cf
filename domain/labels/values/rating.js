// Parses an energy or power rating on a label, whose locale is unknown.

// `exponent` is the power of ten that converts the unit to kWh or kW.
const UNITS = new Map([
  ['wh', { name: 'capacityKwh', exponent: -3 }],
  ['kwh', { name: 'capacityKwh', exponent: 0 }],
  ['mwh', { name: 'capacityKwh', exponent: 3 }],
  ['w', { name: 'powerKw', exponent: -3 }],
  ['kw', { name: 'powerKw', exponent: 0 }],
  ['mw', { name: 'powerKw', exponent: 3 }],
]);

const RATING_PATTERN = /^(\d[\d.,'\s]*)([km]?wh?)?$/i;

// Each pattern captures the integer part, with any grouping separators, and the fraction.
const DECIMAL_POINT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[,'\s]\d{3})+)(?:\.(\d+))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.'\s]\d{3})+)(?:,(\d+))?$/;
const UNGROUPED_PATTERN = /^(\d+)(?:[.,](\d+))?$/;

/** Returns `text` × 10^`exponent`, or null unless `patterns` give exactly one positive reading. */
function parseNumber(text, patterns, exponent) {
  const matches = patterns.map((pattern) => text.match(pattern)).filter(Boolean);
  // Exponent notation is exact where multiplication is not: 1.005 * 1000 is 1004.9999999999999.
  const readings = matches.map(([, integer, fraction = '0']) =>
    Number(`${integer.replace(/\D/g, '')}.${fraction}e${exponent}`),
  );
  const [number] = readings;
  return new Set(readings).size === 1 && number > 0 && Number.isFinite(number) ? number : null;
}

/**
 * Returns the entry `{ name, value }` for a rating, or null without a number in a unit of energy or power. The unit
 * decides between `capacityKwh` and `powerKw`. `defaultUnit` applies when `rawValue` states none.
 */
export function parseRating(rawValue, defaultUnit = '') {
  const match = String(rawValue).trim().match(RATING_PATTERN);
  if (!match) return null;

  const [, numberText, unitSymbol = defaultUnit] = match;
  const unit = UNITS.get(unitSymbol.toLowerCase());
  if (!unit) return null;

  // A JSON number has no grouping separator. Nor does a value in MW or MWh, because no unit is rated at 1,000 of them.
  const isUngrouped = typeof rawValue === 'number' || unit.exponent > 0;
  const patterns = isUngrouped ? [UNGROUPED_PATTERN] : [DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN];
  return { name: unit.name, value: parseNumber(numberText.trim(), patterns, unit.exponent) };
}
