import { parseJson } from '../../domain/fieldParsing';

// Records are the small values that a cold start reads before it rings.

const FORMAT_VERSION = 1;
const TAG_KEY = 'tag';
const MAP_FIELDS = ['noteDrafts', 'postedRevisions'];
const FIELDS = [
  'pendingActions',
  'failedActions',
  'ringEnabled',
  'pushRegistration',
  'recentPushIds',
  'recentResponseIds',
  'burstStartedAt',
  'notifiedAlerts',
  'incomingCall',
  ...MAP_FIELDS,
];

function getRecordKey(field) {
  return `record:${field}`;
}

/** Returns `[key, text]` for each record of `state` that `savedState` lacks. */
export function encodeChangedRecords(state, savedState) {
  return FIELDS.filter(field => state[field] !== savedState[field]).map(
    field => {
      const isMap = MAP_FIELDS.includes(field);
      const json = isMap ? [...state[field]] : state[field];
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

/** A corrupt record is omitted, so that it does not cost the others. */
export async function readRecords(storage) {
  const texts = await storage.getMany([TAG_KEY, ...FIELDS.map(getRecordKey)]);
  const records = {};
  for (const field of FIELDS) {
    const json = parseJson(texts[getRecordKey(field)] ?? '');
    if (json !== undefined) {
      records[field] = MAP_FIELDS.includes(field) ? new Map(json) : json;
    }
  }
  const hasQueue = Boolean(texts[getRecordKey('pendingActions')]);
  return {
    tag: JSON.parse(texts[TAG_KEY] ?? 'null'),
    records,
    isQueueCorrupt: hasQueue && !records.pendingActions,
  };
}

/**
 * Combines stored `records` with what `state` gained while the storage or the
 * keychain was unreadable: queued actions and a call that is ringing.
 */
export function restoreRecords(records = {}, state) {
  const actions = [...(records.pendingActions ?? []), ...state.pendingActions];
  const actionsById = new Map(actions.map(action => [action.id, action]));
  return {
    ...records,
    pendingActions: [...actionsById.values()],
    incomingCall: state.incomingCall ?? records.incomingCall ?? null,
    navigationRequest: state.navigationRequest,
  };
}
