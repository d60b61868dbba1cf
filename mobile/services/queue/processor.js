// Sends pending actions to the server: one run at a time, in order for each record, with exponential backoff.
import { ApiError } from '@cellhaul/domain';
import { createStore } from 'zustand';
import { NetworkError } from '../errors.js';
import { createActionRequest } from './requests.js';
import { findSendableActions, getFailureChanges } from './scheduling.js';

const DEFAULT_FIRST_RETRY_DELAY_MS = 1000;

/** `onActionApplied(action)` is awaited after the server confirms an action and before the action is removed. */
export function createQueueProcessor(dependencies) {
  const { queue, queueStorage, api, connection, onActionApplied, onError } = dependencies;
  const { firstRetryDelayMs = DEFAULT_FIRST_RETRY_DELAY_MS } = dependencies;
  const store = createStore(() => ({ activeActionId: null, uploadProgress: 0 }));
  const retryTimersByActionId = new Map();
  // Actions whose request lost the connection. They yield to other records, so a large file cannot starve the rest.
  const interruptedActionIds = new Set();
  let isStarted = false;
  let isRunning = false;

  function findNextAction() {
    if (!isStarted || !connection.isOnline()) return undefined;
    const dueActions = findSendableActions(queue.getActions()).filter(({ id }) => !retryTimersByActionId.has(id));
    return dueActions.find(({ id }) => !interruptedActionIds.has(id)) ?? dueActions[0];
  }

  async function sendAction(action) {
    const request = createActionRequest(action);
    if (!action.file) return api.sendRequest(request);

    const file = await queueStorage.resolveFile(action.file);
    if (!file) throw new ApiError('FILE_MISSING', { status: 400, message: 'The file is no longer on this phone' });
    return api.uploadFile({ ...request, file, onProgress: (uploadProgress) => store.setState({ uploadProgress }) });
  }

  function scheduleRetry(actionId, attempts) {
    const handleTimeout = () => {
      retryTimersByActionId.delete(actionId);
      processQueue();
    };
    retryTimersByActionId.set(actionId, setTimeout(handleTimeout, firstRetryDelayMs * 2 ** (attempts - 1)));
  }

  /** Neither a lost connection nor an ended session uses an attempt. */
  async function handleFailure(action, error) {
    if (error instanceof NetworkError) {
      if (action.file) interruptedActionIds.add(action.id);
      return;
    }
    if (!(error instanceof ApiError)) throw error;
    if (error.status === 401 || !isStarted) return stopProcessing();

    const changes = getFailureChanges(action, error);
    if (changes.status === 'pending') scheduleRetry(action.id, changes.attempts);
    await queue.updateAction(action.id, changes);
  }

  async function processAction(action) {
    store.setState({ activeActionId: action.id, uploadProgress: 0 });
    try {
      await sendAction(action);
    } catch (error) {
      return handleFailure(action, error);
    }
    // After a stop, another queue may own the storage. It sends the action again, and the server repeats its response.
    if (!isStarted) return;
    await onActionApplied(action);
    await queue.removeAction(action);
    interruptedActionIds.delete(action.id);
  }

  async function processQueue() {
    if (isRunning) return;
    isRunning = true;
    try {
      for (let action = findNextAction(); action; action = findNextAction()) await processAction(action);
    } catch (error) {
      onError(error);
    } finally {
      isRunning = false;
      store.setState({ activeActionId: null });
    }
  }

  function stopProcessing() {
    isStarted = false;
    retryTimersByActionId.forEach((timer) => clearTimeout(timer));
    retryTimersByActionId.clear();
  }

  /** Processes now, and whenever the queue or the connection changes. Returns a function that stops it. */
  function startProcessing() {
    isStarted = true;
    const unsubscribeFunctions = [queue.store, connection.store].map((source) => source.subscribe(processQueue));
    processQueue();
    return () => {
      stopProcessing();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { store, startProcessing, processQueue };
}
