// Decides which pending action is sent next, and what a refusal does to it.

export const MAX_ATTEMPTS = 5;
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

/** Returns the ids of the pending actions that wait, directly or not, for a failed one. */
export function findBlockedActionIds(actions) {
  const blockedIds = new Set();
  const blockersByRecordId = new Map();
  for (const action of actions) {
    const blockers = blockersByRecordId.get(getRecordId(action)) ?? [];
    const isBlocked = action.status === 'pending' && blockers.some((blocker) => isDependentOn(action, blocker));
    if (isBlocked) blockedIds.add(action.id);
    if (isBlocked || action.status === 'failed') blockersByRecordId.set(getRecordId(action), [...blockers, action]);
  }
  return blockedIds;
}

/** Returns the oldest sendable action of each record, oldest first. */
export function findSendableActions(actions) {
  const blockedIds = findBlockedActionIds(actions);
  const actionsByRecordId = new Map();
  for (const action of actions) {
    const isSendable = action.status === 'pending' && !blockedIds.has(action.id);
    if (isSendable && !actionsByRecordId.has(getRecordId(action))) actionsByRecordId.set(getRecordId(action), action);
  }
  return [...actionsByRecordId.values()];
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
