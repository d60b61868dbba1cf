// Validates and normalizes a Global Trade Item Number.

const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
const GTIN_LENGTH = 14;

/** Returns `value` zero-padded to 14 digits, or null when its length or check digit is invalid. */
export function parseGtin(value) {
  const text = String(value).trim();
  if (!GTIN_PATTERN.test(text)) return null;

  const gtin = text.padStart(GTIN_LENGTH, '0');
  const weightedSum = [...gtin].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return weightedSum % 10 === 0 ? gtin : null;
}
