// The checklist screen: ticks, notes, readings, "not applicable" and photos.
import { screen, waitFor } from '@testing-library/react-native';
import { findChecklistItem, pressTwice } from '../support/controls.js';
import {
  enterText,
  findText,
  listTexts,
  pressButton,
  pressRole,
  pullToRefresh,
  waitUntilAbsent,
} from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const TICK_ITEM = /^DC isolators locked off/;
const READING_ITEM = /^DC cable insulation resistance/;
const PHOTO_ITEM = /^DC terminals torqued/;
let engineerClient;

beforeAll(async () => {
  engineerClient = await server.createClient('engineer');
});

function createAssignedUnit(stage) {
  return server.createUnitWithoutHistory({ stage, engineerId: engineerClient.user.id });
}

async function openChecklist({ stage = 'DcInstallation', client = engineerClient } = {}) {
  const unit = await createAssignedUnit(stage);
  return { unit, ...(await renderApp({ client, path: `/units/${unit.id}/checklist` })) };
}

function waitForEntry(unit, expectedFields) {
  return waitFor(async () => expect((await server.getUnit(unit.id)).checklistEntries).toMatchObject([expectedFields]));
}

async function openItemMenu(itemText) {
  await pressButton('Note, photo and more', await findChecklistItem(itemText));
  await findText('Checklist item');
}

async function saveReading(buttonName, text) {
  await pressButton(buttonName, await findChecklistItem(READING_ITEM));
  await enterText('Reading', text);
  await pressButton('Save reading');
  await waitUntilAbsent('Save reading');
}

describe('ticks', () => {
  test('stores a tick with its author, and its removal', async () => {
    const { unit } = await openChecklist();

    await pressRole('checkbox', TICK_ITEM);
    await findText(new RegExp(`^${engineerClient.user.name} · `));
    await waitForEntry(unit, { done: true });

    await pressRole('checkbox', TICK_ITEM);
    await waitForEntry(unit, { done: false });
  });

  test('a tick re-renders only its own row', async () => {
    await openChecklist();
    await findText(TICK_ITEM);
    // React gives an element a new props object whenever its parent component renders.
    const listRowProps = () => screen.getAllByTestId('checklist-item').map(({ props }) => props);
    const oldRowProps = listRowProps();

    await pressRole('checkbox', TICK_ITEM);
    await findText(new RegExp(`^${engineerClient.user.name} · `));

    const renderFlags = listRowProps().map((props, index) => props !== oldRowProps[index]);
    expect(renderFlags).toEqual([true, false, false, false, false, false, false]);
  });

  test('finishing the highlighted items leads to the advance, and back to the unit', async () => {
    const unit = await createAssignedUnit('Dispatched');
    await renderApp({ client: engineerClient, path: `/units/${unit.id}` });
    await pressButton('Advance to Pre-Installation');
    await findText('Finish 2 highlighted items before advancing');

    for (const { text } of await server.listTemplateItems('Dispatched')) await pressRole('checkbox', text);
    await pressButton('Advance to Pre-Installation');
    await pressButton('Advance stage');

    await findText('Stage 7 of 12');
    await waitFor(async () => expect((await server.getUnit(unit.id)).stage).toBe('PreInstallation'));
  });

  test('stays at its stage, with the ticks locked, when someone else advances the unit', async () => {
    const unit = await createAssignedUnit('Dispatched');
    await renderApp({ client: engineerClient, path: `/units/${unit.id}` });
    await pressButton('Checklist');
    await findText('Done');

    await server.advanceToStage(unit, 'PreInstallation');
    await pullToRefresh();

    await findText(/The unit has left this stage/);
    expect(screen.getAllByRole('checkbox', { checked: true, disabled: true })).toHaveLength(2);
  });

  test('shows the stage of another role as read-only', async () => {
    await openChecklist();

    await pressButton('DC Installation');
    await pressRole('radio', 'Packed');

    await findText(/Your role can read this stage's checklist/);
    expect(screen.getAllByRole('checkbox', { disabled: true })).toHaveLength(4);
    expect(screen.queryAllByLabelText(/Note, photo and more|Take photo|Add reading/)).toEqual([]);
  });
});

test('adds a note without ticking the item', async () => {
  const { unit } = await openChecklist();
  await openItemMenu(TICK_ITEM);

  await pressButton('Add note');
  await enterText('Note', 'Заземление проверено');
  await pressButton('Save');

  await findText('Заземление проверено');
  await waitForEntry(unit, { note: 'Заземление проверено', done: false });
});

test("shows a note that another user has replaced as an earlier note, with its author's name", async () => {
  const unit = await createAssignedUnit('DcInstallation');
  const [{ id: itemId }] = await server.listTemplateItems(unit.stage);
  await engineerClient.put('/checklist-entries', { unitId: unit.id, itemId, note: 'Tag 41' });
  await server.managerClient.put('/checklist-entries', { unitId: unit.id, itemId, note: 'Tag 42' });

  await renderApp({ client: engineerClient, path: `/units/${unit.id}/checklist` });

  await findText('Tag 41');
  expect(screen.getByText(/^Earlier note/)).toHaveTextContent(engineerClient.user.name, { exact: false });
});

describe('readings', () => {
  test('reads 0,8 as 0.8, which fails a minimum of 1 MΩ', async () => {
    const { unit } = await openChecklist();

    await saveReading('Add reading', '0,8');

    await findText('Failed');
    await waitForEntry(unit, { measuredValue: 0.8, done: false });
  });

  test('a retest at the limit completes the item and keeps the failed reading', async () => {
    const { unit } = await openChecklist();
    await saveReading('Add reading', '0.8');

    await saveReading('Retest', '1');

    await findText('1 of 7 done');
    expect(listTexts()).toEqual(expect.arrayContaining(['Passed', 'Failed']));
    await waitForEntry(unit, { done: true, readings: [{ value: 0.8 }, { value: 1 }] });
  });

  test("a retest uses the template's new unit of measurement", async () => {
    const unit = await createAssignedUnit('AcInstallation');
    const item = (await server.listTemplateItems(unit.stage)).find(({ measurement }) => measurement?.minimum === 1);
    await engineerClient.put('/checklist-entries', { unitId: unit.id, itemId: item.id, measuredValue: 0.8 });
    const measurement = { unitSymbol: 'kΩ', minimum: 1000 };
    await server.managerClient.patch(`/checklist-template-items/${item.id}`, { measurement });
    await renderApp({ client: engineerClient, path: `/units/${unit.id}/checklist` });

    await pressButton('Retest');
    await enterText('Reading', '1500');
    await pressButton('Save reading');

    await waitForEntry(unit, { done: true, readings: [{ value: 0.8 }, { value: 1500, measurement }] });
  });
});

describe('not applicable', () => {
  test('completes an item with a reason, and can be taken back', async () => {
    const { unit } = await openChecklist({ stage: 'InTransit', client: server.managerClient });
    await openItemMenu(/^Bill of lading/);

    await pressButton('Not applicable');
    await enterText('Reason', 'Road freight only');
    await pressButton('Mark not applicable');
    await findText('1 of 2 done');
    await waitForEntry(unit, { notApplicableReason: 'Road freight only' });

    await openItemMenu(/^Bill of lading/);
    await pressButton('Mark as applicable again');
    await waitForEntry(unit, { notApplicableReason: null });
  });

  test('is not offered for an item that does not allow it', async () => {
    await openChecklist();

    await openItemMenu(TICK_ITEM);

    expect(listTexts()).not.toContain('Not applicable');
  });
});

describe('photos', () => {
  const expectPhotoUrls = (count) => ({ photoUrls: Array(count).fill(expect.any(String)) });

  test('a double tap takes one photo, which is uploaded', async () => {
    const { unit, adapters } = await openChecklist();

    await pressTwice('button', 'Take photo');

    await waitUntilAbsent('Photo needed');
    await waitForEntry(unit, expectPhotoUrls(1));
    expect(adapters.imagePicker.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('adds photos from the library, and removes the one in the viewer', async () => {
    const { unit, device } = await openChecklist();
    ['first.jpg', 'second.jpg'].forEach((name) => device.setNextPhoto(device.createPhoto(name)));
    await openItemMenu(PHOTO_ITEM);
    await pressButton('Choose from library');
    await waitForEntry(unit, expectPhotoUrls(2));
    const [firstPhotoUrl] = (await server.getUnit(unit.id)).checklistEntries[0].photoUrls;

    await pressButton('Photo 1 of 2');
    await pressButton('Next photo');
    await findText('Photo 2 of 2');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await screen.findByLabelText('Photo 1 of 1');
    await waitForEntry(unit, { photoUrls: [firstPhotoUrl] });
  });

  test('leads to Settings when the camera is denied', async () => {
    const { device, adapters } = await openChecklist();
    device.setCameraPermission('denied');

    await pressButton('Take photo');
    await pressButton('Settings');

    expect(adapters.linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
