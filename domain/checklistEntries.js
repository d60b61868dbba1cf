// How an update changes a checklist entry. The server stores the result; the app shows it while the update is queued.
import { applyNoteUpdate, getEntryNotes, isStaleNote } from './checklistNotes.js';
import { canMarkNotApplicable, createItemSnapshot, getEffectiveItem, hasResult, isItemComplete } from './checklists.js';
import { ApiError, createFieldError } from './errors.js';
import { canFillChecklist } from './permissions.js';
import { hasLeftStage } from './stages.js';

const EMPTY_ENTRY = {
  done: false,
  note: null,
  notApplicableReason: null,
  measuredValue: null,
  readings: [],
  photoUrls: [],
};

/** Whether `update` adds a reading that counts: one that `entry` lacks, and that none of its readings postdates. */
function hasLatestReading(entry, { measuredValue, readingId, at }) {
  if (measuredValue == null) return false;
  return !entry.readings.some((reading) => reading.id === readingId || Date.parse(reading.at) > Date.parse(at));
}

/**
 * A complete entry keeps its snapshot. So does one with a reading until it is retested, so that a template edit never
 * turns a failed reading into a pass. Any other entry is updated against the current template.
 */
function getSnapshotForUpdate({ templateItem, entry, update }) {
  const isRetest = entry && templateItem.measurement && hasLatestReading(entry, update);
  const hasReading = (update.measuredValue ?? entry?.measuredValue) != null;
  const isSnapshotKept = isItemComplete(templateItem, entry) || (hasReading && !isRetest);
  return createItemSnapshot(isSnapshotKept ? getEffectiveItem(templateItem, entry) : templateItem);
}

/** A reading that arrives after a later one was taken under `templateItem`, whatever the entry's snapshot is. */
function getReadingMeasurement(change) {
  const { templateItem, entry, update } = change;
  const isEarlierReading = entry && !hasLatestReading(entry, update);
  return (isEarlierReading && templateItem.measurement) || getSnapshotForUpdate(change).measurement;
}

function isEvidenceRemoved(entry, update) {
  const isTickRemoved = entry.done && (update.done === false || Boolean(update.notApplicableReason));
  const isWaiverRemoved = entry.notApplicableReason !== null && update.notApplicableReason === null && !update.done;
  const isNoteRemoved = entry.note !== null && update.note === null && !isStaleNote(entry, update.at);
  return isTickRemoved || isWaiverRemoved || isNoteRemoved;
}

/** Whether another user changed `entry` after `update` was made, as happens when `update` was queued offline. */
function isStaleUpdate({ user, entry, update }) {
  return Boolean(entry) && entry.byUserId !== user.id && Date.parse(update.at) < Date.parse(entry.at);
}

/** Whether `update` recorded the result of `entry`. A stale update that did so is no longer stale when repeated. */
function isRepeatedResult({ user, entry, update }) {
  if (entry?.byUserId !== user.id || Date.parse(update.at) !== Date.parse(entry.at)) return false;
  if (update.done && entry.done) return true;
  if (update.notApplicableReason && update.notApplicableReason === entry.notApplicableReason) return true;
  return update.measuredValue != null && entry.readings.some(({ id }) => id === update.readingId);
}

/** Returns the part of `change.update` that applies. A stale update only adds to the entry. */
function getEffectiveUpdate(change) {
  const { entry, update } = change;
  if (!isStaleUpdate(change) && !isRepeatedResult(change)) return update;

  const isOpen = !entry.done && !entry.notApplicableReason;
  return {
    ...update,
    done: (isOpen && update.done) || undefined,
    notApplicableReason: (isOpen && update.notApplicableReason) || undefined,
    note: update.note ?? undefined,
  };
}

function findReadingRefusal(measurement, { measuredValue, unitSymbol }) {
  if (measuredValue == null) return null;
  if (!measurement) return createFieldError({ measuredValue: "This item doesn't take a reading" });
  if (!unitSymbol || unitSymbol === measurement.unitSymbol) return null;

  const message = `This reading is in ${unitSymbol}, but the item now takes ${measurement.unitSymbol}. Record it again.`;
  return new ApiError('READING_UNIT_CONFLICT', { message });
}

/** Returns the ApiError that refuses `update`, or null. `entry` is undefined when the item has none yet. */
export function findEntryUpdateRefusal({ user, unit, templateItem, entry, update }) {
  if (!canFillChecklist(user, templateItem.stage)) return new ApiError('CHECKLIST_FORBIDDEN');

  const item = getSnapshotForUpdate({ templateItem, entry, update });
  if (update.notApplicableReason && !canMarkNotApplicable(item)) return new ApiError('NOT_APPLICABLE_REFUSED');
  const readingRefusal = findReadingRefusal(getReadingMeasurement({ templateItem, entry, update }), update);
  if (readingRefusal) return readingRefusal;
  if (!entry) return null;

  if (update.measuredValue === null && entry.measuredValue !== null) return new ApiError('READING_PERMANENT');
  if (hasLeftStage(unit, templateItem.stage) && isEvidenceRemoved(entry, getEffectiveUpdate({ user, entry, update }))) {
    return new ApiError('EVIDENCE_LOCKED');
  }
  return null;
}

/** Returns `readings` with `reading`, ordered by `at`. The sort is stable, so the later-recorded one wins a tie. */
function insertReading(readings, reading) {
  if (readings.some(({ id }) => id === reading.id)) return readings;
  return [...readings, reading].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/**
 * Returns `entry` with the fields that `update` sends. Applying the same update twice has no further effect.
 * `update.at` is required, and so is `update.readingId` with a `measuredValue`.
 */
export function applyEntryUpdate({ user, templateItem, entry, update }) {
  const { done, note, notApplicableReason, measuredValue, readingId, at } = getEffectiveUpdate({ user, entry, update });
  const attribution = { byUserId: user.id, byUserName: user.name, at };
  const item = getSnapshotForUpdate({ templateItem, entry, update });
  const oldEntry = { ...EMPTY_ENTRY, ...entry };
  const noteFields =
    note === undefined ? { notes: getEntryNotes(oldEntry) } : applyNoteUpdate(oldEntry, note, attribution);
  const updatedEntry = { ...oldEntry, ...noteFields, itemId: templateItem.id, stage: templateItem.stage, item };

  if (done !== undefined) updatedEntry.done = done;
  if (done) updatedEntry.notApplicableReason = null;
  if (notApplicableReason !== undefined) updatedEntry.notApplicableReason = notApplicableReason;
  if (notApplicableReason) updatedEntry.done = false;
  if (measuredValue != null) {
    const measurement = getReadingMeasurement({ templateItem, entry, update });
    const reading = { id: readingId, value: measuredValue, measurement, ...attribution };
    updatedEntry.readings = insertReading(updatedEntry.readings, reading);
    updatedEntry.measuredValue = updatedEntry.readings.at(-1).value;
  }

  // A note, a photo or a repeated tick does not replace the name and time of the person who recorded the result.
  const isStatusChanged =
    updatedEntry.done !== oldEntry.done || updatedEntry.notApplicableReason !== oldEntry.notApplicableReason;
  if (!isStatusChanged && isStaleUpdate({ user, entry, update })) return updatedEntry;

  const isResultChanged = isStatusChanged || hasLatestReading(oldEntry, update);
  return isResultChanged || !hasResult(oldEntry) ? { ...updatedEntry, ...attribution } : updatedEntry;
}
