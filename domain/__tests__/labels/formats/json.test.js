// Tests JSON label parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

test('reads keys without regard to case and punctuation', () => {
  const payload = JSON.stringify({
    Serial_Number: ' A0731 ',
    'P/N': 'HX-200',
    'Energy (MWh)': 4.18,
    mfgDate: 20251104,
  });

  expect(parseScanPayload(payload)).toStrictEqual({
    serial: 'A0731',
    model: 'HX-200',
    capacityKwh: 4180,
    manufactureDate: '2025-11-04',
  });
});

test('converts a numeric serial to text', () => {
  expect(parseScanPayload('{"sn":880731}')).toStrictEqual({ serial: '880731' });
});

test.each([
  ['a number that loses digits', '{"sn":12345678901234567891}'],
  ['a nested object', '{"inverter":{"sn":"A0731"}}'],
  ['values of other types', '{"sn":["A0731"],"model":null,"powerKw":true,"mfd":{"toString":1}}'],
  ['Object.prototype keys', '{"__proto__":"A0731","constructor":"HX-200"}'],
  ['malformed JSON', '{"model":"HX-200","sn":"A07'],
])('returns no fields for %s', (_description, payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: null });
});

test.each([
  ['{"model":"HX-200","serial":""}', false],
  ['{"model":"HX-200","assetId":8812}', true],
  ['{"tag":8812}', true],
])('isUnitLabel(%s) is %s', (payload, expected) => {
  expect(isUnitLabel(payload)).toBe(expected);
});
