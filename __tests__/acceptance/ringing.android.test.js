import { screen, waitFor } from '@testing-library/react-native';
import { getSoundSources, triggerCall } from './support/ringing';
import { startPairedApp } from './support/startApp';

test('rings on the ringer stream in the foreground', async () => {
  const app = await startPairedApp();

  await triggerCall(app);

  expect(getSoundSources(app.phone)).toEqual({
    isRingerPlaying: true,
    callNotificationCount: 0,
  });
});

test('rings through the call channel in the background', async () => {
  const app = await startPairedApp();
  app.phone.appState.setForeground(false);

  await triggerCall(app);

  expect(getSoundSources(app.phone)).toEqual({
    isRingerPlaying: false,
    callNotificationCount: 1,
  });
});

test('shows the call without sound when its channel is silenced', async () => {
  const { server, phone } = await startPairedApp();
  phone.systemSettings.setStatus({ isCallChannelSilenced: true });

  await server.controls.triggerAlerts({ ring: true });
  await screen.findByTestId('incoming-call');

  await waitFor(() =>
    expect(phone.getDeviceState().notifications).toHaveLength(1),
  );
  expect(phone.getDeviceState().ringCount).toBe(0);
});
