// Parses the free-text values of a label, such as a serial or a model.
import { hasControlCharacter } from '../scan.js';

const BLANK_PATTERN = /^(?:-*|n\/a|none|null|undefined|unknown|tbd)$/i;

/** Returns whether `value` is empty text, or a placeholder that a label template prints for a missing value. */
export function isBlank(value) {
  return typeof value === 'string' && BLANK_PATTERN.test(value.trim());
}

/** Returns `value` as trimmed text. A number that JSON.parse may have rounded, or a control character, gives null. */
export function parseText(value) {
  if (Number.isSafeInteger(value)) return String(value);
  if (typeof value !== 'string') return null;

  const text = value.trim();
  return hasControlCharacter(text) ? null : text;
}
