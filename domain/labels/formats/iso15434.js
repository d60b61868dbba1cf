// Parses an ISO/IEC 15434 envelope whose records hold GS1 elements (format 05) or data identifiers (format 06).
import { hasInvalidGtin, readElementString } from '../identifiers/applicationIdentifiers.js';
import { readDataIdentifiers, splitDataElement } from '../identifiers/dataIdentifiers.js';
import { clearFields, createLabel, createOpaqueLabel } from '../label.js';
import { GROUP_SEPARATOR } from '../scan.js';

const MESSAGE_HEADER = '[)>';
const RECORD_SEPARATOR = '\u001e';
const END_OF_TRANSMISSION = '\u0004';

function readRecord(record) {
  const [formatIndicator, ...elements] = record.split(GROUP_SEPARATOR);
  if (formatIndicator === '05') return elements.flatMap(readElementString);
  if (formatIndicator === '06') return readDataIdentifiers(elements.map(splitDataElement));
  return [];
}

export function parseIso15434Envelope({ text }) {
  if (!text.startsWith(MESSAGE_HEADER)) return null;

  const [message] = text.slice(MESSAGE_HEADER.length).split(END_OF_TRANSMISSION);
  const entries = message.split(RECORD_SEPARATOR).flatMap(readRecord);
  const label = createLabel(entries) ?? createOpaqueLabel();
  return hasInvalidGtin(entries) ? clearFields(label) : label;
}
