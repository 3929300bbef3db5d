import { appendRecentItems } from '../../domain/recentEntries';

const MAX_RECENT_RESPONSE_COUNT = 50;

/** Returns the handler for taps and actions on notifications. */
export function createNotificationResponseHandler({
  scope,
  adapters,
  incomingCall,
  pushHandler,
  queue,
}) {
  // Nothing is awaited before the action is queued: the same write must store
  // the action and the id that marks its press as handled.
  return async function handleNotificationResponse(response) {
    const { responseId, action, alertId, push } = response;
    const { notificationResponseIds } = scope.getState();
    // The system reports one press again when it recreates the activity.
    if (notificationResponseIds.includes(responseId)) {
      return;
    }
    scope.setState({
      notificationResponseIds: appendRecentItems(
        notificationResponseIds,
        [responseId],
        MAX_RECENT_RESPONSE_COUNT,
      ),
    });
    if (push) {
      pushHandler.importPresentedPush(push);
    }
    incomingCall.silenceFromNotification(alertId);

    if (action === 'open') {
      scope.setState({
        navigationRequest: alertId
          ? { screen: 'alertDetail', alertId }
          : { screen: 'openAlerts' },
      });
    } else if (action === 'acknowledge' && alertId) {
      queue.acknowledgeAlerts([alertId]);
      // A suspended process misses network changes.
      scope.setState({ isOnline: await adapters.network.getIsOnline() });
    }
  };
}
