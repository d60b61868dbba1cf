// Tests the location adapter's calls to expo-location.
import * as Location from 'expo-location';
import { location } from '../../adapters/location.js';

jest.mock('expo-location');

const removeSubscription = jest.fn();

function createUpdate(elapsedMs) {
  const timestamp = Date.parse('2026-03-01T12:00:00Z') + elapsedMs;
  return { coords: { latitude: 51.9, longitude: 4.1, accuracy: 5 }, timestamp };
}

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

test('getPosition returns the coordinates with the time of the fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(createUpdate(0.5));

  const position = await location.getPosition();

  expect(position).toEqual({ latitude: 51.9, longitude: 4.1, capturedAt: '2026-03-01T12:00:00.000Z' });
});

test.each(['getPosition', 'watchPosition'])('%s throws PermissionDeniedError when denied', async (methodName) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location[methodName]()).rejects.toMatchObject({ name: 'PermissionDeniedError', permission: 'location' });
});

test('watchPosition drops updates that arrive well within the interval', async () => {
  const reportedTimes = [];
  await location.watchPosition((position) => reportedTimes.push(position.capturedAt));
  const [, handleUpdate] = Location.watchPositionAsync.mock.lastCall;

  [0, 1000, 5000, 9900, 11_000].map(createUpdate).forEach(handleUpdate);

  expect(reportedTimes).toEqual(['2026-03-01T12:00:00.000Z', '2026-03-01T12:00:09.900Z']);
});

test('watchPosition resolves a function that removes the subscription', async () => {
  const stopWatching = await location.watchPosition(jest.fn());

  stopWatching();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
