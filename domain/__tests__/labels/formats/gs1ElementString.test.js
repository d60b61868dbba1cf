// Tests GS1 element string parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

const GTIN = '09521234500018';
const GS = '\u001d';

test.each([
  ['brackets', `(01)${GTIN}(11)251104(10)L44(21)HX-0731`],
  ['brackets and spaces', `(01) ${GTIN} (11) 251104 (10) L44 (21) HX-0731`],
  ['a group separator', `01${GTIN}1125110410L44${GS}21HX-0731`],
  ['a leading and a trailing group separator', `${GS}01${GTIN}1125110421HX-0731${GS}10L44${GS}`],
  ['a symbology identifier', `]C101${GTIN}1125110410L44${GS}21HX-0731`],
  ['the serial first', `]d221HX-0731${GS}01${GTIN}1125110410L44`],
])('reads an element string with %s', (_description, payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({
    serial: 'HX-0731',
    gtin: GTIN,
    batch: 'L44',
    manufactureDate: '2025-11-04',
  });
});

test.each(['HX-0731', '880731'])('reads a valid GTIN and the serial %s without any marker', (serial) => {
  expect(parseScanPayload(`01${GTIN}21${serial}`)).toStrictEqual({ serial, gtin: GTIN });
});

test.each(['(11)250230', '(11)251304', '(11)251100', '(17)451104'])('takes no manufactureDate from %s', (element) => {
  expect(parseScanPayload(`(01)${GTIN}${element}(21)HX-0731`)).toStrictEqual({ serial: 'HX-0731', gtin: GTIN });
});

test.each([
  ['an invalid check digit', '(01)09521234500019(21)HX-0731'],
  ['a truncated GTIN', ']d2010952123'],
  ['a truncated date', `]d201${GTIN}112511`],
])('returns no fields for %s', (_description, payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: null });
});

test.each([
  [`(01)${GTIN}`, false],
  [`]d201${GTIN}`, false],
  [`01${GTIN}10L44`, false],
  ['(01)09521234500019', false],
  ['(240)HX-200', false],
  [`(01)${GTIN}(21)HX-0731`, true],
  ['(8004)9521234A0731', true],
])('isUnitLabel(%s) is %s', (payload, expected) => {
  expect(isUnitLabel(payload)).toBe(expected);
});
