// Parses an EAN, UPC or ITF-14 barcode. Only the symbology identifier distinguishes one from an all-digit serial.
import { createLabel } from '../label.js';
import { parseGtin } from '../values/gtin.js';

const ITF_14_LENGTH = 14;

export function parseProductBarcode({ text, symbology }) {
  if (!symbology) return null;

  const gtin = parseGtin(text);
  const isEanOrUpc = symbology.startsWith(']E');
  // Interleaved 2 of 5 also carries serials, so its content must be a valid 14-digit GTIN.
  const isItf14 = symbology.startsWith(']I') && text.length === ITF_14_LENGTH && gtin !== null;
  return isEanOrUpc || isItf14 ? createLabel([{ name: 'gtin', value: gtin }]) : null;
}
