import { screen, waitFor } from '@testing-library/react-native';
import { launchApplication } from '../support/launchApplication';
import { renderApp } from '../support/renderApp';
import { findRowText } from './support/interactions';
import { startPairedApp, terminateApp } from './support/startApp';

const fields = { id: 'disk', title: 'Disk full', description: '2 GB left' };

function waitForNotification(phone) {
  return waitFor(() =>
    expect(phone.getDeviceState().notifications).toMatchObject([
      { id: 'disk', title: 'Disk full' },
    ]),
  );
}

test('notifies in the background and lists the alert on return', async () => {
  const { server, phone } = await startPairedApp();
  phone.appState.setForeground(false);

  await server.controls.triggerAlerts({ fields });
  await waitForNotification(phone);
  phone.appState.setForeground(true);

  expect(await findRowText('disk', 'Disk full')).toBeOnTheScreen();
});

test('opens the alert from a notification that found the app terminated', async () => {
  const app = await startPairedApp();
  const { server, phone } = app;
  await terminateApp(app);
  await server.controls.triggerAlerts({ fields });
  const application = await launchApplication({
    phone,
    caCertificate: server.caCertificate,
  });
  await waitForNotification(phone);

  phone.notifications.respond('disk', 'open');
  phone.appState.setForeground(true);
  await renderApp({ application, phone });

  expect(await screen.findByText('2 GB left')).toBeOnTheScreen();
});
