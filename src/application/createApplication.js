import { createStore } from 'zustand/vanilla';
import { createLifecycle } from './connection/lifecycle';
import { createPairing } from './connection/pairing';
import { subscribeToSystemEvents } from './connection/systemEvents';
import { createDeviceState, createSessionState } from './state';
import { dismissToast } from './toasts';

/**
 * Builds the whole application from its adapters. It needs no UI, because a
 * push or a notification action can start the process without one.
 */
export function createApplication(adapters) {
  const { appState, device, network, systemSettings } = adapters;
  const store = createStore(() => ({
    ...createDeviceState(device),
    ...createSessionState(),
  }));
  const lifecycle = createLifecycle({ store, adapters });
  const { getSession } = lifecycle;
  let unsubscribe = null;

  /** Subscribes synchronously, so that the event that woke the process is seen. */
  async function start() {
    store.setState({ isForeground: appState.isForeground() });
    const launchPromise = lifecycle.launch();
    unsubscribe = subscribeToSystemEvents({ store, adapters, lifecycle });
    await Promise.allSettled([
      network.getIsOnline().then(isOnline => store.setState({ isOnline })),
      device.getDeviceName().then(deviceName => store.setState({ deviceName })),
    ]);
    await launchPromise;
  }

  function stop() {
    unsubscribe?.();
    lifecycle.endSession();
  }

  return {
    store,
    start,
    stop,
    retryLaunch: lifecycle.retryLaunch,
    discardConnection: lifecycle.discardConnection,
    unpair: lifecycle.unpair,
    ...createPairing({ store, adapters, lifecycle }),
    openAppSettings: () => systemSettings.openScreen('app'),
    dismissToast: toastId => dismissToast(store, toastId),
    clearNavigationRequest: () => store.setState({ navigationRequest: null }),

    // The remaining commands do nothing while the app is unpaired.
    refresh: () => getSession()?.sync.refresh(),
    fetchAlert: alertId => getSession()?.sync.fetchAlert(alertId),
    watchOpenList: () => getSession()?.sync.watchOpenList(),
    watchAlertDetail: alertId => getSession()?.sync.watchAlertDetail(alertId),

    watchClosedList: () => getSession()?.closedAlerts.watchClosedList(),
    refreshClosedAlerts: () => getSession()?.closedAlerts.loadFirstPage(),
    loadMoreClosedAlerts: () => getSession()?.closedAlerts.loadNextPage(),

    acknowledge: alertId => getSession()?.queue.acknowledgeAlerts([alertId]),
    acknowledgeAll: alertIds => getSession()?.queue.acknowledgeAlerts(alertIds),
    resolve: (alertId, note) => getSession()?.queue.resolveAlert(alertId, note),
    saveNoteDraft: (alertId, note) =>
      getSession()?.queue.saveNoteDraft(alertId, note),
    dismissFailedActions: () => getSession()?.queue.dismissFailedActions(),

    acknowledgeIncomingCall: alertId =>
      getSession()?.incomingCall.acknowledgeAlert(alertId),
    openIncomingCall: alertId => getSession()?.incomingCall.openAlert(alertId),
    silenceIncomingCall: () => getSession()?.incomingCall.silenceCall(),

    askAssistant: alertId => getSession()?.assistant.askAssistant(alertId),
    closeAssistant: () => getSession()?.assistant.closeAssistant(),

    setRingEnabled: isEnabled =>
      getSession()?.registration.setRingEnabled(isEnabled),
    sendTestPush: () => getSession()?.testPush.sendTestPush(),
    fixReadinessProblem: checkId =>
      getSession()?.readiness.fixReadinessProblem(checkId),
  };
}
