import { Platform } from 'react-native';
import { selectReadinessChecks } from '../../../src/application/selectors';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const STATUS_CASES = Platform.select({
  ios: [[{ isSoundAllowed: false }, 'notifications']],
  android: [
    [{ isCallChannelSilenced: true }, 'callChannel'],
    [{ isAlertChannelBlocked: true }, 'alertChannel'],
    [{ ringerMode: 'vibrate' }, 'sound'],
    [{ ringVolume: 0.1 }, 'sound'],
    [{ isDoNotDisturbBlocking: true }, 'doNotDisturb'],
    [{ isFullScreenAllowed: false }, 'fullScreen'],
    [{ isBatteryRestricted: true }, 'battery'],
  ],
});

function getProblemIds(state) {
  return selectReadinessChecks(state)
    .filter(({ problem }) => problem)
    .map(({ id }) => id);
}

function startWithoutDistributor() {
  return startApplication({
    configure: ({ phone }) => phone.pushService.setTokenError('noDistributor'),
  });
}

test('reports no problem on a healthy phone', async () => {
  const { getState } = await startApplication();

  expect(selectReadinessChecks(getState()).length).toBeGreaterThan(0);
  expect(getProblemIds(getState())).toEqual([]);
});

test.each(STATUS_CASES)('leads from %j to %s', async (status, screenName) => {
  const { application, phone, getState } = await startApplication({
    configure: context => context.phone.systemSettings.setStatus(status),
  });

  await application.fixReadinessProblem(getProblemIds(getState())[0]);

  expect(phone.systemSettings.getOpenedScreens()).toEqual([screenName]);
});

test('lists the most serious problem first', async () => {
  const { application, getState } = await startWithoutDistributor();

  await application.setRingEnabled(false);

  expect(getProblemIds(getState())).toEqual(['pushRegistration', 'ringtone']);
});

test('clears a problem that was fixed outside the app', async () => {
  const { phone, getState } = await startWithoutDistributor();
  phone.appState.setForeground(false);
  phone.pushService.setTokenError(null);

  phone.appState.setForeground(true);
  await advanceTime();

  expect(getProblemIds(getState())).toEqual([]);
});

test('prompts for a permission that was never answered', async () => {
  const { phone, restart, getState } = await startApplication();
  phone.pushService.setPermission('undetermined');
  const application = await restart();

  await application.fixReadinessProblem('permission');

  expect(getState().pushRegistration.permission).toBe('granted');
});
