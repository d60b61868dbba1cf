// Tests the haptics adapter's calls to expo-haptics.
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from '../../adapters/haptics.js';

jest.mock('expo-haptics');

test.each([
  ['signalSuccess', 'success'],
  ['signalWarning', 'warning'],
  ['signalError', 'error'],
])('%s triggers the %s notification', async (methodName, expectedType) => {
  notificationAsync.mockResolvedValue();

  await haptics[methodName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

test('signalSelection triggers the selection feedback', async () => {
  selectionAsync.mockResolvedValue();

  await haptics.signalSelection();

  expect(selectionAsync).toHaveBeenCalled();
});

test.each(Object.keys(haptics))('%s resolves when the library rejects', async (methodName) => {
  notificationAsync.mockRejectedValue(new Error('No vibrator'));
  selectionAsync.mockRejectedValue(new Error('No vibrator'));

  await expect(haptics[methodName]()).resolves.toBeUndefined();
});
