// Tests the file names in a site package.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPathAllocator, toSafeName } from '../../packages/fileNames.js';

test.each([
  ['Prüfbericht (final).v2', 'Prufbericht-final-v2'],
  ['../../a\\b:c*?"<>|. ', 'a-b-c'],
  ['COM1', 'COM1_'],
  ['江苏储能电站', '_'],
])('converts %s to %s', (text, expectedName) => {
  expect(toSafeName(text)).toBe(expectedName);
});

test('returns a short ASCII name that does not start with a dash for any text', () => {
  const hasSafeName = (text) => /^\w[\w-]{0,79}$/.test(toSafeName(text));
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ minLength: 150 }));

  fc.assert(fc.property(texts, hasSafeName), { seed: 1 });
});

test('numbers paths that differ only in case or punctuation', () => {
  const allocatePath = createPathAllocator();

  const paths = ['Test report', 'TEST-REPORT', 'test/report'].map((text) => allocatePath('units', text, '.pdf'));

  expect(paths).toEqual(['units/Test-report.pdf', 'units/TEST-REPORT_2.pdf', 'units/test-report_3.pdf']);
});
