import { screen } from '@testing-library/react-native';
import { renderOpenAlerts, runRowAction } from '../../support/alertScreens';
import { SERVER_URL, USER_NAME } from '../../support/fixtures';
import { renderSettings } from '../../support/settingsScreen';
import { openTab } from '../../support/userActions';

jest.useFakeTimers();

test('names the server, the user and the device', async () => {
  const { phone } = await renderSettings();
  const deviceName = await phone.device.getDeviceName();

  for (const text of [SERVER_URL, USER_NAME, deviceName]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the app and server versions', async () => {
  const { phone } = await renderSettings();

  expect(
    screen.getByText(`Pagebell ${phone.device.appVersion} · Server 4.2.0`),
  ).toBeOnTheScreen();
});

test('stays paired when the confirmation is cancelled', async () => {
  const { server, pressButton } = await renderSettings();

  await pressButton('Unpair this phone');
  await pressButton('Cancel');

  expect(server.getDevice()).not.toBeNull();
  expect(screen.getByText(SERVER_URL)).toBeOnTheScreen();
});

test('warns that unpairing discards an unsent action', async () => {
  const { user, setOnline, pressButton } = await renderOpenAlerts();
  await setOnline(false);
  await runRowAction('a-1', 'acknowledge');
  await openTab(user, 'Settings');

  await pressButton('Unpair this phone');

  expect(screen.getByText('Unpair with unsent actions?')).toBeOnTheScreen();
  expect(screen.getByText('1 action hasn’t been sent')).toBeOnTheScreen();
});

test('does not warn when no action is unsent', async () => {
  const { pressButton } = await renderSettings();

  await pressButton('Unpair this phone');

  expect(screen.getByText('Unpair this phone?')).toBeOnTheScreen();
  expect(screen.queryByText(/been sent/)).not.toBeOnTheScreen();
});

test('shows progress while the server removes the device', async () => {
  const { server, pressButton } = await renderSettings();
  server.deferNextReply('DELETE /device');

  await pressButton('Unpair this phone');
  await pressButton('Unpair');

  expect(screen.getByRole('button', { name: 'Unpairing…' })).toBeBusy();
});

test('notes a local unpairing when the server is unreachable', async () => {
  const { server, pressButton } = await renderSettings();
  server.failRequests('DELETE /device');

  await pressButton('Unpair this phone');
  await pressButton('Unpair');

  expect(screen.getByText('Unpaired on this phone only')).toBeOnTheScreen();
});
