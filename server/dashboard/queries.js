// SQL for the dashboard's totals and first sites.
import { hasPermission } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { selectJsonRows } from '../database/fragments.js';
import { createSitePage, selectSitePage, selectUnitCounts } from '../sites/queries.js';

/** Returns `{ totals, sitePage }`, from one statement. */
export async function loadDashboardState(database, { user, limit }) {
  const totals = sql`
    SELECT stage, sum(unit_count) AS "unitCount", sum(capacity_kwh) AS "capacityKwh"
    FROM ${hasPermission(user, 'readAllUnits') ? sql`stage_totals` : selectUnitCounts(user)}
    GROUP BY stage`;
  const sites = selectSitePage({ user, hasUnits: true, limit });
  const row = await database.queryRow(
    sql`SELECT ${selectJsonRows(totals)} AS totals, ${selectJsonRows(sites)} AS sites`,
  );
  return { totals: row.totals, sitePage: createSitePage(row.sites, limit) };
}
