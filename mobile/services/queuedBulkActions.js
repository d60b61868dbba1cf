// Bulk ticks and advances through the queue. The phone applies the server's rules to its cached copy of each unit.
import { ApiError, findAdvanceRefusal, findEntryChangesRefusal, getBulkEntryChanges } from '@cellhaul/domain';
import { errorText } from '../locales/common.js';
import { queryKeys } from './cache/queryKeys.js';
import { createAdvanceAction, createChecklistAction } from './queue/actions.js';
import { applyPendingActions } from './queue/projection.js';

/** `planActions(detail, listedUnit)` returns `{ refusal, actions }`. The result has the shape of the bulk endpoints'. */
async function queueForEachUnit({ queue, queryClient, user }, units, planActions) {
  const succeededUnitIds = [];
  const refusals = [];
  for (const unit of units) {
    const cachedDetail = queryClient.getQueryData(queryKeys.unit(unit.id));
    const pendingActions = queue.getActions().filter(({ payload }) => payload.unitId === unit.id);
    const { refusal, actions } = cachedDetail
      ? planActions(applyPendingActions(cachedDetail, pendingActions, user), unit)
      : { refusal: new ApiError('UNIT_NOT_FOUND', { message: errorText.notOnPhone.title }) };

    if (refusal) {
      refusals.push({ unitId: unit.id, serial: unit.serial, code: refusal.code, message: refusal.message });
      continue;
    }
    for (const action of actions) await queue.enqueueAction(action);
    succeededUnitIds.push(unit.id);
  }
  return { succeededUnitIds, refusals };
}

export function queueAdvances(services, { units, note }) {
  const { user, queryClient } = services;
  const templateItems = queryClient.getQueryData(queryKeys.templateItems);
  return queueForEachUnit(services, units, (unit, { stage: fromStage }) => ({
    refusal: findAdvanceRefusal({ user, unit, templateItems, fromStage }),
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
      refusal: findEntryChangesRefusal(user, changes),
      actions: changes.map(({ templateItem }) => createChecklistAction('updateEntry', unit, templateItem, update)),
    };
  });
}
