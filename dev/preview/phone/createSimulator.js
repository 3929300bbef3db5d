import { Appearance } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createApplication } from '../../../src/application/createApplication';
import { createFakeCamera } from '../../fakes/createFakeCamera';
import { createFakeKeychain } from '../../fakes/createFakeKeychain';
import { createFakePhone } from '../../fakes/createFakePhone';
import { createLoopbackClients } from './createLoopbackClients';
import { PHONE_FAULTS } from './phoneFaults';

/** The fake phone, its settings and the application process that runs on it. */
export function createSimulator({ config, platform, backingStore }) {
  const phone = createFakePhone({ platform, backingStore });
  const camera = createFakeCamera();
  const store = createStore(() => ({
    application: null,
    launchCount: 0,
    colorScheme: null,
    faults: {},
    serverSwitches: {},
  }));
  const clients = createLoopbackClients({ config, store });

  // Phone settings outlive an app restart, and so a page reload.
  const settingsKey = `settings:${config.runId}:${platform}`;
  store.subscribe(({ colorScheme, faults }, previousState) => {
    sessionStorage.setItem(
      settingsKey,
      JSON.stringify({ colorScheme, faults }),
    );
    Appearance.setColorScheme(colorScheme);
    for (const [faultId, isOn] of Object.entries(faults)) {
      if (isOn !== Boolean(previousState.faults[faultId])) {
        PHONE_FAULTS[faultId].apply?.({ phone, camera }, isOn);
      }
    }
  });
  store.setState(JSON.parse(sessionStorage.getItem(settingsKey) ?? '{}'));

  return {
    config,
    backingStore,
    phone,
    camera,
    store,

    // A second keychain on the same store is unaffected by the keychain fault.
    async readDeviceId() {
      const keychain = createFakeKeychain({ backingStore });
      return (await keychain.readConnection())?.deviceId;
    },

    /** Ends the running application, if any, and launches a new one. */
    launchApp() {
      const { application: previousApplication, launchCount } =
        store.getState();
      previousApplication?.stop();
      const application = createApplication({ ...phone, ...clients });
      store.setState({ application, launchCount: launchCount + 1 });
      return application.start();
    },
  };
}
