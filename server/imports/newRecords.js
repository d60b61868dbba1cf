// Separates an import's unit rows into new units, registered units, and rows whose code would name two units.
import { findOtherSerialKey, getCodeKey, indexUnitsByCodeKey, resolveScannedUnit } from '@cellhaul/domain';
import { listLabelsBySerialKeys, listUnitsByCodeKeys } from '../units/queries.js';
import { getSerialsByCodeKey } from './queries.js';

/** `codes` are the `{ field, codeKey }` under which the unit would be scanned. */
function createCandidate({ serial, qrCode }) {
  const serialKey = getCodeKey(serial);
  const codes = [{ field: 'serial', codeKey: serialKey }];
  if (qrCode) codes.push({ field: 'qrCode', codeKey: getCodeKey(qrCode) });
  return { serial, qrCode: qrCode ?? serial, serialKey, codes, labelSerialKey: findOtherSerialKey({ serial, qrCode }) };
}

/** Indexes the labels that state another serial than their unit's, and the units that have such a serial. */
async function loadLabelIndex(database, candidates) {
  const serialKeys = candidates.map(({ serialKey }) => serialKey);
  const labelSerialKeys = candidates.map(({ labelSerialKey }) => labelSerialKey).filter(Boolean);
  const unitsByCodeKey = indexUnitsByCodeKey(await listUnitsByCodeKeys(database, labelSerialKeys));
  const labelsBySerialKey = new Map();

  function addLabel(label) {
    if (!labelsBySerialKey.has(label.labelSerialKey)) labelsBySerialKey.set(label.labelSerialKey, []);
    labelsBySerialKey.get(label.labelSerialKey).push(label);
  }

  function addCandidate(candidate) {
    unitsByCodeKey.set(candidate.serialKey, candidate);
    if (candidate.labelSerialKey) addLabel(candidate);
  }

  function findConflict(candidate) {
    const statedUnit = candidate.labelSerialKey && resolveScannedUnit(candidate.qrCode, unitsByCodeKey);
    if (statedUnit) return { field: 'qrCode', reason: `already identifies unit ${statedUnit.serial}` };

    const isResolvedToCandidate = ({ qrCode }) => resolveScannedUnit(qrCode, indexUnitsByCodeKey([candidate]));
    const label = labelsBySerialKey.get(candidate.serialKey)?.find(isResolvedToCandidate);
    return label && { field: 'serial', reason: `is on the label of unit ${label.serial}` };
  }

  for (const label of await listLabelsBySerialKeys(database, serialKeys)) addLabel(label);
  return { addCandidate, findConflict };
}

function createConflictError({ rowNumber, fields }, { field, reason }) {
  const subject = field === 'serial' ? `The serial number ${fields.serial}` : 'This label code';
  return { rowNumber, field, message: `${subject} ${reason}` };
}

/** Returns `{ newRecords, existingCount, errors }`. Of the rows that share a serial or label code, the first counts. */
export async function findNewRecords(database, records) {
  const candidates = records.map(({ fields }) => createCandidate(fields));
  const codeKeys = candidates.flatMap(({ codes }) => codes).map(({ codeKey }) => codeKey);
  const serialsByCodeKey = await getSerialsByCodeKey(database, codeKeys);
  const labelIndex = await loadLabelIndex(database, candidates);
  const rowNumbersByCodeKey = new Map();
  const findStoredCode = ({ codes }) => codes.find(({ codeKey }) => serialsByCodeKey.has(codeKey));

  function findConflict(candidate) {
    const repeatedCode = candidate.codes.find(({ codeKey }) => rowNumbersByCodeKey.has(codeKey));
    if (repeatedCode) {
      return { field: repeatedCode.field, reason: `is also in row ${rowNumbersByCodeKey.get(repeatedCode.codeKey)}` };
    }
    const storedCode = findStoredCode(candidate);
    if (!storedCode) return labelIndex.findConflict(candidate);

    const ownerSerial = serialsByCodeKey.get(storedCode.codeKey);
    if (getCodeKey(ownerSerial) === candidate.serialKey) return undefined;
    return { field: storedCode.field, reason: `already identifies unit ${ownerSerial}` };
  }

  const newRecords = [];
  const errors = [];
  for (const [index, record] of records.entries()) {
    const candidate = candidates[index];
    const conflict = findConflict(candidate);
    if (conflict) {
      errors.push(createConflictError(record, conflict));
      continue;
    }
    for (const { codeKey } of candidate.codes) rowNumbersByCodeKey.set(codeKey, record.rowNumber);
    if (findStoredCode(candidate)) continue;

    const fields = { labelSerialKey: candidate.labelSerialKey, ...record.fields };
    newRecords.push({ rowNumber: record.rowNumber, fields });
    labelIndex.addCandidate(candidate);
  }
  return { newRecords, existingCount: records.length - newRecords.length - errors.length, errors };
}
