// Tests sending the queue to the server through a faulty network.
import { createChecklistAction } from '../../../services/queue/actions.js';
import {
  createAdvanceAction,
  createCheckpointAction,
  createEntryAction,
  createPhotoAction,
} from '../../support/actions.js';
import { setAppState } from '../../support/appProcess.js';
import { server } from '../../support/server.js';
import {
  createAssignment,
  createWriteFaults,
  enqueueActions,
  isWriteRequest,
  launchServices,
  waitForStatuses,
} from '../../support/services.js';
import { expireTimers, skipBackoffUntil } from '../../support/timers.js';

const isUploadRequest = ({ path }) => path === '/checklist-photos';

async function launchEngineer() {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  const ticks = items.map((item) => createEntryAction(unit, item));
  const photo = createPhotoAction(unit, items[0], app.device.createPhoto());
  return { app, client, unit, items, ticks, photo, advance: createAdvanceAction(unit) };
}

async function createOtherUnitTick({ user }, templateItem) {
  return createEntryAction(await server.createUnit({ engineerId: user.id }), templateItem);
}

function listAppliedIds({ proxy }) {
  const appliedRequests = proxy.requests.filter((request) => isWriteRequest(request) && request.status < 300);
  return appliedRequests.map(({ headers }) => headers['idempotency-key']);
}

test('after five 503s with backoff, 3 results and an advance stay unsent, and apply in order on Retry', async () => {
  const { app, unit, ticks, photo, advance } = await launchEngineer();
  app.proxy.setFault(createWriteFaults(Array(5).fill('unavailable')));
  const actions = await enqueueActions(app, [...ticks, photo, advance]);

  for (const delayMs of [1000, 2000, 4000, 8000]) await expireTimers(delayMs);
  await waitForStatuses(app, ['failed', 'pending', 'pending', 'pending']);
  await app.queue.retryAction(actions[0]);

  await waitForStatuses(app, []);
  expect(listAppliedIds(app)).toEqual(actions.map(({ id }) => id));
  expect((await server.getUnit(unit.id)).stage).toBe('PreInstallation');
});

test('an advance whose responses are lost is applied once', async () => {
  const { app, unit, advance } = await launchEngineer();
  await server.completeChecklist(unit);
  app.proxy.setFault(createWriteFaults(['dropResponse', 'dropResponse']));

  await app.queue.enqueueAction(advance);

  await skipBackoffUntil(() => app.queue.getActions().length === 0);
  const { stageEvents } = await server.getUnit(unit.id);
  expect(listAppliedIds(app)).toHaveLength(3);
  expect(stageEvents.map(({ toStage }) => toStage)).toEqual(['FactoryRegistered', 'PreInstallation']);
});

test('the removal of a photo that another user has removed succeeds', async () => {
  const { app, unit, items, photo } = await launchEngineer();
  const [{ id: photoId }] = await enqueueActions(app, [photo]);
  await waitForStatuses(app, []);
  await server.managerClient.delete(`/photos/${photoId}`);

  await app.queue.enqueueAction(createChecklistAction('removePhoto', unit, items[0], { photoId }));

  await waitForStatuses(app, []);
  expect(app.proxy.requests.findLast(isWriteRequest)).toMatchObject({ method: 'DELETE', status: 404 });
});

test('a tick is stored with the text that the phone showed, although the item had been edited', async () => {
  const { app, unit, items, ticks } = await launchEngineer();
  await server.managerClient.patch(`/checklist-template-items/${items[0].id}`, { text: 'Edited' });

  await app.queue.enqueueAction(ticks[0]);

  await waitForStatuses(app, []);
  expect((await server.getUnit(unit.id)).checklistEntries).toMatchObject([{ item: { text: items[0].text } }]);
});

test('1,000 actions with automatic and manual sync together make exactly 1,000 records', async () => {
  const shipment = await server.createShipment();
  const app = await launchServices({ client: server.managerClient });
  app.goOffline();
  const actions = await enqueueActions(app, Array(1000).fill(createCheckpointAction(shipment)));

  app.goOnline();
  const timer = setInterval(app.queueProcessor.processQueue, 5);
  await new Promise((resolve) => app.queue.store.subscribe(({ actions }) => actions.length === 0 && resolve()));
  clearInterval(timer);

  const rows = await server.queryRows('SELECT id FROM checkpoints ORDER BY recorded_at');
  expect(rows).toEqual(actions.map(({ id }) => ({ id })));
  expect(listAppliedIds(app)).toHaveLength(1000);
}, 240_000);

test.each(['dropRequest', 'captivePortal'])('an action that meets %s six times uses no attempt', async (fault) => {
  const { app, ticks } = await launchEngineer();
  app.proxy.setFault((request) => isWriteRequest(request) && fault);
  const { id } = await app.queue.enqueueAction(ticks[0]);

  await skipBackoffUntil(() => app.queueProcessor.store.getState().interruptionCounts[id] >= 6);

  expect(app.queue.getActions()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test("an upload that is always cut off does not hold up another unit's work", async () => {
  const { app, client, items, ticks, photo } = await launchEngineer();
  app.proxy.setFault((request) => isUploadRequest(request) && 'dropRequest');

  const actions = await enqueueActions(app, [photo, ticks[0], await createOtherUnitTick(client, items[0])]);

  await skipBackoffUntil(() => app.queue.getActions().length === 2);
  expect(listAppliedIds(app)).toEqual([actions[2].id]);
});

test('returning to the foreground checks the connection and sends the queue', async () => {
  const { app, ticks } = await launchEngineer();
  app.goOffline();
  await app.queue.enqueueAction(ticks[0]);
  setAppState('background');
  app.proxy.setFault(null);
  const requestSpy = jest.spyOn(app.api, 'get');

  setAppState('active');

  expect(requestSpy).toHaveBeenCalledWith('/health');
  await waitForStatuses(app, []);
});

test('a refused result and a refused photo stay on the phone with their values, file and reasons', async () => {
  const { app, unit, items } = await launchEngineer();
  const file = app.device.createFile({ name: 'photo.jpg', mimeType: 'image/jpeg', bytes: 'not an image' });
  await enqueueActions(app, [
    createEntryAction(unit, items[0], { measuredValue: 0.8 }),
    createPhotoAction(unit, items[0], file),
  ]);
  await waitForStatuses(app, ['failed', 'failed']);

  const [reading, photo] = (await app.restartApp()).queue.getActions();

  expect(reading).toMatchObject({
    payload: { measuredValue: 0.8 },
    error: { message: "This item doesn't take a reading" },
  });
  expect(photo).toMatchObject({ status: 'failed', attempts: 1 });
  expect(String(app.device.readFile(app.adapters.files.getDocumentUri(photo.file.path)))).toBe('not an image');
});

test('a refused advance becomes a conflict, and the evidence behind it is still stored', async () => {
  const { app, unit, photo, advance } = await launchEngineer();

  await enqueueActions(app, [advance, photo]);

  await waitForStatuses(app, ['conflict']);
  expect((await server.getUnit(unit.id)).checklistEntries[0].photoUrls).toHaveLength(1);
});

test('work for a reassigned unit fails, and is applied on Retry once the unit is assigned back', async () => {
  const { app, client, unit, ticks, advance } = await launchEngineer();
  await server.assignUnit(unit, null);
  const actions = await enqueueActions(app, [...ticks, advance]);
  await waitForStatuses(app, ['failed', 'failed', 'pending']);

  await server.assignUnit(unit, client.user.id);
  await Promise.all(actions.slice(0, 2).map(app.queue.retryAction));

  await waitForStatuses(app, []);
  expect((await server.getUnit(unit.id)).stage).toBe('PreInstallation');
});

test.each(['clearCacheDirectory', 'moveDocumentDirectory'])(
  'after %s, a queued photo uploads unchanged and is deleted',
  async (eventName) => {
    const { app, client, photo } = await launchEngineer();
    const expectedBytes = app.device.readFile(photo.file.uri);
    app.goOffline();
    const { id, file } = await app.queue.enqueueAction(photo);
    app.killApp();

    app.device[eventName]();
    app.goOnline();
    await waitForStatuses(await app.restartApp(), []);

    expect((await client.get(`/photos/${id}`)).body).toEqual(expectedBytes);
    expect(await app.adapters.files.hasDocument(file.path)).toBe(false);
  },
);

test('an upload whose file is missing fails, and is not sent without it', async () => {
  const { app, photo } = await launchEngineer();
  app.goOffline();
  const { file } = await app.queue.enqueueAction(photo);
  await app.adapters.files.deleteDocument(file.path);

  app.goOnline();

  await waitForStatuses(app, ['failed']);
  expect(app.queue.getActions()[0].error.message).toBe('The file is no longer on this phone');
  expect(app.proxy.requests.filter(isWriteRequest)).toEqual([]);
});

test('an action that throws on the phone fails, and does not stop the queue', async () => {
  const { app, ticks, photo } = await launchEngineer();
  const error = new Error('EACCES');
  jest.spyOn(app.adapters.files, 'appendToForm').mockRejectedValue(error);

  await enqueueActions(app, [photo, ticks[0]]);

  await waitForStatuses(app, ['failed']);
  expect(app.onError.mock.calls).toEqual([[error]]);
  app.onError.mockClear();
});

test('a refusal that full storage cannot record does not stop the other units', async () => {
  const { app, client, items, advance } = await launchEngineer();
  app.goOffline();
  const actions = await enqueueActions(app, [advance, await createOtherUnitTick(client, items[0])]);
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  app.device.setStorageFull(true);
  app.goOnline();

  await waitForStatuses(app, ['pending']);
  expect(listAppliedIds(app)).toEqual([actions[1].id]);
  expect(app.onError.mock.calls).toEqual([[expect.objectContaining({ name: 'StorageError' })]]);
  app.onError.mockClear();
});
