// Tests the pool, transactions and error translation when PostgreSQL fails.
import sql from 'sql-template-tag';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../database/database.js';
import { translateDatabaseError } from '../../database/errors.js';
import { createPool } from '../../database/pool.js';
import { createTestServer } from '../support/testServer.js';
import { startInstance, waitForEventRelay } from './support/instance.js';
import { connectSocket, startTcpProxy } from './support/network.js';
import { WAIT_OPTIONS } from './support/processes.js';

const POSTGRES_PORT = 5432;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'DATABASE_UNAVAILABLE' } };

const server = await createTestServer();
afterAll(server.close);
const adminClient = await server.createClient('admin');

async function startProxiedInstance(options) {
  const proxy = await startTcpProxy(server.databaseUrl, POSTGRES_PORT);
  const instance = await startInstance(server, { databaseUrl: proxy.url, ...options });
  return { proxy, instance, client: instance.connectClient(adminClient) };
}

test('GET /health is 503 during an outage and 200 after it', async () => {
  const { proxy, client } = await startProxiedInstance();

  proxy.interrupt();
  expect(await client.get('/health')).toMatchObject(UNAVAILABLE_RESPONSE);

  proxy.resume();
  await expect.poll(() => client.get('/health'), WAIT_OPTIONS).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('GET /health is 503 when the database stops responding on an open connection', async () => {
  const { proxy, client } = await startProxiedInstance();
  await client.get('/health');

  proxy.stall();
  const response = await client.get('/health');
  proxy.interrupt();

  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
});

test('stores nothing when the connection ends before COMMIT, and accepts the retry', async () => {
  // An invitation is mailed between the INSERT and the COMMIT.
  const mailer = { sendMail: async () => proxy.interrupt() };
  const { proxy, client } = await startProxiedInstance({ mailer });
  const invitation = { email: 'retry@example.com', name: 'Invited Engineer', role: 'engineer' };
  const headers = { 'Idempotency-Key': 'invitation-1' };

  expect(await client.post('/users', invitation, headers)).toMatchObject(UNAVAILABLE_RESPONSE);

  expect((await adminClient.get('/users?search=retry@')).body.items).toEqual([]);
  expect(await adminClient.post('/users', invitation, headers)).toMatchObject({ status: 201, body: invitation });
});

test('relays events again after an outage, and has leaked no pool slot', async () => {
  const { proxy, instance } = await startProxiedInstance();
  const socket = await connectSocket(instance.url, adminClient);
  await waitForEventRelay(server, socket);

  proxy.interrupt();
  proxy.resume();

  await waitForEventRelay(server, socket);
  await expect.poll(() => instance.pool.totalCount - instance.pool.idleCount, WAIT_OPTIONS).toBe(0);
});

test('refuses a socket during an outage with a code that does not sign the user out', async () => {
  const { proxy, instance } = await startProxiedInstance();

  proxy.interrupt();

  await expect(connectSocket(instance.url, adminClient)).rejects.toMatchObject({ data: UNAVAILABLE_RESPONSE.body });
});

test('runInTransaction rejects when the operation has caught the error of a statement', async () => {
  const database = createDatabase({ pool: server.pool });

  const result = database.runInTransaction((transaction) =>
    Promise.allSettled([transaction.queryRow(sql`SELECT 1 / 0`)]),
  );

  await expect(result).rejects.toThrow('rolled back');
});

test.each([
  ['a shutdown', { code: '57P01' }],
  ['a server that is starting', { code: '57P03' }],
  ['a full disk', { code: '53100' }],
  ['a read-only server', { code: '25006' }],
  ['a removed Unix socket', { code: 'ENOENT', syscall: 'connect' }],
  ['a DNS failure', { code: 'EAI_AGAIN', syscall: 'getaddrinfo' }],
])('translates %s to DATABASE_UNAVAILABLE', (_condition, error) => {
  expect(translateDatabaseError(error).code).toBe('DATABASE_UNAVAILABLE');
});

test('does not translate a syntax error', () => {
  expect(translateDatabaseError({ code: '42601' })).toBeNull();
});

test('sets a statement_timeout of 2 minutes, below query_timeout', async () => {
  const pool = createPool({ databaseUrl: server.databaseUrl, logger: console });
  onTestFinished(() => pool.end());

  const { rows } = await pool.query('SHOW statement_timeout');

  expect(rows).toEqual([{ statement_timeout: '2min' }]);
  expect(pool.options.query_timeout).toBeGreaterThan(120_000);
});
