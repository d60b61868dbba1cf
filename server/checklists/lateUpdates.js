// Gives a checklist update that syncs late the result that it would have had on time.
import { hasResult, replaceNoteLines } from '@cellhaul/domain';
import { listRecordChanges } from '../audit/queries.js';
import { isDoneBefore } from '../workTime.js';

async function listLaterChanges(database, work, recordKey) {
  const changes = await listRecordChanges(database, recordKey);
  return changes.filter(({ recordedAt }) => isDoneBefore(work, recordedAt));
}

/** Returns `templateItem` without the edits that were made after `work.at`. */
async function getItemAsOf(database, templateItem, work) {
  const changes = await listLaterChanges(database, work, { recordId: templateItem.id });
  const edits = changes.filter(({ recordedAt }) => recordedAt > templateItem.createdAt);
  return edits.reduceRight((item, { oldValues }) => ({ ...item, ...oldValues }), templateItem);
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

/** Returns `change`, a `{ templateItem, entry, update }`, with the item and the update that apply at `update.at`. */
export async function rebaseLateChange(database, user, change) {
  const { entry, update } = change;
  if (!isDoneBefore(update, new Date())) return change;

  // A later result has already been judged by a later version of the item.
  const latestWork = hasResult(entry) && entry.at > update.at ? entry : update;
  const templateItem = await getItemAsOf(database, change.templateItem, latestWork);
  if (!entry) return { ...change, templateItem };

  const entryChanges = await listLaterChanges(database, update, { unitId: entry.unitId, recordId: entry.id });
  const otherChanges = entryChanges.filter(({ byUserId }) => byUserId !== user.id);
  return { ...change, templateItem, update: rebaseUpdate(change, otherChanges) };
}
