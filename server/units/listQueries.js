// SQL for the filtered, searchable list of units.
import sql from 'sql-template-tag';
import { buildFilterCondition, buildScopeCondition, buildSearchCondition } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';
import { UNIT_COLUMNS } from './queries.js';

// Archived units can share a serial, so the id completes the sort key.
const SORT_COLUMNS = sql`units.serial_key, units.id`;

function buildListCondition({ user, stage, siteId, assignedEngineerId, archived, cursor }) {
  return sql`
    ${archived ? sql`units.archived_at IS NOT NULL` : sql`units.archived_at IS NULL`}
    AND ${buildScopeCondition(user)}
    AND ${buildFilterCondition(sql`units.stage`, stage)}
    AND ${buildFilterCondition(sql`units.site_id`, siteId)}
    AND ${buildFilterCondition(sql`units.assigned_engineer_id`, assignedEngineerId)}
    AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}`;
}

/** An OR across units and sites can use no index, so each is searched in its own limited branch. */
function buildSearchResultCondition(listCondition, search, rowCount) {
  return sql`units.id = ANY(ARRAY(
    (SELECT units.id FROM units
     WHERE ${listCondition} AND ${buildSearchCondition(sql`units.search_text`, search)}
     ORDER BY ${SORT_COLUMNS} LIMIT ${rowCount})
    UNION ALL
    (SELECT units.id FROM units JOIN sites ON sites.id = units.site_id
     WHERE ${listCondition} AND ${buildSearchCondition(sql`lower(sites.name)`, search)}
     ORDER BY ${SORT_COLUMNS} LIMIT ${rowCount})
  ))`;
}

export async function listUnits(database, { search, limit, ...filters }) {
  const listCondition = buildListCondition(filters);
  const statement = sql`
    SELECT ${UNIT_COLUMNS}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM units
    WHERE ${search ? buildSearchResultCondition(listCondition, search, limit + 1) : listCondition}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`;
  return createPage(await database.queryRows(statement, { isPrepared: !search }), limit);
}
