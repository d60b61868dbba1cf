// Tests socket events with real socket.io clients: their payloads, their recipients and their timing.
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_UNIT_EVENTS_PER_WRITE } from '../events/publisher.js';
import { getSuccessBody } from './support/fixtures.js';
import { createTestContext } from './support/testContext.js';

const POSITION = { latitude: 51.95, longitude: 1.31, capturedAt: '2026-03-01T08:00:00.000Z' };
const CHECKPOINT = { location: 'Suez', at: '2026-03-01T08:00:00.000Z' };
const BARRIER_EVENT = 'test:barrier';

const { server, adminClient, managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { assignUnit, createShipment, getUnit, seedUnit, seedUnits } = fixtures;
const engineerId = engineerClient.user.id;
const otherEngineerClient = await server.createClient('engineer');

const namespace = server.socketServer.io.sockets;
const adapterSpies = ['broadcast', 'addSockets', 'delSockets', 'disconnectSockets'].map((methodName) =>
  vi.spyOn(namespace.adapter, methodName),
);

/** The adapter applies an operation after its NOTIFY, which can be later than the HTTP response. */
function waitForAdapter() {
  return Promise.all(adapterSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)));
}

function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

function openSocket(token) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => socket.close());
  return socket;
}

/** Connects as `client`. `getEvents` returns each `[name, payload]` that was sent to the socket since, by name. */
async function connectListener(client) {
  await waitForAdapter();
  const socket = openSocket(client.token);
  const events = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await waitForEvent(socket, 'connect');

  async function getEvents() {
    await waitForAdapter();
    // A socket delivers in order, so every earlier event precedes the barrier.
    namespace.sockets.get(socket.id).emit(BARRIER_EVENT);
    await waitForEvent(socket, BARRIER_EVENT);
    return events.filter(([name]) => name !== BARRIER_EVENT).sort(([first], [second]) => first.localeCompare(second));
  }

  return { socket, getEvents };
}

function revertUnit(unit, headers) {
  return getSuccessBody(
    managerClient.post(`/units/${unit.id}/revert`, { fromStage: unit.stage, note: 'Redo' }, headers),
  );
}

test.each([undefined, 'unknown', 17])('refuses a socket whose token is %s', async (token) => {
  const error = await waitForEvent(openSocket(token), 'connect_error');

  expect(error.data).toEqual({ code: 'UNAUTHENTICATED' });
});

describe('unit events', () => {
  test('unit:stage reaches other roles and the assigned engineer, and no other engineer', async () => {
    const unit = await seedUnit({ stage: 'InTransit', engineerId });
    const listeners = await Promise.all([warehouseClient, engineerClient, otherEngineerClient].map(connectListener));

    await revertUnit(unit);

    const expectedEvent = ['unit:stage', { unitId: unit.id, stage: 'Packed' }];
    expect(await Promise.all(listeners.map(({ getEvents }) => getEvents()))).toEqual([
      [expectedEvent],
      [expectedEvent],
      [],
    ]);
  });

  test('assignment:update reaches the previous and the new engineer, and later events only the new one', async () => {
    const unit = await seedUnit({ engineerId });
    const [previousListener, newListener] = await Promise.all(
      [engineerClient, otherEngineerClient].map(connectListener),
    );

    await assignUnit(unit, otherEngineerClient.user.id);
    await fixtures.createDefect(unit);

    const payload = { unitId: unit.id };
    expect(await previousListener.getEvents()).toEqual([['assignment:update', payload]]);
    expect(await newListener.getEvents()).toEqual([
      ['assignment:update', payload],
      ['unit:update', payload],
    ]);
  });

  test('a large write sends one units:update, within the scope', async () => {
    const shipment = await createShipment({
      units: await seedUnits(MAX_UNIT_EVENTS_PER_WRITE + 1, { stage: 'Packed', engineerId }),
    });
    const [listener, otherListener] = await Promise.all([engineerClient, otherEngineerClient].map(connectListener));

    await managerClient.post(`/shipments/${shipment.id}/status`, { status: 'InTransit' });

    expect(await listener.getEvents()).toEqual([
      ['shipment:update', { shipmentId: shipment.id }],
      ['units:update', {}],
    ]);
    expect(await otherListener.getEvents()).toEqual([]);
  });
});

describe('timing', () => {
  test('a refetch on an event reads the committed change', async () => {
    const unit = await seedUnit({ stage: 'InTransit' });
    const { socket } = await connectListener(warehouseClient);
    const refetch = waitForEvent(socket, 'unit:stage').then(({ unitId }) => getUnit(unitId));

    await revertUnit(unit);

    expect((await refetch).stage).toBe('Packed');
  });

  test('a write that is rolled back after moving its units sends nothing', async () => {
    const checkpoint = { ...CHECKPOINT, id: randomUUID() };
    await managerClient.post(`/shipments/${(await createShipment()).id}/checkpoints`, checkpoint);
    const unit = await seedUnit({ stage: 'Packed' });
    const shipment = await createShipment({ units: [unit] });
    const listener = await connectListener(warehouseClient);

    const response = await managerClient.post(`/shipments/${shipment.id}/checkpoints`, checkpoint);

    expect(response.body.code).toBe('ID_IN_USE');
    expect((await getUnit(unit.id)).stage).toBe('Packed');
    expect(await listener.getEvents()).toEqual([]);
  });

  test('a repeated Idempotency-Key sends no second event', async () => {
    const unit = await seedUnit({ stage: 'InTransit' });
    const listener = await connectListener(warehouseClient);
    const headers = { 'Idempotency-Key': randomUUID() };

    await revertUnit(unit, headers);
    await revertUnit(unit, headers);

    expect(await listener.getEvents()).toHaveLength(1);
  });
});

test("a shipment's events reach the receiving engineer without other units, and no other engineer", async () => {
  const unit = await seedUnit({ stage: 'Packed', engineerId });
  const { id: shipmentId } = await createShipment({ units: [unit, await seedUnit({ stage: 'Packed' })] });
  const { token } = await getSuccessBody(managerClient.post(`/shipments/${shipmentId}/tracking-token`));
  const [listener, otherListener] = await Promise.all([engineerClient, otherEngineerClient].map(connectListener));

  await managerClient.post(`/shipments/${shipmentId}/checkpoints`, CHECKPOINT);
  await server.anonymousClient.get(`/track?id=${token}&lat=51.95&lon=1.31&timestamp=${POSITION.capturedAt}`);

  expect(await listener.getEvents()).toEqual([
    ['shipment:checkpoint', { shipmentId }],
    ['shipment:position', { shipmentId, ...POSITION }],
    ['unit:stage', { unitId: unit.id, stage: 'InTransit' }],
  ]);
  expect(await otherListener.getEvents()).toEqual([]);
});

test("removing an engineer's last unit from a shipment notifies that engineer", async () => {
  const unit = await seedUnit({ engineerId });
  const { id: shipmentId } = await createShipment({ units: [unit] });
  const listener = await connectListener(engineerClient);

  await managerClient.delete(`/shipments/${shipmentId}/units/${unit.id}`);

  expect(await listener.getEvents()).toContainEqual(['shipment:update', { shipmentId }]);
});

test('template:update reaches an engineer without units', async () => {
  const listener = await connectListener(await server.createClient('engineer'));

  await managerClient.post('/checklist-template-items', { stage: 'ActiveOperation', text: 'Fence locked' });

  expect(await listener.getEvents()).toEqual([['template:update', {}]]);
});

describe('changes to what the lists show', () => {
  const LIST_EVENT = ['units:update', {}];

  test.each([
    ['a new site', () => fixtures.createSite()],
    ['an invitation', () => adminClient.post('/users', { email: 'new@example.com', name: 'New', role: 'engineer' })],
    ['a renamed user', () => adminClient.patch(`/users/${adminClient.user.id}`, { name: 'Renamed' })],
  ])('%s sends units:update to a manager, and not to an engineer', async (_description, sendRequest) => {
    const [listener, engineerListener] = await Promise.all([managerClient, engineerClient].map(connectListener));

    await sendRequest();

    expect(await listener.getEvents()).toEqual([LIST_EVENT]);
    expect(await engineerListener.getEvents()).toEqual([]);
  });

  test("a site edit sends units:update to the site's engineers, and no other engineer", async () => {
    const site = await fixtures.createSite();
    await seedUnit({ siteId: site.id, engineerId });
    const listeners = await Promise.all([warehouseClient, engineerClient, otherEngineerClient].map(connectListener));

    await managerClient.patch(`/sites/${site.id}`, { name: 'Renamed' });

    expect(await Promise.all(listeners.map(({ getEvents }) => getEvents()))).toEqual([[LIST_EVENT], [LIST_EVENT], []]);
  });

  test('a new day limit sends units:update to an engineer', async () => {
    const listener = await connectListener(engineerClient);

    await managerClient.put('/stage-day-limits', { Commissioning: 10 });

    expect(await listener.getEvents()).toEqual([LIST_EVENT]);
  });
});

describe('account changes', () => {
  test.each([
    ['warehouse', 'engineer', ['user:update']],
    ['engineer', 'warehouse', ['unit:update', 'user:update']],
  ])('an open socket that changes from %s to %s then receives %j', async (oldRole, role, expectedNames) => {
    const client = await server.createClient(oldRole);
    const listener = await connectListener(client);

    await adminClient.patch(`/users/${client.user.id}`, { role });
    await waitForAdapter();
    await fixtures.createUnit();

    // The units:update of the role change is sent concurrently with the change of rooms.
    const names = (await listener.getEvents()).map(([name]) => name).filter((name) => name !== 'units:update');
    expect(names).toEqual(expectedNames);
  });

  test.each([
    ['deactivation', (client) => adminClient.patch(`/users/${client.user.id}`, { active: false })],
    ['signing out', (client) => client.post('/auth/logout')],
  ])("%s disconnects the user's socket and no other, and refuses a new one", async (_description, endSession) => {
    const client = await server.createClient('warehouse');
    const [listener, otherListener] = await Promise.all([client, warehouseClient].map(connectListener));
    const disconnection = waitForEvent(listener.socket, 'disconnect');
    const socketId = listener.socket.id;

    await endSession(client);
    await waitForAdapter();

    expect(namespace.sockets.has(socketId)).toBe(false);
    expect(await disconnection).toBe('io server disconnect');
    expect((await waitForEvent(openSocket(client.token), 'connect_error')).data.code).toBe('UNAUTHENTICATED');
    expect(namespace.sockets.has(otherListener.socket.id)).toBe(true);
  });

  test('the periodic session check disconnects the socket of an expired session', async () => {
    const client = await server.createClient('warehouse');
    const { socket } = await connectListener(client);
    const disconnection = waitForEvent(socket, 'disconnect');
    await fixtures.queryRows("UPDATE sessions SET last_used_at = '2020-01-01' WHERE user_id = $1", [client.user.id]);

    await server.socketServer.revalidateSessions();

    expect(await disconnection).toBe('io server disconnect');
  });
});

test("archiving a shipment's unit sends shipment:update", async () => {
  const unit = await seedUnit({ engineerId });
  const shipment = await createShipment({ units: [unit] });
  const listener = await connectListener(engineerClient);

  await fixtures.archiveUnit(unit);

  expect(await listener.getEvents()).toContainEqual(['shipment:update', { shipmentId: shipment.id }]);
});
