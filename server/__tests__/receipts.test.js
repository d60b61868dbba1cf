// Tests recording which of a shipment's units were received.
import { describe, expect, test } from 'vitest';
import { expectApiError, expectFieldError, getIds } from './support/assertions.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';
import { getPastTime } from './support/times.js';

const { warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { archiveUnit, assignUnit, createShipment, getShipment, seedUnit, seedUnits } = fixtures;
const engineerId = engineerClient.user.id;

function addReceipt(client, shipment, receivedUnits, fields) {
  return client.post(`/shipments/${shipment.id}/receipts`, { receivedUnitIds: getIds(receivedUnits), ...fields });
}

test('stores the received, missing and unexpected units, with byUserId and at', async () => {
  const [receivedUnit, missingUnit] = await seedUnits(2);
  const shipment = await createShipment({ units: [receivedUnit, missingUnit], statuses: ['InTransit', 'Delivered'] });
  const fields = { unexpectedCodes: ['{"sn":"X,1"}'], at: '2026-03-01T08:00:00.000Z' };

  const { body: receipt } = await addReceipt(warehouseClient, shipment, [receivedUnit], fields);

  expect(receipt).toMatchObject({
    ...fields,
    receivedUnitIds: [receivedUnit.id],
    missingUnitIds: [missingUnit.id],
    byUserId: warehouseClient.user.id,
  });
  expect((await getShipment(shipment.id)).receipts).toEqual([receipt]);
});

test("does not mark other engineers' units as missing in an engineer's receipt", async () => {
  const unit = await seedUnit({ engineerId });
  const shipment = await createShipment({ units: [unit, await seedUnit()] });

  await addReceipt(engineerClient, shipment, [unit]);

  expect((await getShipment(shipment.id)).receipts).toMatchObject([{ receivedUnitIds: [unit.id], missingUnitIds: [] }]);
});

test("shows an engineer only assigned units in another user's receipt", async () => {
  const units = [await seedUnit({ engineerId }), ...(await seedUnits(2))];
  const shipment = await createShipment({ units });
  await addReceipt(warehouseClient, shipment, units.slice(0, 2), { unexpectedCodes: ['OTHER-1'] });

  const { body } = await engineerClient.get(`/shipments/${shipment.id}`);

  expect(body.receipts).toMatchObject([{ receivedUnitIds: [units[0].id], missingUnitIds: [], unexpectedCodes: [] }]);
});

test('returns 400 for a unit that is not in the shipment, and stores nothing', async () => {
  const shipment = await createShipment({ units: [await seedUnit()], statuses: ['InTransit'] });

  expectFieldError(await addReceipt(warehouseClient, shipment, [await seedUnit()]), 'receivedUnitIds');
  expect((await getShipment(shipment.id)).receipts).toEqual([]);
});

test('returns 400 for an unknown unit', async () => {
  expectFieldError(await addReceipt(warehouseClient, await createShipment(), [{ id: UNKNOWN_ID }]), 'receivedUnitIds');
});

test("returns 403 for a late receipt that names a unit outside the shipment and the engineer's scope", async () => {
  const shipment = await createShipment({ units: [await seedUnit({ engineerId })] });

  const response = await addReceipt(engineerClient, shipment, [await seedUnit()], { at: getPastTime(60) });

  expectApiError(response, 403, 'UNIT_NOT_ASSIGNED');
});

test('returns 403 for a unit that was reassigned meanwhile', async () => {
  const units = await seedUnits(2, { engineerId });
  const shipment = await createShipment({ units, statuses: ['InTransit'] });
  await assignUnit(units[1], null);

  expectApiError(await addReceipt(engineerClient, shipment, units), 403, 'UNIT_NOT_ASSIGNED');
});

test('stores a receipt that names a unit that was archived meanwhile', async () => {
  const units = await seedUnits(2);
  const shipment = await createShipment({ units, statuses: ['InTransit'] });
  await archiveUnit(units[1]);

  const response = await addReceipt(warehouseClient, shipment, units);

  expect(response).toMatchObject({ status: 201, body: { receivedUnitIds: getIds(units), missingUnitIds: [] } });
});

test.each([[['InTransit']], [['InTransit', 'Delivered']]])(
  'keeps archived units in the receipt and the unit list after the statuses %j',
  async (statuses) => {
    const units = await seedUnits(2);
    const shipment = await createShipment({ units, statuses });
    const { body: receipt } = await addReceipt(warehouseClient, shipment, [units[0]]);

    for (const unit of units) await archiveUnit(unit);

    expect(await getShipment(shipment.id)).toMatchObject({
      receipts: [receipt],
      unitCount: 2,
      units: units.map(({ id, serial }) => ({ id, serial })),
    });
  },
);

describe('a receipt that syncs after the unit list has changed', () => {
  const at = getPastTime(60);

  test.each([
    ['removed from', (shipment, unit) => warehouseClient.delete(`/shipments/${shipment.id}/units/${unit.id}`)],
    ['archived in', (_shipment, unit) => archiveUnit(unit)],
  ])('lists a scanned unit that was %s the Planned shipment as unexpected', async (_description, removeUnit) => {
    const units = await seedUnits(2, { engineerId });
    const shipment = await createShipment({ units });
    await removeUnit(shipment, units[1]);

    const { body } = await addReceipt(engineerClient, shipment, units, { at });

    expect(body).toMatchObject({ receivedUnitIds: [units[0].id], unexpectedCodes: [units[1].serial] });
  });

  async function createShipmentWithLaterAssignment() {
    const units = [await seedUnit({ engineerId }), await seedUnit()];
    const shipment = await createShipment({ units, statuses: ['InTransit'] });
    await assignUnit(units[1], engineerId);
    return { shipment, units };
  }

  test('does not mark a unit that was assigned to the engineer since as missing', async () => {
    const { shipment, units } = await createShipmentWithLaterAssignment();

    const { body } = await addReceipt(engineerClient, shipment, [], { at });

    expect(body.missingUnitIds).toEqual([units[0].id]);
  });

  test('marks a unit that was reassigned and assigned back since as missing', async () => {
    const unit = await seedUnit({ engineerId });
    const shipment = await createShipment({ units: [unit] });
    for (const assignedId of [null, engineerId]) await assignUnit(unit, assignedId);

    expect((await addReceipt(engineerClient, shipment, [], { at })).body.missingUnitIds).toEqual([unit.id]);
  });

  test('marks a unit that was assigned since as missing for a role that reads all units', async () => {
    const { shipment, units } = await createShipmentWithLaterAssignment();

    expect((await addReceipt(warehouseClient, shipment, [], { at })).body.missingUnitIds).toEqual(getIds(units));
  });

  test('marks a unit that was scanned as unexpected, and is now listed, as received', async () => {
    const { shipment, units } = await createShipmentWithLaterAssignment();

    const { body } = await addReceipt(engineerClient, shipment, [units[0]], { at, unexpectedCodes: [units[1].serial] });

    expect(body).toMatchObject({ receivedUnitIds: getIds(units), missingUnitIds: [], unexpectedCodes: [] });
  });
});

test("keeps the code of another engineer's unit in the shipment as unexpected", async () => {
  const units = [await seedUnit({ engineerId }), await seedUnit()];
  const shipment = await createShipment({ units });
  const unexpectedCodes = [units[1].serial];

  await addReceipt(engineerClient, shipment, [units[0]], { unexpectedCodes });

  expect((await getShipment(shipment.id)).receipts).toMatchObject([
    { receivedUnitIds: [units[0].id], unexpectedCodes },
  ]);
});
