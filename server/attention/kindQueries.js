// SQL for each kind of "Needs attention". A query returns the first `rowCount` rows after `cursor`, oldest first.
import { ACTIVE_SHIPMENT_STATUSES, getActionableDefectStatuses, getActionableStages } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { buildListedUnitCondition, selectUserName } from '../database/fragments.js';
import { buildAscendingCursorCondition } from '../database/pagination.js';
import { selectEntryResults, selectExitEvents } from '../handovers/checklistQueries.js';
import { selectShipmentColumns } from '../shipments/queries.js';

const UNIT_SUMMARY = sql`json_build_object(
  'id', units.id, 'serial', units.serial, 'model', units.model, 'stage', units.stage,
  'siteName', (SELECT name FROM sites WHERE sites.id = units.site_id),
  'assignedEngineerName', ${selectUserName(sql`units.assigned_engineer_id`)}
) AS unit`;

/** Returns the `columns` that every row has, and the `range` that ends a WHERE clause and selects one page. */
function buildPageFragments(timeColumn, idColumn, { cursor, rowCount }) {
  const sortColumns = sql`${timeColumn}, ${idColumn}`;
  // A cursor that dropped the microseconds would repeat the last row of its page.
  const exactTime = sql`to_char(${timeColumn} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
  return {
    columns: sql`to_iso_time(${timeColumn}) AS since, json_build_array(${exactTime}, ${idColumn}) AS cursor`,
    range: sql`${buildAscendingCursorCondition(sortColumns, cursor)} ORDER BY ${sortColumns} LIMIT ${rowCount}`,
  };
}

function selectBlockingDefects({ user, ...page }) {
  const { columns, range } = buildPageFragments(sql`reported_at`, sql`defects.id`, page);
  // The literal status condition lets the planner use the partial index.
  return sql`
    SELECT defects.id, ${columns}, ${UNIT_SUMMARY}, description, status, resolution_note AS "resolutionNote",
           ${selectUserName(sql`reported_by`)} AS "reportedByName"
    FROM defects JOIN units ON units.id = defects.unit_id
    WHERE is_blocking AND status <> 'Closed' AND status = ANY(${getActionableDefectStatuses(user)})
      AND ${buildListedUnitCondition(user)} AND ${range}`;
}

/** A shared document is one row, with the first of its units that meets `unitCondition`. */
function selectDocuments({ condition, unitCondition, timeColumn, page }) {
  const { columns, range } = buildPageFragments(timeColumn, sql`documents.id`, page);
  return sql`
    SELECT documents.id, ${columns}, ${UNIT_SUMMARY}, units.unit_count AS "unitCount", type, file_name AS "fileName",
           reject_reason AS "rejectReason", ${selectUserName(sql`uploaded_by`)} AS "uploadedByName"
    FROM documents, LATERAL (
      SELECT id, serial, model, stage, site_id, assigned_engineer_id, count(*) OVER () AS unit_count
      FROM document_units JOIN units ON units.id = unit_id
      WHERE document_id = documents.id AND ${unitCondition}
      ORDER BY serial_key
      LIMIT 1
    ) AS units
    WHERE ${condition} AND ${range}`;
}

function selectPendingDocuments({ user, ...page }) {
  const unitCondition = buildListedUnitCondition(user);
  return selectDocuments({ condition: sql`status = 'Pending'`, unitCondition, timeColumn: sql`uploaded_at`, page });
}

function selectRejectedDocuments({ user, ...page }) {
  const condition = sql`status = 'Rejected' AND uploaded_by = ${user.id}`;
  // Any later handover replaces a handover.
  const unitCondition = sql`${buildListedUnitCondition(user)} AND NOT EXISTS (
    SELECT FROM document_units AS links JOIN documents AS later ON later.id = links.document_id
    WHERE links.unit_id = units.id AND later.sequence > documents.sequence
      AND (later.replaces_document_id = documents.id OR (later.type = 'Handover' AND documents.type = 'Handover'))
  )`;
  return selectDocuments({ condition, unitCondition, timeColumn: sql`reviewed_at`, page });
}

/** `today` is the user's calendar date, and defaults to the date in UTC. */
function selectOverdueShipments({ user, today = new Date().toISOString().slice(0, 10), ...page }) {
  const etaTime = sql`(eta::timestamp AT TIME ZONE 'UTC')`;
  const { columns, range } = buildPageFragments(etaTime, sql`shipments.id`, page);
  return sql`
    SELECT ${selectShipmentColumns(user)}, ${columns}
    FROM shipments
    WHERE status = ANY(${ACTIVE_SHIPMENT_STATUSES}) AND ${etaTime} < ${`${today}T00:00Z`} AND ${range}`;
}

/** An engineer who is deactivated or has another role counts as none. Each branch is a limited index scan. */
function selectUnassignedUnits({ user, ...page }) {
  const { columns, range } = buildPageFragments(sql`units.stage_entered_at`, sql`units.id`, page);
  const condition = sql`${buildListedUnitCondition(user)} AND stage BETWEEN 'Dispatched' AND 'Commissioning'`;
  // After IS NULL, the planner uses the order of the index only if ORDER BY names its first column.
  const withoutEngineer = sql`
    SELECT id FROM units
    WHERE ${condition} AND assigned_engineer_id IS NULL
      AND ${buildAscendingCursorCondition(sql`stage_entered_at, id`, page.cursor)}
    ORDER BY assigned_engineer_id, stage_entered_at, id
    LIMIT ${page.rowCount}`;
  return sql`
    SELECT units.id, ${columns}, ${UNIT_SUMMARY}
    FROM units
    WHERE units.id = ANY(ARRAY(
      (${withoutEngineer})
      UNION ALL
      SELECT units.id
      FROM users, LATERAL (SELECT id FROM units WHERE ${condition} AND assigned_engineer_id = users.id AND ${range}) AS units
      WHERE NOT users.active OR users.role <> 'engineer'
    )) AND ${range}`;
}

function selectOverdueUnits({ user, ...page }) {
  const { columns, range } = buildPageFragments(sql`units.stage_entered_at`, sql`units.id`, page);
  const stages = getActionableStages(user);
  // The inner condition on `stages` lets the planner use the partial indexes.
  return sql`
    SELECT units.id, ${columns}, ${UNIT_SUMMARY},
           day_limit AS "dayLimit", extract(day FROM now() - stage_entered_at) AS "dayCount"
    FROM stage_day_limits AS limits, LATERAL (
      SELECT id, serial, model, stage, site_id, assigned_engineer_id, stage_entered_at
      FROM units
      WHERE ${buildListedUnitCondition(user)} AND stage = limits.stage AND stage = ANY(${stages})
        AND stage_entered_at < now() - day_limit * interval '24 hours' AND ${range}
    ) AS units
    WHERE limits.stage = ANY(${stages}) AND ${range}`;
}

/** Returns candidates, each with the `checklistState` from which `findItemsLeftOpen` decides if it is still open. */
export function selectOpenChecklists(page) {
  const { columns, range } = buildPageFragments(sql`left_at`, sql`stage_event_id`, page);
  return sql`
    SELECT stage_event_id AS id, ${columns}, ${UNIT_SUMMARY}, open_checklists.stage, json_build_object(
      'stage', units.stage, 'archivedAt', units.archived_at,
      'checklistEntries', ${selectEntryResults(sql`entries.stage = open_checklists.stage`)},
      'stageEvents', ${selectExitEvents(sql`open_checklists.stage`)}
    ) AS "checklistState"
    FROM open_checklists JOIN units ON units.id = open_checklists.unit_id
    WHERE ${range}`;
}

/** The kinds that SQL alone decides. */
export const QUERY_BUILDERS_BY_KIND = {
  blockingDefects: selectBlockingDefects,
  rejectedDocuments: selectRejectedDocuments,
  pendingDocuments: selectPendingDocuments,
  overdueShipments: selectOverdueShipments,
  unassignedUnits: selectUnassignedUnits,
  overdueUnits: selectOverdueUnits,
};
