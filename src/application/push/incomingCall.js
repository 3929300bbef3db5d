import { isMoreSevere } from '../../domain/alert';
import {
  createRingSuppression,
  getRemainingRingMs,
  removeFromIncomingCall,
} from '../../domain/incomingCall';

/** Ends the incoming call on its timeout or on the user's action. */
export function startIncomingCall({ scope, queue }) {
  let cancelTimeout = null;

  function endCall() {
    scope.setState({ incomingCall: null });
  }

  function scheduleTimeout() {
    const { incomingCall } = scope.getState();
    const remainingMs = getRemainingRingMs(incomingCall, Date.now());
    cancelTimeout?.();
    if (remainingMs > 0) {
      cancelTimeout = scope.setTrackedTimer(endCall, remainingMs);
    } else if (incomingCall) {
      endCall();
    }
  }

  function handleForegroundChange(isForeground) {
    const { ringSuppression } = scope.getState();
    if (!isForeground && ringSuppression) {
      scope.setState({
        ringSuppression: { ...ringSuppression, foregroundSince: null },
      });
    }
    // Timers do not run while the process is suspended.
    scheduleTimeout();
  }

  function silenceCall() {
    const { incomingCall, isForeground } = scope.getState();
    if (incomingCall) {
      const options = { isForeground, now: Date.now() };
      scope.setState({
        incomingCall: null,
        ringSuppression: createRingSuppression(incomingCall, options),
      });
    }
  }

  /**
   * A notification shows one alert, so a press on it leaves the call ringing for
   * any more severe alert, which the user has not seen.
   */
  function silenceFromNotification(alertId) {
    const { incomingCall, notifiedAlerts } = scope.getState();
    const seenAlert = notifiedAlerts.find(entry => entry.alertId === alertId);
    const remainingCall = removeFromIncomingCall(
      incomingCall,
      alert => !seenAlert || !isMoreSevere(alert, seenAlert),
    );
    if (remainingCall) {
      scope.setState({ incomingCall: remainingCall });
    } else {
      silenceCall();
    }
  }

  function acknowledgeAlert(alertId) {
    const callAlerts = scope.getState().incomingCall?.alerts ?? [];
    if (callAlerts.some(alert => alert.alertId !== alertId)) {
      scope.setState({ navigationRequest: { screen: 'openAlerts' } });
    }
    silenceCall();
    queue.acknowledgeAlerts([alertId]);
  }

  function openAlert(alertId) {
    scope.setState({ navigationRequest: { screen: 'alertDetail', alertId } });
    silenceCall();
  }

  scope.watchState(state => state.incomingCall?.ringStartedAt, scheduleTimeout);
  scope.watchState(state => state.isForeground, handleForegroundChange);

  return { acknowledgeAlert, openAlert, silenceCall, silenceFromNotification };
}
