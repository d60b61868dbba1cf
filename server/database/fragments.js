// SQL fragments that the queries of several resources share.
import { hasPermission } from '@cellhaul/domain';
import sql from 'sql-template-tag';

export const ALWAYS = sql`TRUE`;

/** The condition on `units` that limits a query to the scope of `user`: an engineer's is the assigned units. */
export function buildScopeCondition(user) {
  return hasPermission(user, 'readAllUnits') ? ALWAYS : sql`units.assigned_engineer_id = ${user.id}`;
}

/** The condition on `units` for the units that the lists and counts of `user` include. */
export function buildListedUnitCondition(user) {
  return sql`units.archived_at IS NULL AND ${buildScopeCondition(user)}`;
}

/** The condition `column = value`, or TRUE when `value` is undefined. */
export function buildFilterCondition(column, value) {
  return value === undefined ? ALWAYS : sql`${column} = ${value}`;
}

/** The condition that `lowerCaseColumn` contains `search` literally, in any case; TRUE for an empty `search`. */
export function buildSearchCondition(lowerCaseColumn, search) {
  if (!search) return ALWAYS;
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${lowerCaseColumn} LIKE lower(${pattern})`;
}

/** An expression for the rows of `query`, in order, as a JSON array. */
export function selectJsonRows(query) {
  return sql`(SELECT coalesce(json_agg(json_row), '[]') FROM (${query}) AS json_row)`;
}

/** An expression for the single row of `query` as a JSON object, or NULL. */
export function selectJsonRow(query) {
  return sql`(SELECT to_json(json_row) FROM (${query}) AS json_row)`;
}

export function selectUserName(userIdColumn) {
  return sql`(SELECT name FROM users WHERE users.id = ${userIdColumn})`;
}
