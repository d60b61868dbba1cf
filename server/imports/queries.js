// SQL for imports.
import sql from 'sql-template-tag';

/** Serializes imports until the transaction ends. Sites have no unique constraint that could do it. */
export async function lockImports(transaction) {
  await transaction.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('imports'))`);
}

export async function createSavepoint(transaction) {
  await transaction.queryRows(sql`SAVEPOINT import_attempt`);
}

export async function rollBackToSavepoint(transaction) {
  await transaction.queryRows(sql`ROLLBACK TO SAVEPOINT import_attempt`);
}

/** Returns a Map from each of `codeKeys` that names a unit to that unit's serial. */
export async function getSerialsByCodeKey(database, codeKeys) {
  const statement = sql`
    SELECT code_key AS "codeKey", units.serial
    FROM json_array_elements_text(${JSON.stringify(codeKeys)}) AS code (code_key)
    JOIN unit_codes USING (code_key)
    JOIN units ON units.id = unit_codes.unit_id`;
  const rows = await database.queryRows(statement, { isPrepared: false });
  return new Map(rows.map(({ codeKey, serial }) => [codeKey, serial]));
}

export function listSiteNames(database) {
  return database.queryRows(sql`SELECT id, name, region FROM sites`);
}

export async function insertSites(transaction, sites) {
  await transaction.queryRows(sql`
    INSERT INTO sites (id, name, region, latitude, longitude)
    SELECT id, name, region, latitude, longitude
    FROM json_to_recordset(${JSON.stringify(sites)})
      AS site (id uuid, name text, region text, latitude double precision, longitude double precision)`);
}
