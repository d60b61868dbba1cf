// Tests the importable fields and the schemas of an import's options.
import { expect, test } from 'vitest';
import { IMPORT_KINDS } from '../imports.js';
import { getErrorMessage, getInvalidFields } from './support/parsing.js';

const { columnMappingSchema, defaultValuesSchema } = IMPORT_KINDS.units;

test.each(Object.entries(IMPORT_KINDS))('isRequired of the %s fields agrees with rowSchema', (_kind, definition) => {
  const requiredFields = Object.keys(definition.fields).filter((field) => definition.fields[field].isRequired);

  expect(getInvalidFields(definition.rowSchema, {})).toEqual(requiredFields);
});

test.each([3727.5, '3727.5', '3727,5'])('reads the default capacityKwh %j as 3727.5', (capacityKwh) => {
  expect(defaultValuesSchema.parse({ capacityKwh })).toEqual({ capacityKwh: 3727.5 });
});

test.each(['3,727', '', 0])('rejects the default capacityKwh %j', (capacityKwh) => {
  expect(getInvalidFields(defaultValuesSchema, { capacityKwh })).toEqual(['capacityKwh']);
});

test('lists the field names when columnMapping has an unknown one', () => {
  expect(getErrorMessage(columnMappingSchema, { weight: 'Mass' })).toContain('serial, qrCode, model');
});
