// Queries and mutations for units.
import { ApiError } from '@cellhaul/domain';
import { useIsFetching } from '@tanstack/react-query';
import { usePermission, useServices } from '../contexts/UserContext.js';
import { getVerificationTime } from '../services/cache/offlineDownload.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { createAdvanceAction } from '../services/queue/actions.js';
import { filterUnits, selectNewestCopies } from '../utils/listFilters.js';
import { fetchAllPages, getRecordUrl, useListQuery, useScreenQuery, useWrite } from './queries.js';
import { usePendingActionsApplied, usePendingActionsAppliedToList } from './queue.js';
import { useTemplateItems } from './templates.js';

/** Without a connection, the filters are applied to the units on the phone. */
export function useUnitList(filters) {
  const { cachedUnits } = useServices();
  const canReadAllUnits = usePermission('readAllUnits');
  const query = useListQuery({
    url: '/units',
    filters,
    filterOffline(rows) {
      // An engineer's cached details are complete, whereas an old list can hold a unit that has been reassigned.
      const details = cachedUnits.listUnits();
      return filterUnits(canReadAllUnits ? selectNewestCopies([...rows, ...details]) : details, filters);
    },
  });
  return { ...query, data: usePendingActionsAppliedToList(query.data, queryKeys.unit) };
}

/** Returns a function from `(filters, maxItemCount)` to the units on all pages of that list. */
export function useAllUnitsFetcher() {
  const { api } = useServices();
  return (filters, maxItemCount) => fetchAllPages(api, '/units', filters, maxItemCount);
}

/** The query's data is `{ unit, templateItems }`, with the unit's pending actions applied. */
export function useUnit(unitId) {
  const { queryClient } = useServices();
  const unitQuery = usePendingActionsApplied(
    useScreenQuery({ queryKey: queryKeys.unit(unitId), url: getRecordUrl('/units', unitId) }),
  );
  const { data: templateItems, error: templateError } = useTemplateItems();
  const unit = unitQuery.data;

  return {
    data: unit && templateItems && { unit, templateItems },
    error: unitQuery.error ?? templateError,
    updatedAt: Math.max(unitQuery.updatedAt, getVerificationTime(queryClient, unit)),
  };
}

export function useUnitAuditRecords(unitId) {
  return useListQuery({ url: `${getRecordUrl('/units', unitId)}/audit-records` });
}

export function useUnitMutations() {
  const sendWrite = useWrite();
  const { queue } = useServices();

  return {
    advanceUnit: (unit, note) => queue.enqueueAction(createAdvanceAction(unit, note)),
    registerUnit: (fields) => sendWrite('post', '/units', fields),
    updateUnit: (unit, changes) => sendWrite('patch', `/units/${unit.id}`, changes),
    revertUnit: (unit, fields) => sendWrite('post', `/units/${unit.id}/revert`, fields),
    assignUnit: (unit, engineerId) => sendWrite('put', `/units/${unit.id}/assignment`, { engineerId }),
    archiveUnit: (unit, reason) => sendWrite('post', `/units/${unit.id}/archive`, { reason }),
  };
}

/** Narrows `useUnit` to one element of the unit's list `listName`. The query's data gains it as `record`. */
export function useUnitRecord({ unitId, listName, recordId, notFoundCode }) {
  const query = useUnit(unitId);
  const isFetching = useIsFetching({ queryKey: queryKeys.unit(unitId) }) > 0;
  const record = query.data?.unit[listName].find(({ id }) => id === recordId);
  if (record) return { ...query, data: { ...query.data, record } };

  // A cached unit can be older than the record, which is missing only once the refetch has confirmed it.
  const isMissing = query.data && !isFetching;
  return { ...query, data: undefined, error: query.error ?? (isMissing ? new ApiError(notFoundCode) : null) };
}
