// The unit list, the unit detail and the changes that start from it.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { enterText, findText, listTexts, pressButton, pressRole, waitUntilAbsent } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

async function openUnit(unit, client = server.managerClient) {
  const app = await renderApp({ client, path: `/units/${unit.id}` });
  await findText(unit.serial);
  return app;
}

async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('list', () => {
  function waitForSerials(expectedSerials) {
    return waitFor(() =>
      expect(
        listTexts()
          .filter((text) => text.startsWith('LIST-'))
          .sort(),
      ).toEqual(expectedSerials),
    );
  }

  test.each([
    ['warehouse', true],
    ['operations', false],
  ])('the empty list of the %s role has a Register button: %s', async (role, isExpected) => {
    await renderApp({ client: await server.createClient(role), path: '/units' });

    await findText('No units yet');

    expect(listTexts().includes('Register unit')).toBe(isExpected);
  });

  test('combines the site, the stage and the search', async () => {
    const site = await server.createSite();
    await server.createUnit({ serial: 'LIST-1' });
    await server.createUnit({ serial: 'LIST-2', siteId: site.id });
    await server.createUnitWithoutHistory({ serial: 'LIST-3', siteId: site.id, stage: 'Packed' });
    await server.createUnitWithoutHistory({ serial: 'LIST-4', siteId: site.id, stage: 'Packed', model: 'PowerCube' });
    await renderApp({ client: server.managerClient, path: '/units' });

    await pressButton('All sites');
    await pressRole('radio', site.name);
    await waitForSerials(['LIST-2', 'LIST-3', 'LIST-4']);
    await pressButton('All stages');
    await pressRole('radio', 'Packed');
    await waitForSerials(['LIST-3', 'LIST-4']);
    await enterText('Search serial, model or site', 'cube');
    await waitForSerials(['LIST-4']);
  });

  test('loads the next page at the end of the list', async () => {
    const { id: siteId } = await server.createSite();
    await Promise.all(Array.from({ length: 51 }, () => server.createUnit({ siteId })));
    await renderApp({ client: server.managerClient, path: `/units/filtered?siteId=${siteId}` });
    const getList = () => screen.UNSAFE_getByType(FlashList.type);
    await waitFor(() => expect(getList().props.data).toHaveLength(50));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(51));
  });
});

describe('detail', () => {
  const ACTIONS = ['Advance to Packed', 'Upload', 'Assign', 'Handover', 'Edit unit', 'Change history', 'Archive unit'];

  test.each([
    ['engineer', ['Upload']],
    ['warehouse', ['Advance to Packed', 'Upload', 'Edit unit']],
    ['operations', ['Upload', 'Assign']],
    ['manager', ACTIONS],
  ])('shows the %s role only its own actions', async (role, expectedActions) => {
    const client = await server.createClient(role);
    await openUnit(await server.createUnit({ engineerId: role === 'engineer' && client.user.id }), client);
    const screenTexts = listTexts();

    await pressButton('More actions');
    await screen.findByLabelText('Close');

    const texts = [...screenTexts, ...listTexts()];
    expect(ACTIONS.filter((action) => texts.includes(action))).toEqual(expectedActions);
  });

  test('advances with a note, which the timeline shows', async () => {
    const unit = await server.createUnit();
    await server.completeChecklist(unit);
    await openUnit(unit);

    await pressButton('Advance to Packed');
    await enterText('Note', 'Crate 14');
    await pressButton('Advance stage');

    await findText('Crate 14');
    await waitFor(async () => expect((await server.getUnit(unit.id)).stageEvents[1]?.note).toBe('Crate 14'));
  });

  test('reverts only with a reason, and keeps a reset checklist as history', async () => {
    const unit = await server.createUnit({ stage: 'Packed' });
    await openUnit(unit);
    await chooseMenuAction('Step back to Factory Registered');
    await pressButton('Step back');
    await findText('Enter the reason');

    await enterText('Reason', 'Wrong nameplate');
    await pressRole('checkbox', /Reset that stage's checklist/);
    await pressButton('Step back');

    await findText('Stepped back to Factory Registered');
    expect(listTexts()).toEqual(expect.arrayContaining(['Stage 1 of 12', 'Wrong nameplate', '0 of 3 done']));
    await pressButton('Checklist');
    await findText('Before the checklist was reset');
  });

  test('an edit sends only the changed fields, and the code follows a corrected serial', async () => {
    const unit = await server.createUnit();
    await openUnit(unit);
    await chooseMenuAction('Edit unit');
    await enterText('Serial number', 'EDIT-0001');
    await server.managerClient.patch(`/units/${unit.id}`, { model: 'PowerCube' });

    await pressButton('Save');

    await findText('Specifications');
    await findText('EDIT-0001');
    expect(await server.getUnit(unit.id)).toMatchObject({ qrCode: 'EDIT-0001', model: 'PowerCube' });
  });

  test('archives with a reason, after which the unit has no write actions', async () => {
    await openUnit(await server.createUnit());
    await chooseMenuAction('Archive unit');

    await enterText('Reason', 'Registered twice');
    await pressButton('Archive unit');

    await findText('Archived: Registered twice');
    expect(listTexts().filter((text) => ACTIONS.includes(text))).toEqual([]);
  });

  test('prompts for the site and the engineer at Dispatched, and sets them', async () => {
    const site = await server.createSite();
    const { user } = await server.createClient('engineer');
    const unit = await server.createUnitWithoutHistory({ stage: 'Dispatched' });
    await openUnit(unit, await server.createClient('operations'));

    await pressButton(/dispatched without a site/);
    await pressRole('radio', site.name);
    await pressButton(/dispatched without an engineer/);
    await pressRole('radio', user.name);

    await findText('Specifications');
    await waitUntilAbsent(/dispatched without/);
    expect(await server.getUnit(unit.id)).toMatchObject({ siteId: site.id, assignedEngineerId: user.id });
  });

  test("shows the assigned engineer's last sync before a reassignment", async () => {
    const { user } = await server.createClient('engineer');
    await openUnit(await server.createUnit({ engineerId: user.id }));

    await pressButton('Assign');

    expect(await findText(new RegExp(`^${user.name} .+ Last synced`))).toBeOnTheScreen();
  });

  test('the audit trail names each change with its old and new values, and no ids', async () => {
    const { user } = await server.createClient('engineer');
    const site = await server.createSite();
    const unit = await server.createUnit({ powerKw: 250, engineerId: user.id });
    await server.managerClient.patch(`/units/${unit.id}`, { powerKw: 300, siteId: site.id });
    await server.createDocument(unit, { type: 'InspectionReport', status: 'Rejected' });
    await openUnit(unit);

    await chooseMenuAction('Change history');

    await findText('Power: 250 kW → 300 kW');
    const expectedTexts = [
      `Engineer: ${user.name}`,
      `Site: ${site.name}`,
      'Type: Inspection report',
      'Status: Pending → Rejected',
    ];
    expect(listTexts()).toEqual(expect.arrayContaining(expectedTexts));
    expect(listTexts().join()).not.toMatch(/[0-9a-f]{8}-|undefined/);
  });
});
