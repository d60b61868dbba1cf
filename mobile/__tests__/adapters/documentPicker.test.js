// Tests the documentPicker adapter's calls to expo-document-picker.
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from '../../adapters/documentPicker.js';
import { createSourceFile, readText } from './fileFixtures.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');

function stubPickedFile(fields) {
  const source = createSourceFile('%PDF');
  const asset = { uri: source.uri, name: 'Prüfung.pdf', mimeType: 'application/pdf', size: 4, ...fields };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return source;
}

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('returns the copy that the picker made on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { uri } = stubPickedFile();

  const file = await documentPicker.pickFile({ kind: 'document' });

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: true }));
  expect(file).toEqual({ uri, name: 'Prüfung.pdf', mimeType: 'application/pdf', sizeBytes: 4 });
});

test('returns its own copy on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const source = stubPickedFile();

  const file = await documentPicker.pickFile({ kind: 'document' });
  source.delete();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
  expect(readText(file.uri)).toBe('%PDF');
});

test('supplies mimeType and sizeBytes when the provider reports neither', async () => {
  stubPickedFile({ mimeType: null, size: null });

  const file = await documentPicker.pickFile({ kind: 'document' });

  expect(file).toMatchObject({ mimeType: 'application/octet-stream', sizeBytes: 4 });
});

test.each([
  ['document', ['application/pdf', 'image/jpeg', 'image/png']],
  ['spreadsheet', expect.arrayContaining(['text/csv', 'text/comma-separated-values', 'text/tab-separated-values'])],
])('offers the MIME types of kind %s', async (kind, expectedTypes) => {
  await documentPicker.pickFile({ kind });

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: expectedTypes }));
});

test('resolves null on cancellation', async () => {
  expect(await documentPicker.pickFile({ kind: 'document' })).toBeNull();
});
