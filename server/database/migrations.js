// Applies the pending SQL migrations in server/migrations.
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

function discardMessage() {}

/** Returns the names of the migrations that it applied. Concurrent calls wait for each other. */
export async function applyMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardMessage,
  });
  return migrations.map(({ name }) => name);
}
