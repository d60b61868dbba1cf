// Tests the index of cached units.
import { QueryClient } from '@tanstack/react-query';
import { createCachedUnits } from '../../../services/cache/cachedUnits.js';
import { queryKeys } from '../../../services/cache/queryKeys.js';

function createIndex() {
  const queryClient = new QueryClient();
  const cacheUnit = (id, serial, fields) =>
    queryClient.setQueryData(queryKeys.unit(id), { id, serial, qrCode: serial, ...fields });
  return { queryClient, cacheUnit, ...createCachedUnits(queryClient) };
}

test('matches a whole code, never a prefix', () => {
  const { cacheUnit, findUnitByCode } = createIndex();
  cacheUnit('first', 'BESS-100');
  cacheUnit('second', 'BESS-1001');

  expect(findUnitByCode('bess-100').id).toBe('first');
  expect(findUnitByCode('BESS-10')).toBeNull();
});

test('keeps a code for its new unit when the previous unit is updated afterwards', () => {
  const { cacheUnit, findUnitByCode } = createIndex();
  cacheUnit('first', 'BESS-100');

  cacheUnit('second', 'BESS-100');
  cacheUnit('first', 'BESS-200');

  expect(['BESS-100', 'BESS-200'].map((code) => findUnitByCode(code).id)).toEqual(['second', 'first']);
});

test('drops archived and removed units', () => {
  const { queryClient, cacheUnit, findUnitByCode, listUnits } = createIndex();
  cacheUnit('first', 'BESS-100');
  cacheUnit('second', 'BESS-200');

  cacheUnit('first', 'BESS-100', { archivedAt: '2026-03-01T10:00:00.000Z' });
  queryClient.removeQueries({ queryKey: queryKeys.unit('second') });

  expect(listUnits()).toEqual([]);
  expect(findUnitByCode('BESS-100')).toBeNull();
});

test('returns the same list after a refetch that changed nothing', () => {
  const { cacheUnit, listUnits } = createIndex();
  cacheUnit('first', 'BESS-100');
  const units = listUnits();

  cacheUnit('first', 'BESS-100');

  expect(listUnits()).toBe(units);
});
