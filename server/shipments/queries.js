// SQL for shipments, their units, checkpoints and receipts.
import { hasPermission } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import {
  ALWAYS,
  buildFilterCondition,
  buildScopeCondition,
  buildSearchCondition,
  selectUserName,
} from '../database/fragments.js';
import { buildDescendingCursorCondition, createPage } from '../database/pagination.js';

/**
 * The FROM and WHERE clauses for the units of a shipment that `user` may read. An archived unit is included when the
 * shipment ended before it was archived, or when one of the shipment's receipts names it.
 */
export function selectFromShipmentUnits(user, shipmentId) {
  return sql`
    FROM shipment_units JOIN units ON units.id = shipment_units.unit_id
    WHERE shipment_units.shipment_id = ${shipmentId} AND ${buildScopeCondition(user)} AND (
      units.archived_at IS NULL
      OR units.archived_at >= (
        SELECT status_changed_at FROM shipments AS ended_shipments
        WHERE ended_shipments.id = shipment_units.shipment_id AND ended_shipments.status IN ('Delivered', 'Cancelled')
      )
      OR units.id = ANY(ARRAY(
        SELECT receipt_units.unit_id FROM receipts JOIN receipt_units ON receipt_units.receipt_id = receipts.id
        WHERE receipts.shipment_id = shipment_units.shipment_id
      ))
    )`;
}

export function selectShipmentColumns(user) {
  return sql`
    shipments.id, reference, origin, destination, destination_site_id AS "destinationSiteId",
    (SELECT name FROM sites WHERE sites.id = destination_site_id) AS "destinationSiteName",
    status, to_iso_time(status_changed_at) AS "statusChangedAt", eta,
    tracking_token_hash IS NOT NULL AS "hasTrackingToken",
    (SELECT count(*) ${selectFromShipmentUnits(user, sql`shipments.id`)}) AS "unitCount",
    shipments.created_by AS "createdBy", to_iso_time(shipments.created_at) AS "createdAt",
    to_iso_time(shipments.updated_at) AS "updatedAt"`;
}

/** The condition on `shipments` for those that `user` may read. */
function buildShipmentScopeCondition(user) {
  if (hasPermission(user, 'readAllUnits')) return ALWAYS;
  // The subqueries make the plan start from the user's units. As a join, it can test every shipment in turn.
  return sql`shipments.id = ANY(ARRAY(
    SELECT DISTINCT shipment_id FROM shipment_units
    WHERE unit_id = ANY(ARRAY(SELECT id FROM units WHERE ${buildScopeCondition(user)}))
  )) AND (SELECT EXISTS (SELECT ${selectFromShipmentUnits(user, sql`shipments.id`)}))`;
}

export const CHECKPOINT_COLUMNS = sql`
  checkpoints.id, checkpoints.shipment_id AS "shipmentId", location, latitude, longitude, note, checkpoints.status,
  by_user_id AS "byUserId", ${selectUserName(sql`by_user_id`)} AS "byUserName",
  to_iso_time(checkpoints.at) AS at, to_iso_time(recorded_at) AS "recordedAt"`;

export function selectUnitShipments(unitId) {
  return sql`
    SELECT shipments.id, reference, origin, destination, status, eta
    FROM shipment_units JOIN shipments ON shipments.id = shipment_units.shipment_id
    WHERE shipment_units.unit_id = ${unitId}
    ORDER BY shipments.sequence DESC`;
}

export async function listShipments(database, { user, status, search, cursor, limit }) {
  const statement = sql`
    SELECT ${selectShipmentColumns(user)}, json_build_array(sequence) AS cursor
    FROM shipments
    WHERE ${buildShipmentScopeCondition(user)}
      AND ${buildFilterCondition(sql`status`, status)}
      AND ${buildSearchCondition(sql`shipments.search_text`, search)}
      AND ${buildDescendingCursorCondition(sql`sequence`, cursor)}
    ORDER BY sequence DESC
    LIMIT ${limit + 1}`;
  return createPage(await database.queryRows(statement, { isPrepared: !search }), limit);
}

export function findShipment(database, { user, shipmentId }) {
  return database.queryRow(sql`SELECT ${selectShipmentColumns(user)} FROM shipments WHERE id = ${shipmentId}`);
}

/** Returns the id and the engineer of every unit of the shipment that is not archived, whatever the user's scope. */
export function listShipmentMembers(database, shipmentId) {
  return database.queryRows(sql`
    SELECT units.id, units.assigned_engineer_id AS "assignedEngineerId"
    FROM shipment_units JOIN units ON units.id = shipment_units.unit_id
    WHERE shipment_units.shipment_id = ${shipmentId} AND units.archived_at IS NULL`);
}

/** Returns the id and the engineer of each of `unitIds` that the shipment holds or has carried, archived or not. */
export function listCarriedUnits(database, { shipmentId, unitIds }) {
  return database.queryRows(sql`
    SELECT id, assigned_engineer_id AS "assignedEngineerId" FROM units
    WHERE id = ANY(${unitIds}) AND id IN (SELECT unit_id FROM shipment_units WHERE shipment_id = ${shipmentId})`);
}

/** Returns `{ shipmentId, members }` for each shipment that holds or has carried any of `units`. */
export function listShipmentsOfUnits(database, units) {
  return database.queryRows(sql`
    SELECT shipment_units.shipment_id AS "shipmentId",
           json_agg(json_build_object('assignedEngineerId', units.assigned_engineer_id)) AS members
    FROM shipment_units JOIN units ON units.id = shipment_units.unit_id
    WHERE shipment_units.unit_id = ANY(${units.map(({ id }) => id)})
    GROUP BY shipment_units.shipment_id`);
}

/** A transaction locks the shipment before it locks any of its units. */
export async function lockShipmentRow(transaction, shipmentId) {
  await transaction.queryRows(sql`SELECT FROM shipments WHERE id = ${shipmentId} FOR NO KEY UPDATE`);
}

export function insertShipment(transaction, { reference, origin, destination, destinationSiteId, eta, createdBy }) {
  return transaction.queryRow(sql`
    INSERT INTO shipments (reference, origin, destination, destination_site_id, eta, created_by)
    VALUES (${reference}, ${origin}, ${destination}, ${destinationSiteId}, ${eta}, ${createdBy})
    RETURNING id`);
}

export async function updateShipmentFields(
  transaction,
  { id, reference, origin, destination, destinationSiteId, eta },
) {
  await transaction.queryRows(sql`
    UPDATE shipments
    SET reference = ${reference}, origin = ${origin}, destination = ${destination},
        destination_site_id = ${destinationSiteId}, eta = ${eta}
    WHERE id = ${id}`);
}

export async function updateShipmentTimestamp(transaction, shipmentId) {
  await transaction.queryRows(sql`UPDATE shipments SET updated_at = clock_timestamp() WHERE id = ${shipmentId}`);
}

export async function insertStatusChange(transaction, { shipmentId, status, byUserId, at }) {
  await transaction.queryRows(sql`
    WITH inserted_event AS (
      INSERT INTO shipment_status_events (shipment_id, status, by_user_id, at)
      VALUES (${shipmentId}, ${status}, ${byUserId}, ${at})
    )
    UPDATE shipments SET status = ${status}, status_changed_at = ${at} WHERE id = ${shipmentId}`);
}

export async function insertMemberships(transaction, shipmentId, units) {
  await transaction.queryRows(sql`
    INSERT INTO shipment_units (shipment_id, unit_id)
    SELECT ${shipmentId}, unnest(${units.map(({ id }) => id)}::uuid[])
    ON CONFLICT DO NOTHING`);
}

/** Removes `units` from the Planned shipments that hold them. Other shipments keep their memberships. */
export async function deletePlannedMemberships(transaction, units) {
  await transaction.queryRows(sql`
    DELETE FROM shipment_units USING shipments
    WHERE unit_id = ANY(${units.map(({ id }) => id)}) AND shipments.id = shipment_id AND shipments.status = 'Planned'`);
}

export function insertCheckpoint(transaction, checkpoint) {
  const { id, shipmentId, location, latitude, longitude, note, status, byUserId, at } = checkpoint;
  return transaction.queryRow(sql`
    INSERT INTO checkpoints (id, shipment_id, location, latitude, longitude, note, status, by_user_id, at)
    VALUES (${id}, ${shipmentId}, ${location}, ${latitude}, ${longitude}, ${note}, ${status}, ${byUserId}, ${at})
    RETURNING ${CHECKPOINT_COLUMNS}`);
}
