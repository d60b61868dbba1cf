// Tests the input schemas for shipments, checkpoints and positions.
import { expect, test } from 'vitest';
import {
  checkpointSchema,
  positionSchema,
  shipmentChangesSchema,
  shipmentSchema,
  shipmentUnitsSchema,
} from '../../schemas/shipments.js';
import { getInvalidFields } from '../support/parsing.js';

test('a new shipment has no units by default', () => {
  expect(shipmentSchema.parse({ reference: 'SH-1', origin: 'Ningde', destination: 'Felixstowe' }).unitIds).toEqual([]);
});

test('an edit that omits unitIds does not gain an empty list', () => {
  expect(shipmentChangesSchema.parse({ eta: null })).toStrictEqual({ eta: null });
});

test('adding units needs at least one', () => {
  expect(getInvalidFields(shipmentUnitsSchema, { unitIds: [] })).toEqual(['unitIds']);
});

test.each([
  [{ status: null, latitude: null, longitude: null }, []],
  [{ location: '', at: undefined }, ['location', 'at']],
  [{ latitude: 52 }, ['longitude']],
  [{ status: 'Lost' }, ['status']],
])('a checkpoint with %j has the invalid fields %j', (fields, expectedFields) => {
  const checkpoint = { location: 'Suez', at: '2026-03-01T08:00:00Z', ...fields };

  expect(getInvalidFields(checkpointSchema, checkpoint)).toEqual(expectedFields);
});

test('a position needs its coordinates and time', () => {
  expect(getInvalidFields(positionSchema, {})).toEqual(['latitude', 'longitude', 'capturedAt']);
});
