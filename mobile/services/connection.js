// Tracks whether the API is reachable. The outcome of requests decides; the network listener only prompts a check.
import { createStore } from 'zustand';
import { ignoreRequestError } from './errors.js';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 10_000;

/** `sendProbe` makes a request through the API client, which reports its outcome like that of any other. */
export function createConnection({ network, sendProbe }) {
  const store = createStore(() => ({ isOnline: true }));
  const isOnline = () => store.getState().isOnline;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;
  let timer;

  function setOnline(value) {
    if (value !== isOnline()) store.setState({ isOnline: value });
  }

  /**
   * Returns `reportOutcome(isReachable)` for a request that starts now. The outcome is ignored if the state has changed
   * since: otherwise a failing request and a slower successful one would trigger each other's repeat without a pause.
   */
  function trackRequest() {
    const initialState = store.getState();
    return (isReachable) => {
      if (store.getState() === initialState) setOnline(isReachable);
    };
  }

  async function checkConnection() {
    if (!isOnline()) await sendProbe().catch(ignoreRequestError);
  }

  function scheduleProbe() {
    timer = setTimeout(() => {
      probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      scheduleProbe();
      checkConnection();
    }, probeDelayMs);
  }

  /** The backoff is reset only by a connection that lasts. */
  function handleStateChange() {
    clearTimeout(timer);
    if (isOnline()) timer = setTimeout(() => (probeDelayMs = FIRST_PROBE_DELAY_MS), MAX_PROBE_DELAY_MS);
    else scheduleProbe();
  }

  /** Returns a function that stops the monitoring. */
  function startMonitoring() {
    const unsubscribeFunctions = [
      store.subscribe(handleStateChange),
      network.addListener((isConnected) => (isConnected ? checkConnection() : setOnline(false))),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { store, isOnline, trackRequest, checkConnection, startMonitoring };
}
