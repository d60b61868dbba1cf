// Tests manufacturer URL parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

test.each([
  'warranty?sn=A0731&model=HX+200',
  '?SerialNumber=A0731&Model=HX%20200&utm_source=label',
  '#/device?sn=A0731&model=HX 200',
  '?model=HX+200#sn=A0731',
])('reads the serial and model from /%s without a passportUrl', (suffix) => {
  expect(parseScanPayload(`https://example.com/${suffix}`)).toStrictEqual({ serial: 'A0731', model: 'HX 200' });
});

test('isUnitLabel is false when the URL names only a model', () => {
  expect(isUnitLabel('https://example.com/manual?model=HX-200')).toBe(false);
});
