// Stores an inspected upload.
import { insertStoredFile } from './queries.js';

/** The bytes are durable before their row is committed, so no record points to a missing file. */
export async function storeFile(transaction, file, mediaStore) {
  if (file.thumbnail) await storeFile(transaction, file.thumbnail, mediaStore);
  await mediaStore.saveFile(file);
  await insertStoredFile(transaction, file);
}

/** Calls `operation` with a media store whose files are written once it has succeeded, so a refusal leaves no file. */
export async function runWithDeferredSaves(mediaStore, operation) {
  const files = [];
  const result = await operation({ ...mediaStore, saveFile: (file) => files.push(file) });
  await Promise.all(files.map((file) => mediaStore.saveFile(file)));
  return result;
}
