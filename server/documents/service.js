// Uploads, serves, verifies, rejects and replaces documents. Nothing is deleted or overwritten.
import {
  ApiError,
  canAccessUnit,
  canChangeDocumentStatus,
  createFieldError,
  findUnitWriteRefusal,
} from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { createRecordId } from '../database/recordIds.js';
import { storeFile } from '../files/service.js';
import { assertUnitWritable, getReadableUnit, markUnitsUpdated } from '../units/access.js';
import { lockUnits } from '../units/queries.js';
import {
  findUnitDocument,
  insertDocument,
  listDocumentPage,
  listDocumentUnits,
  updateDocumentStatus,
} from './queries.js';

const AUDITED_FIELDS = ['type', 'status', 'rejectReason'];

async function recordDocumentChange(transaction, { user, action, units, oldDocument, newDocument }) {
  const changedValues = getChangedValues(oldDocument, newDocument, AUDITED_FIELDS);
  const record = { action, recordId: newDocument.id, subject: newDocument.fileName, ...changedValues };
  const records = units.map((unit) => ({ ...record, unitId: unit.id }));
  await insertAuditRecords(transaction, user, records);
  await markUnitsUpdated(transaction, units);
}

async function listDocumentUnitIds(database, documentId) {
  const units = await listDocumentUnits(database, documentId);
  return units.map(({ id }) => id);
}

export async function listDocuments(database, { user, unitId, ...page }) {
  await getReadableUnit(database, { user, unitId });
  return listDocumentPage(database, { unitId, ...page });
}

/** Returns the document as linked to the first of its units that `user` may read. */
export async function getDocument(database, { user, documentId }) {
  const units = await listDocumentUnits(database, documentId);
  if (units.length === 0) throw new ApiError('DOCUMENT_NOT_FOUND');

  const readableUnit = units.find((unit) => canAccessUnit(user, unit));
  if (!readableUnit) throw new ApiError('UNIT_NOT_ASSIGNED');
  return findUnitDocument(database, { unitId: readableUnit.id, documentId });
}

/** Stores one Pending document for all of the locked `units`, and returns it as linked to the first. */
export async function attachDocument(transaction, { user, units, id = createRecordId(), ...fields }, mediaStore) {
  await storeFile(transaction, fields.file, mediaStore);
  await insertDocument(transaction, { ...fields, id, units, uploadedBy: user.id });

  const newDocument = await findUnitDocument(transaction, { unitId: units[0].id, documentId: id });
  await recordDocumentChange(transaction, { user, action: 'document.upload', units, oldDocument: {}, newDocument });
  return newDocument;
}

/**
 * A replacement goes to the units of the document that it replaces, so a shared certificate is replaced once.
 * A second replacement is accepted, because it can have been queued offline before the first was stored.
 */
async function getReplacementUnitIds(transaction, { unitId, documentId }) {
  const replacedDocument = await findUnitDocument(transaction, { unitId, documentId });
  if (!replacedDocument) throw createFieldError({ replacesDocumentId: "This unit doesn't have that document" });
  if (replacedDocument.type === 'Handover') {
    throw createFieldError({ replacesDocumentId: "An upload can't replace a handover. Generate a new one." });
  }
  if (replacedDocument.status !== 'Rejected') throw new ApiError('DOCUMENT_NOT_REJECTED');
  return listDocumentUnitIds(transaction, documentId);
}

export async function uploadDocument(transaction, { user, unitId, ...fields }, { mediaStore }) {
  await getReadableUnit(transaction, { user, unitId });
  const unitIds = fields.replacesDocumentId
    ? await getReplacementUnitIds(transaction, { unitId, documentId: fields.replacesDocumentId })
    : [unitId];

  const lockedUnits = await lockUnits(transaction, unitIds);
  const requestedUnit = lockedUnits.find(({ id }) => id === unitId);
  assertUnitWritable(user, requestedUnit, fields.at);

  const otherUnits = lockedUnits.filter((unit) => unit !== requestedUnit && !findUnitWriteRefusal(user, unit));
  return attachDocument(transaction, { ...fields, user, units: [requestedUnit, ...otherUnits] }, mediaStore);
}

async function reviewDocument(transaction, { user, documentId, status, rejectReason }) {
  // The units' row locks also serialize concurrent reviews of the document.
  const units = await lockUnits(transaction, await listDocumentUnitIds(transaction, documentId));
  const oldDocument = await getDocument(transaction, { user, documentId });
  if (units.every((unit) => unit.archivedAt)) throw new ApiError('UNIT_ARCHIVED');
  if (!canChangeDocumentStatus(oldDocument, status)) throw new ApiError('DOCUMENT_ALREADY_DECIDED');
  await updateDocumentStatus(transaction, { documentId, status, reviewedBy: user.id, rejectReason });

  const newDocument = await findUnitDocument(transaction, { unitId: oldDocument.unitId, documentId });
  await recordDocumentChange(transaction, { user, action: 'document.review', units, oldDocument, newDocument });
  return newDocument;
}

export function verifyDocument(transaction, { user, documentId }) {
  return reviewDocument(transaction, { user, documentId, status: 'Verified' });
}

export function rejectDocument(transaction, { user, documentId, reason }) {
  return reviewDocument(transaction, { user, documentId, status: 'Rejected', rejectReason: reason });
}
