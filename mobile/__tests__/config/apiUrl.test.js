// Tests the validation of the server address.
import { parseApiUrl } from '../../config/apiUrl.js';

test.each([
  ['https://cellhaul.test', 'https://cellhaul.test'],
  [' HTTPS://Cellhaul.test:8443/ ', 'https://cellhaul.test:8443'],
  ['https://cellhaul.test/api/', 'https://cellhaul.test/api'],
])('normalizes %j to %j', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

test.each([undefined, '', ' '])('rejects the missing value %j', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test.each(['cellhaul.test', 'localhost:3000', 'https://', 'https://a b', 'ftp://a'])('rejects %j', (value) => {
  expect(() => parseApiUrl(value, { allowsHttp: true })).toThrow('EXPO_PUBLIC_API_URL must be an absolute URL');
});

test.each(['https://user:password@a.test', 'https://a.test?key=1', 'https://a.test#top'])('rejects %j', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must not contain');
});

test.each(['http://cellhaul.test', 'HTTP://localhost'])('rejects %j without allowsHttp', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must use https://');
});

test('accepts http:// with allowsHttp', () => {
  expect(parseApiUrl('http://192.168.1.20:3000', { allowsHttp: true })).toBe('http://192.168.1.20:3000');
});
