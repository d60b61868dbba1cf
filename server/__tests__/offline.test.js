// Tests the offline manifest, its versions, and the batch download of unit details.
import { randomUUID } from 'node:crypto';
import { MAX_OFFLINE_BATCH_SIZE, MAX_OFFLINE_SHIPMENT_COUNT } from '@cellhaul/domain';
import { describe, expect, test } from 'vitest';
import { expectFieldError, getIds } from './support/assertions.js';
import { JPEG_FILE } from './support/files.js';
import { getSuccessBody } from './support/fixtures.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const WORK_TIME = '2026-03-01T08:00:00Z';

const { server, managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { archiveUnit, createDefect, createDocument, createShipment, createSite, getShipment, getUnit, seedUnit } =
  fixtures;
const [item] = await fixtures.listTemplateItems('FactoryRegistered');

const getManifest = (client) => getSuccessBody(client.get('/offline/manifest'));

describe('contents', () => {
  test("lists an engineer's units, those with work left first, and their active shipments", async () => {
    const client = await server.createClient('engineer');
    const engineerId = client.user.id;
    const openUnit = await seedUnit({ engineerId });
    await createShipment({ units: [openUnit], statuses: ['Cancelled'] });
    const activeShipment = await createShipment({ units: [openUnit, await seedUnit()] });
    await createShipment({ units: [await seedUnit()] });
    const operatingUnit = await seedUnit({ engineerId, stage: 'ActiveOperation' });
    await archiveUnit(await seedUnit({ engineerId }));

    const manifest = await getManifest(client);

    expect(getIds(manifest.units)).toEqual([openUnit.id, operatingUnit.id]);
    expect(getIds(manifest.shipments)).toEqual([activeShipment.id]);
  });

  test('lists only the units of active shipments for other roles', async () => {
    const [loadedUnit, otherUnit] = await fixtures.seedUnits(2);
    await createShipment({ units: [loadedUnit] });

    const unitIds = getIds((await getManifest(warehouseClient)).units);

    expect(unitIds).toContain(loadedUnit.id);
    expect(unitIds).not.toContain(otherUnit.id);
  });
});

describe('versions', async () => {
  const [site, destinationSite] = [await createSite(), await createSite()];
  const unit = await seedUnit({ siteId: site.id, engineerId: engineerClient.user.id });
  const shipment = await createShipment({ units: [unit], destinationSiteId: destinationSite.id });
  const [document, defect] = [await createDocument(unit), await createDefect(unit)];
  const entryKey = { unitId: unit.id, itemId: item.id };
  const addPhoto = () => managerClient.upload('/checklist-photos', { ...entryKey, file: JPEG_FILE });
  const photo = await getSuccessBody(addPhoto());
  const shipmentPath = `/shipments/${shipment.id}`;

  async function getVersions() {
    const { units, shipments } = await getManifest(managerClient);
    return {
      unitVersion: units.find(({ id }) => id === unit.id).version,
      shipmentVersion: shipments.find(({ id }) => id === shipment.id).version,
    };
  }

  async function expectVersionChange(versionName, sendWrite) {
    const oldVersions = await getVersions();
    await getSuccessBody(sendWrite());
    expect((await getVersions())[versionName]).not.toBe(oldVersions[versionName]);
  }

  test('equal those in the unit and shipment details', async () => {
    expect(await getVersions()).toEqual({
      unitVersion: (await getUnit(unit.id)).version,
      shipmentVersion: (await getShipment(shipment.id)).version,
    });
  });

  test('are unchanged by a position or a write to another unit', async () => {
    const oldVersions = await getVersions();

    await getSuccessBody(
      managerClient.post(`${shipmentPath}/positions`, { latitude: 52, longitude: 1, capturedAt: WORK_TIME }),
    );
    await createDefect(await seedUnit({ siteId: site.id }));

    expect(await getVersions()).toEqual(oldVersions);
  });

  test.each([
    ['an edit', () => managerClient.patch(`/units/${unit.id}`, { model: 'Edited' })],
    ['a checklist entry', () => managerClient.put('/checklist-entries', { ...entryKey, done: true })],
    ['an added photo', addPhoto],
    ['a removed photo', () => managerClient.delete(photo.url)],
    [
      'a document upload',
      () => managerClient.upload(`/units/${unit.id}/documents`, { type: 'Other', file: JPEG_FILE }),
    ],
    ['a document review', () => managerClient.post(`/documents/${document.id}/verify`)],
    ['a defect photo', () => managerClient.upload(`/defects/${defect.id}/photos`, { file: JPEG_FILE })],
    ['a closed defect', () => managerClient.post(`/defects/${defect.id}/close`)],
    ['an edit of its site', () => managerClient.patch(`/sites/${site.id}`, { name: 'Renamed' })],
    ['an edit of its shipment', () => managerClient.patch(shipmentPath, { eta: '2026-04-01' })],
  ])("a unit's changes with %s", (_description, sendWrite) => expectVersionChange('unitVersion', sendWrite));

  test.each([
    ['an edit', () => managerClient.patch(shipmentPath, { origin: 'Xiamen' })],
    ['a checkpoint', () => managerClient.post(`${shipmentPath}/checkpoints`, { location: 'Suez', at: WORK_TIME })],
    ['a receipt', () => managerClient.post(`${shipmentPath}/receipts`, { receivedUnitIds: [unit.id] })],
    ["a unit's new label", () => managerClient.patch(`/units/${unit.id}`, { qrCode: 'TAG-77' })],
    ["an edit of a unit's site", () => managerClient.patch(`/sites/${site.id}`, { region: 'Essex' })],
    ['an edit of its destination site', () => managerClient.patch(`/sites/${destinationSite.id}`, { name: 'Renamed' })],
  ])("a shipment's changes with %s", (_description, sendWrite) => expectVersionChange('shipmentVersion', sendWrite));
});

describe('batch download', () => {
  test("returns the details of the requested units that are in the user's scope", async () => {
    const unit = await seedUnit({ engineerId: engineerClient.user.id });
    await createDocument(unit);
    const unitIds = [unit.id, (await seedUnit()).id, UNKNOWN_ID];

    const { body } = await engineerClient.get(`/offline/units?unitIds=${unitIds.join(',')}`);

    expect(body.items).toEqual([await getUnit(unit.id)]);
  });

  test.each([
    ['an id that is not a UUID', ['17']],
    ['too many ids', Array.from({ length: MAX_OFFLINE_BATCH_SIZE + 1 }, () => randomUUID())],
  ])('returns 400 for %s', async (_description, unitIds) => {
    expectFieldError(await engineerClient.get(`/offline/units?unitIds=${unitIds.join(',')}`), 'unitIds');
  });
});

test('omits the shipments that changed before the last MAX_OFFLINE_SHIPMENT_COUNT, and their units', async () => {
  await createShipment({ units: [await seedUnit()] });
  const laterShipments = await Promise.all(Array.from({ length: MAX_OFFLINE_SHIPMENT_COUNT }, () => createShipment()));

  const manifest = await getManifest(warehouseClient);

  expect(getIds(manifest.shipments).sort()).toEqual(getIds(laterShipments).sort());
  expect(manifest.units).toEqual([]);
});
