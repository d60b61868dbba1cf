// Tests bare serial parsing.
import { expect, test } from 'vitest';

import { parseScanPayload } from '../../../labels/index.js';

test.each([
  ['mixed case', 'Hx-0731'],
  ['leading zeros', '000731'],
  ['the digits of AI 21 first', '2107310044'],
  ['the digits of AI 10 first', '1007310044'],
  ['a valid EAN check digit', '9521234500018'],
  ['the digits of AI 01 and a valid GTIN', '0109521234500018'],
  ['the digits of AI 01, an invalid GTIN and AI 21', '010952123450001921880731'],
  ['a data identifier first', 'S0731'],
])('returns a serial with %s unchanged', (_description, serial) => {
  expect(parseScanPayload(serial)).toStrictEqual({ serial });
});

test.each([']C0', ']C1', ']I0'])('reads an all-digit serial after the symbology identifier %s', (symbology) => {
  expect(parseScanPayload(`${symbology}2607310044`)).toStrictEqual({ serial: '2607310044' });
});

test.each(['A07', 'A'.repeat(41), 'HX 0731', 'HX_0731'])('returns a null serial for %s', (payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: null });
});
