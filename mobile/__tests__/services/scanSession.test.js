// Tests that a confirmed scan is on the device, once and for one user.
import { StorageError } from '../../services/errors.js';
import { createScanSession } from '../../services/scanSession.js';
import { createFakeStorage } from '../support/fakeAdapters/storage.js';

function createSession(storage, userId = 'user-1') {
  return createScanSession({ storage, userId, sessionName: 'select' });
}

async function loadScanIds(storage, userId) {
  const session = createSession(storage, userId);
  await session.loadScans();
  return session.store.getState().scans.map(({ id }) => id);
}

test('stores concurrent scans in order, and a repeated one once', async () => {
  const { storage } = createFakeStorage();
  const { addScan } = createSession(storage);

  await Promise.all(['b', 'a', 'b', 'c'].map((id) => addScan({ id })));

  expect(await loadScanIds(storage)).toEqual(['b', 'a', 'c']);
});

test('rejects a scan while storage is full, and stores the next one', async () => {
  const { storage, controls } = createFakeStorage();
  const { addScan } = createSession(storage);
  controls.setStorageFull(true);
  await expect(addScan({ id: 'a' })).rejects.toBeInstanceOf(StorageError);
  controls.setStorageFull(false);

  await addScan({ id: 'b' });

  expect(await loadScanIds(storage)).toEqual(['b']);
});

test.each([
  ['user-1', ['a']],
  ['user-2', []],
])("with user-1's scan in format version 1, %s loads %j", async (userId, expectedIds) => {
  const { storage } = createFakeStorage();
  await storage.setItem('scans:user-1:select:1', '{"formatVersion":1,"id":"a","label":"BX-0001","sequence":1}');

  expect(await loadScanIds(storage, userId)).toEqual(expectedIds);
});

test('a key without a value does not fail the load', async () => {
  const { storage } = createFakeStorage();
  await createSession(storage).addScan({ id: 'a' });
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue(['scans:user-1:select:1', 'scans:user-1:select:2']);

  expect(await loadScanIds(storage)).toEqual(['a']);
});
