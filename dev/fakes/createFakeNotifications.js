import { createEventSource } from './createEventSource';

const KINDS = ['incomingCall', 'testRing', 'alert', 'summary', 'notice'];
const MAX_POST_LOG_LENGTH = 1000;

function validateNotification(notification) {
  const { id, kind, title, body, postedAt, timeoutMs = 1 } = notification;
  const validityByField = {
    id: typeof id === 'string' && id !== '',
    kind: KINDS.includes(kind),
    title: typeof title === 'string',
    body: typeof body === 'string',
    postedAt: Number.isFinite(postedAt),
    timeoutMs: timeoutMs > 0,
  };
  for (const [field, isValid] of Object.entries(validityByField)) {
    if (!isValid) {
      throw new Error(`Invalid notification.${field}: ${notification[field]}`);
    }
  }
}

export function createFakeNotifications({
  platform,
  tray,
  pushService,
  systemSettings,
}) {
  const responses = createEventSource();
  const postLog = [];
  let badgeCount = 0;
  let lastPressedNotification = null;

  return {
    async display(notification) {
      validateNotification(notification);
      if ((await pushService.getPermission()) !== 'granted') {
        throw new Error('The notification permission is not granted');
      }
      const { id, kind } = notification;
      postLog.push({ id, kind, postedAt: Date.now() });
      postLog.splice(0, postLog.length - MAX_POST_LOG_LENGTH);
      tray.post(notification);
    },

    async cancel(id) {
      tray.remove(id);
    },

    async cancelAll() {
      tray.getNotifications().forEach(({ id }) => tray.remove(id));
    },

    async setBadgeCount(count) {
      if (!Number.isInteger(count) || count < 0) {
        throw new Error(`Invalid badge count: ${count}`);
      }
      badgeCount = count;
    },

    async isCallChannelSilenced() {
      return systemSettings.getStatus().isCallChannelSilenced ?? false;
    },

    async getDeliveredPushes() {
      return tray.getNotifications().flatMap(({ push }) => push ?? []);
    },

    onResponse: responses.subscribe,

    /** Presses a notification. A repeated call reports the same press again. */
    async respond(id, action) {
      const notification = [
        ...tray.getNotifications(),
        lastPressedNotification,
      ].find(candidate => candidate?.id === id);
      if (!notification) {
        throw new Error(`No displayed notification has id "${id}"`);
      }
      lastPressedNotification = notification;
      const { kind, alertId, postedAt, push } = notification;
      if (platform === 'ios' || kind !== 'summary') {
        tray.remove(id);
      }
      await responses.emitOrQueue({
        responseId: [id, push?.pushId ?? postedAt, action].join(':'),
        action,
        notificationId: id,
        alertId,
        push,
      });
    },

    getDisplayed: tray.getNotifications,
    getPostLog: () => [...postLog],
    getBadgeCount: () => badgeCount,
  };
}
