// Reads GS1 application identifiers (AIs), which element strings, Digital Links and format 05 envelopes share.
import { parseBarcode } from 'gs1-barcode-parser-mod';

import { parseGtin } from '../values/gtin.js';
import { createEntries } from './entries.js';

const DEFINITIONS = new Map([
  ['00', { name: 'itemId' }], // Serial shipping container code
  ['01', { name: 'gtin', parseValue: parseGtin }],
  ['02', { name: 'productId' }], // GTIN of a package's contents
  ['10', { name: 'batch' }],
  ['11', { name: 'manufactureDate', parseValue: parseProductionDate }],
  ['21', { name: 'serial' }],
  ['235', { name: 'itemId' }], // Third-party serialized extension of the GTIN
  ['240', { name: 'productId' }], // Additional product identification
  ['241', { name: 'productId' }], // Customer part number
  ['8004', { name: 'itemId' }], // Global individual asset identifier
  ['8013', { name: 'productId' }], // Global model number
]);

/** Returns the `{ ai, raw, isoDate }` elements of `elementString`, or none when it is malformed. */
function parseGs1Elements(elementString) {
  try {
    return parseBarcode(elementString).parsedCodeItems;
  } catch (error) {
    // The library reports malformed input by throwing a string.
    if (typeof error === 'string') return [];
    throw error;
  }
}

function parseProductionDate(digits) {
  if (!/^\d{6}$/.test(digits)) return null;

  // The library picks the century. It also moves an invalid date, or day 00, to another day, which is rejected here.
  const [{ isoDate }] = parseGs1Elements(`11${digits}`);
  return isoDate.replaceAll('-', '').endsWith(digits) ? isoDate : null;
}

/** Returns the entries for `[ai, rawValue]` pairs. */
export function readApplicationIdentifiers(pairs) {
  return createEntries(pairs, DEFINITIONS);
}

/** Returns the entries of `elementString`, which must not start with a group separator. */
export function readElementString(elementString) {
  return readApplicationIdentifiers(parseGs1Elements(elementString).map((element) => [element.ai, element.raw]));
}

/** Returns whether a GTIN in `entries` failed validation, which makes every other value of the label unreliable. */
export function hasInvalidGtin(entries) {
  return entries.some((entry) => entry.name === 'gtin' && entry.value === null);
}
