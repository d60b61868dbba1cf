// The query and write primitives on which every resource's hooks are built.
import { createIdSchema, MAX_PAGE_SIZE } from '@cellhaul/domain';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useServices } from '../contexts/UserContext.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { getPermittedData } from '../services/cache/queryState.js';

const REFETCH_INTERVAL_MS = 30_000;
const SEARCH_RESULT_LIFETIME_MS = 60_000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const recordIdSchema = createIdSchema('record').catch(NIL_UUID);

/**
 * What a screen gets from a query hook.
 *
 * @typedef {object} ScreenQuery
 * @property {*} data Undefined until it is loaded.
 * @property {Error | null} error
 * @property {number} updatedAt 0 until it is loaded.
 * @property {boolean} [isPlaceholder] True while a list still has the rows of its previous filters.
 * @property {Function} [loadNextPage] Present while a list has more pages.
 */

/** A deep link can make `recordId` any text, such as "../users". Text that is not a UUID gets a 404. */
export function getRecordUrl(listUrl, recordId) {
  return `${listUrl}/${recordIdSchema.parse(recordId)}`;
}

export function useIsOnline() {
  return useStore(useServices().connection.store, ({ isOnline }) => isOnline);
}

/** Only the visible screen subscribes to its queries, so only its queries are polled and refetched on an event. */
function useVisibleQueryOptions() {
  return { subscribed: useIsFocused(), refetchInterval: REFETCH_INTERVAL_MS, meta: { isVisible: true } };
}

export function toScreenQuery(result) {
  return { data: getPermittedData(result), error: result.error, updatedAt: result.dataUpdatedAt };
}

/** @returns {ScreenQuery} */
export function useScreenQuery({ url, params, ...options }) {
  const { api } = useServices();
  return toScreenQuery(useQuery({ ...useVisibleQueryOptions(), queryFn: () => api.get(url, params), ...options }));
}

/** Returns the items of a list's pages, until the last page or until there are at least `maxItemCount`. */
export async function fetchAllPages(api, url, params, maxItemCount = Infinity) {
  const items = [];
  let cursor = null;
  do {
    const page = await api.get(url, { ...params, limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < maxItemCount);
  return items;
}

function selectItems({ pages }) {
  return pages.flatMap(({ items }) => items);
}

/** Returns the result of `filterOffline` for the rows of every cached list of `url`, whatever its filters were. */
function readOfflineList(queryClient, url, filterOffline) {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['list', url] })
    .map(({ state }) => state);
  const rows = states.flatMap(({ data }) => (data ? selectItems(data) : []));
  const listUpdatedAt = Math.max(0, ...states.map(({ dataUpdatedAt }) => dataUpdatedAt));
  const updatedAt = listUpdatedAt || queryClient.getQueryState(queryKeys.offlineManifest)?.dataUpdatedAt;
  return { data: filterOffline(rows), error: null, updatedAt };
}

/** @returns {ScreenQuery} `data` is the items of the pages loaded so far. */
export function useListQuery({ url, filters = {}, filterOffline }) {
  const { api, queryClient } = useServices();
  const isOnline = useIsOnline();
  const visibleOptions = useVisibleQueryOptions();
  const params = { ...filters, search: filters.search?.trim() || undefined };
  const result = useInfiniteQuery({
    ...visibleOptions,
    ...(params.search && { gcTime: SEARCH_RESULT_LIFETIME_MS, meta: { ...visibleOptions.meta, isTransient: true } }),
    queryKey: ['list', url, params],
    queryFn: ({ pageParam }) => api.get(url, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectItems,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  if (!isOnline && filterOffline) return readOfflineList(queryClient, url, filterOffline);

  const loadNextPage = () => !result.isFetchingNextPage && result.fetchNextPage();
  return {
    ...toScreenQuery(result),
    isPlaceholder: result.isPlaceholderData,
    loadNextPage: result.hasNextPage && isOnline ? loadNextPage : undefined,
  };
}

/** For a query whose key starts with 'file'. Its result is neither stored nor refetched. */
const FILE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  meta: { isTransient: true },
};

/** Loads a file for the screen that shows it. */
export function useFileQuery({ key, loadFile }) {
  const result = useQuery({ ...FILE_QUERY_OPTIONS, queryKey: ['file', ...key], queryFn: loadFile });
  return { data: result.data, error: result.error, reload: result.refetch };
}

/**
 * Returns `sendIdempotently(inputs, sendRequest)`, which calls `sendRequest(headers)`. A write that timed out may have
 * been applied, so the user's repetition of it, with the same `inputs`, has the same Idempotency-Key.
 */
export function useIdempotentRequest() {
  const { crypto } = useAdapters();
  const unconfirmedWrite = useRef(null);

  return async function sendIdempotently(inputs, sendRequest) {
    const request = JSON.stringify(inputs);
    if (unconfirmedWrite.current?.request !== request) unconfirmedWrite.current = { request, key: crypto.createUuid() };
    const result = await sendRequest({ 'Idempotency-Key': unconfirmedWrite.current.key });
    unconfirmedWrite.current = null;
    return result;
  };
}

/** Returns `sendWrite(method, url, data)` for writes that need a connection. It resolves once the screen is current. */
export function useWrite() {
  const { api, refresher, connection } = useServices();
  const sendIdempotently = useIdempotentRequest();

  return async function sendWrite(method, url, data, change = {}) {
    const request = { method, url, data };
    const result = await sendIdempotently(request, (headers) => api.sendRequest({ ...request, headers }));
    if (connection.isOnline()) await refresher.refreshQueries(change);
    return result;
  };
}

/**
 * Wraps an async `operation` for a button: `isRunning` while it runs, and an error toast with Retry if it fails.
 * `run(argument)` is ignored while a run with the same `argument` is in progress, so a double tap has one effect.
 */
export function useTask(operation) {
  const { showError } = useFeedback();
  const runningArguments = useRef(new Set());
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (argument) => operation(argument),
    onError: (error, argument) => showError(error, () => runOperation(argument)),
    onSettled: (_result, _error, argument) => runningArguments.current.delete(argument),
  });

  function runOperation(argument) {
    if (runningArguments.current.has(argument)) return;
    runningArguments.current.add(argument);
    mutate(argument);
  }
  return { run: runOperation, isRunning: isPending, argument: variables };
}
