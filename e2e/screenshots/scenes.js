// Every screen and sheet: who opens it, at which path of the demo data, and the presses that lead to it.
import { ACCEPTANCE_RECORDS, EXAMPLE_RECORDS } from '../../dev/demo/names.js';

// Longer than the time for which a new sheet ignores presses.
const PRESS_INTERVAL_MS = 400;

function pressButtons(...names) {
  return async (page) => {
    for (const name of names) {
      await page.getByRole('button', { name }).filter({ visible: true }).last().click();
      await page.waitForTimeout(PRESS_INTERVAL_MS);
    }
  };
}

function scanCodes(...codes) {
  return async (page) => {
    for (const code of codes) {
      await page.getByLabel('Type a serial number').fill(code);
      await page.keyboard.press('Enter');
    }
  };
}

async function requestSignInCode(page) {
  await page.getByLabel('E-mail address').fill('engineer2@cellhaul.test');
  await page.keyboard.press('Enter');
}

async function choosePackingList(page) {
  const rows = [
    'S/N;Model;Energy (kWh);Power (kW);Cell type;Built',
    'PL-0001;GridBlock 5000;5015;2500;LFP;2026-03-04',
    'PL-0002;GridBlock 5000;5015;2500;LFP;03/04/2026',
    'P3;GridBlock 5000;5015;2500;LFP;2026-03-04',
  ];
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButtons('Choose file')(page)]);
  await fileChooser.setFiles({ name: 'Packing list.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await page.getByText('Columns').waitFor();
}

/** The user replaces a note that the user of `client` has written for the last item of the unit's stage. */
function replaceNote(client, { id: unitId, stage }) {
  return async (page) => {
    const { items } = (await client.get(`/checklist-template-items?stage=${stage}`)).body;
    await client.put('/checklist-entries', { unitId, itemId: items.at(-1).id, note: 'Wait for the new cable.' });
    await pressButtons('Note, photo and more', /(Add|Edit) note/)(page);
    await page.getByRole('textbox', { name: 'Note' }).fill('The cable has arrived, and goes in tomorrow.');
    await pressButtons('Save')(page);
  };
}

function workOffline(serial) {
  return async (page) => {
    await page.getByRole('tab', { name: 'Scan' }).click();
    await scanCodes(serial)(page);
    await pressButtons(/^Checklist$/)(page);
    await page.context().setOffline(true);
    for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
    await pressButtons(/^Done$/, 'Back')(page);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await pressButtons('Unsent work')(page);
  };
}

/** `client` is signed in as an admin. A scene is `[name, login, path, prepare?]`. */
export async function listScenes(client) {
  const getBody = async (path) => (await client.get(path)).body;
  const getUnit = async (serial) => getBody(`/units/${(await getBody(`/units/lookup?code=${serial}`)).id}`);
  const getShipment = async (reference) => (await getBody(`/shipments?search=${reference}`)).items[0];

  const installingUnit = await getUnit(ACCEPTANCE_RECORDS.missingPhotoSerial);
  const blockedUnit = await getUnit(EXAMPLE_RECORDS.blockedSerial);
  const uncertifiedUnit = await getUnit(ACCEPTANCE_RECORDS.pendingCertificateSerial);
  const operatingUnit = await getUnit(EXAMPLE_RECORDS.handedOverSerial);
  const planned = `/shipments/${(await getShipment(ACCEPTANCE_RECORDS.plannedShipmentReference)).id}`;
  const tracked = `/shipments/${(await getShipment(ACCEPTANCE_RECORDS.trackedShipmentReference)).id}`;
  const [installing, blocked, uncertified, operating] = [
    installingUnit,
    blockedUnit,
    uncertifiedUnit,
    operatingUnit,
  ].map(({ id }) => `/units/${id}`);
  const getDocumentId = (unit, documentType) => unit.documents.find(({ type }) => type === documentType).id;
  const { units: trackedUnits } = await getBody(tracked);
  const site = `/sites/${operatingUnit.siteId}`;

  return [
    ['sign-in', null, '/'],
    ['sign-in-code', null, '/', requestSignInCode],
    ['home', 'admin', '/'],
    ['assignments', 'engineer', '/'],
    ['units', 'admin', '/units'],
    ['stage-filter', 'admin', '/units', pressButtons('All stages')],
    ['register-unit', 'warehouse', '/units/new'],
    ['register-unit-errors', 'warehouse', '/units/new', pressButtons('Register unit')],
    ['unit', 'admin', installing],
    ['unit-blocked', 'engineer', blocked],
    ['unit-operating', 'engineer', operating],
    ['unit-menu', 'admin', installing, pressButtons('More actions')],
    ['unit-revert', 'admin', installing, pressButtons('More actions', 'Step back')],
    ['unit-assign', 'admin', installing, pressButtons('Assign')],
    ['unit-edit', 'admin', `${installing}/edit`],
    ['unit-changes', 'admin', `${blocked}/changes`],
    ['checklist', 'engineer', `${blocked}/checklist`],
    ['checklist-blocked', 'engineer', installing, pressButtons('Advance to')],
    ['checklist-menu', 'engineer', `${blocked}/checklist`, pressButtons('Note, photo and more')],
    ['checklist-reading', 'engineer', `${blocked}/checklist`, pressButtons('Retest')],
    ['checklist-notes', 'engineer', `${blocked}/checklist`, replaceNote(client, blockedUnit)],
    ['photo', 'engineer', `${installing}/checklist`, pressButtons('Photo 1 of')],
    ['defect-report', 'engineer', `${blocked}/checklist`, pressButtons('Report defect')],
    ['defect', 'admin', `${blocked}/defects/${blockedUnit.defects[0].id}`],
    ['document-upload', 'engineer', installing, pressButtons(/^Upload$/)],
    ['document', 'admin', `${uncertified}/documents/${getDocumentId(uncertifiedUnit, 'Certificate')}`],
    ['handover-refused', 'admin', uncertified, pressButtons(/^Handover$/)],
    ['handover', 'admin', `${operating}/documents/${getDocumentId(operatingUnit, 'Handover')}`],
    ['scan', 'warehouse', '/scan'],
    ['scan-unknown', 'warehouse', '/scan', scanCodes('BX-0001')],
    ['shipments', 'admin', '/shipments'],
    ['shipment', 'operations', tracked],
    ['shipment-planned', 'warehouse', planned],
    ['shipment-status', 'warehouse', planned, pressButtons('Change status', 'In transit')],
    ['shipment-add-units', 'warehouse', planned, pressButtons('Add units')],
    ['shipment-tracker', 'operations', tracked, pressButtons("Carrier's tracker", /(Create|Replace) tracking code/)],
    ['shipment-new', 'operations', '/shipments/new'],
    ['checkpoint', 'operations', `${tracked}/checkpoint`],
    ['sites', 'admin', '/sites'],
    ['sites-map', 'admin', '/sites', pressButtons('Show map')],
    ['site', 'admin', site],
    ['site-edit', 'admin', `${site}/edit`],
    ['site-handover', 'admin', `${site}/handover`],
    ['site-acceptance', 'admin', `${site}/acceptance`],
    ['signature', 'admin', `${site}/acceptance`, pressButtons("Manager's signature")],
    ['units-menu', 'admin', '/units', pressButtons('More actions')],
    ['units-select', 'admin', '/units', pressButtons('More actions', 'Select units', 'Select all')],
    ['bulk-actions', 'admin', planned, pressButtons('Bulk actions')],
    ['bulk-ticks', 'admin', planned, pressButtons('Bulk actions', 'Tick items')],
    ['bulk-shipments', 'admin', planned, pressButtons('Bulk actions', 'Add to shipment')],
    ['bulk-refusals', 'admin', tracked, pressButtons('Bulk actions', 'Add to shipment', /^SH-/, /^GB/, 'Back')],
    [
      'receive',
      'warehouse',
      `${tracked}/receive`,
      scanCodes(trackedUnits[0].serial, 'ZZ-9999', trackedUnits[1].serial),
    ],
    [
      'receipt',
      'warehouse',
      `${tracked}/receive`,
      (page) => scanCodes(trackedUnits[0].serial, 'ZZ-9999')(page).then(() => pressButtons('Finish')(page)),
    ],
    [
      'scan-registration',
      'warehouse',
      '/units/scan-registration',
      (page) => scanCodes('BX-0001', 'BX-0002')(page).then(() => pressButtons('Finish')(page)),
    ],
    ['import', 'warehouse', '/units/import'],
    ['import-preview', 'warehouse', '/units/import', choosePackingList],
    ['attention-documents', 'admin', '/attention/pendingDocuments'],
    ['attention-units', 'admin', '/attention/overdueUnits'],
    ['day-limits', 'admin', '/day-limits'],
    ['queue-pending', 'engineer', '/', workOffline(installingUnit.serial)],
    ['profile', 'admin', '/profile'],
    ['queue', 'engineer', '/queue'],
    ['users', 'admin', '/users'],
    ['user', 'admin', `/users/${installingUnit.assignedEngineerId}`],
    ['user-deactivate', 'admin', `/users/${installingUnit.assignedEngineerId}`, pressButtons('Deactivate user')],
    ['user-invite', 'admin', '/users/new'],
    ['templates', 'admin', '/templates'],
    ['template-item', 'admin', `/templates/${blockedUnit.defects[0].itemId}`],
  ].map(([name, login, path, prepare]) => ({ name, login, path, prepare }));
}
