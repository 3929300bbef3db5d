// An APNs body holds the title and the service twice and must stay under
// 3,000 bytes.
const MAX_TITLE_BYTE_COUNT = 900;
const MAX_SERVICE_BYTE_COUNT = 200;

// A second sound would interrupt the ringtone on iOS.
const RINGTONE_WINDOW_MS = 30000;
const RINGTONE_FILE_NAME = 'ringtone.wav';

const SEVERITY_LABELS = {
  critical: 'Critical',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export function buildAlertPush({ alert, deviceId, pushId, ring = false }) {
  return {
    type: 'alert',
    pushId,
    deviceId,
    alertId: alert.id,
    title: truncateText(alert.title, MAX_TITLE_BYTE_COUNT),
    service: truncateText(alert.service, MAX_SERVICE_BYTE_COUNT),
    severity: alert.severity,
    status: alert.status,
    ring,
    updatedAt: alert.updatedAt,
  };
}

export function buildUpdatePush({ alert, deviceId, pushId }) {
  return { ...buildAlertPush({ alert, deviceId, pushId }), type: 'update' };
}

export function buildTestPush({ deviceId, pushId }) {
  return { type: 'test', pushId, deviceId };
}

// Returns `{ headers, body }` for an `alert` or `test` payload. The sender adds
// `authorization` and `apns-topic`, which belong to whoever signs the app.
export function buildApnsRequest({
  payload,
  ringEnabled = true,
  timeSinceRingMs = Infinity,
}) {
  const isAlert = payload.type === 'alert';
  const sound = selectSound({ payload, ringEnabled, timeSinceRingMs });
  return {
    headers: {
      'apns-push-type': 'alert',
      'apns-priority': '10',
      ...(isAlert && { 'apns-collapse-id': payload.alertId }),
    },
    body: {
      aps: {
        ...(isAlert ? buildAlertContent(payload) : buildTestContent()),
        ...(sound && { sound }),
        'interruption-level': 'time-sensitive',
        'content-available': 1,
      },
      ...payload,
    },
  };
}

export function hasRingtone(apnsRequest) {
  return apnsRequest.body.aps.sound === RINGTONE_FILE_NAME;
}

function selectSound({ payload, ringEnabled, timeSinceRingMs }) {
  const shouldRing = payload.ring || payload.type === 'test';
  if (shouldRing && ringEnabled) {
    return RINGTONE_FILE_NAME;
  }
  return timeSinceRingMs < RINGTONE_WINDOW_MS ? null : 'default';
}

function buildAlertContent({ title, severity, service }) {
  const body = [SEVERITY_LABELS[severity], service].filter(Boolean).join(' · ');
  return { alert: { title, body }, category: 'alert', 'thread-id': 'alerts' };
}

function buildTestContent() {
  const body = 'Your server can reach this phone.';
  return { alert: { title: 'Test notification', body } };
}

// Counts the bytes of `text` as JSON, and truncates at a code point boundary.
function truncateText(text, maxByteCount) {
  const encoder = new TextEncoder();
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(JSON.stringify(character).slice(1, -1)).length;
    if (byteCount > maxByteCount) {
      return `${prefix}…`;
    }
    prefix += character;
  }
  return text;
}
