// Tests ISO/IEC 15434 envelope parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

const GTIN = '09521234500018';

function createEnvelope(...records) {
  return `[)>\u001e${records.map((record) => record.join('\u001d')).join('\u001e')}\u001e\u0004`;
}

test('reads the data identifiers of format 06', () => {
  const payload = createEnvelope(['06', '1PHX-200', `8P${GTIN}`, '1TL44', 'Q1', '16D20251104', 'SA0731']);

  expect(parseScanPayload(payload)).toStrictEqual({
    serial: 'A0731',
    gtin: GTIN,
    model: 'HX-200',
    batch: 'L44',
    manufactureDate: '2025-11-04',
  });
});

test('reads the GS1 elements of format 05', () => {
  expect(parseScanPayload(createEnvelope(['05', `01${GTIN}`, '21A0731']))).toStrictEqual({
    serial: 'A0731',
    gtin: GTIN,
  });
});

test('reads an envelope without a trailer', () => {
  expect(parseScanPayload('[)>\u001e06\u001dSA0731')).toStrictEqual({ serial: 'A0731' });
});

test.each([
  [['25SQCHXA0731'], 'QCHXA0731'],
  [['25SQCHXA0731', 'SA0731'], 'A0731'],
  [['3SPKG17'], null],
])('reads the serial of %j as %s', (elements, expectedSerial) => {
  expect(parseScanPayload(createEnvelope(['06', ...elements])).serial).toBe(expectedSerial);
});

test('returns a null serial when two records have different serials', () => {
  const payload = createEnvelope(['06', '1PHX-200', 'SA0731'], ['06', '1PHX-200', 'SA0732']);

  expect(parseScanPayload(payload)).toStrictEqual({ serial: null, model: 'HX-200' });
});

test('returns no fields when the check digit is invalid', () => {
  expect(parseScanPayload(createEnvelope(['06', '8P09521234500019', 'SA0731']))).toStrictEqual({ serial: null });
});

test('isUnitLabel is false for a part number and a batch', () => {
  expect(isUnitLabel(createEnvelope(['06', '1PHX-200', '1TL44']))).toBe(false);
});
