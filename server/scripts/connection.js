// Connects a command to DATABASE_URL, after checking that the database is reachable and migrated.
import { createDatabase } from '../database/database.js';
import { listPendingMigrations } from '../database/migrations.js';
import { createPool } from '../database/pool.js';
import { CommandError } from './command.js';

export async function assertDatabaseMigrated(pool) {
  const pendingNames = await listPendingMigrations(pool).catch((cause) => {
    throw new CommandError('The database at DATABASE_URL is not usable', cause);
  });
  if (pendingNames.length > 0) {
    throw new CommandError(`DATABASE_URL has pending migrations (${pendingNames.join(', ')}). Run: npm run migrate`);
  }
}

/** Returns the result of `operation(database)`, and closes the connections. */
export async function runWithDatabase(databaseUrl, operation) {
  const pool = createPool({ databaseUrl, logger: console });
  try {
    await assertDatabaseMigrated(pool);
    return await operation(createDatabase({ pool }));
  } finally {
    await pool.end();
  }
}
