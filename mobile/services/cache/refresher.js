// Refetches the visible queries after changes. A burst of changes causes one refetch.
import { hasPermission } from '@cellhaul/domain';

const BATCH_WINDOW_MS = 400;
const RECORD_RESOURCES = ['unit', 'shipment'];

export function createRefresher({ queryClient, user }) {
  // These queries are always active, and are refetched only when a change names their resource. An engineer's manifest
  // is not among them: it is small, and every event that an engineer receives concerns it.
  const backgroundResources = ['currentUser', 'templateItems', 'file'];
  if (hasPermission(user, 'readAllUnits')) backgroundResources.push('offlineManifest');

  let changes = [];
  let timer = null;

  function isAffected({ queryKey: [resource, recordId], state }, change) {
    if (change.resources?.includes(resource)) return true;
    if (!RECORD_RESOURCES.includes(resource)) return !backgroundResources.includes(resource);

    const relatedRecords = state.data?.units ?? state.data?.shipments ?? [];
    return !change.recordId || change.recordId === recordId || relatedRecords.some(({ id }) => id === change.recordId);
  }

  /**
   * Refetches now. A change is `{ recordId?, resources? }`: the unit or shipment that changed, if it is only one, and
   * the background resources that changed.
   */
  function refreshQueries(...appliedChanges) {
    const predicate = (query) => appliedChanges.some((change) => isAffected(query, change));
    return queryClient.invalidateQueries({ type: 'active', predicate });
  }

  function cancelRefresh() {
    clearTimeout(timer);
    timer = null;
    changes = [];
  }

  function scheduleRefresh(change) {
    changes.push(change);
    timer ??= setTimeout(() => {
      refreshQueries(...changes);
      cancelRefresh();
    }, BATCH_WINDOW_MS);
  }

  return { refreshQueries, scheduleRefresh, cancelRefresh };
}
