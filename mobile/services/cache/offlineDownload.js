// Downloads the records that the user needs without a connection, skipping those whose cached version is current.
import { hasPermission, MAX_OFFLINE_BATCH_SIZE } from '@cellhaul/domain';
import { queryKeys } from './queryKeys.js';

/** Returns the manifest, `{ units, shipments }`, with `storedUnitCount`: how many of its units fit in storage. */
export async function downloadOfflineRecords({ api, queryClient, cachePersistence, user }, signal) {
  const manifest = await api.get('/offline/manifest');

  function findOutdatedIds(versions, getQueryKey) {
    const isOutdated = ({ id, version }) => queryClient.getQueryData(getQueryKey(id))?.version !== version;
    return versions.filter(isOutdated).map(({ id }) => id);
  }

  /** A record that was updated after `requestedAt` is newer than this response, and is kept. */
  function cacheRecord(queryKey, record, requestedAt) {
    const cachedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (cachedAt < requestedAt || cachedAt > Date.now()) queryClient.setQueryData(queryKey, record);
  }

  if (!hasPermission(user, 'readAllUnits')) {
    const assignedIds = new Set(manifest.units.map(({ id }) => id));
    const isUnassigned = ({ queryKey }) => !assignedIds.has(queryKey[1]);
    queryClient.removeQueries({ queryKey: queryKeys.allUnits, type: 'inactive', predicate: isUnassigned });
  }

  const unitIds = findOutdatedIds(manifest.units, queryKeys.unit);
  while (unitIds.length > 0 && !signal.aborted) {
    const requestedAt = Date.now();
    const { items } = await api.get('/offline/units', { unitIds: unitIds.splice(0, MAX_OFFLINE_BATCH_SIZE).join() });
    for (const unit of items) cacheRecord(queryKeys.unit(unit.id), unit, requestedAt);
  }

  for (const shipmentId of findOutdatedIds(manifest.shipments, queryKeys.shipment)) {
    if (signal.aborted) break;
    const requestedAt = Date.now();
    cacheRecord(queryKeys.shipment(shipmentId), await api.get(`/shipments/${shipmentId}`), requestedAt);
  }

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
