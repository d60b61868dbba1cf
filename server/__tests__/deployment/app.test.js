// Tests several instances of the application on one database and media directory.
import { afterAll, expect, test } from 'vitest';
import { createPdfFile } from '../support/files.js';
import { createFixtures } from '../support/fixtures.js';
import { createTestServer } from '../support/testServer.js';
import { startInstance, waitForEventRelay } from './support/instance.js';
import { connectSocket, waitForEvent } from './support/network.js';

const server = await createTestServer();
afterAll(server.close);
const adminClient = await server.createClient('admin');
const { createUnit, createDocument, advanceToStage } = createFixtures(adminClient);

test('delivers an event to a socket on another instance', async () => {
  const unit = await createUnit();
  const socket = await connectSocket((await startInstance(server)).url, adminClient);
  await waitForEventRelay(server, socket);
  const event = waitForEvent(socket, 'unit:stage');

  await advanceToStage(unit, 'Packed');

  expect(await event).toEqual({ unitId: unit.id, stage: 'Packed' });
});

test('applies a deactivation to the socket and the next request on another instance', async () => {
  const instance = await startInstance(server);
  const engineerClient = await server.createClient('engineer');
  const socket = await connectSocket(instance.url, engineerClient);
  await waitForEventRelay(server, socket);
  const disconnection = waitForEvent(socket, 'disconnect');

  await adminClient.patch(`/users/${engineerClient.user.id}`, { active: false });

  expect(await disconnection).toBe('io server disconnect');
  expect((await instance.connectClient(engineerClient).get('/me')).status).toBe(401);
});

test('evaluates 5 of 50 concurrent sign-in attempts that are spread over two instances', async () => {
  const clients = [server.anonymousClient, (await startInstance(server)).anonymousClient];
  const { email } = (await server.createClient('engineer')).user;
  await server.anonymousClient.post('/auth/code', { email });
  const code = server.mailer.messages.at(-1).text.includes('000000') ? '111111' : '000000';

  const attempts = Array.from({ length: 50 }, (_, index) => clients[index % 2].post('/auth/verify', { email, code }));

  const errorCodes = (await Promise.all(attempts)).map(({ body }) => body.code).sort();
  expect(errorCodes).toEqual([...Array(5).fill('INVALID_CODE'), ...Array(45).fill('SIGN_IN_LOCKED')]);
});

test('applies one Idempotency-Key once when two instances receive it concurrently', async () => {
  const clients = [adminClient, (await startInstance(server)).connectClient(adminClient)];
  const site = { name: 'Idempotent site', region: 'Suffolk' };

  const requests = clients.map((client) => client.post('/sites', site, { 'Idempotency-Key': 'site-1' }));

  const [first, second] = await Promise.all(requests);
  expect(second).toMatchObject({ status: 201, body: first.body });
  expect((await adminClient.get('/sites?search=Idempotent')).body.items).toHaveLength(1);
});

test('serves a file that another instance has stored', async () => {
  const instance = await startInstance(server);
  const file = createPdfFile();
  const document = await createDocument(await createUnit(), { file });

  const response = await instance.connectClient(adminClient).get(document.fileUrl);

  expect(response.body).toEqual(file.bytes);
});
