// Tests that the fake adapters, on which the screen tests run, have the interface of the native ones.
import { nativeAdapters } from '../../adapters/index.js';
import { createFakeAdapters } from '../support/fakeAdapters.js';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../adapters/pdf/PdfPages.js', () => 'PdfPages');

function getMemberTypes(value) {
  if (typeof value !== 'object') return typeof value;
  return Object.fromEntries(Object.entries(value).map(([name, member]) => [name, getMemberTypes(member)]));
}

test('nativeAdapters and the fake adapters have the same members', () => {
  expect(getMemberTypes(createFakeAdapters().adapters)).toEqual(getMemberTypes(nativeAdapters));
});
