// Tests the HTTPS requirement, the security headers, the request log and the error handler.
import { afterAll, describe, expect, test } from 'vitest';
import { createFixtures } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';
import { startInstance } from './support/instance.js';
import { connectSocket, PROXY_HEADERS } from './support/network.js';

const SOCKET_HANDSHAKE_PATH = '/socket.io/?EIO=4&transport=polling';

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager');
const { email } = managerClient.user;
const { createUnit, createDocument, createShipment } = createFixtures(managerClient);

describe('requireHttps', () => {
  test.each([
    { trustProxy: 'loopback', protocol: 'https', expectedStatus: 200 },
    { trustProxy: 1, protocol: 'https', expectedStatus: 200 },
    { trustProxy: 'loopback', protocol: 'http', expectedStatus: 403 },
    { trustProxy: '203.0.113.1', protocol: 'https', expectedStatus: 403 },
  ])(
    'returns $expectedStatus to the API and sockets for X-Forwarded-Proto $protocol with trustProxy $trustProxy',
    async ({ trustProxy, protocol, expectedStatus }) => {
      const client = (await startInstance(server, { requiresHttps: true, trustProxy })).connectClient(managerClient);
      const headers = { 'X-Forwarded-Proto': protocol };

      expect((await client.get('/me', headers)).status).toBe(expectedStatus);
      expect((await client.get(SOCKET_HANDSHAKE_PATH, headers)).status).toBe(expectedStatus);
    },
  );

  test('allows only GET /health over plain HTTP', async () => {
    const { anonymousClient } = await startInstance(server, { requiresHttps: true, trustProxy: 'loopback' });

    expect((await anonymousClient.get('/health')).status).toBe(200);
    expect(await anonymousClient.post('/auth/code', { email })).toMatchObject({
      status: 403,
      body: { code: 'HTTPS_REQUIRED' },
    });
  });

  test('accepts a WebSocket only through the proxy', async () => {
    const { url } = await startInstance(server, { requiresHttps: true, trustProxy: 'loopback' });

    await expect(connectSocket(url, managerClient)).rejects.toThrow('websocket error');
    expect((await connectSocket(url, managerClient, { extraHeaders: PROXY_HEADERS })).connected).toBe(true);
  });
});

describe('securityHeaders', () => {
  const SECURITY_HEADERS = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none';sandbox",
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
  };

  test.each(['/me', '/unknown', SOCKET_HANDSHAKE_PATH])('sets them on %s', async (path) => {
    const { headers } = await managerClient.get(path);

    expect(headers).toMatchObject(SECURITY_HEADERS);
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  test('serves a PDF that holds HTML as a sandboxed attachment', async () => {
    const file = { name: 'page.html', bytes: Buffer.from('%PDF-1.4\n<script>alert(1)</script>\n%%EOF\n') };
    const document = await createDocument(await createUnit(), { file });

    const { headers } = await managerClient.get(document.fileUrl);

    expect(headers).toMatchObject({ ...SECURITY_HEADERS, 'content-type': 'application/pdf' });
    expect(headers['content-disposition']).toMatch(/^attachment; filename="?page\.html\.pdf/);
  });
});

describe('requestLogger', () => {
  test('logs the request id of the response, with the user and the error code', async () => {
    const instance = await startInstance(server);

    const { headers } = await instance.connectClient(managerClient).get('/units?limit=0');

    await instance.close();
    expect(instance.logEntries.filter(({ req }) => req)).toMatchObject([
      {
        req: { id: headers['x-request-id'], method: 'GET', path: '/units', clientAddress: '127.0.0.1' },
        res: { statusCode: 400, errorCode: 'INVALID_INPUT', userId: managerClient.user.id },
      },
    ]);
  });

  test('logs no sign-in code, session token or tracking token', async () => {
    const instance = await startInstance(server);
    const shipment = await createShipment();

    await instance.anonymousClient.post('/auth/code', { email });
    const [code] = server.mailer.messages.at(-1).text.match(/\d{6}/);
    await instance.anonymousClient.sendRequest('POST', '/auth/verify', { body: `{"code":"${code}"` });
    const session = (await instance.anonymousClient.post('/auth/verify', { email, code })).body;
    await connectSocket(instance.url, session);
    const tracker = (await instance.connectClient(session).post(`/shipments/${shipment.id}/tracking-token`)).body;
    await instance.anonymousClient.get(`/track?id=${tracker.token}&lat=52&lon=1`);

    await instance.close();
    expect(instance.logEntries.filter(({ req }) => req)).toHaveLength(5);
    expect(JSON.stringify(instance.logEntries)).not.toMatch(
      new RegExp(`\\b${code}\\b|${session.token}|${tracker.token}`),
    );
  });
});

describe('errorHandler', () => {
  test('returns 404 as JSON for an unknown route', async () => {
    expect(await managerClient.get('/unknown')).toMatchObject({ status: 404, body: { code: 'ROUTE_NOT_FOUND' } });
  });

  test('logs an unexpected error with its request id, and keeps it out of the response', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('Internal detail')) };
    const instance = await startInstance(server, { mailer });

    const response = await instance.anonymousClient.post('/auth/code', { email });

    expect(response.status).toBe(500);
    expect(response.body).toEqual({ code: 'INTERNAL_ERROR', message: expect.not.stringContaining('Internal detail') });
    expect(instance.logEntries.filter(({ err }) => err)).toMatchObject([
      { req: { id: response.headers['x-request-id'] }, err: { message: 'Internal detail' } },
    ]);
  });
});
