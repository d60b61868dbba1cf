// Tests how a scanned or typed code resolves to a unit.
import { expect, test } from 'vitest';
import {
  findOtherSerialKey,
  getScanCodeKeys,
  getUnitCodeKeys,
  getUpdatedQrCode,
  indexUnitsByCodeKey,
  resolveScannedUnit,
} from '../unitCodes.js';

const unitsByCodeKey = indexUnitsByCodeKey([
  { serial: 'BESS-100', qrCode: 'BESS-100' },
  { serial: 'BESS-1001', qrCode: 'TAG-77' },
  { serial: 'A0731', qrCode: '(01)09521234500018(21)A0731' },
  { serial: 'RELABELLED-1', qrCode: 'SN:BESS-100' },
]);

test.each([
  ['a serial that is the prefix of another', 'BESS-100', 'BESS-100'],
  ['a serial in another case, with scanner framing', ']Q1bess-1001\r\n', 'BESS-1001'],
  ['a qrCode', 'tag-77', 'BESS-1001'],
  ['a qrCode before the serial that it holds', 'SN:BESS-100', 'RELABELLED-1'],
  ['the serial in an unknown label', '{"sn":"bess-100"}', 'BESS-100'],
  ['another label with the same GTIN', 'https://id.example.com/01/09521234500018/21/A0731', 'A0731'],
  ['a label with a GTIN for a unit without one', '(01)09521234500025(21)BESS-100', 'BESS-100'],
])('resolves %s', (_description, payload, expectedSerial) => {
  expect(resolveScannedUnit(payload, unitsByCodeKey).serial).toBe(expectedSerial);
});

test.each([
  ['a prefix of a serial', 'BESS-10'],
  ['a label with the same serial and another GTIN', '(01)09521234500025(21)A0731'],
  ["a label whose serial equals only a unit's qrCode", 'SN:TAG-77'],
  ['an empty payload', ''],
])('resolves no unit for %s', (_description, payload) => {
  expect(resolveScannedUnit(payload, unitsByCodeKey)).toBeNull();
});

test('a unit whose qrCode is its serial has one code key', () => {
  expect(getUnitCodeKeys({ serial: 'BX-0001', qrCode: 'bx-0001' })).toEqual(['bx-0001']);
});

test('a scan is looked up by its payload and by the serial that it holds', () => {
  expect(getScanCodeKeys('SN:BX-0001')).toEqual(['sn:bx-0001', 'bx-0001']);
});

test.each([
  ['BX-0001', { serial: 'BX-0002' }, 'BX-0002'],
  ['BX-0001', { serial: 'BX-0002', qrCode: 'BX-0001' }, 'BX-0002'],
  ['BX-0001', { serial: 'BX-0002', qrCode: 'TAG-77' }, 'TAG-77'],
  ['TAG-77', { serial: 'BX-0002' }, 'TAG-77'],
  ['TAG-77', { qrCode: null }, 'BX-0001'],
])('the qrCode %s of BX-0001 after %j is %s', (qrCode, changes, expectedQrCode) => {
  expect(getUpdatedQrCode({ serial: 'BX-0001', qrCode }, changes)).toBe(expectedQrCode);
});

test.each([
  ['SN:BX-0002', 'bx-0002'],
  ['SN:bx-0001', null],
  ['https://id.example.com/u/77', null],
  ['{"sn":"BX-\\ud800"}', null],
])('the other serial key of BX-0001 with the qrCode %s is %s', (qrCode, expectedKey) => {
  expect(findOtherSerialKey({ serial: 'BX-0001', qrCode })).toBe(expectedKey);
});
