// Tests the dashboard's figures, and the trigger-maintained counts behind them.
import { fillStageCounts, STAGES } from '@cellhaul/domain';
import fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { UNIT_FIELDS } from './support/fixtures.js';
import { createTestContext } from './support/testContext.js';

const SEED = 20260301;

const { server, managerClient, engineerClient, ...fixtures } = await createTestContext();
const { archiveUnit, createSite, queryRows, seedUnit, seedUnits } = fixtures;

async function getDashboard(client) {
  const { body } = await client.get('/dashboard');
  return body;
}

function recountUnits(groupColumns) {
  return queryRows(`
    SELECT ${groupColumns}, count(*) AS unit_count, sum(capacity_kwh) AS capacity_kwh FROM units
    WHERE archived_at IS NULL GROUP BY ${groupColumns} ORDER BY ${groupColumns}`);
}

beforeEach(async () => {
  await queryRows("UPDATE units SET archived_at = now(), archive_reason = 'Test ended' WHERE archived_at IS NULL");
});

test('returns zeros when there are no units', async () => {
  expect(await getDashboard(managerClient)).toEqual({
    stageCounts: fillStageCounts({}),
    unitCount: 0,
    totalCapacityKwh: 0,
    operatingCapacityKwh: 0,
    sites: [],
    hasMoreSites: false,
  });
});

test('totals the units with and without a site, and omits archived ones', async () => {
  const { id: siteId } = await createSite();
  await seedUnits(2, { siteId, stage: 'ActiveOperation', capacityKwh: 1000.25 });
  await seedUnit({ stage: 'Packed', capacityKwh: 500 });
  await archiveUnit(await seedUnit({ siteId: (await createSite()).id }));

  expect(await getDashboard(managerClient)).toMatchObject({
    stageCounts: fillStageCounts({ Packed: 1, ActiveOperation: 2 }),
    unitCount: 3,
    totalCapacityKwh: 2500.5,
    operatingCapacityKwh: 2000.5,
    sites: [{ id: siteId, unitCount: 2 }],
  });
});

test("counts 3 for an engineer who is assigned 3 of a site's 10 units", async () => {
  const { id: siteId } = await createSite();
  await seedUnits(3, { siteId, capacityKwh: 100, engineerId: engineerClient.user.id });
  await seedUnits(7, { siteId, stage: 'ActiveOperation' });
  await seedUnit({ siteId: (await createSite()).id });

  expect(await getDashboard(engineerClient)).toMatchObject({
    stageCounts: fillStageCounts({ FactoryRegistered: 3 }),
    totalCapacityKwh: 300,
    operatingCapacityKwh: 0,
    sites: [{ id: siteId, unitCount: 3 }],
  });
});

test('returns 20 sites and hasMoreSites when 21 have units', async () => {
  for (let siteIndex = 0; siteIndex < 21; siteIndex += 1) await seedUnit({ siteId: (await createSite()).id });

  expect(await getDashboard(managerClient)).toMatchObject({ unitCount: 21, sites: { length: 20 }, hasMoreSites: true });
});

test('counts a write while an open transaction has changed the total of the same stage', async () => {
  const { id: unitId } = await seedUnit({ siteId: (await createSite()).id, capacityKwh: 100 });
  const client = await server.pool.connect();
  onTestFinished(() => client.release());
  await client.query('BEGIN');
  await client.query('UPDATE units SET capacity_kwh = 300 WHERE id = $1', [unitId]);

  await seedUnit({ capacityKwh: 50 });
  await client.query('COMMIT');

  expect(await getDashboard(managerClient)).toMatchObject({ unitCount: 2, totalCapacityKwh: 350 });
});

test('unit_counts and stage_totals equal a recount after any concurrent writes', async () => {
  await queryRows('UPDATE checklist_template_items SET retired_at = now()');
  const siteIds = [null, (await createSite()).id, (await createSite()).id];
  const writesByName = {
    register: (unit, fields) => managerClient.post('/units', { ...UNIT_FIELDS, ...fields, serial: `${unit.serial}-B` }),
    edit: (unit, fields) => managerClient.patch(`/units/${unit.id}`, fields),
    assign: (unit) => managerClient.put(`/units/${unit.id}/assignment`, { engineerId: engineerClient.user.id }),
    advance: (unit) => managerClient.post(`/units/${unit.id}/advance`, { fromStage: unit.stage }),
    revert: (unit) => managerClient.post(`/units/${unit.id}/revert`, { fromStage: unit.stage, note: 'Redo' }),
    archive: (unit) => managerClient.post(`/units/${unit.id}/archive`, { reason: 'Scrapped' }),
    ship: (_unit, _fields, shipment) => managerClient.post(`/shipments/${shipment.id}/status`, { status: 'InTransit' }),
  };
  const arbitraryFields = fc.record({
    siteId: fc.constantFrom(...siteIds),
    capacityKwh: fc.constantFrom(1.1, 2.2, 5015),
  });
  const arbitraryWrite = fc.record({
    name: fc.constantFrom(...Object.keys(writesByName)),
    unitIndex: fc.nat(2),
    fields: arbitraryFields,
  });

  const property = fc.asyncProperty(
    fc.constantFrom(...STAGES),
    fc.array(arbitraryWrite, { minLength: 6, maxLength: 10 }),
    async (stage, writes) => {
      const units = [...(await seedUnits(2, { stage: 'Packed', siteId: siteIds[1] })), await seedUnit({ stage })];
      const shipment = await fixtures.createShipment({ units });

      const responses = await Promise.all(
        writes.map(({ name, unitIndex, fields }) => writesByName[name](units[unitIndex], fields, shipment)),
      );

      const storedCounts = await queryRows('SELECT * FROM unit_counts ORDER BY site_id, stage, assigned_engineer_id');
      const storedTotals = await queryRows(`
        SELECT stage, sum(unit_count) AS unit_count, sum(capacity_kwh) AS capacity_kwh FROM stage_totals
        GROUP BY stage HAVING (sum(unit_count), sum(capacity_kwh)) <> (0, 0) ORDER BY stage`);
      expect(storedCounts).toEqual(await recountUnits('site_id, stage, assigned_engineer_id'));
      expect(storedTotals).toEqual(await recountUnits('stage'));
      for (const { status } of responses) expect(status).toBeOneOf([200, 201, 409]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 15 });
});
