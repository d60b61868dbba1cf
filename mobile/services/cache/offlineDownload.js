// Downloads the records that the user needs without a connection, skipping those whose cached version is current.
import { hasPermission, isShipmentActive, MAX_OFFLINE_BATCH_SIZE, MAX_OFFLINE_SHIPMENT_COUNT } from '@cellhaul/domain';
import { isAccessError } from '../errors.js';
import { queryKeys } from './queryKeys.js';
import { listRows } from './queryState.js';

function findOutdatedIds(queryClient, versions, getQueryKey) {
  const isOutdated = ({ id, version }) => queryClient.getQueryData(getQueryKey(id))?.version !== version;
  return versions.filter(isOutdated).map(({ id }) => id);
}

/** Caches the result of `fetchRecords`, except for a record whose query got newer data or a refusal while it was running. */
async function cacheRecords(queryClient, { recordIds, getQueryKey, fetchRecords }) {
  function getResultCount(recordId) {
    const { dataUpdateCount = 0, errorUpdateCount, error } = queryClient.getQueryState(getQueryKey(recordId)) ?? {};
    return dataUpdateCount + (isAccessError(error) ? errorUpdateCount : 0);
  }

  const initialCountsById = new Map(recordIds.map((id) => [id, getResultCount(id)]));
  for (const record of await fetchRecords()) {
    const isNewest = getResultCount(record.id) === initialCountsById.get(record.id);
    if (isNewest) queryClient.setQueryData(getQueryKey(record.id), record);
  }
}

/** Removes an engineer's copies of the units outside `manifest`. The refetch of a visible screen does so for its own. */
function removeUnassignedUnits(queryClient, manifest) {
  const assignedIds = new Set(manifest.units.map(({ id }) => id));
  function hasUnassignedUnit({ queryKey: [resource, unitId], state }) {
    if (resource === 'unit') return !assignedIds.has(unitId);
    // A selection cannot be fetched again once it is removed. Its refetch drops the unit.
    if (resource === 'unitSelection') return false;
    return listRows(state.data).some(({ id, serial }) => serial && !assignedIds.has(id));
  }
  queryClient.removeQueries({ type: 'inactive', predicate: hasUnassignedUnit });
}

async function downloadUnits({ api, queryClient, cachePersistence, user }, manifest, signal) {
  const unitIds = findOutdatedIds(queryClient, manifest.units, queryKeys.unit);
  while (unitIds.length > 0 && !signal.aborted) {
    const recordIds = unitIds.splice(0, MAX_OFFLINE_BATCH_SIZE);
    async function fetchRecords() {
      const { items } = await api.get('/offline/units', { unitIds: recordIds.join() });
      // The download that replaced this one may have removed these units.
      return signal.aborted ? [] : items;
    }
    await cacheRecords(queryClient, { recordIds, getQueryKey: queryKeys.unit, fetchRecords });
    await cachePersistence.flushChanges();

    // The later units would not fit either. An engineer still needs them in memory, from where Home lists them.
    const isEvicted = (queryKey) => queryClient.getQueryData(queryKey) && !cachePersistence.isStored(queryKey);
    if (hasPermission(user, 'readAllUnits') && recordIds.map(queryKeys.unit).every(isEvicted)) return;
  }
}

/** Returns the cached shipments that have ended since. A full manifest also omits active ones, so it shows none. */
function findEndedShipmentIds(queryClient, manifest) {
  if (manifest.shipments.length === MAX_OFFLINE_SHIPMENT_COUNT) return [];
  const activeIds = new Set(manifest.shipments.map(({ id }) => id));
  return queryClient
    .getQueriesData({ queryKey: queryKeys.allShipments })
    .filter(([, shipment]) => shipment && isShipmentActive(shipment) && !activeIds.has(shipment.id))
    .map(([, { id }]) => id);
}

/** An ended shipment is downloaded once more, so that it is no longer shown as active. */
async function downloadShipments({ api, queryClient }, manifest, signal) {
  const outdatedIds = findOutdatedIds(queryClient, manifest.shipments, queryKeys.shipment);
  for (const id of [...outdatedIds, ...findEndedShipmentIds(queryClient, manifest)]) {
    if (signal.aborted) return;
    try {
      const fetchRecords = async () => [await api.get(`/shipments/${id}`)];
      await cacheRecords(queryClient, { recordIds: [id], getQueryKey: queryKeys.shipment, fetchRecords });
    } catch (error) {
      if (!isAccessError(error)) throw error;
      queryClient.removeQueries({ queryKey: queryKeys.shipment(id), type: 'inactive' });
    }
  }
}

/** Returns the manifest, `{ units, shipments }`, with `storedUnitCount`: how many of its units fit in storage. */
export async function downloadOfflineRecords(services, signal) {
  const { api, queryClient, cachePersistence, user } = services;
  const manifest = await api.get('/offline/manifest');
  if (signal.aborted) return manifest;

  cachePersistence.setManifest(manifest);
  if (!hasPermission(user, 'readAllUnits')) removeUnassignedUnits(queryClient, manifest);
  await downloadUnits(services, manifest, signal);
  await downloadShipments(services, manifest, signal);

  await cachePersistence.flushChanges();
  const storedUnits = manifest.units.filter(({ id }) => cachePersistence.isStored(queryKeys.unit(id)));
  return { ...manifest, storedUnitCount: storedUnits.length };
}

/** Returns when the manifest last confirmed that the cached `unit` is current, or 0 if it has not. */
export function getVerificationTime(queryClient, unit) {
  const { data: manifest, dataUpdatedAt } = queryClient.getQueryState(queryKeys.offlineManifest) ?? {};
  const isCurrent = unit && manifest?.units.some(({ id, version }) => id === unit.id && version === unit.version);
  return isCurrent ? dataUpdatedAt : 0;
}
