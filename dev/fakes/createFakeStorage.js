const KEY_PREFIX = 'storage:';
// SQLite's variable limit and the CursorWindow size on Android.
const KEY_COUNT_LIMIT = 999;
const VALUE_BYTE_LIMIT = 2 * 1024 * 1024;

const textEncoder = new globalThis.TextEncoder();

function measureEntry([key, value]) {
  if (typeof value !== 'string') {
    throw new Error(`The value of "${key}" has type ${typeof value}`);
  }
  const byteCount = textEncoder.encode(value).length;
  if (byteCount >= VALUE_BYTE_LIMIT) {
    throw new Error(`The value of "${key}" is too large: ${byteCount} bytes`);
  }
  return byteCount;
}

export function createFakeStorage({ backingStore }) {
  const writeStats = { keyCount: 0, byteCount: 0 };
  let isFailing = false;

  function assertAvailable(keys = []) {
    if (isFailing) {
      throw new Error('The storage is unavailable');
    }
    if (keys.length >= KEY_COUNT_LIMIT) {
      throw new Error(`Too many keys in one call: ${keys.length}`);
    }
  }

  function readKeys() {
    return [...backingStore.keys()]
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  }

  function readEntries(keys) {
    return Object.fromEntries(
      keys.map(key => [key, backingStore.get(KEY_PREFIX + key) ?? null]),
    );
  }

  function deleteKeys(keys) {
    keys.forEach(key => backingStore.delete(KEY_PREFIX + key));
  }

  return {
    async getAllKeys() {
      assertAvailable();
      // SQLite returns keys in index order, not in the order of insertion.
      return readKeys().sort();
    },

    async getMany(keys) {
      assertAvailable(keys);
      return readEntries(keys);
    },

    async setMany(valuesByKey) {
      assertAvailable(Object.keys(valuesByKey));
      const entries = Object.entries(valuesByKey);
      // The write is one transaction, so every entry is validated first.
      const byteCounts = entries.map(measureEntry);
      entries.forEach(([key, value], index) => {
        backingStore.set(KEY_PREFIX + key, value);
        writeStats.keyCount += 1;
        writeStats.byteCount += byteCounts[index];
      });
    },

    async removeMany(keys) {
      assertAvailable(keys);
      deleteKeys(keys);
    },

    async clear() {
      assertAvailable();
      deleteKeys(readKeys());
    },

    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },

    getEntries: () => readEntries(readKeys()),
    getWriteStats: () => ({ ...writeStats }),
  };
}
