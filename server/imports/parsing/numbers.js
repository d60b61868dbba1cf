// Interprets a number cell under each decimal separator.
import { DECIMAL_SEPARATORS } from '@cellhaul/domain';

// Each pattern captures the sign, the integer part with any thousands separators, the fraction and the exponent.
const PATTERNS_BY_SEPARATOR = {
  '.': /^([+-]?)(\d+|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|(?=\.))(?:\.(\d+))?(?:e([+-]?\d+))?$/i,
  ',': /^([+-]?)(\d+|[1-9]\d{0,2}(?:[.'’ ]\d{3})+|(?=,))(?:,(\d+))?(?:e([+-]?\d+))?$/i,
};

function parseNumber(text, separator, scaleExponent) {
  const match = text.match(PATTERNS_BY_SEPARATOR[separator]);
  if (!match) return NaN;

  const [, sign, integer, fraction = '0', exponent = '0'] = match;
  // Exponent notation is exact where multiplication is not: 1.005 * 1000 is 1004.9999999999999.
  return Number(`${sign}${integer.replace(/\D/g, '')}.${fraction}e${Number(exponent) + scaleExponent}`);
}

/** Returns a Map from each of DECIMAL_SEPARATORS under which `cell` is a number to that number × 10^`scaleExponent`. */
export function interpretNumber(cell, scaleExponent = 0) {
  const text = String(cell).normalize('NFKC').replace('−', '-');
  const entries = DECIMAL_SEPARATORS.map((separator) => [
    separator,
    // A workbook's number cell has no spelling, so it is the same under both.
    parseNumber(text, typeof cell === 'number' ? '.' : separator, scaleExponent),
  ]);
  return new Map(entries.filter(([, number]) => Number.isFinite(number)));
}
