// SQL that stores a receipt, and reads the units that it is compared with.
import sql from 'sql-template-tag';
import { selectFromShipmentUnits } from './queries.js';

export function listScannedUnits(database, { shipmentId, unitIds }) {
  return database.queryRows(sql`
    SELECT id, serial, assigned_engineer_id AS "assignedEngineerId", updated_at AS "updatedAt",
           EXISTS (SELECT FROM shipment_units WHERE shipment_id = ${shipmentId} AND unit_id = units.id) AS "isCarried"
    FROM units
    WHERE id = ANY(${unitIds})
    ORDER BY serial_key`);
}

/** Returns the shipment's units that `user` may read. */
export function listExpectedUnits(database, { user, shipmentId }) {
  return database.queryRows(sql`
    SELECT units.id, units.serial, units.qr_code AS "qrCode" ${selectFromShipmentUnits(user, shipmentId)}`);
}

/** Returns `{ unitId, previousEngineerId, at }` for each assignment of `unitIds`, oldest first. */
export function listAssignments(database, unitIds) {
  return database.queryRows(sql`
    SELECT unit_id AS "unitId", old_values ->> 'assignedEngineerId' AS "previousEngineerId", recorded_at AS at
    FROM audit_records
    WHERE unit_id = ANY(${unitIds}) AND action = 'unit.assign'
    ORDER BY id`);
}

export async function insertReceipt(transaction, receipt) {
  const { id, shipmentId, expectedUnitIds, receivedUnitIds, unexpectedCodes, byUserId, at } = receipt;
  await transaction.queryRows(sql`
    WITH inserted_receipt AS (
      INSERT INTO receipts (id, shipment_id, unexpected_codes, by_user_id, at)
      VALUES (${id}, ${shipmentId}, ${unexpectedCodes}, ${byUserId}, ${at})
    )
    INSERT INTO receipt_units (receipt_id, unit_id, is_received)
    SELECT ${id}, unit_id, unit_id = ANY(${receivedUnitIds})
    FROM (SELECT unnest(${expectedUnitIds}::uuid[]) UNION SELECT unnest(${receivedUnitIds}::uuid[])) AS ids (unit_id)`);
}
