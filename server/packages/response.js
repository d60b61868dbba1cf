// Streams a site package as a ZIP file, one file at a time, and ends it with a manifest in sha256sum format.
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { ApiError } from '@cellhaul/domain';
import { ZipArchive } from 'archiver';
import { sendStream } from '../files/response.js';

const MANIFEST_PATH = 'SHA256SUMS.txt';
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/** Returns `{ bytes, sha256 }`. Throws for a stored file whose content has changed. */
async function readPackageFile(file, mediaStore) {
  const bytes = file.sha256 ? await mediaStore.readFile(file.sha256) : Buffer.from(file.text);
  const sha256 = hash('sha256', bytes);
  if (file.sha256 && file.sha256 !== sha256) {
    throw new ApiError('STORAGE_UNAVAILABLE', { cause: new Error(`Stored file ${file.sha256} has SHA-256 ${sha256}`) });
  }
  return { bytes, sha256 };
}

async function appendFiles(archive, { files, mediaStore, signal }) {
  const manifestLines = [];
  for await (const file of files) {
    const { bytes, sha256 } = await readPackageFile(file, mediaStore);
    manifestLines.push(`${sha256}  ${file.path}\n`);
    archive.append(bytes, { name: file.path });
    await once(archive, 'entry', { signal });
    // `append` applies no backpressure, so a slow client would otherwise leave the whole package in memory.
    if (archive.writableNeedDrain) await once(archive, 'drain', { signal });
  }
  archive.append(manifestLines.join(''), { name: MANIFEST_PATH });
  await archive.finalize();
}

/** A failure closes the connection before the ZIP's central directory is written, so the download cannot look whole. */
export async function sendSitePackage(response, { fileName, files }, { mediaStore }) {
  // Photos and PDFs are already compressed.
  const archive = new ZipArchive({ store: true });
  const abortController = new AbortController();
  response.attachment(fileName).setTimeout(IDLE_TIMEOUT_MS);

  appendFiles(archive, { files, mediaStore, signal: abortController.signal }).catch((error) => archive.destroy(error));
  try {
    await sendStream(response, archive);
  } finally {
    abortController.abort();
  }
}
