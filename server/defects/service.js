// Reports, resolves, closes and reopens defects.
import { ApiError, canChangeDefectStatus } from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { createRecordId } from '../database/recordIds.js';
import { lockWritableUnit, markUnitsUpdated } from '../units/access.js';
import { isDoneBefore } from '../workTime.js';
import { findDefect, findLastReopening, insertDefect, updateDefectRow } from './queries.js';

const AUDITED_FIELDS = ['isBlocking', 'status', 'resolutionNote'];

async function recordDefectChange(transaction, { user, action, unit, oldDefect, newDefect }) {
  const changedValues = getChangedValues(oldDefect, newDefect, AUDITED_FIELDS);
  const record = { action, recordId: newDefect.id, unitId: unit.id, subject: newDefect.description, ...changedValues };
  await insertAuditRecords(transaction, user, [record]);
  await markUnitsUpdated(transaction, [unit]);
}

/** Locks the defect's unit, and returns it with the defect as read under that lock. */
export async function lockDefect(transaction, { user, defectId, evidenceAt }) {
  const unlockedDefect = await findDefect(transaction, defectId);
  if (!unlockedDefect) throw new ApiError('DEFECT_NOT_FOUND');

  const unit = await lockWritableUnit(transaction, { user, unitId: unlockedDefect.unitId, evidenceAt });
  return { unit, defect: await findDefect(transaction, defectId) };
}

export async function reportDefect(transaction, { user, id = createRecordId(), unitId, ...fields }) {
  const unit = await lockWritableUnit(transaction, { user, unitId, evidenceAt: fields.at });
  const newDefect = await insertDefect(transaction, { ...fields, id, unitId, reportedBy: user.id });
  await recordDefectChange(transaction, { user, action: 'defect.report', unit, oldDefect: {}, newDefect });
  return newDefect;
}

/** `unit` and `defect` are the result of `lockDefect`. */
async function updateDefect(transaction, { user, unit, defect: oldDefect }, changes) {
  if (changes.status && !canChangeDefectStatus(oldDefect, changes.status)) throw new ApiError('DEFECT_STATUS_CONFLICT');

  const newDefect = await updateDefectRow(transaction, { ...oldDefect, ...changes });
  await recordDefectChange(transaction, { user, action: 'defect.update', unit, oldDefect, newDefect });
  return newDefect;
}

export async function resolveDefect(transaction, { user, defectId, note, at }) {
  const { unit, defect } = await lockDefect(transaction, { user, defectId, evidenceAt: at });
  const reopening = await findLastReopening(transaction, defect);
  if (reopening && isDoneBefore({ at }, reopening.recordedAt)) {
    throw new ApiError('DEFECT_STATUS_CONFLICT', {
      message: 'A manager has reopened this defect since you resolved it',
    });
  }

  const resolution = { resolutionNote: note, resolvedBy: user.id, resolvedAt: at };
  // A defect that was closed while its only resolution was queued gains that resolution, and stays closed.
  const isClosedSince = defect.closedAt && !defect.resolvedBy && isDoneBefore({ at }, defect.closedAt);
  const changes = isClosedSince ? resolution : { ...resolution, status: 'Resolved' };
  return updateDefect(transaction, { user, unit, defect }, changes);
}

export async function closeDefect(transaction, { user, defectId }) {
  const { unit, defect } = await lockDefect(transaction, { user, defectId });
  const changes = { status: 'Closed', closedBy: user.id, closedAt: new Date() };
  return updateDefect(transaction, { user, unit, defect }, changes);
}

/** The audit trail keeps the resolution that this clears. */
export async function reopenDefect(transaction, { user, defectId }) {
  const { unit, defect } = await lockDefect(transaction, { user, defectId });
  const clearedFields = { resolutionNote: null, resolvedBy: null, resolvedAt: null, closedBy: null, closedAt: null };
  return updateDefect(transaction, { user, unit, defect }, { ...clearedFields, status: 'Open' });
}
