// Tests the device limits and faults that other tests rely on the fake adapters to simulate.
import { render } from '@testing-library/react-native';
import { createFakeAdapters } from './fakeAdapters.js';

const createValue = (sizeMb) => 'a'.repeat(sizeMb * 1024 * 1024);

test('storage accepts a value above 2 MB and then fails to read it', async () => {
  const { storage } = createFakeAdapters().adapters;
  await storage.setItem('key', createValue(3));

  await expect(storage.getItem('key')).rejects.toThrow('CursorWindow');
});

test('storage rejects a whole batch that exceeds 6 MB in all', async () => {
  const { storage } = createFakeAdapters().adapters;
  await storage.setItem('existing', createValue(5));

  await expect(storage.multiSet(Object.entries({ small: 'a', large: createValue(1) }))).rejects.toThrow('SQLITE_FULL');
  expect(await storage.getAllKeys()).toEqual(['existing']);
});

test('failNextStorageRead fails one read of a matching key', async () => {
  const { adapters, device } = createFakeAdapters();

  device.failNextStorageRead('queue');

  await expect(adapters.storage.getItem('theme')).resolves.toBeNull();
  await expect(adapters.storage.getItem('queue:1')).rejects.toThrow('SQLITE_IOERR');
  await expect(adapters.storage.getItem('queue:1')).resolves.toBeNull();
});

test('moveDocumentDirectory invalidates absolute URIs and keeps relative paths', async () => {
  const { adapters, device } = createFakeAdapters();
  const photo = device.createPhoto();
  const previousUri = await adapters.files.copyToDocuments(photo.uri, 'queue/1.jpg');

  device.moveDocumentDirectory();

  expect(() => device.readFile(previousUri)).toThrow('ENOENT');
  expect(device.readFile(adapters.files.getDocumentUri('queue/1.jpg'))).toHaveLength(photo.sizeBytes);
});

test.each([
  [true, [['BX-0001']]],
  [false, []],
])('scanCode with isActive %s makes the onScan calls %j', (isActive, expectedCalls) => {
  const { adapters, device } = createFakeAdapters();
  const onScan = jest.fn();
  render(<adapters.camera.ScannerView isActive={isActive} onScan={onScan} />);

  device.scanCode('BX-0001');

  expect(onScan.mock.calls).toEqual(expectedCalls);
});
