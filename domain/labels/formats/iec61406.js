// Parses an IEC 61406 identification link: structured, with data identifiers, or unstructured.
import { readDataIdentifiers, splitDataElement } from '../identifiers/dataIdentifiers.js';
import { readNamedKeys } from '../identifiers/namedKeys.js';
import { addPassportUrl, createLabel, createOpaqueLabel } from '../label.js';
import { decodePathSegment } from '../scan.js';

// The last path segment holds data elements when it starts with a part number: "1PHX-200+SA1042". A part number
// alone must be upper case and contain a dash, which excludes short links such as "1Pq7Zk".
const DATA_SEGMENT_PATTERN = /^1P(?:[^+]+\+.+|[A-Z\d]+-[A-Z\d.-]+)$/;

function getPathPairs(url) {
  const lastSegment = decodePathSegment(url.pathname.replace(/\/$/, '').split('/').pop()) ?? '';
  return DATA_SEGMENT_PATTERN.test(lastSegment) ? lastSegment.split('+').map(splitDataElement) : [];
}

// Some links omit the leading period. Ordinary parameters, as in "?s=battery" or "?P=2", are not data identifiers.
function getQueryPairs(url) {
  return [...url.searchParams]
    .filter(([key]) => key.startsWith('.') || /^(?:S|\d+[A-Z])$/.test(key))
    .map(([key, value]) => [key.replace('.', '').toUpperCase(), value]);
}

export function parseStructuredLink({ text, url }) {
  if (!url) return null;

  const entries = readDataIdentifiers([...getPathPairs(url), ...getQueryPairs(url)]);
  if (entries.length === 0) return null;
  return addPassportUrl(createLabel([...entries, ...readNamedKeys([...url.searchParams])]), text);
}

/** The whole URL is the item's identifier, so no part of it is read as a serial. */
export function parseUnstructuredLink({ text, url }) {
  return url && addPassportUrl(createOpaqueLabel(), text);
}
