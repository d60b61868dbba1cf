// SQL for the filtered, searchable list of units.
import { hasPermission } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { buildFilterCondition, buildScopeCondition } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';
import { UNIT_COLUMNS } from './queries.js';
import { buildFleetSearchCondition, buildUnitMatchCondition, SORT_COLUMNS } from './searchQueries.js';

function buildListCondition({ user, stage, siteId, assignedEngineerId, archived, cursor }) {
  return sql`
    ${archived ? sql`units.archived_at IS NOT NULL` : sql`units.archived_at IS NULL`}
    AND ${buildScopeCondition(user)}
    AND ${buildFilterCondition(sql`units.stage`, stage)}
    AND ${buildFilterCondition(sql`units.site_id`, siteId)}
    AND ${buildFilterCondition(sql`units.assigned_engineer_id`, assignedEngineerId)}
    AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}`;
}

function buildResultCondition(filters, search, rowCount) {
  const listCondition = buildListCondition(filters);
  if (!search) return listCondition;

  const { user, siteId, assignedEngineerId, archived } = filters;
  const isShortList = siteId || assignedEngineerId || archived || !hasPermission(user, 'readAllUnits');
  if (isShortList) return sql`${listCondition} AND ${buildUnitMatchCondition(search)}`;
  return buildFleetSearchCondition(search, { listCondition, rowCount });
}

export async function listUnits(database, { search, limit, ...filters }) {
  const statement = sql`
    SELECT ${UNIT_COLUMNS}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM units
    WHERE ${buildResultCondition(filters, search, limit + 1)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`;
  return createPage(await database.queryRows(statement, { isPrepared: !search }), limit);
}
