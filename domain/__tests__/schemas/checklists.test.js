// Tests the input schemas for checklist entries and template items.
import { expect, test } from 'vitest';
import { entryUpdateSchema, measurementSchema, templateItemChangesSchema } from '../../schemas/checklists.js';
import { getInvalidFields } from '../support/parsing.js';

const ENTRY_KEY = { unitId: '0a1b2c3d-0000-4000-8000-000000000001', itemId: '0a1b2c3d-0000-4000-8000-000000000002' };

test('an update gains a time and no other field', () => {
  expect(entryUpdateSchema.parse(ENTRY_KEY)).toStrictEqual({ ...ENTRY_KEY, at: expect.any(String) });
});

test.each([
  ['done', 'true'],
  ['measuredValue', '0,8'],
  ['measuredValue', Infinity],
  ['readingId', '17'],
])('refuses %s %j', (fieldName, value) => {
  expect(getInvalidFields(entryUpdateSchema, { ...ENTRY_KEY, [fieldName]: value })).toEqual([fieldName]);
});

test.each([
  [{ unitSymbol: 'V' }, []],
  [{ unitSymbol: 'V', minimum: 5, maximum: 5 }, []],
  [{ unitSymbol: 'V', minimum: null, maximum: -5 }, []],
  [{ unitSymbol: 'V', minimum: 5, maximum: 0 }, ['maximum']],
  [{ minimum: 5 }, ['unitSymbol']],
])('the measurement %j has the invalid fields %j', (measurement, expectedFields) => {
  expect(getInvalidFields(measurementSchema, measurement)).toEqual(expectedFields);
});

test('an edit cannot move a template item to another stage', () => {
  expect(templateItemChangesSchema.parse({ stage: 'Packed', text: 'Doors sealed' })).toStrictEqual({
    text: 'Doors sealed',
  });
});
