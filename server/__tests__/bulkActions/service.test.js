// Tests the bulk actions that change a unit's record, and the statement count of every bulk action.
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { expectApiError, expectFieldError, getIds } from '../support/assertions.js';
import { createPdfFile } from '../support/files.js';
import { createTestContext, UNKNOWN_ID } from '../support/testContext.js';
import { getOutcomes, runBulkAction } from './support.js';

const { server, managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { completeItem, createShipment, createSite, getShipment, getUnit, listTemplateItems } = fixtures;
const { queryRows, seedUnit, seedUnits } = fixtures;
const portItems = await listTemplateItems('PortArrived');

function getUnits(units) {
  return Promise.all(getIds(units).map(getUnit));
}

describe('add-to-shipment', () => {
  test('refuses only the unit that is in another active shipment', async () => {
    const units = await seedUnits(2);
    await createShipment({ units: [units[0]] });
    const { id: shipmentId } = await createShipment();

    const response = await runBulkAction(warehouseClient, 'add-to-shipment', units, { shipmentId });

    expect(getOutcomes(response, units)).toEqual(['UNIT_IN_ACTIVE_SHIPMENT', 'succeeded']);
    expect(getIds((await getShipment(shipmentId)).units)).toEqual([units[1].id]);
  });

  test('returns 409 for a shipment that is not Planned', async () => {
    const { id: shipmentId } = await createShipment({ units: await seedUnits(1), statuses: ['InTransit'] });

    const response = await runBulkAction(warehouseClient, 'add-to-shipment', await seedUnits(1), { shipmentId });

    expectApiError(response, 409, 'SHIPMENT_NOT_PLANNED');
  });
});

describe('set-site, assign-engineer and archive', async () => {
  const { id: siteId } = await createSite();
  const engineerId = engineerClient.user.id;

  test.each([
    ['set-site', { siteId }, { siteId }],
    ['assign-engineer', { engineerId }, { assignedEngineerId: engineerId }],
    ['archive', { reason: 'Scrapped' }, { archiveReason: 'Scrapped' }],
  ])('%s changes every unit', async (actionName, fields, expectedFields) => {
    const units = await seedUnits(2);

    await runBulkAction(managerClient, actionName, units, fields);

    expect(await getUnits(units)).toMatchObject([expectedFields, expectedFields]);
  });

  test.each([
    ['set-site', 'siteId'],
    ['assign-engineer', 'engineerId'],
  ])('%s returns 400 for an unknown %s', async (actionName, fieldName) => {
    const response = await runBulkAction(managerClient, actionName, await seedUnits(1), { [fieldName]: UNKNOWN_ID });

    expectFieldError(response, fieldName);
  });
});

describe('tick-items', () => {
  const tickItems = (units, items) => runBulkAction(warehouseClient, 'tick-items', units, { itemIds: getIds(items) });

  test('refuses a role that may not fill in the checklist, also when the items are complete', async () => {
    const units = await seedUnits(1, { stage: 'PortArrived', engineerId: engineerClient.user.id });
    await tickItems(units, portItems);

    const response = await runBulkAction(engineerClient, 'tick-items', units, { itemIds: getIds(portItems) });

    expect(response.body.refusals).toMatchObject([{ code: 'CHECKLIST_FORBIDDEN' }]);
  });

  test('ticks each item for each unit', async () => {
    const units = await seedUnits(2, { stage: 'PortArrived' });

    await tickItems(units, portItems);

    const entries = (await getUnits(units)).flatMap((unit) => unit.checklistEntries);
    expect(entries).toMatchObject(Array(4).fill({ done: true, byUserId: warehouseClient.user.id }));
  });

  test('leaves a complete entry unchanged', async () => {
    const unit = await seedUnit({ stage: 'PortArrived' });
    await completeItem(unit, portItems[0]);
    const waiver = { unitId: unit.id, itemId: portItems[1].id, notApplicableReason: 'Domestic load' };
    await managerClient.put('/checklist-entries', waiver);
    const { checklistEntries } = await getUnit(unit.id);

    const response = await tickItems([unit], portItems);

    expect(getOutcomes(response, [unit])).toEqual(['succeeded']);
    expect((await getUnit(unit.id)).checklistEntries).toEqual(checklistEntries);
  });

  test.each(['photoRequired', 'measurement'])('returns 400 for an item with %s', async (requirement) => {
    const item = (await listTemplateItems('Packed')).find((templateItem) => templateItem[requirement]);

    expectFieldError(await tickItems(await seedUnits(1), [item]), 'itemIds');
  });

  test('returns 404 for an unknown item', async () => {
    expectApiError(await tickItems(await seedUnits(1), [{ id: UNKNOWN_ID }]), 404, 'CHECKLIST_ITEM_NOT_FOUND');
  });

  test("refuses an item of a stage outside the role's range", async () => {
    const units = await seedUnits(1);
    const [item] = await listTemplateItems('Commissioning');

    expect(getOutcomes(await tickItems(units, [item]), units)).toEqual(['CHECKLIST_FORBIDDEN']);
  });
});

describe('attach-document', () => {
  test('stores one document, which one request verifies for every unit', async () => {
    const units = await seedUnits(3);

    const { body } = await runBulkAction(warehouseClient, 'attach-document', units);
    await managerClient.post(`/documents/${body.documentId}/verify`);

    const documents = (await getUnits(units)).flatMap((unit) => unit.documents);
    expect(documents).toMatchObject(Array(3).fill({ id: body.documentId, status: 'Verified', isShared: true }));
  });

  test('stores nothing when every unit is refused', async () => {
    const file = createPdfFile('refused.pdf');

    const { body } = await runBulkAction(engineerClient, 'attach-document', await seedUnits(1), { file });

    expect(body).toMatchObject({ succeededUnitIds: [], documentId: null });
    expect(await queryRows('SELECT id FROM documents WHERE file_name = $1', [file.name])).toEqual([]);
  });

  test('returns 400 when unitIds is not JSON', async () => {
    expectFieldError(await runBulkAction(managerClient, 'attach-document', [], { unitIds: UNKNOWN_ID }), 'unitIds');
  });
});

test('each action takes as many SQL statements for 500 units as for 2', async () => {
  async function countStatementsByAction(unitCount) {
    const units = await seedUnits(unitCount, { stage: 'PortArrived' });
    const storedUnits = units.map((unit) => ({ ...unit, stage: 'WarehouseStored' }));
    const actions = [
      ['add-to-shipment', units, { shipmentId: (await createShipment()).id }],
      ['set-site', units, { siteId: (await createSite()).id }],
      ['assign-engineer', units, { engineerId: engineerClient.user.id }],
      ['tick-items', units, { itemIds: getIds(portItems) }],
      ['advance', units],
      ['revert', storedUnits, { note: 'Redo', resetChecklist: true }],
      ['deliver-direct', units, { reason: 'By road' }],
      ['attach-document', units],
      ['archive', units, { reason: 'Scrapped' }],
    ];
    // A new session has no time of last use to refresh.
    const client = await server.createClient('manager');
    const countsByAction = {};
    for (const [actionName, ...input] of actions) {
      const querySpy = vi.spyOn(pg.Client.prototype, 'query');
      const { body } = await runBulkAction(client, actionName, ...input);
      // The socket adapter sends its statements as strings, on its own schedule.
      countsByAction[actionName] = querySpy.mock.calls.filter(([statement]) => statement.text).length;
      querySpy.mockRestore();
      expect(body.succeededUnitIds).toHaveLength(unitCount);
      expect(countsByAction[actionName]).toBeGreaterThan(1);
    }
    return countsByAction;
  }

  expect(await countStatementsByAction(500)).toEqual(await countStatementsByAction(2));
});
