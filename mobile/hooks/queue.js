// Reads the queue of pending actions, and applies it to server data.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCurrentUser, useServices } from '../contexts/UserContext.js';
import { projectRecord } from '../services/queue/projection.js';
import { getRecordId } from '../services/queue/scheduling.js';
import { groupItems } from '../utils/collections.js';

export function isUnsent({ status }) {
  return status !== 'conflict';
}

/** The component re-renders only when the actions that match `predicate` change. */
export function useQueuedActions(predicate) {
  const selectActions = useShallow(({ actions }) => actions.filter(predicate));
  return useStore(useServices().queue.store, selectActions);
}

/** Returns the action that creates the record with `recordId`, while the server does not have it yet. */
export function useQueuedAction(recordId) {
  return useStore(useServices().queue.store, ({ actions }) => actions.find(({ id }) => id === recordId));
}

export function useQueueCounts() {
  const selectCounts = useShallow(({ actions, hasLoadFailed }) => ({
    hasLoadFailed,
    unsentCount: actions.filter(isUnsent).length,
    failedCount: actions.filter(({ status }) => status === 'failed').length,
  }));
  return useStore(useServices().queue.store, selectCounts);
}

/** Returns the uploaded fraction while the action is being sent, and null otherwise. */
export function useSendProgress(actionId) {
  const { store } = useServices().queueProcessor;
  return useStore(store, ({ activeActionId, uploadProgress }) => (activeActionId === actionId ? uploadProgress : null));
}

/** Returns how many requests for the action have lost the connection since the app was launched. */
export function useInterruptionCount(actionId) {
  return useStore(useServices().queueProcessor.store, ({ interruptionCounts }) => interruptionCounts[actionId] ?? 0);
}

/** Returns `query`, whose data is a unit or shipment detail, with the record's pending actions applied. */
export function usePendingActionsApplied(query) {
  const user = useCurrentUser();
  const record = query.data;
  const actions = useQueuedActions((action) => getRecordId(action) === record?.id);
  const data = useMemo(() => projectRecord({ record, detail: record, actions, user }), [record, actions, user]);
  return { ...query, data };
}

/** Returns the list rows `records` with their pending actions applied. `getQueryKey` gives the key of a row's detail. */
export function usePendingActionsAppliedToList(records, getQueryKey) {
  const user = useCurrentUser();
  const { queryClient } = useServices();
  const actions = useQueuedActions(isUnsent);

  return useMemo(() => {
    const actionsByRecordId = new Map(groupItems(actions, getRecordId));
    return records?.map((record) => {
      const detail = actionsByRecordId.has(record.id) && queryClient.getQueryData(getQueryKey(record.id));
      return detail ? projectRecord({ record, detail, actions: actionsByRecordId.get(record.id), user }) : record;
    });
  }, [records, actions, queryClient, getQueryKey, user]);
}
