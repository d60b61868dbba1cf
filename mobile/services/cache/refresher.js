// Refetches the visible queries after changes. A burst of changes causes one refetch.
import { hasPermission } from '@cellhaul/domain';

const BATCH_WINDOW_MS = 400;
const RECORD_RESOURCES = ['unit', 'shipment'];

export function createRefresher({ queryClient, user }) {
  // These queries are always active, and are refetched only when a change names their resource. An engineer's manifest
  // is not among them: it is small, and every event that an engineer receives concerns it.
  const backgroundResources = ['currentUser', 'templateItems', 'file'];
  if (hasPermission(user, 'readAllUnits')) backgroundResources.push('offlineManifest');

  const waitingQueries = new Set();
  let changes = [];
  let timer = null;

  function isAffected({ queryKey: [resource, recordId], state }, change) {
    if (change.resources?.includes(resource)) return true;
    if (!RECORD_RESOURCES.includes(resource)) return !backgroundResources.includes(resource);

    const relatedRecords = state.data?.units ?? state.data?.shipments ?? [];
    return !change.recordId || change.recordId === recordId || relatedRecords.some(({ id }) => id === change.recordId);
  }

  function createFilters(appliedChanges) {
    return { type: 'active', predicate: (query) => appliedChanges.some((change) => isAffected(query, change)) };
  }

  /**
   * A fetch in progress can predate the change, so another follows it. It is not cancelled: on a connection that is
   * slower than the stream of events, no fetch would ever complete.
   */
  async function refetchWhenIdle(query) {
    if (waitingQueries.has(query)) return;
    const filters = { type: 'active', predicate: (otherQuery) => otherQuery === query };
    if (query.state.fetchStatus === 'fetching') {
      waitingQueries.add(query);
      await queryClient.refetchQueries(filters, { cancelRefetch: false });
      waitingQueries.delete(query);
    }
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }

  /**
   * Refetches now. A change is `{ recordId?, resources? }`: the unit or shipment that changed, if it is only one, and
   * the background resources that changed.
   */
  function refreshQueries(...appliedChanges) {
    return queryClient.invalidateQueries(createFilters(appliedChanges));
  }

  function cancelRefresh() {
    clearTimeout(timer);
    timer = null;
    changes = [];
  }

  function scheduleRefresh(change) {
    changes.push(change);
    timer ??= setTimeout(() => {
      queryClient.getQueryCache().findAll(createFilters(changes)).forEach(refetchWhenIdle);
      cancelRefresh();
    }, BATCH_WINDOW_MS);
  }

  return { refreshQueries, scheduleRefresh, cancelRefresh };
}
