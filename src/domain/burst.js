import { getAlertTitle } from './alert';
import {
  addToIncomingCall,
  getRemainingRingMs,
  isRingSuppressed,
  removeFromIncomingCall,
} from './incomingCall';
import { isWithinWindow } from './timeWindow';
import { truncateText } from './truncateText';

export const BURST_WINDOW_MS = 5000;

// These bounds keep the record that a cold start reads before ringing small.
export const MAX_NOTIFIED_ALERT_COUNT = 1000;
const MAX_TITLE_LENGTH = 300;
const MAX_SERVICE_LENGTH = 80;

/**
 * Returns the burst, the notified alerts and the incoming call after a push for
 * `alert`. `soundSource` is what a ring that starts at `now` would use.
 */
export function addToBurst(
  state,
  { alert, shouldRing, isPresentedBySystem, soundSource, now },
) {
  const isFirstPush = !isWithinWindow(
    now,
    state.burstStartedAt,
    BURST_WINDOW_MS,
  );
  const pushedAlert = {
    alertId: alert.id,
    title: truncateText(getAlertTitle(alert), MAX_TITLE_LENGTH),
    service: truncateText(alert.service, MAX_SERVICE_LENGTH),
    severity: alert.severity,
    updatedAt: alert.updatedAt,
    burstStartedAt: isFirstPush ? now : state.burstStartedAt,
  };
  // The call's timer does not fire while the process is suspended.
  const activeCall =
    getRemainingRingMs(state.incomingCall, now) > 0 ? state.incomingCall : null;
  const shouldJoinCall =
    shouldRing &&
    !isPresentedBySystem &&
    (activeCall !== null ||
      !isRingSuppressed(state.ringSuppression, pushedAlert, now));
  const incomingCall = shouldJoinCall
    ? addToIncomingCall(activeCall, pushedAlert, { soundSource, now })
    : activeCall;

  return {
    burstStartedAt: pushedAlert.burstStartedAt,
    incomingCall,
    notifiedAlerts: addNotifiedAlert(state.notifiedAlerts, {
      ...pushedAlert,
      isFirstInBurst: isFirstPush,
      isPresentedBySystem,
    }),
    postedRevisions: isPresentedBySystem
      ? new Map(state.postedRevisions).set(alert.id, getRevision(pushedAlert))
      : state.postedRevisions,
  };
}

export function getRevision(notifiedAlert) {
  return String(notifiedAlert.burstStartedAt);
}

/** An alert is notified once in each burst; a later burst replaces its entry. */
function addNotifiedAlert(notifiedAlerts, added) {
  const previous = notifiedAlerts.find(
    ({ alertId }) => alertId === added.alertId,
  );
  if (previous?.burstStartedAt === added.burstStartedAt) {
    return notifiedAlerts;
  }
  return [...notifiedAlerts.filter(entry => entry !== previous), added].slice(
    -MAX_NOTIFIED_ALERT_COUNT,
  );
}

/** Removes the entries that match `isHandled` from the tray and the call. */
export function removeHandledAlerts(state, isHandled) {
  const { notifiedAlerts, incomingCall } = state;
  return {
    notifiedAlerts: notifiedAlerts.some(isHandled)
      ? notifiedAlerts.filter(entry => !isHandled(entry))
      : notifiedAlerts,
    incomingCall: removeFromIncomingCall(incomingCall, isHandled),
  };
}
