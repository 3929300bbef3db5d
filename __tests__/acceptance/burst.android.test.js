import { waitFor } from '@testing-library/react-native';
import { launchApplication } from '../support/launchApplication';
import { renderApp } from '../support/renderApp';
import {
  countListRequests,
  findAllRows,
  getBurstOutcome,
  triggerBurst,
} from './support/burst';
import { startPairedApp, terminateApp } from './support/startApp';

const EXPECTED_OUTCOME = {
  groupTitles: ['5 new alerts'],
  ringCount: 1,
  listRequestCount: 1,
};

// A push handler stays pending for as long as its call rings.
async function silenceCallAfterBurst({ phone, waitForPushHandlers }) {
  const { getDisplayed, respond } = phone.notifications;
  await waitFor(() =>
    expect(getDisplayed().filter(({ kind }) => kind === 'alert')).toHaveLength(
      5,
    ),
  );
  const call = getDisplayed().find(({ kind }) => kind === 'incomingCall');
  await respond(call.id, 'silence');
  await waitForPushHandlers();
}

// Offline, the rows can come only from what the burst stored.
function enterForegroundOffline(phone) {
  phone.network.setOnline(false);
  phone.appState.setForeground(true);
}

test('coalesces a burst of five in the background', async () => {
  const app = await startPairedApp();
  app.phone.appState.setForeground(false);
  const initialRequestCount = countListRequests(app.server);

  await triggerBurst(app.server);
  await silenceCallAfterBurst(app);
  enterForegroundOffline(app.phone);

  expect(getBurstOutcome(app, initialRequestCount)).toEqual(EXPECTED_OUTCOME);
  expect(await findAllRows()).toHaveLength(5);
});

test('coalesces a burst of five that starts the process', async () => {
  const app = await startPairedApp();
  const { server, phone } = app;
  await terminateApp(app);
  const initialRequestCount = countListRequests(server);

  const burst = triggerBurst(server);
  const application = await launchApplication({
    phone,
    caCertificate: server.caCertificate,
  });
  await burst;
  await silenceCallAfterBurst(app);
  enterForegroundOffline(phone);
  await renderApp({ application, phone });

  expect(getBurstOutcome(app, initialRequestCount)).toEqual(EXPECTED_OUTCOME);
  expect(await findAllRows()).toHaveLength(5);
});
