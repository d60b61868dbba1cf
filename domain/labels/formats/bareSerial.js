// Parses a payload that is a serial and nothing else.
import { SERIAL_PATTERN } from '../../limits.js';
import { createLabel } from '../label.js';

export function parseBareSerial({ text }) {
  return SERIAL_PATTERN.test(text) ? createLabel([{ name: 'serial', value: text }]) : null;
}
