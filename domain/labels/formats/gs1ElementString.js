// Parses a GS1 element string, with AIs in brackets or with group separators after variable-length values.
import { hasInvalidGtin, readElementString } from '../identifiers/applicationIdentifiers.js';
import { clearFields, createLabel, createOpaqueLabel } from '../label.js';
import { GROUP_SEPARATOR } from '../scan.js';

// GS1-128, GS1 DataBar, GS1 DataMatrix and GS1 QR Code.
const GS1_SYMBOLOGIES = [']C1', ']e0', ']d2', ']Q3'];

function readEntries(text) {
  // The printed form has spaces around its AIs, and a scanner may report the leading FNC1 as a group separator.
  const compactText = text.replace(/ ?(\(\d{2,4}\)) ?/g, '$1');
  return readElementString(compactText.startsWith(GROUP_SEPARATOR) ? compactText.slice(1) : compactText);
}

function hasGs1Marker({ text, symbology }) {
  return GS1_SYMBOLOGIES.includes(symbology) || text.includes(GROUP_SEPARATOR) || /^\(\d{2,4}\)/.test(text);
}

// Many bare serials also parse as element strings: "2104417" is AI 21 with the value "04417". Text without a marker
// must therefore start with a valid GTIN and, when it has only digits, hold a serial as well.
function parseUnmarkedText(text) {
  if (!/^01\d{14}\S+$/.test(text)) return null;

  const label = createLabel(readEntries(text));
  if (!label?.fields.gtin) return null;
  return label.fields.serial !== null || /\D/.test(text) ? label : null;
}

export function parseGs1ElementString(scan) {
  if (!hasGs1Marker(scan)) return parseUnmarkedText(scan.text);

  const entries = readEntries(scan.text);
  // Label software can mark a bare serial as GS1 data. A malformed string that starts with a GTIN is not a serial.
  if (entries.length === 0) return scan.text.startsWith('01') ? createOpaqueLabel() : null;

  const label = createLabel(entries);
  return hasInvalidGtin(entries) ? clearFields(label) : label;
}
