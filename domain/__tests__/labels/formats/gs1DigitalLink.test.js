// Tests GS1 Digital Link parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

const GTIN = '09521234500018';
const PRODUCT_URL = `https://id.example.com/01/${GTIN}`;

test('reads AIs from the path and the query', () => {
  const payload = `${PRODUCT_URL}/22/EU/10/L44/21/HX-0731?11=251104&17=451104`;

  expect(parseScanPayload(payload)).toStrictEqual({
    serial: 'HX-0731',
    gtin: GTIN,
    batch: 'L44',
    manufactureDate: '2025-11-04',
    passportUrl: payload,
  });
});

test.each([
  ['a path prefix', `https://example.com/passport/v2/01/${GTIN}/21/HX-0731`],
  ['a 13-digit GTIN', 'https://example.com/01/9521234500018/21/HX-0731'],
  ['short names', `https://example.com/gtin/${GTIN}/ser/HX-0731`],
  ['an upper-case origin', `HTTPS://EXAMPLE.COM/01/${GTIN}/21/HX-0731`],
  ['percent-encoding', `${PRODUCT_URL}/21/HX%2D0731`],
  ['a trailing slash and a fragment', `${PRODUCT_URL}/21/HX-0731/#top`],
  ['a page name', `${PRODUCT_URL}/21/HX-0731/details`],
  ['a named serial parameter', `${PRODUCT_URL}?sn=HX-0731`],
])('reads a link with %s', (_description, payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: 'HX-0731', gtin: GTIN, passportUrl: payload });
});

test('omits passportUrl when the link has no serial', () => {
  expect(parseScanPayload(`${PRODUCT_URL}/10/L44`)).toStrictEqual({ serial: null, gtin: GTIN, batch: 'L44' });
});

test('does not read the batch value 21 as an AI', () => {
  expect(parseScanPayload(`${PRODUCT_URL}/10/21/22/EU`)).toStrictEqual({ serial: null, gtin: GTIN, batch: '21' });
});

test('returns no fields when the check digit is invalid', () => {
  expect(parseScanPayload('https://example.com/01/09521234500019/21/HX-0731')).toStrictEqual({ serial: null });
});

test.each(['HX%E0', 'HX%000731'])('returns a null serial for the segment %s', (segment) => {
  expect(parseScanPayload(`${PRODUCT_URL}/21/${segment}`).serial).toBeNull();
});

test.each([
  ['', false],
  ['/details', false],
  ['/10/L44', false],
  ['/21/', false],
  ['/21/HX-0731', true],
  ['/235/K7Q2', true],
])('isUnitLabel for the path suffix "%s" is %s', (suffix, expected) => {
  expect(isUnitLabel(PRODUCT_URL + suffix)).toBe(expected);
});
