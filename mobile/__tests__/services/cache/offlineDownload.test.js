// Tests which records are downloaded for offline use, and that a download never replaces newer data.
import { UNIT_FIELDS } from '../../../../server/__tests__/support/fixtures.js';
import { downloadOfflineRecords } from '../../../services/cache/offlineDownload.js';
import { queryKeys } from '../../../services/cache/queryKeys.js';
import { createEntryAction } from '../../support/actions.js';
import { createPhone } from '../../support/phone.js';
import { server } from '../../support/server.js';
import {
  createAssignment,
  downloadRecords,
  fetchList,
  fetchUnit,
  getCachedUnit,
  launchServices,
  waitForStatuses,
} from '../../support/services.js';
import { waitUntil } from '../../support/timers.js';

const isBatchRequest = ({ path }) => path === '/offline/units';
const listCachedIds = ({ cachedUnits }) => cachedUnits.listUnits().map(({ id }) => id);
const getCachedShipment = ({ queryClient }, { id }) => queryClient.getQueryData(queryKeys.shipment(id));

test("stores the whole record of an engineer's units, and no other unit", async () => {
  const { client, unit } = await createAssignment();
  await Promise.all([server.completeChecklist(unit), server.createDocument(unit), server.createUnit()]);
  const app = await launchServices({ client });

  expect(await downloadRecords(app)).toMatchObject({ storedUnitCount: 1 });
  expect((await app.restartApp()).cachedUnits.listUnits()).toEqual([await server.getUnit(unit.id)]);
});

test('stores the active shipments and their units for other roles', async () => {
  const [unit] = await Promise.all([server.createUnit(), server.createUnit()]);
  const shipment = await server.createShipment({ units: [unit] });
  const app = await launchServices({ client: await server.createClient('warehouse') });
  await downloadRecords(app);

  const restartedApp = await app.restartApp();

  expect(listCachedIds(restartedApp)).toEqual([unit.id]);
  expect(getCachedShipment(restartedApp, shipment)).toMatchObject({ reference: shipment.reference });
});

test('downloads again only the units that changed', async () => {
  const { client, unit } = await createAssignment();
  await server.createUnit({ engineerId: client.user.id });
  const app = await launchServices({ client });
  await downloadRecords(app);
  await server.createDefect(unit);

  await downloadRecords(app);

  expect(app.proxy.requests.findLast(isBatchRequest).query).toEqual({ unitIds: unit.id });
  expect(getCachedUnit(app, unit).defects).toHaveLength(1);
});

test('updates a stored shipment that has ended', async () => {
  const shipment = await server.createShipment();
  const app = await launchServices({ client: server.managerClient });
  await downloadRecords(app);
  await server.managerClient.post(`/shipments/${shipment.id}/status`, { status: 'Cancelled' });

  await downloadRecords(app);

  expect(getCachedShipment(app, shipment).status).toBe('Cancelled');
});

test('removes a unit that an engineer has lost from the stored details, lists and shipments', async () => {
  const { client, unit } = await createAssignment();
  await server.createShipment({ units: [unit] });
  const app = await launchServices({ client });
  await Promise.all([downloadRecords(app), fetchList(app, '/units')]);
  await server.assignUnit(unit, null);

  await downloadRecords(app);

  const { storage } = app.adapters;
  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(unit.serial);
  expect(listCachedIds(app)).toEqual([]);
});

test('keeps a covered bulk selection when an engineer loses one of its units', async () => {
  const { client, unit } = await createAssignment();
  const app = await launchServices({ client });
  const queryKey = queryKeys.unitSelection('selection-1');
  app.queryClient.setQueryData(queryKey, { pages: [{ items: [unit, await server.createUnit()] }], pageParams: [null] });

  await downloadRecords(app);

  expect(app.queryClient.getQueryData(queryKey)).toBeDefined();
});

test('a slow download does not overwrite a change that was confirmed meanwhile', async () => {
  const { client, unit, items } = await createAssignment();
  const app = await launchServices({ client });
  await downloadRecords(app);
  await server.createDefect(unit);
  const releaseResponses = app.proxy.holdResponses(isBatchRequest);
  const downloadPromise = downloadRecords(app);
  await waitUntil(() => app.proxy.requests.filter(isBatchRequest)[1]?.status === 200);

  await app.queue.enqueueAction(createEntryAction(unit, items[0]));
  await waitForStatuses(app, []);
  releaseResponses();
  await downloadPromise;

  expect(getCachedUnit(app, unit).checklistEntries).toMatchObject([{ done: true }]);
});

test.each([
  ['the server has refused it', (app, unit) => expect(fetchUnit(app, unit)).rejects.toMatchObject({ status: 403 })],
  ['the download was replaced', (_app, _unit, controller) => controller.abort()],
])('a slow download does not store a reassigned unit after %s', async (_description, triggerEvent) => {
  const { client, unit } = await createAssignment();
  const app = await launchServices({ client });
  const releaseResponses = app.proxy.holdResponses(isBatchRequest);
  const controller = new AbortController();
  const downloadPromise = downloadOfflineRecords(app, controller.signal);
  await waitUntil(() => app.proxy.requests.find(isBatchRequest)?.status === 200);

  await server.assignUnit(unit, null);
  await triggerEvent(app, unit, controller);
  releaseResponses();
  await downloadPromise;

  expect(listCachedIds(app)).toEqual([]);
});

test("stores the manifest's first units when not all fit, and stops downloading", async () => {
  const serials = Array.from({ length: 150 }, (_value, index) => `BULK-${index}`);
  const file = { name: 'units.csv', bytes: ['Serial', ...serials].join('\n') };
  await server.managerClient.upload('/imports/units', { file, defaultValues: JSON.stringify(UNIT_FIELDS) });
  await server.createShipment({
    units: await server.queryRows('SELECT id FROM units WHERE serial = ANY($1)', [serials]),
  });
  const phone = await createPhone();
  phone.adapters.storage.capacityBytes = 60_000;
  const app = await launchServices({ client: server.managerClient, phone });
  app.proxy.holdResponses(({ path }) => path.startsWith('/shipments/'));
  const { units } = await app.api.get('/offline/manifest');

  Promise.allSettled([downloadRecords(app)]);

  await waitUntil(() => app.proxy.requests.at(-1).path.startsWith('/shipments/'));
  const isStored = ({ id }) => app.cachePersistence.isStored(queryKeys.unit(id));
  expect([units[0], units[49]].map(isStored)).toEqual([true, false]);
  expect(app.proxy.requests.filter(isBatchRequest)).toHaveLength(2);
});
