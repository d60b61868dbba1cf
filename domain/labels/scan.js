// Separates a label's content from the prefix and suffix that a scanner adds.

export const GROUP_SEPARATOR = '\u001d';

// An ISO/IEC 15424 symbology identifier, such as ]Q1 or ]d2.
const SYMBOLOGY_PATTERN = /^\][A-Za-z][0-9A-C]/;

// The URL constructor drops line breaks and accepts "trusted.example@other.example", so the text is checked first.
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/\\?#@]+(?:[/#][^\s?]*)?(?:\?.*)?$/i;

export function hasControlCharacter(text) {
  return /\p{Cc}/u.test(text);
}

function parseHttpUrl(text) {
  if (!HTTP_URL_PATTERN.test(text) || hasControlCharacter(text)) return null;

  try {
    return new URL(text);
  } catch {
    // URL.canParse cannot replace this: on Node 20 it intermittently rejects hosts such as müller.example.
    return null;
  }
}

/** Returns `payload` without its symbology identifier and surrounding whitespace, as a phone's camera reports it. */
export function normalizeScanPayload(payload) {
  return payload.trim().replace(SYMBOLOGY_PATTERN, '').trim();
}

/** Returns `{ text, symbology, url }`. `symbology` is null when absent, and `url` unless `text` is an http(s) URL. */
export function createScan(payload) {
  const text = normalizeScanPayload(payload);
  const symbology = payload.trim().match(SYMBOLOGY_PATTERN)?.[0] ?? null;
  return { text, symbology, url: parseHttpUrl(text) };
}

/** Returns the percent-decoded `segment` of a URL path, or null when its encoding is malformed. */
export function decodePathSegment(segment) {
  try {
    return decodeURIComponent(segment);
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}
