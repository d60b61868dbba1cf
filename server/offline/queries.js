// SQL for the records that a phone stores before it loses its connection.
import { ACTIVE_SHIPMENT_STATUSES, hasPermission, MAX_OFFLINE_SHIPMENT_COUNT } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { ALWAYS, buildListedUnitCondition, selectJsonRows } from '../database/fragments.js';
import { aggregateVersions, selectShipmentVersion } from '../shipments/detailQueries.js';
import { UNIT_DETAIL_COLUMNS, UNIT_VERSION } from '../units/detailQueries.js';

// The limit bounds the manifest of a large fleet, which a phone could neither store nor keep current.
const RECENT_SHIPMENT_IDS = sql`ARRAY(
  SELECT id FROM shipments
  WHERE status = ANY(${ACTIVE_SHIPMENT_STATUSES})
  ORDER BY updated_at DESC, sequence DESC
  LIMIT ${MAX_OFFLINE_SHIPMENT_COUNT}
)`;

/**
 * Returns the id and version of each record to store: an engineer's assigned units and their active shipments or, for
 * other roles, the active shipments that changed last and their units. Units with work left come first.
 */
export function getOfflineManifest(database, { user }) {
  const canReadAllUnits = hasPermission(user, 'readAllUnits');
  const units = sql`SELECT id, version FROM manifest_units ORDER BY stage = 'ActiveOperation', updated_at DESC`;
  // An active shipment's units are those that name it, so their versions are computed once for both lists.
  const shipments = sql`
    SELECT id, ${selectShipmentVersion(sql`unit_versions`)} AS version
    FROM shipments
    LEFT JOIN (
      SELECT shipment_id, ${aggregateVersions(sql`version`)} AS unit_versions
      FROM manifest_units AS units
      GROUP BY shipment_id
    ) AS loads ON loads.shipment_id = shipments.id
    WHERE ${canReadAllUnits ? sql`id = ANY(${RECENT_SHIPMENT_IDS})` : sql`unit_versions IS NOT NULL`}
    ORDER BY sequence DESC`;
  return database.queryRow(sql`
    WITH manifest_units AS (
      SELECT id, shipment_id, stage, updated_at, ${UNIT_VERSION} AS version
      FROM units
      WHERE ${buildListedUnitCondition(user)}
        AND ${canReadAllUnits ? sql`shipment_id = ANY(${RECENT_SHIPMENT_IDS})` : ALWAYS}
    )
    SELECT ${selectJsonRows(units)} AS units, ${selectJsonRows(shipments)} AS shipments`);
}

/** Returns the details of those of `unitIds` that are in the user's lists. */
export async function listOfflineUnits(database, { user, unitIds }) {
  const items = await database.queryRows(sql`
    SELECT ${UNIT_DETAIL_COLUMNS} FROM units
    WHERE units.id = ANY(${unitIds}) AND ${buildListedUnitCondition(user)}`);
  return { items, nextCursor: null };
}
