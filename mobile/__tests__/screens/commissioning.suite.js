// The template editor and "Needs attention".
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, findRole, findText, pressButton, pressRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

function openAsManager(path) {
  return renderApp({ client: server.managerClient, path });
}

async function createAssignedUnit(stage = 'DcInstallation') {
  const client = await server.createClient('engineer');
  return { client, unit: await server.createUnitWithoutHistory({ stage, engineerId: client.user.id }) };
}

describe('templates', () => {
  async function openItem(stage, index) {
    const item = (await server.listTemplateItems(stage))[index];
    await openAsManager(`/templates/${item.id}`);
    await findText('Retire item');
    return item;
  }

  test('adds an item with limits to the chosen stage, once its limits are in order', async () => {
    await openAsManager('/templates');
    await pressButton('Factory Registered');
    await pressRole('radio', 'Commissioning');
    await pressButton('Add item');
    await enterText('What must be checked', 'Coolant temperature');
    await pressRole('checkbox', 'Needs a reading');
    await enterText('Unit of measurement', '°C');
    await enterText('Minimum', '-5,5');
    await enterText('Maximum', '-30');
    await pressButton('Save');
    await findText("The maximum can't be below the minimum");

    await enterText('Maximum', '30');
    await pressButton('Save');

    await findText('Coolant temperature');
    const measurement = { unitSymbol: '°C', minimum: -5.5, maximum: 30 };
    expect((await server.listTemplateItems('Commissioning')).at(-1)).toMatchObject({ measurement });
  });

  test("removes an item's reading without overwriting another manager's edit", async () => {
    const item = await openItem('Packed', 0);
    await pressRole('checkbox', 'Needs a reading');
    await server.managerClient.patch(`/checklist-template-items/${item.id}`, { text: 'Charge set' });

    await pressButton('Save');

    await findText('Changes saved');
    expect((await server.listTemplateItems('Packed'))[0]).toMatchObject({ text: 'Charge set', measurement: null });
  });

  test("changes one limit and keeps the rest of the item's reading", async () => {
    await openItem('WarehouseStored', 1);

    await enterText('Minimum', '20');
    await pressButton('Save');

    await findText('Changes saved');
    const measurement = { unitSymbol: '%', minimum: 20, maximum: 100 };
    expect((await server.listTemplateItems('WarehouseStored'))[1]).toMatchObject({ measurement });
  });

  test('retires an item after a confirmation', async () => {
    const item = await openItem('PortArrived', 0);

    await pressButton('Retire item');
    await pressButton('Retire');

    await findText('Item retired');
    expect((await server.listTemplateItems('PortArrived')).map(({ id }) => id)).not.toContain(item.id);
  });

  test('reorders items one move at a time', async () => {
    const [first, second, third] = (await server.listTemplateItems('FactoryRegistered')).map(({ text }) => text);
    const { proxy } = await openAsManager('/templates');
    const releaseResponses = proxy.holdResponses(({ method }) => method === 'PUT');

    await pressButton(`Move down: ${first}`);

    await waitFor(() => expect(screen.getByLabelText(`Move up: ${third}`)).toBeDisabled());
    releaseResponses();
    await findRole('button', `Move up: ${first}`);
    expect((await server.listTemplateItems('FactoryRegistered')).map(({ text }) => text)).toEqual([
      second,
      first,
      third,
    ]);
  });
});

describe('"Needs attention"', () => {
  async function openFix(kindTitle, rowName, client = server.managerClient) {
    await renderApp({ client });
    await pressButton(kindTitle);
    await pressButton(new RegExp(rowName));
  }

  test("leads an engineer to a blocking defect, and lists none of a manager's work", async () => {
    const { client, unit } = await createAssignedUnit();
    await server.createDocument(unit);
    await server.createDefect(unit);
    await renderApp({ client });
    await findText('Blocking defects');
    expect(screen.queryByText('Documents to verify')).toBeNull();

    await pressButton('Blocking defects');
    await pressButton(/Coolant leak/);

    await findRole('button', 'Resolve');
  });

  test('leads to verifying a document', async () => {
    const unit = await server.createUnit();
    await server.createDocument(unit);

    await openFix('Documents to verify', unit.serial);

    expect(await findText('Verify')).toBeVisible();
  });

  test('leads to replacing a rejected document', async () => {
    const unit = await server.createUnit();
    await server.createDocument(unit, { status: 'Rejected' });

    await openFix('My rejected documents', unit.serial);

    expect(await findText('Upload replacement')).toBeVisible();
  });

  test('leads to an overdue shipment', async () => {
    const { reference } = await server.createShipment({ eta: '2026-01-05' });

    await openFix('Overdue shipments', reference);

    expect(await findText('Change status')).toBeVisible();
  });

  test('leads to the checklist that a shipment left open', async () => {
    const unit = await server.createUnitWithoutHistory({ stage: 'Packed' });
    await server.createShipment({ units: [unit], statuses: ['InTransit'] });

    await openFix('Items left open by a shipment', unit.serial);

    expect(await findRole('checkbox', /Isolators open/)).not.toBeChecked();
  });

  test('leads to assigning a dispatched unit', async () => {
    const unit = await server.createUnitWithoutHistory({ stage: 'Dispatched' });

    await openFix('Dispatched with no engineer', unit.serial, await server.createClient('operations'));

    expect(await findRole('button', 'This unit has been dispatched without an engineer')).toBeVisible();
  });

  test('lists a unit that has stayed in a stage for longer than the limit that a manager sets', async () => {
    const unit = await server.createUnitWithoutHistory({ stage: 'PortArrived' });
    await server.queryRows("UPDATE units SET stage_entered_at = now() - interval '250 hours' WHERE id = $1", [unit.id]);
    await openAsManager('/day-limits');

    await enterText('Port Arrived', '7');
    await pressButton('Save');
    await pressButton('Too long in a stage');

    expect(await findText('10 days, limit 7')).toBeVisible();
  });
});
