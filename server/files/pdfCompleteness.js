// Detects a truncated PDF without parsing it, so that an encrypted or unconventional one is not refused.

const END_MARKER = '%%EOF';
const OBJECT_KEYWORD = /\d\sobj\b|\bendobj\b/;
// ISO 32000 puts the linearization dictionary in the first 1,024 bytes. Its /L entry is the size of the file.
const HEADER_SIZE_BYTES = 1024;
const LINEARIZED_SIZE = /\/Linearized\b[^>]*\/L\s+(\d+)/;

export function isPdfComplete(bytes) {
  const endIndex = bytes.lastIndexOf(END_MARKER);
  if (endIndex === -1) return false;
  // Padding can follow the last marker. An object there belongs to a section that has lost its own marker.
  if (OBJECT_KEYWORD.test(bytes.toString('latin1', endIndex))) return false;

  const declaredSizeBytes = bytes.toString('latin1', 0, HEADER_SIZE_BYTES).match(LINEARIZED_SIZE)?.[1] ?? 0;
  return bytes.length >= Number(declaredSizeBytes);
}
