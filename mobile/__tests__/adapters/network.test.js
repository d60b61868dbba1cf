// Tests the network adapter's calls to NetInfo.
import NetInfo from '@react-native-community/netinfo';
import { network } from '../../adapters/network.js';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('disables the reachability request', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
])('addListener reports the state %j as %s', (state, expectedValue) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce((handleState) => handleState(state));

  network.addListener(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('addListener returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(network.addListener(jest.fn())).toBe(unsubscribe);
});
