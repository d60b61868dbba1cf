// From a failed reading on site to the signed handover package, in the browser preview.
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createHandoverFixtures } from '../server/__tests__/support/handoverFixtures.js';
import { getButton, pressButtons } from './support/interactions.js';
import { startPreview } from './support/preview.js';

const MANIFEST_NAME = 'SHA256SUMS.txt';

const preview = await startPreview();
afterAll(preview.close);
const managerClient = await preview.server.createClient('manager');
const { user: engineer } = await preview.server.createClient('engineer');
const fixtures = createHandoverFixtures(managerClient);

/** Returns a unit at AC Installation that lacks only its insulation resistance for a final handover. */
async function createInstalledUnit(site) {
  const unit = await fixtures.createUnit({ stage: 'AcInstallation', siteId: site.id, engineerId: engineer.id });
  const items = await fixtures.listTemplateItems(unit.stage);
  for (const item of items.filter(({ text }) => !text.includes('insulation'))) await fixtures.completeItem(unit, item);
  await fixtures.completeChecklist(unit, 'Commissioning');
  await fixtures.createDocument(unit, { status: 'Verified' });
  return unit;
}

async function saveReading(page, actionName, value) {
  await pressButtons(page, actionName);
  await page.getByRole('textbox', { name: 'Reading' }).fill(value);
  await pressButtons(page, 'Save reading');
}

async function reportFailedReading(page, unit) {
  await pressButtons(page, new RegExp(unit.serial), 'Checklist');
  await saveReading(page, 'Add reading', '0,8');
  await pressButtons(page, 'Report defect');
  await page.getByText('New defect').waitFor();
  await pressButtons(page, 'Report defect');
  await page.getByText('Defect reported').waitFor();
  await pressButtons(page, 'Back', 'Done');
}

async function retestReading(page) {
  await pressButtons(page, 'Advance to Commissioning');
  await page.getByText('Finish 1 highlighted item before advancing').waitFor();
  await saveReading(page, 'Retest', '250');
  await pressButtons(page, 'Done');
}

async function resolveDefect(page) {
  await pressButtons(page, 'Advance to Commissioning');
  await page.getByText('A blocking defect must be resolved first').waitFor();
  await pressButtons(page, 'Resolve');
  await page.getByLabel('What was done').fill('Replaced the damaged cable');
  await pressButtons(page, 'Mark as resolved', 'Back');
}

async function drawSignature(page, label) {
  const pad = page.getByLabel('Sign here');
  await pressButtons(page, label);
  await pad.hover({ position: { x: 30, y: 100 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30, { steps: 4 });
  await page.mouse.move(x + 280, y + 110, { steps: 4 });
  await page.mouse.up();
  await pressButtons(page, 'Use this signature');
}

async function signAcceptance(page) {
  await pressButtons(page, 'Sign acceptance');
  await drawSignature(page, "Manager's signature");
  await page.getByLabel("Client representative's name").fill('Client Engineer');
  await page.getByLabel("Client's organisation").fill('Example Energy');
  await drawSignature(page, "Client representative's signature");
  await pressButtons(page, 'Accept 2 units');
}

/** Returns the bytes of each file by its path. */
async function exportPackage(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(page, 'Export package')]);
  return unzipSync(await readFile(await download.path()));
}

test('hands a site over after a reading that failed offline, with a package that matches its manifest', async () => {
  const site = await fixtures.createSite();
  const [unit] = await Promise.all([createInstalledUnit(site), fixtures.createCommissionedUnit({ siteId: site.id })]);
  const pollUnit = () => expect.poll(() => fixtures.getUnit(unit.id));

  const engineerPage = await preview.openPage({ user: engineer });
  await getButton(engineerPage, new RegExp(unit.serial)).waitFor();
  await engineerPage.context().setOffline(true);
  await reportFailedReading(engineerPage, unit);
  expect(await fixtures.getUnit(unit.id)).toMatchObject({ defects: [] });

  await engineerPage.context().setOffline(false);
  await pollUnit().toMatchObject({ defects: [{ isBlocking: true, description: expect.stringMatching(/0\.8\sMΩ/) }] });
  await retestReading(engineerPage);
  await resolveDefect(engineerPage);
  await pressButtons(engineerPage, 'Advance to Commissioning', 'Advance stage');
  await pollUnit().toMatchObject({
    stage: 'Commissioning',
    checklistEntries: expect.arrayContaining([
      expect.objectContaining({ readings: [0.8, 250].map((value) => expect.objectContaining({ value })) }),
    ]),
  });
  await engineerPage.close();

  const managerPage = await preview.openPage({ user: managerClient.user });
  await pressButtons(managerPage, /Blocking defects/, /insulation resistance/, 'Close defect');
  await managerPage.getByText('Defect closed').waitFor();
  await managerPage.goto(`/sites/${site.id}`);
  await pressButtons(managerPage, /Site handover/, 'Generate 2 handovers');
  await managerPage.getByText('2 of 2 units ready').waitFor();
  await signAcceptance(managerPage);
  const { [MANIFEST_NAME]: manifest, ...files } = await exportPackage(managerPage);

  const checksumLines = Object.entries(files).map(([path, bytes]) => `${hash('sha256', bytes)}  ${path}`);
  expect(strFromU8(manifest).trimEnd().split('\n').sort()).toEqual(checksumLines.sort());
  expect(Object.keys(files).filter((path) => /\/Handover-.*\.pdf$/.test(path))).toHaveLength(2);
  expect(strFromU8(files['index.html'])).toContain('Example Energy');
});
