// Decides which pending action is sent next, and what a refusal does to it.
import { getNextStage, SHIPMENT_SOURCE_STAGES } from '@cellhaul/domain';

const MAX_ATTEMPTS = 5;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export function getRecordId({ payload }) {
  return payload.unitId ?? payload.shipmentId;
}

/** Whether `action` must wait for `earlierAction`, which concerns the same record and has failed or is blocked. */
function isDependentOn(action, earlierAction) {
  // The server was failing rather than refusing, so the record's later work keeps its order for the retry.
  // An upload is the exception: it can fail for its size or a full disk while other writes succeed.
  if (earlierAction.error?.isTransient && !earlierAction.file) return true;

  if (action.kind === 'advanceUnit') {
    const isGateInput = earlierAction.templateItem?.stage === action.payload.fromStage;
    return isGateInput || ['advanceUnit', 'reportDefect', 'resolveDefect'].includes(earlierAction.kind);
  }
  if (action.kind === 'addCheckpoint') return earlierAction.kind === 'addCheckpoint';
  if (action.kind === 'removePhoto') return action.payload.photoId === earlierAction.id;
  if (action.kind === 'updateEntry') {
    return earlierAction.kind === 'updateEntry' && earlierAction.payload.itemId === action.payload.itemId;
  }
  return action.payload.defectId === earlierAction.id;
}

/** Whether `action` brings a unit to a stage that the status of a later checkpoint can move it out of. */
function isShipmentPrerequisite({ kind, payload }) {
  return kind === 'advanceUnit' && SHIPMENT_SOURCE_STAGES.includes(getNextStage(payload.fromStage));
}

/**
 * `actions` are in queue order. `blockedIds` are the ids of the pending actions that wait, directly or not, for a failed
 * one. `sendableActions` has the next action of each record, oldest first.
 */
export function createSchedule(actions) {
  const blockedIds = new Set();
  const blockersByRecordId = new Map();
  const pendingRecordIds = new Set();
  const sendableActions = [];
  let hasShipmentPrerequisite = false;

  function appendUnblockedAction(action) {
    const isWaiting = action.kind === 'addCheckpoint' && hasShipmentPrerequisite;
    if (!isWaiting && !pendingRecordIds.has(getRecordId(action))) sendableActions.push(action);
    pendingRecordIds.add(getRecordId(action));
    hasShipmentPrerequisite ||= isShipmentPrerequisite(action);
  }

  function appendAction(action) {
    if (action.status === 'conflict') return;
    const blockers = blockersByRecordId.get(getRecordId(action)) ?? [];
    if (action.status === 'pending' && !blockers.some((blocker) => isDependentOn(action, blocker))) {
      appendUnblockedAction(action);
      return;
    }
    if (action.status === 'pending') blockedIds.add(action.id);
    blockers.push(action);
    blockersByRecordId.set(getRecordId(action), blockers);
  }

  actions.forEach(appendAction);
  return { blockedIds, sendableActions, appendAction };
}

/** Returns the changes to `action` after the server responded with `apiError`. */
export function getFailureChanges(action, { status, code, message }) {
  const attempts = action.attempts + 1;
  const isTransient = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  const changes = { attempts, error: { message, isTransient } };
  if (isTransient) return { ...changes, status: attempts < MAX_ATTEMPTS ? 'pending' : 'failed' };

  // The advance of a reassigned unit is kept like its other work, and is sent again once the unit is assigned back.
  const isRefusedAdvance = action.kind === 'advanceUnit' && code !== 'UNIT_NOT_ASSIGNED';
  return { ...changes, status: isRefusedAdvance ? 'conflict' : 'failed' };
}
