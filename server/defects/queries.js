// SQL for defects.
import sql from 'sql-template-tag';
import { selectUserName } from '../database/fragments.js';
import { selectPhotoUrls } from '../photos/queries.js';

const DEFECT_COLUMNS = sql`
  defects.id, defects.unit_id AS "unitId", item_id AS "itemId", description, is_blocking AS "isBlocking", status,
  ${selectPhotoUrls(sql`defect_id = defects.id`)} AS "photoUrls",
  reported_by AS "reportedBy", ${selectUserName(sql`reported_by`)} AS "reportedByName",
  to_iso_time(reported_at) AS "reportedAt",
  resolved_by AS "resolvedBy", ${selectUserName(sql`resolved_by`)} AS "resolvedByName",
  to_iso_time(resolved_at) AS "resolvedAt", resolution_note AS "resolutionNote",
  closed_by AS "closedBy", ${selectUserName(sql`closed_by`)} AS "closedByName", to_iso_time(closed_at) AS "closedAt"`;

export function selectDefects(condition) {
  return sql`SELECT ${DEFECT_COLUMNS} FROM defects WHERE ${condition} ORDER BY defects.sequence`;
}

export function findDefect(database, defectId) {
  return database.queryRow(selectDefects(sql`defects.id = ${defectId}`));
}

/** Returns `{ recordedAt }` for the last time that `defect` was reopened, or undefined. */
export function findLastReopening(database, { id, unitId }) {
  return database.queryRow(sql`
    SELECT recorded_at AS "recordedAt" FROM audit_records
    WHERE unit_id = ${unitId} AND record_id = ${id} AND action = 'defect.update' AND new_values ->> 'status' = 'Open'
    ORDER BY recorded_at DESC
    LIMIT 1`);
}

export function insertDefect(transaction, { id, unitId, itemId, description, isBlocking, reportedBy, at }) {
  return transaction.queryRow(sql`
    INSERT INTO defects (id, unit_id, item_id, description, is_blocking, reported_by, reported_at)
    VALUES (${id}, ${unitId}, ${itemId}, ${description}, ${isBlocking}, ${reportedBy}, ${at})
    RETURNING ${DEFECT_COLUMNS}`);
}

export function updateDefectRow(transaction, defect) {
  return transaction.queryRow(sql`
    UPDATE defects
    SET status = ${defect.status}, resolution_note = ${defect.resolutionNote},
        resolved_by = ${defect.resolvedBy}, resolved_at = ${defect.resolvedAt},
        closed_by = ${defect.closedBy}, closed_at = ${defect.closedAt}
    WHERE id = ${defect.id}
    RETURNING ${DEFECT_COLUMNS}`);
}
