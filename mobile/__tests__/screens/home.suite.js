// Home for each role, and the site screens to which it leads.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { enterText, findText, listTexts, pressButton, waitUntilAbsent } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

function openPath(path, client = server.managerClient) {
  return renderApp({ client, path });
}

async function findSerials() {
  await findText(/^BX-/);
  return listTexts().filter((text) => text.startsWith('BX-'));
}

describe('an empty project', () => {
  const STEPS = ['Invite your team', 'Review the checklists', 'Add a site', 'Import units', 'Register a unit'];

  test.each([
    ['admin', STEPS],
    ['operations', ['Add a site']],
  ])('Home offers the %s role its first steps', async (role, expectedSteps) => {
    await openPath('/', await server.createClient(role));

    await findText('No units yet');

    expect(listTexts().filter((text) => STEPS.includes(text))).toEqual(expectedSteps);
  });

  test("creates a site from Home, at the phone's position", async () => {
    const { device } = await openPath('/');
    const position = { latitude: -33.0861, longitude: 138.5183 };
    device.setPosition(position);
    await pressButton('Add a site');
    await enterText('Site name', 'Hornsdale');
    await enterText('Region', 'South Australia');
    await pressButton('Use my position');
    await screen.findByDisplayValue('-33.08610');

    await pressButton('Create site');

    expect((await screen.findByTestId('map')).props.markers).toMatchObject([{ title: 'Hornsdale', ...position }]);
  });
});

describe('a project with units', () => {
  let site;
  let engineerClient;

  beforeAll(async () => {
    engineerClient = await server.createClient('engineer');
    site = await server.createSite({ name: 'Bramford', latitude: 52.07, longitude: 1.06 });
    const otherSite = await server.createSite({ name: 'Pelham', region: 'Essex' });
    const engineerId = engineerClient.user.id;
    const units = [
      { serial: 'BX-0001', stage: 'Packed', siteId: otherSite.id, engineerId },
      { serial: 'BX-0002', stage: 'Packed', siteId: site.id },
      { serial: 'BX-0003', stage: 'DcInstallation', siteId: site.id, engineerId },
      { serial: 'BX-0004', stage: 'ActiveOperation', siteId: site.id, engineerId },
    ];
    await Promise.all(units.map((fields) => server.createUnitWithoutHistory({ ...fields, capacityKwh: 5000 })));
  });

  test.each([
    ['5 MWh', ['BX-0004']],
    ['20 MWh', ['BX-0001', 'BX-0002', 'BX-0003', 'BX-0004']],
    ['Packed, 2 units', ['BX-0001', 'BX-0002']],
  ])('the figure "%s" opens its units', async (name, expectedSerials) => {
    await openPath('/');

    await pressButton(name);

    expect(await findSerials()).toEqual(expectedSerials);
  });

  test("a bar has its stage's count and opens its units", async () => {
    await openPath('/');
    const { props } = await screen.findByTestId('stage-chart', { includeHiddenElements: true });
    act(() => props.onLayout({ nativeEvent: { layout: { width: 320 } } }));
    const bars = screen.UNSAFE_getByType(BarChart).props.data;
    expect(bars.map(({ value }) => value)).toEqual([0, 2, 0, 0, 0, 0, 0, 0, 1, 0, 0, 1]);

    act(() => bars[8].onPress());

    expect(await findSerials()).toEqual(['BX-0003']);
  });

  test.each([
    ['View 3 units', ['BX-0002', 'BX-0003', 'BX-0004']],
    ['Packed', ['BX-0002']],
  ])('a site on Home opens its detail, where "%s" opens those units', async (name, expectedSerials) => {
    await openPath('/');
    await pressButton('Progress of Bramford');
    await findText('View 3 units');

    await pressButton(name);

    expect(await findSerials()).toEqual(expectedSerials);
  });

  test('My assignments groups the open units by site, each with its next step', async () => {
    await openPath('/', engineerClient);

    await findText('BX-0001');
    await findText('BX-0003');

    expect(listTexts().filter((text) => /^(BX-|Next|Not)|·|open item/.test(text))).toEqual([
      'Bramford · Suffolk',
      'BX-0003',
      'Next: DC isolators locked off and tagged; cables proved dead before work',
      '7 open items',
      'Pelham · Essex',
      'BX-0001',
      'Not dispatched to site yet',
    ]);
  });

  test("an engineer's site list counts only their units, and has no write actions", async () => {
    await openPath('/sites', engineerClient);

    await findText(/^Suffolk · 2 units/);

    expect(screen.getByRole('button', { name: 'Bramford' })).toHaveTextContent(/units1 installing1 operating/);
    expect(screen.queryAllByLabelText(/New site|Import/)).toEqual([]);
  });

  test('searches the sites by region', async () => {
    await openPath('/sites');
    await findText('Bramford');

    await enterText('Search name or region', 'essex');

    await waitUntilAbsent('Bramford');
    expect(listTexts()).toContain('Pelham');
  });

  test('a map marker opens its site', async () => {
    await openPath('/sites');
    await pressButton('Show map');

    fireEvent.press(await screen.findByLabelText('Bramford'));

    expect(await findText('View 3 units')).toBeOnTheScreen();
  });

  test('an edit needs both coordinates or neither', async () => {
    const { id } = await server.createSite({ latitude: 52, longitude: 1 });
    await openPath(`/sites/${id}`);
    await pressButton('Edit site');
    await enterText('Longitude', '');
    await pressButton('Save');
    await findText('Enter both the latitude and the longitude, or neither');

    await enterText('Longitude', '-0,5');
    await pressButton('Save');

    await waitUntilAbsent('Save');
    expect((await server.managerClient.get(`/sites/${id}`)).body).toMatchObject({ latitude: 52, longitude: -0.5 });
  });
});
