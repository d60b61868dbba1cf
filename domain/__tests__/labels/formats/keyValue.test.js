// Tests key-value text parsing.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

test.each([
  'SN=A0731;MODEL=HX-200;',
  'Serial No.: A0731\r\nModel: HX-200',
  'S/N:A0731|P/N:HX-200',
  'sn=A0731&model=HX-200',
  'SN: A0731\tModel: HX-200',
  'SN="A0731", Model="HX-200",',
  'SN: A0731 Model: HX-200',
  '序列号：A0731，型号：HX-200',
  'www.example.com/unit?sn=A0731&model=HX-200',
  'https://example.com\nSN: A0731\nModel: HX-200',
  'Tel:+1 555 0100\nSN: A0731\nModel: HX-200',
])('reads the serial and model from %j', (payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: 'A0731', model: 'HX-200' });
});

test('keeps decimal commas, spaces and times within values', () => {
  const payload = 'Model: HX 200 Plus, Rated power: 2,1 MW, Mfg date: 2025-11-04 08:30';

  expect(parseScanPayload(payload)).toStrictEqual({
    serial: null,
    model: 'HX 200 Plus',
    powerKw: 2100,
    manufactureDate: '2025-11-04',
  });
});

test('reads a capacity in MW as power', () => {
  expect(parseScanPayload('Capacity (MW): 2.1')).toStrictEqual({ serial: null, powerKw: 2100 });
});

test('prefers the model to the part number', () => {
  expect(parseScanPayload('P/N: 700-118;Model: HX-200').model).toBe('HX-200');
});

test('omits ambiguous values and keeps the others', () => {
  expect(parseScanPayload('SN: A0731, Capacity: 4,180 kWh, MFD: 04/11/2025')).toStrictEqual({ serial: 'A0731' });
});

test.each(['Model: HX 200 Serial No: A0731', 'SN:A0731/Model:HX-200', 'SN:A0731;SN:A0732'])(
  'returns no fields for the ambiguous text %s',
  (payload) => {
    expect(parseScanPayload(payload)).toStrictEqual({ serial: null });
  },
);

test.each(['Model: HX-200', 'Lot: L44', 'Capacity: 314 Ah', 'Model: HX-200\nS/N: N/A'])(
  'isUnitLabel(%j) is false',
  (payload) => {
    expect(isUnitLabel(payload)).toBe(false);
  },
);

test('a model with an asset number is a unit label', () => {
  expect(isUnitLabel('Model: HX-200; Asset number: 778899')).toBe(true);
});
