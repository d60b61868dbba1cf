// File hashes, and temporary directories and TLS certificates that are removed when the current test ends.
import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import selfsigned from 'selfsigned';
import { onTestFinished } from 'vitest';

const IP_ADDRESS_NAME_TYPE = 7;

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'cellhaul-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the settings that name a self-signed certificate for 127.0.0.1, and that certificate as `ca`. */
export async function createCertificate() {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }];
  const pems = await selfsigned.generate(null, { keyType: 'ec', algorithm: 'sha256', extensions });
  const directory = await createTemporaryDirectory();
  const tlsSettings = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  await writeFile(tlsSettings.TLS_CERT_FILE, pems.cert);
  await writeFile(tlsSettings.TLS_KEY_FILE, pems.private);
  return { tlsSettings, ca: pems.cert };
}
