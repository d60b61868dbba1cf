// Tests EAN, UPC and ITF-14 parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

test.each([
  [']E09521234500018', '09521234500018'],
  [']E495212340', '00000095212340'],
  [']I109521234500018', '09521234500018'],
])('reads %s as the GTIN %s', (payload, gtin) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: null, gtin });
});

test('returns no fields for an EAN with an invalid check digit', () => {
  expect(parseScanPayload(']E09521234500019')).toStrictEqual({ serial: null });
});

test('isUnitLabel is false for an EAN', () => {
  expect(isUnitLabel(']E09521234500018')).toBe(false);
});
