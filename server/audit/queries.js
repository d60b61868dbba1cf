// SQL for the audit trail.
import sql from 'sql-template-tag';
import { selectUserName } from '../database/fragments.js';
import { buildDescendingCursorCondition, createPage } from '../database/pagination.js';

/**
 * Inserts `records`, each `{ action, recordId, unitId?, subject?, oldValues?, newValues }`.
 * A record whose `newValues` is empty describes no change and is omitted.
 */
export async function insertAuditRecords(transaction, user, records) {
  const changeRecords = records.filter(({ newValues }) => Object.keys(newValues).length > 0);
  if (changeRecords.length === 0) return;

  await transaction.queryRows(sql`
    INSERT INTO audit_records (action, record_id, unit_id, subject, old_values, new_values, by_user_id)
    SELECT action, "recordId", "unitId", subject, coalesce("oldValues", '{}'), "newValues", ${user.id}
    FROM json_to_recordset(${JSON.stringify(changeRecords)})
      AS record (action text, "recordId" uuid, "unitId" uuid, subject text, "oldValues" jsonb, "newValues" jsonb)`);
}

/** Returns the changes to one record, oldest first. `unitId` is omitted for a record that belongs to no unit. */
export function listRecordChanges(database, { unitId, recordId }) {
  return database.queryRows(sql`
    SELECT old_values AS "oldValues", new_values AS "newValues", by_user_id AS "byUserId",
           to_iso_time(recorded_at) AS "recordedAt"
    FROM audit_records
    WHERE ${unitId ? sql`unit_id = ${unitId}` : sql`unit_id IS NULL`} AND record_id = ${recordId}
    ORDER BY id`);
}

async function listAuditRecords(database, condition, { cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT id, action, record_id AS "recordId", subject, old_values AS "oldValues", new_values AS "newValues",
           by_user_id AS "byUserId", ${selectUserName(sql`by_user_id`)} AS "byUserName",
           to_iso_time(recorded_at) AS "recordedAt", json_build_array(id) AS cursor
    FROM audit_records
    WHERE ${condition} AND ${buildDescendingCursorCondition(sql`id`, cursor)}
    ORDER BY id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listUnitAuditRecords(database, { unitId, ...page }) {
  return listAuditRecords(database, sql`unit_id = ${unitId}`, page);
}

export function listUserAuditRecords(database, { userId, ...page }) {
  return listAuditRecords(database, sql`unit_id IS NULL AND record_id = ${userId}`, page);
}
