// Parses a JSON object. Nested values are not read, because they may describe a component and not the unit.
import { readNamedKeys } from '../identifiers/namedKeys.js';
import { createLabel, createOpaqueLabel } from '../label.js';

function parseProperties(text) {
  try {
    return Object.entries(JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError) return [];
    throw error;
  }
}

export function parseJsonLabel({ text }) {
  if (!text.startsWith('{')) return null;

  const pairs = parseProperties(text).filter(([, value]) => ['string', 'number'].includes(typeof value));
  return createLabel(readNamedKeys(pairs)) ?? createOpaqueLabel();
}
