import {
  displayNotification,
  rethrowError,
} from '../support/displayNotification';
import { nativeModules } from '../support/nativeModules';
import { AndroidGroupAlertBehavior } from 'react-native-notify-kit';
import { createNotifications } from '../../../src/adapters/notifications/notifications';

const { NotifeeApiModule } = nativeModules;
const { CHILDREN, SUMMARY } = AndroidGroupAlertBehavior;

describe('incoming call', () => {
  const call = { kind: 'incomingCall', timeoutMs: 60000 };

  test('loops the sound of the call channel until its timeout', async () => {
    const { android } = await displayNotification(call);

    expect(android).toMatchObject({
      channelId: 'alert-calls',
      loopSound: true,
      timeoutAfter: 60000,
    });
  });

  test('opens the call activity in full screen', async () => {
    const { android } = await displayNotification(call);

    expect(android.fullScreenAction.launchActivity).toBe(
      'app.pagebell.IncomingCallActivity',
    );
  });

  test('is outside any group', async () => {
    const { android } = await displayNotification(call);

    expect(android).not.toHaveProperty('groupId');
  });

  test('has actions that do not open the app', async () => {
    const { android } = await displayNotification(call);

    expect(android.actions).toEqual([
      { title: 'Acknowledge', pressAction: { id: 'acknowledge' } },
      { title: 'Silence', pressAction: { id: 'silence' } },
    ]);
  });
});

test('plays a test ring on the call channel without the call screen', async () => {
  const { android } = await displayNotification({
    kind: 'testRing',
    timeoutMs: 3000,
  });

  expect(android.channelId).toBe('alert-calls');
  expect(android).not.toHaveProperty('fullScreenAction');
});

test.each([
  ['alert', false, 'alerts', CHILDREN],
  ['alert', true, 'alerts', SUMMARY],
  ['summary', true, 'alerts', CHILDREN],
  ['notice', true, 'silent', SUMMARY],
])(
  'sets the sound of kind %s with isSilent %s through its group',
  async (kind, isSilent, groupId, groupAlertBehavior) => {
    const { android } = await displayNotification({ kind, isSilent });

    expect(android).toMatchObject({ groupId, groupAlertBehavior });
  },
);

test('keeps the group when its summary is tapped', async () => {
  const { android } = await displayNotification({ kind: 'summary' });

  expect(android).toMatchObject({ groupSummary: true, autoCancel: false });
});

test('escapes alert text that Android would parse as HTML', async () => {
  const text = '<b>p99</b> &lt; 2s\nfor 5m';

  const notification = await displayNotification({ title: text, body: text });

  const expected = '&lt;b&gt;p99&lt;/b&gt; &amp;lt; 2s<br>for 5m';
  expect(notification).toMatchObject({
    title: expected,
    body: expected,
    android: { style: { text: expected } },
  });
});

test('accepts a notification without body or alert id', async () => {
  const notification = await displayNotification({
    body: '',
    alertId: undefined,
  });

  expect(notification.body).toBe('');
});

test('creates audible channels, except the call channel', () => {
  createNotifications({ onError: rethrowError });

  expect(NotifeeApiModule.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'alerts', importance: 4, sound: 'default' },
    { id: 'notices', importance: 4, sound: 'default' },
  ]);
});

test('cancels one displayed notification', async () => {
  await createNotifications({ onError: rethrowError }).cancel('a-1');

  const [ids] = NotifeeApiModule.cancelAllNotificationsWithIds.mock.lastCall;
  expect(ids).toEqual(['a-1']);
});
