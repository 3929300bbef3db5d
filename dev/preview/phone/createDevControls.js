import { PHONE_FAULTS } from './phoneFaults';

/** The functions behind the control panel, published as `window.devControls`. */
export function createDevControls(simulator) {
  const { config, backingStore, phone, camera, store } = simulator;

  async function callServer(controlName, options = {}) {
    const response = await fetch(`${config.httpUrl}/dev/${controlName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(options),
    });
    const body = await response.json();
    if (!response.ok) {
      throw new Error(body.error);
    }
    return body;
  }

  function setFault(faultId, isOn) {
    const { isSystemSetting } = PHONE_FAULTS[faultId];
    store.setState({ faults: { ...store.getState().faults, [faultId]: isOn } });
    // A user leaves the app to change a system setting, and then returns.
    if (isSystemSetting && phone.appState.isForeground()) {
      phone.appState.setForeground(false);
      phone.appState.setForeground(true);
    }
  }

  return {
    phone,
    camera,
    callServer,
    setFault,
    getDeviceState: phone.getDeviceState,
    restartApp: simulator.launchApp,
    setOnline: isOnline => setFault('offline', !isOnline),
    setAppState: state => phone.appState.setForeground(state === 'active'),
    // RefreshControl has no gesture in a browser.
    pullToRefresh: () => store.getState().application.refresh(),
    setColorScheme: colorScheme => store.setState({ colorScheme }),

    async setServerSwitches(switches) {
      await callServer('setSwitches', switches);
      const serverState = await callServer('getState');
      store.setState({ serverSwitches: serverState.switches });
    },

    // The handler's promise is not returned: it stays pending while a call rings.
    async sendPush(payload) {
      const defaults = {
        type: 'alert',
        pushId: phone.createId(),
        deviceId: await simulator.readDeviceId(),
      };
      const isObject = typeof payload === 'object' && payload !== null;
      phone.pushService.deliver(
        isObject ? { ...defaults, ...payload } : payload,
      );
    },

    pressNotification(notificationId, action) {
      phone.notifications.respond(notificationId, action);
      // Android runs a notification's action buttons in the background.
      if (action === 'open' || phone.device.platform === 'ios') {
        phone.appState.setForeground(true);
      }
    },

    async pairDevice() {
      const { token } = await callServer('issuePairingToken');
      await store
        .getState()
        .application.pair({ serverUrl: config.serverUrl, token });
    },

    async scanPairingCode() {
      const { qrPayload } = await callServer('issuePairingToken');
      camera.scan(qrPayload);
    },

    async reinstallApp() {
      store.getState().application.stop();
      await backingStore.clear();
      const url = new URL(window.parent.location.href);
      url.searchParams.set('paired', 'false');
      window.parent.location.assign(url);
    },

    getPanelState() {
      const { application, ...settings } = store.getState();
      const { isRinging, ringCount } = phone.getDeviceState();
      return {
        ...settings,
        profileUrl: config.profileUrl,
        platform: phone.device.platform,
        isPaired: application.store.getState().phase !== 'unpaired',
        isForeground: phone.appState.isForeground(),
        isRinging,
        ringCount,
        notifications: phone.notifications.getDisplayed(),
        settingsScreen: phone.systemSettings.getOpenedScreens().at(-1),
      };
    },
  };
}
