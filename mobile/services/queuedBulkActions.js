// Bulk ticks and advances through the queue. The phone applies the server's rules to its cached copy of each unit.
import { ApiError, findAdvanceRefusal, findBulkTickRefusal, getBulkEntryChanges } from '@cellhaul/domain';
import { errorText } from '../locales/common.js';
import { queryKeys } from './cache/queryKeys.js';
import { createAdvanceAction, createChecklistAction } from './queue/actions.js';
import { applyPendingActions } from './queue/projection.js';

/**
 * Calls `sendRequest(units)` and `queueActions(units)`, each with its share of `units`, and merges their results.
 * A request would overtake a unit's unsent work, so such a unit is queued, as every unit is offline.
 */
export async function sendOrQueue({ connection, queue }, units, { sendRequest, queueActions }) {
  if (!connection.isOnline()) return queueActions(units);

  const unsentActions = queue.getActions().filter(({ status }) => status !== 'conflict');
  const queuedIds = new Set(unsentActions.map(({ payload }) => payload.unitId));
  const syncedUnits = units.filter(({ id }) => !queuedIds.has(id));
  if (syncedUnits.length === 0) return queueActions(units);

  const sent = await sendRequest(syncedUnits);
  const queued = await queueActions(units.filter(({ id }) => queuedIds.has(id)));
  return {
    succeededUnitIds: [...sent.succeededUnitIds, ...queued.succeededUnitIds],
    refusals: [...sent.refusals, ...queued.refusals],
  };
}

/** Returns the cached detail of `listedUnit` with its pending actions applied, or undefined. */
function findUnitDetail({ queue, queryClient, user }, listedUnit) {
  const detail = queryClient.getQueryData(queryKeys.unit(listedUnit.id));
  if (!detail) return undefined;

  const newestDetail = listedUnit.updatedAt > detail.updatedAt ? { ...detail, ...listedUnit } : detail;
  const pendingActions = queue.getActions().filter(({ payload }) => payload.unitId === listedUnit.id);
  return applyPendingActions(newestDetail, pendingActions, user);
}

/** `planActions(detail, listedUnit)` returns `{ refusal, actions }`. The result has the shape of the bulk endpoints'. */
async function queueForEachUnit(services, units, planActions) {
  const succeededUnitIds = [];
  const refusals = [];
  for (const unit of units) {
    const detail = findUnitDetail(services, unit);
    const { refusal, actions } = detail
      ? planActions(detail, unit)
      : { refusal: new ApiError('UNIT_NOT_FOUND', { message: errorText.notOnPhone.title }) };

    if (refusal) {
      refusals.push({ unitId: unit.id, serial: unit.serial, code: refusal.code, message: refusal.message });
      continue;
    }
    for (const action of actions) await services.queue.enqueueAction(action);
    succeededUnitIds.push(unit.id);
  }
  return { succeededUnitIds, refusals };
}

export function queueAdvances(services, { units, note }) {
  const { user, queryClient } = services;
  const templateItems = queryClient.getQueryData(queryKeys.templateItems);
  return queueForEachUnit(services, units, (unit, { stage: fromStage, revertCount }) => ({
    refusal: findAdvanceRefusal({ user, unit, templateItems, fromStage, revertCount }),
    actions: [createAdvanceAction(unit, note)],
  }));
}

export function queueTicks(services, { units, itemIds }) {
  const { user, queryClient } = services;
  const templateItems = queryClient.getQueryData(queryKeys.templateItems).filter(({ id }) => itemIds.includes(id));
  const update = { done: true };
  return queueForEachUnit(services, units, (unit) => {
    const changes = getBulkEntryChanges({ unit, templateItems, update });
    return {
      refusal: findBulkTickRefusal({ user, unit, templateItems }),
      actions: changes.map(({ templateItem }) => createChecklistAction('updateEntry', unit, templateItem, update)),
    };
  });
}
