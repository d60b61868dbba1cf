// SQL for the little of a unit's record that the checklist rules read, for lists that apply them to many units.
import sql from 'sql-template-tag';
import { selectEntries } from '../checklists/queries.js';
import { selectJsonRows } from '../database/fragments.js';
import { selectStageEvents } from '../stages/queries.js';

/** An expression for the current entries of `units.id` that match `condition`, without their names and readings. */
export function selectEntryResults(condition) {
  const entries = selectEntries(sql`entries.unit_id = units.id AND superseded_at IS NULL AND (${condition})`);
  return selectJsonRows(sql`
    SELECT "itemId", item, done, "notApplicableReason", "measuredValue", "photoUrls" FROM (${entries}) AS results`);
}

/** An expression for the stage events in which `units.id` left `stage`. */
export function selectExitEvents(stage) {
  return selectJsonRows(sql`
    SELECT "fromStage", "toStage", "recordedAt" FROM (${selectStageEvents(sql`units.id`)}) AS events
    WHERE "fromStage" = ${stage}`);
}
