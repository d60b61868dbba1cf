// Parses the payload of a scanned label by trying each supported format in order.
import { MAX_SCAN_PAYLOAD_LENGTH } from '../limits.js';
import { parseBareSerial } from './formats/bareSerial.js';
import { parseGs1DigitalLink } from './formats/gs1DigitalLink.js';
import { parseGs1ElementString } from './formats/gs1ElementString.js';
import { parseStructuredLink, parseUnstructuredLink } from './formats/iec61406.js';
import { parseIso15434Envelope } from './formats/iso15434.js';
import { parseJsonLabel } from './formats/json.js';
import { parseKeyValueText } from './formats/keyValue.js';
import { parseManufacturerUrl } from './formats/manufacturerUrl.js';
import { parseProductBarcode } from './formats/productBarcode.js';
import { isUnrelatedCode } from './formats/unrelatedCode.js';
import { createEmptyLabel, createOpaqueLabel } from './label.js';
import { createScan } from './scan.js';

export { normalizeScanPayload } from './scan.js';

// Each parser takes a scan and returns a label, or null for another format. Specific formats precede general ones.
const FORMAT_PARSERS = [
  parseGs1DigitalLink,
  parseStructuredLink,
  parseManufacturerUrl,
  parseUnstructuredLink,
  parseIso15434Envelope,
  parseProductBarcode,
  parseGs1ElementString,
  parseJsonLabel,
  parseKeyValueText,
  parseBareSerial,
];

function parseLabel(payload) {
  if (payload.length > MAX_SCAN_PAYLOAD_LENGTH) return createEmptyLabel();

  const scan = createScan(payload);
  if (scan.text === '' || isUnrelatedCode(scan)) return createEmptyLabel();

  for (const parseFormat of FORMAT_PARSERS) {
    const label = parseFormat(scan);
    if (label) return label;
  }
  return createOpaqueLabel();
}

/**
 * Returns the fields that `payload` holds, and never throws for a string. `serial` is null when absent; any other
 * field that is absent, invalid or ambiguous has no key. The values are not checked against a unit's limits.
 *
 * @returns {{ serial: string | null, gtin?: string, model?: string, batch?: string, manufactureDate?: string,
 *   capacityKwh?: number, powerKw?: number, chemistry?: string, passportUrl?: string }}
 */
export function parseScanPayload(payload) {
  return parseLabel(payload).fields;
}

/**
 * Returns whether `payload` may be stored as one unit's qrCode. It is false for a label that names only a model, GTIN
 * or batch, and for an unrelated code. Opaque text is true, because it may be a unit's own sticker.
 */
export function isUnitLabel(payload) {
  return parseLabel(payload).isUnitSpecific;
}
