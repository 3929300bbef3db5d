export const MAX_ATTEMPT_COUNT = 10;
export const MAX_NOTE_LENGTH = 500;
export const VERB_BY_ACTION = { ack: 'acknowledge', resolve: 'resolve' };

const MAX_RETRY_DELAY_MS = 60_000;
const STATUS_BY_ACTION = { ack: 'acknowledged', resolve: 'resolved' };

export function isActionAllowed(status, action) {
  return action === 'ack' ? status === 'triggered' : status !== 'resolved';
}

export function hasFailedAttempt(pendingActions) {
  return pendingActions.some(({ attempts }) => attempts > 0);
}

/** Counts code points, as the contract's `maxLength` does. */
export function getNoteLength(note) {
  return Array.from(note).length;
}

/** 2, 4, 8 ... seconds after `attemptCount` failures, up to a minute. */
export function getBackoffMs(attemptCount) {
  return Math.min(1000 * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

/** Returns a Map from alert id to that alert's actions, in queue order. */
export function groupActionsByAlert(pendingActions) {
  const actionsByAlertId = new Map();
  for (const pendingAction of pendingActions) {
    const earlierActions = actionsByAlertId.get(pendingAction.alertId) ?? [];
    actionsByAlertId.set(pendingAction.alertId, [
      ...earlierActions,
      pendingAction,
    ]);
  }
  return actionsByAlertId;
}

export function getDisplayedStatus(serverStatus, pendingActions = []) {
  return pendingActions.reduce(
    (status, { action }) =>
      isActionAllowed(status, action) ? STATUS_BY_ACTION[action] : status,
    serverStatus,
  );
}

/** Returns `alert` as displayed, with `isUnsent` while actions are queued. */
export function applyPendingActions(alert, pendingActions) {
  if (!pendingActions) {
    return alert;
  }
  const status = getDisplayedStatus(alert.status, pendingActions);
  return { ...alert, status, isUnsent: true };
}
