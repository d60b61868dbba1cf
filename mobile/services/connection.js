// Tracks whether the API is reachable. The outcome of requests decides; the network listener only prompts a check.
import { createStore } from 'zustand';
import { ignoreRequestError } from './errors.js';

const PROBE_INTERVAL_MS = 10_000;

/** `sendProbe` makes a request through the API client, which reports the outcome to `setOnline`. */
export function createConnection({ network, sendProbe }) {
  const store = createStore(() => ({ isOnline: true }));
  const isOnline = () => store.getState().isOnline;

  function setOnline(value) {
    if (value !== isOnline()) store.setState({ isOnline: value });
  }

  async function checkConnection() {
    if (!isOnline()) await sendProbe().catch(ignoreRequestError);
  }

  /** Returns a function that stops the monitoring. */
  function startMonitoring() {
    const timer = setInterval(checkConnection, PROBE_INTERVAL_MS);
    const unsubscribe = network.subscribe((isConnected) => (isConnected ? checkConnection() : setOnline(false)));
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { store, isOnline, setOnline, checkConnection, startMonitoring };
}
