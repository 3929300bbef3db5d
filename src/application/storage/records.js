import { parseJson } from '../../domain/fieldParsing';
import { createSessionState } from '../state';

// Records are the small values that a cold start reads before it rings.

const FORMAT_VERSION = 1;
const TAG_KEY = 'tag';
const FIELDS = [
  'pendingActions',
  'failedActions',
  'ringEnabled',
  'pushRegistration',
  'recentPushIds',
  'notificationResponseIds',
  'burstStartedAt',
  'notifiedAlerts',
  'incomingCall',
  'postedRingId',
  'postedRevisions',
  'noteDrafts',
];

function getRecordKey(field) {
  return `record:${field}`;
}

/** Returns `[key, text]` for each record of `state` that `savedState` lacks. */
export function encodeChangedRecords(state, savedState) {
  return FIELDS.filter(field => state[field] !== savedState[field]).map(
    field => {
      const value = state[field];
      const json = value instanceof Map ? [...value] : value;
      return [getRecordKey(field), JSON.stringify(json)];
    },
  );
}

/** Marks the storage as that of `connection`, with its first `records`. */
export function writeTag(storage, { serverUrl, deviceId }, records) {
  const tag = { formatVersion: FORMAT_VERSION, serverUrl, deviceId };
  return storage.setMany({
    [TAG_KEY]: JSON.stringify(tag),
    ...Object.fromEntries(encodeChangedRecords(records, {})),
  });
}

/** Returns undefined when `text` is missing or corrupt. */
function decodeRecord(text, initialValue) {
  const json = parseJson(text ?? '');
  const isMap = initialValue instanceof Map;
  if (Array.isArray(json) !== (isMap || Array.isArray(initialValue))) {
    return undefined;
  }
  return isMap ? new Map(json) : json;
}

/** A corrupt record is omitted, so that it does not cost the others. */
export async function readRecords(storage) {
  const texts = await storage.getMany([TAG_KEY, ...FIELDS.map(getRecordKey)]);
  const tag = JSON.parse(texts[TAG_KEY] ?? 'null');
  if (tag && tag.formatVersion !== FORMAT_VERSION) {
    throw new Error(`Unsupported record formatVersion ${tag.formatVersion}`);
  }
  const initialState = createSessionState();
  const entries = FIELDS.map(field => [
    field,
    decodeRecord(texts[getRecordKey(field)], initialState[field]),
  ]);
  const records = Object.fromEntries(
    entries.filter(([, value]) => value !== undefined),
  );
  const hasQueue = Boolean(texts[getRecordKey('pendingActions')]);
  return { tag, records, isQueueCorrupt: hasQueue && !records.pendingActions };
}

/**
 * Combines stored `records` with the actions, notifications and call that
 * `state` gained while the storage or the keychain was unreadable.
 */
export function restoreRecords(records, state) {
  const stored = { ...createSessionState(), ...records };

  function mergeLists(field, idField) {
    const items = [...stored[field], ...state[field]];
    return [...new Map(items.map(item => [item[idField], item])).values()];
  }

  return {
    ...records,
    pendingActions: mergeLists('pendingActions', 'id'),
    failedActions: mergeLists('failedActions', 'id'),
    notifiedAlerts: mergeLists('notifiedAlerts', 'alertId'),
    postedRevisions: new Map([
      ...stored.postedRevisions,
      ...state.postedRevisions,
    ]),
    incomingCall: state.incomingCall ?? stored.incomingCall,
    postedRingId: state.postedRingId ?? stored.postedRingId,
    navigationRequest: state.navigationRequest,
  };
}
