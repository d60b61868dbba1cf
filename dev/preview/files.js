// The `files` adapter. A URI is an object URL, and the document directory is kept in IndexedDB.
import { DownloadError } from '@cellhaul/mobile/adapters/errors.js';
import { createStore, del, entries, set } from 'idb-keyval';

const store = createStore('cellhaul-documents', 'files');

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function readBase64(uri) {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
  });
}

/** Saves `file` through the browser's download manager. */
export function downloadFile(file) {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}

/** Loads the stored documents first, because `getDocumentUri` is synchronous. */
export async function createFilesAdapter() {
  const storedEntries = await entries(store);
  const urisByPath = new Map(storedEntries.map(([relativePath, blob]) => [relativePath, URL.createObjectURL(blob)]));

  return {
    async copyToDocuments(sourceUri, relativePath) {
      const blob = await readBlob(sourceUri);
      await set(relativePath, blob, store);
      urisByPath.set(relativePath, URL.createObjectURL(blob));
      return urisByPath.get(relativePath);
    },
    getDocumentUri: (relativePath) => urisByPath.get(relativePath) ?? `blob:${window.origin}/${relativePath}`,
    hasDocument: async (relativePath) => urisByPath.has(relativePath),
    async deleteDocument(relativePath) {
      await del(relativePath, store);
      urisByPath.delete(relativePath);
    },
    async listDocuments(relativeDirectory) {
      return [...urisByPath.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === relativeDirectory);
    },
    async appendToForm(formData, fieldName, file) {
      const blob = new Blob([await readBlob(file.uri)], { type: file.mimeType });
      // React Native's FormData percent-encodes the file name, and the server expects that form.
      formData.append(fieldName, blob, encodeURIComponent(file.name));
    },
    async downloadToCache({ url, headers }) {
      const response = await fetch(url, { headers }).catch((cause) => {
        throw new DownloadError(null, { cause });
      });
      if (!response.ok) throw new DownloadError(response.status);
      return URL.createObjectURL(await response.blob());
    },
    copyToCache: async (sourceUri) => URL.createObjectURL(await readBlob(sourceUri)),
    // An object URL is released with its page.
    clearCache: async () => {},
    readBase64,
    async saveToDevice(file) {
      downloadFile(file);
      return true;
    },
  };
}
