// What all screens share: validation, leaving a form, double taps, a slow server, calendar dates and deep links.
import { screen, waitFor } from '@testing-library/react-native';
import { countScreens, enterSpecifications, mockBackButton, pressTwice } from '../support/controls.js';
import { enterText, findText, listTexts, pressButton, waitUntilAbsent } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const DISCARD_TITLE = 'Discard your changes?';
const isPost = ({ method }) => method === 'POST';

function openPath(path) {
  return renderApp({ client: server.managerClient, path });
}

async function fillSiteForm(name) {
  const app = await openPath('/sites/new');
  await enterText('Site name', name);
  await enterText('Region', 'Suffolk');
  return app;
}

async function listSites(name) {
  return (await server.managerClient.get(`/sites?search=${name}`)).body.items;
}

describe('input', () => {
  test('names each invalid field, keeps what was typed and sends nothing', async () => {
    const valuesByLabel = { 'Serial number': 'BX 1', Capacity: '100001', Power: '2,500' };
    const { proxy } = await openPath('/units/new');
    for (const [label, value] of Object.entries(valuesByLabel)) await enterText(label, value);

    await pressButton('Register unit');

    await findText('Correct the marked fields');
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'A serial number has 4 to 40 letters, digits and dashes',
      'Enter the model',
      'The capacity in kWh must be between 1 and 100,000',
      'Type 2500 for a whole number, or 2,5000 for a decimal',
      'Choose the manufacture date',
    ]);
    for (const [label, value] of Object.entries(valuesByLabel)) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
    }
    expect(proxy.requests.filter(isPost)).toEqual([]);
  });

  test('stores and shows 1 March when it is picked at 23:30 in Los Angeles', async () => {
    const firstOfMarch = new Date(2026, 2, 1);
    expect(firstOfMarch.getTimezoneOffset()).toBe(480);
    const { device } = await openPath('/units/new');
    await enterText('Serial number', 'DATE-0001');
    await enterSpecifications(device);

    await pressButton('Register unit');

    await findText('Specifications');
    expect(listTexts()).toContain(
      firstOfMarch.toLocaleDateString([], { day: 'numeric', month: 'short', year: 'numeric' }),
    );
    expect((await server.managerClient.get('/units/lookup?code=DATE-0001')).body.manufactureDate).toBe('2026-03-01');
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await openPath('/sites/new');

    await pressButton('Back');

    await waitUntilAbsent('New site');
    expect(listTexts()).not.toContain(DISCARD_TITLE);
  });

  test('a changed form asks, stays on Cancel and closes on Discard', async () => {
    await fillSiteForm('Bramford');

    await pressButton('Back');
    await pressButton('Cancel');
    expect(await screen.findByLabelText('Site name')).toHaveDisplayValue('Bramford');

    await pressButton('Back');
    await pressButton('Discard');
    await waitFor(() => expect(countScreens('New site')).toBe(0));
  });

  test("Android's back button asks before leaving a changed form", async () => {
    const pressBackButton = mockBackButton();
    await fillSiteForm('Bramford');

    pressBackButton();

    expect(await findText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test("Android's back button closes the question above a changed sheet, and keeps its text", async () => {
    const pressBackButton = mockBackButton();
    await openPath(`/units/${(await server.createUnit()).id}`);
    await pressButton('More actions');
    await pressButton('Archive unit');
    await enterText('Reason', 'Scrapped');

    pressBackButton();
    await findText(DISCARD_TITLE);
    pressBackButton();

    await waitUntilAbsent(DISCARD_TITLE);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Scrapped');
  });
});

describe('a double tap', () => {
  test('opens one screen', async () => {
    const unit = await server.createUnit();
    await openPath('/units');

    await pressTwice('button', unit.serial);

    await findText('Specifications');
    expect(countScreens('Unit')).toBe(1);
  });

  test('submits a form once', async () => {
    const { proxy } = await fillSiteForm('Burwell');

    await pressTwice('button', 'Create site');

    await findText('Burwell');
    expect(proxy.requests.filter(isPost)).toHaveLength(1);
  });

  test('does not reach the sheet that its first half opened', async () => {
    await openPath('/units');
    const pressTime = Date.now();
    await pressButton('All stages');
    await findText('Packed');
    const [overlay] = screen.UNSAFE_root.findAll(({ props }) => props['aria-modal']);

    function isTouchIntercepted(time) {
      const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(time);
      const result = overlay.props.onStartShouldSetResponderCapture();
      clockSpy.mockRestore();
      return result;
    }

    expect([pressTime + 200, Date.now() + 500].map(isTouchIntercepted)).toEqual([true, false]);
  });
});

describe('a slow server', () => {
  test('Back does not offer to discard a form that is being saved', async () => {
    const { proxy } = await fillSiteForm('Pelham');
    const releaseResponses = proxy.holdResponses(isPost);
    await pressButton('Create site');
    await waitFor(() => expect(screen.getByLabelText('Create site')).toBeDisabled());

    await pressButton('Back');
    releaseResponses();

    await findText('Pelham');
    expect(listTexts()).not.toContain(DISCARD_TITLE);
  });

  test('submitting again after a lost response creates one record', async () => {
    const { proxy } = await fillSiteForm('Walpole');
    proxy.setFault((request) => (isPost(request) ? 'dropResponse' : null));
    await pressButton('Create site');
    await findText('No connection. This needs a signal.');
    proxy.setFault(null);

    await pressButton('Create site');

    await waitUntilAbsent('Create site');
    expect(await listSites('Walpole')).toHaveLength(1);
  });
});

test('a form that cannot be queued says so before it is submitted offline', async () => {
  const { goOffline } = await fillSiteForm('Burwell');

  goOffline();

  expect(await findText('Offline – saving this needs a signal')).toBeVisible();
});

test.each([
  ['/units/new?code=%7B', 'New unit'],
  ['/units/new?code=%E0%A4%A', 'New unit'],
  ['/units/new?code=A&code=B', 'New unit'],
  ['/units/%E0%A4%A', 'Unit not found'],
  ['/units/..%2Fusers', 'Unit not found'],
  ['/units/%3F/changes', 'Unit not found'],
  ['/shipments/%3F', 'Shipment not found'],
  ['/sites/%3F', 'Site not found'],
  ['/users/%3F', 'User not found'],
  ['/units/filtered?stage=Unknown&siteId=1', 'Nothing here'],
  ['/unknown/route', 'Nothing here'],
])('the deep link %s shows "%s"', async (path, expectedText) => {
  await openPath(path);

  expect(await findText(expectedText)).toBeOnTheScreen();
});
