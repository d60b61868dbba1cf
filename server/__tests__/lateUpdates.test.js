// Tests checklist updates that reach the server after their entry or their template item has changed.
import { describe, expect, test } from 'vitest';
import { getSuccessBody } from './support/fixtures.js';
import { createTestContext } from './support/testContext.js';
import { getPastTime } from './support/times.js';

const ITEMS_PATH = '/checklist-template-items';
const MEASUREMENT = { unitSymbol: 'MΩ', minimum: 1 };
const WAIVER = { notApplicableReason: 'Not fitted' };

const { managerClient, warehouseClient, seedUnit } = await createTestContext();

/** Returns the `{ unitId, itemId }` of a new unit and a new template item. */
async function createEntryKey(itemFields) {
  const fields = { stage: 'Packed', text: 'Original', allowsNotApplicable: true, ...itemFields };
  const item = await getSuccessBody(managerClient.post(ITEMS_PATH, fields));
  return { unitId: (await seedUnit({ stage: 'Packed' })).id, itemId: item.id };
}

function editItem({ itemId }, changes) {
  return getSuccessBody(managerClient.patch(`${ITEMS_PATH}/${itemId}`, changes));
}

function updateAsManager(key, fields) {
  return getSuccessBody(managerClient.put('/checklist-entries', { ...key, ...fields }));
}

function sendLateUpdate(key, fields) {
  return getSuccessBody(warehouseClient.put('/checklist-entries', { ...key, at: getPastTime(60), ...fields }));
}

describe("after another user's removal", () => {
  test.each([
    [{ done: true }, { done: false }],
    [WAIVER, { notApplicableReason: null }],
  ])('an earlier %j leaves the entry unchanged', async (result, removal) => {
    const key = await createEntryKey();
    await updateAsManager(key, result);
    const entry = await updateAsManager(key, removal);

    expect(await sendLateUpdate(key, result)).toEqual(entry);
  });

  test.each([
    ['is within the clock tolerance', { done: true }, { done: false }, 4],
    ['follows a removal that also synced late', { done: true }, { done: false, at: getPastTime(90) }, 60],
    ['precedes the removal of "not applicable"', WAIVER, { notApplicableReason: null }, 60],
  ])('a tick counts when it %s', async (_description, result, removal, minuteCount) => {
    const key = await createEntryKey();
    await updateAsManager(key, result);
    await updateAsManager(key, removal);

    expect((await sendLateUpdate(key, { done: true, at: getPastTime(minuteCount) })).done).toBe(true);
  });

  test.each([
    [null, 'Tag 41'],
    ['Door shut\nSeal intact', 'Door shut\nSeal intact\nTag 41'],
  ])('an earlier edit of a note that is now %j adds only its own words', async (note, expectedNote) => {
    const key = await createEntryKey();
    await updateAsManager(key, { note: 'Door shut\nSeal broken', at: getPastTime(90) });
    await updateAsManager(key, { note });

    const entry = await sendLateUpdate(key, { note: 'Door shut\nSeal broken\nTag 41' });

    expect(entry.note).toBe(expectedNote);
    expect(entry.notes[0]).toMatchObject({ text: 'Tag 41', byUserId: warehouseClient.user.id });
  });
});

describe('after a template edit', () => {
  test('an earlier result gets the text and limits that applied when it was recorded', async () => {
    const key = await createEntryKey({ measurement: MEASUREMENT });
    await editItem(key, { text: 'First edit' });
    await editItem(key, { text: 'Second edit', measurement: { ...MEASUREMENT, minimum: 0.5 } });

    const entry = await sendLateUpdate(key, { done: true, measuredValue: 0.8 });

    expect(entry).toMatchObject({ item: { text: 'Original' }, readings: [{ measurement: MEASUREMENT }] });
  });

  test.each([
    [{ measuredValue: 5 }, { measurement: null }],
    [{ measuredValue: 5 }, { measurement: { unitSymbol: 'GΩ' } }],
    [WAIVER, { allowsNotApplicable: false }],
  ])('an earlier %j is stored although the item now has %j', async (fields, changes) => {
    const key = await createEntryKey({ measurement: MEASUREMENT });
    await editItem(key, changes);

    expect(await sendLateUpdate(key, { ...fields, unitSymbol: 'MΩ' })).toMatchObject(fields);
  });

  test('an earlier note leaves the requirements of a result that was recorded after the edit', async () => {
    const key = await createEntryKey();
    await editItem(key, { photoRequired: true });
    await updateAsManager(key, { done: true });

    expect((await sendLateUpdate(key, { note: 'Started' })).item.photoRequired).toBe(true);
  });
});

describe('from a phone that has not received a template edit', () => {
  /** Returns the entry key with the `itemUpdatedAt` of a first edit, which `changes` then follow. */
  async function createOutdatedKey(changes) {
    const key = await createEntryKey({ measurement: MEASUREMENT });
    const { updatedAt } = await editItem(key, { text: 'Shown' });
    await editItem(key, changes);
    return { ...key, itemUpdatedAt: updatedAt };
  }

  function sendUpdate(key, fields) {
    return getSuccessBody(warehouseClient.put('/checklist-entries', { ...key, ...fields }));
  }

  test('a result gets the text and limits of itemUpdatedAt', async () => {
    const key = await createOutdatedKey({ text: 'Unseen', measurement: { unitSymbol: 'GΩ' } });

    const entry = await sendUpdate(key, { done: true, measuredValue: 5, unitSymbol: 'MΩ' });

    expect(entry).toMatchObject({ item: { text: 'Shown' }, readings: [{ measurement: MEASUREMENT }] });
  });

  test("a reading that arrives after another user's later one keeps its own unit and limits", async () => {
    const measurement = { unitSymbol: 'GΩ' };
    const key = await createOutdatedKey({ measurement });
    await updateAsManager(key, { measuredValue: 2, itemUpdatedAt: undefined });

    const entry = await sendLateUpdate(key, { measuredValue: 5, unitSymbol: 'MΩ' });

    expect(entry).toMatchObject({ item: { measurement }, readings: [{ measurement: MEASUREMENT }, { measurement }] });
  });

  test("a repeated tick leaves the requirements of another user's result", async () => {
    const key = await createOutdatedKey({ photoRequired: true });
    await updateAsManager(key, { done: true, itemUpdatedAt: undefined });

    expect((await sendUpdate(key, { done: true })).item.photoRequired).toBe(true);
  });
});
