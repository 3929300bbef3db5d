import {
  createRingSuppression,
  isCallExpired,
  RING_TIMEOUT_MS,
} from '../../domain/incomingCall';

/** Ends the incoming call on its timeout or on the user's action. */
export function startIncomingCall({ scope, queue }) {
  let cancelTimeout = null;

  function scheduleTimeout() {
    const { incomingCall } = scope.getState();
    const now = Date.now();
    cancelTimeout?.();
    if (incomingCall && isCallExpired(incomingCall, now)) {
      scope.setState({ incomingCall: null });
    } else if (incomingCall) {
      const remainingMs = incomingCall.ringStartedAt + RING_TIMEOUT_MS - now;
      cancelTimeout = scope.setTrackedTimer(scheduleTimeout, remainingMs);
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

  function silenceIncomingCall() {
    const { incomingCall, isForeground } = scope.getState();
    if (incomingCall) {
      const options = { isForeground, now: Date.now() };
      scope.setState({
        incomingCall: null,
        ringSuppression: createRingSuppression(incomingCall, options),
      });
    }
  }

  function acknowledgeIncomingCall(alertId) {
    const callAlerts = scope.getState().incomingCall?.alerts ?? [];
    if (callAlerts.some(alert => alert.alertId !== alertId)) {
      scope.setState({ navigationRequest: { screen: 'openAlerts' } });
    }
    silenceIncomingCall();
    queue.acknowledge(alertId);
  }

  function openIncomingCall(alertId) {
    scope.setState({ navigationRequest: { screen: 'alertDetail', alertId } });
    silenceIncomingCall();
  }

  scope.watchState(state => state.incomingCall?.ringStartedAt, scheduleTimeout);
  scope.watchState(state => state.isForeground, handleForegroundChange);

  return { acknowledgeIncomingCall, openIncomingCall, silenceIncomingCall };
}
