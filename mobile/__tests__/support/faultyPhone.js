// A phone for the queue's property test. Its requests meet given faults, and its app is killed and launched again.
import { setTimeout as delay } from 'node:timers/promises';
import { createSchedule } from '../../services/queue/scheduling.js';
import { createPhone } from './phone.js';
import { createServices, fetchUnit } from './services.js';
import { expireBackoffTimers } from './timers.js';

const IDLE_TIMEOUT_MS = 50_000;

/** `cachedUnits` are fetched first, so that confirming an action also writes to the stored cache. */
export async function createFaultyPhone(client, cachedUnits) {
  const phone = await createPhone();
  const { storage, files } = phone.adapters;
  const faultsByActionId = new Map();
  const failedActionIds = new Set();
  const faultCounts = { kill: 0, dropRequest: 0, dropResponse: 0, unavailable: 0, captivePortal: 0 };
  let remainingStepCount = Infinity;
  let isConnected = true;
  let app;
  let killPromise;
  let resolveKill;

  function launchApp() {
    killPromise = new Promise((resolve) => (resolveKill = resolve));
    app = createServices({ client, phone, onStep: countStep });
    app.queue.store.subscribe(({ actions }) => {
      for (const { id, status } of actions) if (status === 'failed') failedActionIds.add(id);
    });
    return app.loadStoredData().then(app.startServices);
  }

  /** A step is the moment before or after a storage or file call, or the arrival of a request at the proxy. */
  function countStep() {
    remainingStepCount -= 1;
    if (remainingStepCount !== 0) return;
    faultCounts.kill += 1;
    app.killApp();
    resolveKill();
    launchApp();
  }

  function getFault({ headers }) {
    if (!isConnected) return 'dropRequest';
    countStep();
    const fault = faultsByActionId.get(headers['idempotency-key'])?.shift();
    if (fault) faultCounts[fault] += 1;
    return fault;
  }

  function setConnected(value) {
    isConnected = value;
    phone.device.setConnected(value);
  }

  /** Resolves with the action, or with undefined if the app is killed before it confirms the action. */
  async function enqueueAction(fields, faults) {
    const id = phone.adapters.crypto.createUuid();
    jest.spyOn(phone.adapters.crypto, 'createUuid').mockReturnValueOnce(id);
    faultsByActionId.set(id, [...faults]);
    return Promise.race([killPromise, app.queue.enqueueAction(fields)]);
  }

  const listFailedActions = () => app.queue.getActions().filter(({ status }) => status === 'failed');

  function retryFailedActions() {
    return Promise.race([killPromise, Promise.all(listFailedActions().map(app.queue.retryAction))]);
  }

  function isIdle() {
    const { isLoaded, actions } = app.queue.store.getState();
    return isLoaded && (!isConnected || createSchedule(actions).sendableActions.length === 0);
  }

  /** Waits, skipping every backoff delay, until the queue has nothing that it could send. */
  async function waitUntilIdle() {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    while (!isIdle()) {
      if (Date.now() > deadline) throw new Error(`The queue has stalled: ${JSON.stringify(app.queue.getActions())}`);
      expireBackoffTimers();
      await delay(5);
    }
  }

  /** Sends all that can be sent, and launches the app once more, which deletes the files that a kill left behind. */
  async function drainQueue() {
    setConnected(true);
    await waitUntilIdle();
    for (let retryCount = 0; retryCount < faultsByActionId.size && listFailedActions().length > 0; retryCount += 1) {
      await retryFailedActions();
      await waitUntilIdle();
    }
    remainingStepCount = Infinity;
    app.killApp();
    await launchApp();
  }

  async function listStoredActions() {
    const keys = await storage.getAllKeys();
    const entries = await storage.multiGet(keys.filter((key) => key.startsWith('queue:')));
    return entries.map(([, value]) => JSON.parse(value)).filter(Boolean);
  }

  phone.proxy.setFault(getFault);
  await launchApp();
  await Promise.all(cachedUnits.map((unit) => fetchUnit(app, unit)));

  return {
    device: phone.device,
    faultCounts,
    failedActionIds,
    enqueueAction,
    retryFailedActions,
    waitUntilIdle,
    drainQueue,
    listStoredActions,
    listStoredFiles: () => files.listDocuments(`queue/${client.user.id}`),
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    scheduleKill: (stepCount) => (remainingStepCount = stepCount),
    close() {
      app.killApp();
      phone.proxy.close();
    },
  };
}
