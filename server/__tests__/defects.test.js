// Tests reporting, resolving, closing and reopening defects.
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { countStatuses, expectApiError, expectFieldError } from './support/assertions.js';
import { sendConcurrently } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';
import { getPastTime } from './support/times.js';

const WORK_TIME = '2026-03-01T08:00:00.000Z';

const { managerClient, engineerClient, ...fixtures } = await createTestContext();
const { completeChecklist, createDefect, getUnit, listTemplateItems, seedUnit } = fixtures;

const seedAssignedUnit = () => seedUnit({ stage: 'Dispatched', engineerId: engineerClient.user.id });
const closeDefect = (defect) => managerClient.post(`/defects/${defect.id}/close`);
const reopenDefect = (defect) => managerClient.post(`/defects/${defect.id}/reopen`);

function reportDefect(unit, fields) {
  return engineerClient.post(`/units/${unit.id}/defects`, { description: 'Dented door', isBlocking: true, ...fields });
}

function resolveDefect(defect, fields) {
  return engineerClient.post(`/defects/${defect.id}/resolve`, { note: 'Door replaced', ...fields });
}

describe('reporting', () => {
  test("stores an Open defect with the client's id, item and time", async () => {
    const unit = await seedAssignedUnit();
    const [item] = await listTemplateItems('Dispatched');
    const id = randomUUID();

    const response = await reportDefect(unit, { id, itemId: item.id, at: WORK_TIME });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      id,
      itemId: item.id,
      status: 'Open',
      reportedBy: engineerClient.user.id,
      reportedAt: WORK_TIME,
    });
    expect((await getUnit(unit.id)).defects).toEqual([response.body]);
  });

  test.each([
    ['description', ' '],
    ['isBlocking', undefined],
    ['itemId', UNKNOWN_ID],
  ])('returns 400 for %s %j', async (fieldName, value) => {
    expectFieldError(await reportDefect(await seedAssignedUnit(), { [fieldName]: value }), fieldName);
  });

  test("returns 409 for the id of another unit's defect", async () => {
    const { id } = await createDefect(await seedUnit());

    expectApiError(await reportDefect(await seedAssignedUnit(), { id }), 409, 'ID_IN_USE');
  });
});

describe('status changes', () => {
  test('records who resolved and who closed a defect', async () => {
    const defect = await createDefect(await seedAssignedUnit());

    await resolveDefect(defect, { at: WORK_TIME });
    const response = await closeDefect(defect);

    expect(response.body).toMatchObject({
      status: 'Closed',
      resolutionNote: 'Door replaced',
      resolvedBy: engineerClient.user.id,
      resolvedAt: WORK_TIME,
      closedBy: managerClient.user.id,
    });
  });

  test('returns 400 for a resolution without a note', async () => {
    expectFieldError(await resolveDefect(await createDefect(await seedAssignedUnit()), { note: '' }), 'note');
  });

  test('resolves a defect once for concurrent requests', async () => {
    const defect = await createDefect(await seedAssignedUnit());

    expect(countStatuses(await sendConcurrently(4, () => resolveDefect(defect)))).toEqual({ 200: 1, 409: 3 });
  });

  test('returns 409 for resolving a closed defect', async () => {
    const defect = await createDefect(await seedAssignedUnit());
    await closeDefect(defect);

    expectApiError(await resolveDefect(defect), 409, 'DEFECT_STATUS_CONFLICT');
  });

  test('stores a resolution from before the closing, and leaves the defect closed', async () => {
    const defect = await createDefect(await seedAssignedUnit());
    await closeDefect(defect);

    const { body } = await resolveDefect(defect, { at: getPastTime(60) });

    expect(body).toMatchObject({
      status: 'Closed',
      resolutionNote: 'Door replaced',
      resolvedBy: engineerClient.user.id,
    });
  });

  test("returns 409 for an earlier resolution of a closed defect that has another user's", async () => {
    const defect = await createDefect(await seedAssignedUnit());
    await managerClient.post(`/defects/${defect.id}/resolve`, { note: 'Dent removed' });
    await closeDefect(defect);

    expectApiError(await resolveDefect(defect, { at: getPastTime(60) }), 409, 'DEFECT_STATUS_CONFLICT');
  });

  test('reopening restores the defect as it was reported', async () => {
    const defect = await createDefect(await seedAssignedUnit());
    await resolveDefect(defect);
    await closeDefect(defect);

    expect((await reopenDefect(defect)).body).toEqual(defect);
  });

  test.each([
    [409, 6],
    [200, 4],
  ])('returns %d for a resolution that was made %d minutes before a reopening', async (expectedStatus, minuteCount) => {
    const defect = await createDefect(await seedAssignedUnit());
    await closeDefect(defect);
    await reopenDefect(defect);

    const response = await resolveDefect(defect, { at: getPastTime(minuteCount) });

    expect(response.status).toBe(expectedStatus);
  });

  test('returns 403 to an engineer for the defect of an unassigned unit', async () => {
    expectApiError(await resolveDefect(await createDefect(await seedUnit())), 403, 'UNIT_NOT_ASSIGNED');
  });

  test('returns 404 for an unknown defect', async () => {
    expectApiError(await resolveDefect({ id: UNKNOWN_ID }), 404, 'DEFECT_NOT_FOUND');
  });
});

describe('the advance', () => {
  async function completeAndAdvance(unit) {
    await completeChecklist(unit);
    return engineerClient.post(`/units/${unit.id}/advance`, { fromStage: unit.stage });
  }

  test('is blocked until a blocking defect is resolved', async () => {
    const unit = await seedAssignedUnit();
    const defect = await createDefect(unit);

    const response = await completeAndAdvance(unit);
    expectApiError(response, 409, 'BLOCKING_DEFECT');
    expect(response.body.details).toEqual({ defectIds: [defect.id] });

    await resolveDefect(defect);
    expect((await completeAndAdvance(unit)).status).toBe(200);
  });

  test('is not blocked by a punch list defect', async () => {
    const unit = await seedAssignedUnit();
    await createDefect(unit, { isBlocking: false });

    expect((await completeAndAdvance(unit)).status).toBe(200);
  });
});
