// Stores files in the media directory, each under its SHA-256. A stored file is never changed or deleted.
import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@cellhaul/domain';

async function syncDirectory(directory) {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createMediaStore(mediaDirectory) {
  function getFilePath(sha256) {
    return path.resolve(mediaDirectory, sha256.slice(0, 2), sha256);
  }

  /** Resolves once the file is durable. The rename is atomic, so a crash leaves no partial file under its hash. */
  async function saveFile({ sha256, bytes }) {
    const filePath = getFilePath(sha256);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    try {
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, filePath);
      await Promise.all([path.dirname(filePath), mediaDirectory].map(syncDirectory));
    } catch (cause) {
      await Promise.allSettled([rm(temporaryPath, { force: true })]);
      throw new ApiError('STORAGE_UNAVAILABLE', { cause });
    }
  }

  return { getFilePath, saveFile, readFile: (sha256) => readFile(getFilePath(sha256)) };
}
