// Compares the files in the media directory with their recorded hashes.
import { hash } from 'node:crypto';
import { listStoredFileHashes } from './queries.js';

/** Returns null when the file's content has the hash `sha256`. */
async function findFailureReason(mediaStore, sha256) {
  try {
    const bytes = await mediaStore.readFile(sha256);
    return hash('sha256', bytes) === sha256 ? null : 'SHA-256 mismatch';
  } catch ({ cause }) {
    return cause.code === 'ENOENT' ? 'missing' : `unreadable (${cause.code})`;
  }
}

/** Returns `{ fileCount, failures }`. A failure is `{ filePath, reason }`. */
export async function verifyStoredFiles(database, mediaStore) {
  const hashes = await listStoredFileHashes(database);
  const failures = [];
  for (const sha256 of hashes) {
    const reason = await findFailureReason(mediaStore, sha256);
    if (reason) failures.push({ filePath: mediaStore.getFilePath(sha256), reason });
  }
  return { fileCount: hashes.length, failures };
}
