// Gives a checklist update that syncs late the result that it would have had on time.
import { hasResult } from '@cellhaul/domain';
import { listRecordChanges } from '../audit/queries.js';
import { isDoneBefore } from '../workTime.js';

/** Returns the `{ at, itemUpdatedAt? }` that selects the item's version. Only a reading overrides another's result. */
function getVersionKey(user, { entry, update }) {
  if (!hasResult(entry) || update.measuredValue != null) return update;
  if (entry.at > update.at) return { at: entry.at };
  return entry.byUserId === user.id ? update : { at: update.at };
}

/** Returns `templateItem` without the edits that follow `itemUpdatedAt` or, when that is unknown, `at`. */
async function getItemVersion(database, templateItem, { at, itemUpdatedAt }) {
  const isLaterEdit = (editedAt) =>
    editedAt > templateItem.createdAt && (itemUpdatedAt ? editedAt > itemUpdatedAt : isDoneBefore({ at }, editedAt));
  if (!isLaterEdit(templateItem.updatedAt)) return templateItem;

  const changes = await listRecordChanges(database, { recordId: templateItem.id });
  const edits = changes.filter(({ recordedAt }) => isLaterEdit(recordedAt));
  return edits.reduceRight((item, { oldValues }) => ({ ...item, ...oldValues }), templateItem);
}

/** Replaces the first run of whole lines in `text` that equals `lines`. A null `newLines` removes it. */
function replaceNoteLines(text, lines, newLines) {
  return `\n${text}\n`.replace(`\n${lines}\n`, () => (newLines ? `\n${newLines}\n` : '\n')).trim();
}

/** The app sends a note's whole text, so `note` can hold an earlier text that `changes` have since replaced. */
function rebaseNote(note, changes) {
  const edits = changes.filter(({ oldValues }) => oldValues.note);
  return edits.reduce((text, edit) => replaceNoteLines(text, edit.oldValues.note, edit.newValues.note), note);
}

/** Returns `update` without what would undo `changes`, which other users have made to `entry` since. */
function rebaseUpdate({ entry, update }, changes) {
  // A removal can have synced late too. `entry.at` is when it was made.
  const resultChanges = entry.at > update.at ? changes : [];
  const isTickRemoved = resultChanges.some(({ oldValues }) => oldValues.done);
  const isWaiverRemoved = resultChanges.some(({ oldValues }) => oldValues.notApplicableReason);

  const rebasedUpdate = { ...update };
  if (isTickRemoved) rebasedUpdate.done = undefined;
  if (isTickRemoved || isWaiverRemoved) rebasedUpdate.notApplicableReason = undefined;
  if (update.note) rebasedUpdate.note = rebaseNote(update.note, changes) || undefined;
  return rebasedUpdate;
}

/** Returns `change`, a `{ templateItem, entry, update }`, with the item that `user` saw and the update that applies. */
export async function rebaseLateChange(database, user, change) {
  const { entry, update } = change;
  const templateItem = await getItemVersion(database, change.templateItem, getVersionKey(user, change));
  if (!entry || !isDoneBefore(update, new Date())) return { ...change, templateItem };

  const entryChanges = await listRecordChanges(database, { unitId: entry.unitId, recordId: entry.id });
  const otherChanges = entryChanges.filter(
    ({ byUserId, recordedAt }) => byUserId !== user.id && isDoneBefore(update, recordedAt),
  );
  return { ...change, templateItem, update: rebaseUpdate(change, otherChanges) };
}
