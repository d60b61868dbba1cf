// Parses text made of "key: value" or "key=value" pairs.
import { readNamedKeys } from '../identifiers/namedKeys.js';
import { createLabel } from '../label.js';

// A comma or an ampersand separates pairs only before another key or a line's end, so "2,5 MW" stays whole.
const SEPARATOR_PATTERN = /[\p{Cc};|?]|[,&](?= *(?:$|[^\d\s,&][^,&:=;|\p{Cc}]*[:=]))/mu;
const PAIR_PATTERN = /^([^:=]+)[:=](.*)$/;

// Within a value, any delimiter other than the colon of a time such as 08:30 belongs to another key.
const EMBEDDED_KEY_PATTERN = /=|\D:|:(?!\d{2})/;

function removeQuotes(value) {
  return value.trim().replace(/^(["'])(.*)\1$/, '$2');
}

function splitSegment(segment) {
  const pair = segment.match(PAIR_PATTERN)?.slice(1);
  if (!pair) return [];

  const [, value] = pair;
  if (!EMBEDDED_KEY_PATTERN.test(value)) return [pair];

  // Where spaces separate the pairs, a value's end is known only if every key and every value is one word.
  const words = segment
    .trim()
    .replace(/\s?([:=])\s*/g, '$1')
    .split(/\s+/);
  const pairs = words.map((word) => word.split(/[:=]/));
  return pairs.every((parts) => parts.length === 2) ? pairs : [];
}

export function parseKeyValueText({ text }) {
  // Chinese and Japanese label software writes full-width punctuation.
  const segments = text.replaceAll('：', ':').replaceAll('；', ';').replaceAll('，', ',').split(SEPARATOR_PATTERN);
  const pairs = segments.flatMap(splitSegment).map(([key, value]) => [key, removeQuotes(value)]);
  return createLabel(readNamedKeys(pairs));
}
