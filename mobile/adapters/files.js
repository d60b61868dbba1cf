// Files in the document directory, which persists, and in the cache directory, which the system may empty.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { DownloadError } from './errors.js';
import { getUniqueFileName, sanitizeFileName } from './fileNames.js';

const CACHE_DIRECTORY_NAME = 'files';
const LIBRARY_CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
// Android's code, then that of iOS.
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
// expo-file-system reports the HTTP status only in its message.
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

/** Returns an unwritten File in a new cache subdirectory, so that equal names never collide. */
export function createCacheFile(fileName) {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

// iOS moves the document directory when the app is updated, so callers store only relative paths.
function getDocument(relativePath) {
  return new File(Paths.document, relativePath);
}

async function copyToDocuments(sourceUri, relativePath) {
  const destination = getDocument(relativePath);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(destination, { overwrite: true });
  return destination.uri;
}

async function deleteDocument(relativePath) {
  const file = getDocument(relativePath);
  if (file.exists) file.delete();
}

/** Returns the relative paths of the files directly in `relativeDirectory`, which need not exist. */
async function listDocuments(relativeDirectory) {
  const directory = new Directory(Paths.document, relativeDirectory);
  if (!directory.exists) return [];
  const entries = directory.list().filter((entry) => entry instanceof File);
  return entries.map((entry) => `${relativeDirectory}/${entry.name}`);
}

/** React Native streams the part from `file.uri` and percent-encodes `file.name`, which the server must decode. */
async function appendToForm(formData, fieldName, file) {
  // The upload would report a missing file as a network error, which is retried without end.
  if (!new File(file.uri).exists) throw new Error(`file.uri does not exist: ${file.uri}`);
  formData.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
}

/** Streams `url` to the cache directory and returns the local URI. Rejects with a DownloadError. */
async function downloadToCache({ url, headers = {}, fileName }) {
  const destination = createCacheFile(sanitizeFileName(fileName));
  try {
    // On Android a task tolerates 60 s without data; File.downloadFileAsync tolerates only 10 s.
    await File.createDownloadTask(url, destination, { headers, sessionType: 'foreground' }).downloadAsync();
    return destination.uri;
  } catch (error) {
    // Android leaves the bytes of an interrupted download.
    destination.parentDirectory.delete();
    const statusMatch = HTTP_STATUS_PATTERN.exec(error.message);
    throw new DownloadError(statusMatch && Number(statusMatch[1]), { cause: error });
  }
}

async function copyToCache(sourceUri, fileName) {
  const destination = createCacheFile(sanitizeFileName(fileName));
  await new File(sourceUri).copy(destination);
  return destination.uri;
}

/** Deletes the downloaded, picked and generated files, and the photos that expo-image has cached. */
async function clearCache() {
  for (const name of [CACHE_DIRECTORY_NAME, ...LIBRARY_CACHE_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Copies `file` to a directory that the user picks, overwriting nothing. Resolves false on cancellation. */
async function saveToDevice(file) {
  const directory = await pickDirectory();
  if (!directory) return false;

  // Android can copy into a picked directory only under the source's own name, so the source is renamed first.
  const existingNames = directory.list().map((entry) => entry.name);
  const renamedFile = createCacheFile(getUniqueFileName(sanitizeFileName(file.name), existingNames));
  await new File(file.uri).copy(renamedFile);
  await renamedFile.copy(directory);
  renamedFile.parentDirectory.delete();
  return true;
}

export const files = {
  copyToDocuments,
  getDocumentUri: (relativePath) => getDocument(relativePath).uri,
  hasDocument: async (relativePath) => getDocument(relativePath).exists,
  deleteDocument,
  listDocuments,
  appendToForm,
  downloadToCache,
  copyToCache,
  clearCache,
  readBase64: async (uri) => new File(uri).base64(),
  saveToDevice,
};
