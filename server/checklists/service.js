// Reads and updates a unit's checklist entries.
import { applyEntryUpdate, findEntryUpdateRefusal } from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { createRecordId } from '../database/recordIds.js';
import { getTemplateItem } from '../templates/service.js';
import { getReadableUnit, lockWritableUnit, markUnitsUpdated } from '../units/access.js';
import { rebaseLateChange } from './lateUpdates.js';
import { findCurrentEntry, insertReading, listEntryPage, supersedeCurrentEntries, upsertEntries } from './queries.js';
import { applyChecklistResets } from './resets.js';

const AUDITED_FIELDS = ['done', 'note', 'notApplicableReason', 'measuredValue'];

/** A changed reading is recorded with its unit, because the item's unit can change later. */
function getAuditedValues(oldEntry, newEntry) {
  const { oldValues, newValues } = getChangedValues(oldEntry, newEntry, AUDITED_FIELDS);
  if (oldValues.measuredValue != null) oldValues.unitSymbol = oldEntry.item.measurement?.unitSymbol;
  if (newValues.measuredValue != null) newValues.unitSymbol = newEntry.item.measurement?.unitSymbol;
  return { oldValues, newValues };
}

export async function listEntries(database, { user, unitId, ...filters }) {
  await getReadableUnit(database, { user, unitId });
  return listEntryPage(database, { unitId, ...filters });
}

/**
 * Stores `changes`, each `{ unit, templateItem, entry, update, supersededAt? }`, and returns the updated entries.
 * The caller has locked the units and checked each change with `findEntryUpdateRefusal`.
 */
export async function saveEntryChanges(transaction, { user, changes }) {
  const updatedEntries = changes.map(({ unit, templateItem, entry, update, supersededAt = null }) => ({
    id: createRecordId(),
    unitId: unit.id,
    supersededAt,
    ...applyEntryUpdate({ user, templateItem, entry, update }),
  }));
  await upsertEntries(transaction, updatedEntries);

  const auditRecords = updatedEntries.map((updatedEntry, index) => ({
    action: 'checklist.update',
    recordId: updatedEntry.id,
    unitId: updatedEntry.unitId,
    subject: updatedEntry.item.text,
    ...getAuditedValues(changes[index].entry ?? { done: false }, updatedEntry),
  }));
  await insertAuditRecords(transaction, user, auditRecords);
  await markUnitsUpdated(transaction, [...new Set(changes.map(({ unit }) => unit))]);
  return updatedEntries;
}

/** Stores the entry whichever stage the unit is at, so that evidence that syncs late is kept. */
export async function updateEntry(transaction, { user, unitId, itemId, readingId = createRecordId(), ...fields }) {
  const unit = await lockWritableUnit(transaction, { user, unitId, evidenceAt: fields.at });
  const templateItem = await getTemplateItem(transaction, itemId);
  const entry = await findCurrentEntry(transaction, { unitId, itemId });
  const update = { ...fields, readingId };
  const [sentChange] = await applyChecklistResets(transaction, [{ unit, templateItem, entry, update }]);
  const change = await rebaseLateChange(transaction, user, sentChange);
  const refusal = findEntryUpdateRefusal({ user, ...change });
  if (refusal) throw refusal;

  const [updatedEntry] = await saveEntryChanges(transaction, { user, changes: [change] });
  if (fields.measuredValue != null) {
    const reading = updatedEntry.readings.find(({ id }) => id === readingId);
    await insertReading(transaction, { ...reading, entryId: updatedEntry.id });
  }
  return updatedEntry;
}

/** Empties the checklist of the stage that each of the locked `units` is at. The old entries remain as history. */
export async function resetCurrentChecklists(transaction, { user, units }) {
  await supersedeCurrentEntries(transaction, units);
  const auditRecords = units.map(({ id, stage }) => ({
    action: 'checklist.reset',
    recordId: id,
    unitId: id,
    newValues: { stage },
  }));
  await insertAuditRecords(transaction, user, auditRecords);
}
