// Storage operations that the queue, the scan sessions and the cache share.

/** Returns `runExclusively(operation)`, which runs operations one at a time, in the order of the calls. */
export function createMutex() {
  let lastOperation = Promise.resolve();
  return function runExclusively(operation) {
    const result = lastOperation.then(() => operation());
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}

export async function listKeys(storage, keyPrefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

/** Returns the `[key, value]` pairs under `keyPrefix`, in no order. */
export async function readEntries(storage, keyPrefix) {
  const entries = await storage.multiGet(await listKeys(storage, keyPrefix));
  // iOS lists a key without a value when the app was killed while removing it.
  return entries.filter(([, value]) => value !== null);
}
