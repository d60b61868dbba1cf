// Tests the input schemas for a site acceptance and its signatures.
import { expect, test } from 'vitest';
import {
  acceptanceSchema,
  getSignaturePath,
  MAX_SIGNATURE_POINT_COUNT,
  signatureSchema,
} from '../../schemas/acceptances.js';
import { getErrorMessage } from '../support/parsing.js';

const TOP_LEFT = [0, 0];
const BOTTOM_RIGHT = [300, 120];
const HANDOVER = { unitId: '00000000-0000-4000-8000-00000000000a', sha256: 'a'.repeat(64) };

function getStrokesMessage(strokes) {
  return getErrorMessage(signatureSchema, { width: 300, height: 120, strokes });
}

test('accepts a stroke between the corners of the pad', () => {
  expect(getStrokesMessage([[TOP_LEFT, BOTTOM_RIGHT]])).toBeUndefined();
});

test.each([
  ['no stroke', []],
  ['two taps', [[TOP_LEFT], [BOTTOM_RIGHT]]],
  ['a very short stroke', [[TOP_LEFT, [3, 4]]]],
])('refuses a signature with %s', (_name, strokes) => {
  expect(getStrokesMessage(strokes)).toBe('Sign in the box');
});

test.each([[[301, 0]], [[50, -1]], [['"><script>', 0]], [[50]], [[50, 50, 50]], [null]])(
  'refuses the point %j',
  (point) => {
    expect(getStrokesMessage([[TOP_LEFT, point]])).toMatch("couldn't be read");
  },
);

test('refuses a signature with too many points', () => {
  expect(getStrokesMessage([[TOP_LEFT, ...Array(MAX_SIGNATURE_POINT_COUNT).fill(BOTTOM_RIGHT)]])).toMatch('too long');
});

test('getSignaturePath draws each stroke, and a single point as a line of no length', () => {
  expect(getSignaturePath({ strokes: [[TOP_LEFT, BOTTOM_RIGHT], [[5, 6]]] })).toBe('M0,0 L0,0 300,120 M5,6 L5,6');
});

test.each([
  ['Choose at least one unit', []],
  ['List each unit only once', [HANDOVER, { ...HANDOVER, unitId: HANDOVER.unitId.toUpperCase() }]],
  ["Each unit needs its handover's SHA-256 checksum", [{ ...HANDOVER, sha256: 'abc' }, null]],
])('refuses handovers with "%s"', (expectedMessage, handovers) => {
  expect(getErrorMessage(acceptanceSchema.shape.handovers, handovers)).toBe(expectedMessage);
});
