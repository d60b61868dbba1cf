// Tests the readiness of a site's units through the API.
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { expectFieldError } from '../support/assertions.js';
import { createPdfFile } from '../support/files.js';
import { createHandoverFixtures } from '../support/handoverFixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager');
const fixtures = createHandoverFixtures(managerClient);
await fixtures.retireItemsBefore('DcInstallation');
const { createCommissionedUnit, createHandover, createSite, createUnit } = fixtures;

async function listReadiness(site, query = '') {
  const { body } = await managerClient.get(`/sites/${site.id}/readiness${query}`);
  return body;
}

test('names the problem of each unit, and whether a handover can be generated', async () => {
  const site = await createSite();
  const fields = { siteId: site.id };
  await createUnit(fields);
  await createUnit({ ...fields, stage: 'Commissioning' });
  await createCommissionedUnit(fields);
  const handover = await createHandover(await createCommissionedUnit(fields));

  expect((await listReadiness(site)).items).toMatchObject([
    { isReady: false, problem: 'stageNotReached', canGenerate: false },
    { isReady: false, problem: 'certificateMissing', canGenerate: false },
    { isReady: false, problem: 'handoverMissing', canGenerate: true, handover: null, draftReasons: null },
    { isReady: true, problem: null, canGenerate: true, handover, isAccepted: false },
  ]);
});

test('counts what would keep a new handover a draft', async () => {
  const site = await createSite();
  const unit = await fixtures.createCertifiedUnit({ siteId: site.id });
  await fixtures.createDefect(unit);
  await fixtures.updateEntry(unit, await fixtures.findTemplateItem('DcInstallation', 'insulation'), {
    measuredValue: 0.8,
  });
  await createHandover(unit);

  const [row] = (await listReadiness(site)).items;

  expect(row.problem).toBe('handoverDraft');
  expect(row.draftReasons).toEqual({ openItemCount: 9, failedReadingCount: 1, blockingDefectCount: 1 });
});

test('counts an acceptance only while its handover is current', async () => {
  const site = await createSite();
  const unit = await createCommissionedUnit({ siteId: site.id });

  await fixtures.postAcceptance(site, [await createHandover(unit)]);
  expect((await listReadiness(site)).items).toMatchObject([{ problem: null, isAccepted: true }]);

  await fixtures.createDefect(unit, { isBlocking: false });
  expect((await listReadiness(site)).items).toMatchObject([{ problem: 'handoverOutdated', isAccepted: false }]);

  await createHandover(unit);
  expect((await listReadiness(site)).items).toMatchObject([{ problem: null, isAccepted: false }]);
});

test("pages by serial through the site's units that are not archived", async () => {
  const site = await createSite();
  for (const serial of ['PAGE-3', 'page-1', 'PAGE-2']) await createUnit({ serial, siteId: site.id });
  const archivedUnit = await createUnit({ siteId: site.id });
  await managerClient.post(`/units/${archivedUnit.id}/archive`, { reason: 'Scrapped' });

  const firstPage = await listReadiness(site, '?limit=2');
  const lastPage = await listReadiness(site, `?limit=2&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ serial: 'page-1' }, { serial: 'PAGE-2' }]);
  expect(lastPage).toMatchObject({ items: [{ serial: 'PAGE-3' }], nextCursor: null });
});

test.each(['readiness', 'acceptances', 'package'])('returns 404 for the %s of an unknown site', async (resource) => {
  expect((await managerClient.get(`/sites/${randomUUID()}/${resource}`)).body.code).toBe('SITE_NOT_FOUND');
});

test('a failed reading at ActiveOperation outdates the handover and prevents its acceptance', async () => {
  const site = await createSite();
  const unit = await createCommissionedUnit({ siteId: site.id });
  const handover = await createHandover(unit);
  const itemFields = { stage: 'ActiveOperation', text: 'Insulation', measurement: { unitSymbol: 'MΩ', minimum: 1 } };
  const { body: item } = await managerClient.post('/checklist-template-items', itemFields);

  await fixtures.updateEntry(unit, item, { measuredValue: 0.8 });

  expect((await listReadiness(site)).items).toMatchObject([{ isReady: false, problem: 'handoverOutdated' }]);
  expect((await fixtures.postAcceptance(site, [handover])).body.code).toBe('ACCEPTANCE_REFUSED');
});

test('an upload cannot replace a rejected handover', async () => {
  const unit = await createCommissionedUnit();
  const handover = await fixtures.rejectDocument(await createHandover(unit));
  const fields = { type: 'Other', file: createPdfFile(), replacesDocumentId: handover.id };

  expectFieldError(await managerClient.upload(`/units/${unit.id}/documents`, fields), 'replacesDocumentId');
});
