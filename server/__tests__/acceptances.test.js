// Tests signing and listing site acceptances through the API.
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createHandoverFixtures, SIGNATORIES } from './support/handoverFixtures.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager');
const fixtures = createHandoverFixtures(managerClient);
await fixtures.retireItemsBefore('Commissioning');
const { createHandover, postAcceptance } = fixtures;
const site = await fixtures.createSite();
const firstUnit = await fixtures.createCommissionedUnit({ serial: 'BX-0001', siteId: site.id });
const secondUnit = await fixtures.createCommissionedUnit({ serial: 'BX-0002', siteId: site.id });
const firstHandover = await createHandover(firstUnit);

async function listAcceptances(query = '') {
  const { body } = await managerClient.get(`/sites/${site.id}/acceptances${query}`);
  return body;
}

test("records the names, signatures, time and each unit's handover checksum", async () => {
  const secondHandover = await createHandover(secondUnit);

  const response = await postAcceptance(site, [secondHandover, firstHandover]);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    ...SIGNATORIES,
    siteId: site.id,
    byUserId: managerClient.user.id,
    signedAt: expect.stringMatching(/^\d{4}-.*Z$/),
    handovers: [
      { unitId: firstUnit.id, serial: 'BX-0001', documentId: firstHandover.id, sha256: firstHandover.sha256 },
      { unitId: secondUnit.id, serial: 'BX-0002', documentId: secondHandover.id, sha256: secondHandover.sha256 },
    ],
  });
});

test("adds the acceptance to the unit's audit trail", async () => {
  const { body: acceptance } = await postAcceptance(site, [firstHandover]);

  const { body } = await managerClient.get(`/units/${firstUnit.id}/audit-records`);

  expect(body.items[0]).toMatchObject({ action: 'acceptance.sign', recordId: acceptance.id });
});

test('lists acceptances newest first, in pages', async () => {
  const { body: olderAcceptance } = await postAcceptance(site, [firstHandover]);
  const { body: newerAcceptance } = await postAcceptance(site, [firstHandover]);

  const firstPage = await listAcceptances('?limit=1');
  const secondPage = await listAcceptances(`?limit=1&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items]).toEqual([newerAcceptance, olderAcceptance]);
});

test.each([
  ['BX-0002: Handover outdated', () => fixtures.createDefect(secondUnit, { isBlocking: false })],
  ['BX-0002: Handover rejected', (handover) => fixtures.rejectDocument(handover)],
  ["BX-0002: This isn't its latest handover", () => createHandover(secondUnit)],
])('refuses every unit with "%s"', async (message, applyChange) => {
  const secondHandover = await createHandover(secondUnit);
  await applyChange(secondHandover);
  const acceptances = await listAcceptances();

  const response = await postAcceptance(site, [firstHandover, secondHandover]);

  expect(response.body).toEqual({ code: 'ACCEPTANCE_REFUSED', message, details: { unitIds: [secondUnit.id] } });
  expect(await listAcceptances()).toEqual(acceptances);
});

test('refuses a draft', async () => {
  const draft = await createHandover(await fixtures.createCertifiedUnit({ serial: 'BX-0003', siteId: site.id }));

  expect((await postAcceptance(site, [draft])).body.message).toBe('BX-0003: Handover is a draft');
});

test("refuses another site's unit", async () => {
  const response = await postAcceptance(await fixtures.createSite(), [firstHandover]);

  expect(response).toMatchObject({ status: 409, body: { message: "A listed unit isn't at this site" } });
});

test('names the signature that is missing', async () => {
  const response = await postAcceptance(site, [firstHandover], { clientSignature: undefined });

  expect(response.body.details.fields).toEqual({ clientSignature: 'Sign in the box' });
});

test('stores one of two concurrent acceptances with the same id', async () => {
  const id = randomUUID();

  const responses = await Promise.all([1, 2].map(() => postAcceptance(site, [firstHandover], { id })));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('keeps the site name that was signed for', async () => {
  const { body: acceptance } = await postAcceptance(site, [firstHandover]);

  await managerClient.patch(`/sites/${site.id}`, { name: 'Renamed site' });

  expect((await listAcceptances()).items[0]).toEqual(acceptance);
});

test.each([
  "UPDATE acceptances SET client_name = ''",
  'DELETE FROM acceptance_handovers',
  'UPDATE handovers SET is_draft = false',
])('the database refuses %s', async (statement) => {
  await expect(server.pool.query(statement)).rejects.toThrow('append-only');
});
