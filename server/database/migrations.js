// Lists and applies the pending migrations in server/migrations.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const UNDEFINED_TABLE = '42P01';

function discardMessage() {}

/** Returns the names of the migrations that it applied, at most `count`. Concurrent calls wait for each other. */
export async function applyMigrations(databaseUrl, { count = Infinity } = {}) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardMessage,
  });
  return migrations.map(({ name }) => name);
}

async function listAppliedMigrations(pool) {
  try {
    const { rows } = await pool.query('SELECT name FROM migrations');
    return rows.map(({ name }) => name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) return [];
    throw error;
  }
}

/** Returns the names of the migrations that `applyMigrations` would apply. It changes nothing. */
export async function listPendingMigrations(pool) {
  const [fileNames, appliedNames] = await Promise.all([readdir(MIGRATION_DIRECTORY), listAppliedMigrations(pool)]);
  const names = fileNames.filter((name) => /^\d.*\.(sql|js)$/.test(name)).map((name) => path.parse(name).name);
  return names.filter((name) => !appliedNames.includes(name));
}
