// Stores one user's pending actions, one key each, and their files. docs/offline.md describes the format.

export const QUEUE_FORMAT_VERSION = 1;

export function createQueueStorage({ storage, files, userId }) {
  const keyPrefix = `queue:${userId}:`;
  const fileDirectory = `queue/${userId}`;

  function parseAction([key, value]) {
    const { formatVersion, ...action } = JSON.parse(value);
    if (formatVersion !== QUEUE_FORMAT_VERSION) {
      throw new Error(`${key} has formatVersion ${formatVersion}; expected ${QUEUE_FORMAT_VERSION}`);
    }
    return action;
  }

  /** A file has no action when the app was killed between the two writes of an insert or a delete. */
  async function deleteOrphanedFiles(actions) {
    const usedPaths = new Set(actions.map(({ file }) => file?.path));
    for (const path of await files.listDocuments(fileDirectory)) {
      if (!usedPaths.has(path)) await files.deleteDocument(path);
    }
  }

  /** Returns the actions in the order in which they were queued. On an error, nothing is changed. */
  async function loadActions() {
    const keys = await storage.getAllKeys();
    const storedEntries = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
    const actions = storedEntries.map(parseAction).sort((first, second) => first.sequence - second.sequence);
    await deleteOrphanedFiles(actions);
    return actions;
  }

  function saveAction(action) {
    return storage.setItem(keyPrefix + action.id, JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, ...action }));
  }

  /** Copies `file` out of the cache directory, which the system may empty. The returned `path` is relative. */
  async function saveFile(actionId, { uri, name, mimeType, sizeBytes }) {
    const path = `${fileDirectory}/${actionId}`;
    await files.copyToDocuments(uri, path);
    return { path, name, mimeType, sizeBytes };
  }

  /** Returns the stored `file` with its present URI, or null if it no longer exists. */
  async function resolveFile(file) {
    return (await files.hasDocument(file.path)) ? { ...file, uri: files.getDocumentUri(file.path) } : null;
  }

  async function deleteAction(action) {
    await storage.removeItem(keyPrefix + action.id);
    if (action.file) await files.deleteDocument(action.file.path);
  }

  return { loadActions, saveAction, saveFile, resolveFile, deleteAction };
}
