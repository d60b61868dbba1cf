// Tests checklist entries and their readings.
import { randomUUID } from 'node:crypto';
import { getNextStage, isTickOnlyItem } from '@cellhaul/domain';
import { describe, expect, test } from 'vitest';
import { expectApiError, expectFieldError, getIds } from './support/assertions.js';
import { JPEG_FILE } from './support/files.js';
import { listAllItems } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';
import { getPastTime } from './support/times.js';

const { managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { assignUnit, completeChecklist, completeItem, getUnit, listTemplateItems, queryRows, seedUnit } = fixtures;
const dcItems = await listTemplateItems('DcInstallation');
const [tickItem] = dcItems;
const insulationItem = dcItems.find(({ measurement }) => measurement?.unitSymbol === 'MΩ');

const seedAssignedUnit = (stage = 'DcInstallation') => seedUnit({ stage, engineerId: engineerClient.user.id });
const advanceUnit = (unit) => managerClient.post(`/units/${unit.id}/advance`, { fromStage: unit.stage });
const listEntries = (unit, query) => listAllItems(managerClient, `/units/${unit.id}/checklist-entries`, query);

function updateEntry(unit, item, fields, client = engineerClient) {
  return client.put('/checklist-entries', { unitId: unit.id, itemId: item.id, ...fields });
}

describe('entries', () => {
  test('responds with the entry as the list and the unit detail return it', async () => {
    const unit = await seedAssignedUnit();
    const fields = { done: true, note: 'Заземление проверено', measuredValue: 1.5, at: '2026-03-01T08:00:00.000Z' };

    const { body: entry } = await updateEntry(unit, insulationItem, fields);

    expect(entry).toMatchObject({ ...fields, stage: 'DcInstallation', byUserId: engineerClient.user.id });
    expect(await listEntries(unit)).toEqual([entry]);
    expect((await getUnit(unit.id)).checklistEntries).toEqual([entry]);
  });

  test('merges concurrent updates of different fields into one entry', async () => {
    const unit = await seedAssignedUnit();
    const updates = [{ done: true }, { note: 'Dry weather' }, { measuredValue: 5 }];

    await Promise.all(updates.map((fields) => updateEntry(unit, insulationItem, fields)));

    expect(await listEntries(unit)).toMatchObject([{ done: true, note: 'Dry weather', measuredValue: 5 }]);
  });

  test('removes a tick and a note at the current stage', async () => {
    const unit = await seedAssignedUnit();
    await updateEntry(unit, tickItem, { done: true, note: 'Wrong unit' });

    await updateEntry(unit, tickItem, { done: false, note: '' });

    expect(await listEntries(unit)).toMatchObject([{ done: false, note: null }]);
  });

  test("keeps another person's newer note when the older note of the person who ticked arrives", async () => {
    const unit = await seedAssignedUnit();
    await updateEntry(unit, tickItem, { done: true, at: '2026-03-01T08:00:00Z' });
    await updateEntry(unit, tickItem, { note: 'Seal broken', at: '2026-03-01T10:00:00Z' }, managerClient);

    await updateEntry(unit, tickItem, { note: 'Tag 41', at: '2026-03-01T09:00:00Z' });

    const [entry] = await listEntries(unit);
    expect(entry.note).toBe('Seal broken\nTag 41');
    expect(entry.notes).toMatchObject([
      { text: 'Tag 41', byUserName: engineerClient.user.name, at: '2026-03-01T09:00:00.000Z' },
      { text: 'Seal broken', byUserName: managerClient.user.name, at: '2026-03-01T10:00:00.000Z' },
    ]);
  });

  test('lists in stage and item order across pages', async () => {
    const unit = await seedAssignedUnit();
    const items = [...(await listTemplateItems('InTransit')), tickItem];
    for (const item of items.toReversed()) await completeItem(unit, item);

    expect((await listEntries(unit, { limit: 1 })).map(({ itemId }) => itemId)).toEqual(getIds(items));
  });

  test('filters the list by stage', async () => {
    const unit = await seedAssignedUnit();
    const [otherItem] = await listTemplateItems('InTransit');
    for (const item of [otherItem, tickItem]) await completeItem(unit, item);

    expect(await listEntries(unit, { stage: 'DcInstallation' })).toMatchObject([{ itemId: tickItem.id }]);
  });

  test('returns 403 to a role that moves units neither into nor out of the stage', async () => {
    const response = await updateEntry(await seedAssignedUnit(), tickItem, { done: true }, warehouseClient);

    expectApiError(response, 403, 'CHECKLIST_FORBIDDEN');
  });

  test('returns 403 to an engineer until the unit is assigned', async () => {
    const unit = await seedUnit({ stage: 'DcInstallation' });
    expectApiError(await updateEntry(unit, tickItem, { done: true }), 403, 'UNIT_NOT_ASSIGNED');

    await assignUnit(unit, engineerClient.user.id);

    expect((await updateEntry(unit, tickItem, { done: true })).status).toBe(200);
  });

  test('returns 404 for an unknown item', async () => {
    expectApiError(await updateEntry(await seedAssignedUnit(), { id: UNKNOWN_ID }), 404, 'CHECKLIST_ITEM_NOT_FOUND');
  });
});

describe('evidence for another stage', () => {
  test.each(['CivilInstallation', 'Commissioning'])('stores a DcInstallation entry for a unit at %s', async (stage) => {
    const unit = await seedAssignedUnit(stage);

    await updateEntry(unit, tickItem, { done: true });
    await updateEntry(unit, tickItem, { note: 'Synced late' });

    expect(await listEntries(unit)).toMatchObject([{ stage: 'DcInstallation', done: true, note: 'Synced late' }]);
  });

  test.each([{ done: false }, { note: null }, { note: ' ' }])(
    'returns 409 for %j once the unit has left the stage',
    async (fields) => {
      const unit = await seedAssignedUnit('AcInstallation');
      const { body: entry } = await updateEntry(unit, tickItem, { done: true, note: 'Tag 41' });

      expectApiError(await updateEntry(unit, tickItem, fields), 409, 'EVIDENCE_LOCKED');
      expect(await listEntries(unit)).toEqual([entry]);
    },
  );

  test("keeps a tick's name and time when another user repeats it", async () => {
    const unit = await seedAssignedUnit('AcInstallation');
    const { body: entry } = await updateEntry(unit, tickItem, { done: true, at: '2026-03-01T08:00:00Z' });

    await updateEntry(unit, tickItem, { done: true }, managerClient);

    expect(await listEntries(unit)).toEqual([entry]);
  });
});

describe('readings', () => {
  test('blocks the advance on 0.8 MΩ, and allows it after a retest at the 1 MΩ minimum', async () => {
    const unit = await seedAssignedUnit();
    await completeChecklist(unit);

    await updateEntry(unit, insulationItem, { measuredValue: 0.8 });
    expect((await advanceUnit(unit)).body.details).toEqual({ itemIds: [insulationItem.id] });

    await updateEntry(unit, insulationItem, { measuredValue: 1 });
    expect((await advanceUnit(unit)).status).toBe(200);
  });

  test('keeps every reading, and counts the one with the latest `at`', async () => {
    const unit = await seedAssignedUnit();

    await updateEntry(unit, insulationItem, { measuredValue: 120, at: '2026-03-01T10:00:00Z' });
    await updateEntry(unit, insulationItem, { measuredValue: 0.8, at: '2026-03-01T11:00:00+02:00' });

    expect(await listEntries(unit)).toMatchObject([
      { measuredValue: 120, at: '2026-03-01T10:00:00.000Z', readings: [{ value: 0.8 }, { value: 120 }] },
    ]);
  });

  test('stores a reading of 0, and refuses to remove it', async () => {
    const unit = await seedAssignedUnit();
    await updateEntry(unit, insulationItem, { measuredValue: 0 });

    expectApiError(await updateEntry(unit, insulationItem, { measuredValue: null }), 409, 'READING_PERMANENT');
    expect(await listEntries(unit)).toMatchObject([{ measuredValue: 0, readings: [{ value: 0 }] }]);
  });

  test('returns 409 for a readingId that is already stored', async () => {
    const unit = await seedAssignedUnit();
    const readingId = randomUUID();
    await updateEntry(unit, insulationItem, { measuredValue: 0.8, readingId });

    expectApiError(await updateEntry(unit, insulationItem, { measuredValue: 5, readingId }), 409, 'ID_IN_USE');
    expect(await listEntries(unit)).toMatchObject([{ readings: [{ id: readingId, value: 0.8 }] }]);
  });

  test('returns 400 for an item without a measurement', async () => {
    expectFieldError(await updateEntry(await seedAssignedUnit(), tickItem, { measuredValue: 5 }), 'measuredValue');
  });

  test('the database refuses to change a reading', async () => {
    await expect(queryRows('UPDATE checklist_readings SET value = 5')).rejects.toThrow('append-only');
  });
});

describe('not applicable', () => {
  const fields = { notApplicableReason: 'Not stored in a warehouse' };

  test('completes the items that allow it, without their readings', async () => {
    const unit = await seedUnit({ stage: 'WarehouseStored' });

    for (const item of await listTemplateItems(unit.stage)) await updateEntry(unit, item, fields, warehouseClient);

    expect(await listEntries(unit)).toMatchObject(Array(3).fill({ ...fields, done: false }));
    expect((await advanceUnit(unit)).status).toBe(200);
  });

  test('returns 409 for any other item, and stores no entry', async () => {
    const unit = await seedAssignedUnit();

    expectApiError(await updateEntry(unit, tickItem, fields), 409, 'NOT_APPLICABLE_REFUSED');
    expect(await listEntries(unit)).toEqual([]);
  });
});

describe('work that syncs after a checklist reset', () => {
  async function resetChecklist(unit) {
    await managerClient.post(`/units/${unit.id}/revert`, { fromStage: unit.stage, note: 'Redo', resetChecklist: true });
    return unit;
  }

  const seedAdvancedUnit = () => seedAssignedUnit(getNextStage('DcInstallation'));

  test('stores an earlier tick and photo as one superseded entry', async () => {
    const unit = await resetChecklist(await seedAdvancedUnit());
    const at = getPastTime(6);

    await updateEntry(unit, tickItem, { done: true, at });
    await engineerClient.upload('/checklist-photos', { unitId: unit.id, itemId: tickItem.id, at, file: JPEG_FILE });

    expect(await getUnit(unit.id)).toMatchObject({
      checklistEntries: [],
      supersededEntries: [{ done: true, at, photoUrls: { length: 1 } }],
    });
  });

  test('adds an earlier reading to the superseded entry, not the current one', async () => {
    const unit = await seedAdvancedUnit();
    await updateEntry(unit, insulationItem, { done: true, at: getPastTime(120) });
    await resetChecklist(unit);
    await updateEntry(unit, insulationItem, { note: 'Cable replaced' });

    await updateEntry(unit, insulationItem, { measuredValue: 5, at: getPastTime(60) });

    expect(await getUnit(unit.id)).toMatchObject({
      checklistEntries: [{ measuredValue: null }],
      supersededEntries: [{ done: true, measuredValue: 5 }],
    });
  });

  test('stores an earlier bulk tick as a superseded entry', async () => {
    const unit = await resetChecklist(await seedAdvancedUnit());
    const itemIds = [dcItems.find(isTickOnlyItem).id];

    await engineerClient.post('/bulk-actions/tick-items', { unitIds: [unit.id], itemIds, at: getPastTime(60) });

    expect(await getUnit(unit.id)).toMatchObject({ checklistEntries: [], supersededEntries: [{ done: true }] });
  });

  test('counts a tick within the clock tolerance', async () => {
    const unit = await resetChecklist(await seedAdvancedUnit());

    await updateEntry(unit, tickItem, { done: true, at: getPastTime(4) });

    expect(await listEntries(unit)).toMatchObject([{ done: true }]);
  });
});

test("returns 409 for a reading whose unitSymbol is not the item's, and stores nothing", async () => {
  const unit = await seedAssignedUnit();

  const response = await updateEntry(unit, insulationItem, { measuredValue: 800, unitSymbol: 'kΩ' });

  expectApiError(response, 409, 'READING_UNIT_CONFLICT');
  expect(await listEntries(unit)).toEqual([]);
});
