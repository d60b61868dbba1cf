// `npm run migrate`: applies the pending migrations to DATABASE_URL.
import { applyMigrations } from '../database/migrations.js';
import { databaseSettingsSchema, readSettings } from '../settings.js';
import { CommandError, runCommand } from './command.js';

await runCommand(async () => {
  const settings = readSettings(databaseSettingsSchema, process.env);
  const appliedNames = await applyMigrations(settings.DATABASE_URL).catch((cause) => {
    throw new CommandError('No migration was applied to DATABASE_URL', cause);
  });
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
