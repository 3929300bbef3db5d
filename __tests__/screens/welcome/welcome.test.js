import { screen } from '@testing-library/react-native';
import { renderOpenAlerts, runRowAction } from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import { renderWelcome } from '../../support/pairingScreens';
import { openTab } from '../../support/userActions';

jest.useFakeTimers();

const DISCONNECT_MESSAGE = 'This device was disconnected from the server';

test('explains where to find the pairing code', async () => {
  await renderWelcome();

  for (const instruction of [
    'Sign in to your server’s web interface',
    'Open your profile',
    'Choose the mobile connection option',
  ]) {
    expect(screen.getByText(instruction)).toBeOnTheScreen();
  }
});

test('shows no notice on a first run', async () => {
  await renderWelcome();

  expect(screen.queryByText(/disconnected|Unpaired/)).not.toBeOnTheScreen();
});

test('shows a disconnection as the screen’s heading', async () => {
  const { user, server } = await renderOpenAlerts();
  server.revokeDevice();

  await openTab(user, 'Closed');

  expect(
    screen.getByRole('heading', { name: DISCONNECT_MESSAGE }),
  ).toBeOnTheScreen();
});

test('announces a disconnection with what to do next', async () => {
  const { user, server } = await renderOpenAlerts();
  server.revokeDevice();

  await openTab(user, 'Closed');

  expect(getAnnouncements()).toContain(
    `${DISCONNECT_MESSAGE}. You won’t be paged on this phone until you pair it again.`,
  );
});

test('counts the unsent actions that a disconnection discarded', async () => {
  const { server } = await renderOpenAlerts();
  server.revokeDevice();

  await runRowAction('a-1', 'acknowledge');

  expect(screen.getByText(/^1 unsent action was discarded/)).toBeOnTheScreen();
});
