// Backs up media files in the demo database, which outlives a clone and its media directory.
import { existsSync } from 'node:fs';
import { listStoredFileHashes } from '@cellhaul/server/files/queries.js';
import sql from 'sql-template-tag';

export async function createBackupTable(transaction) {
  await transaction.queryRows(sql`CREATE TABLE demo_media_files (sha256 text PRIMARY KEY, bytes bytea NOT NULL)`);
}

export async function hasBackupTable(database) {
  const row = await database.queryRow(sql`SELECT FROM pg_tables WHERE tablename = 'demo_media_files'`);
  return row !== undefined;
}

/** Returns a media store that saves each file both in `mediaStore` and in `database`. */
export function addMediaBackup(mediaStore, database) {
  const savedHashes = new Set();

  async function saveFile(file) {
    if (savedHashes.has(file.sha256)) return;
    await mediaStore.saveFile(file);
    await database.queryRows(sql`
      INSERT INTO demo_media_files (sha256, bytes) VALUES (${file.sha256}, ${file.bytes}) ON CONFLICT DO NOTHING`);
    savedHashes.add(file.sha256);
  }

  return { ...mediaStore, saveFile };
}

/** Returns the hashes of the files that `database` refers to and `mediaStore` lacks. */
export async function listMissingFileHashes(database, mediaStore) {
  const hashes = await listStoredFileHashes(database);
  return hashes.filter((sha256) => !existsSync(mediaStore.getFilePath(sha256)));
}

export async function restoreMissingFiles(database, mediaStore) {
  for (const sha256 of await listMissingFileHashes(database, mediaStore)) {
    const file = await database.queryRow(sql`SELECT sha256, bytes FROM demo_media_files WHERE sha256 = ${sha256}`);
    if (file) await mediaStore.saveFile(file);
  }
}
