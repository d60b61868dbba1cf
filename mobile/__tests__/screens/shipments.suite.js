// Shipments: the list, the form, their units, status changes, checkpoints and live tracking.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pickDate, pickOption } from '../support/controls.js';
import { enterText, findText, listTexts, pressButton, pressRole, waitUntilAbsent } from '../support/interactions.js';
import { createPhone } from '../support/phone.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const POSITION = { latitude: 51.95, longitude: 1.31 };
let client;

beforeAll(async () => {
  client = await server.createClient('warehouse');
});

/** The shipment holds one unit at each of `stages`. */
async function openShipment({ stages = ['Packed'], ...fields } = {}) {
  const units = await Promise.all(stages.map((stage) => server.createUnitWithoutHistory({ stage })));
  const shipment = await server.createShipment({ units, ...fields });
  return { shipment, units, ...(await renderApp({ client, path: `/shipments/${shipment.id}` })) };
}

function waitForShipment({ id }, expectedFields) {
  return waitFor(async () => expect(await server.getShipment(id)).toMatchObject(expectedFields));
}

async function chooseStatus(statusName) {
  await pressButton('Change status');
  await pressButton(statusName);
}

describe('list and form', () => {
  test('creates a shipment whose destination is the chosen site', async () => {
    const site = await server.createSite();
    const { device } = await renderApp({ client, path: '/shipments' });
    await pressButton('New shipment');

    await enterText('Reference', 'ROAD-17');
    await enterText('Origin', 'Ipswich');
    await pressButton('Destination site');
    await pressRole('radio', site.name);
    await pickDate(device, 'Expected arrival', new Date(2099, 2, 1));
    await pressButton('Create shipment');

    await findText(`Ipswich → ${site.name}`);
    const { items } = (await client.get('/shipments?search=ROAD-17')).body;
    expect(items).toMatchObject([{ status: 'Planned', destinationSiteId: site.id, eta: '2099-03-01' }]);
  });

  test("filters by status, and shows each shipment's route, status and unit count", async () => {
    const plannedShipment = await server.createShipment();
    const statuses = ['InTransit', 'Delivered'];
    const { reference } = await server.createShipment({ units: [await server.createUnit()], statuses });
    await renderApp({ client, path: '/shipments' });
    await findText(reference);
    expect(screen.getByRole('button', { name: reference })).toHaveTextContent(/DeliveredNingde → Felixstowe1 unit/);

    fireEvent.press(screen.getAllByRole('button', { name: 'Delivered' })[0]);

    await waitUntilAbsent(plannedShipment.reference);
    expect(listTexts()).toContain(reference);
  });

  test('marks a passed ETA as overdue until an edit clears it', async () => {
    const { shipment } = await openShipment({ eta: '2020-03-01' });
    await findText(/^Overdue: due /);

    await pressButton('Edit shipment');
    await pressButton('Clear expected arrival');
    await pressButton('Save');

    await findText('Change status');
    await waitUntilAbsent(/^Overdue/);
    await waitForShipment(shipment, { eta: null });
  });
});

describe('units', () => {
  test('adds a unit found by search, with a warning when it belongs to another site', async () => {
    const unit = await server.createUnit({ serial: 'ZONE-0001', siteId: (await server.createSite()).id });
    const { shipment } = await openShipment({ stages: [], destinationSiteId: (await server.createSite()).id });

    await pressButton('Add units');
    await enterText('Search serial, model or site', 'zone');
    await pressRole('checkbox', unit.serial);
    await pressButton('Add 1 unit');

    await findText('This shipment holds 1 unit for another site');
    await waitForShipment(shipment, { units: [{ id: unit.id }] });
  });

  test('a shipment that is created for a selection is offered to that selection', async () => {
    const { units } = await openShipment({ statuses: ['Cancelled'] });
    for (const name of ['Bulk actions', 'Add to shipment', 'New shipment']) await pressButton(name);
    await enterText('Reference', 'ROAD-18');
    await enterText('Origin', 'Ipswich');
    await enterText('Destination', 'Bramford');
    await pressButton('Create shipment');

    await pressButton('ROAD-18');

    await findText('Done for 1 unit');
    expect((await server.getUnit(units[0].id)).shipments.map(({ reference }) => reference)).toContain('ROAD-18');
  });

  test('refuses to leave once its last unit is removed', async () => {
    const { shipment, units } = await openShipment();
    await pressButton(`Remove ${units[0].serial}`);
    await findText('No units yet');

    await chooseStatus('In transit');

    await findText('Add at least one unit before the shipment leaves');
    await waitForShipment(shipment, { status: 'Planned', unitCount: 0 });
  });

  test('cannot be added or removed after the shipment has left', async () => {
    const { units } = await openShipment({ statuses: ['InTransit'] });

    await findText(units[0].serial);

    expect(screen.queryAllByLabelText(/^Add units|^Remove /)).toEqual([]);
  });

  test('an engineer sees only their own units, and no action that changes the shipment', async () => {
    const engineerClient = await server.createClient('engineer');
    const units = [await server.createUnit({ engineerId: engineerClient.user.id }), await server.createUnit()];
    const { id } = await server.createShipment({ units });
    await renderApp({ client: engineerClient, path: `/shipments/${id}` });

    await findText(units[0].serial);

    expect(listTexts()).not.toContain(units[1].serial);
    expect(screen.queryAllByRole('button', { name: /^(Change status|Edit|Add|Remove|Share|Carrier)/ })).toEqual([]);
  });
});

describe('status', () => {
  test('the confirmation names the units that move, those that stay, and the open items', async () => {
    const { units } = await openShipment({ stages: ['Packed', 'FactoryRegistered'] });
    const [firstItem] = await server.listTemplateItems('Packed');

    await chooseStatus('In transit');

    await findText(firstItem.text);
    const sheet = within(screen.UNSAFE_getAllByProps({ role: 'dialog' })[0]);
    expect(listTexts(sheet).slice(1, 7)).toEqual([
      '1 unit will move to In Transit',
      'Now at Packed',
      units[0].serial,
      '1 unit will not change stage',
      'Now at Factory Registered',
      units[1].serial,
    ]);
  });

  test('a complete receipt leads to Delivered', async () => {
    const unit = await server.createUnit();
    const shipment = await server.createShipment({ units: [unit], statuses: ['InTransit'] });
    await client.post(`/shipments/${shipment.id}/receipts`, { receivedUnitIds: [unit.id], unexpectedCodes: [] });
    await renderApp({ client, path: `/shipments/${shipment.id}` });

    await pressButton(/^Every unit has been received/);
    await pressButton('Set to Delivered');

    await waitForShipment(shipment, { status: 'Delivered' });
  });

  test('the confirmation of a warehouse load leads to advancing its units to Dispatched', async () => {
    const { units } = await openShipment({ stages: ['WarehouseStored'] });
    await server.completeChecklist(units[0]);
    await chooseStatus('In transit');

    await pressButton('Advance 1 unit to Dispatched');

    expect(await findText('Advance to Dispatched')).toBeOnTheScreen();
    await server.advanceToStage(units[0], 'Dispatched');
    await pressButton('Back');
    await findText('Now at Dispatched');
  });
});

describe('checkpoints', () => {
  async function openCheckpointForm(options) {
    const app = await openShipment(options);
    await pressButton('Add checkpoint');
    await enterText('Location', 'Gate 2');
    return app;
  }

  test('saves a position, a note and a confirmed status, and shows them', async () => {
    const { shipment, device } = await openCheckpointForm({ statuses: ['InTransit'] });
    device.setPosition(POSITION);
    await pressButton('Position');
    await findText('51.95000, 1.31000');
    await enterText('Note', 'Seals intact');
    await pickOption('Shipment status', 'status', 'AtPort');

    await pressButton('Save checkpoint');
    await pressButton('Set to At port');

    await findText('Seals intact');
    await findText('Port Arrived');
    expect(screen.getByTestId('map').props.markers).toMatchObject([{ title: 'Gate 2', ...POSITION }]);
    await waitForShipment(shipment, { status: 'AtPort', checkpoints: [{ location: 'Gate 2', ...POSITION }] });
  });

  test('keeps the form when the departure of a planned shipment is not confirmed', async () => {
    const { shipment } = await openCheckpointForm();
    await pressButton('Save checkpoint');
    await findText('Set to In transit');

    await pressButton('Close');
    await pickOption('Shipment status', 'status', 'Planned');
    await pressButton('Save checkpoint');

    await waitForShipment(shipment, { status: 'Planned', checkpoints: [{ location: 'Gate 2' }] });
  });

  test('says that a time before the last status change leaves the status as it is', async () => {
    const { shipment, device } = await openCheckpointForm({ statuses: ['InTransit'] });
    const at = '2020-03-01T08:30:00.000Z';
    await pickDate(device, 'Time', new Date(at));
    await pickOption('Shipment status', 'status', 'Delivered');
    await findText(/so it will stay as it is/);

    await pressButton('Save checkpoint');

    await waitForShipment(shipment, { status: 'InTransit', checkpoints: [{ at }] });
  });
});

describe('tracking', () => {
  async function reportPosition(token) {
    return (await fetch(`${server.url}/track?id=${token}&lat=52.1&lon=1.2`)).status;
  }

  test('shares the position, with an indicator on other screens, until it is stopped', async () => {
    const { device, shipment } = await openShipment({ statuses: ['InTransit'] });
    await pressButton('Share my position');
    await findText('Position updated just now');

    device.setPosition(POSITION);
    await waitFor(() => expect(screen.getByTestId('map').props.markers).toMatchObject([POSITION]));

    await pressButton('Back');
    await findText('Units by stage');
    await findText(`Sharing your position with ${shipment.reference}`);
    await pressButton('Stop sharing your position');
    expect(device.isWatchingPosition()).toBe(false);
  });

  test('explains a denied location permission, and does not share', async () => {
    const { device } = await openShipment();
    device.setLocationPermission('denied');

    await pressButton('Share my position');

    await findText('Allow Cellhaul to use your location in Settings.');
    expect(listTexts()).not.toContain('Stop sharing');
  });

  test('sends the carrier a token that works until it is revoked', async () => {
    const { adapters } = await openShipment();
    await pressButton("Carrier's tracker");
    await pressButton('Create tracking code');
    await pressButton('Send to carrier');
    await pressButton('Close');
    const [, token] = adapters.sharing.shareText.mock.calls[0][0].match(/Device identifier: (.+)/);
    expect(await reportPosition(token)).toBe(200);

    await pressButton('A tracking code is active');
    await pressButton('Revoke tracking code');
    await findText('Stop the current tracking code?');
    await pressButton('Revoke tracking code');

    await findText('For a driver with no Cellhaul account');
    expect(await reportPosition(token)).toBe(401);
  });

  test('a build without a maps key lists the coordinates and mounts no map', async () => {
    const { id } = await server.createShipment();
    await client.post(`/shipments/${id}/positions`, { ...POSITION, capturedAt: new Date().toISOString() });
    const phone = await createPhone();
    phone.adapters.isMapAvailable = false;

    await renderApp({ client, phone, path: `/shipments/${id}` });

    await findText('51.95000, 1.31000');
    expect(screen.queryByTestId('map')).toBeNull();
  });
});
