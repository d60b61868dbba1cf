// Derives a unit's fields from a scanned label.
import { getCodeKey, normalizeScanPayload, parseScanPayload, unitSchema } from '@cellhaul/domain';
import { formatCode } from './formatting.js';

const LABEL_FIELDS = ['serial', 'model', 'capacityKwh', 'powerKw', 'chemistry', 'manufactureDate'];

/** Returns `qrCode`, or null when it is only the serial, so that the stored code follows a corrected serial. */
export function getDistinctLabelCode({ qrCode, serial }) {
  return serial && getCodeKey(qrCode) === getCodeKey(serial) ? null : qrCode;
}

/** `qrCode` is null for a label that cannot be stored as one unit's code, such as one that names only a model. */
export function getLabelFields(payload) {
  const label = parseScanPayload(payload);
  const fields = Object.fromEntries(LABEL_FIELDS.filter((name) => label[name]).map((name) => [name, label[name]]));
  const isStorable = unitSchema.shape.qrCode.safeParse(payload).success;
  const qrCode = getDistinctLabelCode({ qrCode: normalizeScanPayload(payload), serial: label.serial });
  return { ...fields, qrCode: isStorable ? qrCode : null };
}

/** Returns what a person would call the scanned unit: its serial, if the label has one. */
export function getCodeLabel(payload) {
  return parseScanPayload(payload).serial ?? formatCode(payload);
}
