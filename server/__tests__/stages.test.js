// Tests advancing and reverting a unit through the API.
import { STAGES } from '@cellhaul/domain';
import { describe, expect, test } from 'vitest';
import { countStatuses, expectApiError, expectFieldError, getIds } from './support/assertions.js';
import { getSuccessBody } from './support/fixtures.js';
import { sendConcurrently } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const { managerClient, operationsClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { completeChecklist, completeItem, getUnit, listTemplateItems, queryRows, seedUnit } = fixtures;
const engineerId = engineerClient.user.id;

function advanceUnit(client, unit, fields) {
  return client.post(`/units/${unit.id}/advance`, { fromStage: unit.stage, ...fields });
}

function revertUnit(unit, fields) {
  return managerClient.post(`/units/${unit.id}/revert`, { fromStage: unit.stage, note: 'Wrong unit', ...fields });
}

/** Returns a unit at InTransit whose checklist is complete. */
async function createReadyUnit() {
  const unit = await seedUnit({ stage: 'InTransit' });
  await completeChecklist(unit);
  return unit;
}

/** Returns a unit at PortArrived whose InTransit checklist is complete. */
async function createAdvancedUnit() {
  return getSuccessBody(advanceUnit(managerClient, await createReadyUnit()));
}

describe('advance', () => {
  test('records one stage event for each of the 12 stages, each by a permitted role', async () => {
    const logisticsClients = [warehouseClient, operationsClient, operationsClient, warehouseClient, warehouseClient];
    const clients = [...logisticsClients, ...Array(5).fill(engineerClient), managerClient];
    let unit = await fixtures.createUnit({ engineerId });

    for (const client of clients) {
      await completeChecklist(unit);
      unit = await getSuccessBody(advanceUnit(client, unit));
    }

    const { stageEvents } = await getUnit(unit.id);
    expect(stageEvents.map(({ toStage }) => toStage)).toEqual(STAGES);
    expect(stageEvents.slice(1).map(({ byUserId }) => byUserId)).toEqual(clients.map(({ user }) => user.id));
  });

  test('checks the scope before fromStage', async () => {
    const unit = await seedUnit({ stage: 'Packed' });

    expectApiError(await advanceUnit(engineerClient, unit, { fromStage: 'Dispatched' }), 403, 'UNIT_NOT_ASSIGNED');
  });

  test('checks fromStage before the role', async () => {
    const unit = await seedUnit({ stage: 'Packed', engineerId });

    expectApiError(await advanceUnit(engineerClient, unit, { fromStage: 'FactoryRegistered' }), 409, 'STAGE_CONFLICT');
  });

  test.each([
    ['warehouse', 'Dispatched', warehouseClient],
    ['operations', 'FactoryRegistered', operationsClient],
    ['operations', 'PortArrived', operationsClient],
    ['engineer', 'WarehouseStored', engineerClient],
    ['engineer', 'Commissioning', engineerClient],
  ])('checks the role before the checklist: %s cannot advance from %s', async (_role, stage, client) => {
    expectApiError(await advanceUnit(client, await seedUnit({ stage, engineerId })), 403, 'STAGE_FORBIDDEN');
  });

  test('applies the checklist gate to a manager', async () => {
    const response = await advanceUnit(managerClient, await seedUnit());

    expectApiError(response, 409, 'CHECKLIST_INCOMPLETE');
    expect(response.body.details.itemIds).toEqual(getIds(await listTemplateItems('FactoryRegistered')));
  });

  test('names the one ticked item that lacks its photo', async () => {
    const unit = await seedUnit({ stage: 'CivilInstallation', engineerId });
    const [photoItem, ...otherItems] = await listTemplateItems(unit.stage);
    for (const item of otherItems) await completeItem(unit, item);
    await engineerClient.put('/checklist-entries', { unitId: unit.id, itemId: photoItem.id, done: true });

    const response = await advanceUnit(engineerClient, unit);

    expectApiError(response, 409, 'CHECKLIST_INCOMPLETE');
    expect(response.body.details.itemIds).toEqual([photoItem.id]);
  });

  test('moves a unit once for concurrent requests, even when its next checklist is complete', async () => {
    const unit = await createReadyUnit();
    await completeChecklist(unit, 'PortArrived');

    const responses = await sendConcurrently(10, () => advanceUnit(warehouseClient, unit));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
    expect(await getUnit(unit.id)).toMatchObject({ stage: 'PortArrived', stageEvents: { length: 4 } });
  });

  test('returns 409 at the final stage', async () => {
    expectApiError(
      await advanceUnit(managerClient, await seedUnit({ stage: 'ActiveOperation' })),
      409,
      'NO_NEXT_STAGE',
    );
  });

  test('returns 409 for a revertCount from before a revert', async () => {
    const unit = await getSuccessBody(revertUnit(await createAdvancedUnit()));

    expectApiError(await advanceUnit(warehouseClient, unit, { revertCount: 0 }), 409, 'STAGE_CONFLICT');
    expect((await advanceUnit(warehouseClient, unit, { revertCount: 1 })).body).toMatchObject({
      stage: 'PortArrived',
      revertCount: 1,
    });
  });
});

describe('stage events', () => {
  test('stores a past `at` and keeps the timeline in recorded order', async () => {
    const unit = await createReadyUnit();

    await advanceUnit(warehouseClient, unit, { at: '2020-03-01T10:00:00+02:00', note: 'Berth 9' });

    const lastEvent = (await getUnit(unit.id)).stageEvents.at(-1);
    expect(lastEvent).toMatchObject({ toStage: 'PortArrived', at: '2020-03-01T08:00:00.000Z', note: 'Berth 9' });
    expect(Date.parse(lastEvent.recordedAt)).toBeGreaterThanOrEqual(Date.parse(unit.updatedAt));
  });

  test("replaces a future `at` with the server's time", async () => {
    const unit = await createReadyUnit();
    const startTimeMs = Date.now();

    await advanceUnit(warehouseClient, unit, { at: '2999-01-01T00:00:00Z' });

    const eventTimeMs = Date.parse((await getUnit(unit.id)).stageEvents.at(-1).at);
    expect(eventTimeMs).toBeGreaterThanOrEqual(startTimeMs);
    expect(eventTimeMs).toBeLessThanOrEqual(Date.now());
  });

  test.each(['UPDATE stage_events SET note = NULL', 'DELETE FROM stage_events'])(
    'the database refuses %s',
    async (statement) => {
      await expect(queryRows(statement)).rejects.toThrow('append-only');
    },
  );
});

describe('revert', () => {
  test('steps back one stage and records the note', async () => {
    const unit = await seedUnit({ stage: 'InTransit' });

    const response = await revertUnit(unit);

    expect(response.body).toMatchObject({ stage: 'Packed', revertCount: 1 });
    expect((await getUnit(unit.id)).stageEvents.at(-1)).toMatchObject({
      fromStage: 'InTransit',
      toStage: 'Packed',
      note: 'Wrong unit',
    });
  });

  test('returns 400 without a note', async () => {
    expectFieldError(await revertUnit(await seedUnit({ stage: 'Packed' }), { note: '' }), 'note');
  });

  test('returns 409 at the first stage', async () => {
    expectApiError(await revertUnit(await seedUnit()), 409, 'NO_PREVIOUS_STAGE');
  });

  test('moves a unit once for concurrent requests', async () => {
    const unit = await seedUnit({ stage: 'Dispatched' });

    expect(countStatuses(await sendConcurrently(4, () => revertUnit(unit)))).toEqual({ 200: 1, 409: 3 });
  });

  test('with resetChecklist, turns only the entries of the stage that it returns to into history', async () => {
    const unit = await createAdvancedUnit();
    await completeChecklist(unit);

    await revertUnit(unit, { resetChecklist: true });

    const { checklistEntries, supersededEntries } = await getUnit(unit.id);
    expect(checklistEntries).toMatchObject(Array(2).fill({ stage: 'PortArrived', supersededAt: null }));
    expect(supersededEntries).toMatchObject(Array(2).fill({ stage: 'InTransit', done: true }));
  });

  test('with resetChecklist, blocks the advance until the work is redone', async () => {
    const unit = await getSuccessBody(revertUnit(await createAdvancedUnit(), { resetChecklist: true }));
    expectApiError(await advanceUnit(warehouseClient, unit), 409, 'CHECKLIST_INCOMPLETE');

    await completeChecklist(unit);

    expect((await advanceUnit(warehouseClient, unit)).status).toBe(200);
  });
});
