// Receiving a shipment and registering a packing list in the browser preview. Neither may take more than 6 taps.
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createFixtures, getSuccessBody } from '../server/__tests__/support/fixtures.js';
import { pressButtons, waitForDownload } from './support/interactions.js';
import { startPreview } from './support/preview.js';

const preview = await startPreview();
afterAll(preview.close);
const warehouseClient = await preview.server.createClient('warehouse');
const { createShipment, getShipment } = createFixtures(await preview.server.createClient('manager'));

function createPackingList(serialPrefix, unitCount) {
  const createLine = (_, index) => `${serialPrefix}-${index + 1},GridBlock 5000,5.015,2.5,LFP,2026-03-01`;
  const header = 'S/N,Model,Energy (MWh),Capacity (MW),Chemistry,Date of manufacture';
  return Buffer.from([header, ...Array.from({ length: unitCount }, createLine)].join('\r\n'));
}

/** Opens Home. The page itself counts the taps, so none that a test makes is missed. */
async function openHome() {
  const page = await preview.openPage({ user: warehouseClient.user });
  onTestFinished(() => page.close());
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener('pointerdown', () => (globalThis.tapCount += 1), { capture: true });
  });
  return { page, getTapCount: () => page.evaluate(() => globalThis.tapCount) };
}

test('receives a 40-unit shipment offline with 40 scans and 5 taps', async () => {
  const file = { name: 'load.csv', bytes: createPackingList('LOAD', 40) };
  await getSuccessBody(warehouseClient.upload('/imports/units', { file }));
  const { items: units } = await getSuccessBody(warehouseClient.get('/units?search=LOAD-'));
  const shipment = await createShipment({ units, statuses: ['InTransit'] });
  const { page, getTapCount } = await openHome();
  await waitForDownload(page, `/shipments/${shipment.id}`);
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Shipments' }).click();
  await pressButtons(page, new RegExp(shipment.reference), 'Receive');
  for (const { serial } of units) {
    await page.getByLabel('Simulate a scan').fill(`(01)04006381333931(21)${serial}`);
    await page.keyboard.press('Enter');
  }
  await page.getByText('40 of 40 received').waitFor();
  await pressButtons(page, 'Finish', 'Save receipt');
  await page.getByText('40 units selected').waitFor();

  expect(await getTapCount()).toBe(5);
  expect((await getShipment(shipment.id)).receipts).toEqual([]);
  await page.context().setOffline(false);
  const expectedReceipt = { receivedUnitIds: { length: 40 }, missingUnitIds: [], byUserId: warehouseClient.user.id };
  await expect.poll(() => getShipment(shipment.id)).toMatchObject({ receipts: [expectedReceipt] });
});

test('registers 500 units from a packing list in 6 taps', async () => {
  const { page, getTapCount } = await openHome();
  const systemPickerTapCount = 1;
  const file = { name: 'packing-list.csv', mimeType: 'text/csv', buffer: createPackingList('LIST', 500) };
  page.on('filechooser', (fileChooser) => fileChooser.setFiles(file));

  await page.getByRole('tab', { name: 'Units' }).click();
  await pressButtons(page, 'More actions', 'Import units', 'Choose file', 'Import 500 units');
  await page.getByText('500 units imported').waitFor();

  expect((await getTapCount()) + systemPickerTapCount).toBe(6);
  const { rowCount } = await preview.server.pool.query(
    "SELECT FROM units WHERE serial LIKE 'LIST-%' AND capacity_kwh = 5015 AND power_kw = 2500",
  );
  expect(rowCount).toBe(500);
});
