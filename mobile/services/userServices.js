// Builds the services that belong to one signed-in user, and starts and stops them together.
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createApiClient } from './apiClient.js';
import { createCachedUnits } from './cache/cachedUnits.js';
import { cacheConfirmedAction } from './cache/confirmedActions.js';
import { createCachePersistence } from './cache/persistence.js';
import { createRefresher } from './cache/refresher.js';
import { createConnection } from './connection.js';
import { ignoreRequestError, isAccessError } from './errors.js';
import { startLiveUpdates } from './liveUpdates.js';
import { createPhotoCapture } from './photoCapture.js';
import { createPositionSharing } from './positionSharing.js';
import { createQueueProcessor } from './queue/processor.js';
import { createQueue } from './queue/queue.js';
import { getRecordId } from './queue/scheduling.js';
import { createQueueStorage } from './queue/storage.js';

const userQueuesByAdapters = new WeakMap();

/** The queue outlives the services, which a role change can replace while a photo or a bulk action is being queued. */
function getUserQueue(adapters, userId) {
  if (userQueuesByAdapters.get(adapters)?.userId !== userId) {
    const queueStorage = createQueueStorage({ storage: adapters.storage, files: adapters.files, userId });
    const queue = createQueue({ queueStorage, createUuid: adapters.crypto.createUuid });
    userQueuesByAdapters.set(adapters, { userId, queue, queueStorage });
  }
  return userQueuesByAdapters.get(adapters);
}

/** `onError(error)` reports a failure of background work, and `onQueryError(error, query)` that of a query. */
export function createUserServices({ apiUrl, adapters, session, clearSession, onError, onQueryError }) {
  const { token, user } = session;
  let stopFunctions = [];
  let isSessionEnded = false;

  const connection = createConnection({ network: adapters.network, sendProbe: () => api.get('/health') });
  const api = createApiClient({
    apiUrl,
    adapters,
    token,
    onUnauthorized: () => endSession({ wasRevoked: true }).catch(onError),
    trackRequest: connection.trackRequest,
  });

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
  const cachedUnits = createCachedUnits(queryClient);
  const cachePersistence = createCachePersistence({ storage: adapters.storage, queryClient, user });
  const refresher = createRefresher({ queryClient, user });

  const { queue, queueStorage } = getUserQueue(adapters, user.id);
  const queueProcessor = createQueueProcessor({
    queue,
    queueStorage,
    api,
    connection,
    onActionApplied: handleAppliedAction,
    onError,
  });
  const photoCapture = createPhotoCapture({ adapters, queue, userId: user.id });
  const positionSharing = createPositionSharing({ api, location: adapters.location, onError });

  /** Refused data is deleted rather than hidden, or it would reappear when a later error replaces the refusal. */
  function handleQueryError(error, query) {
    if (isAccessError(error)) query.setState({ data: undefined });
    onQueryError(error, query);
  }

  async function handleAppliedAction(action) {
    await cacheConfirmedAction({ queryClient, user }, action);
    await cachePersistence.flushChanges();
    refresher.scheduleRefresh({ recordId: getRecordId(action) });
  }

  /** A queue that fails to load reports it in its store, and does not keep the app from opening. */
  async function loadStoredData() {
    await Promise.allSettled([cachePersistence.restoreQueries(), queue.loadQueue()]);
  }

  /** For pull-to-refresh and Retry. Offline, a refetch would wait for the connection, so only that is checked. */
  function refreshScreen() {
    return connection.isOnline()
      ? refresher.refreshQueries({ resources: ['templateItems'] })
      : connection.checkConnection();
  }

  function handleAppStateChange(appState) {
    focusManager.setFocused(appState !== 'background');
    if (appState !== 'active') return;
    connection.checkConnection();
    queueProcessor.processQueue();
  }

  function startServices() {
    onlineManager.setEventListener((setOnline) => {
      setOnline(connection.isOnline());
      return connection.store.subscribe(({ isOnline }) => setOnline(isOnline));
    });
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    stopFunctions = [
      connection.startMonitoring(),
      cachePersistence.startPersisting(),
      queueProcessor.startProcessing(),
      startLiveUpdates({ apiUrl, token, queryClient, refresher }),
      positionSharing.stopSharing,
      refresher.cancelRefresh,
      () => appStateSubscription.remove(),
    ];
    // focusManager is global, and still has the state in which the previous user's services stopped.
    handleAppStateChange(AppState.currentState);
    photoCapture.recoverPhotos().catch(onError);
  }

  function stopServices() {
    stopFunctions.splice(0).forEach((stop) => stop());
  }

  /** Deletes the cache, and keeps the queue for the user's next sign-in. */
  async function endSession({ wasRevoked }) {
    if (isSessionEnded) return;
    isSessionEnded = true;
    stopServices();
    try {
      await Promise.all([cachePersistence.deleteCache(), adapters.files.clearCache()]);
    } finally {
      // The session is cleared last, so that a kill in between cannot leave a signed-out phone with the user's data.
      await clearSession({ wasRevoked });
    }
  }

  /** Does not wait for the server. If the request is lost, the session expires there by itself. */
  function signOut() {
    api.sendRequest({ method: 'post', url: '/auth/logout' }).catch(ignoreRequestError);
    return endSession({ wasRevoked: false });
  }

  return {
    user,
    api,
    connection,
    queryClient,
    cachedUnits,
    cachePersistence,
    refresher,
    queue,
    queueProcessor,
    photoCapture,
    positionSharing,
    loadStoredData,
    refreshScreen,
    startServices,
    stopServices,
    signOut,
  };
}
