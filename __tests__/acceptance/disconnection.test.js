import { screen, waitFor } from '@testing-library/react-native';
import { findButton, pullToRefresh } from './support/interactions';
import { startPairedApp } from './support/startApp';

describe('refreshing on a revoked device', () => {
  test('returns to Welcome with the reason', async () => {
    const { server } = await startPairedApp();
    server.controls.revokeDevices();

    await pullToRefresh();

    expect(
      await screen.findByText('This device was disconnected from the server'),
    ).toBeOnTheScreen();
    expect(await findButton('Scan QR code')).toBeOnTheScreen();
  });

  test('empties the cache and the keychain', async () => {
    const { server, phone } = await startPairedApp({
      alerts: [{ title: 'Disk full' }],
    });
    await waitFor(() =>
      expect(JSON.stringify(phone.storage.getEntries())).toContain('Disk full'),
    );
    server.controls.revokeDevices();

    await pullToRefresh();

    await waitFor(() => expect(phone.storage.getEntries()).toEqual({}));
    expect(await phone.keychain.readConnection()).toBeNull();
  });
});

test('unpairing removes the device from the server', async () => {
  const { server, user } = await startPairedApp();
  await user.press(screen.getByText('Settings'));

  await user.press(await findButton('Unpair this phone'));
  await user.press(await findButton('Unpair'));
  await findButton('Scan QR code');

  expect(server.controls.getState().devices).toEqual([]);
});
