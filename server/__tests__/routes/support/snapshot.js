// Detects which tables a request has written, and restores them, so that every request meets the same records.

const TABLES_QUERY = `
  SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
  FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    AND table_name NOT IN ('migrations', 'rate_limits', 'socket_io_attachments')
  GROUP BY table_name`;

// A deferrable constraint is still checked immediately, except in the transaction that restores the rows.
const DEFERRABLE_STATEMENTS_QUERY = `
  SELECT format('ALTER TABLE %s ALTER CONSTRAINT %I DEFERRABLE;', conrelid::regclass, conname) AS statement
  FROM pg_constraint WHERE contype = 'f'`;

function buildRestoreStatements(tables) {
  const restoreRows = ({ name, columns }) => `
    DELETE FROM ${name};
    INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name};`;
  return [
    ...tables.map(({ name }) => `ALTER TABLE ${name} DISABLE TRIGGER USER;`),
    'SET LOCAL synchronous_commit = off; SET CONSTRAINTS ALL DEFERRED; DELETE FROM rate_limits;',
    ...tables.map(restoreRows),
    'SET CONSTRAINTS ALL IMMEDIATE;',
    ...tables.map(({ name }) => `ALTER TABLE ${name} ENABLE TRIGGER USER;`),
  ].join('\n');
}

/** Returns `restoreSnapshot`, which undoes the writes since its last call and returns the names of their tables. */
export async function createSnapshot(pool) {
  const { rows: tables } = await pool.query(TABLES_QUERY);
  const { rows: constraints } = await pool.query(DEFERRABLE_STATEMENTS_QUERY);
  const copyStatements = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name};`);
  await pool.query(['CREATE SCHEMA snapshot;', ...copyStatements, ...constraints.map((row) => row.statement)].join(''));

  // xmin is the id of the transaction that wrote a row, so any insert, update or delete changes the sum.
  const versionColumns = tables.map(({ name }) => `(SELECT sum(xmin::text::bigint) FROM ${name}) AS ${name}`);
  const readVersions = async () => (await pool.query({ name: 'versions', text: `SELECT ${versionColumns}` })).rows[0];
  let snapshotVersions = await readVersions();

  return async function restoreSnapshot() {
    const versions = await readVersions();
    const changedTables = tables.filter(({ name }) => versions[name] !== snapshotVersions[name]);
    if (changedTables.length === 0) return [];

    await pool.query(buildRestoreStatements(changedTables));
    snapshotVersions = await readVersions();
    return changedTables.map(({ name }) => name);
  };
}
