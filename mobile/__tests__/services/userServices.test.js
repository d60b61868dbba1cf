// Tests that the cache and the queue belong to one user, and what ending a session does to each.
import { focusManager } from '@tanstack/react-query';
import { createUserServices } from '../../services/userServices.js';
import { createEntryAction, createPhotoAction } from '../support/actions.js';
import { setAppState } from '../support/appProcess.js';
import { createFakeAdapters } from '../support/fakeAdapters.js';
import { server } from '../support/server.js';
import {
  createAssignment,
  downloadRecords,
  enqueueActions,
  fetchUnit,
  getCachedUnit,
  isWriteRequest,
  launchServices,
  waitForStatuses,
} from '../support/services.js';
import { waitUntil } from '../support/timers.js';

async function listKeys({ adapters }, prefix) {
  const keys = await adapters.storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

test('signing out deletes the cache before it clears the session, and ends the session on the server', async () => {
  const { client } = await createAssignment();
  const app = await launchServices({ client });
  await downloadRecords(app);
  app.clearSession.mockImplementation(() => listKeys(app, 'cache:'));

  await app.signOut();

  expect(await app.clearSession.mock.results[0].value).toEqual([]);
  expect(app.adapters.files.clearCache).toHaveBeenCalled();
  await waitUntil(() => app.proxy.requests.at(-1).status === 204);
  expect((await client.get('/me')).status).toBe(401);
});

test('signing out clears the session even if the cache cannot be deleted', async () => {
  const app = await launchServices({ client: await server.createClient('engineer') });
  jest.spyOn(app.adapters.storage, 'multiRemove').mockRejectedValue(new Error('disk I/O error'));

  await expect(app.signOut()).rejects.toThrow('disk I/O error');
  expect(app.clearSession).toHaveBeenCalledWith({ wasRevoked: false });
});

test('a download that completes after signing out stores nothing', async () => {
  const app = await launchServices(await createAssignment());
  const releaseResponses = app.proxy.holdResponses(({ path }) => path === '/offline/units');
  const downloadPromise = downloadRecords(app);
  await waitUntil(() => app.proxy.requests[1]?.status === 200);

  await app.signOut();
  releaseResponses();
  await downloadPromise;

  expect(await listKeys(app, 'cache:')).toEqual([]);
});

test('a 401 deletes the cache and keeps the queue, without using an attempt', async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  await downloadRecords(app);
  await client.post('/auth/logout');

  await app.queue.enqueueAction(createEntryAction(unit, items[0]));

  await waitUntil(() => app.clearSession.mock.calls.length > 0);
  expect(await listKeys(app, 'cache:')).toEqual([]);
  expect((await app.restartApp()).queue.getActions()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test("another user neither sees nor sends a user's queued photo, which uploads when its owner returns", async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  app.goOffline();
  await app.queue.enqueueAction(createPhotoAction(unit, items[0], app.device.createPhoto()));
  app.killApp();
  app.goOnline();

  const otherApp = await launchServices({ client: server.managerClient, phone: app.phone });
  expect(otherApp.queue.getActions()).toEqual([]);
  await otherApp.queueProcessor.processQueue();
  expect(app.proxy.requests.filter(isWriteRequest)).toEqual([]);
  otherApp.killApp();

  await waitForStatuses(await app.restartApp(), []);
  const { checklistEntries } = await server.getUnit(unit.id);
  expect(checklistEntries).toMatchObject([{ byUserId: client.user.id, photoUrls: [expect.any(String)] }]);
});

test('a photo that is taken while a role change replaces the services reaches the new queue', async () => {
  const { adapters } = createFakeAdapters();
  const createRoleServices = (role) => createUserServices({ adapters, session: { user: { id: 'user-1', role } } });
  const previousServices = createRoleServices('engineer');
  const services = createRoleServices('manager');
  await services.loadStoredData();

  await previousServices.photoCapture.capturePhotos('camera', createPhotoAction({ id: 'unit-1' }, { id: 'item-1' }));

  expect(services.queue.getActions()).toMatchObject([{ kind: 'addChecklistPhoto' }]);
});

test('a release with another cache version deletes the cache, and keeps and sends the queue', async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  app.goOffline();
  await enqueueActions(
    app,
    items.map((item) => createEntryAction(unit, item)),
  );
  app.killApp();
  await app.adapters.storage.setItem(`cache:0:${client.user.id}:engineer:["dashboard"]`, 'an older format');
  app.goOnline();

  await waitForStatuses(await app.restartApp(), []);

  expect(await listKeys(app, 'cache:')).toEqual([]);
  expect((await server.getUnit(unit.id)).checklistEntries).toMatchObject([{ done: true }, { done: true }]);
});

test("the next user of a running app does not get the previous user's queue", async () => {
  const { adapters } = createFakeAdapters();
  const createServicesFor = (id) => createUserServices({ adapters, session: { user: { id, role: 'engineer' } } });
  await createServicesFor('user-1').queue.enqueueAction(createEntryAction({ id: 'unit-1' }, { id: 'item-1' }));

  const services = createServicesFor('user-2');
  await services.loadStoredData();

  expect(services.queue.getActions()).toEqual([]);
});

test('a unit that the server refused does not reappear when a later refetch loses the connection', async () => {
  const { client, unit } = await createAssignment();
  const app = await launchServices({ client });
  await fetchUnit(app, unit);
  await server.assignUnit(unit, null);
  await expect(fetchUnit(app, unit)).rejects.toMatchObject({ status: 403 });

  app.proxy.setFault('dropRequest');
  await expect(fetchUnit(app, unit)).rejects.toMatchObject({ name: 'NetworkError' });
  await app.cachePersistence.flushChanges();

  expect(app.cachedUnits.listUnits()).toEqual([]);
  expect(getCachedUnit(await app.restartApp(), unit)).toBeUndefined();
});

test('polling is enabled for a user who signs in after a session ended in the background', async () => {
  const app = await launchServices({ client: server.managerClient });
  setAppState('background');
  expect(focusManager.isFocused()).toBe(false);
  app.stopServices();
  setAppState('active');

  await app.restartApp();

  expect(focusManager.isFocused()).toBe(true);
});
