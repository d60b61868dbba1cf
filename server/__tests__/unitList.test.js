// Tests the list of units: order, search, filters, scope and pagination.
import { describe, expect, test } from 'vitest';
import { expectFieldError, getIds } from './support/assertions.js';
import { listAllItems } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const { server, managerClient, engineerClient, archiveUnit, createSite, seedUnit, seedUnits } =
  await createTestContext();
const engineerId = engineerClient.user.id;
const otherEngineerId = (await server.createClient('engineer')).user.id;
const { id: siteId } = await createSite({ name: 'Harbour Road' });

await seedUnit({ serial: 'b-002', model: 'Cube 50%', siteId, engineerId });
await seedUnit({ serial: 'C-003', model: 'Cube_500', siteId, engineerId: otherEngineerId, stage: 'Packed' });
await seedUnit({ serial: 'A-001', model: 'Harbour Cube 500', stage: 'Packed' });
await seedUnit({ serial: 'D-004', model: "Harbour's A\\B", siteId, sitePosition: 'Row 7' });
await archiveUnit(await seedUnit({ serial: 'E-005', model: 'Cube 50%', siteId }));
const batchUnits = await seedUnits(201, { model: 'Batch' });

async function listSerials(client, query) {
  const units = await listAllItems(client, '/units', query);
  return units.map(({ serial }) => serial);
}

describe('search', () => {
  test.each([
    ['B-00', ['b-002']],
    ['CUBE', ['A-001', 'b-002', 'C-003']],
    ['our road', ['b-002', 'C-003', 'D-004']],
    ['row 7', ['D-004']],
    ['%', ['b-002']],
    ['_', ['C-003']],
    ['\\', ['D-004']],
    ["'", ['D-004']],
    ['absent', []],
  ])('%s matches %j', async (search, expectedSerials) => {
    expect(await listSerials(managerClient, { search })).toEqual(expectedSerials);
  });

  test.each([1, 2, 3])('merges model and site matches in serial order, once each, with limit %d', async (limit) => {
    expect(await listSerials(managerClient, { search: 'harbour', limit })).toEqual([
      'A-001',
      'b-002',
      'C-003',
      'D-004',
    ]);
  });

  test('finds a unit beyond the first page of the unfiltered list', async () => {
    const { serial } = batchUnits.at(-1);

    expect(await listSerials(managerClient, { search: serial })).toEqual([serial]);
  });

  test('ignores blank text', async () => {
    expect(await listSerials(managerClient, { search: ' ', stage: 'Packed' })).toEqual(['A-001', 'C-003']);
  });
});

describe('filters', () => {
  test.each([
    ['stage', { stage: 'Packed' }, ['A-001', 'C-003'], []],
    ['siteId', { siteId }, ['b-002', 'C-003', 'D-004'], ['b-002']],
    ['assignedEngineerId', { assignedEngineerId: otherEngineerId }, ['C-003'], []],
    ['archived', { archived: true }, ['E-005'], []],
    ['a model search', { search: 'cube' }, ['A-001', 'b-002', 'C-003'], ['b-002']],
    ['a site search with a stage', { search: 'road', stage: 'Packed' }, ['C-003'], []],
  ])('applies %s within the scope of the user', async (_description, query, managerSerials, engineerSerials) => {
    expect(await listSerials(managerClient, query)).toEqual(managerSerials);
    expect(await listSerials(engineerClient, query)).toEqual(engineerSerials);
  });

  test('lists only assigned units to an engineer', async () => {
    expect(await listAllItems(engineerClient, '/units')).toMatchObject([
      { serial: 'b-002', siteName: 'Harbour Road', assignedEngineerName: engineerClient.user.name },
    ]);
  });
});

describe('pagination', () => {
  test.each([
    ['', 50],
    ['?limit=200', 200],
  ])('GET /units%s returns %d units', async (query, expectedCount) => {
    expect((await managerClient.get(`/units${query}`)).body.items).toHaveLength(expectedCount);
  });

  test('returns each unit once, by serial without regard to case', async () => {
    const batchSerials = batchUnits.map(({ serial }) => serial);

    expect(await listSerials(managerClient)).toEqual(['A-001', 'b-002', 'C-003', 'D-004', ...batchSerials]);
  });

  test('returns a null nextCursor for a full last page', async () => {
    const { body } = await managerClient.get('/units?stage=Packed&limit=2');

    expect(body).toMatchObject({ items: { length: 2 }, nextCursor: null });
  });

  test('skips no unit when one of an earlier page is archived', async () => {
    const firstUnit = await seedUnit({ serial: '0000', model: 'Batch' });
    const { body: firstPage } = await managerClient.get('/units?search=batch&limit=1');
    await archiveUnit(firstUnit);

    const units = await listAllItems(managerClient, '/units', { search: 'batch', cursor: firstPage.nextCursor });

    expect(getIds(units)).toEqual(getIds(batchUnits));
  });

  test.each([
    ['limit', '0'],
    ['limit', '201'],
    ['limit', '1.5'],
    ['cursor', 'invalid'],
    ['cursor', Buffer.from('[17]').toString('base64url')],
    ['stage', 'Lost'],
    ['siteId', '17'],
    ['search', '%00'],
  ])('returns 400 for %s=%s', async (parameterName, value) => {
    expectFieldError(await managerClient.get(`/units?${parameterName}=${value}`), parameterName);
  });
});
