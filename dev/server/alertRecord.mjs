// A record is `{ alert, events }` in wire format. Records are never mutated.

export const SEVERITIES = ['critical', 'high', 'medium', 'low'];
export const STATUSES = ['triggered', 'acknowledged', 'resolved'];

// Fills in absent fields, and derives the timeline unless `events` is given.
export function createAlertRecord({ events, ...fields }) {
  const createdAt = fields.createdAt ?? new Date().toISOString();
  const changedAt = fields.updatedAt ?? fields.acknowledgedAt ?? createdAt;
  const getStatusTime = status => (fields.status === status ? changedAt : null);
  const acknowledgedAt = fields.acknowledgedAt ?? getStatusTime('acknowledged');
  const resolvedAt = fields.resolvedAt ?? getStatusTime('resolved');
  const alert = {
    title: '',
    description: '',
    severity: 'high',
    status: 'triggered',
    service: '',
    source: '',
    labels: {},
    acknowledgedBy: null,
    resolvedBy: null,
    ...fields,
    createdAt,
    acknowledgedAt,
    resolvedAt,
    updatedAt: fields.updatedAt ?? resolvedAt ?? acknowledgedAt ?? createdAt,
  };
  return {
    alert,
    events: (events ?? deriveEvents(alert)).map((event, index) =>
      createEvent(alert.id, index, event),
    ),
  };
}

// `updatedAt` must strictly increase, also within one millisecond.
export function getNextUpdateTime({ alert }) {
  const earliestTime = Date.parse(alert.updatedAt) + 1;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

export function appendEvent({ alert, events }, event, changedFields = {}) {
  return {
    alert: { ...alert, ...changedFields, updatedAt: event.at },
    events: [...events, createEvent(alert.id, events.length, event)],
  };
}

function createEvent(alertId, index, fields) {
  const id = `${alertId}-e${index + 1}`;
  return { id, alertId, actor: null, note: null, ...fields };
}

function deriveEvents(alert) {
  return [
    { type: 'triggered', actor: alert.source || null, at: alert.createdAt },
    {
      type: 'acknowledged',
      actor: alert.acknowledgedBy,
      at: alert.acknowledgedAt,
    },
    { type: 'resolved', actor: alert.resolvedBy, at: alert.resolvedAt },
  ].filter(event => event.at !== null);
}
