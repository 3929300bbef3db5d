import { buildAlerts, buildPushForAlert } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

async function startWithNotifications(alertCount, intervalMs = 400) {
  const alerts = buildAlerts(alertCount);
  const context = await startApplication({ alerts });
  for (const alert of alerts) {
    await context.deliverPush(buildPushForAlert(alert));
    await advanceTime(intervalMs);
  }
  await advanceTime(1000);
  const { notifications } = context.phone;
  return {
    ...context,
    alerts,
    notifications,
    getDisplayed: kind =>
      notifications.getDisplayed().filter(entry => entry.kind === kind),
  };
}

test('groups a burst under "N new alerts"', async () => {
  const { getDisplayed } = await startWithNotifications(5);

  expect(getDisplayed('summary')).toMatchObject([{ title: '5 new alerts' }]);
  expect(getDisplayed('alert')).toHaveLength(5);
});

test('makes one sound for a burst', async () => {
  const { notifications } = await startWithNotifications(5);

  const audible = notifications.getDisplayed().filter(entry => !entry.isSilent);

  expect(audible).toMatchObject([{ id: 'a-1' }]);
});

test('notifies again when a later burst names the same alert', async () => {
  const { alerts, notifications, deliverPush } =
    await startWithNotifications(1);
  await advanceTime(60_000);

  await deliverPush(buildPushForAlert(alerts[0]));

  expect(notifications.getPostLog()).toHaveLength(2);
});

test('makes room for a new alert in a full tray', async () => {
  const { getDisplayed } = await startWithNotifications(30, 10_000);

  expect(getDisplayed('alert')).toHaveLength(15);
  expect(getDisplayed('alert').at(-1)).toMatchObject({
    id: 'a-30',
    isSilent: false,
  });
});

test('restores an evicted notification without sound', async () => {
  const { application, getDisplayed } = await startWithNotifications(
    16,
    10_000,
  );

  application.acknowledge('a-16');
  await advanceTime(1000);

  expect(getDisplayed('alert').at(-1)).toMatchObject({
    id: 'a-1',
    isSilent: true,
  });
});

test('counts only the alerts that nobody has handled', async () => {
  const { server, getDisplayed } = await startWithNotifications(2);

  server.applyRemoteAction('a-1', 'acknowledge');
  await advanceTime(1000);

  expect(getDisplayed('summary')).toMatchObject([{ title: '1 new alert' }]);
  expect(getDisplayed('alert')).toMatchObject([{ id: 'a-2' }]);
});

test('empties the tray when the user handles every alert offline', async () => {
  const { application, phone, notifications } = await startWithNotifications(2);
  phone.network.setOnline(false);

  application.acknowledgeAll(['a-1', 'a-2']);
  await advanceTime();

  expect(notifications.getDisplayed()).toEqual([]);
});

test('does not post again after a restart', async () => {
  const { notifications, restart } = await startWithNotifications(3);
  const postCount = notifications.getPostLog().length;

  await restart();
  await advanceTime(5000);

  expect(notifications.getPostLog()).toHaveLength(postCount);
});

test('shows the number of triggered alerts on the icon', async () => {
  const { application, notifications } = await startWithNotifications(3);

  application.acknowledge('a-1');
  await advanceTime();

  expect(notifications.getBadgeCount()).toBe(2);
});

describe('from a cold start', () => {
  async function respondToStoppedApp(kind, action) {
    const context = await startWithNotifications(2);
    context.application.stop();
    const [{ id: notificationId }] = context.getDisplayed(kind);
    context.notifications.respond(notificationId, action);
    return { ...context, notificationId, application: await context.restart() };
  }

  test('Acknowledge sends the action', async () => {
    const { server } = await respondToStoppedApp('alert', 'acknowledge');

    expect(server.getRoutes()).toContain('POST /alerts/a-1/acknowledge');
  });

  test.each([
    ['alert', { screen: 'alertDetail', alertId: 'a-1' }],
    ['summary', { screen: 'openAlerts' }],
  ])('a tap on the %s leads to %j', async (kind, expectedRequest) => {
    const { getState } = await respondToStoppedApp(kind, 'open');

    expect(getState().navigationRequest).toEqual(expectedRequest);
  });

  test('a press that is reported twice navigates once', async () => {
    const { application, notifications, notificationId, getState } =
      await respondToStoppedApp('alert', 'open');
    application.clearNavigationRequest();

    await notifications.respond(notificationId, 'open');

    expect(getState().navigationRequest).toBeNull();
  });
});
