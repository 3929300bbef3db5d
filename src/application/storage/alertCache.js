import { splitIntoBatches } from './batches';

// Each alert and timeline has its own key, so a change rewrites only itself.

const FORMAT_VERSION = 1;
const CACHE_PREFIX = 'cache:';
const METADATA_KEY = `${CACHE_PREFIX}metadata`;
const ALERT_PREFIX = `${CACHE_PREFIX}alert:`;
const TIMELINE_PREFIX = `${CACHE_PREFIX}timeline:`;

// Android cannot read a row over 2 MB, and a code unit takes up to 3 bytes.
const MAX_VALUE_LENGTH = 500_000;

export const EMPTY_CACHE = {
  alertsById: new Map(),
  timelines: new Map(),
  metadata: null,
};

export async function listCacheKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(CACHE_PREFIX));
}

/** Rejects when the cache is corrupt or has another format version. */
export async function readCache(storage, keys) {
  const cache = { alertsById: new Map(), timelines: new Map(), metadata: null };
  for (const batch of splitIntoBatches(keys)) {
    const texts = await storage.getMany(batch);
    batch.forEach(key => addEntry(cache, key, JSON.parse(texts[key])));
  }
  if (keys.length > 0 && !cache.metadata) {
    throw new Error(`The cache has no '${METADATA_KEY}' entry`);
  }
  return cache;
}

function addEntry(cache, key, json) {
  if (key === ALERT_PREFIX + json.id) {
    cache.alertsById.set(json.id, json);
  } else if (key.startsWith(TIMELINE_PREFIX) && Array.isArray(json)) {
    cache.timelines.set(key.slice(TIMELINE_PREFIX.length), json);
  } else if (key === METADATA_KEY && json.formatVersion === FORMAT_VERSION) {
    cache.metadata = selectMetadata(json);
  } else {
    throw new Error(`A cache entry is not in format ${FORMAT_VERSION}`);
  }
}

function selectMetadata({
  lastSyncAt,
  omittedAlertCount,
  malformedAlertCount,
}) {
  return { lastSyncAt, omittedAlertCount, malformedAlertCount };
}

export function selectCache(state) {
  const { alertsById, timelines } = state;
  return { alertsById, timelines, metadata: selectMetadata(state) };
}

/** Returns the `[key, text]` entries to write and the keys to remove. */
export function diffCache(cache, savedCache) {
  const changes = { entries: [], removedKeys: [] };

  function diffMap(field, prefix, encodeValue) {
    const [map, savedMap] = [cache[field], savedCache[field]];
    if (map === savedMap) {
      return;
    }
    map.forEach((value, id) => {
      if (savedMap.get(id) !== value) {
        changes.entries.push([prefix + id, encodeValue(value)]);
      }
    });
    savedMap.forEach((value, id) => {
      if (!map.has(id)) {
        changes.removedKeys.push(prefix + id);
      }
    });
  }

  diffMap('alertsById', ALERT_PREFIX, encodeAlert);
  diffMap('timelines', TIMELINE_PREFIX, encodeTimeline);
  // Written last, so that an interrupted write does not advance `lastSyncAt`.
  const metadataText = encodeMetadata(cache.metadata);
  if (metadataText !== encodeMetadata(savedCache.metadata)) {
    changes.entries.push([METADATA_KEY, metadataText]);
  }
  return changes;
}

function encodeMetadata(metadata) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...metadata });
}

/** An oversized alert keeps its row offline and is completed by a fetch. */
function encodeAlert(alert) {
  const text = JSON.stringify(alert);
  if (text.length <= MAX_VALUE_LENGTH) {
    return text;
  }
  return JSON.stringify({
    ...alert,
    title: alert.title.slice(0, MAX_VALUE_LENGTH / 2),
    description: '',
    labels: {},
    isPartial: true,
  });
}

function encodeTimeline(events) {
  const text = JSON.stringify(events);
  return text.length <= MAX_VALUE_LENGTH ? text : '[]';
}
