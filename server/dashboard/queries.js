// SQL for the dashboard's totals.
import sql from 'sql-template-tag';
import { selectUnitCounts } from '../sites/queries.js';

export function listStageTotals(database, user) {
  return database.queryRows(sql`
    SELECT stage, sum(unit_count) AS "unitCount", sum(capacity_kwh) AS "capacityKwh"
    FROM ${selectUnitCounts(user)}
    GROUP BY stage`);
}
