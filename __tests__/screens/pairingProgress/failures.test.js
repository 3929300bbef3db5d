import { screen } from '@testing-library/react-native';
import { getAnnouncements } from '../../support/announcements';
import { SERVER_URL } from '../../support/fixtures';
import {
  buildPairingCode,
  renderQrScanner,
} from '../../support/pairingScreens';

jest.useFakeTimers();

test.each([
  ['Server unreachable', ({ server }) => server.failRequests('GET /version')],
  [
    'Certificate error',
    ({ server }) => server.failRequests('GET /version', 'certificate'),
  ],
  [
    'Not an alerting server',
    ({ server }) => server.stubResponse('GET /version', { status: 404 }),
  ],
  [
    'Pagebell needs an update',
    ({ server }) =>
      server.stubResponse('GET /version', {
        status: 200,
        body: { apiVersion: 2, serverVersion: '9.0.0' },
      }),
  ],
  [
    'Token invalid or expired',
    ({ server }) => server.stubResponse('POST /pair', { status: 401 }),
  ],
  [
    'Server error',
    ({ server }) => server.stubResponse('POST /pair', { status: 500 }),
  ],
  ['Couldn’t save the pairing', ({ phone }) => phone.keychain.setFailing(true)],
])(
  'shows “%s” with advice that names the host',
  async (title, injectFailure) => {
    const context = await renderQrScanner();
    injectFailure(context);

    await context.scanCode(buildPairingCode());

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(/ alerts\.example\.com/)).toBeOnTheScreen();
  },
);

test('marks the step that failed', async () => {
  const { scanCode } = await renderQrScanner();

  await scanCode(buildPairingCode({ token: 'EXPIRED' }));

  expect(screen.getByLabelText('Pairing this phone, failed')).toBeOnTheScreen();
});

test('announces the failure with its advice', async () => {
  const { scanCode } = await renderQrScanner();

  await scanCode(buildPairingCode({ token: 'EXPIRED' }));

  expect(getAnnouncements().at(-1)).toMatch(
    /^Token invalid or expired\. .*Get a new one/,
  );
});

test('pairs on Retry once the server answers', async () => {
  const { server, scanCode, pressButton } = await renderQrScanner();
  const restoreRequests = server.failRequests('GET /version');
  await scanCode(buildPairingCode());
  restoreRequests();

  await pressButton('Retry');

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('opens a scanned code in the form on Change details', async () => {
  const { scanCode, pressButton } = await renderQrScanner();
  await scanCode(buildPairingCode({ token: 'EXPIRED' }));

  await pressButton('Change details');

  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(SERVER_URL);
  expect(screen.getByLabelText('Pairing token')).toHaveDisplayValue('EXPIRED');
});
