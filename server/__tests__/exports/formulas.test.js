// Tests the escaping of formulas in CSV text.
import fc from 'fast-check';
import { test } from 'vitest';
import { escapeFormula, unescapeFormula } from '../../exports/formulas.js';

const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@\ta"), maxLength: 4 });

function assertForAnyText(predicate) {
  fc.assert(fc.property(textArbitrary, predicate), { seed: 1, numRuns: 1000 });
}

test('escaped text never starts a formula', () => {
  assertForAnyText((text) => !/^[=+\-@\t]/.test(escapeFormula(text)));
});

test('unescapeFormula restores any escaped text', () => {
  assertForAnyText((text) => unescapeFormula(escapeFormula(text)) === text);
});
