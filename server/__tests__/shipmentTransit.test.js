// Tests a shipment's status changes, their effects on its units, and its checkpoints.
import { SHIPMENT_STATUSES } from '@cellhaul/domain';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { countStatuses, expectApiError, getIds } from './support/assertions.js';
import { getSuccessBody } from './support/fixtures.js';
import { sendConcurrently } from './support/requests.js';
import { createTestContext } from './support/testContext.js';
import { getPastTime } from './support/times.js';

const EARLIER_TIME = '2026-03-01T08:00:00.000Z';
const LATER_TIME = '2026-03-20T08:00:00.000Z';

const { managerClient, operationsClient, warehouseClient, ...fixtures } = await createTestContext();
const { createShipment, getShipment, getUnit, queryRows, seedUnit, seedUnits } = fixtures;

const changeStatus = (shipment, status) => operationsClient.post(`/shipments/${shipment.id}/status`, { status });

async function createLoadedShipment(statuses) {
  return createShipment({ units: [await seedUnit({ stage: 'Packed' })], statuses });
}

async function getUnitStages(shipment) {
  const { units } = await getShipment(shipment.id);
  return units.map(({ stage }) => stage);
}

describe('transitions', () => {
  test.each([
    ['Planned', ['InTransit', 'Cancelled'], []],
    ['InTransit', ['AtPort', 'Delivered', 'Cancelled'], ['InTransit']],
    ['AtPort', ['InTransit', 'Delivered', 'Cancelled'], ['InTransit', 'AtPort']],
    ['Delivered', [], ['InTransit', 'Delivered']],
    ['Cancelled', [], ['Cancelled']],
  ])('%s changes to %j and to no other status', async (_status, validStatuses, earlierStatuses) => {
    for (const status of SHIPMENT_STATUSES) {
      const response = await changeStatus(await createLoadedShipment(earlierStatuses), status);

      if (validStatuses.includes(status)) expect(response).toMatchObject({ status: 200, body: { status } });
      else expectApiError(response, 409, 'SHIPMENT_STATUS_CONFLICT');
    }
  });

  test('returns 409 for InTransit without units', async () => {
    expectApiError(await changeStatus(await createShipment(), 'InTransit'), 409, 'SHIPMENT_EMPTY');
  });

  test('applies one of several concurrent changes', async () => {
    const shipment = await createLoadedShipment();

    const responses = await sendConcurrently(4, () => changeStatus(shipment, 'InTransit'));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
    expect((await getShipment(shipment.id)).statusEvents).toMatchObject([{ status: 'InTransit' }]);
  });
});

describe('effects on units', () => {
  test('InTransit moves only Packed units, and AtPort only InTransit units', async () => {
    const units = [];
    for (const stage of ['FactoryRegistered', 'Packed', 'InTransit', 'Dispatched'])
      units.push(await seedUnit({ stage }));
    const shipment = await createShipment({ units });

    await changeStatus(shipment, 'InTransit');
    expect(await getUnitStages(shipment)).toEqual(['FactoryRegistered', 'InTransit', 'InTransit', 'Dispatched']);

    await changeStatus(shipment, 'AtPort');
    expect(await getUnitStages(shipment)).toEqual(['FactoryRegistered', 'PortArrived', 'PortArrived', 'Dispatched']);
  });

  test('moves a unit past open items and a blocking defect, and stores the open count', async () => {
    const unit = await seedUnit({ stage: 'Packed' });
    const [item] = await fixtures.listTemplateItems('Packed');
    await fixtures.completeItem(unit, item);
    await fixtures.createDefect(unit);
    const shipment = await createShipment({ units: [unit] });

    await changeStatus(shipment, 'InTransit');

    expect((await getUnit(unit.id)).stageEvents.at(-1)).toMatchObject({
      fromStage: 'Packed',
      toStage: 'InTransit',
      byUserId: operationsClient.user.id,
      shipmentId: shipment.id,
      openItemCount: 3,
    });
  });

  test.each(['Delivered', 'Cancelled'])('%s releases the units and keeps both histories', async (status) => {
    const unit = await seedUnit({ stage: 'Packed' });
    const firstShipment = await createShipment({ units: [unit], statuses: ['InTransit', status] });

    const secondShipment = await createShipment({ units: [unit] });

    expect(await getUnitStages(firstShipment)).toEqual(['InTransit']);
    expect(getIds((await getUnit(unit.id)).shipments)).toEqual([secondShipment.id, firstShipment.id]);
  });

  test('records one stage event when a manual advance is concurrent with the status change', async () => {
    const unit = await seedUnit({ stage: 'Packed' });
    await fixtures.completeChecklist(unit);
    const shipment = await createShipment({ units: [unit] });

    await Promise.all([
      changeStatus(shipment, 'InTransit'),
      warehouseClient.post(`/units/${unit.id}/advance`, { fromStage: 'Packed' }),
    ]);

    expect(await getUnit(unit.id)).toMatchObject({ stage: 'InTransit', stageEvents: { length: 3 } });
  });

  /** Returns the number of SQL statements in the transaction that sets `shipment` to InTransit. */
  async function countDepartureStatements(shipment) {
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    await getSuccessBody(changeStatus(shipment, 'InTransit'));
    const calls = querySpy.mock.calls.map(([statement], index) => ({
      statement,
      client: querySpy.mock.contexts[index],
    }));
    querySpy.mockRestore();

    const { client } = calls.find(({ statement }) => statement === 'BEGIN');
    const statements = calls.filter((call) => call.client === client).map(({ statement }) => statement);
    return statements.indexOf('COMMIT') - statements.indexOf('BEGIN');
  }

  test('moves 500 units, with one stage event each, in as many SQL statements as one unit', async () => {
    const shipment = await createShipment({ units: await seedUnits(500, { stage: 'Packed' }) });
    const expectedStatementCount = await countDepartureStatements(await createLoadedShipment());

    const statementCount = await countDepartureStatements(shipment);

    expect(statementCount).toBe(expectedStatementCount);
    expect(await getUnitStages(shipment)).toEqual(Array(500).fill('InTransit'));
    expect(await queryRows('SELECT FROM stage_events WHERE shipment_id = $1', [shipment.id])).toHaveLength(500);
  });
});

describe('checkpoints', () => {
  function addCheckpoint(shipment, fields) {
    return operationsClient.post(`/shipments/${shipment.id}/checkpoints`, {
      location: 'Suez',
      at: EARLIER_TIME,
      ...fields,
    });
  }

  test('lists checkpoints in the order of `at`, whatever order they arrive in', async () => {
    const shipment = await createLoadedShipment(['InTransit']);
    const fields = { location: 'Greenwich', at: LATER_TIME, latitude: 51.48, longitude: 0, note: 'On time' };

    await addCheckpoint(shipment, fields);
    await addCheckpoint(shipment);

    expect((await getShipment(shipment.id)).checkpoints).toMatchObject([
      { location: 'Suez', latitude: null },
      { ...fields, byUserId: operationsClient.user.id },
    ]);
  });

  test('sets a Planned shipment to InTransit as of `at`, even one before its creation', async () => {
    const shipment = await createLoadedShipment();

    await addCheckpoint(shipment);

    expect(await getShipment(shipment.id)).toMatchObject({
      status: 'InTransit',
      statusChangedAt: EARLIER_TIME,
      units: [{ stage: 'InTransit', stageEnteredAt: EARLIER_TIME }],
    });
  });

  test('applies the statuses of checkpoints that sync late, in order', async () => {
    const shipment = await createLoadedShipment();

    await addCheckpoint(shipment);
    const response = await addCheckpoint(shipment, { status: 'AtPort', at: LATER_TIME });

    expect(response.body.status).toBe('AtPort');
    expect(await getUnitStages(shipment)).toEqual(['PortArrived']);
  });

  test.each([
    ['`at` is before the last status change', ['InTransit'], { status: 'AtPort' }],
    ['the transition is invalid', [], { status: 'Delivered' }],
    ['the shipment has ended', ['Cancelled'], { status: 'InTransit', at: '2999-01-01T00:00:00Z' }],
  ])('stores the checkpoint and ignores its status when %s', async (_description, statuses, fields) => {
    const shipment = await createLoadedShipment(statuses);

    const response = await addCheckpoint(shipment, fields);

    expect(response).toMatchObject({ status: 201, body: { status: null } });
    expect(await getShipment(shipment.id)).toMatchObject({ status: shipment.status, checkpoints: [response.body] });
  });

  test.each([
    [60, ['Packed', 'InTransit']],
    [0, ['InTransit', 'InTransit']],
  ])(
    'a checkpoint from %d minutes before the revert of the first unit gives the stages %j',
    async (minuteCount, expectedStages) => {
      const units = [await seedUnit({ stage: 'InTransit' }), await seedUnit({ stage: 'Packed' })];
      const shipment = await createShipment({ units });
      await managerClient.post(`/units/${units[0].id}/revert`, { fromStage: 'InTransit', note: 'Left behind' });

      await addCheckpoint(shipment, { at: getPastTime(minuteCount) });

      expect(await getUnitStages(shipment)).toEqual(expectedStages);
    },
  );

  test('leaves an empty shipment Planned', async () => {
    const shipment = await createShipment();

    await addCheckpoint(shipment);

    expect(await getShipment(shipment.id)).toMatchObject({ status: 'Planned', checkpoints: { length: 1 } });
  });
});
