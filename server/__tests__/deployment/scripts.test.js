// Tests the migrate, create-admin and verify-media commands as processes.
import { rm, writeFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { createMediaStore } from '../../files/mediaStore.js';
import { createPdfFile } from '../support/files.js';
import { createFixtures } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';
import { runScript } from './support/processes.js';
import { computeSha256 } from './support/temporaryFiles.js';

const server = await createTestServer();
afterAll(server.close);
const adminClient = await server.createClient('admin');
const { createUnit, createDocument } = createFixtures(adminClient);

const SETTINGS = { DATABASE_URL: server.databaseUrl };

function runCreateAdmin(...options) {
  return runScript('server/scripts/createAdmin.js', SETTINGS, options);
}

function runVerifyMedia() {
  return runScript('server/scripts/verifyMedia.js', { ...SETTINGS, MEDIA_DIRECTORY: server.mediaDirectory });
}

/** Stores three files, which repairs any that an earlier test has damaged, and returns their paths. */
async function storeFiles() {
  const unit = await createUnit();
  const files = ['first.pdf', 'second.pdf', 'third.pdf'].map(createPdfFile);
  for (const file of files) await createDocument(unit, { file });
  return files.map(({ bytes }) => createMediaStore(server.mediaDirectory).getFilePath(computeSha256(bytes)));
}

test('migrate changes nothing in a migrated database', async () => {
  const result = await runScript('server/scripts/migrate.js', SETTINGS);

  expect(result).toMatchObject({ exitCode: 0, stdout: 'The database is up to date.\n' });
});

test('migrate names DATABASE_URL when the database does not exist', async () => {
  const url = new URL(server.databaseUrl);
  url.pathname += '_missing';

  const result = await runScript('server/scripts/migrate.js', { DATABASE_URL: url.href });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^.*DATABASE_URL.*_missing.*\n$/) });
});

test('create-admin records the new admin in the audit trail', async () => {
  await runCreateAdmin('--email', 'second@example.com', '--name', 'Second Admin');

  const [admin] = (await adminClient.get('/users?search=second@example.com')).body.items;
  const { items } = (await adminClient.get(`/users/${admin.id}/audit-records`)).body;
  expect(items).toMatchObject([{ action: 'user.invite', newValues: { name: 'Second Admin', role: 'admin' } }]);
});

test('create-admin leaves an existing user unchanged', async () => {
  const { user } = await server.createClient('engineer');

  const result = await runCreateAdmin('--email', user.email.toUpperCase(), '--name', 'Other Name');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  expect((await adminClient.get(`/users/${user.id}`)).body).toMatchObject({ name: user.name, role: 'engineer' });
});

test.each([
  ['--email', ['--email', 'admin', '--name', 'Admin']],
  ['--role', ['--role', 'manager']],
])('create-admin names an invalid %s and prints its usage', async (option, options) => {
  const result = await runCreateAdmin(...options);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(`${option}.*\nUsage: `) });
});

test('verify-media exits with 0 when every file matches its hash', async () => {
  await storeFiles();

  expect(await runVerifyMedia()).toMatchObject({ exitCode: 0, stdout: 'Files checked: 3. Failed: 0.\n' });
});

test('verify-media lists each missing and each changed file', async () => {
  const [missingPath, changedPath] = await storeFiles();
  await rm(missingPath);
  await writeFile(changedPath, 'X', { flag: 'r+' });

  const { exitCode, stdout } = await runVerifyMedia();

  expect(exitCode).toBe(1);
  expect(stdout).toContain(`${missingPath}: missing\n`);
  expect(stdout).toContain(`${changedPath}: SHA-256 mismatch\n`);
  expect(stdout).toContain('Files checked: 3. Failed: 2.');
});
