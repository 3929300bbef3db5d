import { screen } from '@testing-library/react-native';
import { advanceClock, applyChange } from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import {
  buildPairingCode,
  pressHeaderBack,
  renderQrScanner,
} from '../../support/pairingScreens';
import { pressByRole } from '../../support/userActions';

jest.useFakeTimers();

const UNRELATED_CODE = 'WIFI:S:office;;';
const UNRELATED_CODE_ERROR = 'This isn’t a pairing code';

test.each([
  [UNRELATED_CODE, UNRELATED_CODE_ERROR],
  [buildPairingCode({ v: 2 }), 'This code is for another version of Pagebell'],
  [
    buildPairingCode({ url: 'http://alerts.example.com' }),
    'The address must start with https://',
  ],
])('says why it refuses %s', async (code, expectedError) => {
  const { scanCode } = await renderQrScanner();

  await scanCode(code);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('keeps scanning after an invalid code', async () => {
  const { scanCode } = await renderQrScanner();

  await scanCode(UNRELATED_CODE);
  await scanCode(buildPairingCode());

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('announces an invalid code once while it stays in view', async () => {
  const { scanCode } = await renderQrScanner();

  await scanCode(UNRELATED_CODE);
  await scanCode(UNRELATED_CODE);

  expect(getAnnouncements()).toEqual([UNRELATED_CODE_ERROR]);
});

test('restores the hint after an invalid code leaves the view', async () => {
  const { scanCode } = await renderQrScanner();
  await scanCode(UNRELATED_CODE);

  await advanceClock(5000);

  expect(screen.getByText(/^Point the camera/)).toBeOnTheScreen();
});

test('uses only the first of two valid codes in one frame', async () => {
  const { camera, pressButton } = await renderQrScanner();

  await applyChange(() => {
    camera.scan(buildPairingCode({ token: 'FIRST' }));
    camera.scan(buildPairingCode({ token: 'SECOND' }));
  });
  await pressButton('Change details');

  expect(screen.getByLabelText('Pairing token')).toHaveDisplayValue('FIRST');
});

test('scans again after the user returns from a failed pairing', async () => {
  const { scanCode } = await renderQrScanner();
  await scanCode(buildPairingCode({ token: 'EXPIRED' }));

  await pressHeaderBack();
  await scanCode(buildPairingCode());

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('stops the camera in the background', async () => {
  const { phone, server, scanCode } = await renderQrScanner();

  await applyChange(() => phone.appState.setForeground(false));
  await scanCode(buildPairingCode());

  expect(server.getRoutes()).toEqual([]);
});

test('stops the camera while another screen covers it', async () => {
  const { pressButton, scanCode } = await renderQrScanner();

  await pressButton('Enter manually');
  await scanCode(UNRELATED_CODE);

  expect(getAnnouncements()).toEqual([]);
});

test('switches the torch on', async () => {
  const { user } = await renderQrScanner();

  await pressByRole(user, 'switch', 'Torch');

  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  expect(screen.getByTestId('qr-camera-torch')).toBeOnTheScreen();
});
