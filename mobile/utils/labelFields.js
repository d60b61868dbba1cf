// Derives a unit's fields from a scanned label.
import { normalizeScanPayload, parseScanPayload, unitSchema } from '@cellhaul/domain';
import { formatCode } from './formatting.js';

const LABEL_FIELDS = ['serial', 'model', 'capacityKwh', 'powerKw', 'chemistry', 'manufactureDate'];

/** `qrCode` is null for a label that cannot be stored as one unit's code, such as one that names only a model. */
export function getLabelFields(payload) {
  const label = parseScanPayload(payload);
  const fields = Object.fromEntries(LABEL_FIELDS.filter((name) => label[name]).map((name) => [name, label[name]]));
  const isStorable = unitSchema.shape.qrCode.safeParse(payload).success;
  return { ...fields, qrCode: isStorable ? normalizeScanPayload(payload) : null };
}

/** Returns what a person would call the scanned unit: its serial, if the label has one. */
export function getCodeLabel(payload) {
  return parseScanPayload(payload).serial ?? formatCode(payload);
}
