// Finds the unit of energy or power that a header or a cell states.

const EXPONENTS_BY_PREFIX = { '': -3, k: 0, m: 3, g: 6 };

// A unit stands alone, or ends a name such as "capacityKwh". Registers add suffixes, as in "MWelec" and "MWac".
const UNIT_PATTERN = new RegExp(
  [
    '(?<=^|[^a-z°]|capacity|energy|power)',
    '(?:(?<prefix>kilo|mega|giga|[kmg])[-_ ]?)?',
    '(?:(?<watt>watts?|w)(?<hour>[-_·. ]?(?:hours?|hrs?|h))?|ah|var|va)',
    '(?:ac|dc|elec|el|e|p)?(?![a-z])',
  ].join(''),
  'gi',
);
// "w/", "w/o" and "w." abbreviate "with" and "without".
const WITH_ABBREVIATION = /^w(\/|\.\s*\p{L})/iu;
// As in "All ratings in MWh and MW". The unit of a quantity, as in "Bramford 100 MWh", says nothing about the columns.
const UNIT_STATEMENT = /(?:\bin|\bunits?:|单位:)\s*((?:[kmg]wh?\b[\s,/&]*(?:(?:and|und)\s+)?)+)/gi;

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
  const matches = [...text.matchAll(UNIT_PATTERN)].filter(({ index }) => !WITH_ABBREVIATION.test(text.slice(index)));
  // A match with neither a prefix nor hours can be another word, such as the "W" of "Power, block W (MW)".
  const match = matches.find(({ groups }) => groups.prefix || groups.hour) ?? matches[0];
  if (!match) return null;

  const { prefix = '' } = match.groups;
  return {
    symbol: match[0],
    fieldName: getFieldName(match.groups),
    exponent: EXPONENTS_BY_PREFIX[prefix.charAt(0).toLowerCase()],
    remainder: (text.slice(0, match.index) + text.slice(match.index + match[0].length)).trim(),
  };
}

/** Whether `cell` holds a unit and no other letter or digit. */
export function isUnitSymbol(cell) {
  const unit = findRatingUnit(cell);
  return unit !== null && !/[\p{L}\p{N}]/u.test(unit.remainder);
}

/** Returns the units, as `findRatingUnit` does, that `title` states for the table below it. */
export function listTitleUnits(title) {
  const statements = [...title.normalize('NFKC').matchAll(UNIT_STATEMENT)];
  return statements.flatMap(([, unitList]) => unitList.match(/[kmg]wh?/gi)).map(findRatingUnit);
}
