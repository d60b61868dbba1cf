// Runs the queries of "Needs attention", and holds the SQL for the day limits of the stages.
import { SHIPMENT_SOURCE_STAGES } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { selectJsonRows } from '../database/fragments.js';
import { selectTemplateItems } from '../templates/queries.js';
import { QUERY_BUILDERS_BY_KIND, selectOpenChecklists } from './kindQueries.js';

// The best plan depends on the LIMIT and on the user's scope.
const PLANNED_PER_CALL = { isPrepared: false };

export function listAttentionRows(database, kind, filters) {
  return database.queryRows(QUERY_BUILDERS_BY_KIND[kind](filters), PLANNED_PER_CALL);
}

export async function countAttentionRows(database, kind, filters) {
  const statement = sql`SELECT count(*) FROM (${QUERY_BUILDERS_BY_KIND[kind](filters)}) AS attention_rows`;
  const { count } = await database.queryRow(statement, PLANNED_PER_CALL);
  return count;
}

/** Returns `{ candidates, templateItems }`. */
export function loadOpenChecklistState(database, page) {
  const templateItems = selectTemplateItems(sql`stage = ANY(${SHIPMENT_SOURCE_STAGES})`);
  const statement = sql`
    SELECT ${selectJsonRows(selectOpenChecklists(page))} AS candidates,
           ${selectJsonRows(templateItems)} AS "templateItems"`;
  return database.queryRow(statement, PLANNED_PER_CALL);
}

/** Skips locked rows, so that it never waits for a shipment's status change or deadlocks with one. */
export async function deleteOpenChecklists(database, checklists) {
  await database.queryRows(sql`
    DELETE FROM open_checklists
    WHERE stage_event_id = ANY(ARRAY(
      SELECT stage_event_id FROM open_checklists
      WHERE stage_event_id = ANY(${checklists.map(({ id }) => id)})
      FOR UPDATE SKIP LOCKED
    ))`);
}

export async function getStageDayLimits(database) {
  const { limits } = await database.queryRow(sql`
    SELECT json_object_agg(stage, day_limit ORDER BY stage) AS limits FROM stage_day_limits`);
  return limits;
}

export async function lockStageDayLimits(transaction) {
  await transaction.queryRows(sql`SELECT FROM stage_day_limits ORDER BY stage FOR UPDATE`);
}

export async function updateStageDayLimits(transaction, limits) {
  await transaction.queryRows(sql`
    UPDATE stage_day_limits SET day_limit = changes.value::integer
    FROM json_each_text(${JSON.stringify(limits)}) AS changes
    WHERE stage = changes.key::stage`);
}
