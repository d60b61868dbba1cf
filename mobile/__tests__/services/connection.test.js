// Tests when the app counts as offline, and how it probes for the connection.
import { createConnection } from '../../services/connection.js';
import { createFakeAdapters } from '../support/fakeAdapters.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startConnection({ isReachable }) {
  const { adapters, device } = createFakeAdapters();
  const startTime = Date.now();
  const probeTimesMs = [];
  async function sendProbe() {
    probeTimesMs.push(Date.now() - startTime);
    connection.trackRequest()(isReachable);
  }
  const connection = createConnection({ network: adapters.network, sendProbe });
  return { connection, device, probeTimesMs, stopMonitoring: connection.startMonitoring() };
}

test.each([true, false])('when the phone regains a network, a probe with isReachable %s decides', (isReachable) => {
  const { connection, device } = startConnection({ isReachable });
  device.setConnected(false);
  expect(connection.isOnline()).toBe(false);

  device.setConnected(true);

  expect(connection.isOnline()).toBe(isReachable);
});

test('probes with exponential backoff, up to every 10 s', () => {
  const { connection, probeTimesMs } = startConnection({ isReachable: false });

  connection.trackRequest()(false);
  jest.advanceTimersByTime(40_000);

  expect(probeTimesMs).toEqual([1000, 3000, 7000, 15_000, 25_000, 35_000]);
});

test.each([
  { onlineMs: 100, expectedDelayMs: 2000 },
  { onlineMs: 10_000, expectedDelayMs: 1000 },
])('after $onlineMs ms online, the next probe waits $expectedDelayMs ms', ({ onlineMs, expectedDelayMs }) => {
  const { connection, probeTimesMs } = startConnection({ isReachable: true });
  connection.trackRequest()(false);
  jest.advanceTimersByTime(1000 + onlineMs);

  connection.trackRequest()(false);
  jest.advanceTimersByTime(5000);

  expect(probeTimesMs).toEqual([1000, 1000 + onlineMs + expectedDelayMs]);
});

test('ignores the success of a request that started before the connection was lost', () => {
  const { connection } = startConnection({ isReachable: true });
  const reportOutcome = connection.trackRequest();
  connection.trackRequest()(false);

  reportOutcome(true);

  expect(connection.isOnline()).toBe(false);
});

test('ignores the timeout of a request that started before the connection returned', () => {
  const { connection, device } = startConnection({ isReachable: true });
  const reportOutcome = connection.trackRequest();
  device.setConnected(false);
  device.setConnected(true);

  reportOutcome(false);

  expect(connection.isOnline()).toBe(true);
});

test('sends no probe after the monitoring stops', () => {
  const { device, probeTimesMs, stopMonitoring } = startConnection({ isReachable: false });
  device.setConnected(false);

  stopMonitoring();
  jest.advanceTimersByTime(60_000);

  expect(probeTimesMs).toEqual([]);
});
