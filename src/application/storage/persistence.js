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
  // The queue may hold actions taken while the storage was unreadable.
  let savedState = { ...scope.getState(), pendingActions: null };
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

  async function writeChanges() {
    const state = scope.getState();
    const cache = state.isCacheLoaded ? selectCache(state) : savedCache;
    const { entries, removedKeys } = diffCache(cache, savedCache);
    // Records go last: an action leaves the queue after its reply is cached.
    await writeBatches({
      entries: [...entries, ...encodeChangedRecords(state, savedState)],
      removedKeys,
    });
    savedState = state;
    if (state.isCacheLoaded) {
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
