// Reporting, resolving and closing defects, and what they block.
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, findText, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

function openAsManager(path) {
  return renderApp({ client: server.managerClient, path });
}

async function createAssignedUnit(stage = 'DcInstallation') {
  const client = await server.createClient('engineer');
  return { client, unit: await server.createUnitWithoutHistory({ stage, engineerId: client.user.id }) };
}

function waitForDefects(unit, expectedDefects) {
  return waitFor(async () => expect((await server.getUnit(unit.id)).defects).toMatchObject(expectedDefects));
}

async function openDefect() {
  const unit = await server.createUnit();
  const defect = await server.createDefect(unit, { isBlocking: false });
  return { ...(await openAsManager(`/units/${unit.id}/defects/${defect.id}`)), unit };
}

async function recordFailedReading(client, unit) {
  const item = (await server.listTemplateItems(unit.stage)).find(({ text }) => text.includes('insulation'));
  await client.put('/checklist-entries', { unitId: unit.id, itemId: item.id, measuredValue: 0.8 });
  return item;
}

async function resolveDefect() {
  await pressButton('Resolve');
  await enterText('What was done', 'Replaced the hose');
  await pressButton('Mark as resolved');
  await findText('Defect resolved');
}

test('reports a punch list defect with a photo offline', async () => {
  const { client, unit } = await createAssignedUnit();
  const { goOffline, goOnline } = await renderApp({ client, path: `/units/${unit.id}` });
  await pressButton('More actions');
  goOffline();

  await pressButton('Report defect');
  await enterText('What is wrong', 'Scratched door');
  await pressButton('Report defect');
  await pressButton('Take photo');
  await screen.findByLabelText('Photo 1 of 1');
  goOnline();

  await waitForDefects(unit, [{ description: 'Scratched door', isBlocking: false, photoUrls: [expect.any(String)] }]);
});

test('fills in a blocking defect from a failed reading', async () => {
  const { client, unit } = await createAssignedUnit();
  const item = await recordFailedReading(client, unit);
  await renderApp({ client, path: `/units/${unit.id}/checklist` });

  await pressButton('Report defect');
  await findText('New defect');
  await pressButton('Report defect');

  const description = expect.stringMatching(/0.8\sMΩ\. Required: At least 1\sMΩ/);
  await waitForDefects(unit, [{ description, itemId: item.id, isBlocking: true }]);
});

test('stops the advance until the blocking defect is resolved, offline too', async () => {
  const { client, unit } = await createAssignedUnit('Dispatched');
  await server.completeChecklist(unit);
  await server.createDefect(unit);
  const { goOffline, goOnline } = await renderApp({ client, path: `/units/${unit.id}` });
  await pressButton('Advance to Pre-Installation');
  await findText('A blocking defect must be resolved first');
  goOffline();

  await resolveDefect();
  expect(screen.queryByText('Close defect')).toBeNull();
  for (const name of ['Back', 'Advance to Pre-Installation', 'Advance stage']) await pressButton(name);
  goOnline();

  await waitFor(async () => expect((await server.getUnit(unit.id)).stage).toBe('PreInstallation'));
});

test('a failed reading leads to its open defect, not to a second report', async () => {
  const { client, unit } = await createAssignedUnit();
  const item = await recordFailedReading(client, unit);
  await server.createDefect(unit, { itemId: item.id, description: 'Cut sheath' });
  await renderApp({ client, path: `/units/${unit.id}/checklist` });

  await pressButton('View defect');

  expect(await findText('Cut sheath')).toBeVisible();
});

test('a finished checklist leads to the defect that blocks the advance', async () => {
  const { client, unit } = await createAssignedUnit('Dispatched');
  await server.completeChecklist(unit);
  await server.createDefect(unit, { description: 'Dented door' });
  await renderApp({ client, path: `/units/${unit.id}/checklist` });

  await pressButton('This unit is blocked by 1 defect');

  expect(await findText('Dented door')).toBeVisible();
});

test('warns on a shipment that holds a unit with a blocking defect', async () => {
  const unit = await server.createUnit();
  await server.createDefect(unit);

  await openAsManager(`/shipments/${(await server.createShipment({ units: [unit] })).id}`);

  expect(await findText('This shipment holds 1 unit with a blocking defect')).toBeVisible();
});

test('does not close a defect ahead of its queued resolution', async () => {
  const { unit, goOffline, goOnline } = await openDefect();
  await findText('Close defect');
  goOffline();

  await resolveDefect();

  expect(screen.getByRole('button', { name: 'Close defect' })).toBeDisabled();
  goOnline();
  await pressButton('Close defect');
  await waitForDefects(unit, [{ status: 'Closed', resolutionNote: 'Replaced the hose' }]);
});

test('asks before reopening a closed defect', async () => {
  const { unit } = await openDefect();
  await pressButton('Close defect');

  await pressButton('Reopen');
  await findText('Reopen this defect?');
  await pressButton('Reopen defect');

  await waitForDefects(unit, [{ status: 'Open' }]);
});
