// Tests that a confirmed action is on the device, whatever happens to the app or its storage.
import { StorageError } from '../../../services/errors.js';
import { createEntryAction, createPhotoAction } from '../../support/actions.js';
import { createAppProcess } from '../../support/appProcess.js';
import { createFakeAdapters } from '../../support/fakeAdapters.js';
import { createLocalQueue, loadStoredActions, USER_ID } from '../../support/localQueue.js';

const UNIT = { id: 'unit-1', serial: 'BX-0001' };
const ITEM = { id: 'item-1' };

const createNoteAction = (note) => createEntryAction(UNIT, ITEM, { note });
const listNotes = (actions) => actions.map(({ payload }) => payload.note);
const listFiles = ({ files }) => files.listDocuments(`queue/${USER_ID}`);

async function createQueueWithAction() {
  const { adapters, device } = createFakeAdapters();
  const queue = createLocalQueue(adapters);
  const action = await queue.enqueueAction(createPhotoAction(UNIT, ITEM, device.createPhoto()));
  return { adapters, device, queue, action };
}

test('10 actions in quick succession are stored in order by the time of the last confirmation', async () => {
  const { adapters } = createFakeAdapters();
  const appProcess = createAppProcess(adapters);
  const queue = createLocalQueue(appProcess.adapters);
  const notes = Array.from({ length: 10 }, (_value, index) => `Note ${index}`);

  await Promise.all(notes.map(createNoteAction).map(queue.enqueueAction));
  appProcess.killProcess();

  expect(listNotes(await loadStoredActions(adapters))).toEqual(notes);
});

test('queueing the 1,000th action writes that action alone, and reads nothing', async () => {
  const { adapters, queue } = await createQueueWithAction();
  for (let count = 2; count < 1000; count += 1) await queue.enqueueAction(createNoteAction('Earlier'));
  const spies = ['setItem', 'multiSet', 'multiGet', 'getAllKeys'].map((name) => jest.spyOn(adapters.storage, name));

  const action = await queue.enqueueAction(createNoteAction('Last'));

  expect(action.sequence).toBe(1000);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([
    [`queue:${USER_ID}:${action.id}`, JSON.stringify({ formatVersion: 1, ...action })],
  ]);
});

// Queueing and removing an upload make two adapter calls each, and a step precedes and follows each call.
test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a kill at step %i leaves an upload with its file, or neither',
  async (killStep) => {
    const { adapters, device } = createFakeAdapters();
    const onStep = jest.fn();
    const appProcess = createAppProcess(adapters, onStep);
    const queue = createLocalQueue(appProcess.adapters);
    await queue.loadQueue();

    await new Promise((resolve) => {
      onStep
        .mockClear()
        .mockImplementation(() => onStep.mock.calls.length === killStep && resolve(appProcess.killProcess()));
      queue.enqueueAction(createPhotoAction(UNIT, ITEM, device.createPhoto())).then(queue.removeAction);
    });

    const actions = await loadStoredActions(adapters);
    expect(await listFiles(adapters)).toEqual(actions.map(({ file }) => file.path));
  },
);

test('with full storage, rejects the new action, deletes its file and keeps the earlier one', async () => {
  const { adapters, device, queue, action } = await createQueueWithAction();
  device.setStorageFull(true);

  const enqueuePromise = queue.enqueueAction(createPhotoAction(UNIT, ITEM, device.createPhoto()));

  await expect(enqueuePromise).rejects.toBeInstanceOf(StorageError);
  expect(queue.getActions()).toEqual([action]);
  expect(await listFiles(adapters)).toEqual([action.file.path]);
  expect(await loadStoredActions(adapters)).toEqual([action]);
});

test('a failed read is reported and changes nothing, and a new action is queued after the stored ones', async () => {
  const { adapters, device, action } = await createQueueWithAction();
  const queue = createLocalQueue(adapters);
  device.failNextStorageRead('queue');

  await expect(queue.loadQueue()).rejects.toBeInstanceOf(StorageError);
  expect(queue.store.getState().hasLoadFailed).toBe(true);
  const nextAction = await queue.enqueueAction(createNoteAction('Next'));

  expect(await loadStoredActions(adapters)).toEqual([action, nextAction]);
  expect(await listFiles(adapters)).toEqual([action.file.path]);
});

test('an unknown format version fails the load, and its file is kept', async () => {
  const { adapters, action } = await createQueueWithAction();
  await adapters.storage.setItem(`queue:${USER_ID}:${action.id}`, JSON.stringify({ formatVersion: 2 }));

  await expect(loadStoredActions(adapters)).rejects.toBeInstanceOf(StorageError);
  expect(await listFiles(adapters)).toEqual([action.file.path]);
});

test('a key without a value does not fail the load', async () => {
  const { adapters, action } = await createQueueWithAction();
  const keys = [...(await adapters.storage.getAllKeys()), `queue:${USER_ID}:removed`];
  jest.spyOn(adapters.storage, 'getAllKeys').mockResolvedValue(keys);

  expect(await loadStoredActions(adapters)).toEqual([action]);
});

test('a file that cannot be deleted fails neither the removal nor the next load', async () => {
  const { adapters, queue, action } = await createQueueWithAction();
  jest.spyOn(adapters.files, 'deleteDocument').mockRejectedValue(new Error('EBUSY'));
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await queue.removeAction(action);

  expect(queue.getActions()).toEqual([]);
  expect(await loadStoredActions(adapters)).toEqual([]);
});

test('retryAction gives a failed action all its attempts again', async () => {
  const { adapters, queue, action } = await createQueueWithAction();
  await queue.updateAction(action.id, { status: 'failed', attempts: 5, error: { isTransient: true } });

  await queue.retryAction(action);

  expect(await loadStoredActions(adapters)).toEqual([{ ...action, status: 'pending', attempts: 0 }]);
});
