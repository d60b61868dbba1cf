// Stores an inspected upload.
import { insertStoredFile } from './queries.js';

/** The bytes are durable before their row is inserted, so no committed record points to a missing file. */
export async function storeFile(transaction, file, mediaStore) {
  if (file.thumbnail) await storeFile(transaction, file.thumbnail, mediaStore);
  await mediaStore.saveFile(file);
  await insertStoredFile(transaction, file);
}
