// Stores files in the media directory, each under its SHA-256. A stored file is never changed or deleted.
import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@cellhaul/domain';

// Another instance can still be writing a younger temporary file.
const MAX_TEMPORARY_FILE_AGE_MS = 60 * 60 * 1000;

async function syncDirectory(directory) {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function throwStorageError(cause) {
  throw new ApiError('STORAGE_UNAVAILABLE', { cause });
}

export function createMediaStore(mediaDirectory) {
  const temporaryDirectory = path.resolve(mediaDirectory, 'tmp');

  function getFilePath(sha256) {
    return path.resolve(mediaDirectory, sha256.slice(0, 2), sha256);
  }

  /** Creates the media directory, checks that it is writable, and removes the temporary files that a crash left. */
  async function prepareDirectory() {
    await mkdir(temporaryDirectory, { recursive: true });
    await Promise.all([mediaDirectory, temporaryDirectory].map((directory) => access(directory, constants.W_OK)));
    for (const name of await readdir(temporaryDirectory)) {
      const createdAtMs = Number(name.match(/^(\d+)-.+\.tmp$/)?.[1]);
      const isStale = Date.now() - createdAtMs > MAX_TEMPORARY_FILE_AGE_MS;
      if (isStale) await rm(path.join(temporaryDirectory, name), { force: true });
    }
  }

  /** Resolves once the file is durable. The rename is atomic, so a crash leaves no partial file under its hash. */
  async function saveFile({ sha256, bytes }) {
    const filePath = getFilePath(sha256);
    const temporaryPath = path.join(temporaryDirectory, `${Date.now()}-${randomUUID()}.tmp`);
    try {
      await mkdir(temporaryDirectory, { recursive: true });
      await writeFile(temporaryPath, bytes, { flush: true });
      await mkdir(path.dirname(filePath), { recursive: true });
      await rename(temporaryPath, filePath);
      await Promise.all([path.dirname(filePath), mediaDirectory].map(syncDirectory));
    } catch (cause) {
      await Promise.allSettled([rm(temporaryPath, { force: true })]);
      throwStorageError(cause);
    }
  }

  return {
    getFilePath,
    prepareDirectory,
    saveFile,
    assertFileExists: (sha256) => access(getFilePath(sha256), constants.R_OK).catch(throwStorageError),
    openFile: (sha256) => open(getFilePath(sha256)).catch(throwStorageError),
    readFile: (sha256) => readFile(getFilePath(sha256)).catch(throwStorageError),
  };
}
