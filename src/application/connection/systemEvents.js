import { DISCONNECT_NOTICE_ID } from '../../domain/noticePlan';

/** Routes the phone's events to the session. Returns the unsubscribe function. */
export function subscribeToSystemEvents({ store, adapters, lifecycle }) {
  const { appState, backgroundTasks, network, notifications, pushService } =
    adapters;
  const { getSession, retryLaunch, waitForTransitions } = lifecycle;

  /**
   * Resolves when all the work that followed from the event has ended. Each
   * event also retries an unreadable store, but not ahead of a possible ring.
   */
  async function runInSession(handleEvent) {
    if (!getSession()) {
      await waitForTransitions();
    }
    if (!getSession()) {
      await retryLaunch();
    }
    if (getSession()) {
      await handleEvent(getSession());
      await retryLaunch();
      await getSession()?.waitUntilIdle();
    }
    // The event may have led to a wipe.
    await waitForTransitions();
  }

  async function handleNotificationResponse(response) {
    await runInSession(session => session.handleNotificationResponse(response));
    const { phase, welcomeNotice } = store.getState();
    const isDisconnectNotice = response.notificationId === DISCONNECT_NOTICE_ID;
    if (isDisconnectNotice && phase === 'unpaired' && !welcomeNotice) {
      store.setState({
        welcomeNotice: { reason: 'revoked', unsentActionCount: 0 },
      });
    }
  }

  function handleAppStateChange(isForeground) {
    store.setState({ isForeground });
    if (isForeground) {
      retryLaunch();
    } else {
      lifecycle.reportDisconnect();
    }
  }

  const unsubscribeFunctions = [
    appState.onChange(handleAppStateChange),
    network.onChange(isOnline => store.setState({ isOnline })),
    notifications.onResponse(handleNotificationResponse),
    pushService.onMessage(payload =>
      runInSession(session => session.pushHandler.handlePush(payload)),
    ),
    pushService.onTokenChange(pushToken =>
      runInSession(session => session.registration.setPushToken(pushToken)),
    ),
    backgroundTasks.onRetry(() =>
      runInSession(session => session.handleBackgroundRetry()),
    ),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
