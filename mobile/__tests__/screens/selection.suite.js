// Selecting many units.
import { screen, waitFor } from '@testing-library/react-native';
import { mockBackButton } from '../support/controls.js';
import { enterText, findText, pressButton, pressRole, waitUntilAbsent } from '../support/interactions.js';
import { createUnits, openUnitMenu, selectUnits } from '../support/selection.js';
import { server } from '../support/server.js';

test('adds "Select all" to the units that were selected under another search', async () => {
  const units = await createUnits(['Packed', 'Packed', 'Packed']);
  await openUnitMenu(units);
  await pressButton('Select units');
  await pressRole('checkbox', units[0].serial);

  await enterText(/^Search/, units[1].serial);
  await waitUntilAbsent(units[0].serial);
  await pressButton('Select all');

  expect(await findText('Continue with 2')).toBeVisible();
});

test('applies "Select all" to the new search while the previous rows are still shown', async () => {
  const units = await createUnits(['Packed', 'Packed']);
  const { proxy } = await openUnitMenu(units);
  await pressButton('Select units');
  proxy.holdResponses(({ query }) => query.search && !query.limit);
  await enterText(/^Search/, units[1].serial);
  await waitFor(() => expect(proxy.requests.some(({ query }) => query.search)).toBe(true));

  await pressButton('Select all');

  expect(await findText('Continue with 1')).toBeVisible();
});

test("leaves the selection mode on Android's back button", async () => {
  const pressBackButton = mockBackButton();
  await openUnitMenu(await createUnits(['Packed']));
  await pressButton('Select units');

  pressBackButton();

  expect(screen.queryByText('Select all')).toBeNull();
});

test('names pasted serials that match no unit, and continues only with the text as submitted', async () => {
  const units = await createUnits(['Packed', 'Packed']);
  await openUnitMenu(units);
  await pressButton('Paste serials');
  await enterText('Serial numbers', `${units[0].serial}\r\nTYPO-1`);
  await pressButton('Find units');
  await findText('Not found among your units: TYPO-1');

  await enterText('Serial numbers', `${units[0].serial}\r\nTYPO-1, ${units[1].serial.toLowerCase()}`);

  expect(screen.queryByText('Continue with 1')).toBeNull();
  await pressButton('Find units');
  await pressButton('Continue with 2');
  await findText('2 units selected');
});

test('follows a unit whose serial is corrected, not the new unit that takes the serial', async () => {
  const units = await createUnits(['Packed', 'Packed']);
  const { goOffline, goOnline } = await selectUnits(units);

  goOffline();
  await server.managerClient.patch(`/units/${units[0].id}`, { serial: 'CORRECTED-1' });
  await server.createUnit({ serial: units[0].serial });
  goOnline();

  await findText('CORRECTED-1');
  expect(screen.getByText('2 units selected')).toBeVisible();
});

test('offers an engineer only the actions of that role', async () => {
  const engineerClient = await server.createClient('engineer');
  await selectUnits(await createUnits(['Dispatched'], { engineerId: engineerClient.user.id }), engineerClient);

  const forbiddenLabels = /^(Add to shipment|Set site|Assign engineer|Print labels|Step back|Archive)$/;
  expect(screen.queryAllByText(forbiddenLabels)).toEqual([]);
});
