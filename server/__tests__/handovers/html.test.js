// Tests what the HTML of a handover holds.
import { afterAll, describe, expect, test } from 'vitest';
import { createPdfFile } from '../support/files.js';
import { createHandoverFixtures } from '../support/handoverFixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager', { name: 'Manager' });
const fixtures = createHandoverFixtures(managerClient);
const { createCertifiedUnit, createCommissionedUnit, createDefect, findTemplateItem, getHandover, updateEntry } =
  fixtures;
const commissioningItem = await findTemplateItem('Commissioning');
const insulationItem = await findTemplateItem('DcInstallation', 'insulation resistance');
const customsItem = await findTemplateItem('PortArrived', 'Customs');

async function getHandoverText(unit) {
  const { html } = await getHandover(unit);
  return html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('a final handover', async () => {
  const site = await fixtures.createSite({ name: 'Bramford', latitude: 52.0712, longitude: -1.0634 });
  const unit = await createCommissionedUnit({ siteId: site.id, sitePosition: 'Pad 7' });
  const text = await getHandoverText(unit);

  test.each([
    [
      'specifications',
      'Model GridBlock 5000 Capacity 5,015 kWh Power 2,500 kW Chemistry LFP Manufactured 1 March 2026',
    ],
    ['site', 'Name Bramford Region Suffolk Position on site Pad 7 Site coordinates 52.07120° N, 1.06340° W'],
    ['timeline', /Civil Installation \d+ \w+ \d{4}, \d\d:\d\d UTC Manager 6 of 6/],
    ['documents', `${unit.certificate.sha256} Verified Manager`],
  ])('prints the %s', (_sectionName, expectedText) => {
    expect(text).toMatch(expectedText);
  });

  test('prints a reading without limits as Recorded', () => {
    expect(text).toContain('none set 50 kWh Recorded');
  });

  test('has no draft mark', () => {
    expect(text).not.toMatch(/draft/i);
  });
});

test('lists the defects, readings and checks that keep it a draft', async () => {
  const unit = await createCertifiedUnit();
  await createDefect(unit, { description: 'Cut cable' });
  await updateEntry(unit, insulationItem, { measuredValue: 0.99999 });

  const [openSection] = (await getHandoverText(unit)).match(/Open before this handover is final.*?Specifications/);

  expect(openSection).toContain('Blocking defect D1 Cut cable Open');
  expect(openSection).toContain('0.99999 MΩ DC Installation · Limits: min. 1 MΩ Fail');
  expect(openSection).toContain(`Check 1 ${commissioningItem.text}`);
});

test('prints every reading with the limits that applied to it', async () => {
  const item = await findTemplateItem('Commissioning', 'Round-trip efficiency');
  const unit = await createCertifiedUnit();
  await updateEntry(unit, item, { measuredValue: 101, at: '2026-03-01T09:30:00+01:00' });
  await managerClient.patch(`/checklist-template-items/${item.id}`, { measurement: { unitSymbol: '%', maximum: 105 } });
  await updateEntry(unit, item, { measuredValue: 0 });

  expect(await getHandoverText(unit)).toContain(
    '0 to 100 % 101 % Superseded Fail Manager 1 Mar 2026, 08:30 UTC max. 105 % 0 % Retest Pass Manager',
  );
});

test('keeps the readings of a checklist that was reset as superseded', async () => {
  const unit = await createCertifiedUnit({ stage: 'ActiveOperation' });
  await managerClient.post(`/units/${unit.id}/revert`, { fromStage: unit.stage, note: 'Redo', resetChecklist: true });

  expect(await getHandoverText(unit)).toMatch(/checklist reset [^·]+ none set 50 kWh Superseded Recorded/);
});

test('prints each note with its own author and time, under a check and under a reading', async () => {
  const otherFixtures = createHandoverFixtures(await server.createClient('manager', { name: 'Inspector' }));
  const unit = await createCertifiedUnit();
  await updateEntry(unit, commissioningItem, { done: true, note: 'Both trip', at: '2026-03-01T08:00:00Z' });
  await otherFixtures.updateEntry(unit, commissioningItem, { note: 'Witnessed', at: '2026-03-01T09:00:00Z' });
  await otherFixtures.updateEntry(unit, insulationItem, { note: 'Dry weather', at: '2026-03-01T10:00:00Z' });

  const text = await getHandoverText(unit);

  expect(text).toContain(
    'Both trip Earlier note by Manager, 1 Mar 2026, 08:00 UTC Witnessed Note by Inspector, 1 Mar 2026, 09:00',
  );
  expect(text).toContain('Dry weather Note by Inspector, 1 Mar 2026, 10:00 UTC');
});

test('prints a not-applicable item with its reason', async () => {
  const unit = await createCertifiedUnit({ stage: 'PortArrived' });
  await updateEntry(unit, customsItem, { notApplicableReason: 'Delivered by road' });
  await fixtures.advanceToStage(unit, 'Commissioning');

  expect(await getHandoverText(unit)).toMatch(
    /port release received Port Arrived N\/A Manager .*? Reason: Delivered by road/,
  );
});

test('separates the punch list from the blocking defects', async () => {
  const unit = await createCommissionedUnit();
  const defect = await createDefect(unit, { description: 'Cut cable' });
  await createDefect(unit, { description: 'Scratched door', isBlocking: false });
  await managerClient.post(`/defects/${defect.id}/resolve`, { note: 'Cable replaced' });
  await managerClient.post(`/defects/${defect.id}/close`);

  expect(await getHandoverText(unit)).toMatch(
    /D1 Cut cable Closed .* Cable replaced Resolved by Manager.* Punch list .* D2 Scratched door Open/,
  );
});

test("repeats a long table's column names, but not its heading", async () => {
  const unit = await createCertifiedUnit();

  const text = await getHandoverText(unit);

  expect(text.match(/Readings, all stages|Measurement Limits/g)).toEqual([
    'Readings, all stages',
    'Measurement Limits',
    'Measurement Limits',
  ]);
});

test('omits a retired item that was never completed', async () => {
  const { body: item } = await managerClient.post('/checklist-template-items', {
    stage: 'Commissioning',
    text: 'Noise test',
  });
  const unit = await createCertifiedUnit();
  await updateEntry(unit, item, { note: 'Meter not on site' });
  await managerClient.post(`/checklist-template-items/${item.id}/retire`);

  expect(await getHandoverText(unit)).not.toContain('Noise test');
});

test('inlines 3 photos as data URIs, and refers to no file or URL', async () => {
  const unit = await createCertifiedUnit();
  for (let count = 0; count < 3; count += 1) await fixtures.addPhoto(unit, commissioningItem);

  const { html } = await getHandover(unit);

  expect(html.match(/ src="[^,"]*,.{4}/g)).toEqual(Array(3).fill(' src="data:image/jpeg;base64,/9j/'));
  expect(html).not.toMatch(/:\/\/|href=|url\(|@import|src="(?!data:)/);
});

test('escapes every value that a user has typed', async () => {
  const markup = '"></style><script>';
  const markupFixtures = createHandoverFixtures(await server.createClient('manager', { name: markup }));
  const itemFields = { stage: 'Commissioning', text: markup, measurement: { unitSymbol: markup, minimum: 1 } };
  const { body: item } = await managerClient.post('/checklist-template-items', itemFields);
  const site = await fixtures.createSite({ name: markup, region: markup });
  const unit = await markupFixtures.createCertifiedUnit({
    siteId: site.id,
    model: markup,
    chemistry: markup,
    sitePosition: markup,
  });
  await markupFixtures.updateEntry(unit, item, { note: markup, measuredValue: 0 });
  await markupFixtures.addPhoto(unit, item);
  await markupFixtures.createDefect(unit, { description: markup, itemId: item.id });
  await markupFixtures.createDocument(unit, { status: 'Rejected', file: createPdfFile('<script>.pdf') });

  const { html } = await markupFixtures.getHandover(unit);

  expect(html).toContain('&quot;&gt;&lt;/style&gt;&lt;script&gt;');
  expect(html).not.toContain('<script');
});
