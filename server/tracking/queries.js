// SQL for a shipment's positions and its tracking token.
import sql from 'sql-template-tag';
import { buildDescendingCursorCondition, createPage } from '../database/pagination.js';

const ROUTE_SAMPLE_SIZE = sql`300`;
const POSITION_COLUMNS = sql`latitude, longitude, to_iso_time(captured_at) AS "capturedAt"`;

export function selectLatestPosition(shipmentId) {
  return sql`SELECT ${POSITION_COLUMNS} FROM positions WHERE shipment_id = ${shipmentId} ORDER BY captured_at DESC LIMIT 1`;
}

/** The first and last positions, and a sample of the others. Each is an index scan, so the cost is bounded. */
export function selectRoute(shipmentId) {
  const positions = sql`SELECT latitude, longitude, captured_at FROM positions WHERE shipment_id = ${shipmentId}`;
  return sql`
    SELECT ${POSITION_COLUMNS}
    FROM (
      (${positions} ORDER BY captured_at LIMIT 1)
      UNION (${positions} ORDER BY captured_at DESC LIMIT 1)
      UNION (${positions} ORDER BY sample_rank LIMIT ${ROUTE_SAMPLE_SIZE})
    ) AS sample
    ORDER BY captured_at`;
}

export async function listPositionPage(database, { shipmentId, cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${POSITION_COLUMNS}, json_build_array(to_iso_time(captured_at)) AS cursor
    FROM positions
    WHERE shipment_id = ${shipmentId} AND ${buildDescendingCursorCondition(sql`captured_at`, cursor)}
    ORDER BY captured_at DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/** A tracker that repeats a report replaces the position with the same time. */
export function upsertPosition(transaction, { shipmentId, latitude, longitude, capturedAt }) {
  return transaction.queryRow(sql`
    INSERT INTO positions (shipment_id, captured_at, latitude, longitude)
    VALUES (${shipmentId}, ${capturedAt}, ${latitude}, ${longitude})
    ON CONFLICT (shipment_id, captured_at) DO UPDATE SET latitude = excluded.latitude, longitude = excluded.longitude
    RETURNING ${POSITION_COLUMNS}`);
}

export function findShipmentByTokenHash(database, tokenHash) {
  return database.queryRow(sql`SELECT id, status FROM shipments WHERE tracking_token_hash = ${tokenHash}`);
}

export async function updateTokenHash(transaction, shipmentId, tokenHash) {
  await transaction.queryRows(sql`UPDATE shipments SET tracking_token_hash = ${tokenHash} WHERE id = ${shipmentId}`);
}
