import { screen } from '@testing-library/react-native';
import { applyChange } from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import {
  pressHeaderBack,
  renderManualEntry,
} from '../../support/pairingScreens';

jest.useFakeTimers();

/** Starts a pairing that waits for the reply to `route`. */
async function renderPendingPairing(route) {
  const { server, fillForm, pressButton } = await renderManualEntry();
  const sendReply = server.deferNextReply(route);
  await fillForm();
  await pressButton('Submit');
  return { server, sendReply };
}

test('names the host that it is pairing with', async () => {
  await renderPendingPairing('GET /version');

  expect(screen.getByText('alerts.example.com')).toBeOnTheScreen();
});

test.each([
  [
    'GET /version',
    [
      'Checking the server, in progress',
      'Setting up notifications, not started',
      'Pairing this phone, not started',
    ],
  ],
  [
    'POST /pair',
    [
      'Checking the server, done',
      'Setting up notifications, done',
      'Pairing this phone, in progress',
    ],
  ],
])('marks each step while waiting for %s', async (route, expectedLabels) => {
  await renderPendingPairing(route);

  for (const label of expectedLabels) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('announces the step in progress', async () => {
  await renderPendingPairing('POST /pair');

  expect(getAnnouncements().at(-1)).toBe('Pairing this phone');
});

test('leaves the token unspent when the user goes back early', async () => {
  const { server, sendReply } = await renderPendingPairing('GET /version');

  await pressHeaderBack();
  await applyChange(sendReply);

  expect(server.getRoutes()).toEqual(['GET /version']);
});

test('stays on the screen once the token is submitted', async () => {
  await renderPendingPairing('POST /pair');

  await pressHeaderBack();

  expect(screen.getByText('Connecting to your server')).toBeOnTheScreen();
});
