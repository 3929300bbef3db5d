import { createStore } from 'zustand/vanilla';
import { DISCONNECT_NOTICE_ID } from '../domain/noticePlan';
import { createLifecycle } from './connection/lifecycle';
import { createPairing } from './connection/pairing';
import { createDeviceState, createSessionState } from './state';
import { dismissToast } from './toasts';

/** Commands that the current session serves. They do nothing while unpaired. */
const SESSION_COMMAND_NAMES = [
  'acknowledge',
  'acknowledgeAll',
  'acknowledgeIncomingCall',
  'askAssistant',
  'closeAssistant',
  'dismissFailedActions',
  'fetchAlert',
  'fixReadinessProblem',
  'loadMoreClosedAlerts',
  'openIncomingCall',
  'refresh',
  'refreshClosedAlerts',
  'resolve',
  'saveNoteDraft',
  'sendTestPush',
  'setRingEnabled',
  'silenceIncomingCall',
  'watchAlertDetail',
  'watchClosedList',
  'watchOpenList',
];

/**
 * Builds the whole application from its adapters. It needs no UI, because a
 * push or a notification action can start the process without one.
 */
export function createApplication(adapters) {
  const { appState, backgroundTasks, network, notifications, pushService } =
    adapters;
  const store = createStore(() => ({
    ...createDeviceState(),
    ...createSessionState(),
    appVersion: adapters.device.appVersion,
  }));
  const lifecycle = createLifecycle({ store, adapters });
  const { runInSession } = lifecycle;
  let unsubscribeFunctions = [];

  async function handleResponse(response) {
    await runInSession(session => session.handleResponse(response));
    const { phase, welcomeNotice } = store.getState();
    const isDisconnectNotice = response.notificationId === DISCONNECT_NOTICE_ID;
    if (isDisconnectNotice && phase === 'unpaired' && !welcomeNotice) {
      store.setState({
        welcomeNotice: { reason: 'revoked', unsentActionCount: 0 },
      });
    }
  }

  /** Subscribes synchronously, so that the event that woke the process is seen. */
  async function start() {
    store.setState({ isForeground: appState.isForeground() });
    const launchPromise = lifecycle.launch();
    unsubscribeFunctions = [
      appState.onChange(isForeground => {
        store.setState({ isForeground });
        if (isForeground) {
          lifecycle.retryLaunch();
        }
      }),
      network.onChange(isOnline => store.setState({ isOnline })),
      notifications.onResponse(handleResponse),
      pushService.onMessage(payload =>
        runInSession(session => session.handlePush(payload)),
      ),
      pushService.onTokenChange(pushToken =>
        runInSession(session => session.handleTokenChange(pushToken)),
      ),
      backgroundTasks.onRetry(() =>
        runInSession(session => session.handleBackgroundRetry()),
      ),
    ];
    store.setState({ deviceName: await adapters.device.getDeviceName() });
    await launchPromise;
  }

  function stop() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    lifecycle.endSession();
  }

  const sessionCommands = SESSION_COMMAND_NAMES.map(name => [
    name,
    (...args) => lifecycle.getSession()?.commands[name](...args),
  ]);

  return {
    store,
    start,
    stop,
    retryLaunch: lifecycle.retryLaunch,
    discardConnection: lifecycle.discardConnection,
    unpair: lifecycle.unpair,
    ...createPairing({ store, adapters, lifecycle }),
    ...Object.fromEntries(sessionCommands),
    openAppSettings: () => adapters.systemSettings.openScreen('app'),
    dismissToast: toastId => dismissToast(store, toastId),
    clearNavigationRequest: () => store.setState({ navigationRequest: null }),
  };
}
