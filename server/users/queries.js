// SQL for users.
import sql from 'sql-template-tag';
import { ALWAYS, buildFilterCondition, buildSearchCondition } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';

export const USER_COLUMNS = sql`
  users.id, users.email, users.name, users.role, users.active,
  to_iso_time(users.created_at) AS "createdAt", to_iso_time(users.last_active_at) AS "lastActiveAt"`;

const OPEN_ASSIGNMENT_COUNT = sql`(
  SELECT coalesce(sum(unit_count), 0) FROM unit_counts
  WHERE assigned_engineer_id = users.id AND stage <> 'ActiveOperation'
) AS "openAssignmentCount"`;

const SORT_COLUMNS = sql`lower(users.name), users.id`;

export function findUser(database, userId) {
  return database.queryRow(sql`SELECT ${USER_COLUMNS}, ${OPEN_ASSIGNMENT_COUNT} FROM users WHERE id = ${userId}`);
}

export function findActiveUserByEmail(database, email) {
  return database.queryRow(sql`SELECT ${USER_COLUMNS} FROM users WHERE lower(email) = lower(${email}) AND active`);
}

export async function listUserPage(database, { search, role, active, isLimitedToEngineers, cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${USER_COLUMNS}, ${OPEN_ASSIGNMENT_COUNT}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM users
    WHERE ${isLimitedToEngineers ? sql`role = 'engineer' AND active` : ALWAYS}
      AND ${buildFilterCondition(sql`role`, role)}
      AND ${buildFilterCondition(sql`active`, active)}
      AND ${buildSearchCondition(sql`lower(name || ' ' || email)`, search)}
      AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function insertUser(transaction, { email, name, role }) {
  return transaction.queryRow(sql`
    INSERT INTO users (email, name, role) VALUES (${email}, ${name}, ${role}) RETURNING ${USER_COLUMNS}`);
}

/** Serializes changes to users until the transaction ends, so that two admins cannot demote each other at once. */
export async function lockUserChanges(transaction) {
  await transaction.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('user_changes'))`);
}

export function updateUserRow(transaction, { id, name, role, active }) {
  return transaction.queryRow(sql`
    UPDATE users SET name = ${name}, role = ${role}, active = ${active}
    WHERE id = ${id}
    RETURNING ${USER_COLUMNS}, ${OPEN_ASSIGNMENT_COUNT}`);
}

export async function hasActiveAdmin(transaction) {
  const row = await transaction.queryRow(sql`SELECT EXISTS (SELECT FROM users WHERE role = 'admin' AND active)`);
  return row.exists;
}
