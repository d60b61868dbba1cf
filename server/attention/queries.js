// Runs the queries of "Needs attention".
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
