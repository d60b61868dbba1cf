// Reads ANSI MH10.8.2 data identifiers, which IEC 61406 links and format 06 envelopes share.
import { parseDate } from '../values/date.js';
import { parseGtin } from '../values/gtin.js';
import { createEntries } from './entries.js';

const DEFINITIONS = new Map([
  ['S', { name: 'serial' }],
  ['25S', { name: 'qualifiedSerial' }], // Company identifier and serial, with no delimiter between them
  ['P', { name: 'productId' }], // Customer part number
  ['1P', { name: 'partNumber' }],
  ['8P', { name: 'gtin', parseValue: parseGtin }],
  ['25P', { name: 'productId' }], // Company identifier and part number
  ['T', { name: 'batchId' }], // Customer batch number
  ['1T', { name: 'batch' }],
  ['25T', { name: 'batchId' }], // Company identifier and batch number
  ['16D', { name: 'manufactureDate', parseValue: parseDate }],
]);

/** Splits `element`, such as "1PHX-200", into `[identifier, rawValue]`. `identifier` is empty when it has none. */
export function splitDataElement(element) {
  const identifier = element.match(/^\d{0,3}[A-Z]/)?.[0] ?? '';
  return [identifier, element.slice(identifier.length)];
}

/** Returns the entries for `[identifier, rawValue]` pairs. */
export function readDataIdentifiers(pairs) {
  return createEntries(pairs, DEFINITIONS);
}
