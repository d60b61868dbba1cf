// Stores one user's pending actions, one key each, and their files. docs/offline.md describes the format.
import { readEntries } from '../storageAccess.js';

const QUEUE_FORMAT_VERSION = 1;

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

  /** The queue does not depend on a deletion: a file that remains is deleted by a later load. */
  function logDeletionFailure(error) {
    console.warn('Deleting a queued file failed', error);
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
    const actions = (await readEntries(storage, keyPrefix)).map(parseAction);
    actions.sort((first, second) => first.sequence - second.sequence);
    await deleteOrphanedFiles(actions).catch(logDeletionFailure);
    return actions;
  }

  function saveAction(action) {
    return storage.setItem(keyPrefix + action.id, JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, ...action }));
  }

  /** Returns the stored action. Its file is copied out of the cache directory, which the system may empty. */
  async function insertAction({ file: sourceFile, ...fields }) {
    const path = `${fileDirectory}/${fields.id}`;
    const { uri, name, mimeType, sizeBytes } = sourceFile ?? {};
    const action = { ...fields, file: sourceFile && { path, name, mimeType, sizeBytes } };
    try {
      if (sourceFile) await files.copyToDocuments(uri, path);
      await saveAction(action);
      return action;
    } catch (error) {
      await deleteFile(action);
      throw error;
    }
  }

  /** Returns the stored `file` with its present URI, or null if it no longer exists. */
  async function resolveFile(file) {
    return (await files.hasDocument(file.path)) ? { ...file, uri: files.getDocumentUri(file.path) } : null;
  }

  async function deleteFile({ file }) {
    if (file) await files.deleteDocument(file.path).catch(logDeletionFailure);
  }

  async function deleteAction(action) {
    await storage.removeItem(keyPrefix + action.id);
    await deleteFile(action);
  }

  return { loadActions, insertAction, saveAction, resolveFile, deleteAction };
}
