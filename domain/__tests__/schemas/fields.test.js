// Tests the field schemas from which request and form schemas are built.
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createDateSchema,
  createIdSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  createTypedNumberSchema,
  timeSchema,
  unitIdsSchema,
  workTimeSchema,
} from '../../schemas/fields.js';
import { getErrorMessage } from '../support/parsing.js';

const CURRENT_TIME = '2026-03-01T12:00:00.000Z';
const ID = '0a1b2c3d-0000-4000-8000-000000000001';

afterEach(() => vi.useRealTimers());

describe('text', () => {
  const schema = createTextSchema('model', 6);

  test.each([
    [' ABCDEF ', 'ABCDEF'],
    ['储能 🔋', '储能 🔋'],
  ])('parses %j to %j', (text, expectedText) => {
    expect(schema.parse(text)).toBe(expectedText);
  });

  test.each([
    [undefined, 'Enter the model'],
    ['  ', 'Enter the model'],
    [5, 'The model must be text'],
    ['ABCDEFG', 'The model can have at most 6 characters'],
    ['A\0', "The model contains a character that can't be stored"],
    ['A\ud800', "The model contains a character that can't be stored"],
  ])('refuses %j with "%s"', (value, expectedMessage) => {
    expect(getErrorMessage(schema, value)).toBe(expectedMessage);
  });

  test.each([
    ['  ', null],
    [null, null],
    [undefined, undefined],
  ])('an optional field parses %j to %s', (value, expectedValue) => {
    expect(createOptionalTextSchema('note').parse(value)).toBe(expectedValue);
  });
});

describe('typed numbers', () => {
  const schema = createTypedNumberSchema(createNumberSchema('reading', -10, 10_000));

  test.each([
    ['0,8', 0.8],
    [',8', 0.8],
    ['0,125', 0.125],
    [' 3727,5 ', 3727.5],
    ['1.250', 1.25],
    ['-2', -2],
    ['0', 0],
  ])('parses %j to %d', (text, expectedNumber) => {
    expect(schema.parse(text)).toBe(expectedNumber);
  });

  test.each(['1e3', '0x10', '1,234.5', '1 000', '12 V', '-', 'Infinity'])('refuses %j', (text) => {
    expect(getErrorMessage(schema, text)).toBe('Enter a number, such as 12 or 0.8');
  });

  test.each([
    ['5,015', 'Type 5015 for a whole number, or 5,0150 for a decimal'],
    ['', 'Enter the reading'],
    ['10001', 'The reading must be between -10 and 10,000'],
  ])('refuses %j with "%s"', (text, expectedMessage) => {
    expect(getErrorMessage(schema, text)).toBe(expectedMessage);
  });
});

describe('dates', () => {
  const schema = createDateSchema('date');

  test.each(['1970-01-01', '2024-02-29'])('keeps %s as text', (date) => {
    expect(schema.parse(date)).toBe(date);
  });

  test.each(['2026-02-29', '2026-13-01', '01/03/2026', '2026-03-01T00:00:00Z', '1969-12-31', ''])(
    'refuses %j',
    (date) => {
      expect(schema.safeParse(date).success).toBe(false);
    },
  );
});

describe('times', () => {
  test.each([
    ['2026-03-01T10:30:00+02:00', '2026-03-01T08:30:00.000Z'],
    ['2026-03-01T08:30:00.123456Z', '2026-03-01T08:30:00.123Z'],
    ['2026-03-01T12:00:00.001Z', CURRENT_TIME],
  ])('parses %s to %s', (time, expectedTime) => {
    vi.setSystemTime(CURRENT_TIME);

    expect(timeSchema.parse(time)).toBe(expectedTime);
  });

  test.each(['2026-03-01T08:30:00', '2026-03-01', '2026-02-30T08:30:00Z', '1969-12-31T23:59:59Z', 1772353800])(
    'refuses %j',
    (time) => {
      expect(timeSchema.safeParse(time).success).toBe(false);
    },
  );

  test('a work time defaults to the current time', () => {
    vi.setSystemTime(CURRENT_TIME);

    expect(workTimeSchema.parse(undefined)).toBe(CURRENT_TIME);
  });
});

describe('ids', () => {
  test('refuses an id that is not a UUID', () => {
    expect(getErrorMessage(createIdSchema('site'), '17')).toBe('The site id must be a UUID');
  });

  test('removes repeated unit ids without regard to case', () => {
    expect(unitIdsSchema.parse([ID, ID.toUpperCase()])).toEqual([ID]);
  });

  test.each([
    [2000, true],
    [2001, false],
  ])('validity of %d unit ids is %s', (idCount, isValid) => {
    expect(unitIdsSchema.safeParse(Array(idCount).fill(ID)).success).toBe(isValid);
  });
});
