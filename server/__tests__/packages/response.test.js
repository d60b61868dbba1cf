// Tests the streaming of a site package when a file or the client fails.
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import express from 'express';
import { unzipSync } from 'fflate';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createMediaStore } from '../../files/mediaStore.js';
import { sendSitePackage } from '../../packages/response.js';
import { createPdfFile } from '../support/files.js';
import { createFixtures } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';

const LARGE_FILE_COUNT = 20;
// One each in the socket, in the two buffers of the archive, and in the ZIP encoder.
const MAX_BUFFERED_FILE_COUNT = 4;

const server = await createTestServer({ logger: pino({ level: 'silent' }) });
afterAll(server.close);
const managerClient = await server.createClient('manager');
const { createDocument, createSite, createUnit } = createFixtures(managerClient);

async function createSiteWithFile() {
  const site = await createSite();
  const unit = await createUnit({ siteId: site.id });
  const { sha256 } = await createDocument(unit, { status: 'Verified', file: createPdfFile(`${unit.serial}.pdf`) });
  return {
    packagePath: `/sites/${site.id}/package`,
    filePath: createMediaStore(server.mediaDirectory).getFilePath(sha256),
  };
}

/** Opens a request for 20 MB files, whose response the client never reads. `sendPackage` responds to it. */
async function openStalledRequest() {
  const bytes = Buffer.alloc(20 * 1024 * 1024);
  const sha256 = hash('sha256', bytes);
  const files = Array.from({ length: LARGE_FILE_COUNT }, (_, index) => ({ path: `${index}.pdf`, sha256 }));
  const mediaStore = { readFile: vi.fn(async () => bytes) };

  const httpServer = express()
    .use(() => {})
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const request = get(`http://127.0.0.1:${httpServer.address().port}`);
  onTestFinished(() => {
    request.destroy();
    httpServer.close();
  });
  const [, response] = await once(httpServer, 'request');
  request.on('response', () => {}).on('error', () => {});
  const sendPackage = () => sendSitePackage(response, { fileName: 'package.zip', files }, { mediaStore });
  return { request, response, sendPackage, mediaStore };
}

test('returns 503 before the download starts when a file is missing', async () => {
  const { packagePath, filePath } = await createSiteWithFile();
  await rm(filePath);

  expect(await managerClient.get(packagePath)).toMatchObject({ status: 503, body: { code: 'STORAGE_UNAVAILABLE' } });
});

test('aborts the download, leaving no readable ZIP, when a file is damaged', async () => {
  const { packagePath, filePath } = await createSiteWithFile();
  await writeFile(filePath, 'damaged');
  const chunks = [];

  const download = fetch(server.url + packagePath, {
    headers: { Authorization: `Bearer ${managerClient.token}` },
  }).then(({ body }) => body.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) })));

  await expect(download).rejects.toThrow(TypeError);
  expect(() => unzipSync(Buffer.concat(chunks))).toThrow('invalid zip data');
});

test('stops when the client has disconnected before the download starts', async () => {
  const { request, response, sendPackage, mediaStore } = await openStalledRequest();
  request.destroy();
  await once(response, 'close');

  await sendPackage();

  expect(mediaStore.readFile.mock.calls.length).toBeLessThanOrEqual(1);
});

test('stops when the client disconnects during the download', async () => {
  const { request, sendPackage, mediaStore } = await openStalledRequest();
  request.on('response', () => request.destroy());

  await sendPackage();

  expect(mediaStore.readFile.mock.calls.length).toBeLessThanOrEqual(MAX_BUFFERED_FILE_COUNT);
});

test('reads no further than a stalled client, and disconnects it at the idle timeout', async () => {
  const { response, sendPackage, mediaStore } = await openStalledRequest();
  const sending = sendPackage();
  expect(response.socket.timeout).toBe(5 * 60 * 1000);

  response.setTimeout(500);
  await sending;

  expect(mediaStore.readFile.mock.calls.length).toBeLessThanOrEqual(MAX_BUFFERED_FILE_COUNT);
});
