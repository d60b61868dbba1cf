// Tests that a confirmed change stays visible without a refetch.
import { setTimeout } from 'node:timers/promises';
import { queryKeys } from '../../../services/cache/queryKeys.js';
import { listRows } from '../../../services/cache/queryState.js';
import { createAdvanceAction, createCheckpointAction, createEntryAction } from '../../support/actions.js';
import { server } from '../../support/server.js';
import {
  createAssignment,
  downloadRecords,
  fetchList,
  fetchUnit,
  getCachedUnit,
  isWriteRequest,
  launchServices,
  waitForStatuses,
} from '../../support/services.js';
import { waitUntil } from '../../support/timers.js';

async function sendAction(app, action) {
  await app.queue.enqueueAction(action);
  await waitForStatuses(app, []);
}

test('a confirmed advance is in the stored detail, list and shipment', async () => {
  const { client, unit } = await createAssignment();
  await server.completeChecklist(unit);
  const shipment = await server.createShipment({ units: [unit] });
  const app = await launchServices({ client });
  const [listKey] = await Promise.all([fetchList(app, '/units'), downloadRecords(app)]);

  await sendAction(app, createAdvanceAction(unit));

  const { queryClient } = await app.restartApp();
  const expectedUnit = { id: unit.id, stage: 'PreInstallation' };
  expect(queryClient.getQueryData(queryKeys.unit(unit.id))).toMatchObject(expectedUnit);
  expect(listRows(queryClient.getQueryData(listKey))).toMatchObject([expectedUnit]);
  expect(queryClient.getQueryData(queryKeys.shipment(shipment.id)).units).toMatchObject([expectedUnit]);
});

test('a confirmed action leaves the queue only after a slow write has stored its result', async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  await downloadRecords(app);
  const { multiSet } = app.adapters.storage;
  jest.spyOn(app.adapters.storage, 'multiSet').mockImplementation((entries) => setTimeout(100, entries).then(multiSet));

  await sendAction(app, createEntryAction(unit, items[0]));

  expect(getCachedUnit(await app.restartApp(), unit).checklistEntries).toMatchObject([{ done: true }]);
});

test("a confirmed checkpoint's status is in the shipment list", async () => {
  const shipment = await server.createShipment({ units: [await server.createUnit()] });
  const app = await launchServices({ client: server.managerClient });
  const [listKey] = await Promise.all([fetchList(app, '/shipments'), downloadRecords(app)]);

  await sendAction(app, createCheckpointAction(shipment));

  expect(listRows(app.queryClient.getQueryData(listKey))[0]).toMatchObject({ id: shipment.id, status: 'InTransit' });
});

test('a refetch that started before the write does not hide it', async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  await fetchUnit(app, unit);
  const releaseResponses = app.proxy.holdResponses((request) => !isWriteRequest(request));
  const requestSpy = jest.spyOn(app.api, 'get');
  const refetchPromise = fetchUnit(app, unit);
  await waitUntil(() => app.proxy.requests[1]?.status === 200);

  await sendAction(app, createEntryAction(unit, items[0]));
  releaseResponses();
  await Promise.all([requestSpy.mock.results[0].value, refetchPromise]);
  await app.cachePersistence.flushChanges();

  expect(getCachedUnit(app, unit).checklistEntries).toMatchObject([{ done: true }]);
});

test("a late confirmation that hides another user's newer change is corrected by the next download", async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  const releaseResponses = app.proxy.holdResponses(isWriteRequest);
  await app.queue.enqueueAction(createEntryAction(unit, items[0], { note: 'Older' }));
  await waitUntil(() => app.proxy.requests[0]?.status === 200);
  await server.managerClient.put('/checklist-entries', { unitId: unit.id, itemId: items[0].id, note: 'Newer' });
  await downloadRecords(app);
  releaseResponses();
  await waitForStatuses(app, []);

  await downloadRecords(app);

  expect(getCachedUnit(app, unit).checklistEntries).toMatchObject([{ note: 'Newer' }]);
});
