import { EventType } from 'react-native-notify-kit';

const ACTIONS_BY_PRESS_ID = {
  default: 'open',
  acknowledge: 'acknowledge',
  silence: 'silence',
};

/** Builds the `data` that `parseResponse` reads, possibly in a later process. */
export function buildResponseData({ kind, postedAt, alertId, timeoutMs }) {
  return {
    kind,
    postedAt: String(postedAt),
    ...(alertId && { alertId }),
    ...(timeoutMs && { expiresAt: String(Date.now() + timeoutMs) }),
  };
}

// Android also reports a notification that reaches its timeout as dismissed.
function isCallDismissedByUser({ kind, expiresAt = Infinity } = {}) {
  return kind === 'incomingCall' && Date.now() < Number(expiresAt);
}

function getAction({ type, detail: { notification, pressAction } }) {
  if (type === EventType.DISMISSED) {
    return isCallDismissedByUser(notification.data) ? 'silence' : undefined;
  }
  // An initial notification without `pressAction` comes from the activity's
  // intent, which Android replays at each launch from the recent apps list.
  return ACTIONS_BY_PRESS_ID[pressAction?.id];
}

/** Returns null for an event that is not the user's response. */
export function parseResponse(event) {
  const action = getAction(event);
  if (!action) {
    return null;
  }
  const { id, data = {}, remote } = event.detail.notification;
  return {
    responseId: [id, remote ? data.pushId : data.postedAt, action].join(':'),
    action,
    notificationId: id,
    alertId: data.alertId,
    push: remote ? data : undefined,
  };
}
