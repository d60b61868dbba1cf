// One unit from registration to handover, through the screens alone, in a database that starts with only an admin.
// Each test is one step, and continues from the state that the previous one left.
import { getStageRange, ROLE_NAMES, STAGE_NAMES, STAGES } from '@cellhaul/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPdfFile, JPEG_FILE } from '../server/__tests__/support/files.js';
import { readPdfPages } from './support/pdf.js';
import { startPreview } from './support/preview.js';

const SERIAL = 'BX-0001';
const SITE = { name: 'Bramford Storage', region: 'Suffolk' };
const CERTIFICATE_NAME = 'UN 38.3 Prüfbericht.pdf';
const INVITED_ROLES = ['warehouse', 'operations', 'engineer', 'manager'];
const READINGS_BY_UNIT_SYMBOL = {
  '%': '88,5',
  mm: '2',
  'N·m': '210',
  Ω: '0.04',
  MΩ: '550',
  V: '1331',
  mV: '12',
  kWh: '4987',
};
const STEP_TIMEOUT_MS = 60_000;

const pagesByRole = {};
let preview;
let adminClient;

const getEmail = (role) => `${role}@example.com`;
const getUserName = (role) => `${ROLE_NAMES[role]} 1`;

beforeAll(async () => {
  preview = await startPreview();
  // This client only reads, for the assertions.
  adminClient = await preview.server.createClient('admin', { email: getEmail('admin') });
});

afterAll(() => preview?.close());

async function getUnit() {
  const { body } = await adminClient.get(`/units/lookup?code=${SERIAL}`);
  return (await adminClient.get(`/units/${body.id}`)).body;
}

/** The last match is in the sheet, if one is open. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).last();
}

function pressButton(scope, name) {
  return getButton(scope, name).click();
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

async function chooseFile(button, { name, bytes }, mimeType) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({ name, mimeType, buffer: bytes });
}

async function signIn(role) {
  const page = await preview.openPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await fillFields(page, { 'E-mail address': getEmail(role) });
  await pressButton(page, 'Send code');
  await waitForText(page, 'Check your e-mail');

  const { text } = preview.server.mailer.messages.findLast(({ to }) => to === getEmail(role));
  await fillFields(page, { 'Six-digit code': text.match(/\d{6}/)[0] });
  await page.getByRole('tablist').waitFor();
  pagesByRole[role] = page;
}

/** Each step ends with at most one screen above the tabs. */
async function openTab(role, name) {
  const page = pagesByRole[role];
  if (await getButton(page, 'Back').isVisible()) await pressButton(page, 'Back');
  await page.getByRole('tab', { name }).click();
  return page;
}

async function openUnit(role) {
  const page = await openTab(role, 'Scan');
  await fillFields(page, { 'Simulate a scan': SERIAL });
  await page.keyboard.press('Enter');
  await waitForText(page, 'Specifications');
  return page;
}

async function completeItem(page, { text, photoRequired, measurement }) {
  const card = page.getByTestId('checklist-item').filter({ hasText: text });
  if (photoRequired) {
    await chooseFile(getButton(card, 'Take photo'), JPEG_FILE, 'image/jpeg');
    await getButton(card, 'Photo 1 of 1').waitFor();
  }
  if (!measurement) return card.getByRole('checkbox').click();

  await pressButton(card, 'Add reading');
  await fillFields(page, { Reading: READINGS_BY_UNIT_SYMBOL[measurement.unitSymbol] });
  await pressButton(page, 'Save reading');
}

function waitForStage(stage) {
  return expect.poll(async () => (await getUnit()).stage, { timeout: STEP_TIMEOUT_MS }).toBe(stage);
}

/** From the unit detail, follows each blocked advance to its checklist, completes that and advances. */
async function advanceThroughStages(page, stages) {
  for (const stage of stages) {
    const { body } = await adminClient.get(`/checklist-template-items?stage=${(await getUnit()).stage}`);
    await pressButton(page, `Advance to ${STAGE_NAMES[stage]}`);
    for (const item of body.items) await completeItem(page, item);
    await pressButton(page, `Advance to ${STAGE_NAMES[stage]}`);
    await pressButton(page, 'Advance stage');
    await waitForText(page, 'Specifications');
    await waitForStage(stage);
  }
}

test('the admin signs in with the mailed code and invites the other roles, who sign in too', async () => {
  await signIn('admin');
  const page = pagesByRole.admin;
  for (const role of INVITED_ROLES) {
    await pressButton(page, /^Invite your team/);
    await fillFields(page, { Name: getUserName(role), 'E-mail address': getEmail(role) });
    await page.getByRole('combobox', { name: 'Role' }).selectOption(role);
    await pressButton(page, 'Send invitation');
    await waitForText(page, 'Set up your project');
  }
  await Promise.all(INVITED_ROLES.map(signIn));

  const { items: users } = (await adminClient.get('/users')).body;
  expect(users.map(({ role }) => role).sort()).toEqual(['admin', ...INVITED_ROLES].sort());
});

test('operations adds a site', async () => {
  const page = await openTab('operations', 'Sites');
  await pressButton(page, 'New site');
  await fillFields(page, { 'Site name': SITE.name, Region: SITE.region });
  await pressButton(page, 'Create site');
  await getButton(page, 'Edit site').waitFor();

  expect((await adminClient.get('/sites')).body.items).toMatchObject([SITE]);
});

test('the warehouse registers the unit and packs it', async () => {
  const page = await openTab('warehouse', 'Units');
  await pressButton(page, 'Register unit');
  await fillFields(page, { 'Serial number': SERIAL, Model: 'GridBlock 5000', Capacity: '5015', Power: '2500' });
  await pressButton(page, 'Manufacture date');
  await page.getByLabel('Choose a date').fill('2026-03-01');
  await pressButton(page, 'Site');
  await page.getByRole('radio', { name: SITE.name }).click();
  await pressButton(page, 'Register unit');
  await waitForText(page, 'Specifications');

  await advanceThroughStages(page, ['Packed']);

  expect(await getUnit()).toMatchObject({ siteName: SITE.name, manufactureDate: '2026-03-01' });
});

test('operations ships the unit to the port', async () => {
  const page = await openTab('operations', 'Shipments');
  await pressButton(page, 'New shipment');
  await fillFields(page, { Reference: 'SEA-0001', Origin: 'Ningde', Destination: 'Felixstowe' });
  await pressButton(page, 'Create shipment');
  await pressButton(page, 'Add units');
  await page.getByRole('checkbox', { name: SERIAL }).click();
  await pressButton(page, 'Add 1 unit');
  for (const statusName of ['In transit', 'At port', 'Delivered']) {
    await pressButton(page, 'Change status');
    await pressButton(page.getByRole('dialog'), statusName);
    await pressButton(page, `Set to ${statusName}`);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  expect(await getUnit()).toMatchObject({ stage: 'PortArrived', shipments: [{ status: 'Delivered' }] });
});

test('the warehouse stores and dispatches the unit, and operations assigns the engineer', async () => {
  await advanceThroughStages(await openUnit('warehouse'), ['WarehouseStored', 'Dispatched']);

  const page = await openUnit('operations');
  await pressButton(page, /dispatched without an engineer/);
  await page.getByRole('radio', { name: getUserName('engineer') }).click();
  await getButton(page, new RegExp(getUserName('engineer'))).waitFor();

  expect((await getUnit()).assignedEngineerName).toBe(getUserName('engineer'));
});

test.each(getStageRange('PreInstallation', 'Commissioning'))('the engineer advances the unit to %s', async (stage) => {
  const page = await openTab('engineer', 'Home');
  await pressButton(page, new RegExp(`^${SERIAL}`));

  await advanceThroughStages(page, [stage]);

  expect((await getUnit()).stageEvents.at(-1)).toMatchObject({ toStage: stage, byUserName: getUserName('engineer') });
});

test('the engineer uploads a certificate', async () => {
  const page = pagesByRole.engineer;
  await pressButton(page, 'Upload');
  await chooseFile(getButton(page, 'Choose file'), { ...createPdfFile(), name: CERTIFICATE_NAME }, 'application/pdf');
  await waitForText(page, /^Pending$/);

  expect((await getUnit()).documents).toMatchObject([{ type: 'Certificate', fileName: CERTIFICATE_NAME }]);
});

test('the engineer commissions the unit, but cannot put it into operation', async () => {
  const page = pagesByRole.engineer;
  const { items } = (await adminClient.get('/checklist-template-items?stage=Commissioning')).body;
  await pressButton(page, 'Checklist');
  for (const item of items) await completeItem(page, item);

  const listTickedEntries = async () =>
    (await getUnit()).checklistEntries.filter(({ stage, done }) => stage === 'Commissioning' && done);
  await expect.poll(listTickedEntries, { timeout: STEP_TIMEOUT_MS }).toHaveLength(items.length);
  expect(await getButton(page, /^Advance/).count()).toBe(0);
});

test('the manager verifies the certificate, puts the unit into operation and generates the handover', async () => {
  const page = await openUnit('manager');
  await pressButton(page, 'Handover');
  await pressButton(page, 'Review the pending certificate');
  await pressButton(page, 'Verify');
  await waitForText(page, /^Verified by/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Advance to Active Operation');
  await pressButton(page, 'Advance stage');
  await waitForStage('ActiveOperation');
  await pressButton(page, 'Handover');
  await page.getByTitle('PDF').waitFor();

  const { documents, stageEvents } = await getUnit();
  expect(documents[0]).toMatchObject({ type: 'Handover', isDraft: false, isOutdated: false });
  expect(stageEvents.map(({ toStage }) => toStage)).toEqual(STAGES);
});

test('the stored PDF has the unit, its site, stages, people, commissioning record and documents', async () => {
  const { documents, checklistEntries } = await getUnit();
  const pages = await readPdfPages((await adminClient.get(documents[0].fileUrl)).body);
  const text = pages
    .map((page) => page.text)
    .join(' ')
    .replace(/\s+/g, ' ');

  const expectedTexts = [
    ...[SERIAL, 'GridBlock 5000', '5,015 kWh', '2,500 kW', 'LFP', '1 March 2026', SITE.name, SITE.region],
    ...Object.values(STAGE_NAMES),
    ...INVITED_ROLES.map(getUserName),
    ...checklistEntries.filter(({ stage }) => stage === 'Commissioning').map(({ item }) => item.text),
    ...['12 mV', '4,987 kWh', '88.5', CERTIFICATE_NAME],
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  expect(text).not.toMatch(/draft|undefined|null/i);
  expect(pages.flatMap(({ images }) => images).length).toBeGreaterThan(0);
});
