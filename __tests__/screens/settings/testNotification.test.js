import { screen } from '@testing-library/react-native';
import { advanceClock, applyChange } from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import { DEVICE_ID } from '../../support/fixtures';
import { renderSettings } from '../../support/settingsScreen';

jest.useFakeTimers();

const LABEL = 'Test notification';

function getTestButton() {
  return screen.getByRole('button', { name: LABEL });
}

function deliverTestPush(phone) {
  const payload = { type: 'test', pushId: 'p-test', deviceId: DEVICE_ID };
  return applyChange(() => phone.pushService.deliver(payload));
}

test('is disabled while it waits for the push', async () => {
  const { pressButton } = await renderSettings();

  await pressButton(LABEL);

  expect(getTestButton()).toHaveAccessibilityValue({ text: 'Waiting…' });
  expect(getTestButton()).toBeDisabled();
});

test.each([
  [400, 'Arrived in 0.4 s'],
  [12_000, 'Arrived in 12.0 s'],
  [10, 'Arrived in 0.1 s'],
])('reports a push after %d ms as “%s”', async (durationMs, expectedText) => {
  const { phone, pressButton } = await renderSettings();
  await pressButton(LABEL);

  await advanceClock(durationMs);
  await deliverTestPush(phone);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('gives no duration for a test that this phone did not request', async () => {
  const { phone } = await renderSettings();

  await deliverTestPush(phone);

  expect(screen.getByText('Arrived')).toBeOnTheScreen();
});

test('gives advice when the push does not arrive', async () => {
  const { pressButton } = await renderSettings();
  await pressButton(LABEL);

  await advanceClock(30_000);

  expect(getTestButton()).toHaveTextContent(/Didn’t arrive.*try again/);
});

test.each([
  ['granted', /^Ask your administrator/],
  ['denied', /^Fix what’s listed above/],
])(
  'with permission %s, the advice for a lost push matches %s',
  async (permission, expectedAdvice) => {
    const { pressButton } = await renderSettings({
      configure: ({ phone }) =>
        phone.pushService.setPermissionResponse(permission),
    });
    await pressButton(LABEL);

    await advanceClock(30_000);

    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  },
);

test('reports an arrived test in the summary', async () => {
  const { phone } = await renderSettings();

  await deliverTestPush(phone);

  expect(
    screen.getByText('The last test reached this phone'),
  ).toBeOnTheScreen();
});

test.each([
  [409, 'Not sent'],
  [500, 'Couldn’t send'],
])('reports status %d as “%s”', async (status, expectedText) => {
  const { server, pressButton } = await renderSettings();
  server.stubResponse('POST /device/test-push', { status });

  await pressButton(LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('withdraws the ready summary when the push does not arrive', async () => {
  const { pressButton } = await renderSettings();
  await pressButton(LABEL);

  await advanceClock(30_000);

  expect(screen.getByText('Alerts may not wake you')).toBeOnTheScreen();
});

test('announces the result', async () => {
  const { pressButton } = await renderSettings();
  await pressButton(LABEL);

  await advanceClock(30_000);

  expect(getAnnouncements()).toContain('Test notification: Didn’t arrive');
});
