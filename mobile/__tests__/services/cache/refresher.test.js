// Tests which queries a change refetches, and how often.
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createRefresher } from '../../../services/cache/refresher.js';

jest.useFakeTimers();

/** Each query's data is its number of fetches at the time that the fetch started, with `fields`. */
function createObservedQuery({ queryKey = ['dashboard'], role = 'manager', latencyMs = 0, fields }) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(() => {
    const data = { ...fields, fetchCount: queryFn.mock.calls.length };
    return new Promise((resolve) => setTimeout(resolve, latencyMs, data));
  });
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  const getFetchCount = () => queryClient.getQueryData(queryKey).fetchCount;
  return { ...createRefresher({ queryClient, user: { role } }), getFetchCount, unsubscribe };
}

test.each([
  [{ queryKey: ['unit', 'a'] }, { recordId: 'a' }, true],
  [{ queryKey: ['unit', 'b'] }, { recordId: 'a' }, false],
  [{ queryKey: ['unit', 'b'] }, {}, true],
  [{ queryKey: ['shipment', 's'], fields: { units: [{ id: 'a' }] } }, { recordId: 'a' }, true],
  [{ queryKey: ['list', '/units'] }, { recordId: 'a' }, true],
  [{ queryKey: ['templateItems'] }, { recordId: 'a' }, false],
  [{ queryKey: ['templateItems'] }, { resources: ['templateItems'] }, true],
  [{ queryKey: ['offlineManifest'] }, { recordId: 'a' }, false],
  [{ queryKey: ['offlineManifest'], role: 'engineer' }, { recordId: 'a' }, true],
])('the query %j after the change %j is refetched: %s', async (query, change, isRefetched) => {
  const { scheduleRefresh, getFetchCount } = createObservedQuery(query);

  scheduleRefresh(change);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getFetchCount()).toBe(isRefetched ? 2 : 1);
});

test('500 changes cause one refetch', async () => {
  const { scheduleRefresh, getFetchCount } = createObservedQuery({});

  for (let index = 0; index < 500; index += 1) scheduleRefresh({ recordId: `unit-${index}` });
  await jest.advanceTimersByTimeAsync(5000);

  expect(getFetchCount()).toBe(2);
});

test('a query that no screen shows is not refetched', async () => {
  const { scheduleRefresh, getFetchCount, unsubscribe } = createObservedQuery({});
  unsubscribe();

  scheduleRefresh({});
  await jest.advanceTimersByTimeAsync(5000);

  expect(getFetchCount()).toBe(1);
});

test("a change during a query's first fetch causes another fetch", async () => {
  const { scheduleRefresh, getFetchCount } = createObservedQuery({ latencyMs: 2000 });

  scheduleRefresh({});
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getFetchCount()).toBe(2);
});

test('refetches complete, one at a time, while changes arrive faster than responses', async () => {
  const { scheduleRefresh, getFetchCount } = createObservedQuery({ latencyMs: 1900 });

  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
    scheduleRefresh({});
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getFetchCount()).toBe(5);
});
