// Tests that a captured photo reaches the queue, also when the app is killed while the camera is open.
import { StorageError } from '../../services/errors.js';
import { createPhotoCapture } from '../../services/photoCapture.js';
import { createEntryAction, createPhotoAction } from '../support/actions.js';
import { createFakeAdapters } from '../support/fakeAdapters.js';
import { createLocalQueue, loadStoredActions, USER_ID } from '../support/localQueue.js';
import { waitUntil } from '../support/timers.js';

const UNIT = { id: 'unit-1', serial: 'BX-0001' };
const PHOTO_ACTION = createPhotoAction(UNIT, { id: 'item-4' });

function createCapture(adapters) {
  const queue = createLocalQueue(adapters);
  return { queue, ...createPhotoCapture({ adapters, queue, userId: USER_ID }) };
}

test('queues one action for each photo from the library', async () => {
  const { adapters, device } = createFakeAdapters();
  ['first.jpg', 'second.jpg'].forEach((name) => device.setNextPhoto(device.createPhoto(name)));

  expect(await createCapture(adapters).capturePhotos('library', PHOTO_ACTION)).toBe(2);
  expect((await loadStoredActions(adapters)).map(({ file }) => file.name)).toEqual(['first.jpg', 'second.jpg']);
});

test('stores nothing when the user cancels', async () => {
  const { adapters, device } = createFakeAdapters();
  device.setNextPhoto(null);

  expect(await createCapture(adapters).capturePhotos('camera', PHOTO_ACTION)).toBe(0);
  expect(await adapters.storage.getAllKeys()).toEqual([]);
});

test('does not open the camera when storage is full', async () => {
  const { adapters, device } = createFakeAdapters();
  device.setStorageFull(true);

  await expect(createCapture(adapters).capturePhotos('camera', PHOTO_ACTION)).rejects.toBeInstanceOf(StorageError);
  expect(adapters.imagePicker.takePhoto).not.toHaveBeenCalled();
});

test('after a kill with the camera open, 3 earlier results are kept and the photo is recovered', async () => {
  const { adapters, device } = createFakeAdapters();
  const { queue, capturePhotos } = createCapture(adapters);
  for (const id of ['item-1', 'item-2', 'item-3']) await queue.enqueueAction(createEntryAction(UNIT, { id }));
  adapters.imagePicker.takePhoto.mockReturnValue(new Promise(() => {}));
  capturePhotos('camera', PHOTO_ACTION);
  await waitUntil(() => adapters.imagePicker.takePhoto.mock.calls.length > 0);
  device.setRecoverablePhoto(device.createPhoto('recovered.jpg'));

  await createCapture(adapters).recoverPhotos();

  const actions = await loadStoredActions(adapters);
  expect(actions.map(({ payload }) => payload.itemId)).toEqual(['item-1', 'item-2', 'item-3', 'item-4']);
  expect(actions[3].file.name).toBe('recovered.jpg');
});
