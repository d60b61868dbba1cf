// Tests the secureStore adapter's calls to expo-secure-store.
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from '../../adapters/secureStore.js';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

const EXPECTED_OPTIONS = { keychainAccessible: 1 };

test('setItem restricts the value to this device', async () => {
  await secureStore.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', EXPECTED_OPTIONS);
});

test('getItem returns the stored value', async () => {
  getItemAsync.mockResolvedValue('token');

  expect(await secureStore.getItem('session')).toBe('token');
  expect(getItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});

test('removeItem deletes the key', async () => {
  await secureStore.removeItem('session');

  expect(deleteItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});
