import { Platform } from 'react-native';
import { SEVERITIES } from '../../../src/domain/alert';
import { buildAlerts, buildPushForAlert } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const PUSH_COUNT = 500;
const DURATION_MS = 10_000;

// In the background iOS shows pushes without the application.
const APP_STATES =
  Platform.OS === 'ios' ? ['foreground'] : ['foreground', 'background'];

describe.each(APP_STATES)('500 pushes in 10 s in the %s', appState => {
  let result;

  beforeAll(async () => {
    const { application, phone, server, getState } = await startApplication();
    phone.appState.setForeground(appState === 'foreground');
    let callCount = 0;
    application.store.subscribe((state, previousState) => {
      callCount += Number(state.incomingCall && !previousState.incomingCall);
    });
    const alerts = buildAlerts(PUSH_COUNT, index => ({
      severity: SEVERITIES[3 - (index % 4)],
    }));
    for (const alert of alerts) {
      server.alertStore.addAlert(alert);
      phone.pushService.deliver(buildPushForAlert(alert, { ring: true }));
      await advanceTime(DURATION_MS / PUSH_COUNT);
    }
    await advanceTime(6000);
    result = {
      callCount,
      state: getState(),
      requestCount: server.requests.length,
      displayed: phone.notifications.getDisplayed(),
      posts: phone.notifications.getPostLog(),
    };
  });

  test('give one call that counts them all', () => {
    expect(result.callCount).toBe(1);
    expect(result.state.incomingCall.alerts).toHaveLength(PUSH_COUNT);
  });

  test('cause at most 6 requests', () => {
    expect(result.requestCount).toBeLessThanOrEqual(6);
  });

  test('are all stored in full', () => {
    const alerts = [...result.state.alertsById.values()];

    expect(alerts.filter(alert => !alert.isPartial)).toHaveLength(PUSH_COUNT);
  });

  test('post at most 20 notifications', () => {
    const postedIds = new Set(result.posts.map(({ id }) => id));

    expect(postedIds.size).toBeLessThanOrEqual(20);
  });

  test('end with the correct summary', () => {
    const summary = result.displayed.find(({ kind }) => kind === 'summary');

    expect(summary.title).toBe('500 new alerts');
  });

  test('post at most 5 times in any second', () => {
    const times = result.posts.map(({ postedAt }) => postedAt);
    const counts = times.map(
      start =>
        times.filter(time => time >= start && time <= start + 1000).length,
    );

    expect(Math.max(...counts)).toBeLessThanOrEqual(5);
  });
});
