// SQL for the records that a phone stores before it loses its connection.
import { ACTIVE_SHIPMENT_STATUSES, hasPermission } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { ALWAYS, buildListedUnitCondition, selectJsonRows } from '../database/fragments.js';
import { selectShipmentVersion } from '../shipments/detailQueries.js';
import { buildShipmentScopeCondition } from '../shipments/queries.js';
import { UNIT_DETAIL_COLUMNS, UNIT_VERSION } from '../units/detailQueries.js';

/**
 * Returns the id and version of each record to store: the user's active shipments, and an engineer's assigned units
 * or, for other roles, the units of those shipments. Units with work left come first.
 */
export function getOfflineManifest(database, { user }) {
  const units = sql`
    SELECT id, ${UNIT_VERSION} AS version
    FROM units
    WHERE ${buildListedUnitCondition(user)}
      AND ${hasPermission(user, 'readAllUnits') ? sql`shipment_id IS NOT NULL` : ALWAYS}
    ORDER BY stage = 'ActiveOperation', updated_at DESC`;
  const shipments = sql`
    SELECT id, ${selectShipmentVersion(user)} AS version
    FROM shipments
    WHERE status = ANY(${ACTIVE_SHIPMENT_STATUSES}) AND ${buildShipmentScopeCondition(user)}
    ORDER BY sequence DESC`;
  return database.queryRow(sql`SELECT ${selectJsonRows(units)} AS units, ${selectJsonRows(shipments)} AS shipments`);
}

/** Returns the details of those of `unitIds` that are in the user's lists. */
export async function listOfflineUnits(database, { user, unitIds }) {
  const items = await database.queryRows(sql`
    SELECT ${UNIT_DETAIL_COLUMNS} FROM units
    WHERE units.id = ANY(${unitIds}) AND ${buildListedUnitCondition(user)}`);
  return { items, nextCursor: null };
}
