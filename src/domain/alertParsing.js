import {
  isObject,
  parseId,
  parseKeyword,
  parseSeverity,
  parseStatus,
  parseText,
  parseTime,
} from './fieldParsing';

const EVENT_TYPES = [
  'triggered',
  'notified',
  'acknowledged',
  'resolved',
  'note',
];

/** Returns null when `json` has no usable id or status. */
export function parseAlert(json) {
  const id = parseId(json?.id);
  const status = parseStatus(json?.status);
  if (id === null || status === null) {
    return null;
  }
  const createdAt = parseTime(json.createdAt);
  const acknowledgedAt = parseTime(json.acknowledgedAt);
  const resolvedAt = parseTime(json.resolvedAt);
  const updatedAt =
    parseTime(json.updatedAt) ?? resolvedAt ?? acknowledgedAt ?? createdAt;
  return {
    id,
    title: parseText(json.title).trim(),
    description: parseText(json.description),
    severity: parseSeverity(json.severity),
    status,
    service: parseText(json.service).trim(),
    source: parseText(json.source).trim(),
    labels: parseLabels(json.labels),
    createdAt: createdAt ?? updatedAt,
    acknowledgedAt,
    acknowledgedBy: parseText(json.acknowledgedBy) || null,
    resolvedAt: status === 'resolved' ? (resolvedAt ?? updatedAt) : null,
    resolvedBy: parseText(json.resolvedBy) || null,
    updatedAt: updatedAt ?? 0,
  };
}

function parseLabels(json) {
  if (!isObject(json)) {
    return {};
  }
  // Copying valid labels would be the largest cost of reading a long list.
  if (Object.values(json).every(value => typeof value === 'string')) {
    return json;
  }
  return Object.fromEntries(
    Object.entries(json).map(([key, value]) => [key, parseText(value)]),
  );
}

/** Returns the events oldest first. An unknown event type reads as a note. */
export function parseTimeline(jsonEvents, alertId) {
  return jsonEvents
    .filter(isObject)
    .map((json, index) => {
      const type = parseKeyword(json.type);
      const isKnownType = EVENT_TYPES.includes(type);
      return {
        id: parseId(json.id) ?? `${alertId}:${index}`,
        alertId,
        type: isKnownType ? type : 'note',
        actor: parseText(json.actor) || null,
        note: parseText(json.note) || (isKnownType ? null : type),
        at: parseTime(json.at),
      };
    })
    .sort((left, right) => left.at - right.at);
}
