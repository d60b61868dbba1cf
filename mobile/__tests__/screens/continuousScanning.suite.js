// Continuous scanning: receiving and loading a shipment, selecting units, and registering units.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressTwice } from '../support/controls.js';
import { enterText, findRole, findText, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

let warehouseClient;

beforeAll(async () => {
  warehouseClient = await server.createClient('warehouse', { name: 'Yard Foreman' });
});

async function openScanner(path, client = warehouseClient) {
  const app = await renderApp({ client, path });
  await waitFor(() => expect(app.device.isScannerActive()).toBe(true));
  return app;
}

/** Enters `code` as a handheld scanner does, and waits for `expectedNotice`. */
async function enterCode(code, expectedNotice = `${code} added`) {
  fireEvent(screen.getByLabelText('Type a serial number'), 'submitEditing', { nativeEvent: { text: code } });
  await findText(expectedNotice);
}

describe('receiving', () => {
  async function startReceiving({ client, ...unitFields } = {}) {
    const units = [await server.createUnitWithoutHistory({ stage: 'Dispatched', ...unitFields })];
    units.push(await server.createUnitWithoutHistory({ stage: 'Dispatched' }));
    const shipment = await server.createShipment({ units, statuses: ['InTransit'] });
    const path = `/shipments/${shipment.id}/receive`;
    return { ...(await openScanner(path, client)), shipment, path, units, serial: units[0].serial };
  }

  // With full storage, the cache logs each write that fails.
  beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterAll(() => console.warn.mockRestore());

  function findReceipts(shipment) {
    return waitFor(async () => {
      const { receipts } = await server.getShipment(shipment.id);
      expect(receipts).not.toEqual([]);
      return receipts;
    });
  }

  test('signals a new, a repeated and a wrong unit differently, with the screen kept awake', async () => {
    const { adapters, device, serial } = await startReceiving();

    device.scanCode(serial);
    await findText(`${serial} added`);
    await enterCode(serial.toLowerCase(), `${serial} was already scanned`);
    await enterCode('STRAY-01', 'STRAY-01: Not in this shipment');

    const { signalSuccess, signalWarning, signalError } = adapters.haptics;
    expect([signalSuccess, signalWarning, signalError].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1]);
    expect(adapters.keepAwake.useKeepAwake).toHaveBeenCalled();
    for (const count of ['1 of 2 received', '1 missing', '1 unexpected']) await findText(count);
  });

  test('does not count a model barcode as an unexpected unit', async () => {
    await startReceiving();

    await enterCode('(01)04006381333931', /This label doesn't identify a single unit/);

    expect(screen.queryByText('1 unexpected')).toBeNull();
  });

  test('keeps confirmed scans, and no undone scan, when the app is killed', async () => {
    const { restartApp, path, units } = await startReceiving();
    for (const { serial } of units) await enterCode(serial);
    await pressTwice('button', 'Undo');
    await findText(`${units[1].serial} removed`);

    await restartApp(path);

    await findText('Continuing with your earlier scans');
    expect(screen.getByText('1 of 2 received')).toBeVisible();
  });

  test('refuses a scan that full storage cannot keep, and keeps the earlier ones', async () => {
    const { adapters, device, units } = await startReceiving();
    await enterCode(units[0].serial);
    device.setStorageFull(true);

    await enterCode(units[1].serial, new RegExp(`^${units[1].serial}: Not saved`));

    expect(screen.getByText('1 of 2 received')).toBeVisible();
    expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('keeps the scans when full storage cannot keep the receipt', async () => {
    const { device, restartApp, path, serial } = await startReceiving();
    await enterCode(serial);
    device.setStorageFull(true);

    await pressButton('Finish');
    await pressButton('Save receipt');
    await findText(/^Not saved/);
    await restartApp(path);

    expect(await findText('1 of 2 received')).toBeVisible();
  });

  test('stores one receipt for a double tap offline, and lists it with who recorded it', async () => {
    const { goOffline, goOnline, restartApp, shipment, units, serial } = await startReceiving();
    goOffline();
    await enterCode(serial);
    await enterCode('STRAY-02', /Not in this shipment/);
    await pressButton('Finish');

    await pressTwice('button', 'Save receipt');
    await findText('1 unit selected');
    await restartApp(`/shipments/${shipment.id}`);

    expect(await screen.findAllByText(/^Yard Foreman · /)).toHaveLength(1);
    goOnline();
    expect(await findReceipts(shipment)).toMatchObject([
      { receivedUnitIds: [units[0].id], missingUnitIds: [units[1].id], unexpectedCodes: ['STRAY-02'] },
    ]);
  });

  test('offers the next step to an engineer, also for a unit that was assigned after its scan', async () => {
    const client = await server.createClient('engineer');
    const { shipment, units } = await startReceiving({ client, engineerId: client.user.id });
    await enterCode(units[1].serial, /Not in this shipment/);

    await server.assignUnit(units[1], client.user.id);
    await findText('1 of 2 received');
    await pressButton('Finish');
    await pressButton('Save receipt');

    await findRole('button', 'Advance to Pre-Installation');
    expect(await findReceipts(shipment)).toMatchObject([{ receivedUnitIds: [units[1].id], unexpectedCodes: [] }]);
  });
});

describe('loading', () => {
  test('adds the scanned units, but none that is in another shipment', async () => {
    const [unit, loadedUnit] = [await server.createUnit(), await server.createUnit()];
    await server.createShipment({ units: [loadedUnit] });
    const shipment = await server.createShipment();
    await openScanner(`/shipments/${shipment.id}/load`);

    await enterCode(unit.serial);
    await enterCode(loadedUnit.serial, /already in another active shipment/);
    await pressButton('Add 1 unit');

    await findText('Done for 1 unit');
    expect((await server.getShipment(shipment.id)).units).toMatchObject([{ id: unit.id }]);
  });

  test('does not refuse a unit offline for the shipment that its cached copy names', async () => {
    const unit = await server.createUnit();
    await server.createShipment({ units: [unit] });
    const { adapters, goOffline } = await openScanner(`/shipments/${(await server.createShipment()).id}/load`);
    await waitFor(async () => expect((await adapters.storage.getAllKeys()).join()).toContain(unit.id));
    goOffline();

    await enterCode(unit.serial, /added, to be checked when you finish/);

    expect(screen.getByText('1 scanned')).toBeVisible();
  });

  test('stores scans offline, and reports an unregistered one when the units are added', async () => {
    const unit = await server.createUnitWithoutHistory({ stage: 'ActiveOperation' });
    const shipment = await server.createShipment();
    const { goOffline, goOnline } = await openScanner(`/shipments/${shipment.id}/load`);
    goOffline();
    for (const code of [unit.serial, 'STRAY-03']) await enterCode(code, `${code} added, to be checked when you finish`);

    goOnline();
    await pressButton('Add 2 units');

    await findText('Not registered');
    expect((await server.getShipment(shipment.id)).units).toMatchObject([{ id: unit.id }]);
  });
});

describe('selecting', () => {
  test('takes further scans during a slow lookup, and finishes only after it', async () => {
    const createUnit = () => server.createUnitWithoutHistory({ stage: 'ActiveOperation' });
    const [slowUnit, fastUnit] = [await createUnit(), await createUnit()];
    const { device, proxy } = await openScanner('/units/scan-selection');
    const releaseResponses = proxy.holdResponses(({ query }) => query.code === slowUnit.serial);

    device.scanCode(slowUnit.serial);
    await enterCode(fastUnit.serial);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
    releaseResponses();
    await pressButton('Finish');
    await findText('2 units selected');
  });

  test("finds a unit by the serial on its manufacturer's label, and removes it in the review", async () => {
    const { serial } = await server.createUnit();
    await openScanner('/units/scan-selection');
    await enterCode(`(01)04006381333931(21)${serial}`, `${serial} added`);

    await pressButton('Review scans');
    await pressButton(`Remove ${serial}`);

    expect(await findText('Nothing scanned yet')).toBeOnTheScreen();
  });
});

describe('registering', () => {
  const LABEL_FIELDS = { model: 'GB-37', capacityKwh: 3700, powerKw: 1850, manufactureDate: '2026-03-01' };
  const isRegistration = ({ method, path }) => method === 'POST' && path === '/units';

  /** Scans a JSON label for each of `labels`, and opens the form of shared details. */
  async function scanLabels(...labels) {
    const app = await openScanner('/units/scan-registration');
    for (const label of labels) await enterCode(JSON.stringify({ ...LABEL_FIELDS, ...label }), `${label.serial} added`);
    await pressButton('Finish');
    await findText('Shared details');
    return app;
  }

  async function listUnits(search) {
    return (await warehouseClient.get(`/units?search=${search}`)).body.items;
  }

  test('refuses a registered unit, and a label that names only a model', async () => {
    const { serial } = await server.createUnit();
    await openScanner('/units/scan-registration');

    await enterCode(serial, `${serial}: Already registered`);
    await enterCode('{"model":"GB-37"}', /No valid serial number on this label/);

    expect(screen.getByText('0 scanned')).toBeVisible();
  });

  test("keeps each label's own values, and applies a correction of a common value to all", async () => {
    await scanLabels({ serial: 'OWN-1' }, { serial: 'OWN-2', manufactureDate: '2026-04-02' });
    expect(screen.queryByLabelText('Manufacture date')).toBeNull();

    await enterText('Model', 'GridBlock 3700');
    await pressButton('Register 2 units');

    await findText('2 units selected');
    expect(await listUnits('OWN-')).toMatchObject([
      { model: 'GridBlock 3700', manufactureDate: '2026-03-01', qrCode: expect.stringContaining('"OWN-1"') },
      { model: 'GridBlock 3700', manufactureDate: '2026-04-02', qrCode: expect.stringContaining('"OWN-2"') },
    ]);
  });

  test('uses the shared value only where a label has none, or an invalid one', async () => {
    await scanLabels({ serial: 'GAP-1' }, { serial: 'GAP-2', powerKw: undefined }, { serial: 'GAP-3', powerKw: 99999 });

    await enterText('Power', '1000');
    await pressButton('Register 3 units');

    await findText('3 units selected');
    expect((await listUnits('GAP-')).map(({ powerKw }) => powerKw)).toEqual([1850, 1000, 1000]);
  });

  test("opens the battery passport of a unit's label from its detail", async () => {
    const qrCode = 'https://id.example.com/01/04006381333931/21/PASS-1';
    const unit = await server.createUnit({ serial: 'PASS-1', qrCode });
    const { adapters } = await renderApp({ client: warehouseClient, path: `/units/${unit.id}` });

    await pressButton('Battery passport');

    await waitFor(() => expect(adapters.linking.openUrl).toHaveBeenCalledWith(qrCode));
  });

  test('continues after a lost response, and then selects every registered unit', async () => {
    const { proxy, goOnline } = await scanLabels({ serial: 'LOST-1' }, { serial: 'LOST-2' }, { serial: 'LOST-3' });
    proxy.setFault(() => (proxy.requests.filter(isRegistration).length > 1 ? 'dropResponse' : null));
    await pressButton('Register 3 units');
    await findText(/No connection/);

    goOnline();
    await pressButton('Register 2 units');

    await findText('3 units selected');
    expect(await listUnits('LOST-')).toHaveLength(3);
  });

  test('registers the remaining units after the app is killed during a request', async () => {
    const { proxy, restartApp } = await scanLabels({ serial: 'KILL-1' }, { serial: 'KILL-2', powerKw: 900 });
    const releaseResponses = proxy.holdResponses(isRegistration);
    await pressButton('Register 2 units');
    await waitFor(async () => expect(await listUnits('KILL-')).toHaveLength(1));

    await restartApp('/units/scan-registration');
    releaseResponses();
    await pressButton('Finish');
    await pressButton('Register 2 units');
    await findText('Unit already registered');
    await pressButton('Done');

    await findText('0 scanned');
    expect(await listUnits('KILL-')).toMatchObject([{ powerKw: 1850 }, { powerKw: 900 }]);
  });
});
