import { selectOpenAlerts, selectResolvedPage } from './alertQueries.mjs';
import {
  appendEvent,
  createAlertRecord,
  getNextUpdateTime,
} from './alertRecord.mjs';

const TRANSITIONS = {
  acknowledge: {
    from: ['triggered'],
    to: 'acknowledged',
    getFields: (actor, at) => ({ acknowledgedBy: actor, acknowledgedAt: at }),
  },
  resolve: {
    from: ['triggered', 'acknowledged'],
    to: 'resolved',
    getFields: (actor, at) => ({ resolvedBy: actor, resolvedAt: at }),
  },
};

// `onChange` receives the socket event's name and the changed alert.
export function createAlertStore({ onChange = () => {} } = {}) {
  const records = new Map();
  const appliedIdempotencyKeys = new Set();
  let lastAlertNumber = 0;

  function createAlertId() {
    do {
      lastAlertNumber += 1;
    } while (records.has(`a-${lastAlertNumber}`));
    return `a-${lastAlertNumber}`;
  }

  function saveRecord(eventName, record) {
    records.set(record.alert.id, record);
    onChange(eventName, record.alert);
    return record;
  }

  function addAlert(fields) {
    const id = fields.id ?? createAlertId();
    const record = createAlertRecord({ ...fields, id });
    return saveRecord('alert.created', record).alert;
  }

  function recordNotification(alertId, actor) {
    const record = records.get(alertId);
    const event = { type: 'notified', actor, at: getNextUpdateTime(record) };
    return saveRecord('alert.updated', appendEvent(record, event)).alert;
  }

  function applyAction({
    alertId,
    action,
    actor,
    note,
    idempotencyKey,
    shouldNotify = true,
  }) {
    const record = records.get(alertId);
    if (!record) {
      return { status: 404, body: { error: 'not_found' } };
    }
    if (appliedIdempotencyKeys.has(idempotencyKey)) {
      return { status: 200, body: record };
    }
    const { from, to, getFields } = TRANSITIONS[action];
    const { status, acknowledgedBy, resolvedBy } = record.alert;
    if (!from.includes(status)) {
      const lastActor = status === 'resolved' ? resolvedBy : acknowledgedBy;
      return { status: 409, body: { error: 'conflict', actor: lastActor } };
    }
    if (idempotencyKey) {
      appliedIdempotencyKeys.add(idempotencyKey);
    }
    const at = getNextUpdateTime(record);
    const updatedRecord = appendEvent(
      record,
      { type: to, actor, note: note || null, at },
      { status: to, ...getFields(actor, at) },
    );
    records.set(alertId, updatedRecord);
    if (shouldNotify) {
      onChange('alert.updated', updatedRecord.alert);
    }
    return { status: 200, body: updatedRecord };
  }

  function listAlerts() {
    return Array.from(records.values(), record => record.alert);
  }

  return {
    addAlert,
    recordNotification,
    applyAction,
    listAlerts,
    getDetail: alertId => records.get(alertId),
    listOpenAlerts: () => selectOpenAlerts(listAlerts()),
    listResolvedAlerts: query => selectResolvedPage(listAlerts(), query),
    deleteAlert: alertId => records.delete(alertId),
    clear: () => records.clear(),
  };
}
