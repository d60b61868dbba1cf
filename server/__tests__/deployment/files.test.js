// Tests the media store, and uploads and downloads when it fails.
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createMediaStore } from '../../files/mediaStore.js';
import { createPdfFile } from '../support/files.js';
import { createFixtures } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';
import { startInstance } from './support/instance.js';
import { computeSha256, createTemporaryDirectory } from './support/temporaryFiles.js';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'STORAGE_UNAVAILABLE' } };

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager');
const { createUnit, createDocument, getUnit } = createFixtures(managerClient);

function getStoredPath({ bytes }) {
  return createMediaStore(server.mediaDirectory).getFilePath(computeSha256(bytes));
}

test('stores nothing when the file cannot be written, and accepts the retry', async () => {
  const client = (await startInstance(server)).connectClient(managerClient);
  const unit = await createUnit();
  const file = createPdfFile('unwritable.pdf');
  const uploadFile = () =>
    client.upload(`/units/${unit.id}/documents`, { type: 'Other', file }, { 'Idempotency-Key': 'upload-1' });
  // A directory at the file's path fails the rename for every user, root included.
  await mkdir(getStoredPath(file), { recursive: true });

  expect(await uploadFile()).toMatchObject(UNAVAILABLE_RESPONSE);
  expect((await getUnit(unit.id)).documents).toEqual([]);
  expect(await readdir(path.join(server.mediaDirectory, 'tmp'))).toEqual([]);

  await rm(getStoredPath(file), { recursive: true });
  expect((await uploadFile()).status).toBe(201);
});

test('writes no file for an upload that a later statement refuses', async () => {
  const unit = await createUnit();
  const { id } = await createDocument(unit);
  const file = createPdfFile('refused.pdf');

  const response = await managerClient.upload(`/units/${unit.id}/documents`, { id, type: 'Other', file });

  expect(response.body.code).toBe('ID_IN_USE');
  expect(existsSync(getStoredPath(file))).toBe(false);
});

test.each([
  ['missing', rm],
  ['truncated', truncate],
])('returns 503 for a download whose file is %s', async (condition, damageFile) => {
  const client = (await startInstance(server)).connectClient(managerClient);
  const file = createPdfFile(`${condition}.pdf`);
  const document = await createDocument(await createUnit(), { file });

  await damageFile(getStoredPath(file));

  expect(await client.get(document.fileUrl)).toMatchObject(UNAVAILABLE_RESPONSE);
});

test('prepareDirectory removes only the temporary files that are older than an hour', async () => {
  const mediaDirectory = await createTemporaryDirectory();
  const temporaryDirectory = path.join(mediaDirectory, 'tmp');
  const [staleName, recentName] = [70, 50].map((ageMinutes) => `${Date.now() - ageMinutes * 60_000}-upload.tmp`);
  await mkdir(temporaryDirectory);
  for (const name of [staleName, recentName, 'notes.txt']) await writeFile(path.join(temporaryDirectory, name), '');

  await createMediaStore(mediaDirectory).prepareDirectory();

  expect((await readdir(temporaryDirectory)).sort()).toEqual([recentName, 'notes.txt']);
});
