// The bulk actions on selected units.
import { screen, waitFor } from '@testing-library/react-native';
import { pressTwice } from '../support/controls.js';
import { enterText, findRole, findText, pressButton, pressRole, waitUntilAbsent } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { createUnits, selectUnits } from '../support/selection.js';
import { server } from '../support/server.js';

let engineerClient;

beforeAll(async () => {
  engineerClient = await server.createClient('engineer', { name: 'First Engineer' });
});

function getUnits(units) {
  return Promise.all(units.map(({ id }) => server.getUnit(id)));
}

async function getStages(units) {
  return (await getUnits(units)).map(({ stage }) => stage);
}

async function tickDispatchItems(unitCount) {
  await pressButton('Tick items');
  for (const name of [/delivery slot/, /delivery note/]) await pressRole('checkbox', name);
  await pressButton(new RegExp(`^Tick for ${unitCount} unit`));
  await waitUntilAbsent(/delivery slot/);
}

async function repeatAfterLostResponse({ proxy, goOnline }, buttonName) {
  proxy.setFault('dropResponse');
  await pressButton(buttonName);
  await findText(/No connection/);
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
  goOnline();
  await pressButton(buttonName);
}

describe('stages', () => {
  test('reports a unit that the checklist gate refuses, and leads to its checklist', async () => {
    const units = await createUnits(['Dispatched', 'Dispatched']);
    await server.completeChecklist(units[0]);
    await selectUnits(units);

    await pressButton('Advance to Pre-Installation');
    await pressTwice('button', 'Advance 2 units');
    await findText('1 unit refused');
    await pressButton("The Dispatched checklist isn't finished");

    await findText('Finish 2 highlighted items before advancing');
    expect(await getStages(units)).toEqual(['PreInstallation', 'Dispatched']);
  });

  test('marks the refused unit that the user has opened', async () => {
    const units = await createUnits(['Dispatched', 'Dispatched']);
    await selectUnits(units);
    for (const name of ['Advance to Pre-Installation', 'Advance 2 units']) await pressButton(name);
    await findText('2 units refused');

    for (const name of [units[1].serial, 'Back']) await pressButton(name);

    expect(await findRole('button', 'Opened')).toHaveTextContent(units[1].serial, { exact: false });
    expect(screen.getAllByText('Opened')).toHaveLength(1);
  });

  test('advances only the units of the chosen stage', async () => {
    const units = await createUnits(['InTransit', 'PortArrived']);
    for (const unit of units) await server.completeChecklist(unit);
    await selectUnits(units);

    for (const name of ['Advance one stage', 'Advance to Port Arrived', 'Advance 1 unit']) await pressButton(name);

    await findText('Done for 1 unit');
    expect(await getStages(units)).toEqual(['PortArrived', 'PortArrived']);
  });

  test('steps units back once when the response is lost and the user repeats the step', async () => {
    const units = await createUnits(['Dispatched', 'Dispatched']);
    const app = await selectUnits(units);
    await pressButton('Step back');
    await enterText('Reason', 'Dispatched by mistake');

    await repeatAfterLostResponse(app, 'Step back');

    await findText('Done for 2 units');
    expect(await getStages(units)).toEqual(['WarehouseStored', 'WarehouseStored']);
  });

  test("ticks a stage's items for units that have left it open, and not for units that have not reached it", async () => {
    const units = await createUnits(['Packed', 'PortArrived']);
    await selectUnits(units);

    await pressButton('Tick items');
    await pressButton('In Transit');
    await pressRole('checkbox', /Bill of lading/);
    await pressButton('Tick for 1 unit');

    await findText('Done for 1 unit');
    expect(await getUnits(units)).toMatchObject([
      { checklistEntries: [] },
      { checklistEntries: [{ stage: 'InTransit', done: true }] },
    ]);
  });

  test('delivers direct, marking the skipped items as not applicable', async () => {
    const units = await createUnits(['WarehouseStored']);
    await selectUnits(units, await server.createClient('warehouse'));

    await pressButton('Delivered direct');
    await enterText('Reason', 'By road');
    await pressButton('Mark as delivered direct');

    await findText('Done for 1 unit');
    expect(await getUnits(units)).toMatchObject([
      { stage: 'Dispatched', checklistEntries: Array(3).fill({ notApplicableReason: 'By road' }) },
    ]);
  });

  test('ticks and advances offline, and still shows the new stage once that has synced', async () => {
    const client = await server.createClient('engineer');
    const units = await createUnits(['Dispatched', 'Dispatched'], { engineerId: client.user.id });
    const { adapters, proxy, goOffline, goOnline } = await selectUnits(units, client);
    const listKeys = async (text) => (await adapters.storage.getAllKeys()).filter((key) => key.includes(text));
    await waitFor(async () => expect(await listKeys('["unit",')).toHaveLength(2));
    goOffline();

    await tickDispatchItems(2);
    await pressButton('Advance to Pre-Installation');
    await pressButton('Advance 2 units');
    await findRole('button', 'Advance to Civil Installation');
    proxy.holdResponses(({ path }) => path === '/offline/units');
    goOnline();

    await waitFor(async () => expect(await listKeys('queue:')).toEqual([]));
    expect(await getStages(units)).toEqual(['PreInstallation', 'PreInstallation']);
    expect(screen.getByText('Advance to Civil Installation')).toBeVisible();
  });

  test('queues behind the unsent work of one unit, and sends the other units at once', async () => {
    const client = await server.createClient('engineer');
    const units = await createUnits(['Dispatched', 'Dispatched'], { engineerId: client.user.id });
    await server.completeChecklist(units[1]);
    const { proxy } = await selectUnits(units, client);
    const releaseResponses = proxy.holdResponses(({ path }) => path === '/checklist-entries');
    for (const name of [units[0].serial, 'Checklist']) await pressButton(name);
    for (const name of [/delivery slot/, /delivery note/]) await pressRole('checkbox', name);
    await findText('2 of 2 done');
    for (const name of ['Back', 'Back', 'Advance to Pre-Installation']) await pressButton(name);

    await pressButton('Advance 2 units');

    await findText('Done for 2 units');
    expect(await getStages(units)).toEqual(['Dispatched', 'PreInstallation']);
    releaseResponses();
    await waitFor(async () => expect(await getStages(units)).toEqual(['PreInstallation', 'PreInstallation']));
  });
});

describe('other actions', () => {
  test('adds units to a planned shipment', async () => {
    const shipment = await server.createShipment();
    const units = await createUnits(['Packed', 'Packed']);
    await selectUnits(units);

    for (const name of ['Add to shipment', shipment.reference]) await pressButton(name);

    await findText('Done for 2 units');
    expect(await getUnits(units)).toMatchObject(Array(2).fill({ shipmentId: shipment.id }));
  });

  test("opening the next sheet dismisses the last action's toast", async () => {
    const shipment = await server.createShipment();
    await selectUnits(await createUnits(['Packed']));
    for (const name of ['Add to shipment', shipment.reference]) await pressButton(name);
    await findText('Done for 1 unit');

    await pressButton('Set site');

    expect(screen.queryByText('Done for 1 unit', { includeHiddenElements: true })).toBeNull();
  });

  test("sets the site of a shipment's units", async () => {
    const site = await server.createSite({ name: 'Bramford' });
    const units = await createUnits(['Packed', 'Packed']);
    const shipment = await server.createShipment({ units });
    await renderApp({ client: server.managerClient, path: `/shipments/${shipment.id}` });

    for (const name of ['Bulk actions', 'Set site']) await pressButton(name);
    await pressRole('radio', 'Bramford');

    await findText('Done for 2 units');
    expect(await getUnits(units)).toMatchObject(Array(2).fill({ siteId: site.id }));
  });

  test('reassigns units after showing when each present engineer last synced', async () => {
    const { user: secondEngineer } = await server.createClient('engineer', { name: 'Second Engineer' });
    const units = await createUnits(['Dispatched', 'Dispatched'], { engineerId: engineerClient.user.id });
    await server.assignUnit(units[1], secondEngineer.id);
    await selectUnits(units);

    await pressButton('Assign engineer');
    expect(await screen.findAllByText(/Engineer has units in this selection\. (Last synced|Never)/)).toHaveLength(2);
    await pressRole('radio', 'Second Engineer');

    await findText('Done for 2 units');
    expect(await getUnits(units)).toMatchObject(Array(2).fill({ assignedEngineerId: secondEngineer.id }));
  });

  test('attaches one certificate to all units, also when the response is lost and the user repeats it', async () => {
    const units = await createUnits(['Packed', 'Packed']);
    const app = await selectUnits(units);
    await pressButton('Attach document');

    await repeatAfterLostResponse(app, 'Choose file');

    await findText('Done for 2 units');
    const [firstUnit, secondUnit] = await getUnits(units);
    expect(secondUnit.documents).toMatchObject([{ id: firstUnit.documents[0].id, type: 'Certificate' }]);
  });

  test('archives units, which then leave the selection', async () => {
    const units = await createUnits(['Packed', 'Packed']);
    await selectUnits(units);

    await pressButton('Archive');
    await enterText('Reason', 'Imported twice');
    await pressButton('Archive 2 units');

    await findText('No units selected');
    expect(await getUnits(units)).toMatchObject(Array(2).fill({ archiveReason: 'Imported twice' }));
  });

  test('prints labels with the position on site, on the chosen paper', async () => {
    const { adapters } = await selectUnits(await createUnits(['Packed'], { sitePosition: 'Pad B-07' }));

    for (const name of ['Print labels', 'US Letter sheets']) await pressButton(name);

    await waitFor(() => expect(adapters.printer.printPdf).toHaveBeenCalledTimes(1));
    const html = expect.stringContaining('Pad B-07');
    expect(adapters.printer.renderPdf).toHaveBeenCalledWith({ html, paperSize: 'Letter', marginMm: 0 });
  });
});
