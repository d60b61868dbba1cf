// The scans of one continuous scanning session. Each is stored under its own key before it is confirmed.
import { getCodeKey, unitSchema } from '@cellhaul/domain';
import { createStore } from 'zustand';
import { getCodeLabel } from '../utils/labelFields.js';
import { StorageError } from './errors.js';

const SCAN_FORMAT_VERSION = 1;

function throwStorageError(cause) {
  throw new StorageError({ cause });
}

/** Returns the scan of a `code` that matches no known unit. The model and batch codes beside a label are refused. */
export function createUnmatchedScan(code) {
  const label = getCodeLabel(code);
  const refusal = unitSchema.shape.qrCode.safeParse(code).error?.issues[0].message;
  return { id: getCodeKey(label), label, code, refusal };
}

/** A scan is `{ id, label, ... }`. Two scans with the same `id` name the same unit. */
export function createScanSession({ storage, userId, sessionName }) {
  const keyPrefix = `scans:${userId}:${sessionName}:`;
  const store = createStore(() => ({ scans: [], isLoaded: false }));
  const getScans = () => store.getState().scans;
  const getKey = ({ sequence }) => keyPrefix + sequence;
  let lastOperation = Promise.resolve();

  async function ensureLoaded() {
    if (store.getState().isLoaded) return;
    const keys = await storage.getAllKeys();
    const storedEntries = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
    const scans = storedEntries.map(([, value]) => JSON.parse(value));
    store.setState({ scans: scans.sort((first, second) => first.sequence - second.sequence), isLoaded: true });
  }

  /** Runs operations one at a time, on the loaded scans. */
  function runExclusively(operation) {
    const result = lastOperation.then(ensureLoaded).then(operation).catch(throwStorageError);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Resolves false, and stores nothing, when the session already has a scan with this `id`. */
  function addScan(fields) {
    return runExclusively(async () => {
      if (getScans().some(({ id }) => id === fields.id)) return false;
      const scan = { formatVersion: SCAN_FORMAT_VERSION, ...fields, sequence: (getScans().at(-1)?.sequence ?? 0) + 1 };
      await storage.setItem(getKey(scan), JSON.stringify(scan));
      store.setState({ scans: [...getScans(), scan] });
      return true;
    });
  }

  function removeScans(scans) {
    const scanIds = new Set(scans.map(({ id }) => id));
    return runExclusively(async () => {
      const removedScans = getScans().filter(({ id }) => scanIds.has(id));
      await storage.multiRemove(removedScans.map(getKey));
      store.setState({ scans: getScans().filter(({ id }) => !scanIds.has(id)) });
    });
  }

  return { store, loadScans: () => runExclusively(ensureLoaded), addScan, removeScans };
}
