// Adds, serves and removes the photos of checklist entries and defects.
import { ApiError, canFillChecklist, getPhotoUrl, hasLeftStage } from '@cellhaul/domain';
import { insertAuditRecords } from '../audit/queries.js';
import { findEntry } from '../checklists/queries.js';
import { updateEntry } from '../checklists/service.js';
import { createRecordId } from '../database/recordIds.js';
import { lockDefect } from '../defects/service.js';
import { storeFile } from '../files/service.js';
import { getReadableUnit, lockWritableUnit, markUnitsUpdated } from '../units/access.js';
import { findPhoto, insertPhoto, updatePhotoAsRemoved } from './queries.js';

async function storePhoto(transaction, { user, id = createRecordId(), unitId, subject, file, ...columns }, mediaStore) {
  await storeFile(transaction, file, mediaStore);
  await insertPhoto(transaction, { ...columns, id, unitId, fileSha256: file.sha256, byUserId: user.id });

  const newValues = { sha256: file.sha256 };
  await insertAuditRecords(transaction, user, [{ action: 'photo.add', recordId: id, unitId, subject, newValues }]);
  return { id, url: getPhotoUrl(id) };
}

export async function addChecklistPhoto(transaction, { user, id, unitId, itemId, at, file }, { mediaStore }) {
  // An update with no fields checks the permissions and creates the entry if the item has none.
  const entry = await updateEntry(transaction, { user, unitId, itemId, at });
  const photo = { user, id, unitId, entryId: entry.id, subject: entry.item.text, at, file };
  return storePhoto(transaction, photo, mediaStore);
}

export async function addDefectPhoto(transaction, { user, id, defectId, at, file }, { mediaStore }) {
  const { unit, defect } = await lockDefect(transaction, { user, defectId, evidenceAt: at });
  await markUnitsUpdated(transaction, [unit]);
  const photo = { user, id, unitId: unit.id, defectId, subject: defect.description, at, file };
  return storePhoto(transaction, photo, mediaStore);
}

async function getReadablePhoto(database, { user, photoId }) {
  const photo = await findPhoto(database, photoId);
  if (!photo) throw new ApiError('PHOTO_NOT_FOUND');
  await getReadableUnit(database, { user, unitId: photo.unitId });
  return photo;
}

export async function getPhotoFile(database, input) {
  const photo = await getReadablePhoto(database, input);
  return photo.original;
}

export async function getThumbnailFile(database, input) {
  const photo = await getReadablePhoto(database, input);
  return photo.thumbnail;
}

export async function removePhoto(transaction, { user, photoId }) {
  const { unitId, entryId, original } = await getReadablePhoto(transaction, { user, photoId });
  const unit = await lockWritableUnit(transaction, { user, unitId });
  if (!entryId) throw new ApiError('DEFECT_PHOTO_PERMANENT');

  const entry = await findEntry(transaction, entryId);
  if (!canFillChecklist(user, entry.stage)) throw new ApiError('CHECKLIST_FORBIDDEN');
  if (hasLeftStage(unit, entry.stage) || entry.supersededAt) throw new ApiError('EVIDENCE_LOCKED');
  // A concurrent request can have removed the photo while this one waited for the lock.
  if (!(await updatePhotoAsRemoved(transaction, photoId))) throw new ApiError('PHOTO_NOT_FOUND');

  const changedValues = { oldValues: { sha256: original.sha256 }, newValues: { sha256: null } };
  const auditRecord = { action: 'photo.remove', recordId: photoId, unitId, subject: entry.item.text, ...changedValues };
  await insertAuditRecords(transaction, user, [auditRecord]);
  await markUnitsUpdated(transaction, [unit]);
}
