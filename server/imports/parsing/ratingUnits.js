// Finds the unit of energy or power that a header or a cell states.

const EXPONENTS_BY_PREFIX = { '': -3, k: 0, m: 3, g: 6 };

// A unit stands alone, or ends a name such as "capacityKwh". Registers add suffixes, as in "MWelec" and "MWac".
const UNIT_PATTERN = new RegExp(
  [
    '(?<=^|[^a-z]|capacity|energy|power)',
    '(?:(?<prefix>kilo|mega|giga|[kmg])[-_ ]?)?',
    '(?:(?<watt>watts?|w)(?<hour>[-_·. ]?(?:hours?|hrs?|h))?|ah|var|va)',
    '(?:ac|dc|elec|el|e|p)?(?![a-z])',
  ].join(''),
  'i',
);

function getFieldName({ watt, hour }) {
  if (!watt) return null;
  return hour ? 'capacityKwh' : 'powerKw';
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

  const { prefix = '' } = match.groups;
  return {
    symbol: match[0],
    fieldName: getFieldName(match.groups),
    exponent: EXPONENTS_BY_PREFIX[prefix.charAt(0).toLowerCase()],
    remainder: text.replace(UNIT_PATTERN, '').trim(),
  };
}
