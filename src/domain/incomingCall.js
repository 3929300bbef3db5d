import { compareSeverity, isMoreSevere } from './alert';
import { isWithinWindow } from './timeWindow';

export const RING_TIMEOUT_MS = 60_000;

const FOREGROUND_SUPPRESSION_MS = 60_000;
const MAX_CALL_ALERT_COUNT = 1000;

/**
 * Android gives the in-app ringer no audio focus in the background, and on iOS
 * only a notification's sound follows the ringer volume.
 */
export function getSoundSource({ platform, isForeground, ringEnabled }) {
  if (!ringEnabled) {
    return 'none';
  }
  return platform === 'android' && isForeground ? 'ringer' : 'notification';
}

export function isCallRinging(incomingCall) {
  return incomingCall !== null && incomingCall.soundSource !== 'none';
}

/** Is 0 without a call. A clock that was set back cannot extend the ring. */
export function getRemainingRingMs(incomingCall, now) {
  if (!incomingCall) {
    return 0;
  }
  const elapsedMs = Math.max(now - incomingCall.ringStartedAt, 0);
  return Math.max(RING_TIMEOUT_MS - elapsedMs, 0);
}

/**
 * Starts a call or joins the active one. `alerts[0]` is the alert on the call
 * screen. `ringAlert` is the one on the ringing notification, which cannot be
 * updated without stopping its sound. Only a later burst restarts the sound.
 */
export function addToIncomingCall(incomingCall, alert, { soundSource, now }) {
  const otherAlerts = (incomingCall?.alerts ?? []).filter(
    ({ alertId }) => alertId !== alert.alertId,
  );
  const alerts = [...otherAlerts, alert]
    .sort(compareSeverity)
    .slice(0, MAX_CALL_ALERT_COUNT);
  if (incomingCall?.burstStartedAt === alert.burstStartedAt) {
    return { ...incomingCall, alerts };
  }
  return {
    alerts,
    ringAlert: alerts[0],
    burstStartedAt: alert.burstStartedAt,
    ringStartedAt: now,
    soundSource,
  };
}

/** Returns null when no alert is left. */
export function removeFromIncomingCall(incomingCall, isHandled) {
  if (!incomingCall?.alerts.some(isHandled)) {
    return incomingCall;
  }
  const alerts = incomingCall.alerts.filter(alert => !isHandled(alert));
  if (alerts.length === 0) {
    return null;
  }
  const { ringAlert } = incomingCall;
  return {
    ...incomingCall,
    alerts,
    ringAlert: isHandled(ringAlert) ? alerts[0] : ringAlert,
  };
}

/** Records that the user acted on `incomingCall` and is therefore awake. */
export function createRingSuppression(incomingCall, { isForeground, now }) {
  return {
    severity: incomingCall.alerts[0].severity,
    burstStartedAt: incomingCall.burstStartedAt,
    foregroundSince: isForeground ? now : null,
  };
}

export function isRingSuppressed(suppression, alert, now) {
  if (suppression === null || isMoreSevere(alert, suppression)) {
    return false;
  }
  return (
    suppression.burstStartedAt === alert.burstStartedAt ||
    isWithinWindow(now, suppression.foregroundSince, FOREGROUND_SUPPRESSION_MS)
  );
}
