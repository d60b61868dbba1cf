// Tests the checklist template editor, and that its changes never rewrite history.
import { createItemSnapshot, findIncompleteItems, getChecklistRows, STAGES } from '@cellhaul/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectApiError, getIds } from './support/assertions.js';
import { getSuccessBody } from './support/fixtures.js';
import { listAllItems, sendConcurrently } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const ITEMS_PATH = '/checklist-template-items';
const STAGE = 'PortArrived';
const MEASUREMENT = { unitSymbol: 'MΩ', minimum: 1 };

const { managerClient, completeItem, getUnit, listTemplateItems, seedUnit } = await createTestContext();
const defaultItems = await listAllItems(managerClient, ITEMS_PATH);

const addItem = (fields) =>
  getSuccessBody(managerClient.post(ITEMS_PATH, { stage: STAGE, text: 'Original', ...fields }));
const editItem = (item, changes) => managerClient.patch(`${ITEMS_PATH}/${item.id}`, changes);
const retireItem = (item) => getSuccessBody(managerClient.post(`${ITEMS_PATH}/${item.id}/retire`));
const reorderItems = (items) => managerClient.put(`${ITEMS_PATH}/order`, { stage: STAGE, itemIds: getIds(items) });
const advanceUnit = (unit) => managerClient.post(`/units/${unit.id}/advance`, { fromStage: STAGE });

function updateEntry(unit, item, fields) {
  return getSuccessBody(managerClient.put('/checklist-entries', { unitId: unit.id, itemId: item.id, ...fields }));
}

async function getRows(unit) {
  const items = await listAllItems(managerClient, ITEMS_PATH, { stage: STAGE, includeRetired: true });
  return getChecklistRows(await getUnit(unit.id), items, STAGE);
}

beforeEach(async () => {
  for (const item of await listTemplateItems(STAGE)) await retireItem(item);
});

test('a new database has 53 items, listed in the order of the 12 stages', () => {
  expect(defaultItems).toHaveLength(53);
  expect([...new Set(defaultItems.map(({ stage }) => stage))]).toEqual(STAGES);
});

describe('editing', () => {
  test('gives concurrently added items distinct orders', async () => {
    const items = await sendConcurrently(4, () => addItem());

    expect(new Set(items.map(({ order }) => order)).size).toBe(4);
  });

  test.each([{ text: 'Edited' }, { measurement: null }, { photoRequired: false }])(
    'changes only %j',
    async (changes) => {
      const item = await addItem({ photoRequired: true, measurement: MEASUREMENT });

      expect((await editItem(item, changes)).body).toEqual({ ...item, ...changes, updatedAt: expect.any(String) });
    },
  );

  test('returns 404 for an unknown item', async () => {
    expectApiError(await editItem({ id: UNKNOWN_ID }, { text: 'Edited' }), 404, 'CHECKLIST_ITEM_NOT_FOUND');
  });

  test('reorders the items of a stage', async () => {
    const reversedItems = [await addItem(), await addItem(), await addItem()].reverse();

    expect((await reorderItems(reversedItems)).status).toBe(204);
    expect(getIds(await listTemplateItems(STAGE))).toEqual(getIds(reversedItems));
  });

  test('returns 409 for an order that omits an item, repeats one or has one of another stage', async () => {
    const item = await addItem();
    await addItem();

    for (const items of [[item], [item, item], [item, defaultItems[0]]]) {
      expectApiError(await reorderItems(items), 409, 'TEMPLATE_ORDER_CONFLICT');
    }
  });

  test('keeps retiredAt when a retired item is edited or retired again', async () => {
    const item = await retireItem(await addItem());

    await editItem(item, { text: 'Edited' });

    expect((await retireItem(item)).retiredAt).toBe(item.retiredAt);
  });
});

describe('history', () => {
  test('a completed entry keeps its text and limits, and stays complete', async () => {
    const item = await addItem({ measurement: MEASUREMENT });
    const unit = await seedUnit({ stage: STAGE });
    await updateEntry(unit, item, { done: true, measuredValue: 5 });

    await editItem(item, { text: 'Edited', photoRequired: true, measurement: { unitSymbol: 'GΩ', minimum: 100 } });
    await updateEntry(unit, item, { note: 'Added after the edit' });

    expect(await getRows(unit)).toMatchObject([{ item: createItemSnapshot(item), problems: [] }]);
    expect((await advanceUnit(unit)).status).toBe(200);
  });

  test('a failed reading stays failed when the limit is lowered and a note is added', async () => {
    const item = await addItem({ measurement: MEASUREMENT });
    const unit = await seedUnit({ stage: STAGE });
    await updateEntry(unit, item, { done: true, measuredValue: 0.8 });

    await editItem(item, { measurement: { unitSymbol: 'MΩ', minimum: 0.5 } });
    await updateEntry(unit, item, { note: 'Added after the edit' });

    expectApiError(await advanceUnit(unit), 409, 'CHECKLIST_INCOMPLETE');
  });

  test('each reading keeps the unit and limits that it was taken under', async () => {
    const newMeasurement = { unitSymbol: 'kΩ', minimum: 500 };
    const item = await addItem({ measurement: MEASUREMENT });
    const unit = await seedUnit({ stage: STAGE });
    await updateEntry(unit, item, { done: true, measuredValue: 0.8 });

    await editItem(item, { measurement: newMeasurement });
    await updateEntry(unit, item, { measuredValue: 800 });

    const [{ entry }] = await getRows(unit);
    expect(entry.readings).toMatchObject([
      { value: 0.8, measurement: MEASUREMENT },
      { value: 800, measurement: newMeasurement },
    ]);
  });

  test('a new item blocks a unit that is at its stage', async () => {
    const unit = await seedUnit({ stage: STAGE });

    const item = await addItem();

    expect((await advanceUnit(unit)).body.details).toEqual({ itemIds: [item.id] });
  });

  test('a new item does not reopen a stage that a unit has left', async () => {
    const earlierItem = await addItem();
    const unit = await getUnit((await seedUnit({ stage: 'WarehouseStored' })).id);

    await addItem();

    expect(findIncompleteItems(unit, await listTemplateItems(STAGE), STAGE)).toEqual([earlierItem]);
  });

  test('a retired item blocks nothing, and its entries remain', async () => {
    const [completedItem, openItem] = [await addItem(), await addItem()];
    const unit = await seedUnit({ stage: STAGE });
    const entry = await completeItem(unit, completedItem);

    await retireItem(completedItem);
    await retireItem(openItem);

    expect((await advanceUnit(unit)).status).toBe(200);
    expect(await getRows(unit)).toMatchObject([{ entry }]);
  });
});
