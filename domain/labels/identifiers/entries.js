// Converts a label's identifier-value pairs to entries.
import { isBlank, parseText } from '../values/text.js';

/**
 * Returns `{ name, value }` for each `[identifier, rawValue]` in `pairs` that has a definition and is not blank.
 * `definitions` maps an identifier to `{ name, parseValue? }`.
 */
export function createEntries(pairs, definitions) {
  return pairs
    .filter(([identifier, rawValue]) => definitions.has(identifier) && !isBlank(rawValue))
    .map(([identifier, rawValue]) => {
      const { name, parseValue = parseText } = definitions.get(identifier);
      return { name, value: parseValue(rawValue) };
    });
}
