// The acceptance checks, through the screens and against the real server. Check 8 is with the offline tests.
import { screen, waitFor } from '@testing-library/react-native';
import { LIGHT_THEME } from '../constants/colors.js';
import { enterSpecifications, findChecklistItem } from './support/controls.js';
import { enterText, findText, listTexts, openTab, pressButton, pullToRefresh } from './support/interactions.js';
import { createPhone } from './support/phone.js';
import { renderApp } from './support/renderApp.js';
import { server } from './support/server.js';

async function registerUnit(serial) {
  const { device } = await renderApp({ client: await server.createClient('warehouse') });
  await openTab('Units');
  await pressButton('Register unit');
  await enterText('Serial number', serial);
  await enterSpecifications(device);
  await pressButton('Register unit');
}

async function listUnits() {
  return (await server.managerClient.get('/units')).body.items;
}

// Archiving empties the app and frees each serial.
beforeEach(async () => Promise.all((await listUnits()).map(server.archiveUnit)));

test('1. Register a unit', async () => {
  await registerUnit('BX-0001');

  await findText('Stage 1 of 12');
  expect(listTexts()).toEqual(expect.arrayContaining(['BX-0001', 'Factory Registered']));
  const [{ id }] = await listUnits();
  expect(await server.getUnit(id)).toMatchObject({
    serial: 'BX-0001',
    qrCode: 'BX-0001',
    capacityKwh: 3727.5,
    stageEvents: [{ fromStage: null, toStage: 'FactoryRegistered' }],
  });
});

test('2. Duplicate serial', async () => {
  await server.createUnit({ serial: 'BX-0001' });

  await registerUnit('BX-0001');

  await findText('Unit already registered');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('GridBlock 3700');
  expect(await listUnits()).toHaveLength(1);
});

test('3. Scan a known code', async () => {
  const { user } = await server.createClient('engineer');
  const qrCode = 'https://example.com/item/unique-123';
  await server.createUnit({ serial: 'BX-0001', qrCode, stage: 'Packed', engineerId: user.id });
  const { device } = await renderApp({ client: await server.createClient('warehouse') });
  await openTab('Scan');
  await waitFor(() => expect(device.isScannerActive()).toBe(true));

  device.scanCode(qrCode);

  await findText('Stage 2 of 12');
  expect(listTexts()).toEqual(expect.arrayContaining(['BX-0001', 'Packed', user.name]));
});

test('4. Camera denied', async () => {
  const { device, adapters } = await renderApp({ client: await server.createClient('warehouse') });
  device.setCameraPermission('denied');

  await openTab('Scan');

  await findText(/Cellhaul needs the camera/);
  expect(screen.getByLabelText('Type a serial number')).toBeEnabled();
  await pressButton('Open Settings');
  expect(adapters.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('5. Checklist gate', async () => {
  const client = await server.createClient('engineer');
  const unit = await server.createUnitWithoutHistory({ stage: 'CivilInstallation', engineerId: client.user.id });
  const items = await server.listTemplateItems('CivilInstallation');
  const photoItem = items.findLast(({ photoRequired, measurement }) => photoRequired && !measurement);
  for (const item of items) if (item !== photoItem) await server.completeItem(unit, item);
  await client.put('/checklist-entries', { unitId: unit.id, itemId: photoItem.id, done: true });
  await renderApp({ client, path: `/units/${unit.id}` });

  await pressButton('Advance to DC Installation');

  await findText('Finish 1 highlighted item before advancing');
  expect((await findChecklistItem(photoItem.text)).getByText('Photo needed')).toHaveStyle({
    color: LIGHT_THEME.tones.danger.text,
  });
  expect(screen.queryByText('Advance to DC Installation')).toBeNull();
  expect((await server.getUnit(unit.id)).stage).toBe('CivilInstallation');
});

test('6. Engineer scope', async () => {
  const client = await server.createClient('engineer');
  await server.createUnit({ serial: 'UNIT-A', engineerId: client.user.id });
  const unitB = await server.createUnit({ serial: 'UNIT-B' });
  const { proxy, restartApp } = await renderApp({ client, path: '/units' });
  await findText('UNIT-A');
  expect(screen.queryByText('UNIT-B')).toBeNull();

  await enterText('Search serial, model or site', 'UNIT-B');
  await findText('No matches');
  await restartApp(`/units/${unitB.id}`);

  await findText("This unit isn't assigned to you");
  expect(proxy.requests).toContainEqual(expect.objectContaining({ path: `/units/${unitB.id}`, status: 403 }));
});

test('7. Shipment moves units', async () => {
  const units = [await server.createUnit({ stage: 'Packed' }), await server.createUnit({ stage: 'Packed' })];
  const { reference } = await server.createShipment({ units });
  await renderApp({ client: await server.createClient('operations'), path: '/shipments' });
  await pressButton(new RegExp(reference));

  await pressButton('Change status');
  await pressButton('In transit');
  await findText('2 units will move to In Transit');
  await pressButton('Set to In transit');

  await waitFor(() => expect(screen.queryAllByText('In Transit')).toHaveLength(2));
  for (const { id } of units) {
    const { stageEvents } = await server.getUnit(id);
    expect(stageEvents.map(({ toStage }) => toStage)).toEqual(['FactoryRegistered', 'Packed', 'InTransit']);
  }
});

test('9. Handover blocked', async () => {
  const unit = await server.createUnitWithoutHistory({ stage: 'Commissioning' });
  await server.createDocument(unit, { status: 'Pending' });
  await renderApp({ client: server.managerClient, path: `/units/${unit.id}` });

  await pressButton('Handover');

  await findText('A handover needs at least one verified certificate');
  expect((await server.getUnit(unit.id)).documents).toMatchObject([{ type: 'Certificate' }]);
});

test('10. Handover generated', async () => {
  const unit = await server.createUnitWithoutHistory({ serial: 'BX-0001', stage: 'Commissioning' });
  await server.completeChecklist(unit);
  await server.createDocument(unit, { status: 'Verified' });
  const { adapters } = await renderApp({ client: server.managerClient, path: `/units/${unit.id}` });

  await pressButton('Handover');

  expect(atob((await screen.findByTestId('pdf-viewer')).props.base64)).toMatch(/^%PDF-/);
  expect(adapters.printer.renderPdf.mock.calls[0][0].html).toContain('BX-0001');
  await pressButton('Back');
  await findText('Documents');
  await findText(/^Handover-BX-0001\.pdf/);
  expect((await server.getUnit(unit.id)).documents).toMatchObject([{ type: 'Handover' }, { type: 'Certificate' }]);
});

test('11. Deactivated user', async () => {
  const adminClient = await server.createClient('admin');
  const client = await server.createClient('warehouse');
  const phone = await createPhone();
  // Without a socket, only the refresh can tell the app.
  phone.proxy.setFault(({ path }) => (path === '/socket.io/' ? 'dropRequest' : null));
  await renderApp({ client, phone });
  await findText('No units yet');
  await waitFor(() => expect(phone.proxy.requests.filter(({ status }) => !status)).toEqual([]));
  await adminClient.patch(`/users/${client.user.id}`, { active: false });

  await pullToRefresh();

  await findText(/You have been signed out/);
  await findText('Send code');
  await waitFor(async () => expect(await phone.adapters.secureStore.getItem('session')).toBeNull());
});
