import { screen, userEvent } from '@testing-library/react-native';
import { createFakePhone } from '../../../dev/fakes/createFakePhone';
import { createApplication } from '../../../src/application/createApplication';
import { LockScreenApp } from '../../../src/LockScreenApp';
import { advanceClock } from '../../support/alertScreens';
import { buildAlerts, buildPushForAlert } from '../../support/fixtures';
import { renderOnPhone } from '../../support/renderApp';
import { startApplication } from '../../support/startApplication';

jest.useFakeTimers();

function renderLockScreenApp({ application, phone }) {
  return renderOnPhone(
    <LockScreenApp
      application={application}
      lockScreen={phone.lockScreen}
      haptics={phone.haptics}
      onError={jest.fn()}
    />,
  );
}

async function renderLockScreenCall(alertCount) {
  const alerts = buildAlerts(alertCount);
  const context = await startApplication({ alerts });
  for (const alert of alerts) {
    await context.deliverPush(buildPushForAlert(alert, { ring: true }));
  }
  await renderLockScreenApp(context);
  return context.phone.lockScreen;
}

test('renders the call and nothing else of the app', async () => {
  const lockScreen = await renderLockScreenCall(1);

  expect(
    screen.getAllByRole('button', { includeHiddenElements: true }),
  ).toHaveLength(3);
  expect(lockScreen.getLog()).toEqual([]);
});

test.each([
  ['Silence', 1, ['close']],
  ['Acknowledge', 1, ['close']],
  ['Acknowledge', 2, ['openApp']],
  ['Open', 1, ['openApp']],
])('%s on a call of %i calls %j', async (name, alertCount, expectedLog) => {
  const lockScreen = await renderLockScreenCall(alertCount);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(lockScreen.getLog()).toEqual(expectedLog);
});

test('closes when the call times out', async () => {
  const lockScreen = await renderLockScreenCall(1);

  await advanceClock(60_000);

  expect(lockScreen.getLog()).toEqual(['close']);
});

test('closes at once when there is no call', async () => {
  const lockScreen = await renderLockScreenCall(0);

  expect(lockScreen.getLog()).toEqual(['close']);
});

test('stays open while the application is launching', async () => {
  const phone = createFakePhone({ platform: 'android' });

  await renderLockScreenApp({ application: createApplication(phone), phone });

  expect(phone.lockScreen.getLog()).toEqual([]);
});
