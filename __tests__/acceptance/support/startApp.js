import { configure, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakePhone } from '../../../dev/fakes/createFakePhone';
import { launchApplication } from '../../support/launchApplication';
import { renderApp } from '../../support/renderApp';
import { startDevServer } from '../../support/startDevServer';

configure({ asyncUtilTimeout: 20_000 });

// Replies arrive on real sockets, so React cannot expect updates inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Starts the dev server with `alerts` only, and the whole app on a new
// phone. `caCertificate` replaces the server's CA in the phone's trust store.
export async function startFreshApp({
  alerts = [],
  insets,
  caCertificate,
} = {}) {
  const server = await startDevServer();
  server.controls.resetAlerts({ openAlerts: alerts, closedAlerts: [] });
  const phone = createFakePhone({ platform: Platform.OS });
  const pushDeliveries = [];
  server.onPush(({ payload, apnsRequest }) => {
    const message = apnsRequest?.body ?? JSON.stringify(payload);
    pushDeliveries.push(phone.pushService.deliver(message));
  });

  const application = await launchApplication({
    phone,
    caCertificate: caCertificate ?? server.caCertificate,
  });
  return {
    ...(await renderApp({ application, phone, insets })),
    application,
    phone,
    server,
    waitForPushHandlers: () => Promise.all(pushDeliveries),
  };
}

// Resolves once the open list has loaded and the socket is connected.
export async function startPairedApp(options) {
  const app = await startFreshApp(options);
  const { url, token } = app.server.controls.issuePairingToken();
  await app.application.pair({ serverUrl: url, token });
  await waitFor(() =>
    expect(app.application.store.getState().lastSyncAt).not.toBeNull(),
  );
  await screen.findByText(/^Live/);
  return app;
}

// Ends the process, as the system does to an app in the background.
export async function terminateApp({ application, phone }) {
  phone.appState.setForeground(false);
  await screen.unmount();
  application.stop();
}
