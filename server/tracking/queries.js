// SQL for a shipment's positions and its tracking token.
import sql from 'sql-template-tag';
import { buildDescendingCursorCondition, createPage } from '../database/pagination.js';

const ROUTE_SEGMENT_COUNT = sql`200`;
const POSITION_COLUMNS = sql`latitude, longitude, to_iso_time(captured_at) AS "capturedAt"`;

export function selectLatestPosition(shipmentId) {
  return sql`SELECT ${POSITION_COLUMNS} FROM positions WHERE shipment_id = ${shipmentId} ORDER BY captured_at DESC LIMIT 1`;
}

/** Samples the positions at even times, one index lookup each, so the cost does not grow with their number. */
export function selectRoute(shipmentId) {
  return sql`
    SELECT DISTINCT ON (captured_at) ${POSITION_COLUMNS}
    FROM (
      SELECT min(captured_at) AS first_time, max(captured_at) AS last_time
      FROM positions WHERE shipment_id = ${shipmentId}
    ) AS period
    CROSS JOIN generate_series(0, ${ROUTE_SEGMENT_COUNT}) AS sample_index
    CROSS JOIN LATERAL (
      SELECT latitude, longitude, captured_at FROM positions
      WHERE shipment_id = ${shipmentId}
        AND captured_at >= first_time
          + make_interval(secs => extract(epoch FROM last_time - first_time) * sample_index / ${ROUTE_SEGMENT_COUNT})
      ORDER BY captured_at
      LIMIT 1
    ) AS sample
    WHERE first_time IS NOT NULL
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
