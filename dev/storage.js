// Prepares the development database and media directory. It never drops or overwrites data.
import { createDatabase } from '@cellhaul/server/database/database.js';
import { applyMigrations } from '@cellhaul/server/database/migrations.js';
import { createPool } from '@cellhaul/server/database/pool.js';
import { createMediaStore } from '@cellhaul/server/files/mediaStore.js';
import { CommandError } from '@cellhaul/server/scripts/command.js';
import { seedEmptyDatabase } from './demo/seed.js';
import { addMediaBackup, hasBackupTable, listMissingFileHashes, restoreMissingFiles } from './mediaBackup.js';
import { ensureDatabase } from './postgres.js';

async function assertMediaComplete(database, mediaStore, mediaDirectory) {
  const { length: missingCount } = await listMissingFileHashes(database, mediaStore);
  if (missingCount === 0) return;
  throw new CommandError(
    `${mediaDirectory} lacks ${missingCount} of the files that the database refers to.\n` +
      'Set MEDIA_DIRECTORY to the directory that holds them, or DATABASE_URL to a new database.',
  );
}

/** Returns `{ mediaStore, hasDemoData, close }`. A database that already has users or sites gets no demo data. */
export async function prepareStorage({ databaseUrl, mediaDirectory, logger }) {
  await ensureDatabase(databaseUrl);
  await applyMigrations(databaseUrl).catch((cause) => {
    throw new CommandError('The database at DATABASE_URL could not be migrated', cause);
  });
  const mediaStore = createMediaStore(mediaDirectory);
  await mediaStore.prepareDirectory().catch((cause) => {
    throw new CommandError('MEDIA_DIRECTORY is not writable', cause);
  });

  // The backup has its own pool: an upload saves its file while it holds a connection of the server's pool.
  const pool = createPool({ databaseUrl, poolSize: 2, logger });
  const database = createDatabase({ pool });
  try {
    await seedEmptyDatabase({ pool, mediaStore });
    // The seed's transaction creates the backup table, so the table exists only when the demo data is complete.
    const hasDemoData = await hasBackupTable(database);
    if (hasDemoData) await restoreMissingFiles(database, mediaStore);
    await assertMediaComplete(database, mediaStore, mediaDirectory);
    return {
      mediaStore: hasDemoData ? addMediaBackup(mediaStore, database) : mediaStore,
      hasDemoData,
      close: () => pool.end(),
    };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
