// Every control on every route has an accessible role and name.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { listTexts, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const ROUTES = readdirSync(path.join(__dirname, '../../app/(signed-in)'), { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
  .map((filePath) => `/${filePath.replaceAll(path.sep, '/').replace(/^\(tabs\)\/|\/?index\.js$|\.js$/g, '')}`);

let client;
let routeParams;

beforeAll(async () => {
  client = await server.createClient('admin');
  const { user } = await server.createClient('engineer');
  const site = await server.createSite();
  const unit = await server.createUnit({ siteId: site.id, engineerId: user.id });
  await server.completeChecklist(unit);
  routeParams = {
    userId: user.id,
    siteId: site.id,
    unitId: unit.id,
    shipmentId: (await server.createShipment({ units: [unit] })).id,
    documentId: (await server.createDocument(unit)).id,
    defectId: (await server.createDefect(unit)).id,
    itemId: (await server.listTemplateItems('Packed'))[0].id,
    kind: 'pendingDocuments',
  };
});

async function openRoute(route) {
  await renderApp({ client, path: route.replace(/\[(\w+)]/g, (_match, name) => routeParams[name]) });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

function getControlDescription(element) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': ariaLabel } = element.props;
  return {
    role: element.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
    name: ariaLabel ?? accessibilityLabel ?? listTexts(within(element)).join(' '),
  };
}

function expectAccessibleControls() {
  // Pressability gives `onClick` to the host view of every pressable component.
  const isControl = ({ type, props }) => typeof type === 'string' && Boolean(props.onClick ?? props.onChangeText);
  const controls = screen.UNSAFE_root.findAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  ).map(getControlDescription);

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter(({ role, name }) => !role || !/\w/.test(name) || name.includes('undefined'))).toEqual([]);
}

test.each(ROUTES)('%s', async (route) => {
  await openRoute(route);

  expectAccessibleControls();
});

test('/sign-in', async () => {
  await renderApp();

  expectAccessibleControls();
});

test.each([
  ['Upload', '/units/[unitId]'],
  ['Photo 1 of 1', '/units/[unitId]/checklist'],
])('the overlay that "%s" opens on %s', async (buttonName, route) => {
  await openRoute(route);

  await pressButton(buttonName);
  await screen.findByLabelText('Close');

  expectAccessibleControls();
});
