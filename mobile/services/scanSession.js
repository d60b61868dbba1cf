// The scans of one continuous scanning session. Each is stored under its own key before it is confirmed.
import { getCodeKey, unitSchema } from '@cellhaul/domain';
import { createStore } from 'zustand';
import { getCodeLabel } from '../utils/labelFields.js';
import { throwStorageError } from './errors.js';
import { createMutex, readEntries } from './storageAccess.js';

const SCAN_FORMAT_VERSION = 1;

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
  const runExclusively = createMutex();

  async function ensureLoaded() {
    if (store.getState().isLoaded) return;
    const scans = (await readEntries(storage, keyPrefix)).map(([, value]) => JSON.parse(value));
    store.setState({ scans: scans.sort((first, second) => first.sequence - second.sequence), isLoaded: true });
  }

  function runOnLoadedScans(operation) {
    return runExclusively(() => ensureLoaded().then(operation)).catch(throwStorageError);
  }

  /** Resolves false, and stores nothing, when the session already has a scan with this `id`. */
  function addScan(fields) {
    return runOnLoadedScans(async () => {
      if (getScans().some(({ id }) => id === fields.id)) return false;
      const scan = { formatVersion: SCAN_FORMAT_VERSION, ...fields, sequence: (getScans().at(-1)?.sequence ?? 0) + 1 };
      await storage.setItem(getKey(scan), JSON.stringify(scan));
      store.setState({ scans: [...getScans(), scan] });
      return true;
    });
  }

  function removeScans(scans) {
    const scanIds = new Set(scans.map(({ id }) => id));
    return runOnLoadedScans(async () => {
      const removedScans = getScans().filter(({ id }) => scanIds.has(id));
      await storage.multiRemove(removedScans.map(getKey));
      store.setState({ scans: getScans().filter(({ id }) => !scanIds.has(id)) });
    });
  }

  return { store, loadScans: () => runOnLoadedScans(ensureLoaded), addScan, removeScans };
}
