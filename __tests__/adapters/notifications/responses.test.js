import { Platform } from 'react-native';
import { displayNotification } from '../support/displayNotification';
import {
  emitNativeEvent,
  flushPromises,
  startHeadlessTask,
} from '../support/nativeEvents';
import { nativeModules } from '../support/nativeModules';
import { EventType } from 'react-native-notify-kit';
import { createNotifications } from '../../../src/adapters/notifications/notifications';

jest.useFakeTimers();

const EVENT_NAME = 'app.notifee.notification-event';
const { getInitialNotification } = nativeModules.NotifeeApiModule;
let unsubscribe;

async function subscribeToResponses() {
  const onResponse = jest.fn();
  const onError = jest.fn();
  unsubscribe = createNotifications({ onError }).onResponse(onResponse);
  await flushPromises();
  return { onResponse, onError };
}

function emitForegroundEvent(event) {
  return emitNativeEvent(EVENT_NAME, event);
}

function emitBackgroundEvent(event) {
  return Platform.OS === 'android'
    ? startHeadlessTask(EVENT_NAME, event)
    : emitNativeEvent(`${EVENT_NAME}-background`, event);
}

function buildPressEvent(notification, pressId = 'default') {
  return {
    type: pressId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: pressId } },
  };
}

function buildDismissEvent(notification) {
  return { type: EventType.DISMISSED, detail: { notification } };
}

afterEach(() => unsubscribe());

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports Acknowledge pressed in the %s', async (appState, emitEvent) => {
  const { onResponse } = await subscribeToResponses();
  const notification = await displayNotification({ postedAt: 1000 });

  await emitEvent(buildPressEvent(notification, 'acknowledge'));

  expect(onResponse).toHaveBeenCalledWith({
    responseId: 'a-1:1000:acknowledge',
    action: 'acknowledge',
    notificationId: 'a-1',
    alertId: 'a-1',
  });
});

test('reports a cold-start tap and its event as the same response', async () => {
  const event = buildPressEvent(await displayNotification({ postedAt: 1000 }));
  getInitialNotification.mockResolvedValue(event.detail);

  const { onResponse } = await subscribeToResponses();
  await emitBackgroundEvent(event);

  const expected = expect.objectContaining({ responseId: 'a-1:1000:open' });
  expect(onResponse.mock.calls).toEqual([[expected], [expected]]);
});

test('ignores an initial notification replayed from an activity intent', async () => {
  const notification = await displayNotification();
  getInitialNotification.mockResolvedValue({ notification });

  const { onResponse } = await subscribeToResponses();

  expect(onResponse).not.toHaveBeenCalled();
});

test('includes the payload of a remote notification', async () => {
  const { onResponse } = await subscribeToResponses();
  const push = { type: 'alert', pushId: 'p-1', alertId: 'a-1' };

  await emitBackgroundEvent(
    buildPressEvent({ id: 'a-1', remote: {}, data: push }),
  );

  expect(onResponse).toHaveBeenCalledWith(
    expect.objectContaining({ responseId: 'a-1:p-1:open', push }),
  );
});

test.each([
  { kind: 'incomingCall', elapsedMs: 5000, expected: ['silence'] },
  { kind: 'incomingCall', elapsedMs: 60000, expected: [] },
  { kind: 'alert', elapsedMs: 5000, expected: [] },
])(
  'reports $expected for $kind dismissed after $elapsedMs of 60000 ms',
  async ({ kind, elapsedMs, expected }) => {
    const { onResponse } = await subscribeToResponses();
    const notification = await displayNotification({ kind, timeoutMs: 60000 });

    jest.advanceTimersByTime(elapsedMs);
    await emitBackgroundEvent(buildDismissEvent(notification));

    const actions = onResponse.mock.calls.map(([{ action }]) => action);
    expect(actions).toEqual(expected);
  },
);

test('ignores an event that has no notification', async () => {
  const { onResponse } = await subscribeToResponses();

  await emitBackgroundEvent({
    type: EventType.APP_BLOCKED,
    detail: { blocked: true },
  });

  expect(onResponse).not.toHaveBeenCalled();
});

test('reports an error from the callback', async () => {
  const { onResponse, onError } = await subscribeToResponses();
  const error = new Error('Callback failed');
  onResponse.mockRejectedValue(error);

  await emitBackgroundEvent(buildPressEvent(await displayNotification()));

  expect(onError).toHaveBeenCalledWith(error);
});
