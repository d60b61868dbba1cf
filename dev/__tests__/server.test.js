// Tests what the development server adds to the API: CORS for the preview, and POST /dev/pdf.
import { createApiClient } from '@cellhaul/server/__tests__/support/apiClient.js';
import { createTestDatabase } from '@cellhaul/server/__tests__/support/database.js';
import { applyMigrations } from '@cellhaul/server/database/migrations.js';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startListener } from '../../e2e/support/listener.js';
import { readPdfPages } from '../../e2e/support/pdf.js';
import { startDevelopmentServer } from '../server.js';

const MEGABYTE = 1024 * 1024;

const { databaseUrl, dropDatabase } = await createTestDatabase();
await applyMigrations(databaseUrl);
const settings = { DATABASE_URL: databaseUrl, LAN_ADDRESS: '127.0.0.1', PORT: 0, PREVIEW_PORT: 8082 };
const server = await startDevelopmentServer({ settings, logger: pino({ level: 'error' }) });
const client = createApiClient(`http://127.0.0.1:${server.port}`);

afterAll(async () => {
  await server.close();
  await dropDatabase();
});

test.each([
  ['http://localhost:8082', 'http://localhost:8082'],
  ['http://example.com:8082', undefined],
])('answers the origin %s with Access-Control-Allow-Origin: %s', async (origin, expectedHeader) => {
  const response = await client.get('/health', { Origin: origin });

  expect(response.headers['access-control-allow-origin']).toBe(expectedHeader);
});

test('renders a PDF at the CSS page size without running scripts', async () => {
  const html = '<style>@page { size: 4in 2in }</style>Label<script>document.write("Script")</script>';

  const response = await client.post('/dev/pdf', { html });

  expect(await readPdfPages(response.body)).toMatchObject([{ widthPt: 288, heightPt: 144, text: 'Label' }]);
});

test('opens no connection to an address in the HTML', async () => {
  const listener = await startListener();
  onTestFinished(listener.close);
  const url = `http://127.0.0.1:${listener.port}`;
  const html = `<link rel="preconnect" href="${url}"><img src="${url}/photo.jpg"><iframe src="${url}"></iframe>`;

  const response = await client.post('/dev/pdf', { html });

  expect(response.status).toBe(200);
  expect(listener.getConnectionCount()).toBe(0);
});

test.each([
  [49, 200],
  [50, 413],
])('answers a body that exceeds %i MB with %i', async (sizeMb, expectedStatus) => {
  // Importing pdf.js replaces JSON.stringify with a polyfill that is very slow on long strings.
  const body = `{ "html": "Text" ${' '.repeat(sizeMb * MEGABYTE)}}`;

  const response = await client.sendRequest('POST', '/dev/pdf', {
    body,
    headers: { 'Content-Type': 'application/json' },
  });

  expect(response.status).toBe(expectedStatus);
});

test('returns 400 when html is missing', async () => {
  const response = await client.post('/dev/pdf', {});

  expect(response).toMatchObject({ status: 400, body: { details: { fields: { html: 'html must be a string' } } } });
});
