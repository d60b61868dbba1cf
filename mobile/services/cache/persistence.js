// Keeps query results in storage, one key for each query, within a budget that leaves room for the queue.
import { createMutex, listKeys, readEntries } from '../storageAccess.js';
import { queryKeys } from './queryKeys.js';
import { getPermittedData } from './queryState.js';

const KEY_PREFIX = 'cache:';
// Increase it when a cached response changes shape. Entries of another version are deleted and downloaded again.
const CACHE_VERSION = 1;
// Android cannot read a value above about 2 MB.
const MAX_VALUE_SIZE_BYTES = 1_800_000;
// The whole cache is parsed at launch, which bounds it even where storage is large.
const MAX_BUDGET_BYTES = 32 * 1024 * 1024;
const BUDGET_SHARE_OF_CAPACITY = 2 / 3;

const textEncoder = new TextEncoder();

/** A paged list is stored with its first page only. */
function serializeQuery({ queryKey, state }) {
  const { pages, pageParams } = state.data;
  const data = pages ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : state.data;
  return JSON.stringify({ queryKey, data, updatedAt: state.dataUpdatedAt });
}

export function createCachePersistence({ storage, queryClient, user }) {
  // The role is part of the prefix because it decides what the user may read.
  const userPrefix = `${KEY_PREFIX}${CACHE_VERSION}:${user.id}:${user.role}:`;
  const budgetBytes = Math.min(storage.capacityBytes * BUDGET_SHARE_OF_CAPACITY, MAX_BUDGET_BYTES);
  // In order of last write, so the first entries are the first to be evicted.
  const sizesByKey = new Map();
  const changedQueries = new Set();
  const runExclusively = createMutex();
  let usedBytes = 0;
  let manifest = null;

  const getStorageKey = (queryKey) => userPrefix + JSON.stringify(queryKey);

  function untrackKey(key) {
    usedBytes -= sizesByKey.get(key) ?? 0;
    sizesByKey.delete(key);
  }

  function trackKey(key, value) {
    untrackKey(key);
    sizesByKey.set(key, textEncoder.encode(key + value).length);
    usedBytes += sizesByKey.get(key);
  }

  /** Gives the records of `newManifest` priority while they are downloaded, before the manifest itself is cached. */
  function setManifest(newManifest) {
    manifest = newManifest;
  }

  /** Returns the keys that offline work needs, most important first. */
  function getRequiredKeys() {
    const { units = [], shipments = [] } = manifest ?? queryClient.getQueryData(queryKeys.offlineManifest) ?? {};
    return [
      queryKeys.templateItems,
      queryKeys.offlineManifest,
      ...shipments.map(({ id }) => queryKeys.shipment(id)),
      ...units.map(({ id }) => queryKeys.unit(id)),
    ].map(getStorageKey);
  }

  /** Untracks keys until the rest fit the budget, and returns them. */
  function evictKeys() {
    if (usedBytes <= budgetBytes) return [];
    const requiredKeys = new Set(getRequiredKeys().filter((key) => sizesByKey.has(key)));
    const otherKeys = [...sizesByKey.keys()].filter((key) => !requiredKeys.has(key));

    const evictedKeys = [];
    for (const key of [...otherKeys, ...[...requiredKeys].reverse()]) {
      if (usedBytes <= budgetBytes) break;
      untrackKey(key);
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  async function writeChanges() {
    const valuesByKey = new Map();
    for (const query of changedQueries) {
      const key = getStorageKey(query.queryKey);
      const isCached = queryClient.getQueryCache().get(query.queryHash) === query && getPermittedData(query.state);
      valuesByKey.set(key, isCached ? serializeQuery(query) : null);
      if (isCached) trackKey(key, valuesByKey.get(key));
      if (!isCached || sizesByKey.get(key) > MAX_VALUE_SIZE_BYTES) untrackKey(key);
    }
    changedQueries.clear();

    const removedKeys = [...evictKeys(), ...valuesByKey.keys()].filter((key) => !sizesByKey.has(key));
    try {
      await storage.multiRemove(removedKeys);
      await storage.multiSet([...valuesByKey].filter(([key]) => sizesByKey.has(key)));
    } catch (error) {
      // The server has this data too, so the app continues with the copy in memory.
      console.warn('Writing the query cache failed', error);
      for (const key of valuesByKey.keys()) untrackKey(key);
    }
  }

  /** Resolves once every change so far has been written. */
  function flushChanges() {
    return runExclusively(writeChanges);
  }

  async function restoreQueries() {
    try {
      const keys = await listKeys(storage, KEY_PREFIX);
      await storage.multiRemove(keys.filter((key) => !key.startsWith(userPrefix)));
      const storedEntries = await readEntries(storage, userPrefix);
      const records = storedEntries.map(([key, value]) => ({ key, value, ...JSON.parse(value) }));

      for (const { key, value, queryKey, data, updatedAt } of records.sort((a, b) => a.updatedAt - b.updatedAt)) {
        trackKey(key, value);
        queryClient.setQueryData(queryKey, data, { updatedAt });
      }
    } catch (error) {
      console.warn('Reading the query cache failed', error);
    }
  }

  /** Returns a function that stops the persisting. */
  function startPersisting() {
    return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
      const isResultChanged = type === 'removed' || ['success', 'error'].includes(action?.type);
      if (!isResultChanged || query.meta?.isTransient) return;
      if (changedQueries.size === 0) flushChanges();
      changedQueries.add(query);
    });
  }

  function deleteCache() {
    return runExclusively(async () => storage.multiRemove(await listKeys(storage, KEY_PREFIX)));
  }

  const isStored = (queryKey) => sizesByKey.has(getStorageKey(queryKey));
  return { restoreQueries, startPersisting, flushChanges, setManifest, deleteCache, isStored };
}
