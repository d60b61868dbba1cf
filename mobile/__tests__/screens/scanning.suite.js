// The Scan tab, and registration from a scanned label.
import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { countScreens, enterSpecifications } from '../support/controls.js';
import { enterText, findRole, findText, openTab, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const isLookup = ({ path }) => path === '/units/lookup';
let warehouseClient;

beforeAll(async () => {
  warehouseClient = await server.createClient('warehouse');
  // Units at this stage are not downloaded for offline use, so each scan is a request.
  for (const serial of ['BESS-100', 'BESS-1001', 'BESS-1002']) {
    await server.createUnitWithoutHistory({ serial, stage: 'ActiveOperation' });
  }
});

function waitForCamera(device) {
  return waitFor(() => expect(device.isScannerActive()).toBe(true));
}

async function openScanner(client = warehouseClient) {
  const app = await renderApp({ client, path: '/scan' });
  await waitForCamera(app.device);
  return app;
}

/** Reports `codes` in each of 10 frames, over 500 ms. */
async function reportFrames(device, codes) {
  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    act(() => codes.forEach(device.scanCode));
    await sleep(50);
  }
}

/** A handheld scanner's Enter arrives before the field has rendered the last character. */
function enterHandheldCode(code) {
  const field = screen.getByLabelText('Type a serial number');
  fireEvent.changeText(field, code.slice(0, -1));
  fireEvent(field, 'submitEditing', { nativeEvent: { text: code } });
}

async function submitRegistration(serial) {
  await pressButton('Register unit');
  await findText('Stage 1 of 12');
  return (await warehouseClient.get(`/units/lookup?code=${serial}`)).body;
}

describe('lookup', () => {
  test('opens one screen for 10 reports in 500 ms, and scans again after going back', async () => {
    const { device, adapters } = await openScanner();

    await reportFrames(device, ['BESS-100']);

    await findText('BESS-100');
    expect(countScreens('Unit')).toBe(1);
    expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
    expect(device.isScannerActive()).toBe(false);
    await pressButton('Back');
    await waitForCamera(device);
    device.scanCode('BESS-100');
    await findText('BESS-100');
  });

  test('opens one screen when two labels are in view', async () => {
    const { device, proxy } = await openScanner();

    await reportFrames(device, ['BESS-1001', 'BESS-1002']);

    await findText('Specifications');
    await waitFor(() => expect(proxy.requests.filter(isLookup).every(({ status }) => status)).toBe(true));
    expect(countScreens('Unit')).toBe(1);
  });

  test('sends one request for 10 reports during a slow lookup', async () => {
    const { device, proxy } = await openScanner();
    const releaseResponses = proxy.holdResponses(isLookup);

    await reportFrames(device, ['BESS-100']);
    releaseResponses();

    await findText('BESS-100');
    expect(proxy.requests.filter(isLookup)).toHaveLength(1);
    expect(countScreens('Unit')).toBe(1);
  });

  test('opens nothing when the user has left the tab during a slow lookup', async () => {
    const { device, proxy } = await openScanner();
    const getSubmitButton = () => screen.getByLabelText('Find unit', { includeHiddenElements: true });
    const releaseResponses = proxy.holdResponses(isLookup);
    device.scanCode('BESS-100');
    await waitFor(() => expect(getSubmitButton()).toBeDisabled());

    await openTab('Profile');
    await findText('Sign out');
    releaseResponses();

    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
    expect(countScreens('Unit')).toBe(0);
  });

  test('finds no unit for a prefix of a serial', async () => {
    const { device } = await openScanner();

    device.scanCode('BESS-10');

    await findText('No unit has this code.');
    expect(countScreens('Unit')).toBe(0);
  });

  test("opens the unit of a handheld's last code, although an earlier lookup completes first", async () => {
    const { proxy } = await openScanner();
    const releaseResponses = proxy.holdResponses(({ query }) => query.code === 'BESS-1002');

    enterHandheldCode('BESS-1001');
    enterHandheldCode('BESS-1002');
    await waitFor(() => expect(proxy.requests.filter(isLookup)).toMatchObject([{ status: 200 }, { status: 200 }]));
    releaseResponses();

    await findText('BESS-1002');
    expect(countScreens('Unit')).toBe(1);
  });

  test('offers to retry a lookup that the server could not answer', async () => {
    const { device, proxy } = await openScanner();
    proxy.setFault((request) => (isLookup(request) ? 'unavailable' : null));
    device.scanCode('BESS-100');
    const retryButton = await findRole('button', 'Retry');
    proxy.setFault(null);

    fireEvent.press(retryButton);

    expect(await findText('BESS-100')).toBeOnTheScreen();
  });

  test.each([
    ['engineer', 'BESS-100', "This unit isn't assigned to you"],
    ['operations', 'BESS-9999', 'Not registered'],
  ])('offers no registration to the %s role for %s', async (role, code, expectedTitle) => {
    const { device } = await openScanner(await server.createClient(role));

    device.scanCode(code);

    await findText(expectedTitle);
    expect(screen.queryByText('Register this unit')).toBeNull();
  });

  test('turns the torch on', async () => {
    const { device } = await openScanner();

    await pressButton('Turn torch on');

    expect(device.isTorchOn()).toBe(true);
  });
});

describe('registration', () => {
  test.each([
    ['a URL', 'URL-0001', 'https://example.com/a%2Fb?model=GC%205000+X&sn=URL-0001&note=100%2525#top'],
    ['a GS1 payload', 'GS1-0001', '011231231231231910A%1D%B\u001d21GS1-0001'],
    ['an ISO 15434 payload', 'ISO0001', '[)>\u001e06\u001d1P8902%41\u001dSISO0001\u001e\u0004'],
  ])('stores %s unchanged as the qrCode', async (_description, serial, payload) => {
    const { device } = await openScanner();
    device.scanCode(payload);
    await pressButton('Register this unit');
    await enterSpecifications(device);

    expect(await submitRegistration(serial)).toMatchObject({ serial, qrCode: payload });
  });

  test("keeps a sticker's code when the serial that it filled in is corrected", async () => {
    const { device } = await openScanner();
    device.scanCode('ASSET-00912');
    await pressButton('Register this unit');
    await enterSpecifications(device);

    await enterText('Serial number', 'BX-0912');

    expect(await submitRegistration('BX-0912')).toMatchObject({ qrCode: 'ASSET-00912' });
  });

  test("fills the form's empty and default fields from the first label in view, and keeps typed ones", async () => {
    const label = {
      serial: 'BX-0417',
      capacityKwh: 5015,
      powerKw: 2500,
      chemistry: 'NMC',
      manufactureDate: '2026-03-14',
    };
    const qrCode = JSON.stringify({ ...label, model: 'GC-5000' });
    const { device } = await renderApp({ client: warehouseClient, path: '/units/new' });
    await enterText('Model', 'GC-5000 Mk II');
    await pressButton('Label code');
    await waitForCamera(device);

    act(() => [qrCode, 'BX-0418'].forEach(device.scanCode));

    expect(await submitRegistration('BX-0417')).toMatchObject({ ...label, model: 'GC-5000 Mk II', qrCode });
  });
});
