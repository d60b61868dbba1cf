// Tests the crypto adapter's call to expo-crypto.
import { crypto } from '../../adapters/crypto.js';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3f0c1b7e-5d52-4a0b-9c1e-2b8f6a7d4e90' }));

test('createUuid returns the UUID from the system generator', () => {
  expect(crypto.createUuid()).toBe('3f0c1b7e-5d52-4a0b-9c1e-2b8f6a7d4e90');
});
