// Tests the files adapter on the in-memory file system that expo-file-system provides to Jest.
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { files } from '../../adapters/files.js';
import { createSourceFile, readText } from './fileFixtures.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const DOWNLOAD = { url: 'https://cellhaul.test/file', headers: { Authorization: 'Bearer token' }, fileName: 'a.pdf' };

afterEach(() => jest.restoreAllMocks());

describe('document directory', () => {
  test('copyToDocuments creates the parent directories', async () => {
    await files.copyToDocuments(createSourceFile('photo').uri, 'created/user/1.jpg');

    expect(readText(files.getDocumentUri('created/user/1.jpg'))).toBe('photo');
  });

  test('copyToDocuments replaces an existing document', async () => {
    await files.copyToDocuments(createSourceFile('first').uri, 'replaced/1.jpg');

    const uri = await files.copyToDocuments(createSourceFile('second').uri, 'replaced/1.jpg');

    expect(readText(uri)).toBe('second');
  });

  test('deleteDocument removes the document', async () => {
    await files.copyToDocuments(createSourceFile('photo').uri, 'deleted/1.jpg');
    expect(await files.hasDocument('deleted/1.jpg')).toBe(true);

    await files.deleteDocument('deleted/1.jpg');

    expect(await files.hasDocument('deleted/1.jpg')).toBe(false);
  });

  test('deleteDocument accepts an absent document', async () => {
    await expect(files.deleteDocument('absent/1.jpg')).resolves.toBeUndefined();
  });

  test('listDocuments returns the relative paths of files, without subdirectories', async () => {
    await files.copyToDocuments(createSourceFile('photo').uri, 'listed/1.jpg');
    await files.copyToDocuments(createSourceFile('photo').uri, 'listed/nested/2.jpg');

    expect(await files.listDocuments('listed')).toEqual(['listed/1.jpg']);
  });

  test('listDocuments returns an empty array for an absent directory', async () => {
    expect(await files.listDocuments('absent')).toEqual([]);
  });
});

describe('appendToForm', () => {
  test('adds a URI part whose file name React Native percent-encodes', async () => {
    const formData = new ReactNativeFormData();
    const { uri } = createSourceFile('pdf');

    await files.appendToForm(formData, 'file', { uri, name: 'Prüfung 1.pdf', mimeType: 'application/pdf' });

    const expectedHeaders = {
      'content-disposition': 'form-data; name="file"; filename="Pr%C3%BCfung%201.pdf"',
      'content-type': 'application/pdf',
    };
    expect(formData.getParts()).toMatchObject([{ uri, headers: expectedHeaders }]);
  });

  test('rejects when file.uri does not exist', async () => {
    const file = { uri: files.getDocumentUri('absent.pdf'), name: 'absent.pdf', mimeType: 'application/pdf' };

    await expect(files.appendToForm(new ReactNativeFormData(), 'file', file)).rejects.toThrow('does not exist');
  });
});

describe('downloadToCache', () => {
  function stubDownloadTask(runDownload = async () => {}) {
    return jest
      .spyOn(File, 'createDownloadTask')
      .mockImplementation((_url, destination) => ({ downloadAsync: () => runDownload(destination) }));
  }

  test('passes the headers and returns the destination URI', async () => {
    const createTask = stubDownloadTask();

    const uri = await files.downloadToCache(DOWNLOAD);

    const expectedOptions = { headers: DOWNLOAD.headers, sessionType: 'foreground' };
    expect(createTask).toHaveBeenCalledWith(DOWNLOAD.url, expect.objectContaining({ uri }), expectedOptions);
  });

  test('sanitizes fileName', async () => {
    stubDownloadTask();

    const uri = await files.downloadToCache({ ...DOWNLOAD, fileName: 'UN 38.3/2026.pdf' });

    expect(Paths.basename(uri)).toBe('UN 38.3_2026.pdf');
  });

  test.each([
    ['Unable to download a file: HTTP 403', 403],
    ['Unable to download a file: server returned HTTP 404', 404],
    ['The request timed out.', null],
  ])('converts "%s" to a DownloadError with status %s', async (message, status) => {
    stubDownloadTask(() => Promise.reject(new Error(message)));

    await expect(files.downloadToCache(DOWNLOAD)).rejects.toMatchObject({ name: 'DownloadError', status });
  });

  test('deletes a partial file', async () => {
    const createTask = stubDownloadTask(async (destination) => {
      destination.write('partial');
      throw new Error('Connection reset');
    });

    await expect(files.downloadToCache(DOWNLOAD)).rejects.toThrow();

    const [, destination] = createTask.mock.lastCall;
    expect(destination.exists).toBe(false);
  });
});

test('copyToCache keeps two files with the same fileName apart', async () => {
  const firstUri = await files.copyToCache(createSourceFile('first').uri, 'report.pdf');
  const secondUri = await files.copyToCache(createSourceFile('second').uri, 'report.pdf');

  expect([readText(firstUri), readText(secondUri)]).toEqual(['first', 'second']);
});

test('readBase64 returns the encoded content', async () => {
  expect(await files.readBase64(createSourceFile('%PDF').uri)).toBe('JVBERg==');
});

describe('saveToDevice', () => {
  const createReport = () => ({ uri: createSourceFile('new').uri, name: 'report.pdf' });

  function stubPickedDirectory(existingFileName) {
    const directory = createSourceFile('existing', existingFileName).parentDirectory;
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    return directory;
  }

  test('copies the file to the picked directory under file.name', async () => {
    const directory = stubPickedDirectory('other.pdf');

    expect(await files.saveToDevice(createReport())).toBe(true);
    expect(new File(directory, 'report.pdf').textSync()).toBe('new');
  });

  test('keeps an existing file with the same name', async () => {
    const directory = stubPickedDirectory('report.pdf');

    await files.saveToDevice(createReport());

    const contentsByName = Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
    expect(contentsByName).toEqual({ 'report.pdf': 'existing', 'report (2).pdf': 'new' });
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('resolves false on %s', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await files.saveToDevice(createReport())).toBe(false);
  });

  test('rethrows any other picker error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKING_IN_PROGRESS' });

    await expect(files.saveToDevice(createReport())).rejects.toEqual({ code: 'ERR_PICKING_IN_PROGRESS' });
  });
});

describe('clearCache', () => {
  test('deletes a cached file', async () => {
    const uri = await files.copyToCache(createSourceFile('pdf').uri, 'a.pdf');

    await files.clearCache();

    expect(new File(uri).exists).toBe(false);
  });

  test('keeps a queued file', async () => {
    await files.copyToDocuments(createSourceFile('photo').uri, 'kept/1.jpg');

    await files.clearCache();

    expect(await files.hasDocument('kept/1.jpg')).toBe(true);
  });

  test("clears expo-image's disk cache", async () => {
    await files.clearCache();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
