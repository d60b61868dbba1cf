// SQL for a shipment detail: the shipment with its units, timeline, receipts and route, within the user's scope.
import { hasPermission } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { selectJsonRow, selectJsonRows, selectUserName } from '../database/fragments.js';
import { selectLatestPosition, selectRoute } from '../tracking/queries.js';
import { UNIT_VERSION } from '../units/detailQueries.js';
import { UNIT_COLUMNS } from '../units/queries.js';
import { CHECKPOINT_COLUMNS, selectFromShipmentUnits, selectShipmentColumns } from './queries.js';

const SHIPMENT_ID = sql`shipments.id`;

const CHECKPOINTS = sql`
  SELECT ${CHECKPOINT_COLUMNS} FROM checkpoints
  WHERE shipment_id = ${SHIPMENT_ID}
  ORDER BY checkpoints.at, recorded_at`;

const STATUS_EVENTS = sql`
  SELECT id, status, ${selectUserName(sql`by_user_id`)} AS "byUserName", to_iso_time(at) AS at
  FROM shipment_status_events
  WHERE shipment_id = ${SHIPMENT_ID}
  ORDER BY id`;

function selectUnits(user) {
  return sql`
    SELECT ${UNIT_COLUMNS},
           EXISTS (SELECT FROM defects WHERE unit_id = units.id AND is_blocking AND status = 'Open') AS "hasBlockingDefect"
    ${selectFromShipmentUnits(user, SHIPMENT_ID)}
    ORDER BY units.serial_key`;
}

/** Each id is one of the shipment's `units`, where the app finds its serial. */
function selectReceiptUnitIds(user, isReceived) {
  return sql`ARRAY(
    SELECT units.id ${selectFromShipmentUnits(user, sql`receipts.shipment_id`)}
      AND units.id IN (SELECT unit_id FROM receipt_units WHERE receipt_id = receipts.id AND is_received = ${isReceived})
    ORDER BY units.serial_key
  )`;
}

/** Unexpected codes can name any unit, so an engineer sees only those that they scanned themselves. */
function selectReceipts(user, condition) {
  return sql`
    SELECT receipts.id, receipts.shipment_id AS "shipmentId",
           ${selectReceiptUnitIds(user, true)} AS "receivedUnitIds",
           ${selectReceiptUnitIds(user, false)} AS "missingUnitIds",
           CASE WHEN ${hasPermission(user, 'readAllUnits')} OR by_user_id = ${user.id}
                THEN unexpected_codes ELSE '{}' END AS "unexpectedCodes",
           by_user_id AS "byUserId", ${selectUserName(sql`by_user_id`)} AS "byUserName", to_iso_time(at) AS at
    FROM receipts
    WHERE ${condition}
    ORDER BY receipts.at`;
}

export function findReceipt(database, { user, receiptId }) {
  return database.queryRow(selectReceipts(user, sql`receipts.id = ${receiptId}`));
}

export function findShipmentDetail(database, { user, shipmentId }) {
  // The offline manifest computes the same version, and reads no archived unit.
  const unitVersions = sql`(
    SELECT ${aggregateVersions(UNIT_VERSION)} ${selectFromShipmentUnits(user, SHIPMENT_ID)} AND units.archived_at IS NULL
  )`;
  return database.queryRow(sql`
    SELECT ${selectShipmentColumns(user)},
           ${selectJsonRows(selectUnits(user))} AS units,
           ${selectJsonRows(CHECKPOINTS)} AS checkpoints,
           ${selectJsonRows(STATUS_EVENTS)} AS "statusEvents",
           ${selectJsonRows(selectReceipts(user, sql`receipts.shipment_id = ${SHIPMENT_ID}`))} AS receipts,
           ${selectJsonRow(selectLatestPosition(SHIPMENT_ID))} AS "latestPosition",
           ${selectJsonRows(selectRoute(SHIPMENT_ID))} AS route,
           ${selectShipmentVersion(unitVersions)} AS version
    FROM shipments
    WHERE id = ${shipmentId}`);
}

export function aggregateVersions(unitVersion) {
  return sql`string_agg(${unitVersion}, ',' ORDER BY units.id)`;
}

/**
 * Changes whenever the shipment, one of its units or a site of either does. A phone compares it with its copy's.
 * `unitVersions` is `aggregateVersions` over the shipment's units in the user's scope.
 */
export function selectShipmentVersion(unitVersions) {
  return sql`md5(concat(
    shipments.updated_at,
    (SELECT updated_at FROM sites WHERE sites.id = shipments.destination_site_id),
    ${unitVersions}
  ))`;
}
