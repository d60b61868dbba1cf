// Tests the stored query cache against Android's limits: 6 MB in all, and 2 MB for one value.
import { QueryClient } from '@tanstack/react-query';
import { createCachePersistence } from '../../../services/cache/persistence.js';
import { queryKeys } from '../../../services/cache/queryKeys.js';
import { createFakeAdapters } from '../../support/fakeAdapters.js';

const USER = { id: 'user-1', role: 'manager' };
const createIds = (count) => Array.from({ length: count }, (_value, index) => `unit-${index}`);

async function launchCache({ storage }, user = USER) {
  const queryClient = new QueryClient();
  const persistence = createCachePersistence({ storage, queryClient, user });
  await persistence.restoreQueries();
  persistence.startPersisting();

  function cacheUnits(unitIds, sizeKb = 1) {
    for (const id of unitIds) queryClient.setQueryData(queryKeys.unit(id), { id, model: 'a'.repeat(sizeKb * 1024) });
    return persistence.flushChanges();
  }
  const unitIds = queryClient.getQueriesData({ queryKey: queryKeys.allUnits }).map(([, { id }]) => id);
  return { ...persistence, queryClient, cacheUnits, restoredUnitIds: unitIds.sort() };
}

test('restores every unit of a 3 MB cache', async () => {
  const { adapters } = createFakeAdapters();
  const cache = await launchCache(adapters);

  await cache.cacheUnits(createIds(100), 31);

  expect((await launchCache(adapters)).restoredUnitIds).toHaveLength(100);
});

test('restores the time of a result, however old it is', async () => {
  const { adapters } = createFakeAdapters();
  const cache = await launchCache(adapters);
  const updatedAt = Date.parse('2020-03-01');
  cache.queryClient.setQueryData(['dashboard'], { unitCount: 3 }, { updatedAt });
  await cache.flushChanges();

  const { queryClient } = await launchCache(adapters);

  expect(queryClient.getQueryState(['dashboard'])).toMatchObject({ data: { unitCount: 3 }, dataUpdatedAt: updatedAt });
});

test('stores the first page of a list, and no transient query', async () => {
  const { adapters } = createFakeAdapters();
  const cache = await launchCache(adapters);
  cache.queryClient.setQueryData(['list'], { pages: [{ items: [1] }, { items: [2] }], pageParams: [null, 'cursor'] });
  await cache.queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => [3], meta: { isTransient: true } });
  await cache.flushChanges();

  const { queryClient } = await launchCache(adapters);

  expect(queryClient.getQueriesData({})).toEqual([[['list'], { pages: [{ items: [1] }], pageParams: [null] }]]);
});

test('omits a value that Android could not read back', async () => {
  const { adapters } = createFakeAdapters();
  const cache = await launchCache(adapters);
  await cache.cacheUnits(['large', 'small']);

  await cache.cacheUnits(['large'], 2100);

  expect((await launchCache(adapters)).restoredUnitIds).toEqual(['small']);
});

test('leaves a third of the storage to the queue', async () => {
  const { adapters } = createFakeAdapters();
  const cache = await launchCache(adapters);

  await cache.cacheUnits(createIds(80), 100);

  await expect(adapters.storage.setItem('queue', 'a'.repeat(2_000_000))).resolves.toBeUndefined();
  expect((await launchCache(adapters)).restoredUnitIds).toHaveLength(40);
});

test("evicts records that were only opened, and then the manifest's last units", async () => {
  const { adapters } = createFakeAdapters();
  const cache = await launchCache(adapters);
  cache.setManifest({ units: createIds(6).map((id) => ({ id })), shipments: [] });

  for (const id of [...createIds(6), 'opened']) await cache.cacheUnits([id], 1000);

  expect((await launchCache(adapters)).restoredUnitIds).toEqual(createIds(4));
});

test('keeps the checklist templates, the oldest entry, when the cache is full', async () => {
  const cache = await launchCache(createFakeAdapters().adapters);
  cache.queryClient.setQueryData(queryKeys.templateItems, [{ id: 'item-1' }]);

  await cache.cacheUnits(createIds(5), 1000);

  expect(cache.isStored(queryKeys.templateItems)).toBe(true);
});

test.each([{ id: 'user-2' }, { role: 'engineer' }])(
  'deletes the cache when the user changes by %j',
  async (changes) => {
    const { adapters } = createFakeAdapters();
    await (await launchCache(adapters)).cacheUnits(createIds(1));

    const { restoredUnitIds } = await launchCache(adapters, { ...USER, ...changes });

    expect(restoredUnitIds).toEqual([]);
    expect(await adapters.storage.getAllKeys()).toEqual([]);
  },
);

test('does not count a failed write as stored, and stores later changes', async () => {
  const { adapters, device } = createFakeAdapters();
  const cache = await launchCache(adapters);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.setStorageFull(true);
  await cache.cacheUnits(['first']);

  device.setStorageFull(false);
  await cache.cacheUnits(['second']);

  expect(['first', 'second'].map((id) => cache.isStored(queryKeys.unit(id)))).toEqual([false, true]);
});

test('does not count a key without a value as stored', async () => {
  const { adapters } = createFakeAdapters();
  jest.spyOn(adapters.storage, 'getAllKeys').mockResolvedValue(['cache:1:user-1:manager:["unit","removed"]']);

  expect((await launchCache(adapters)).isStored(queryKeys.unit('removed'))).toBe(false);
});
