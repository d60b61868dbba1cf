// Tests IEC 61406 identification link parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

test.each([
  '?.1P=HX-200&.S=A0731',
  '?.s=A0731&.1p=HX-200',
  'id?1P=HX-200&S=A0731',
  '?.1P=HX-200&sn=A0731',
  '1PHX-200+SA0731',
  '1PHX-200%2BSA0731/',
])('reads the model and serial from /%s', (suffix) => {
  const payload = `https://example.com/${suffix}`;

  expect(parseScanPayload(payload)).toStrictEqual({ serial: 'A0731', model: 'HX-200', passportUrl: payload });
});

test.each(['?.1P=HX-200', '1PHX-200', '?.1P=HX-200&.S='])('reads only the model from /%s', (suffix) => {
  expect(parseScanPayload(`https://example.com/${suffix}`)).toStrictEqual({ serial: null, model: 'HX-200' });
});

test.each(['u/77', '?s=battery', '?P=77', 'Solar+Storage', '1Pq7Zk'])('reads /%s as an unstructured link', (suffix) => {
  const payload = `https://example.com/${suffix}`;

  expect(parseScanPayload(payload)).toStrictEqual({ serial: null, passportUrl: payload });
});

test.each([
  'javascript:void(0)//?.S=A0731',
  'ftp://example.com/?.S=A0731',
  'app://example.com/u/77',
  'https://example.com@example.org/u/77',
  'https://example.com/u/\n77',
  'https://[invalid/u/77',
])('omits passportUrl for %j', (payload) => {
  expect(parseScanPayload(payload)).not.toHaveProperty('passportUrl');
});

test.each([
  ['?.S=A0731', true],
  ['u/77', true],
  ['?.1P=HX-200&.1T=L44', false],
  ['?.25P=QCHXHX200', false],
])('isUnitLabel for /%s is %s', (suffix, expected) => {
  expect(isUnitLabel(`https://example.com/${suffix}`)).toBe(expected);
});
