// Parses a payload that is a serial and nothing else.
import { createLabel } from '../label.js';

const SERIAL_PATTERN = /^[A-Za-z0-9-]{4,40}$/;

export function parseBareSerial({ text }) {
  return SERIAL_PATTERN.test(text) ? createLabel([{ name: 'serial', value: text }]) : null;
}
