// Finds the unit of energy or power that a header or a cell states.

const EXPONENTS_BY_PREFIX = { '': -3, k: 0, m: 3, g: 6 };

// A unit stands alone, or ends a name such as "capacityKwh". Registers add suffixes, as in "MWelec" and "MWac".
const UNIT_PATTERN =
  /(?<=^|[^a-z]|capacity|energy|power)([kmg]?)(w[·\- ]?h|w|ah|var|va)(?:ac|dc|elec|el|e|p)?(?![a-z])/i;

function getFieldName(baseUnit) {
  if (!baseUnit.startsWith('w')) return null;
  return baseUnit.endsWith('h') ? 'capacityKwh' : 'powerKw';
}

export const RATING_FIELD_NAMES = ['capacityKwh', 'powerKw'];

/**
 * Returns `{ symbol, fieldName, exponent, remainder }`, or null when `cell` states no unit. `exponent` is the power of
 * ten that converts to kWh or kW. `fieldName` is null for Ah, VA and var, which are neither energy nor real power.
 */
export function findRatingUnit(cell) {
  const text = String(cell).normalize('NFKC');
  const match = text.match(UNIT_PATTERN);
  if (!match) return null;

  const [symbol, prefix, baseUnit] = match;
  return {
    symbol,
    fieldName: getFieldName(baseUnit.toLowerCase()),
    exponent: EXPONENTS_BY_PREFIX[prefix.toLowerCase()],
    remainder: text.replace(UNIT_PATTERN, '').trim(),
  };
}
