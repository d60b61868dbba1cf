// Tests reading the server's settings.
import { expect, test } from 'vitest';
import { readServerSettings } from '../../settings.js';
import { createCertificate } from './support/temporaryFiles.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://cellhaul:secret@localhost/cellhaul',
  SMTP_URL: 'smtps://cellhaul:secret@mail.example.com',
  MAIL_FROM: 'Cellhaul <cellhaul@example.com>',
  MEDIA_DIRECTORY: '/var/lib/cellhaul/media',
  HOST: '127.0.0.1',
  PORT: '8080',
};

function readWithChanges(changes) {
  return readServerSettings({ ...REQUIRED_SETTINGS, TRUST_PROXY: 'loopback', ...changes });
}

test('applies the defaults of the optional settings', () => {
  const expectedSettings = { PORT: 8080, DATABASE_POOL_SIZE: 20, LOG_LEVEL: 'info', SHUTDOWN_TIMEOUT_SECONDS: 25 };

  expect(readWithChanges({})).toMatchObject({ ...expectedSettings, tlsOptions: null });
});

test.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is blank', (name) => {
  expect(() => readWithChanges({ [name]: ' ' })).toThrow(`${name} is not set`);
});

test('names all missing settings in one error', () => {
  expect(() => readWithChanges({ SMTP_URL: undefined, PORT: undefined })).toThrow(/^SMTP_URL .*\nPORT .*$/);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/cellhaul'],
  ['SMTP_URL', 'mail.example.com:465'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Cellhaul'],
  ['MAIL_FROM', 'one@example.com, two@example.com'],
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '10.0.0.0/99'],
  ['TLS_CERT_FILE', '/nonexistent/cert.pem'],
  ['DATABASE_POOL_SIZE', '1'],
  ['LOG_LEVEL', 'verbose'],
  ['SHUTDOWN_TIMEOUT_SECONDS', '0'],
])('names %s when it is %s', (name, value) => {
  expect(() => readWithChanges({ [name]: value })).toThrow(`${name} must be`);
});

test.each(['DATABASE_URL', 'SMTP_URL'])('omits the password of an invalid %s from the error', (name) => {
  expect(() => readWithChanges({ [name]: 'http://cellhaul:secret@localhost' })).toThrow(/^(?!.*secret)/s);
});

test.each([
  ['loopback', 'loopback'],
  ['uniquelocal, 203.0.113.7, 2001:db8::/32', 'uniquelocal, 203.0.113.7, 2001:db8::/32'],
  ['2', 2],
  ['true', true],
])('parses TRUST_PROXY=%s to the value that Express takes', (text, expectedValue) => {
  expect(readWithChanges({ TRUST_PROXY: text }).TRUST_PROXY).toBe(expectedValue);
});

test.each([undefined, 'false', '0'])('requires a certificate when TRUST_PROXY is %s', (value) => {
  expect(() => readWithChanges({ TRUST_PROXY: value })).toThrow(/TLS_CERT_FILE.*TLS_KEY_FILE.*TRUST_PROXY/);
});

test.each(['TLS_CERT_FILE', 'TLS_KEY_FILE'])('names %s when only the other file is set', async (name) => {
  const { tlsSettings } = await createCertificate();

  expect(() => readWithChanges({ ...tlsSettings, [name]: undefined })).toThrow(`${name} is not set`);
});

test('refuses the key of another certificate', async () => {
  const [first, second] = await Promise.all([createCertificate(), createCertificate()]);
  const tlsSettings = { ...first.tlsSettings, TLS_KEY_FILE: second.tlsSettings.TLS_KEY_FILE };

  expect(() => readWithChanges(tlsSettings)).toThrow('TLS_CERT_FILE and TLS_KEY_FILE must hold');
});
