// Runs a user's services on a simulated phone, without rendering.
import { QueryObserver } from '@tanstack/react-query';
import { downloadOfflineRecords } from '../../services/cache/offlineDownload.js';
import { queryKeys } from '../../services/cache/queryKeys.js';
import { createUserServices } from '../../services/userServices.js';
import { createAppProcess } from './appProcess.js';
import { createPhone } from './phone.js';
import { server } from './server.js';
import { waitUntil } from './timers.js';

const killFunctions = [];
afterEach(() => killFunctions.splice(0).forEach((killApp) => killApp()));

/** Returns the services, not yet started, and the phone's members. `onStep` is that of `createAppProcess`. */
export function createServices({ client, phone, onStep }) {
  const { adapters, killProcess } = createAppProcess(phone.adapters, onStep);
  const callbacks = { clearSession: jest.fn(async () => {}), onError: console.error, onQueryError: jest.fn() };
  const services = createUserServices({ apiUrl: phone.proxy.url, adapters, session: client, ...callbacks });

  function killApp() {
    killProcess();
    services.stopServices();
  }

  function restartApp() {
    killApp();
    return launchServices({ client, phone });
  }

  killFunctions.push(killApp);
  return { ...services, ...phone, ...callbacks, phone, killApp, restartApp };
}

/** Starts the services of the user of `client`, on `phone` or on a new phone. */
export async function launchServices({ client, phone }) {
  const app = createServices({ client, phone: phone ?? (await createPhone()) });
  await app.loadStoredData();
  app.startServices();
  return app;
}

/** Creates an engineer with a unit at Dispatched, whose checklist `items` are two ticks. */
export async function createAssignment() {
  const client = await server.createClient('engineer');
  const unit = await server.createUnitWithoutHistory({ stage: 'Dispatched', engineerId: client.user.id });
  return { client, unit, items: await server.listTemplateItems(unit.stage) };
}

/** Resolves with the manifest. */
export function downloadRecords(app) {
  const queryFn = ({ signal }) => downloadOfflineRecords(app, signal);
  return app.queryClient.fetchQuery({ queryKey: queryKeys.offlineManifest, queryFn });
}

/** Fetches and caches the unit's detail, as opening its screen does. */
export function fetchUnit({ api, queryClient }, { id }) {
  return queryClient.fetchQuery({ queryKey: queryKeys.unit(id), queryFn: () => api.get(`/units/${id}`) });
}

export function getCachedUnit({ queryClient }, { id }) {
  return queryClient.getQueryData(queryKeys.unit(id));
}

/** Fetches and caches the first page of the list at `url`, and returns its query key. */
export async function fetchList({ api, queryClient }, url) {
  const queryKey = ['list', url, {}];
  await queryClient.fetchInfiniteQuery({ queryKey, queryFn: () => api.get(url), initialPageParam: null });
  return queryKey;
}

/** Keeps a query active, as a visible screen does. Returns a function that reads its data. */
export function observeQuery({ api, queryClient }, queryKey, url) {
  const observer = new QueryObserver(queryClient, { queryKey, queryFn: () => api.get(url) });
  observer.subscribe(() => {});
  return () => observer.getCurrentResult().data;
}

export function enqueueActions({ queue }, actions) {
  return Promise.all(actions.map(queue.enqueueAction));
}

/** Returns an offline phone on which the user of `client` has queued the result of `createActions(device)`. */
export async function createPhoneWithQueue(client, createActions) {
  const app = await launchServices({ client });
  app.goOffline();
  await enqueueActions(app, createActions(app.device));
  app.killApp();
  return app.phone;
}

/** Waits until no action is being sent and the queue's actions have `expectedStatuses`, in order. */
export function waitForStatuses({ queue, queueProcessor }, expectedStatuses) {
  return waitUntil(() => {
    expect(queue.getActions().map(({ status }) => status)).toEqual(expectedStatuses);
    return queueProcessor.store.getState().activeActionId === null;
  });
}

export function countResponses({ proxy }, path) {
  return proxy.requests.filter((request) => request.path === path && request.status).length;
}

export function isWriteRequest({ method }) {
  return method !== 'GET';
}

/** Returns a function for `proxy.setFault` that gives the successive write requests `faults`, and later ones none. */
export function createWriteFaults(faults) {
  const remainingFaults = [...faults];
  return (request) => (isWriteRequest(request) ? remainingFaults.shift() : null);
}
