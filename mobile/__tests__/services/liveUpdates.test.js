// Tests that the server's events update the active queries.
import { queryKeys } from '../../services/cache/queryKeys.js';
import { applyPosition } from '../../services/liveUpdates.js';
import { server } from '../support/server.js';
import { launchServices, observeQuery } from '../support/services.js';
import { waitUntil } from '../support/timers.js';

const POSITION = { latitude: 51.95, longitude: 1.31, capturedAt: '2026-03-01T10:00:00.000Z' };

/** Resolves after the first fetch and the refetch that follows the socket's connection. */
async function launchWithQuery(queryKey, url) {
  const app = await launchServices({ client: await server.createClient('operations') });
  const getData = observeQuery(app, queryKey, url);
  await waitUntil(() => app.queryClient.getQueryState(queryKey).dataUpdateCount === 2);
  app.proxy.requests.length = 0;
  return { ...app, getData };
}

test("a unit's detail follows another user's stage change", async () => {
  const unit = await server.createUnit();
  await server.completeChecklist(unit);
  const { getData, proxy } = await launchWithQuery(queryKeys.unit(unit.id), `/units/${unit.id}`);

  await server.advanceToStage(unit, 'Packed');

  await waitUntil(() => getData().stage === 'Packed');
  expect(proxy.requests).toHaveLength(1);
});

test('a status change that sends an event for each of 20 units causes one refetch', async () => {
  const units = await Promise.all(
    Array.from({ length: 20 }, () => server.createUnitWithoutHistory({ stage: 'Packed' })),
  );
  const shipment = await server.createShipment({ units });
  const { getData, proxy } = await launchWithQuery(['dashboard'], '/dashboard');

  await server.managerClient.post(`/shipments/${shipment.id}/status`, { status: 'InTransit' });

  await waitUntil(() => getData().stageCounts.InTransit === 20);
  expect(proxy.requests).toHaveLength(1);
});

test('a position updates the open shipment without a request', async () => {
  const { id } = await server.createShipment();
  const { getData, proxy } = await launchWithQuery(queryKeys.shipment(id), `/shipments/${id}`);

  await server.managerClient.post(`/shipments/${id}/positions`, POSITION);

  await waitUntil(() => getData().latestPosition !== null);
  expect(getData()).toMatchObject({ latestPosition: POSITION, route: [POSITION] });
  expect(proxy.requests).toEqual([]);
});

test('applyPosition ignores a position that is older than the latest', () => {
  const shipment = { latestPosition: POSITION, route: [POSITION] };

  expect(applyPosition(shipment, { ...POSITION, capturedAt: '2026-03-01T09:59:59.000Z' })).toBeUndefined();
});

test('a change made while the socket was down is fetched when it reconnects', async () => {
  const unit = await server.createUnit();
  const { getData, proxy } = await launchWithQuery(queryKeys.unit(unit.id), `/units/${unit.id}`);
  proxy.setFault('dropRequest');
  await server.managerClient.patch(`/units/${unit.id}`, { model: 'GridBlock 6000' });

  proxy.setFault(null);

  await waitUntil(() => getData().model === 'GridBlock 6000');
  expect(proxy.requests).toHaveLength(1);
});

test('a deactivated user is signed out without a refresh', async () => {
  const { user, clearSession } = await launchWithQuery(queryKeys.currentUser, '/me');

  await server.managerClient.patch(`/users/${user.id}`, { active: false });

  await waitUntil(() => clearSession.mock.calls.length > 0);
  expect(clearSession.mock.calls).toEqual([[{ wasRevoked: true }]]);
});
