import {
  diffCache,
  EMPTY_CACHE,
  listCacheKeys,
  readCache,
  selectCache,
} from './alertCache';
import { splitIntoBatches } from './batches';
import { encodeChangedRecords } from './records';

/** Loads the alert cache, then mirrors every state change to storage. */
export function startPersistence({
  scope,
  storage,
  ingestion,
  isStorageReadable,
}) {
  // The first save writes every record: the state may hold more than was read.
  let savedState = {};
  let savedCache = EMPTY_CACHE;

  async function writeBatches({ entries, removedKeys }) {
    for (const batch of splitIntoBatches(removedKeys)) {
      if (scope.isActive()) {
        await storage.removeMany(batch);
      }
    }
    for (const batch of splitIntoBatches(entries)) {
      if (scope.isActive()) {
        await storage.setMany(Object.fromEntries(batch));
      }
    }
  }

  /** Records go first, so that a cache too large to write never costs the queue. */
  async function writeChanges() {
    const state = scope.getState();
    const entries = encodeChangedRecords(state, savedState);
    await writeBatches({ entries, removedKeys: [] });
    savedState = state;
    if (state.isCacheLoaded) {
      const cache = selectCache(state);
      await writeBatches(diffCache(cache, savedCache));
      savedCache = cache;
    }
  }

  /** Never rejects: a failed write is flagged and repeated by the next save. */
  const saveChanges = scope.createSerialTask(async () => {
    // Writing over records that were not read would discard the stored queue.
    if (!isStorageReadable) {
      return;
    }
    const [{ status }] = await Promise.allSettled([writeChanges()]);
    const hasStorageError = status === 'rejected';
    if (hasStorageError !== scope.getState().hasStorageError) {
      scope.setState({ hasStorageError });
    }
  });

  async function readOrDiscardCache() {
    const keys = await listCacheKeys(storage);
    try {
      return await readCache(storage, keys);
    } catch {
      await writeBatches({ entries: [], removedKeys: keys });
      return EMPTY_CACHE;
    }
  }

  async function loadCache() {
    // Parsing the cache must not delay the push that started the process.
    await scope.waitForDelay(0);
    savedCache = await readOrDiscardCache().catch(() => EMPTY_CACHE);
    ingestion.storeCache(savedCache);
  }

  const cacheLoad = scope.trackWork(loadCache());
  scope.watchState(state => state, saveChanges);

  return { saveChanges, waitForCache: () => cacheLoad };
}
