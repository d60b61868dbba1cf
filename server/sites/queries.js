// SQL for sites and their unit counts.
import { fillStageCounts, hasPermission, sumStageCounts } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { ALWAYS, buildListedUnitCondition, buildSearchCondition } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';

const SORT_COLUMNS = sql`lower(sites.name), sites.id`;

/** The relation `counts (site_id, stage, unit_count, capacity_kwh)` over the units in the scope of `user`. */
export function selectUnitCounts(user) {
  if (hasPermission(user, 'readAllUnits')) return sql`unit_counts AS counts`;
  return sql`(
    SELECT site_id, stage, count(*) AS unit_count, sum(capacity_kwh) AS capacity_kwh
    FROM units
    WHERE ${buildListedUnitCondition(user)}
    GROUP BY site_id, stage
  ) AS counts`;
}

function selectSiteColumns(user) {
  return sql`
    sites.id, sites.name, sites.region, sites.latitude, sites.longitude, to_iso_time(sites.created_at) AS "createdAt",
    (SELECT json_object_agg(stage, unit_count) FROM ${selectUnitCounts(user)} WHERE site_id = sites.id) AS "stageCounts"`;
}

function toSite(row) {
  const stageCounts = fillStageCounts(row.stageCounts);
  return { ...row, stageCounts, unitCount: sumStageCounts(stageCounts) };
}

/** An engineer's list always omits the sites where they have no unit; `hasUnits` does so for every role. */
export async function listSites(database, { user, search, hasUnits, cursor, limit }) {
  const requiresUnits = hasUnits || !hasPermission(user, 'readAllUnits');
  const unitCondition = sql`sites.id IN (SELECT site_id FROM ${selectUnitCounts(user)} WHERE unit_count > 0)`;
  const statement = sql`
    SELECT ${selectSiteColumns(user)}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM sites
    WHERE ${requiresUnits ? unitCondition : ALWAYS}
      AND (${buildSearchCondition(sql`lower(name)`, search)} OR ${buildSearchCondition(sql`lower(region)`, search)})
      AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`;
  const rows = await database.queryRows(statement, { isPrepared: !search });
  return createPage(rows.map(toSite), limit);
}

export async function findSite(database, { user, siteId }) {
  const row = await database.queryRow(sql`SELECT ${selectSiteColumns(user)} FROM sites WHERE id = ${siteId}`);
  return row && toSite(row);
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
