// Tests sending the phone's position to a shipment.
import { PermissionDeniedError } from '../../adapters/errors.js';
import { server } from '../support/server.js';
import { launchServices } from '../support/services.js';
import { waitUntil } from '../support/timers.js';

async function launchWithShipment(fields) {
  return { ...(await launchServices({ client: server.managerClient })), shipment: await server.createShipment(fields) };
}

test('sends each position until it is stopped', async () => {
  const { positionSharing, device, proxy, shipment } = await launchWithShipment();
  device.setPosition({ latitude: 51.9, longitude: 1.3, capturedAt: '2026-03-01T10:00:00.000Z' });

  await positionSharing.startSharing(shipment);
  device.setPosition({ latitude: 52.1, longitude: 1.1 });
  await waitUntil(() => proxy.requests.filter(({ status }) => status === 201).length === 2);
  positionSharing.stopSharing();

  expect((await server.getShipment(shipment.id)).latestPosition).toMatchObject({ latitude: 52.1, longitude: 1.1 });
  expect(device.isWatchingPosition()).toBe(false);
});

test('stops, and reports why, when the shipment has ended', async () => {
  const { positionSharing, device, shipment, onError } = await launchWithShipment({ statuses: ['Cancelled'] });

  await positionSharing.startSharing(shipment);

  await waitUntil(() => !device.isWatchingPosition());
  expect(onError.mock.calls).toEqual([[expect.objectContaining({ code: 'SHIPMENT_NOT_ACTIVE' })]]);
  onError.mockClear();
});

test('continues without a connection, and queues no position', async () => {
  const { positionSharing, connection, device, proxy, queue, shipment } = await launchWithShipment();
  proxy.setFault('dropRequest');

  await positionSharing.startSharing(shipment);

  await waitUntil(() => !connection.isOnline());
  expect(device.isWatchingPosition()).toBe(true);
  expect(queue.getActions()).toEqual([]);
});

test('does not start when the services stop during the permission prompt', async () => {
  const { positionSharing, device, shipment, stopServices } = await launchWithShipment();

  const startPromise = positionSharing.startSharing(shipment);
  stopServices();
  await startPromise;

  expect(device.isWatchingPosition()).toBe(false);
});

test('rejects without the location permission', async () => {
  const { positionSharing, device, shipment } = await launchWithShipment();
  device.setLocationPermission('denied');

  await expect(positionSharing.startSharing(shipment)).rejects.toBeInstanceOf(PermissionDeniedError);
  expect(positionSharing.store.getState().shipment).toBeNull();
});
