// SQL for sites and their unit counts.
import { fillStageCounts, hasPermission, sumStageCounts } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { ALWAYS, buildScopeCondition, buildSearchCondition } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';

const SORT_COLUMNS = sql`lower(sites.name), sites.id`;

/** The relation `counts` over the units in the scope of `user`. A site and stage has a row for each engineer. */
export function selectUnitCounts(user) {
  return sql`(
    SELECT site_id, stage, unit_count, capacity_kwh FROM unit_counts AS units WHERE ${buildScopeCondition(user)}
  ) AS counts`;
}

function selectSiteColumns(user) {
  const stageCounts = sql`
    SELECT stage, sum(unit_count) AS unit_count FROM ${selectUnitCounts(user)} WHERE site_id = sites.id GROUP BY stage`;
  return sql`
    sites.id, sites.name, sites.region, sites.latitude, sites.longitude, to_iso_time(sites.created_at) AS "createdAt",
    (SELECT json_object_agg(stage, unit_count) FROM (${stageCounts}) AS stage_counts) AS "stageCounts"`;
}

function toSite(row) {
  const stageCounts = fillStageCounts(row.stageCounts);
  return { ...row, stageCounts, unitCount: sumStageCounts(stageCounts) };
}

/** An engineer's list always omits the sites where they have no unit; `hasUnits` does so for every role. */
export function selectSitePage({ user, search, hasUnits, cursor, limit }) {
  const requiresUnits = hasUnits || !hasPermission(user, 'readAllUnits');
  const unitCondition = sql`sites.id IN (SELECT site_id FROM ${selectUnitCounts(user)})`;
  return sql`
    SELECT ${selectSiteColumns(user)}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM sites
    WHERE ${requiresUnits ? unitCondition : ALWAYS}
      AND (${buildSearchCondition(sql`lower(name)`, search)} OR ${buildSearchCondition(sql`lower(region)`, search)})
      AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`;
}

export function createSitePage(rows, limit) {
  return createPage(rows.map(toSite), limit);
}

export async function listSites(database, filters) {
  const rows = await database.queryRows(selectSitePage(filters), { isPrepared: !filters.search });
  return createSitePage(rows, filters.limit);
}

export async function findSite(database, { user, siteId }) {
  const row = await database.queryRow(sql`SELECT ${selectSiteColumns(user)} FROM sites WHERE id = ${siteId}`);
  return row && toSite(row);
}

/** Returns one `{ assignedEngineerId }` for each engineer of the site's units. */
export function listSiteAssignments(database, siteId) {
  return database.queryRows(sql`
    SELECT DISTINCT assigned_engineer_id AS "assignedEngineerId" FROM unit_counts WHERE site_id = ${siteId}`);
}

export function insertSite(transaction, { name, region, latitude, longitude }) {
  return transaction.queryRow(sql`
    INSERT INTO sites (name, region, latitude, longitude)
    VALUES (${name}, ${region}, ${latitude}, ${longitude})
    RETURNING id`);
}

export async function lockSite(transaction, siteId) {
  await transaction.queryRows(sql`SELECT FROM sites WHERE id = ${siteId} FOR NO KEY UPDATE`);
}

export async function updateSiteRow(transaction, { id, name, region, latitude, longitude }) {
  await transaction.queryRows(sql`
    UPDATE sites
    SET name = ${name}, region = ${region}, latitude = ${latitude}, longitude = ${longitude}, updated_at = now()
    WHERE id = ${id}`);
}
