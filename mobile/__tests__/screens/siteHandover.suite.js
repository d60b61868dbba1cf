// A site's readiness, the run that generates its handovers, its acceptance and its package.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createHandoverFixtures } from '../../../server/__tests__/support/handoverFixtures.js';
import { enterText, findText, pressButton, waitUntilAbsent } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

const isHandoverUpload = ({ method, path }) => method === 'POST' && path.endsWith('/handover');
let fixtures;

beforeAll(async () => {
  fixtures = createHandoverFixtures(server.managerClient);
  // With no Commissioning items, a unit's handover is final without a request for each item.
  await server.queryRows("UPDATE checklist_template_items SET retired_at = now() WHERE stage = 'Commissioning'");
});

/** Returns a site whose units meet the conditions for a handover, but have none. */
async function createCertifiedSite(unitCount) {
  const site = await server.createSite();
  const units = [];
  for (let index = 0; index < unitCount; index += 1) {
    const unit = await server.createUnitWithoutHistory({ stage: 'Commissioning', siteId: site.id });
    units.push({ ...unit, certificate: await server.createDocument(unit, { status: 'Verified' }) });
  }
  return { site, units };
}

function openHandover(site) {
  return renderApp({ client: server.managerClient, path: `/sites/${site.id}/handover` });
}

async function countHandovers(units) {
  const details = await Promise.all(units.map(({ id }) => server.getUnit(id)));
  return details.map(({ documents }) => documents.filter(({ type }) => type === 'Handover').length);
}

describe('readiness', () => {
  test('says why each unit is not ready', async () => {
    const { site, units } = await createCertifiedSite(3);
    await server.createUnit({ siteId: site.id });
    await fixtures.rejectDocument(units[0].certificate);
    await fixtures.createHandover(units[1]);
    await server.createDefect(units[1]);

    await openHandover(site);

    const reasons = ['No verified certificate', 'Handover outdated', 'No handover yet', 'Not yet at Commissioning'];
    for (const text of ['0 of 4 units ready', /1 blocking defect to close/, ...reasons]) await findText(text);
    expect(screen.queryByText('Sign acceptance')).toBeNull();
  });

  test('shows the progress of a run, and stops after the current handover', async () => {
    const { site, units } = await createCertifiedSite(2);
    const { proxy } = await openHandover(site);
    const releaseResponses = proxy.holdResponses(isHandoverUpload);

    await pressButton('Generate 2 handovers');
    await findText('Generating handover 1 of 2');
    await pressButton('Stop');
    releaseResponses();

    await findText('Generate 1 handover');
    expect(await countHandovers(units)).toEqual([1, 0]);
  });

  test('generates each handover once when an interrupted run is retried', async () => {
    const { site, units } = await createCertifiedSite(3);
    const { proxy, goOnline } = await openHandover(site);
    proxy.setFault(() => (proxy.requests.filter(isHandoverUpload).length > 1 ? 'dropResponse' : null));
    await pressButton('Generate 3 handovers');
    await findText(/No connection/);
    await waitUntilAbsent('Stop');

    goOnline();
    await pressButton(/^Generate \d handover/);

    await findText('3 of 3 units ready');
    expect(await countHandovers(units)).toEqual([1, 1, 1]);
  });

  test('shares the package as a ZIP file', async () => {
    const { site } = await createCertifiedSite(1);
    const { adapters, device } = await openHandover(site);

    await pressButton('Export package');

    await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1));
    const [{ uri, name }] = adapters.sharing.shareFile.mock.calls[0];
    expect(name).toBe(`Handover package ${site.name}.zip`);
    expect(device.readFile(uri).toString('latin1', 0, 2)).toBe('PK');
  });
});

describe('acceptance', () => {
  /** Draws a line from (50, 50) to `end` on a pad that is 500 wide. */
  async function drawLine(end) {
    fireEvent(await screen.findByLabelText('Sign here'), 'layout', { nativeEvent: { layout: { width: 500 } } });
    await act(async () => {});
    const start = { x: 50, y: 50 };
    const events = [{ ...start, state: State.BEGAN }, { ...start, state: State.ACTIVE }, end, { state: State.END }];
    act(() => fireGestureHandler(getByGestureTestId('signature'), events));
  }

  async function signField(label, end) {
    await pressButton(label);
    await drawLine(end);
    await pressButton('Use this signature');
    await waitUntilAbsent('Use this signature');
  }

  async function openAcceptance() {
    const { site, units } = await createCertifiedSite(1);
    const handover = await fixtures.createHandover(units[0]);
    const app = await openHandover(site);
    await pressButton('Sign acceptance');
    return { ...app, site, handover, unit: units[0] };
  }

  async function fillInAcceptance() {
    await signField("Manager's signature", { x: 300, y: 100 });
    await enterText("Client representative's name", 'Client Engineer');
    await enterText("Client's organisation", 'Example Energy');
    await signField("Client representative's signature", { x: 600, y: -20 });
  }

  async function listAcceptances(site) {
    return (await server.managerClient.get(`/sites/${site.id}/acceptances`)).body.items;
  }

  test("records both signatures, limited to the pad, with the handover's checksum", async () => {
    const { site, handover } = await openAcceptance();
    await fillInAcceptance();

    await pressButton('Accept 1 unit');

    await findText('Client Engineer · Example Energy');
    const [{ managerSignature, clientSignature, handovers }] = await listAcceptances(site);
    expect(managerSignature.strokes.flat(2)).toEqual([100, 100, 600, 200]);
    expect(clientSignature.strokes.flat(2)).toEqual([100, 100, 1000, 0]);
    expect(handovers).toMatchObject([{ sha256: handover.sha256 }]);
  });

  test('does not take a tap for a signature', async () => {
    await openAcceptance();
    await pressButton("Manager's signature");
    await drawLine({ x: 51, y: 50 });

    await pressButton('Use this signature');

    expect(await findText('Sign in the box')).toBeOnTheScreen();
  });

  test('records one acceptance when the response is lost and the user repeats it', async () => {
    const { site, proxy, goOnline } = await openAcceptance();
    await fillInAcceptance();
    proxy.setFault('dropResponse');
    await pressButton('Accept 1 unit');
    await findText(/No connection/);

    goOnline();
    await pressButton('Accept 1 unit');

    await findText('Acceptance recorded');
    expect(await listAcceptances(site)).toHaveLength(1);
  });

  test('refuses a handover that became outdated during the signing', async () => {
    const { site, unit } = await openAcceptance();
    await fillInAcceptance();
    await server.createDefect(unit, { isBlocking: false });

    await pressButton('Accept 1 unit');

    await findText(`${unit.serial}: Handover outdated`);
    expect(await listAcceptances(site)).toEqual([]);
  });
});
