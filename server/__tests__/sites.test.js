// Tests creating, editing and listing sites, and their unit counts.
import { fillStageCounts } from '@cellhaul/domain';
import { expect, test } from 'vitest';
import { expectApiError, getIds } from './support/assertions.js';
import { listAllItems } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const { server, operationsClient, engineerClient, archiveUnit, createSite, seedUnit, seedUnits } =
  await createTestContext();

test('creates a site with a zero count for every stage', async () => {
  const fields = { name: '江苏储能电站', region: 'Jiangsu', latitude: 32.06, longitude: 118.8 };

  const response = await operationsClient.post('/sites', fields);

  expect(response).toMatchObject({ status: 201, body: { ...fields, unitCount: 0, stageCounts: fillStageCounts({}) } });
});

test.each([{ name: 'Renamed' }, { latitude: 0, longitude: 0 }, { latitude: null, longitude: null }])(
  'changes only %j',
  async (changes) => {
    const site = await createSite({ latitude: 52.07, longitude: 1.06 });

    const response = await operationsClient.patch(`/sites/${site.id}`, changes);

    expect(response.body).toEqual({ ...site, ...changes });
  },
);

test('keeps both of two concurrent edits to different fields', async () => {
  const path = `/sites/${(await createSite()).id}`;

  await Promise.all([
    operationsClient.patch(path, { name: 'Burwell' }),
    operationsClient.patch(path, { region: 'Fens' }),
  ]);

  expect((await operationsClient.get(path)).body).toMatchObject({ name: 'Burwell', region: 'Fens' });
});

test('returns 404 for an unknown site', async () => {
  expectApiError(await operationsClient.get(`/sites/${UNKNOWN_ID}`), 404, 'SITE_NOT_FOUND');
  expectApiError(await operationsClient.patch(`/sites/${UNKNOWN_ID}`, { name: 'Renamed' }), 404, 'SITE_NOT_FOUND');
});

test('lists by name without regard to case, with a repeated name across a page boundary', async () => {
  for (const name of ['Cowley', 'bramford', 'Axminster', 'bramford']) await createSite({ name, region: 'Sorted' });

  const sites = await listAllItems(operationsClient, '/sites', { search: 'sorted', limit: 2 });

  expect(sites.map(({ name }) => name)).toEqual(['Axminster', 'bramford', 'bramford', 'Cowley']);
});

test('searches names for a literal substring', async () => {
  const site = await createSite({ name: '100% Storage' });
  await createSite({ name: '1000 Storage' });

  expect(getIds(await listAllItems(operationsClient, '/sites', { search: '0% STOR' }))).toEqual([site.id]);
});

test('counts the units of each stage, without archived ones', async () => {
  const { id: siteId } = await createSite();
  await seedUnits(2, { siteId, stage: 'Packed' });
  await seedUnit({ siteId, stage: 'Commissioning' });
  await archiveUnit(await seedUnit({ siteId }));

  const { body } = await operationsClient.get(`/sites/${siteId}`);

  expect(body).toMatchObject({ unitCount: 3, stageCounts: fillStageCounts({ Packed: 2, Commissioning: 1 }) });
});

test("lists only an engineer's sites, and counts 3 when 3 of 10 units are assigned", async () => {
  const client = await server.createClient('engineer');
  const { id: siteId } = await createSite();
  await seedUnits(3, { siteId, engineerId: client.user.id });
  await seedUnits(7, { siteId, stage: 'Packed' });
  await seedUnit({ siteId: (await createSite()).id });
  const expectedSite = { id: siteId, unitCount: 3, stageCounts: fillStageCounts({ FactoryRegistered: 3 }) };

  expect(await listAllItems(client, '/sites')).toMatchObject([expectedSite]);
  expect(await listAllItems(client, '/sites', { search: 'Suffolk' })).toMatchObject([expectedSite]);
  expect((await client.get(`/sites/${siteId}`)).body).toMatchObject(expectedSite);
});

test('returns 403 to an engineer without a unit at the site', async () => {
  const { id: siteId } = await createSite();
  await seedUnit({ siteId });

  expectApiError(await engineerClient.get(`/sites/${siteId}`), 403, 'SITE_NOT_ASSIGNED');
});
