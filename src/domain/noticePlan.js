import { describeFailedAction } from './actionMessages';
import { isCallRinging } from './incomingCall';
import { hasFailedAttempt } from './pendingActions';
import { READINESS_PROBLEMS } from './readinessProblems';
import { truncateText } from './truncateText';

export const DISCONNECT_NOTICE_ID = 'pagebell:disconnect';

const MAX_SHORT_TITLE_LENGTH = 80;

/** Names an alert in a message, also after it has left the cache. */
export function getShortTitle(alertsById, alertId) {
  const title = alertsById.get(alertId)?.title || `Alert ${alertId}`;
  return truncateText(title, MAX_SHORT_TITLE_LENGTH);
}

/** Returns the notifications that report on the app instead of on an alert. */
export function planNotices(state) {
  return [
    planFailure(state),
    planUnsent(state),
    planPushLoss(state) ?? planTestResult(state),
  ]
    .filter(Boolean)
    .map(notice => ({
      ...notice,
      kind: 'notice',
      isSilent: notice.isSilent || isCallRinging(state.incomingCall),
    }));
}

function planFailure({ failedActions }) {
  const latest = failedActions.findLast(failure => failure.shouldNotify);
  if (!latest) {
    return null;
  }
  const { title, body } = describeFailedAction(latest);
  const otherCount = failedActions.length - 1;
  return {
    id: 'pagebell:failure',
    alertId: otherCount === 0 ? latest.alertId : undefined,
    title: otherCount === 0 ? title : `${title} and ${otherCount} more`,
    body,
    revision: latest.id,
    isSilent: false,
  };
}

// The process can be suspended before a request fails, so the notice is posted
// silently at once, and with sound when the action is known to be delayed.
function planUnsent(state) {
  const { pendingActions, alertsById, isForeground } = state;
  const latest = pendingActions.at(-1);
  if (!latest || isForeground) {
    return null;
  }
  const isDelayed =
    !state.isOnline || !state.connection || hasFailedAttempt(pendingActions);
  const hasOthers = pendingActions[0].alertId !== latest.alertId;
  const title = getShortTitle(alertsById, latest.alertId);
  const subject = hasOthers ? `“${title}” and others` : `“${title}”`;
  return {
    id: 'pagebell:unsent',
    alertId: hasOthers ? undefined : latest.alertId,
    title: 'Not sent yet',
    body: `Your server doesn’t know that you handled ${subject}. Pagebell will keep trying.`,
    revision: `${latest.id}:${isDelayed}:${hasOthers}`,
    isSilent: !isDelayed,
  };
}

function planPushLoss({ pushRegistration }) {
  if (pushRegistration.errorCode !== 'unregistered') {
    return null;
  }
  return {
    id: 'pagebell:push-loss',
    title: READINESS_PROBLEMS.noPushToken.title,
    body: 'Your push distributor removed Pagebell. Open the app to register again.',
    revision: 'unregistered',
    isSilent: false,
  };
}

function planTestResult({ testPush, ringEnabled }) {
  if (testPush?.status !== 'arrived') {
    return null;
  }
  return {
    id: 'pagebell:test',
    title: 'Test notification arrived',
    body: 'Your server can reach this phone.',
    revision: String(testPush.arrivedAt),
    isSilent: ringEnabled,
  };
}

export function buildDisconnectNotice({ unsentActionCount }, now) {
  const warning =
    unsentActionCount > 0 ? 'Your unsent actions were discarded. ' : '';
  return {
    id: DISCONNECT_NOTICE_ID,
    kind: 'notice',
    title: 'This device was disconnected from the server',
    body: `${warning}You won’t be paged until you pair again.`,
    postedAt: now,
  };
}
