// Tests when the development database is created, seeded and left unchanged.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from '@cellhaul/server/__tests__/support/database.js';
import { createPdfFile } from '@cellhaul/server/__tests__/support/files.js';
import { createDatabase } from '@cellhaul/server/database/database.js';
import { applyMigrations } from '@cellhaul/server/database/migrations.js';
import { createPool } from '@cellhaul/server/database/pool.js';
import { inspectPdf } from '@cellhaul/server/files/inspection.js';
import { storeFile } from '@cellhaul/server/files/service.js';
import { verifyStoredFiles } from '@cellhaul/server/files/verification.js';
import { insertUser } from '@cellhaul/server/users/queries.js';
import { pino } from 'pino';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { DEMO_USERS } from '../demo/names.js';
import { seedEmptyDatabase } from '../demo/seed.js';
import { createBackupTable, hasBackupTable } from '../mediaBackup.js';
import { ensureDatabase } from '../postgres.js';
import { prepareStorage } from '../storage.js';

const OWN_USER = { email: 'owner@example.com', name: 'Owner', role: 'admin' };
const logger = pino({ level: 'silent' });
let testDatabase, pool, database, temporaryDirectory;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  pool = createPool({ databaseUrl: testDatabase.databaseUrl, logger });
  database = createDatabase({ pool });
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'cellhaul-storage-'));
  return async () => {
    await pool.end();
    await Promise.all([testDatabase.dropDatabase(), rm(temporaryDirectory, { recursive: true })]);
  };
});

/** Each call has an empty media directory, as a fresh clone has. */
async function prepareFreshClone() {
  const mediaDirectory = await mkdtemp(path.join(temporaryDirectory, 'media-'));
  const storage = await prepareStorage({ databaseUrl: testDatabase.databaseUrl, mediaDirectory, logger });
  onTestFinished(storage.close);
  return storage;
}

async function countRows(fromClause) {
  const { rows } = await pool.query(`SELECT count(*) FROM ${fromClause}`);
  return rows[0].count;
}

test('creates a database that does not exist', async () => {
  await testDatabase.dropDatabase();

  await ensureDatabase(testDatabase.databaseUrl);

  expect(await countRows('pg_stat_user_tables')).toBe(0);
});

test('restores the uploads of an existing demo database in a fresh clone', async () => {
  await applyMigrations(testDatabase.databaseUrl);
  await insertUser(database, DEMO_USERS.admin);
  await createBackupTable(database);
  const firstStorage = await prepareFreshClone();
  await storeFile(database, await inspectPdf(createPdfFile()), firstStorage.mediaStore);

  const { mediaStore, hasDemoData } = await prepareFreshClone();

  expect(hasDemoData).toBe(true);
  expect(await verifyStoredFiles(database, mediaStore)).toEqual({ fileCount: 1, failures: [] });
});

test('leaves the database empty and unmarked when the seed fails partway', async () => {
  await applyMigrations(testDatabase.databaseUrl);
  const mediaStore = { saveFile: () => Promise.reject(new Error('ENOSPC')) };

  await expect(seedEmptyDatabase({ pool, mediaStore })).rejects.toThrow('ENOSPC');

  expect(await countRows('users')).toBe(0);
  expect(await hasBackupTable(database)).toBe(false);
});

test('adds no demo data to a database that has a user', async () => {
  await applyMigrations(testDatabase.databaseUrl);
  await insertUser(database, OWN_USER);

  const { hasDemoData } = await prepareFreshClone();

  expect(hasDemoData).toBe(false);
  expect(await countRows('users')).toBe(1);
});

test('names MEDIA_DIRECTORY when a file is missing and has no backup', async () => {
  await applyMigrations(testDatabase.databaseUrl);
  await insertUser(database, OWN_USER);
  await storeFile(database, await inspectPdf(createPdfFile()), { saveFile: async () => {} });

  await expect(prepareFreshClone()).rejects.toThrow(/lacks 1 of the files.*\nSet MEDIA_DIRECTORY/);
});

test("does not migrate another application's database", async () => {
  await pool.query('CREATE TABLE invoices (id integer)');

  await expect(prepareFreshClone()).rejects.toThrow("holds another application's tables");

  expect(await countRows('pg_stat_user_tables')).toBe(1);
});
