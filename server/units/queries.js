// SQL that reads, locks and writes units and their scannable codes.
import { getUnitCodeKeys } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { selectJsonRow, selectUserName } from '../database/fragments.js';
import { createRecordId } from '../database/recordIds.js';

// Names are subqueries rather than joins, so that these columns also serve in RETURNING.
export const UNIT_COLUMNS = sql`
  units.id, units.serial, units.qr_code AS "qrCode", units.model,
  units.capacity_kwh AS "capacityKwh", units.power_kw AS "powerKw", units.chemistry,
  units.manufacture_date AS "manufactureDate",
  units.site_id AS "siteId", units.site_position AS "sitePosition",
  (SELECT name FROM sites WHERE sites.id = units.site_id) AS "siteName",
  (SELECT region FROM sites WHERE sites.id = units.site_id) AS "siteRegion",
  units.stage, to_iso_time(units.stage_entered_at) AS "stageEnteredAt", units.revert_count AS "revertCount",
  units.assigned_engineer_id AS "assignedEngineerId",
  ${selectUserName(sql`units.assigned_engineer_id`)} AS "assignedEngineerName",
  units.shipment_id AS "shipmentId",
  to_iso_time(units.archived_at) AS "archivedAt", units.archive_reason AS "archiveReason",
  units.created_by AS "createdBy", to_iso_time(units.updated_at) AS "updatedAt"`;

export function findUnit(database, unitId) {
  return database.queryRow(sql`SELECT ${UNIT_COLUMNS} FROM units WHERE id = ${unitId}`);
}

export function listUnitsByCodeKeys(database, codeKeys) {
  return database.queryRows(sql`
    SELECT ${UNIT_COLUMNS} FROM units
    WHERE id = ANY(ARRAY(SELECT unit_id FROM unit_codes WHERE code_key = ANY(${codeKeys})))`);
}

/** Returns each unit whose label states one of `serialKeys` in place of its own serial, and any `statedUnit` with it. */
export function listLabelsBySerialKeys(database, serialKeys) {
  const statedUnit = sql`
    SELECT id, serial, qr_code AS "qrCode" FROM units WHERE serial_key = labels.label_serial_key AND archived_at IS NULL`;
  return database.queryRows(sql`
    SELECT id, serial, qr_code AS "qrCode", label_serial_key AS "labelSerialKey",
           ${selectJsonRow(statedUnit)} AS "statedUnit"
    FROM units AS labels
    WHERE label_serial_key = ANY(ARRAY(SELECT json_array_elements_text(${JSON.stringify(serialKeys)})))
      AND label_serial_key IS NOT NULL AND archived_at IS NULL`);
}

/** Serializes label checks until the transaction ends. A transaction takes it after its row locks. */
export async function lockLabelChecks(transaction) {
  await transaction.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('label_checks'))`);
}

/** Every write to a unit's record holds this lock. The ORDER BY gives concurrent transactions one lock order. */
export function lockUnits(transaction, unitIds) {
  return transaction.queryRows(sql`
    SELECT ${UNIT_COLUMNS} FROM units WHERE id = ANY(${unitIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Inserts `units`, which have their `id`, `qrCode` and `labelSerialKey`, each with its first stage event. */
export async function insertUnits(transaction, { units, createdBy }) {
  await transaction.queryRows(sql`
    WITH inserted_units AS (
      INSERT INTO units (id, serial, qr_code, model, capacity_kwh, power_kw, chemistry, manufacture_date,
                         site_id, site_position, label_serial_key, created_by)
      SELECT id, serial, "qrCode", model, "capacityKwh", "powerKw", chemistry, "manufactureDate",
             "siteId", "sitePosition", "labelSerialKey", ${createdBy}
      FROM json_to_recordset(${JSON.stringify(units)})
        AS unit (id uuid, serial text, "qrCode" text, model text, "capacityKwh" numeric, "powerKw" numeric,
                 chemistry text, "manufactureDate" date, "siteId" uuid, "sitePosition" text, "labelSerialKey" text)
      RETURNING id, stage, stage_entered_at, created_by
    )
    INSERT INTO stage_events (id, unit_id, to_stage, at, by_user_id)
    SELECT (${units.map(createRecordId)}::uuid[])[row_number() OVER ()], id, stage, stage_entered_at, created_by
    FROM inserted_units`);
}

/** Violates unit_codes_pkey when a code already names a unit. */
export async function insertUnitCodes(transaction, units) {
  const codes = units.flatMap((unit) => getUnitCodeKeys(unit).map((codeKey) => ({ codeKey, unitId: unit.id })));
  await transaction.queryRows(sql`
    INSERT INTO unit_codes (code_key, unit_id)
    SELECT "codeKey", "unitId"
    FROM json_to_recordset(${JSON.stringify(codes)}) AS code ("codeKey" text, "unitId" uuid)
    ORDER BY "codeKey" COLLATE "C"`);
}

/**
 * Makes the stored codes those of the edited `unit`. Violates unit_codes_pkey when a code names another unit.
 * The insertion is first, so that two edits that take each other's code fail at once rather than deadlock.
 */
export async function updateUnitCodes(transaction, unit) {
  const codeKeys = getUnitCodeKeys(unit);
  await transaction.queryRows(sql`
    INSERT INTO unit_codes (code_key, unit_id)
    SELECT new_key, ${unit.id} FROM unnest(${codeKeys}::text[]) AS new_key
    WHERE new_key NOT IN (SELECT code_key FROM unit_codes WHERE unit_id = ${unit.id})
    ORDER BY new_key COLLATE "C"`);
  await transaction.queryRows(sql`DELETE FROM unit_codes WHERE unit_id = ${unit.id} AND code_key <> ALL(${codeKeys})`);
}

export async function deleteUnitCodes(transaction, units) {
  await transaction.queryRows(sql`DELETE FROM unit_codes WHERE unit_id = ANY(${units.map(({ id }) => id)})`);
}

function updateUnitColumns(transaction, units, assignments) {
  return transaction.queryRows(sql`
    UPDATE units SET ${assignments}, updated_at = clock_timestamp()
    WHERE id = ANY(${units.map(({ id }) => id)})
    RETURNING ${UNIT_COLUMNS}`);
}

export async function updateUnitFields(transaction, unit) {
  const assignments = sql`
    serial = ${unit.serial}, qr_code = ${unit.qrCode}, label_serial_key = ${unit.labelSerialKey}, model = ${unit.model},
    capacity_kwh = ${unit.capacityKwh}, power_kw = ${unit.powerKw}, chemistry = ${unit.chemistry},
    manufacture_date = ${unit.manufactureDate}, site_id = ${unit.siteId}, site_position = ${unit.sitePosition}`;
  const [updatedUnit] = await updateUnitColumns(transaction, [unit], assignments);
  return updatedUnit;
}

export function updateUnitSites(transaction, units, siteId) {
  return updateUnitColumns(transaction, units, sql`site_id = ${siteId}`);
}

export function updateUnitEngineers(transaction, units, engineerId) {
  return updateUnitColumns(transaction, units, sql`assigned_engineer_id = ${engineerId}`);
}

export function updateUnitShipments(transaction, units, shipmentId) {
  return updateUnitColumns(transaction, units, sql`shipment_id = ${shipmentId}`);
}

export function updateUnitsAsArchived(transaction, units, reason) {
  return updateUnitColumns(
    transaction,
    units,
    sql`archived_at = now(), archive_reason = ${reason}, shipment_id = NULL`,
  );
}

export async function updateUnitTimestamps(transaction, units) {
  await transaction.queryRows(sql`
    UPDATE units SET updated_at = clock_timestamp() WHERE id = ANY(${units.map(({ id }) => id)})`);
}
