// SQL for stage changes and stage events.
import sql from 'sql-template-tag';
import { selectEntries } from '../checklists/queries.js';
import { selectJsonRows, selectUserName } from '../database/fragments.js';
import { createRecordId } from '../database/recordIds.js';
import { selectTemplateItems } from '../templates/queries.js';
import { UNIT_COLUMNS } from '../units/queries.js';

export function selectStageEvents(unitId) {
  return sql`
    SELECT id, unit_id AS "unitId", from_stage AS "fromStage", to_stage AS "toStage",
           by_user_id AS "byUserId", ${selectUserName(sql`by_user_id`)} AS "byUserName",
           to_iso_time(at) AS at, to_iso_time(recorded_at) AS "recordedAt", note,
           shipment_id AS "shipmentId", open_item_count AS "openItemCount"
    FROM stage_events
    WHERE unit_id = ${unitId}
    ORDER BY sequence`;
}

/** Returns `{ unitId, at }` for the last revert of each of `unitIds` that has one. */
export function listLastReverts(database, unitIds) {
  return database.queryRows(sql`
    SELECT unit_id AS "unitId", max(recorded_at) AS at FROM stage_events
    WHERE unit_id = ANY(${unitIds}) AND to_stage < from_stage
    GROUP BY unit_id`);
}

/**
 * Returns what the advance rules read: `units`, each with its open `defects` and the `checklistEntries` of `stages`,
 * and the `templateItems` of `stages`. `stages` defaults to the stages that the units are at.
 */
export async function loadAdvanceState(database, units, stages = [...new Set(units.map(({ stage }) => stage))]) {
  const entries = selectEntries(sql`unit_id = unit.id AND superseded_at IS NULL AND stage = ANY(${stages})`);
  const defects = sql`
    SELECT id, is_blocking AS "isBlocking", status FROM defects WHERE unit_id = unit.id AND status = 'Open'`;
  const records = sql`
    SELECT ${selectJsonRows(entries)} AS "checklistEntries", ${selectJsonRows(defects)} AS defects
    FROM unnest(${units.map(({ id }) => id)}::uuid[]) WITH ORDINALITY AS unit (id, ordinal)
    ORDER BY ordinal`;

  const row = await database.queryRow(sql`
    SELECT ${selectJsonRows(records)} AS records,
           ${selectJsonRows(selectTemplateItems(sql`stage = ANY(${stages})`))} AS "templateItems"`);
  return { units: units.map((unit, index) => ({ ...unit, ...row.records[index] })), templateItems: row.templateItems };
}

/**
 * Inserts one stage event for each of `changes`, in order, and sets each unit to the `toStage` of its last change.
 * A change is `{ unitId, fromStage, toStage, openItemCount? }`. Returns the updated units.
 */
export function insertStageChanges(transaction, { changes, byUserId, at, note, shipmentId }) {
  return transaction.queryRows(sql`
    WITH changes AS (
      SELECT event_id, unit_id, from_stage, to_stage, open_item_count, ordinal
      FROM unnest(
        ${changes.map(createRecordId)}::uuid[],
        ${changes.map((change) => change.unitId)}::uuid[],
        ${changes.map((change) => change.fromStage)}::stage[],
        ${changes.map((change) => change.toStage)}::stage[],
        ${changes.map((change) => change.openItemCount ?? 0)}::integer[]
      ) WITH ORDINALITY AS change (event_id, unit_id, from_stage, to_stage, open_item_count, ordinal)
    ), inserted_events AS (
      INSERT INTO stage_events (id, unit_id, from_stage, to_stage, open_item_count, by_user_id, at, note, shipment_id)
      SELECT event_id, unit_id, from_stage, to_stage, open_item_count, ${byUserId}, ${at}, ${note}, ${shipmentId}
      FROM changes
      ORDER BY ordinal
    )
    UPDATE units
    SET stage = last_change.to_stage,
        stage_entered_at = ${at},
        revert_count = revert_count + (last_change.to_stage < units.stage)::integer,
        updated_at = clock_timestamp()
    FROM (SELECT DISTINCT ON (unit_id) unit_id, to_stage FROM changes ORDER BY unit_id, ordinal DESC) AS last_change
    WHERE units.id = last_change.unit_id
    RETURNING ${UNIT_COLUMNS}`);
}
