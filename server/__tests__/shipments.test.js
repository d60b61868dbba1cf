// Tests creating, editing and reading shipments, and changing which units they hold.
import { describe, expect, test } from 'vitest';
import { countStatuses, expectApiError, expectFieldError, getIds } from './support/assertions.js';
import { listAllItems, sendConcurrently } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const { server, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { archiveUnit, createShipment, createSite, getShipment, getUnit, seedUnit, seedUnits } = fixtures;

const postShipment = (fields) =>
  warehouseClient.post('/shipments', { origin: 'Ningde', destination: 'Harwich', ...fields });
const editShipment = (shipment, changes) => warehouseClient.patch(`/shipments/${shipment.id}`, changes);
const addUnits = (shipment, units) =>
  warehouseClient.post(`/shipments/${shipment.id}/units`, { unitIds: getIds(units) });
const removeUnit = (shipment, unit) => warehouseClient.delete(`/shipments/${shipment.id}/units/${unit.id}`);

async function getUnitIds(shipment) {
  const { units } = await getShipment(shipment.id);
  return getIds(units);
}

describe('creating and editing', () => {
  test('creates a Planned shipment with its units', async () => {
    const units = await seedUnits(2);
    const site = await createSite();

    const response = await postShipment({ reference: ' Sh-1 ', destinationSiteId: site.id, unitIds: getIds(units) });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      reference: 'Sh-1',
      status: 'Planned',
      unitCount: 2,
      destinationSiteName: site.name,
    });
    expect((await getUnit(units[0].id)).shipmentId).toBe(response.body.id);
  });

  test('returns 409 for a reference that differs only in case', async () => {
    const reference = (await createShipment()).reference.toLowerCase();

    expectApiError(await postShipment({ reference }), 409, 'REFERENCE_IN_USE');
    expectApiError(await editShipment(await createShipment(), { reference }), 409, 'REFERENCE_IN_USE');
  });

  test.each([
    ['unitIds', [UNKNOWN_ID]],
    ['destinationSiteId', UNKNOWN_ID],
    ['eta', '2026-02-30'],
  ])('returns 400 for %s %j, and stores nothing', async (fieldName, value) => {
    expectFieldError(await postShipment({ reference: 'INVALID', [fieldName]: value }), fieldName);
    expect(await listAllItems(warehouseClient, '/shipments', { search: 'INVALID' })).toEqual([]);
  });

  test.each([{ origin: 'Xiamen' }, { eta: null }])('changes only %j', async (changes) => {
    const shipment = await createShipment({ eta: '2026-04-01', units: [await seedUnit()] });

    expect((await editShipment(shipment, changes)).body).toEqual({
      ...shipment,
      ...changes,
      updatedAt: expect.any(String),
    });
  });

  test('replaces the units of a Planned shipment when an edit sends unitIds', async () => {
    const [removedUnit, keptUnit, addedUnit] = await seedUnits(3);
    const shipment = await createShipment({ units: [removedUnit, keptUnit] });

    await editShipment(shipment, { unitIds: [keptUnit.id, addedUnit.id] });

    expect(await getUnitIds(shipment)).toEqual([keptUnit.id, addedUnit.id]);
    expect((await getUnit(removedUnit.id)).shipmentId).toBeNull();
  });

  test('accepts only unchanged unitIds in an edit when the shipment is not Planned', async () => {
    const units = await seedUnits(2);
    const shipment = await createShipment({ units, statuses: ['InTransit'] });

    expectApiError(await editShipment(shipment, { unitIds: [units[0].id] }), 409, 'SHIPMENT_NOT_PLANNED');
    expect((await editShipment(shipment, { unitIds: getIds(units).reverse() })).status).toBe(200);
  });

  test('returns 404 for an unknown shipment', async () => {
    expectApiError(await editShipment({ id: UNKNOWN_ID }, { origin: 'Xiamen' }), 404, 'SHIPMENT_NOT_FOUND');
  });
});

describe('adding and removing units', () => {
  test('holds a unit once when it is added again', async () => {
    const unit = await seedUnit();
    const shipment = await createShipment({ units: [unit] });

    expect(await addUnits(shipment, [unit, unit])).toMatchObject({ status: 200, body: { unitCount: 1 } });
  });

  test('adds none when one is in another active shipment, and names that one', async () => {
    const [freeUnit, loadedUnit] = await seedUnits(2);
    await createShipment({ units: [loadedUnit] });
    const shipment = await createShipment();

    const response = await addUnits(shipment, [freeUnit, loadedUnit]);

    expectApiError(response, 409, 'UNIT_IN_ACTIVE_SHIPMENT');
    expect(response.body.message).toContain(loadedUnit.serial);
    expect(await getUnitIds(shipment)).toEqual([]);
  });

  test('gives units to one of several shipments that request them concurrently, in any order', async () => {
    const units = await seedUnits(5);
    const shipments = await sendConcurrently(4, () => createShipment());

    const responses = await sendConcurrently(4, (index) =>
      addUnits(shipments[index], index % 2 === 0 ? units : units.toReversed()),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
    expect((await getUnit(units[0].id)).shipments).toHaveLength(1);
  });

  test('creates one of several concurrent shipments for the same unit', async () => {
    const unitIds = getIds(await seedUnits(1));

    const responses = await sendConcurrently(4, (index) => postShipment({ reference: `RACE-${index}`, unitIds }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
  });

  test('returns 409 for an archived unit', async () => {
    expectApiError(await addUnits(await createShipment(), [await archiveUnit(await seedUnit())]), 409, 'UNIT_ARCHIVED');
  });

  test('releases a removed unit and leaves no history', async () => {
    const unit = await seedUnit();

    const response = await removeUnit(await createShipment({ units: [unit] }), unit);

    expect(response.body.unitCount).toBe(0);
    expect(await getUnit(unit.id)).toMatchObject({ shipmentId: null, shipments: [] });
  });

  test("returns 404 for removing another shipment's unit", async () => {
    const unit = await seedUnit();
    await createShipment({ units: [unit] });

    expectApiError(await removeUnit(await createShipment(), unit), 404, 'UNIT_NOT_IN_SHIPMENT');
  });

  test.each(['InTransit', 'Cancelled'])('returns 409 when the shipment is %s', async (status) => {
    const [unit, otherUnit] = await seedUnits(2);
    const shipment = await createShipment({ units: [unit], statuses: [status] });

    expectApiError(await addUnits(shipment, [otherUnit]), 409, 'SHIPMENT_NOT_PLANNED');
    expectApiError(await removeUnit(shipment, unit), 409, 'SHIPMENT_NOT_PLANNED');
  });

  test.each([
    [[], 0],
    [['InTransit'], 1],
  ])(
    'archiving after the statuses %j unlists the unit and leaves %d shipments in its history',
    async (statuses, shipmentCount) => {
      const unit = await seedUnit();
      const shipment = await createShipment({ units: [unit], statuses });

      await archiveUnit(unit);

      expect(await getUnitIds(shipment)).toEqual([]);
      expect(await getUnit(unit.id)).toMatchObject({ shipmentId: null, shipments: { length: shipmentCount } });
    },
  );
});

describe('reading', () => {
  describe('the list', async () => {
    const oldShipment = await createShipment({ reference: 'TILBURY-1' });
    const cancelledShipment = await createShipment({ origin: 'Tilbury', statuses: ['Cancelled'] });
    const newShipment = await createShipment({ destination: 'Port of Tilbury' });
    const listIds = async (query) => getIds(await listAllItems(warehouseClient, '/shipments', query));

    test('has matches of reference, origin and destination newest first, across pages', async () => {
      expect(await listIds({ search: 'tilbury', limit: 2 })).toEqual(
        getIds([newShipment, cancelledShipment, oldShipment]),
      );
    });

    test('filters by status', async () => {
      expect(await listIds({ search: 'tilbury', status: 'Cancelled' })).toEqual([cancelledShipment.id]);
    });

    test('matches a LIKE wildcard in search literally', async () => {
      expect(await listIds({ search: 't_lbury' })).toEqual([]);
    });
  });

  test("returns each unit's open items and blocking defect for the confirmation", async () => {
    const units = await seedUnits(2, { stage: 'Packed' });
    const items = await fixtures.listTemplateItems('Packed');
    await fixtures.completeItem(units[0], items[0]);
    await fixtures.createDefect(units[1]);

    const shipment = await getShipment((await createShipment({ units })).id);

    expect(shipment.units).toMatchObject([
      { openItemIds: getIds(items.slice(1)), hasBlockingDefect: false },
      { openItemIds: getIds(items), hasBlockingDefect: true },
    ]);
  });

  test('shows an engineer only the shipments of assigned units, with only those units', async () => {
    const client = await server.createClient('engineer');
    const assignedUnit = await seedUnit({ engineerId: client.user.id });
    const { id } = await createShipment({ units: [assignedUnit, await seedUnit()] });
    await createShipment({ units: [await seedUnit()] });

    expect(await listAllItems(client, '/shipments')).toMatchObject([{ id, unitCount: 1 }]);
    expect((await client.get(`/shipments/${id}`)).body).toMatchObject({
      unitCount: 1,
      units: [{ id: assignedUnit.id }],
    });
  });

  test('returns 403 to an engineer without a unit in the shipment', async () => {
    const { id } = await createShipment({ units: [await seedUnit()] });

    expectApiError(await engineerClient.get(`/shipments/${id}`), 403, 'SHIPMENT_NOT_ASSIGNED');
  });
});

test.each(['Delivered', 'Cancelled'])('a %s shipment lists only the unit archived after it ended', async (status) => {
  const units = await seedUnits(2);
  const shipment = await createShipment({ units, statuses: ['InTransit'] });

  await archiveUnit(units[0]);
  await warehouseClient.post(`/shipments/${shipment.id}/status`, { status });
  await archiveUnit(units[1]);

  expect(await getShipment(shipment.id)).toMatchObject({ unitCount: 1, units: [{ id: units[1].id }] });
});
