// Tests the input schemas for units and their stage changes.
import { afterEach, expect, test, vi } from 'vitest';
import { advanceSchema, assignmentSchema, revertSchema, unitChangesSchema, unitSchema } from '../../schemas/units.js';
import { getInvalidFields } from '../support/parsing.js';

const UNIT = {
  serial: 'BX-0001',
  model: 'GridBlock 5000',
  capacityKwh: 5015,
  powerKw: 2500,
  chemistry: 'LFP',
  manufactureDate: '2026-03-01',
};

afterEach(() => vi.useRealTimers());

test.each([
  ['serial', 'aB-1'],
  ['serial', 'A'.repeat(40)],
  ['capacityKwh', 1],
  ['capacityKwh', 100_000],
  ['powerKw', 1],
  ['powerKw', 50_000],
  ['chemistry', 'Zinc-bromine'],
  ['siteId', null],
])('accepts %s %j', (fieldName, value) => {
  expect(unitSchema.parse({ ...UNIT, [fieldName]: value })[fieldName]).toBe(value);
});

test.each([
  ['serial', 'AB1'],
  ['serial', 'A'.repeat(41)],
  ['serial', 'BX 0001'],
  ['serial', 'BX_0001'],
  ['serial', 'BÜ-0001'],
  ['capacityKwh', 0.99],
  ['capacityKwh', 100_000.1],
  ['capacityKwh', '5015'],
  ['powerKw', 0.99],
  ['powerKw', 50_000.1],
  ['model', ' '],
  ['qrCode', '(01)09521234500018'],
  ['qrCode', 'WIFI:S:Site office;;'],
])('refuses %s %j', (fieldName, value) => {
  expect(getInvalidFields(unitSchema, { ...UNIT, [fieldName]: value })).toEqual([fieldName]);
});

test.each([
  ['2026-02-28T09:59:59Z', ['manufactureDate']],
  ['2026-02-28T10:00:00Z', []],
])('1 March is in the future until it begins at UTC+14: at %s the invalid fields are %j', (time, expectedFields) => {
  vi.setSystemTime(time);

  expect(getInvalidFields(unitSchema, UNIT)).toEqual(expectedFields);
});

test('an edit has no key for a field that it omits', () => {
  expect(unitChangesSchema.parse({ siteId: null })).toStrictEqual({ siteId: null });
});

test.each([
  [{}, 'fromStage'],
  [{ fromStage: 'Packed', revertCount: -1 }, 'revertCount'],
  [{ fromStage: 'Packed', revertCount: 0.5 }, 'revertCount'],
])('the advance %j has an invalid %s', (advance, fieldName) => {
  expect(getInvalidFields(advanceSchema, advance)).toEqual([fieldName]);
});

test('a revert needs a note', () => {
  expect(getInvalidFields(revertSchema, { fromStage: 'Packed', note: ' ' })).toEqual(['note']);
});

test('an omitted engineerId is invalid, so that only null removes an assignment', () => {
  expect(getInvalidFields(assignmentSchema, {})).toEqual(['engineerId']);
});
