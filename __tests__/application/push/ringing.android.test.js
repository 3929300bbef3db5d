import {
  buildAlert,
  buildAlerts,
  buildPush,
  buildPushForAlert,
} from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

async function startInBackground(alerts = [buildAlert()]) {
  const context = await startApplication({ alerts });
  context.phone.appState.setForeground(false);
  return context;
}

async function startBackgroundCall() {
  const context = await startInBackground();
  await context.deliverPush(buildPush({ ring: true }));
  const [{ id: callNotificationId }] =
    context.phone.notifications.getDisplayed();
  return { ...context, callNotificationId };
}

test('posts the call notification first, and the alert’s silently', async () => {
  const { phone } = await startBackgroundCall();

  expect(phone.notifications.getDisplayed()).toMatchObject([
    { kind: 'incomingCall', timeoutMs: 60_000 },
    { kind: 'alert', isSilent: true },
  ]);
});

test('starts no second sound when the call screen appears', async () => {
  const { phone } = await startBackgroundCall();

  phone.appState.setForeground(true);
  await advanceTime(1000);

  expect(phone.getDeviceState()).toMatchObject({
    isRinging: true,
    ringCount: 1,
  });
});

test('rings in a new process before it reads the alert cache', async () => {
  const { application, phone, restart } = await startInBackground();
  application.stop();
  phone.storage.getAllKeys = () => new Promise(() => {});

  phone.pushService.deliver(buildPush({ ring: true }));
  await restart();

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('restores the call, without a new ring, after process death', async () => {
  const { phone, restart, getState } = await startBackgroundCall();
  await advanceTime(10_000);

  await restart();

  expect(getState().incomingCall.alerts).toMatchObject([{ alertId: 'a-1' }]);
  expect(phone.getDeviceState().ringCount).toBe(1);
});

test('keeps the headless task pending until the call ends', async () => {
  const { phone } = await startInBackground();
  const onTaskEnd = jest.fn();
  phone.pushService.deliver(buildPush({ ring: true })).then(onTaskEnd);
  await advanceTime(59_000);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await advanceTime(1000);

  expect(onTaskEnd).toHaveBeenCalled();
});

test('stops at once on Acknowledge with the server unreachable', async () => {
  const { phone, server, callNotificationId } = await startBackgroundCall();
  server.interceptRequests(/./, () => new Promise(() => {}));

  phone.notifications.respond(callNotificationId, 'acknowledge');
  await advanceTime();

  expect(phone.getDeviceState().isRinging).toBe(false);
  expect(server.getRoutes()).toContain('POST /alerts/a-1/acknowledge');
});

test('ends the call on a silent update push', async () => {
  const { phone, server, deliverPush } = await startBackgroundCall();
  server.failRequests(/./);
  const alert = server.applyRemoteAction('a-1', 'acknowledge');

  await deliverPush(buildPushForAlert(alert, { type: 'update' }));

  expect(phone.getDeviceState()).toMatchObject({
    isRinging: false,
    notifications: [],
  });
});

test('moves a foreground call to the channel for a background burst', async () => {
  const { phone, deliverPush } = await startApplication({
    alerts: buildAlerts(2),
  });
  const stopRinger = jest.spyOn(phone.ringer, 'stop');
  await deliverPush(buildPush({ ring: true }));
  phone.appState.setForeground(false);
  await advanceTime(10_000);

  await deliverPush(buildPush({ alertId: 'a-2', ring: true }));

  expect(stopRinger).toHaveBeenCalled();
  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('shows the call without sound when the channel is silenced', async () => {
  const { phone, getState, deliverPush } = await startApplication();
  phone.systemSettings.setStatus({ isCallChannelSilenced: true });

  await deliverPush(buildPush({ ring: true }));

  expect(getState().incomingCall).not.toBeNull();
  expect(phone.getDeviceState()).toMatchObject({
    ringCount: 0,
    notifications: [{ id: 'a-1' }],
  });
});

test('keeps ringing when the screen locks during a foreground call', async () => {
  const { phone, deliverPush } = await startApplication();
  await deliverPush(buildPush({ ring: true }));

  phone.appState.setForeground(false);
  await advanceTime(1000);

  expect(phone.getDeviceState().isRinging).toBe(true);
});

describe('with a second alert in a background call', () => {
  async function startCallWithSecondAlert(severity) {
    const context = await startBackgroundCall();
    const alert = context.server.alertStore.addAlert(
      buildAlert({ id: 'a-2', severity }),
    );
    await context.deliverPush(buildPushForAlert(alert, { ring: true }));
    return context;
  }

  test.each([
    ['high', false],
    ['critical', true],
  ])(
    'of severity %s, rings after a press on the first: %s',
    async (severity, expected) => {
      const { phone, callNotificationId } =
        await startCallWithSecondAlert(severity);

      phone.notifications.respond(callNotificationId, 'acknowledge');
      await advanceTime();

      expect(phone.getDeviceState().isRinging).toBe(expected);
    },
  );

  test('the call notification moves to it once the first is handled', async () => {
    const { phone, server, deliverPush } =
      await startCallWithSecondAlert('low');
    const alert = server.applyRemoteAction('a-1', 'resolve');

    await deliverPush(buildPushForAlert(alert, { type: 'update' }));

    const callNotifications = phone.notifications
      .getDisplayed()
      .filter(({ kind }) => kind === 'incomingCall');
    expect(callNotifications).toMatchObject([{ alertId: 'a-2' }]);
  });
});

test('does not ring again for the burst that the user silenced', async () => {
  const { phone, deliverPush, callNotificationId } =
    await startBackgroundCall();
  phone.notifications.respond(callNotificationId, 'silence');
  await advanceTime(1000);

  await deliverPush(buildPush({ alertId: 'a-2', ring: true }));

  expect(phone.getDeviceState().isRinging).toBe(false);
});

test('rings for a call that was saved but not posted before process death', async () => {
  const { phone, restart, deliverPush } = await startInBackground();
  jest
    .spyOn(phone.notifications, 'display')
    .mockReturnValueOnce(new Promise(() => {}));
  await deliverPush(buildPush({ ring: true }));

  await restart();

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('gives the alert’s notification a sound when the call cannot be posted', async () => {
  const { phone, deliverPush } = await startInBackground();
  jest.spyOn(phone.notifications, 'display').mockRejectedValueOnce(new Error());

  await deliverPush(buildPush({ ring: true }));

  expect(phone.notifications.getDisplayed()).toMatchObject([
    { kind: 'alert', isSilent: false },
  ]);
});

test('sends an Acknowledge that was pressed just before process death', async () => {
  const { phone, server, restart, callNotificationId } =
    await startBackgroundCall();
  jest
    .spyOn(phone.storage, 'getAllKeys')
    .mockReturnValueOnce(new Promise(() => {}));
  await restart();
  phone.notifications.respond(callNotificationId, 'acknowledge');
  await advanceTime();

  await restart();

  expect(server.alertStore.getDetail('a-1').alert.status).toBe('acknowledged');
});
