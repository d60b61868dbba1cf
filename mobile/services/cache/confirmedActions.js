// Moves a change that the server has confirmed into the cache, so that it stays on screen without a refetch.
import { applyPendingActions } from '../queue/projection.js';
import { queryKeys } from './queryKeys.js';
import { listRows, mapRows } from './queryState.js';

// The kinds of action that change what a list row shows.
const ROW_FIELDS_BY_KIND = { advanceUnit: ['stage', 'stageEnteredAt'], addCheckpoint: ['status', 'statusChangedAt'] };

async function updateRows({ queryClient, user }, action, detail) {
  const isRecord = ({ id }) => id === detail.id;
  const predicate = ({ state }) => listRows(state.data).some(isRecord);

  function updateRow(row) {
    if (!isRecord(row)) return row;
    const record = applyPendingActions({ ...detail, ...row }, [action], user);
    return { ...row, ...Object.fromEntries(ROW_FIELDS_BY_KIND[action.kind].map((name) => [name, record[name]])) };
  }

  await queryClient.cancelQueries({ predicate });
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ predicate })) {
    queryClient.setQueryData(queryKey, mapRows(state.data, updateRow), { updatedAt: state.dataUpdatedAt });
  }
}

export async function cacheConfirmedAction({ queryClient, user }, action) {
  const { unitId, shipmentId } = action.payload;
  const queryKey = unitId ? queryKeys.unit(unitId) : queryKeys.shipment(shipmentId);
  // A refetch that started before the write would overwrite the change.
  await queryClient.cancelQueries({ queryKey });
  const detail = queryClient.getQueryData(queryKey);
  if (!detail) return;

  // The result is a prediction, not a version that the server sent, so the next offline download replaces it.
  queryClient.setQueryData(queryKey, { ...applyPendingActions(detail, [action], user), version: null });
  if (action.kind in ROW_FIELDS_BY_KIND) await updateRows({ queryClient, user }, action, detail);
}
