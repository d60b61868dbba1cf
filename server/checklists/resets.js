// Keeps work that was done before a checklist reset, and synced after it, out of the reset checklist.
import { isDoneBefore } from '../workTime.js';
import { listChecklistResets, listSupersededEntries } from './queries.js';

/**
 * Returns `changes`, each `{ unit, templateItem, entry, update }`. One whose `update.at` precedes a reset of its stage
 * gets that reset's `supersededAt`, and as `entry` the one that the reset superseded, if any.
 */
export async function applyChecklistResets(database, changes) {
  const unitIds = changes.filter(({ update }) => isDoneBefore(update, new Date())).map(({ unit }) => unit.id);
  const resets = unitIds.length > 0 ? await listChecklistResets(database, unitIds) : [];
  if (resets.length === 0) return changes;

  const entries = await listSupersededEntries(database, unitIds);
  return changes.map((change) => {
    const { unit, templateItem, update } = change;
    const reset = resets.find(
      ({ unitId, stage, at }) => unitId === unit.id && stage === templateItem.stage && isDoneBefore(update, at),
    );
    if (!reset) return change;

    const entry = entries.find(
      ({ unitId, itemId, supersededAt }) =>
        unitId === unit.id && itemId === templateItem.id && supersededAt === reset.at,
    );
    return { ...change, entry, supersededAt: reset.at };
  });
}
