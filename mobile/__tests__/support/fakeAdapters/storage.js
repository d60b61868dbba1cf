// In-memory key-value stores. `storage` enforces the limits of AsyncStorage's SQLite database on Android.
const MAX_READ_BYTES = 2 * 1024 * 1024;
const CAPACITY_BYTES = 6 * 1024 * 1024;
const SECURE_STORE_KEY = /^[\w.-]+$/;

function assertString(key, value) {
  if (typeof value !== 'string') throw new TypeError(`The value of key "${key}" must be a string: ${typeof value}`);
}

function getEntryBytes(key, value) {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

export function createFakeSecureStore() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      if (!SECURE_STORE_KEY.test(key)) throw new Error(`The key "${key}" must match ${SECURE_STORE_KEY}`);
      assertString(key, value);
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}

export function createFakeStorage() {
  const valuesByKey = new Map();
  let usedBytes = 0;
  let isFull = false;
  let failingKeySubstring = null;

  async function multiGet(keys) {
    if (failingKeySubstring !== null && keys.some((key) => key.includes(failingKeySubstring))) {
      failingKeySubstring = null;
      throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    }
    if (keys.some((key) => getEntryBytes(key, valuesByKey.get(key)) > MAX_READ_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return keys.map((key) => [key, valuesByKey.get(key) ?? null]);
  }

  /** Stores all of `entries` or none, as the native transaction does. */
  async function multiSet(entries) {
    let nextUsedBytes = usedBytes;
    for (const [key, value] of new Map(entries)) {
      assertString(key, value);
      nextUsedBytes += getEntryBytes(key, value) - getEntryBytes(key, valuesByKey.get(key));
    }
    if (isFull || nextUsedBytes > CAPACITY_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    entries.forEach(([key, value]) => valuesByKey.set(key, value));
    usedBytes = nextUsedBytes;
  }

  async function multiRemove(keys) {
    for (const key of keys) {
      usedBytes -= getEntryBytes(key, valuesByKey.get(key));
      valuesByKey.delete(key);
    }
  }

  const storage = {
    capacityBytes: CAPACITY_BYTES,
    async getItem(key) {
      const [[, value]] = await multiGet([key]);
      return value;
    },
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    // The native order is unspecified. A descending order exposes a caller that relies on it.
    getAllKeys: async () => [...valuesByKey.keys()].sort().reverse(),
    multiGet,
    multiSet,
    multiRemove,
  };

  const controls = {
    /** Rejects the next `getItem` or `multiGet` that reads a key containing `keySubstring`. */
    failNextStorageRead(keySubstring = '') {
      failingKeySubstring = keySubstring;
    },
    setStorageFull(value) {
      isFull = value;
    },
  };

  return { storage, controls };
}
