// Tests "Needs attention" and the day limits of the stages through the API. Each test has its own database.
import { ATTENTION_KINDS } from '@cellhaul/domain';
import { subHours } from 'date-fns';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createPdfFile } from './support/files.js';
import { createHandoverFixtures } from './support/handoverFixtures.js';
import { listAllItems } from './support/requests.js';
import { createTestServer } from './support/testServer.js';

let server, managerClient, engineerClient, fixtures;

beforeEach(async () => {
  server = await createTestServer();
  managerClient = await server.createClient('admin');
  engineerClient = await server.createClient('engineer');
  fixtures = createHandoverFixtures(managerClient);
});
afterEach(() => server.close());

async function getCounts(client, query) {
  const items = await listAllItems(client, '/attention', query);
  return Object.fromEntries(items.map(({ kind, count }) => [kind, count]));
}

/** Reads the list one row a page, and checks that the count agrees with it. */
async function listItems(kind, client = managerClient, query = {}) {
  const items = await listAllItems(client, '/attention/items', { ...query, kind, limit: 1 });
  expect((await getCounts(client, query))[kind]).toBe(items.length);
  return items;
}

async function createUnitInStageSince(stage, hourCount, fields) {
  const unit = await fixtures.createUnit(fields);
  const values = [unit.id, stage, subHours(new Date(), hourCount)];
  await server.pool.query('UPDATE units SET stage = $2, stage_entered_at = $3 WHERE id = $1', values);
  return unit;
}

describe('counts and lists', () => {
  test('returns every kind of the role, also with a count of 0', async () => {
    const { body } = await managerClient.get('/attention');

    expect(body).toEqual({ items: ATTENTION_KINDS.map((kind) => ({ kind, count: 0 })), nextCursor: null });
  });

  test('omits the kinds that a role cannot act on', async () => {
    expect(await getCounts(engineerClient)).toEqual({ blockingDefects: 0, rejectedDocuments: 0, overdueUnits: 0 });
    expect((await engineerClient.get('/attention/items?kind=openChecklists')).status).toBe(403);
  });

  test('caps a count at 100', async () => {
    const unit = await fixtures.createUnit();
    for (let count = 0; count < 101; count += 1) await fixtures.createDefect(unit);

    expect((await getCounts(managerClient)).blockingDefects).toBe(100);
  });

  test('names each invalid parameter', async () => {
    const cursor = Buffer.from(JSON.stringify(['0000-01-01T00:00:00.000000Z', managerClient.user.id])).toString(
      'base64url',
    );

    const { body } = await managerClient.get(`/attention/items?kind=constructor&today=2026-02-30&cursor=${cursor}`);

    expect(Object.keys(body.details.fields).sort()).toEqual(['cursor', 'kind', 'today']);
  });
});

describe('documents', () => {
  test('lists pending documents oldest first, a shared one once, and none of an archived unit', async () => {
    const units = [await fixtures.createUnit(), await fixtures.createUnit(), await fixtures.createUnit()];
    const documents = [];
    for (const unit of units) documents.push(await fixtures.createDocument(unit));
    await fixtures.createDocument(units[0], { status: 'Verified' });
    await server.pool.query('INSERT INTO document_units VALUES ($1, $2)', [units[1].id, documents[0].id]);
    await managerClient.post(`/units/${units[2].id}/archive`, { reason: 'Scrapped' });

    expect(await listItems('pendingDocuments')).toMatchObject([
      { id: documents[0].id, since: documents[0].uploadedAt, unitCount: 2, unit: { serial: units[0].serial } },
      { id: documents[1].id, unitCount: 1, type: 'Certificate', fileName: 'certificate.pdf' },
    ]);
  });

  test('lists a rejected document for its uploader until it is replaced', async () => {
    const unit = await fixtures.createUnit({ engineerId: engineerClient.user.id });
    const { id } = await fixtures.rejectDocument(await createHandoverFixtures(engineerClient).createDocument(unit));
    expect(await listItems('rejectedDocuments', engineerClient)).toMatchObject([{ id, rejectReason: 'Wrong unit' }]);
    expect(await listItems('rejectedDocuments')).toEqual([]);

    await managerClient.upload(`/units/${unit.id}/documents`, {
      type: 'Certificate',
      replacesDocumentId: id,
      file: createPdfFile(),
    });

    expect(await listItems('rejectedDocuments', engineerClient)).toEqual([]);
  });

  test('lists a rejected handover only while it is the latest', async () => {
    const unit = await fixtures.createCertifiedUnit();
    const handovers = [await fixtures.createHandover(unit), await fixtures.createHandover(unit)];
    for (const handover of handovers) await fixtures.rejectDocument(handover);

    expect(await listItems('rejectedDocuments')).toMatchObject([{ id: handovers[1].id }]);
  });
});

test('lists open blocking defects for everyone, and resolved ones for managers', async () => {
  const unit = await fixtures.createUnit({ engineerId: engineerClient.user.id });
  const defects = [];
  for (const isBlocking of [true, true, true, false]) defects.push(await fixtures.createDefect(unit, { isBlocking }));
  await engineerClient.post(`/defects/${defects[1].id}/resolve`, { note: 'Hose replaced' });
  await managerClient.post(`/defects/${defects[2].id}/close`);

  expect(await listItems('blockingDefects', engineerClient)).toMatchObject([{ id: defects[0].id }]);
  expect(await listItems('blockingDefects')).toMatchObject([{ status: 'Open' }, { resolutionNote: 'Hose replaced' }]);
});

test('shows an engineer nothing of a unit that was reassigned', async () => {
  const unit = await createUnitInStageSince('DcInstallation', 31 * 24, { engineerId: engineerClient.user.id });
  await fixtures.createDefect(unit);
  await fixtures.rejectDocument(await createHandoverFixtures(engineerClient).createDocument(unit));
  expect(Object.values(await getCounts(engineerClient))).toEqual([1, 1, 1]);

  await fixtures.assignUnit(unit, null);

  expect(Object.values(await getCounts(engineerClient))).toEqual([0, 0, 0]);
});

test("lists active shipments that were due before the user's date", async () => {
  const { id } = await fixtures.createShipment({ eta: '2026-02-28' });
  await fixtures.createShipment({ eta: '2026-03-01' });
  await fixtures.createShipment({ eta: '2026-02-01', statuses: ['Cancelled'] });
  await fixtures.createShipment();

  expect(await listItems('overdueShipments', managerClient, { today: '2026-03-01' })).toMatchObject([
    { id, eta: '2026-02-28' },
  ]);
  expect(await listItems('overdueShipments')).toHaveLength(2);
});

describe('checklists that a shipment left open', () => {
  async function createShippedUnits(unitCount, statuses = ['InTransit']) {
    const units = await Promise.all(Array.from({ length: unitCount }, () => fixtures.createUnit({ stage: 'Packed' })));
    await fixtures.createShipment({ units, statuses });
    return units;
  }

  test('lists the items that are still open in each stage', async () => {
    const [unit] = await createShippedUnits(1, ['InTransit', 'AtPort']);
    const [completedItem, ...openItems] = await fixtures.listTemplateItems('Packed');
    await fixtures.completeItem(unit, completedItem);

    expect(await listItems('openChecklists')).toMatchObject([
      { stage: 'Packed', itemIds: openItems.map(({ id }) => id), unit: { id: unit.id, stage: 'PortArrived' } },
      { stage: 'InTransit' },
    ]);
  });

  test('drops completed, reverted and archived checklists, and finds an open one behind them', async () => {
    const [completedUnit, revertedUnit, archivedUnit] = await createShippedUnits(3);
    const [openUnit] = await createShippedUnits(1);
    await fixtures.completeChecklist(completedUnit, 'Packed');
    await managerClient.post(`/units/${revertedUnit.id}/revert`, { fromStage: 'InTransit', note: 'Left behind' });
    await managerClient.post(`/units/${archivedUnit.id}/archive`, { reason: 'Scrapped' });

    expect(await listItems('openChecklists')).toMatchObject([{ unit: { id: openUnit.id } }]);
    expect((await server.pool.query('SELECT FROM open_checklists')).rowCount).toBe(1);
  });
});

test('lists dispatched units whose engineer is absent, deactivated or in another role', async () => {
  const expectedUnits = [await createUnitInStageSince('Dispatched', 9)];
  for (const changes of [{ active: false }, { role: 'warehouse' }]) {
    const { user } = await server.createClient('engineer');
    expectedUnits.push(await createUnitInStageSince('Commissioning', 1, { engineerId: user.id }));
    await managerClient.patch(`/users/${user.id}`, changes);
  }
  await createUnitInStageSince('Dispatched', 1, { engineerId: engineerClient.user.id });
  for (const stage of ['WarehouseStored', 'ActiveOperation']) await createUnitInStageSince(stage, 1);

  expect(await listItems('unassignedUnits')).toMatchObject(expectedUnits.map(({ id }) => ({ id })));
});

describe('day limits', () => {
  test('lists units that have been in a stage for longer than its limit', async () => {
    const storedUnit = await createUnitInStageSince('WarehouseStored', 90 * 24 + 1);
    const packedUnit = await createUnitInStageSince('Packed', 45 * 24);
    await createUnitInStageSince('WarehouseStored', 90 * 24 - 1);
    await createUnitInStageSince('ActiveOperation', 4000 * 24);

    expect(await listItems('overdueUnits')).toMatchObject([
      { id: storedUnit.id, dayCount: 90, dayLimit: 90 },
      { id: packedUnit.id, dayCount: 45, dayLimit: 30 },
    ]);
  });

  test('applies a lowered limit and a removed one, and keeps the others', async () => {
    await createUnitInStageSince('WarehouseStored', 100 * 24);
    const { id } = await createUnitInStageSince('Packed', 3 * 24);

    const response = await managerClient.put('/stage-day-limits', { Packed: 2, WarehouseStored: null });

    expect(response.body).toMatchObject({ Packed: 2, InTransit: 60, WarehouseStored: null });
    expect((await engineerClient.get('/stage-day-limits')).body).toEqual(response.body);
    expect(await listItems('overdueUnits')).toMatchObject([{ id }]);
  });

  test('refuses a change by an engineer', async () => {
    expect((await engineerClient.put('/stage-day-limits', { Packed: 2 })).status).toBe(403);
  });
});
