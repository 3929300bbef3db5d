const MAX_RECENT_RESPONSE_COUNT = 50;

/** Returns the handler for taps and actions on notifications. */
export function createResponseHandler({
  scope,
  adapters,
  persistence,
  incomingCall,
  pushHandler,
}) {
  /** The system reports one press again when it recreates the activity. */
  function acceptResponse(responseId) {
    const { recentResponseIds } = scope.getState();
    if (recentResponseIds.includes(responseId)) {
      return false;
    }
    const responseIds = [...recentResponseIds, responseId];
    scope.setState({
      recentResponseIds: responseIds.slice(-MAX_RECENT_RESPONSE_COUNT),
    });
    return true;
  }

  return async function handleResponse({ responseId, action, alertId, push }) {
    if (!acceptResponse(responseId)) {
      return;
    }
    incomingCall.silenceIncomingCall();
    if (push) {
      pushHandler.importPresentedPush(push);
    }
    if (action === 'open') {
      scope.setState({
        navigationRequest: alertId
          ? { screen: 'alertDetail', alertId }
          : { screen: 'openAlerts' },
      });
    } else if (action === 'acknowledge' && alertId) {
      // A suspended process misses network changes.
      scope.setState({ isOnline: await adapters.network.getIsOnline() });
      // The cache has the title that a report on this action needs.
      await persistence.waitForCache();
      incomingCall.acknowledgeIncomingCall(alertId);
    }
  };
}
