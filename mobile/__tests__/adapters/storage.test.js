// Tests the storage adapter's calls to AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { storage } from '../../adapters/storage.js';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('sets, gets and removes one item', async () => {
  await storage.setItem('key', 'value');
  expect(await storage.getItem('key')).toBe('value');

  await storage.removeItem('key');
  expect(await storage.getItem('key')).toBeNull();
});

test('sets, gets and removes a batch', async () => {
  await storage.multiSet(Object.entries({ first: '1', second: '2' }));
  await storage.multiRemove(['first']);

  expect(await storage.getAllKeys()).toEqual(['second']);
  expect(await storage.multiGet(['first', 'second'])).toEqual(Object.entries({ first: null, second: '2' }));
});

test.each(['multiGet', 'multiSet', 'multiRemove'])('%s does not forward an empty batch', async (methodName) => {
  await storage[methodName]([]);

  expect(AsyncStorage[methodName]).not.toHaveBeenCalled();
});

test.each([
  { platform: 'android', isExpoGo: true, expectedMb: 6 },
  { platform: 'android', isExpoGo: false, expectedMb: 100 },
  { platform: 'ios', isExpoGo: true, expectedMb: 100 },
])('capacityBytes is $expectedMb MB on $platform with isExpoGo $isExpoGo', ({ platform, isExpoGo, expectedMb }) => {
  jest.replaceProperty(Platform, 'OS', platform);
  isRunningInExpoGo.mockReturnValue(isExpoGo);

  expect(storage.capacityBytes).toBe(expectedMb * 1024 * 1024);
});
