// Keeps CSV text from running as a spreadsheet formula, in a way that an import reverses exactly.

// Text that already has apostrophes before the trigger gets one more, so that removing one restores any text.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export function escapeFormula(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
