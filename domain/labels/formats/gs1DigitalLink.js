// Parses a GS1 Digital Link: https://host/01/{gtin}/10/{batch}/21/{serial}?11={date}.
import { hasInvalidGtin, readApplicationIdentifiers } from '../identifiers/applicationIdentifiers.js';
import { readNamedKeys } from '../identifiers/namedKeys.js';
import { addPassportUrl, clearFields, createLabel } from '../label.js';
import { decodePathSegment } from '../scan.js';

// Any path prefix may precede the GTIN. AI-value pairs and one page name may follow it.
const PATH_PATTERN = /\/(?:01|gtin)\/(?:\d{8}|\d{12,14})(?:\/(?:\d{2,4}|cpv|lot|ser)\/[^/]*)*(?:\/[^/]*)?$/;
const PAIR_PATTERN = /\/([^/]+)\/([^/]*)/g;

// Early versions of the standard allow these names in place of AIs.
const AI_BY_SHORT_NAME = new Map([
  ['gtin', '01'],
  ['lot', '10'],
  ['ser', '21'],
]);

export function parseGs1DigitalLink({ text, url }) {
  const path = url?.pathname.match(PATH_PATTERN)?.[0];
  if (!path) return null;

  const pathPairs = [...path.matchAll(PAIR_PATTERN)].map(([, key, segment]) => [
    AI_BY_SHORT_NAME.get(key) ?? key,
    decodePathSegment(segment),
  ]);
  const queryPairs = [...url.searchParams];
  const entries = [...readApplicationIdentifiers([...pathPairs, ...queryPairs]), ...readNamedKeys(queryPairs)];
  const label = createLabel(entries);
  return hasInvalidGtin(entries) ? clearFields(label) : addPassportUrl(label, text);
}
