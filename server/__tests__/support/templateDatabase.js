// Creates one migrated database, which each test server copies instead of applying every migration.
import { applyMigrations } from '../../database/migrations.js';
import { createTestDatabase } from './database.js';

/** Returns the function that drops it, as Vitest expects of a global setup. */
export default async function createTemplateDatabase() {
  const { databaseName, databaseUrl, dropDatabase } = await createTestDatabase();
  await applyMigrations(databaseUrl);
  process.env.TEST_TEMPLATE_DATABASE = databaseName;
  return dropDatabase;
}
