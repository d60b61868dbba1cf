// Tests the choice of the address that a phone connects to.
import { expect, test } from 'vitest';
import { findLanAddress } from '../network.js';

const lo = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];

test('skips loopback, virtual, link-local and IPv6 addresses', () => {
  const interfaces = {
    lo,
    docker0: [{ family: 'IPv4', address: '172.17.0.1' }],
    eth0: [{ family: 'IPv4', address: '169.254.8.20' }],
    wlan0: [
      { family: 'IPv6', address: 'fd00::20' },
      { family: 'IPv4', address: '192.168.1.20' },
    ],
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('returns the loopback address when there is no network', () => {
  expect(findLanAddress({ lo })).toBe('127.0.0.1');
});
