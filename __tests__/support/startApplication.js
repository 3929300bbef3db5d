import { Platform } from 'react-native';
import { createFakePhone } from '../../dev/fakes/createFakePhone';
import { createApplication } from '../../src/application/createApplication';
import { PAIRING_TOKEN, SERVER_URL } from './fixtures';
import { createInMemoryServer } from './inMemoryServer';

const runningApplications = new Set();

export function stopApplications() {
  runningApplications.forEach(application => application.stop());
  runningApplications.clear();
}

afterEach(stopApplications);

/** Lets `durationMs` pass on the fake or the real clock, with all due work. */
export async function advanceTime(durationMs = 0) {
  if ('clock' in setTimeout) {
    await jest.advanceTimersByTimeAsync(durationMs);
  } else {
    await new Promise(resolve => setTimeout(resolve, durationMs));
  }
}

/**
 * Starts the real application on a fake phone against an in-memory server that
 * holds `alerts`. `configure({ phone, server })` runs before the first launch.
 */
export async function startApplication({
  alerts = [],
  isPaired = true,
  platform = Platform.OS,
  configure,
} = {}) {
  const phone = createFakePhone({ platform });
  const server = createInMemoryServer(phone.network);
  const { serverClient, socketClient } = server;
  alerts.forEach(alert => server.alertStore.addAlert(alert));
  configure?.({ phone, server });
  let application = null;

  /** Starts a new process on the same phone and returns its application. */
  async function restart(onStoreCreated) {
    application?.stop();
    application = createApplication({ ...phone, serverClient, socketClient });
    runningApplications.add(application);
    onStoreCreated?.(application.store);
    await application.start();
    await advanceTime();
    return application;
  }

  await restart();
  if (isPaired) {
    await application.pair({ serverUrl: SERVER_URL, token: PAIRING_TOKEN });
    await advanceTime();
    server.clearRequests();
  }

  return {
    application,
    phone,
    server,
    restart,
    getState: () => application.store.getState(),

    /** Unlike `pushService.deliver`, does not wait for the end of a call. */
    async deliverPush(payload) {
      phone.pushService.deliver(payload);
      await advanceTime();
    },
  };
}
