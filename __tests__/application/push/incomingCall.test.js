import { buildAlerts, buildPush } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

/** A call is ringing for the high-severity alert `a-1`. */
async function startCall() {
  const context = await startApplication({ alerts: buildAlerts(3) });
  const deliverRing = (alertId, severity = 'high') =>
    context.deliverPush(buildPush({ alertId, severity, ring: 'true' }));
  await deliverRing('a-1');
  return {
    ...context,
    deliverRing,
    getDeviceState: context.phone.getDeviceState,
    getCallAlertIds: () =>
      context.getState().incomingCall?.alerts.map(({ alertId }) => alertId),
  };
}

describe('a ringing push in the same burst', () => {
  test('raises the counter', async () => {
    const { deliverRing, getCallAlertIds } = await startCall();

    await deliverRing('a-2');

    expect(getCallAlertIds()).toEqual(['a-1', 'a-2']);
  });

  test('takes over the call if it is more severe', async () => {
    const { deliverRing, getCallAlertIds } = await startCall();

    await deliverRing('a-2', 'critical');

    expect(getCallAlertIds()).toEqual(['a-2', 'a-1']);
  });

  test('does not restart the sound', async () => {
    const { deliverRing, getDeviceState } = await startCall();

    await deliverRing('a-2', 'critical');

    expect(getDeviceState()).toMatchObject({ isRinging: true, ringCount: 1 });
  });
});

describe('a ringing push in a later burst', () => {
  test('restarts the sound', async () => {
    const { deliverRing, getDeviceState } = await startCall();
    await advanceTime(20_000);

    await deliverRing('a-2');

    expect(getDeviceState().ringCount).toBe(2);
  });

  test('extends the call by 60 s', async () => {
    const { deliverRing, getCallAlertIds } = await startCall();
    await advanceTime(20_000);

    await deliverRing('a-2');
    await advanceTime(59_000);

    expect(getCallAlertIds()).toEqual(['a-1', 'a-2']);
  });
});

test('rings for 60 s, then leaves the alert’s notification', async () => {
  const { getState, getDeviceState } = await startCall();
  await advanceTime(59_999);
  expect(getDeviceState().isRinging).toBe(true);

  await advanceTime(1);

  expect(getState().incomingCall).toBeNull();
  expect(getDeviceState()).toMatchObject({
    isRinging: false,
    notifications: [{ id: 'a-1' }],
  });
});

test('ends a call that expired while timers were suspended', async () => {
  const { phone, getState } = await startCall();
  phone.appState.setForeground(false);
  jest.setSystemTime(Date.now() + 300_000);

  phone.appState.setForeground(true);

  expect(getState().incomingCall).toBeNull();
});

describe('after the user silences a call', () => {
  test.each([
    ['high', 1000, false],
    ['critical', 1000, true],
    ['high', 59_000, false],
    ['high', 60_000, true],
  ])('a %s push after %i ms rings: %s', async (severity, delayMs, expected) => {
    const { application, deliverRing, getDeviceState } = await startCall();
    application.silenceIncomingCall();
    await advanceTime(delayMs);

    await deliverRing('a-2', severity);

    expect(getDeviceState().isRinging).toBe(expected);
  });

  test('a later burst rings if the app has left the foreground', async () => {
    const { application, phone, deliverRing, getDeviceState } =
      await startCall();
    application.silenceIncomingCall();
    phone.appState.setForeground(false);
    await advanceTime(5000);
    phone.appState.setForeground(true);

    await deliverRing('a-2');

    expect(getDeviceState().isRinging).toBe(true);
  });
});

describe('an alert that another user handles', () => {
  test('leaves the call, which keeps ringing', async () => {
    const { server, deliverRing, getCallAlertIds, getDeviceState } =
      await startCall();
    await deliverRing('a-2');

    server.applyRemoteAction('a-1', 'acknowledge');
    await advanceTime();

    expect(getCallAlertIds()).toEqual(['a-2']);
    expect(getDeviceState().isRinging).toBe(true);
  });

  test('ends the call when it was the last', async () => {
    const { server, getState, getDeviceState } = await startCall();

    server.applyRemoteAction('a-1', 'resolve');
    await advanceTime();

    expect(getState().incomingCall).toBeNull();
    expect(getDeviceState().isRinging).toBe(false);
  });
});

describe('while offline', () => {
  test.each([
    ['acknowledgeIncomingCall', 1],
    ['openIncomingCall', 0],
    ['silenceIncomingCall', 0],
  ])('%s stops the sound and queues %i actions', async (command, count) => {
    const { application, phone, getState, getDeviceState } = await startCall();
    phone.network.setOnline(false);

    application[command]('a-1');
    await advanceTime();

    expect(getDeviceState().isRinging).toBe(false);
    expect(getState().pendingActions).toHaveLength(count);
  });
});

test('acknowledges only the alert that the user saw', async () => {
  const { application, server, deliverRing } = await startCall();
  await deliverRing('a-2', 'critical');

  application.acknowledgeIncomingCall('a-1');
  await advanceTime();

  expect(server.getRoutes()).toEqual(['POST /alerts/a-1/acknowledge']);
});

test('leads to the open list when other alerts remain', async () => {
  const { application, getState, deliverRing } = await startCall();
  await deliverRing('a-2');

  application.acknowledgeIncomingCall('a-1');

  expect(getState().navigationRequest).toEqual({ screen: 'openAlerts' });
});

test('shows the call and a notification with the ringtone off', async () => {
  const { application, phone, getState, deliverPush } =
    await startApplication();
  await application.setRingEnabled(false);

  await deliverPush(buildPush({ ring: true }));

  expect(getState().incomingCall).not.toBeNull();
  expect(phone.getDeviceState()).toMatchObject({
    ringCount: 0,
    notifications: [{ id: 'a-1' }],
  });
});

test('rings in the foreground without the notification permission', async () => {
  const { phone, deliverPush } = await startApplication();
  phone.pushService.setPermission('denied');

  await deliverPush(buildPush({ ring: true }));

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('keeps ringing when the clock is set back', async () => {
  const { phone, getDeviceState } = await startCall();
  jest.setSystemTime(Date.now() - 2000);

  phone.appState.setForeground(false);
  await advanceTime();

  expect(getDeviceState().isRinging).toBe(true);
});

test('does not extend a silence when the clock is set back', async () => {
  const { application, deliverRing, getDeviceState } = await startCall();
  application.silenceIncomingCall();
  jest.setSystemTime(Date.now() - 3_600_000);

  await deliverRing('a-2');

  expect(getDeviceState().isRinging).toBe(true);
});

test('does not mute a notification for a call whose timer was suspended', async () => {
  const { phone, deliverPush } = await startCall();
  jest.setSystemTime(Date.now() + 300_000);

  await deliverPush(buildPush({ alertId: 'a-2' }));

  expect(phone.notifications.getDisplayed().at(-1)).toMatchObject({
    id: 'a-2',
    isSilent: false,
  });
});
