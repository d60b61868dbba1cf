// The `files` adapter on a temporary directory, with factories for the files that pickers return.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { DownloadError } from '../../../adapters/errors.js';
import { sanitizeFileName } from '../../../adapters/fileNames.js';

const JPEG_BYTES = fs.readFileSync(path.join(__dirname, 'photo.jpg'));
const PDF_BYTES = fs.readFileSync(path.join(__dirname, 'document.pdf'));

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cellhaul-device-'));
afterAll(() => fs.rmSync(rootDirectory, { recursive: true, force: true }));

const createDirectory = (parentDirectory) => fs.mkdtempSync(`${parentDirectory}${path.sep}`);
const readFile = (uri) => fs.readFileSync(fileURLToPath(uri));

export function createFakeFiles() {
  const cacheDirectory = createDirectory(rootDirectory);
  let documentDirectory = createDirectory(rootDirectory);

  const getDocumentPath = (relativePath) => path.join(documentDirectory, relativePath);
  const getDocumentUri = (relativePath) => pathToFileURL(getDocumentPath(relativePath)).href;

  function writeCacheFile(fileName, bytes) {
    const filePath = path.join(createDirectory(cacheDirectory), sanitizeFileName(fileName));
    fs.writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  const files = {
    getDocumentUri,
    async copyToDocuments(sourceUri, relativePath) {
      fs.cpSync(fileURLToPath(sourceUri), getDocumentPath(relativePath));
      return getDocumentUri(relativePath);
    },
    hasDocument: async (relativePath) => fs.existsSync(getDocumentPath(relativePath)),
    deleteDocument: async (relativePath) => fs.rmSync(getDocumentPath(relativePath), { force: true }),
    async listDocuments(relativeDirectory) {
      if (!fs.existsSync(getDocumentPath(relativeDirectory))) return [];
      const entries = fs.readdirSync(getDocumentPath(relativeDirectory), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => `${relativeDirectory}/${entry.name}`);
    },
    async appendToForm(formData, fieldName, file) {
      // React Native's FormData percent-encodes the file name, so the server receives it in this form.
      const encodedName = encodeURIComponent(file.name.replaceAll('/', '_'));
      formData.append(fieldName, new Blob([readFile(file.uri)], { type: file.mimeType }), encodedName);
    },
    async downloadToCache({ url, headers, fileName }) {
      const response = await fetch(url, { headers }).catch((cause) => {
        throw new DownloadError(null, { cause });
      });
      if (!response.ok) throw new DownloadError(response.status);
      return writeCacheFile(fileName, Buffer.from(await response.arrayBuffer()));
    },
    copyToCache: async (sourceUri, fileName) => writeCacheFile(fileName, readFile(sourceUri)),
    clearCache: jest.fn(async () => controls.clearCacheDirectory()),
    readBase64: async (uri) => readFile(uri).toString('base64'),
    saveToDevice: jest.fn(async () => true),
  };

  /** Writes `bytes`, a Buffer or a string, to the cache directory. */
  function createFile({ name, mimeType, bytes }) {
    return { uri: writeCacheFile(name, bytes), name, mimeType, sizeBytes: Buffer.byteLength(bytes) };
  }

  const controls = {
    createFile,
    createPhoto: (name = 'photo.jpg') => createFile({ name, mimeType: 'image/jpeg', bytes: JPEG_BYTES }),
    createPdf: (name = 'document.pdf') => createFile({ name, mimeType: 'application/pdf', bytes: PDF_BYTES }),
    readFile,
    clearCacheDirectory() {
      fs.rmSync(cacheDirectory, { recursive: true });
      fs.mkdirSync(cacheDirectory);
    },
    moveDocumentDirectory() {
      const nextDirectory = path.join(createDirectory(rootDirectory), 'Documents');
      fs.renameSync(documentDirectory, nextDirectory);
      documentDirectory = nextDirectory;
    },
  };

  return { files, controls };
}
