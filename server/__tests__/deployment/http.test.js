// Tests request size limits, rate limits and the draining of the HTTP server.
import { once } from 'node:events';
import net from 'node:net';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_BODY_SIZE_BYTES } from '../../http/input.js';
import { RATE_LIMITS } from '../../http/rateLimiter.js';
import { createPdfFile } from '../support/files.js';
import { createFixtures } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';
import { startInstance } from './support/instance.js';
import { connectSocket, startTcpProxy, startUpload, waitForEvent } from './support/network.js';

const server = await createTestServer({ trustProxy: 'loopback' });
afterAll(server.close);
const managerClient = await server.createClient('manager');
const { createUnit, createShipment } = createFixtures(managerClient);
const unit = await createUnit();

describe('input', () => {
  test.each([
    [MAX_BODY_SIZE_BYTES, 200],
    [MAX_BODY_SIZE_BYTES + 1, 413],
  ])('responds to a body of %i bytes with %i', async (sizeBytes, expectedStatus) => {
    const response = await managerClient.sendRequest('PATCH', `/units/${unit.id}`, { body: '{}'.padEnd(sizeBytes) });

    expect(response.status).toBe(expectedStatus);
  });

  test('returns 400 for a form-encoded PATCH instead of ignoring its body', async () => {
    const body = new URLSearchParams({ model: 'GridBlock 6000' });

    const response = await managerClient.sendRequest('PATCH', `/units/${unit.id}`, { body });

    expect(response).toMatchObject({ status: 400, body: { code: 'MALFORMED_REQUEST' } });
  });

  test('returns 400 for a multipart field name with an array index', async () => {
    const fields = { type: 'Other', 'list[999999999]': 'value', file: createPdfFile() };

    const response = await managerClient.upload(`/units/${unit.id}/documents`, fields);

    expect(response).toMatchObject({ status: 400, body: { code: 'MALFORMED_REQUEST' } });
  });
});

describe('rateLimiter', () => {
  const RATE_LIMITED_RESPONSE = {
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^[1-9]\d*$/) },
    body: { code: 'RATE_LIMITED' },
  };

  beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

  function requestCode({
    email = managerClient.user.email,
    address = '203.0.113.1',
    client = server.anonymousClient,
  } = {}) {
    return client.post('/auth/code', { email }, { 'X-Forwarded-For': address });
  }

  /** Raises the existing counters of `limitName` to one request below the limit. */
  function setCounterBelowLimit(limitName) {
    const points = RATE_LIMITS[limitName].requestCount - 1;
    return server.pool.query('UPDATE rate_limits SET points = $1 WHERE starts_with(key, $2)', [points, limitName]);
  }

  test('lets 60 users behind one address sign in at once', async () => {
    async function signIn({ user: { email } }) {
      await requestCode({ email });
      const [code] = server.mailer.messages.find(({ to }) => to === email).text.match(/\d{6}/);
      return server.anonymousClient.post('/auth/verify', { email, code }, { 'X-Forwarded-For': '203.0.113.1' });
    }

    const responses = await Promise.all(Array.from({ length: 60 }, () => server.createClient('engineer').then(signIn)));

    expect(responses.map(({ status }) => status)).toEqual(Array(60).fill(200));
  });

  test('counts no request of a signed-in user', async () => {
    await createUnit({ stage: 'Packed' });

    expect((await server.pool.query('SELECT key FROM rate_limits')).rows).toEqual([]);
  });

  test('limits sign-in requests for each client address', async () => {
    await requestCode();
    await setCounterBelowLimit('signInByAddress');

    expect((await requestCode()).status).toBe(204);
    expect(await requestCode()).toMatchObject(RATE_LIMITED_RESPONSE);
    expect((await requestCode({ address: '203.0.113.2' })).status).toBe(204);
  });

  test('limits the codes that are mailed to one user, across addresses and instances', async () => {
    const client = (await startInstance(server)).anonymousClient;
    await requestCode();
    await setCounterBelowLimit('codeMailByUser');

    expect((await requestCode()).status).toBe(204);
    expect(await requestCode({ address: '203.0.113.2', client })).toMatchObject(RATE_LIMITED_RESPONSE);
  });

  test('limits tracker reports for each shipment', async () => {
    const shipment = await createShipment();
    const { token } = (await managerClient.post(`/shipments/${shipment.id}/tracking-token`)).body;
    const sendReport = () => server.anonymousClient.get(`/track?id=${token}&lat=52&lon=1`);
    await sendReport();
    await setCounterBelowLimit('trackingByShipment');

    expect((await sendReport()).status).toBe(200);
    expect(await sendReport()).toMatchObject(RATE_LIMITED_RESPONSE);
  });

  test('accepts an X-Forwarded-For that is longer than the key column', async () => {
    expect((await requestCode({ address: 'x'.repeat(300) })).status).toBe(204);
  });
});

describe('httpServer', () => {
  function startDocumentUpload({ url }) {
    return startUpload(url, { token: managerClient.token, unit, file: createPdfFile() });
  }

  test('close refuses new connections while it finishes a request', async () => {
    const instance = await startInstance(server);
    const upload = await startDocumentUpload(instance);

    const closing = instance.close();
    await expect(instance.anonymousClient.get('/health')).rejects.toThrow('fetch failed');
    upload.finish();

    expect(await upload.response).toMatchObject({ status: 201, headers: { connection: 'close' } });
    await closing;
  });

  test('close publishes the event of a draining request to the other instances', async () => {
    const instance = await startInstance(server);
    const event = waitForEvent(await connectSocket(server.url, managerClient), 'unit:update');
    const upload = await startDocumentUpload(instance);

    const closing = instance.close();
    upload.finish();
    await Promise.all([upload.response, closing]);

    expect(await event).toEqual({ unitId: unit.id });
  });

  test('close disconnects a socket with a reason that makes the client reconnect', async () => {
    const instance = await startInstance(server);
    const disconnection = waitForEvent(await connectSocket(instance.url, managerClient), 'disconnect');

    await instance.close();

    expect(await disconnection).toBe('transport close');
  });

  test('close does not wait for idle connections or for a socket that no longer responds', async () => {
    const instance = await startInstance(server);
    const proxy = await startTcpProxy(instance.url);
    const unusedConnection = net.connect(instance.port, '127.0.0.1').resume();
    await instance.anonymousClient.get('/health');
    await connectSocket(proxy.url, managerClient);
    proxy.stall();

    await Promise.all([instance.close(), once(unusedConnection, 'end')]);

    expect(instance.pool.ended).toBe(true);
  }, 20_000);
});
