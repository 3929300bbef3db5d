import { screen } from '@testing-library/react-native';
import { createApplication } from '../../../src/application/createApplication';
import { renderApp } from '../../support/renderApp';
import { startApplication } from '../../support/startApplication';
import { pressByRole } from '../../support/userActions';

jest.useFakeTimers();

async function renderUnreadableConnection() {
  const { phone, restart } = await startApplication();
  phone.keychain.setFailing(true);
  const { user } = await renderApp({ application: await restart(), phone });
  return { phone, pressButton: name => pressByRole(user, 'button', name) };
}

test('does not offer pairing before the stored connection is read', async () => {
  const { phone } = await startApplication();

  await renderApp({ application: createApplication(phone), phone });

  expect(screen.getByLabelText('Starting Pagebell')).toBeOnTheScreen();
  expect(screen.queryByText('Scan QR code')).not.toBeOnTheScreen();
});

test('opens the alerts on Retry once the keychain is readable', async () => {
  const { phone, pressButton } = await renderUnreadableConnection();
  phone.keychain.setFailing(false);

  await pressButton('Retry');

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('says so when Retry fails too', async () => {
  const { pressButton } = await renderUnreadableConnection();

  await pressButton('Retry');

  expect(screen.getByText('Still can’t read your pairing')).toBeOnTheScreen();
});

test('returns to Welcome when Pair again is confirmed', async () => {
  const { pressButton } = await renderUnreadableConnection();

  await pressButton('Pair again');
  await pressButton('Erase');

  expect(screen.getByText('Scan QR code')).toBeOnTheScreen();
});

test('keeps the stored connection when Pair again is cancelled', async () => {
  const { phone, pressButton } = await renderUnreadableConnection();
  phone.keychain.setFailing(false);

  await pressButton('Pair again');
  await pressButton('Cancel');

  expect(await phone.keychain.readConnection()).not.toBeNull();
});
