import { screen, waitFor } from '@testing-library/react-native';
import { findButton, findRowText } from './support/interactions';
import { triggerCall } from './support/ringing';
import { startPairedApp } from './support/startApp';

test('shows the call while it rings', async () => {
  const app = await startPairedApp();

  await triggerCall(app);

  expect(await screen.findByTestId('incoming-call')).toHaveTextContent(
    /Disk full/,
  );
});

test('acknowledges on the server from the call screen', async () => {
  const app = await startPairedApp();
  await triggerCall(app);

  await app.user.press(await findButton('Acknowledge'));
  await screen.findByText('Alert acknowledged');

  expect(app.server.alertStore.getDetail('disk').alert.status).toBe(
    'acknowledged',
  );
});

test('rings and stops on Acknowledge while the server is down', async () => {
  const app = await startPairedApp();
  app.server.controls.setSwitches({
    failure: { status: 503, pathPattern: '.' },
  });
  await triggerCall(app);

  await app.user.press(await findButton('Acknowledge'));
  await findRowText('disk', 'Not sent yet');

  expect(app.phone.getDeviceState().isRinging).toBe(false);
});

test('notifies without ringing once the ringtone is turned off', async () => {
  const { server, phone, user } = await startPairedApp();
  await user.press(screen.getByText('Settings'));
  await user.press(await screen.findByRole('switch', { name: 'Ringtone' }));
  await waitFor(() =>
    expect(server.controls.getState().devices).toMatchObject([
      { ringEnabled: false },
    ]),
  );
  phone.appState.setForeground(false);

  await server.controls.triggerAlerts({ ring: true });

  await waitFor(() =>
    expect(phone.getDeviceState().notifications).toHaveLength(1),
  );
  expect(phone.getDeviceState().ringCount).toBe(0);
});
