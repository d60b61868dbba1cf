// How a scanned or typed code resolves to a unit: always whole, never by prefix, and without regard to case.
import { normalizeScanPayload, parseScanPayload } from './labels/index.js';
import { SERIAL_PATTERN } from './limits.js';

export function getCodeKey(code) {
  return normalizeScanPayload(code).toLowerCase();
}

/** Returns the distinct keys under which `unit` can be scanned. */
export function getUnitCodeKeys(unit) {
  return [...new Set([unit.qrCode, unit.serial].map(getCodeKey))];
}

/** Returns the keys that `resolveScannedUnit` looks up for `payload`. */
export function getScanCodeKeys(payload) {
  return [payload, parseScanPayload(payload).serial].filter(Boolean).map(getCodeKey);
}

/** Returns a Map from each code key of `units` to its unit. */
export function indexUnitsByCodeKey(units) {
  return new Map(units.flatMap((unit) => getUnitCodeKeys(unit).map((codeKey) => [codeKey, unit])));
}

/** Returns the unit that `payload` names, or null. */
export function resolveScannedUnit(payload, unitsByCodeKey) {
  const exactMatch = unitsByCodeKey.get(getCodeKey(payload));
  if (exactMatch) return exactMatch;

  const label = parseScanPayload(payload);
  const serialKey = label.serial && getCodeKey(label.serial);
  const serialMatch = unitsByCodeKey.get(serialKey);
  // The map also holds qrCodes, and a sticker's number can equal the serial of another product.
  if (!serialMatch || getCodeKey(serialMatch.serial) !== serialKey) return null;

  // Two manufacturers can issue the same serial; their GTINs distinguish the products.
  const unitGtin = parseScanPayload(serialMatch.qrCode).gtin;
  const isOtherProduct = label.gtin && unitGtin && label.gtin !== unitGtin;
  return isOtherProduct ? null : serialMatch;
}

/** Returns the qrCode of `unit` after `changes`. A code that is only the serial follows a corrected serial. */
export function getUpdatedQrCode(unit, changes) {
  const serial = changes.serial ?? unit.serial;
  const qrCode = changes.qrCode === undefined ? unit.qrCode : changes.qrCode;
  const isUnchangedSerialCode = qrCode === unit.qrCode && getCodeKey(qrCode) === getCodeKey(unit.serial);
  return qrCode === null || isUnchangedSerialCode ? serial : qrCode;
}

/** Returns the key of the serial that the label `qrCode` states when another unit could have it, and null otherwise. */
export function findOtherSerialKey({ serial, qrCode }) {
  if (!qrCode || qrCode === serial) return null;
  const serialKey = getCodeKey(parseScanPayload(qrCode).serial ?? '');
  return SERIAL_PATTERN.test(serialKey) && serialKey !== getCodeKey(serial) ? serialKey : null;
}
