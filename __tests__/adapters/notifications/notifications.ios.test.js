import {
  displayNotification,
  rethrowError,
} from '../support/displayNotification';
import { nativeModules } from '../support/nativeModules';
import { createNotifications } from '../../../src/adapters/notifications/notifications';

const { NotifeeApiModule } = nativeModules;

test('plays the ringtone for a call in the foreground without a banner', async () => {
  const { ios } = await displayNotification({ kind: 'incomingCall' });

  expect(ios).toMatchObject({
    sound: 'ringtone.wav',
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: { banner: false, list: true, sound: true },
  });
});

test('puts an alert in the thread and category of remote pushes', async () => {
  const { ios } = await displayNotification({ kind: 'alert' });

  expect(ios).toMatchObject({ threadId: 'alerts', categoryId: 'alert' });
});

test.each([{ kind: 'alert', isSilent: true }, { kind: 'summary' }])(
  'presents %j without sound or banner',
  async overrides => {
    const { ios } = await displayNotification(overrides);

    expect(ios).not.toHaveProperty('sound');
    expect(ios.foregroundPresentationOptions.banner).toBe(false);
  },
);

test('leaves alert text unescaped', async () => {
  const { title } = await displayNotification({ title: 'p99 > 2s & rising' });

  expect(title).toBe('p99 > 2s & rising');
});

test('registers an Acknowledge action that opens the app', () => {
  createNotifications({ onError: rethrowError });

  const [categories] = NotifeeApiModule.setNotificationCategories.mock.lastCall;
  expect(categories).toMatchObject([
    { id: 'alert', actions: [{ id: 'acknowledge', foreground: true }] },
  ]);
});

test('lists the payloads of remote notifications only', async () => {
  const push = { type: 'alert', pushId: 'p-1', alertId: 'a-1' };
  NotifeeApiModule.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'a-1', remote: {}, data: push } },
    { notification: await displayNotification({ id: 'a-2' }) },
  ]);
  const notifications = createNotifications({ onError: rethrowError });

  expect(await notifications.getDeliveredPushes()).toEqual([push]);
});

test('never reports a silenced call channel', async () => {
  const notifications = createNotifications({ onError: rethrowError });

  expect(await notifications.isCallChannelSilenced()).toBe(false);
});
