// Tests the properties that hold across label formats.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isUnitLabel, normalizeScanPayload, parseScanPayload } from '../../labels/index.js';

const SEED = 61406;
const GTIN = '09521234500018';

const FORMAT_PREFIXES = [
  '',
  ']d2',
  ']E0',
  '[)>\u001e05\u001d',
  '[)>\u001e06\u001d',
  '{"sn":',
  'SN:',
  `01${GTIN}`,
  `(01)${GTIN}`,
  'https://',
  'https://example.com/1P',
  `https://example.com/01/${GTIN}`,
];
const SYNTAX_TOKENS = [
  ...'\u001d\u001e\u0000\ud800\n%/?&#+;,=:"}',
  '%00',
  '(11)',
  '(21)',
  '/21/',
  '?11=',
  '?.S=',
  ';power=',
  ';mfd=',
  '21',
  '999999',
  'kW',
];

const arbitraryToken = fc.oneof(fc.constantFrom(...SYNTAX_TOKENS), fc.string(), fc.string({ unit: 'binary' }));
const arbitraryPayload = fc
  .tuple(fc.constantFrom(...FORMAT_PREFIXES), fc.array(arbitraryToken))
  .map(([prefix, tokens]) => prefix + tokens.join(''));

const arbitraryCode = fc.stringMatching(/^[A-Za-z0-9-]{3,19}\d$/);
const arbitraryFields = fc.record(
  {
    serial: arbitraryCode,
    batch: arbitraryCode,
    manufactureDate: fc
      .date({ min: new Date('2015-01-01'), max: new Date('2045-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
  },
  { noNullPrototype: true },
);

function formatDigits(isoDate, digitCount) {
  return isoDate.replaceAll('-', '').slice(-digitCount);
}

const ENCODERS = {
  'a GS1 Digital Link': ({ serial, batch, manufactureDate }) =>
    `https://example.com/01/${GTIN}/10/${batch}/21/${serial}?11=${formatDigits(manufactureDate, 6)}`,
  'a GS1 element string': ({ serial, batch, manufactureDate }) =>
    `01${GTIN}11${formatDigits(manufactureDate, 6)}10${batch}\u001d21${serial}`,
  'an IEC 61406 link': ({ serial, batch, manufactureDate }) =>
    `https://example.com/?.1T=${batch}&.S=${serial}&.16D=${formatDigits(manufactureDate, 8)}`,
  'an ISO 15434 envelope': ({ serial, batch, manufactureDate }) =>
    `[)>\u001e06\u001d1T${batch}\u001dS${serial}\u001d16D${formatDigits(manufactureDate, 8)}\u001e\u0004`,
  JSON: (fields) => JSON.stringify(fields),
  'key-value text': ({ serial, batch, manufactureDate }) => `S/N: ${serial}\nLot: ${batch}\nMFD: ${manufactureDate}`,
  'a manufacturer URL': (fields) => `https://example.com/warranty?${new URLSearchParams(fields)}`,
};

test('returns well-formed fields for any string', () => {
  const property = fc.property(arbitraryPayload, (payload) => {
    const { serial, ...optionalFields } = parseScanPayload(payload);

    expect(serial === null || (typeof serial === 'string' && isUnitLabel(payload))).toBe(true);
    for (const value of Object.values(optionalFields)) expect(value).toBeTruthy();
    expect([serial, ...Object.values(optionalFields)].join('')).not.toMatch(/\p{Cc}/u);
  });

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test.each(Object.entries(ENCODERS))(
  'round-trips fields through %s and any scanner affixes',
  (_format, encodeFields) => {
    const arbitraryPrefix = fc.constantFrom('', ']Q1', ']d1');
    const arbitrarySuffix = fc.constantFrom('', '\r', '\r\n', '\t');
    const property = fc.property(arbitraryFields, arbitraryPrefix, arbitrarySuffix, (fields, prefix, suffix) => {
      expect(parseScanPayload(prefix + encodeFields(fields) + suffix)).toMatchObject(fields);
    });

    fc.assert(property, { seed: SEED });
  },
);

test('round-trips an all-digit bare serial', () => {
  const property = fc.property(fc.stringMatching(/^(00|01|10|11|21)?\d{4,38}$/, { size: 'max' }), (serial) => {
    expect(parseScanPayload(serial)).toStrictEqual({ serial });
  });

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test.each(['HX-0731', 'QR-ABC 123', 'asset:8812', 'urn:example:8812'])('isUnitLabel(%j) is true', (payload) => {
  expect(isUnitLabel(payload)).toBe(true);
});

test.each(['', ' \r\n', ']Q1'])('isUnitLabel(%j) is false', (payload) => {
  expect(isUnitLabel(payload)).toBe(false);
});

test.each([
  [4296, 'A0731'],
  [4297, null],
])('reads the serial of a %d-character payload as %s', (length, serial) => {
  expect(parseScanPayload('SN=A0731;'.padEnd(length, 'x'))).toStrictEqual({ serial });
});

test('normalizeScanPayload removes the symbology identifier and the line ending', () => {
  expect(normalizeScanPayload(']Q1QR-ABC 123\r\n')).toBe('QR-ABC 123');
});
