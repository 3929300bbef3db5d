import { screen } from '@testing-library/react-native';
import { getAnnouncements } from '../../support/announcements';
import { renderSettings } from '../../support/settingsScreen';
import { changeSystemSetting, pressByRole } from '../../support/userActions';

jest.useFakeTimers();

function renderWithoutPermission() {
  return renderSettings({
    configure: ({ phone }) => phone.pushService.setPermissionResponse('denied'),
  });
}

test('reports a phone without problems as ready', async () => {
  await renderSettings();

  expect(screen.getByText('Ready to wake you')).toBeOnTheScreen();
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('does not report an offline phone as ready', async () => {
  const { setOnline } = await renderSettings();

  await setOnline(false);

  expect(screen.getByText('Alerts may not wake you')).toBeOnTheScreen();
  expect(screen.getByText('Connect this phone to a network')).toBeOnTheScreen();
});

test('explains a refused permission', async () => {
  await renderWithoutPermission();

  for (const text of [
    '1 setting needs your attention',
    'Alerts won’t reach you by push',
    'Notifications are turned off for Pagebell.',
    'Not allowed',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('opens the system screen that fixes a problem', async () => {
  const { phone, pressButton } = await renderWithoutPermission();

  await pressButton('Allow');

  expect(phone.systemSettings.getOpenedScreens()).toEqual(['notifications']);
});

test('shows progress while a push registration is retried', async () => {
  const { phone, pressButton } = await renderSettings({
    configure: context =>
      context.phone.pushService.setTokenError('registrationFailed'),
  });
  phone.pushService.getToken = () => new Promise(() => {});

  await pressButton('Retry');

  expect(screen.getByLabelText('Checking')).toBeOnTheScreen();
});

test('announces readiness when the user returns from the fix', async () => {
  const { phone } = await renderWithoutPermission();

  await changeSystemSetting(phone, () =>
    phone.pushService.setPermission('granted'),
  );

  expect(getAnnouncements().at(-1)).toMatch(/^Ready to wake you/);
});

test('turns the ringtone off with its switch', async () => {
  const { user, server } = await renderSettings();

  await pressByRole(user, 'switch', 'Ringtone');

  expect(screen.getByRole('switch', { name: 'Ringtone' })).not.toBeChecked();
  expect(server.getDevice().ringEnabled).toBe(false);
});

test('counts a disabled ringtone among the problems', async () => {
  const { user } = await renderWithoutPermission();

  await pressByRole(user, 'switch', 'Ringtone');

  expect(screen.getByText('2 settings need your attention')).toBeOnTheScreen();
});

test('counts a failed check on the collapsed row', async () => {
  await renderSettings({
    configure({ phone }) {
      phone.systemSettings.readStatus = async () => ({ isSoundAllowed: false });
    },
  });

  expect(
    screen.getByRole('button', { name: 'Other checks', expanded: false }),
  ).toHaveAccessibilityValue({ text: '1 of 2 OK' });
});

test('expands to a row for every check that either platform reports', async () => {
  const status = {
    isSoundAllowed: true,
    isTimeSensitiveAllowed: true,
    isCallChannelSilenced: false,
    isAlertChannelBlocked: false,
    isFullScreenAllowed: true,
    ringerMode: 'normal',
    ringVolume: 1,
    isDoNotDisturbBlocking: false,
    isBatteryRestricted: false,
  };
  const { pressButton } = await renderSettings({
    configure({ phone }) {
      phone.systemSettings.readStatus = async () => status;
    },
  });

  await pressButton('Other checks');

  for (const label of [
    'Permission',
    'Push',
    'Sounds',
    'Alert calls',
    'Other alerts',
    'Ringer volume',
    'Do Not Disturb',
    'Time Sensitive',
    'Full-screen calls',
    'Battery use',
  ]) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});
